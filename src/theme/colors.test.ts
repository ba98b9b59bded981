import { DARK_COLORS, LIGHT_COLORS } from './colors';

const TEXT_SURFACE_PAIRS = [
  ...['background', 'sidebar', 'card', 'control'].flatMap((surface) => [
    ['foreground', surface],
    ['muted', surface],
    ['accent', surface],
  ]),
  ['foreground', 'selected'],
  ['accent', 'selected'],
  ['accent', 'accent-subtle'],
  ['accent-foreground', 'accent'],
  ['accent-foreground', 'destructive'],
  ['warning', 'card'],
  ['warning', 'warning-subtle'],
  ['destructive', 'card'],
  ['destructive', 'destructive-subtle'],
];

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('in the %s theme', (_name, colors) => {
  test.each(TEXT_SURFACE_PAIRS)('%s text on %s has a contrast of at least 4.5', (text, surface) => {
    const luminances = [text, surface].map((token) => computeLuminance(colors[token]) + 0.05);

    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
  });
});

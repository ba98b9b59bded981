/** The color tokens. `tailwind.config.js` derives one class name per key, such as `bg-card`. */
export const LIGHT_COLORS = {
  background: '#f4f4f5',
  sidebar: '#fafafa',
  card: '#ffffff',
  control: '#ececee',
  selected: '#ffffff',
  border: '#e4e4e7',
  track: '#d4d4d8',
  foreground: '#09090b',
  muted: '#62626b',
  accent: '#41751c',
  'accent-foreground': '#ffffff',
  'accent-subtle': '#e9f3df',
  secondary: '#0369a1',
  warning: '#b43c0b',
  'warning-subtle': '#ffedd5',
  destructive: '#c81e1e',
  'destructive-subtle': '#fee2e2',
  'knob-top': '#ffffff',
  'knob-bottom': '#e4e4e7',
  thumb: '#ffffff',
  shadow: '#000000',
  scrim: '#09090b66',
  brand: '#84cc16',
  'brand-foreground': '#09090b',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorToken = keyof ThemeColors;

export const DARK_COLORS: ThemeColors = {
  ...LIGHT_COLORS,
  background: '#09090b',
  sidebar: '#0f0f12',
  card: '#18181b',
  control: '#27272a',
  selected: '#3f3f46',
  border: '#27272a',
  track: '#3f3f46',
  foreground: '#fafafa',
  muted: '#a1a1aa',
  accent: '#84cc16',
  'accent-foreground': '#09090b',
  'accent-subtle': '#1f2a12',
  secondary: '#38bdf8',
  warning: '#fb923c',
  'warning-subtle': '#2e1d10',
  destructive: '#f87171',
  'destructive-subtle': '#331616',
  'knob-top': '#3a3a41',
  'knob-bottom': '#1c1c20',
  scrim: '#000000a6',
};

/** For `style` only: NativeWind can crash when a shadow class is added after the first render. */
export const RAISED_SHADOW = '0 1px 3px rgba(0, 0, 0, 0.2)';

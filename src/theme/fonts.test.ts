import { readdirSync } from 'node:fs';
import resolveConfig from 'tailwindcss/resolveConfig';

// NativeWind's native preset overrides some family names, such as `mono`, but its web preset does not.
test('on a tablet, every bundled font has a class', () => {
  jest.replaceProperty(process, 'env', { ...process.env, NATIVEWIND_OS: 'ios' });
  const fontNames = readdirSync('assets/fonts')
    .filter((name) => name.endsWith('.ttf'))
    .map((name) => name.replace('.ttf', ''));

  const { fontFamily } = resolveConfig(jest.requireActual('../../tailwind.config')).theme;

  expect(Object.values(fontFamily).flat()).toEqual(expect.arrayContaining(fontNames));
});

const { LIGHT_COLORS } = require('./src/theme/colors');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}', './dev/**/*.tsx'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(LIGHT_COLORS).map((name) => [name, `var(--${name})`])),
    },
    // Android selects a bundled font by family name, so each weight is its own family.
    fontFamily: {
      inter: ['Inter-Regular'],
      'inter-medium': ['Inter-Medium'],
      'inter-semibold': ['Inter-SemiBold'],
      'inter-bold': ['Inter-Bold'],
      'fira-code': ['FiraCode-Medium'],
    },
    extend: {
      borderRadius: { control: '10px', card: '14px', dialog: '18px' },
    },
  },
};

const { colors } = require('./src/theme/colors');
const { fontFamilies } = require('./src/theme/font-families');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.{ts,tsx}', './dev/*.tsx'],
  // With the default 'media', nativewind throws "Cannot manually set color scheme" in the browser.
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: {
    colors: { transparent: 'transparent', ...colors },
    extend: {
      borderRadius: { card: '14px', inner: '10px' },
      // A phone uses the first family only; the others give a browser a Hangul face with every weight.
      fontFamily: Object.fromEntries(
        Object.entries(fontFamilies).map(([weight, family]) => [
          `inter-${weight}`,
          [family, '"Noto Sans CJK KR"', 'sans-serif'],
        ]),
      ),
      opacity: { tint: '0.12' },
    },
  },
};

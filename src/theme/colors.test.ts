import { colors } from './colors';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(hexColor.slice(start, start + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstName, secondName) {
  const luminances = [colors[firstName], colors[secondName]].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  'textPrimary',
  'textSecondary',
  'textMuted',
  'accent',
  'modelAccent',
  'warning',
  'pricePositive',
  'priceNegative',
  'strongBullish',
  'bullish',
  'neutral',
  'bearish',
  'strongBearish',
])('%s text meets WCAG AA on the lightest surface', (colorName) => {
  expect(getContrastRatio(colorName, 'surfaceElevated')).toBeGreaterThanOrEqual(4.5);
});

test.each([
  ['textInverse', 'accent'],
  ['textInverse', 'strongBullish'],
  ['textInverse', 'strongBearish'],
  ['textPrimary', 'danger'],
])('%s text meets WCAG AA on a %s fill', (textName, fillName) => {
  expect(getContrastRatio(textName, fillName)).toBeGreaterThanOrEqual(4.5);
});

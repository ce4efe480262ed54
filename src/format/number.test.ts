import * as fc from 'fast-check';

import { formatChangePercent, formatCompactNumber, formatCount, formatSignedInteger } from './number';

test.each([
  [55, '+55'],
  [-29, '−29'],
  [0, '0'],
])('formats the index value %p as %s', (value, expected) => {
  expect(formatSignedInteger(value)).toBe(expected);
});

test.each([
  [1.24, '+1.24%'],
  [-6.4, '−6.40%'],
])('formats the change %p as %s', (value, expected) => {
  expect(formatChangePercent(value)).toBe(expected);
});

test('a change that rounds to zero has no sign', () => {
  expect(formatChangePercent(-0.004)).toBe('0.00%');
});

test.each([
  [0, '0'],
  [0.125, '0.125'],
  [950, '950'],
  [999_999, '1M'],
  [48_240_000, '48.2M'],
  [3.1e12, '3.1T'],
])('abbreviates %p as %s', (value, expected) => {
  expect(formatCompactNumber(value)).toBe(expected);
});

test('an abbreviation equals the compact notation of a complete Intl', () => {
  const reference = new Intl.NumberFormat('en-US', { notation: 'compact', maximumSignificantDigits: 3 });
  const property = fc.property(fc.integer({ min: 0, max: 9e14 }), (value) => {
    expect(formatCompactNumber(value)).toBe(reference.format(value));
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  [1, '1 asset'],
  [1200, '1,200 assets'],
])('counts %p as %s', (count, expected) => {
  expect(formatCount(count, 'asset')).toBe(expected);
});

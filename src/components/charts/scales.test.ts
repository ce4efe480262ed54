import * as fc from 'fast-check';

import {
  createVerticalScale,
  getDateLabels,
  getPointIndex,
  getPointX,
  getRoundTicks,
  widenFlatRange,
} from './scales';

const priceRanges = fc
  .record({
    exponent: fc.integer({ min: -9, max: 8 }),
    mantissa: fc.integer({ min: 1000, max: 9999 }),
    spread: fc.nat(5000),
  })
  .map(({ exponent, mantissa, spread }) => {
    const min = (mantissa / 1000) * 10 ** exponent;
    return widenFlatRange({ min, max: min * (1 + spread / 1000) });
  });

function buildDates(firstDate, dayCount) {
  return Array.from({ length: dayCount }, (_, index) =>
    new Date(Date.parse(firstDate) + index * 86_400_000).toISOString().slice(0, 10),
  );
}

const getTexts = (labels) => labels.map((label) => label.text);

test('the vertical scale puts the maximum at the top', () => {
  expect([100, 150, 200].map(createVerticalScale({ min: 100, max: 200 }, 10, 110))).toEqual([110, 60, 10]);
});

test('a flat range is widened around its value', () => {
  expect(widenFlatRange({ min: 100, max: 100 })).toEqual({ min: 99, max: 101 });
});

test('the index at the x of a point is that point', () => {
  const property = fc.property(fc.integer({ min: 1, max: 120 }), fc.nat(), (pointCount, seed) => {
    const index = seed % pointCount;
    expect(getPointIndex(getPointX(index, pointCount, 270), pointCount, 270)).toBe(index);
  });
  fc.assert(property, { seed: 1 });
});

test('an x outside the plot selects the nearest end', () => {
  expect([getPointIndex(-40, 120, 270), getPointIndex(400, 120, 270)]).toEqual([0, 119]);
});

test.each([
  [204.3, 232.9, ['205', '210', '215', '220', '225', '230']],
  [69_800, 86_400, ['70,000', '75,000', '80,000', '85,000']],
  [0.00001212, 0.00001431, ['0.0000125', '0.0000130', '0.0000135', '0.0000140']],
])('the ticks from %p to %p are round', (min, max, expected) => {
  expect(getTexts(getRoundTicks({ min, max }))).toEqual(expected);
});

test('every price range has two to seven ticks', () => {
  const property = fc.property(priceRanges, (range) => {
    expect([2, 3, 4, 5, 6, 7]).toContain(getRoundTicks(range).length);
  });
  fc.assert(property, { seed: 1 });
});

test('the text of a tick states its value', () => {
  const property = fc.property(priceRanges, (range) => {
    for (const { value, text } of getRoundTicks(range)) {
      expect(Number(text.replaceAll(',', '')) / value).toBeCloseTo(1, 9);
    }
  });
  fc.assert(property, { seed: 1 });
});

test('a long series is labelled where each month begins', () => {
  expect(getTexts(getDateLabels(buildDates('2026-10-12', 90), 280))).toEqual(['Nov', 'Dec', 'Jan']);
});

test('a short series is labelled with its first and last date', () => {
  expect(getTexts(getDateLabels(buildDates('2027-01-04', 5), 280))).toEqual(['Jan 4', 'Jan 8']);
});

test('a label that would touch the previous one is left out', () => {
  expect(getTexts(getDateLabels(buildDates('2026-10-12', 90), 70))).toEqual(['Nov', 'Jan']);
});

test('large text skips month labels that fit at the regular size', () => {
  expect(getTexts(getDateLabels(buildDates('2026-10-12', 90), 100, 1.3))).toEqual(['Nov', 'Jan']);
});

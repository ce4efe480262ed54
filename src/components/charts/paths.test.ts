import { buildCandle } from '@tests/builders';

import { buildArcPath, buildCandlePaths, buildLinePath } from './paths';

const LAYOUT = { width: 100, getPriceY: (price) => 100 - price, volumeBottom: 150, volumeHeight: 30 };
const RISING_CANDLE = buildCandle({ open: 40, high: 80, low: 30, close: 60, volume: 10 });

test('a candle is a wick from high to low and a body from open to close', () => {
  expect(buildCandlePaths([RISING_CANDLE], LAYOUT).rising.candles).toBe(
    'M49.60 20.00H50.40v50.00H49.60Z' + 'M45.00 40.00H55.00v20.00H45.00Z',
  );
});

test('a candle that closes below its open is only in the falling paths', () => {
  const { rising, falling } = buildCandlePaths([{ ...RISING_CANDLE, open: 70 }], LAYOUT);
  expect([rising.candles, falling.candles]).toEqual(['', expect.stringMatching(/^M/)]);
});

test('a flat candle stays visible', () => {
  const flatCandle = buildCandle({ open: 50, high: 50, low: 50, close: 50 });
  expect(buildCandlePaths([flatCandle], LAYOUT).rising.candles).toContain('M45.00 50.00H55.00v1.00');
});

test('volume bars are relative to the highest volume', () => {
  const { volumes } = buildCandlePaths([RISING_CANDLE, { ...RISING_CANDLE, volume: 5 }], LAYOUT).rising;
  expect(volumes.match(/v[\d.]+/g)).toEqual(['v30.00', 'v15.00']);
});

test('candles without volume have no volume bars', () => {
  expect(buildCandlePaths([{ ...RISING_CANDLE, volume: 0 }], LAYOUT).rising.volumes).toBe('');
});

test('a line path joins its points in order', () => {
  expect(
    buildLinePath([
      { x: 0, y: 5 },
      { x: 10, y: 2.5 },
    ]),
  ).toBe('M0.00 5.00L10.00 2.50');
});

test('an arc runs clockwise over the top of the circle', () => {
  expect(buildArcPath(0.25, 0.75, 100)).toBe('M-70.71 -70.71A100 100 0 0 1 70.71 -70.71');
});

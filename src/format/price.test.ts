import * as fc from 'fast-check';

import { formatAmount, formatPrice } from './price';

const prices = fc.double({ min: 1e-10, max: 1e10, noNaN: true });
const currencies = fc.constantFrom('USD', 'KRW', 'USDT');

test.each([
  [231.42, 'USD', '$231.42'],
  [388.1, 'USD', '$388.10'],
  [231.419998, 'USD', '$231.42'],
  [142_350_000, 'KRW', '₩142,350,000'],
  [12.35, 'KRW', '₩12.35'],
  [3418.2, 'USDT', '3,418.20 USDT'],
  [2.3456, 'USDT', '2.3456 USDT'],
  [0.00001462, 'USDT', '0.00001462 USDT'],
  [null, 'USD', '—'],
])('formats %p %s as %s', (price, currency, expected) => {
  expect(formatPrice(price, currency)).toBe(expected);
});

test('an amount keeps six significant digits', () => {
  const property = fc.property(prices, currencies, (price, currency) => {
    const parsedPrice = Number(formatAmount(price, currency).replaceAll(',', ''));
    expect(Math.abs(parsedPrice - price) / price).toBeLessThan(5.1e-6);
  });
  fc.assert(property, { seed: 1 });
});

test('an amount never has an exponent', () => {
  const property = fc.property(prices, currencies, (price, currency) => {
    expect(formatAmount(price, currency)).toMatch(/^[\d,]+(\.\d+)?$/);
  });
  fc.assert(property, { seed: 1 });
});

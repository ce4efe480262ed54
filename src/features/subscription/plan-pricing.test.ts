import { MONTHLY_PLAN, YEARLY_PLAN } from '@tests/billing';
import * as fc from 'fast-check';

import { calculateSavingPercent, formatMonthlyEquivalent } from './plan-pricing';

function calculateSaving(monthlyPrice, yearlyPrice) {
  const yearlyPlan = { ...YEARLY_PLAN, priceMicros: Math.round(yearlyPrice * 1e6) };
  const monthlyPlan = { ...MONTHLY_PLAN, priceMicros: Math.round(monthlyPrice * 1e6) };
  return calculateSavingPercent(yearlyPlan, [yearlyPlan, monthlyPlan]);
}

test.each([
  [9.99, 79.99, 33],
  [10, 96, 20],
  [14_000, 119_000, 29],
])('%d a month against %d a year saves %d percent', (monthlyPrice, yearlyPrice, expectedPercent) => {
  expect(calculateSaving(monthlyPrice, yearlyPrice)).toBe(expectedPercent);
});

test('a yearly plan that costs more than twelve months saves nothing', () => {
  expect(calculateSaving(5, 70)).toBe(0);
});

test('there is no saving without a monthly plan to compare with', () => {
  expect(calculateSavingPercent(YEARLY_PLAN, [YEARLY_PLAN])).toBe(0);
});

test('the monthly plan has no saving', () => {
  expect(calculateSavingPercent(MONTHLY_PLAN, [YEARLY_PLAN, MONTHLY_PLAN])).toBe(0);
});

test('the saving is never overstated', () => {
  const price = fc.integer({ min: 1, max: 200_000 });
  fc.assert(
    fc.property(price, price, (monthlyPrice, yearlyPrice) => {
      const actualSaving = Math.max(0, 12 * monthlyPrice - yearlyPrice);
      const statedPercent = calculateSaving(monthlyPrice, yearlyPrice);
      expect(statedPercent * 12 * monthlyPrice).toBeLessThanOrEqual(100 * actualSaving);
    }),
    { seed: 1 },
  );
});

test.each([
  ['USD', 79.99, '$6.67'],
  ['KRW', 119_000, '₩9,917'],
])(
  'a month of a yearly price in %s has the decimals of that currency',
  (currencyCode, price, expectedText) => {
    const plan = { ...YEARLY_PLAN, currencyCode, priceMicros: price * 1e6 };

    expect(formatMonthlyEquivalent(plan, 'en-US')).toBe(expectedText);
  },
);

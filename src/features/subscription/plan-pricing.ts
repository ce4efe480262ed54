import type { Plan } from '@/services/billing';

const MONTHS_PER_YEAR = 12;
const MICROS_PER_UNIT = 1_000_000;

/** Returns the whole percentage that the yearly `plan` saves over twelve monthly payments, rounded down. */
export function calculateSavingPercent(plan: Plan, plans: Plan[]): number {
  const monthlyPlan = plans.find(({ period }) => period === 'month');
  if (plan.period !== 'year' || !monthlyPlan) return 0;
  const fullPriceMicros = monthlyPlan.priceMicros * MONTHS_PER_YEAR;
  return Math.max(0, Math.floor((100 * (fullPriceMicros - plan.priceMicros)) / fullPriceMicros));
}

/** Formats a twelfth of the yearly price. By default it uses the phone's locale, as the store does. */
export function formatMonthlyEquivalent(yearlyPlan: Plan, locale?: string): string {
  const amount = yearlyPlan.priceMicros / MONTHS_PER_YEAR / MICROS_PER_UNIT;
  return amount.toLocaleString(locale, { style: 'currency', currency: yearlyPlan.currencyCode });
}

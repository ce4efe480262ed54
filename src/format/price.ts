const SIGNIFICANT_DIGIT_COUNT = 6;
const MAX_FRACTION_DIGIT_COUNT = 20;

// Intl's currency style rejects four-letter codes such as USDT, so a code without a symbol follows the amount.
const CURRENCY_SYMBOLS: Record<string, string> = { USD: '$', KRW: '₩', EUR: '€', GBP: '£', JPY: '¥' };
const WHOLE_UNIT_CURRENCIES = ['KRW', 'JPY'];

/** A price without its currency: six significant digits, at least the currency's usual decimals, no exponent. */
export function formatAmount(price: number, currency: string): string {
  const minimumFractionDigits = WHOLE_UNIT_CURRENCIES.includes(currency) ? 0 : 2;
  const exponent = price > 0 ? Math.floor(Math.log10(price)) : 0;
  const significantFractionDigits = Math.min(
    SIGNIFICANT_DIGIT_COUNT - 1 - exponent,
    MAX_FRACTION_DIGIT_COUNT,
  );
  return price.toLocaleString('en-US', {
    minimumFractionDigits,
    maximumFractionDigits: Math.max(minimumFractionDigits, significantFractionDigits),
  });
}

/** "$231.42", "₩142,350,000" or "0.00001462 USDT"; a dash for an asset without a candle. */
export function formatPrice(price: number | null, currency: string): string {
  if (price === null) return '—';
  const amount = formatAmount(price, currency);
  const symbol = CURRENCY_SYMBOLS[currency];
  return symbol ? `${symbol}${amount}` : `${amount} ${currency}`;
}

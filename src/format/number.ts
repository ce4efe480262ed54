// U+2212 has the width of a plus sign, and screen readers speak it as "minus".
const MINUS_SIGN = '−';

function formatSigned(value: number, fractionDigitCount: number): string {
  const magnitude = Math.abs(value).toFixed(fractionDigitCount);
  if (Number(magnitude) === 0) return magnitude;
  return `${value > 0 ? '+' : MINUS_SIGN}${magnitude}`;
}

/** "+55", "−29" or "0". */
export function formatSignedInteger(value: number): string {
  return formatSigned(value, 0);
}

/** "+1.24%", "−2.06%" or "0.00%". */
export function formatChangePercent(changePct: number): string {
  return `${formatSigned(changePct, 2)}%`;
}

const COMPACT_SUFFIXES = ['', 'K', 'M', 'B', 'T'];

/** "48.2M": three significant digits and a suffix. Hermes lacks Intl's compact notation. */
export function formatCompactNumber(value: number): string {
  const rounded = Number(value.toPrecision(3));
  const suffixIndex = COMPACT_SUFFIXES.findLastIndex((_, index) => index === 0 || rounded >= 1000 ** index);
  const mantissa = (rounded / 1000 ** suffixIndex).toLocaleString('en-US', { maximumFractionDigits: 3 });
  return `${mantissa}${COMPACT_SUFFIXES[suffixIndex]}`;
}

/** "1 model" or "3 models", for a noun with a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
}

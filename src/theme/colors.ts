/** Colour tokens. Each key is also a nativewind colour: `bg-surfaceElevated`, or `bg-accent/tint` for its tint. */
export const colors = {
  background: '#0B1220',
  surface: '#111A2C',
  surfaceElevated: '#172236',
  border: '#243149',
  progressTrack: '#2A3852',
  scrim: '#020617',
  textPrimary: '#F8FAFC',
  textSecondary: '#CBD5E1',
  textMuted: '#94A3B8',
  textInverse: '#06101C',
  accent: '#38BDF8',
  modelAccent: '#C084FC',
  warning: '#FBBF24',
  danger: '#DC2626',
  pricePositive: '#34D399',
  priceNegative: '#F87171',
  strongBullish: '#22C55E',
  bullish: '#6EE7B7',
  neutral: '#A8B5C8',
  bearish: '#FCA5A5',
  strongBearish: '#F05252',
} as const;

export type ColorName = keyof typeof colors;

const TINT_ALPHA_HEX = '1F';

/** Returns the token's colour at 12% opacity. */
export function getTint(colorName: ColorName): string {
  return `${colors[colorName]}${TINT_ALPHA_HEX}`;
}

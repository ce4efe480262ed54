import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colors, type ColorName } from '@/theme/colors';
import type { FontWeight } from '@/theme/font-families';

type VariantStyle = { size: string; weight: FontWeight; color: ColorName; maxScale: number };

const VARIANTS = {
  gauge: { size: 'text-[48px] leading-[56px]', weight: 'extrabold', color: 'textPrimary', maxScale: 1 },
  price: { size: 'text-[34px] leading-[42px]', weight: 'extrabold', color: 'textPrimary', maxScale: 1.1 },
  screenTitle: {
    size: 'text-[29px] leading-[36px] tracking-[-0.8px]',
    weight: 'extrabold',
    color: 'textPrimary',
    maxScale: 1.2,
  },
  tileValue: { size: 'text-[24px] leading-[30px]', weight: 'extrabold', color: 'textPrimary', maxScale: 1.3 },
  emptyTitle: { size: 'text-[20px] leading-[26px]', weight: 'bold', color: 'textPrimary', maxScale: 1.5 },
  cardTitle: { size: 'text-[16px] leading-[22px]', weight: 'bold', color: 'textPrimary', maxScale: 1.6 },
  rowTitle: { size: 'text-[15px] leading-[20px]', weight: 'bold', color: 'textPrimary', maxScale: 1.6 },
  lead: { size: 'text-[15px] leading-[22px]', weight: 'regular', color: 'textMuted', maxScale: 2 },
  body: { size: 'text-[14px] leading-[21px]', weight: 'regular', color: 'textSecondary', maxScale: 2 },
  label: { size: 'text-[13px] leading-[18px]', weight: 'semibold', color: 'textMuted', maxScale: 1.6 },
  caption: { size: 'text-[12px] leading-[17px]', weight: 'regular', color: 'textMuted', maxScale: 1.6 },
  axis: { size: 'text-[11px] leading-[14px]', weight: 'regular', color: 'textMuted', maxScale: 1.3 },
} satisfies Record<string, VariantStyle>;

// A browser needs the numeric weight to choose the matching Hangul fallback face.
const WEIGHT_CLASSES: Record<FontWeight, string> = {
  regular: 'font-inter-regular web:font-normal',
  medium: 'font-inter-medium web:font-medium',
  semibold: 'font-inter-semibold web:font-semibold',
  bold: 'font-inter-bold web:font-bold',
  extrabold: 'font-inter-extrabold web:font-extrabold',
};

export type TextProps = NativeTextProps & {
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  weight?: FontWeight;
  /** Gives all digits one width, for numbers that line up in a column or change in place. */
  isTabular?: boolean;
};

/** Text in the type scale. Set colour and weight with the props; `className` is for layout and alignment. */
export function Text({
  variant = 'body',
  color,
  weight,
  isTabular,
  className = '',
  style,
  ...props
}: TextProps) {
  const defaults = VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={defaults.maxScale}
      className={`${defaults.size} ${WEIGHT_CLASSES[weight ?? defaults.weight]} web:[font-synthesis:none] ${className}`}
      style={[
        { color: colors[color ?? defaults.color] },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}

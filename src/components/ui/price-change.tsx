import { formatChangePercent } from '@/format/number';
import type { ColorName } from '@/theme/colors';

import { Text, type TextProps } from './text';

function getChangeColor(formattedChange: string): ColorName {
  if (formattedChange.startsWith('+')) return 'pricePositive';
  return formattedChange.startsWith('−') ? 'priceNegative' : 'textMuted';
}

type PriceChangeProps = { changePct: number | null; variant?: TextProps['variant'] };

/** A signed percentage in the colour of its direction. */
export function PriceChange({ changePct, variant = 'caption' }: PriceChangeProps) {
  if (changePct === null) return null;
  const formattedChange = formatChangePercent(changePct);
  return (
    <Text variant={variant} weight="semibold" color={getChangeColor(formattedChange)} isTabular>
      {formattedChange}
    </Text>
  );
}

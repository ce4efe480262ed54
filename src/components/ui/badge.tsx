import type { ReactNode } from 'react';
import { View } from 'react-native';

import { colors, getTint, type ColorName } from '@/theme/colors';

import { Text } from './text';

type BadgeProps = { label: string; color?: ColorName; isFilled?: boolean; leading?: ReactNode };

export function Badge({ label, color = 'textMuted', isFilled, leading }: BadgeProps) {
  return (
    <View
      className="flex-row items-center gap-1 rounded-full px-2 py-[3px]"
      style={{ backgroundColor: isFilled ? colors[color] : getTint(color) }}
    >
      {leading}
      <Text variant="caption" weight="bold" color={isFilled ? 'textInverse' : color} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { colors, type ColorName } from '@/theme/colors';

import { Icon, type IconName } from './icon';
import { Text } from './text';

type CardProps = ViewProps & {
  /** Colour of the accent edge; without it the card has none. */
  accent?: ColorName;
  accentEdge?: 'top' | 'left';
  /** `rows` pads the sides only, for rows that bring their own vertical padding. */
  padding?: keyof typeof PADDING_CLASSES;
};

const PADDING_CLASSES = { all: 'p-4', rows: 'px-4', none: '' };

function getAccentStyle(accent: ColorName, edge: 'top' | 'left'): ViewStyle {
  return edge === 'top'
    ? { borderTopWidth: 2, borderTopColor: colors[accent] }
    : { borderLeftWidth: 3, borderLeftColor: colors[accent] };
}

export function Card({
  accent,
  accentEdge = 'top',
  padding = 'all',
  className = '',
  style,
  ...props
}: CardProps) {
  return (
    <View
      className={`rounded-card border border-border bg-surface ${PADDING_CLASSES[padding]} ${className}`}
      style={[accent && getAccentStyle(accent, accentEdge), style]}
      {...props}
    />
  );
}

type CardHeaderProps = {
  title: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** Muted text at the right; it wraps below the title when both do not fit. */
  note?: string;
  trailing?: ReactNode;
};

export function CardHeader({ title, icon, iconColor, note, trailing }: CardHeaderProps) {
  return (
    <View className="flex-row items-start gap-1">
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="shrink flex-row items-center gap-1.5">
          {icon && <Icon name={icon} size={18} color={iconColor} />}
          <Text role="heading" variant="cardTitle" className="shrink">
            {title}
          </Text>
        </View>
        {note && <Text variant="caption">{note}</Text>}
      </View>
      {trailing}
    </View>
  );
}

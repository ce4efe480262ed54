import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Switch, type SwitchProps } from '@/components/ui/switch';
import { Text } from '@/components/ui/text';
import type { ColorName } from '@/theme/colors';

interface RowContent {
  icon: IconName;
  label: string;
  description?: string;
  /** Colours the icon and the label. */
  color?: ColorName;
}

type RowLayoutProps = RowContent & { trailing?: ReactNode; isDimmed?: boolean };

function RowLayout({ icon, label, description, color, trailing, isDimmed }: RowLayoutProps) {
  return (
    <View className="min-h-[46px] flex-row items-center gap-3 py-3">
      <View className={`flex-1 flex-row items-center gap-3 ${isDimmed ? 'opacity-50' : ''}`}>
        <Icon name={icon} color={color} />
        <View className="flex-1 gap-0.5">
          <Text variant="rowTitle" weight="semibold" color={color}>
            {label}
          </Text>
          {description && <Text variant="caption">{description}</Text>}
        </View>
      </View>
      {trailing}
    </View>
  );
}

type ActionRowProps = RowContent & { trailingIcon?: 'chevronRight' | 'externalLink'; onPress: () => void };

export function ActionRow({ trailingIcon, onPress, ...content }: ActionRowProps) {
  return (
    <Pressable aria-label={content.label} accessibilityHint={content.description} onPress={() => onPress()}>
      <RowLayout {...content} trailing={trailingIcon && <Icon name={trailingIcon} size={18} />} />
    </Pressable>
  );
}

export function SwitchRow({ value, onValueChange, disabled, ...content }: RowContent & SwitchProps) {
  return (
    <RowLayout
      {...content}
      isDimmed={disabled}
      trailing={
        <Switch label={content.label} value={value} onValueChange={onValueChange} disabled={disabled} />
      }
    />
  );
}

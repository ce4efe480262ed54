import { View } from 'react-native';

import { getTint, type ColorName } from '@/theme/colors';

import { Icon, type IconName } from './icon';
import { Text } from './text';

type NoticeProps = { message: string; icon?: IconName; color?: ColorName };

/** A tinted strip for a warning or an inline error. */
export function Notice({ message, icon = 'warning', color = 'warning' }: NoticeProps) {
  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      className="flex-row items-center gap-2 rounded-inner px-3 py-2.5"
      style={{ backgroundColor: getTint(color) }}
    >
      <Icon name={icon} size={17} color={color} />
      <Text variant="label" color={color} className="flex-1">
        {message}
      </Text>
    </View>
  );
}

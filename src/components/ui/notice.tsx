import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { getTint, type ColorName } from '@/theme/colors';

import { Icon, type IconName } from './icon';
import { Text } from './text';

type NoticeProps = {
  message: string;
  icon?: IconName;
  color?: ColorName;
  /** Makes screen readers speak the result of an action at once. VoiceOver has no live regions. */
  isAnnounced?: boolean;
};

/** A tinted strip for a warning or an inline error. */
export function Notice({ message, icon = 'warning', color = 'warning', isAnnounced }: NoticeProps) {
  useEffect(() => {
    if (isAnnounced) AccessibilityInfo.announceForAccessibility(message);
  }, [isAnnounced, message]);

  return (
    <View
      accessible
      role="alert"
      aria-live={isAnnounced ? 'off' : 'polite'}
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

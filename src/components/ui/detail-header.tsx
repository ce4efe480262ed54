import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from './icon-button';
import { Text } from './text';

/** Returns to the previous screen, or to Home when a link opened this one. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

type DetailHeaderProps = { title?: string; subtitle?: string; action?: ReactNode };

export function DetailHeader({ title, subtitle, action }: DetailHeaderProps) {
  return (
    <View className="flex-row items-center gap-3 px-4 pb-2.5 pt-3">
      <IconButton icon="back" label="Back" onPress={goBack} />
      <View className="flex-1">
        {title && (
          <Text role="heading" variant="cardTitle" numberOfLines={1} className="text-center">
            {title}
          </Text>
        )}
        {subtitle && (
          <Text variant="caption" numberOfLines={1} ellipsizeMode="middle" className="text-center">
            {subtitle}
          </Text>
        )}
      </View>
      <View className="w-11">{action}</View>
    </View>
  );
}

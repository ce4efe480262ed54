import { ScrollView, View } from 'react-native';

import { getTint, type ColorName } from '@/theme/colors';

import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';

type EmptyStateProps = {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
};

/** Fills its parent and centres its content, which scrolls when it does not fit. */
export function EmptyState({ icon, iconColor = 'accent', title, message, action }: EmptyStateProps) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center px-8 py-6"
    >
      <View
        className="h-[72px] w-[72px] items-center justify-center rounded-full"
        style={{ backgroundColor: getTint(iconColor) }}
      >
        <Icon name={icon} size={34} color={iconColor} />
      </View>
      <Text role="heading" variant="emptyTitle" className="mt-4 max-w-[284px] text-center">
        {title}
      </Text>
      {message && (
        <Text color="textMuted" className="mt-2 max-w-[300px] text-center">
          {message}
        </Text>
      )}
      {action && <Button label={action.label} onPress={action.onPress} className="mt-5 w-[220px]" />}
    </ScrollView>
  );
}

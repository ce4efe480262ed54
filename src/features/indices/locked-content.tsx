import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useOpenPaywall } from '@/features/subscription/use-open-paywall';

const LOCK_TEXTS = {
  rationale: { title: 'Reasoning is locked', message: 'Subscribers read every model.' },
  history: { title: 'History is locked', message: 'See how the reading has moved.' },
};

/** Stands where subscriber content would be, and opens the Paywall. */
export function LockedContent({ reason }: { reason: keyof typeof LOCK_TEXTS }) {
  const openPaywall = useOpenPaywall();
  const { title, message } = LOCK_TEXTS[reason];
  return (
    <Pressable
      aria-label={`${title}. Unlock`}
      onPress={() => openPaywall(reason)}
      className="flex-row items-center gap-3 rounded-inner bg-surfaceElevated p-3"
    >
      <Icon name="lock" size={20} color="modelAccent" />
      <View className="flex-1">
        <Text weight="bold" color="textPrimary">
          {title}
        </Text>
        <Text variant="caption">{message}</Text>
      </View>
      <Text weight="bold" color="accent">
        Unlock
      </Text>
    </Pressable>
  );
}

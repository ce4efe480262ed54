import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { usePushPermission } from '@/features/alerts/use-push-permission';
import { useOpenPaywall } from '@/features/subscription/use-open-paywall';

type ActionNoticeProps = { icon: IconName; message: string; actionLabel: string; onPress: () => void };

function ActionNotice({ icon, message, actionLabel, onPress }: ActionNoticeProps) {
  return (
    <Card padding="none" className="flex-row items-center gap-3 px-3 py-2">
      <Icon name={icon} size={20} color="warning" />
      <View className="flex-1">
        <Text variant="label" weight="regular" color="textSecondary">
          {message}
        </Text>
      </View>
      <Button variant="link" label={actionLabel} onPress={onPress} />
    </Card>
  );
}

export function PausedNotice({ limit }: { limit: number }) {
  const openPaywall = useOpenPaywall();
  return (
    <ActionNotice
      icon="lock"
      message={`Without Plus, only the first ${limit} assets send alerts. Drag to choose which.`}
      actionLabel="See Plus"
      onPress={() => openPaywall('watchlist_limit')}
    />
  );
}

/** For a user who has not been asked on this phone, such as one who starred the assets on another. */
export function PushPermissionNotice() {
  const { status, requestPermission } = usePushPermission();
  if (status !== 'undetermined') return null;
  return (
    <ActionNotice
      icon="bellOff"
      message="Notifications are off, so alerts only reach your inbox."
      actionLabel="Turn on"
      onPress={requestPermission}
    />
  );
}

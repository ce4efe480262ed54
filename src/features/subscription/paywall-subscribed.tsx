import { View } from 'react-native';

import type { SubscriptionResponse } from '@/api/types';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { goBack } from '@/components/ui/detail-header';
import { IconTile } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

import { PaywallLayout } from './paywall-layout';
import { formatSubscriptionStatus } from './subscription-status';
import { useExternalLinks } from './use-external-links';

export function PaywallSubscribed({ subscription }: { subscription: SubscriptionResponse }) {
  const { openSubscriptionManagement } = useExternalLinks();
  const footer = (
    <View className="gap-1 pb-1">
      <Button label="Done" onPress={goBack} />
      <Button
        variant="link"
        label="Manage subscription"
        onPress={() => openSubscriptionManagement(subscription.store)}
      />
    </View>
  );

  return (
    <PaywallLayout title="You have Plus" subtitle="Everything in Polyvane is unlocked." footer={footer}>
      <Card accessible className="flex-row items-center gap-3">
        <IconTile name="checkCircle" color="pricePositive" />
        <View className="flex-1 gap-0.5">
          <Text variant="rowTitle">Subscription active</Text>
          <Text variant="caption">{formatSubscriptionStatus(subscription)}</Text>
        </View>
      </Card>
    </PaywallLayout>
  );
}

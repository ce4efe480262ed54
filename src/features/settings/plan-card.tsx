import { View } from 'react-native';

import type { SubscriptionResponse } from '@/api/types';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Logo } from '@/components/ui/logo';
import { Text } from '@/components/ui/text';
import { formatSubscriptionStatus } from '@/features/subscription/subscription-status';
import { useExternalLinks } from '@/features/subscription/use-external-links';
import { useOpenPaywall } from '@/features/subscription/use-open-paywall';

export function PlanCard({ subscription }: { subscription: SubscriptionResponse | null }) {
  const openPaywall = useOpenPaywall();
  const { openSubscriptionManagement } = useExternalLinks();

  return (
    // On a narrow screen or with large text, the button wraps to a full-width row.
    <Card accent="modelAccent" className="flex-row flex-wrap items-center gap-3">
      <View accessible className="max-w-full grow-[100] flex-row items-center gap-3">
        <Logo size={44} />
        <View className="shrink gap-0.5">
          <Text variant="cardTitle">{subscription ? 'Polyvane Plus' : 'Free plan'}</Text>
          <Text variant="caption">
            {subscription ? formatSubscriptionStatus(subscription) : '5 watchlist assets, with ads'}
          </Text>
        </View>
      </View>
      {subscription ? (
        <Button
          isCompact
          variant="secondary"
          label="Manage"
          onPress={() => openSubscriptionManagement(subscription.store)}
          className="grow"
        />
      ) : (
        <Button isCompact label="Upgrade" onPress={() => openPaywall('upgrade')} className="grow" />
      )}
    </Card>
  );
}

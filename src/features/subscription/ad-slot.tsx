import { View } from 'react-native';

import { useAccount } from '@/features/account/use-account';
import { useSession } from '@/features/auth/session-context';
import { useServices } from '@/services/context';

/** A fixed-height banner for guests and free members. */
export function AdSlot() {
  const { AdBanner } = useServices();
  const { userId } = useSession();
  const { data: account } = useAccount();
  const tier = userId === null ? 'free' : account?.tier;

  if (tier === 'subscriber') return null;
  // Until the tier is known the space stays empty: a subscriber sees no ad, and a free member no layout shift.
  if (tier === undefined) return <View className="h-[50px]" />;
  return (
    <View className="h-[50px] overflow-hidden border-t border-border bg-surfaceElevated">
      <AdBanner />
    </View>
  );
}

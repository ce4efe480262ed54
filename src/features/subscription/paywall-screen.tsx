import { goBack } from '@/components/ui/detail-header';
import { useToast } from '@/components/ui/toast';
import { useAccount } from '@/features/account/use-account';

import { PaywallOffer } from './paywall-offer';
import { PaywallSubscribed } from './paywall-subscribed';
import { useCheckout } from './use-checkout';

export function PaywallScreen() {
  const { showToast } = useToast();
  const subscription = useAccount().data?.subscription;
  const checkout = useCheckout(() => {
    goBack();
    showToast({ message: 'Polyvane Plus is active. Everything is unlocked.' });
  });

  // A successful checkout closes the sheet, which keeps its content while it slides away.
  const isCheckingOut = checkout.isRunning || checkout.outcome === 'subscribed';
  if (subscription && !isCheckingOut) return <PaywallSubscribed subscription={subscription} />;
  return <PaywallOffer checkout={checkout} />;
}

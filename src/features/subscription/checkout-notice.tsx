import type { ComponentProps } from 'react';

import { Notice } from '@/components/ui/notice';

import type { PurchaseOutcome } from './purchase-flow';
import type { CheckoutAction } from './use-checkout';

type NoticeProps = ComponentProps<typeof Notice>;
type UnsuccessfulOutcome = Exclude<PurchaseOutcome, 'subscribed'>;

const INFORMATION = { icon: 'info', color: 'textSecondary' } as const;
const WAITING = { icon: 'clock', color: 'accent' } as const;

const NOTICES: Record<UnsuccessfulOutcome, NoticeProps> = {
  cancelled: { ...INFORMATION, message: 'Purchase cancelled. You haven’t been charged.' },
  failed: { message: 'The store couldn’t complete the purchase. Check your payment method and try again.' },
  pending: {
    ...WAITING,
    message: 'Your purchase is waiting for approval. Plus unlocks once it goes through.',
  },
  storeUnreachable: { message: 'We couldn’t reach the store. Check your connection and try again.' },
  serverUnreachable: {
    message: 'We couldn’t reach Polyvane, so you haven’t been charged. Please try again.',
  },
  unconfirmed: {
    ...WAITING,
    message: 'Your purchase is safe, but we couldn’t confirm it yet. We’ll keep trying.',
  },
  alreadyOwned: { ...INFORMATION, message: 'The store already has your order. Try Restore purchases.' },
  ownedByAnotherAccount: {
    message: 'This subscription belongs to another Polyvane account. Sign in with that account to use it.',
  },
  invalid: { message: 'We couldn’t verify this purchase. If you were charged, ask the store for a refund.' },
  inactive: { ...INFORMATION, message: 'This store account has no active subscription to restore.' },
};

const RESTORE_NOTICES: Record<UnsuccessfulOutcome, NoticeProps> = {
  ...NOTICES,
  cancelled: { ...INFORMATION, message: 'Restore cancelled.' },
  failed: { message: 'The store couldn’t restore your purchases. Please try again.' },
};

interface CheckoutNoticeProps {
  action: CheckoutAction;
  outcome: UnsuccessfulOutcome;
}

/** Explains why a purchase or a restore left the tier unchanged. */
export function CheckoutNotice({ action, outcome }: CheckoutNoticeProps) {
  const notice = (action.type === 'restore' ? RESTORE_NOTICES : NOTICES)[outcome];
  return <Notice {...notice} isAnnounced />;
}

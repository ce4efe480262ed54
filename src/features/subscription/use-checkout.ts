import { useMutation, useQueryClient } from '@tanstack/react-query';

import { usePostSignInAction, type PostSignInAction } from '@/features/auth/post-sign-in-action';
import { useSession } from '@/features/auth/session-context';
import { useRequestSignIn } from '@/features/auth/use-request-sign-in';

import { purchasePlan, restorePurchases, type PurchaseOutcome } from './purchase-flow';
import { restartPurchaseSync } from './purchase-sync';
import { usePurchaseContext } from './use-purchase-context';

export type CheckoutAction = Extract<PostSignInAction, { type: 'purchase' | 'restore' }>;

export interface Checkout {
  /** For a guest, opens Sign-in first and continues afterwards. */
  startAction: (action: CheckoutAction) => void;
  /** The running action, or else the last one. */
  action: CheckoutAction | undefined;
  isRunning: boolean;
  outcome: PurchaseOutcome | undefined;
}

/** `onSubscribed` is not called once the caller has unmounted. */
export function useCheckout(onSubscribed: () => void): Checkout {
  const context = usePurchaseContext();
  const queryClient = useQueryClient();
  const { userId } = useSession();
  const requestSignIn = useRequestSignIn();

  const { mutate, variables, isPending, data } = useMutation({
    mutationFn: (action: CheckoutAction) =>
      action.type === 'purchase' ? purchasePlan(context, action.planId) : restorePurchases(context),
    onSuccess: (outcome) => {
      if (outcome === 'unconfirmed') restartPurchaseSync(queryClient);
    },
  });

  function runAction(action: CheckoutAction): void {
    mutate(action, {
      onSuccess: (outcome) => {
        if (outcome === 'subscribed') onSubscribed();
      },
    });
  }

  usePostSignInAction('purchase', runAction);
  usePostSignInAction('restore', runAction);

  return {
    startAction: userId === null ? requestSignIn : runAction,
    action: variables,
    isRunning: isPending,
    outcome: data,
  };
}

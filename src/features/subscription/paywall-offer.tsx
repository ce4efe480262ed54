import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { goBack } from '@/components/ui/detail-header';
import { IconTile } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

import { CheckoutNotice } from './checkout-notice';
import { PaywallLayout } from './paywall-layout';
import { PlanPicker, PlanPickerSkeleton } from './plan-picker';
import { RenewalTerms } from './renewal-terms';
import type { Checkout } from './use-checkout';
import type { PaywallReason } from './use-open-paywall';
import { usePlans } from './use-plans';

const REASON_MESSAGES: Record<PaywallReason, string> = {
  watchlist_limit: 'Your free watchlist is full at 5 assets.',
  rationale: 'Read why every model made its call.',
  history: 'See 90 days behind every index.',
  ads: 'Read the markets without ads.',
  upgrade: 'Get the full picture after every close.',
};

/** A link can carry any text as `reason`. */
function useReasonMessage(): string {
  const { reason = 'upgrade' } = useLocalSearchParams<{ reason?: PaywallReason }>();
  return REASON_MESSAGES[Object.hasOwn(REASON_MESSAGES, reason) ? reason : 'upgrade'];
}

function PlansError() {
  return (
    <Card accessible role="alert" className="flex-row items-center gap-3">
      <IconTile name="warning" color="warning" />
      <View className="flex-1 gap-0.5">
        <Text variant="rowTitle">We couldn’t reach the store</Text>
        <Text variant="caption">Check your connection and that you’re signed in to your store account.</Text>
      </View>
    </Card>
  );
}

export function PaywallOffer({ checkout }: { checkout: Checkout }) {
  const { startAction, action, isRunning, outcome } = checkout;
  const reasonMessage = useReasonMessage();
  const { data, isError, isFetching, refetch } = usePlans();
  // Unlike other cached content, a price that the store cannot confirm is not shown.
  const plans = isError ? undefined : data;
  const [chosenPlanId, setChosenPlanId] = useState<string>();
  // The action supplies the choice when Android ended the process during sign-in.
  const selectedPlanId = chosenPlanId ?? (action?.type === 'purchase' ? action.planId : undefined);
  const plan = plans?.find(({ id }) => id === selectedPlanId) ?? plans?.[0];

  function renderMainButton() {
    // PurchaseSync completes these in the background, so the user is not asked to pay a second time.
    if (outcome === 'pending' || outcome === 'unconfirmed') return <Button label="Done" onPress={goBack} />;
    if (isError) return <Button label="Try again" isLoading={isFetching} onPress={refetch} />;
    return (
      <Button
        label={plan ? `Subscribe for ${plan.displayPrice} a ${plan.period}` : 'Subscribe'}
        isLoading={isRunning && action?.type === 'purchase'}
        disabled={!plan || isRunning}
        onPress={() => plan && startAction({ type: 'purchase', planId: plan.id })}
      />
    );
  }

  const restoreButton = (
    <Button
      variant="link"
      label="Restore purchases"
      isLoading={isRunning && action?.type === 'restore'}
      disabled={isRunning}
      onPress={() => startAction({ type: 'restore' })}
      className="shrink"
    />
  );
  const footer = (
    <>
      {action && outcome && outcome !== 'subscribed' && <CheckoutNotice action={action} outcome={outcome} />}
      {renderMainButton()}
      <RenewalTerms />
    </>
  );

  return (
    <PaywallLayout
      title="Polyvane Plus"
      subtitle={reasonMessage}
      headerAction={restoreButton}
      footer={footer}
    >
      {isError && <PlansError />}
      {!isError && !plans && <PlanPickerSkeleton />}
      {plans && (
        <PlanPicker plans={plans} selectedPlanId={plan?.id} disabled={isRunning} onSelect={setChosenPlanId} />
      )}
    </PaywallLayout>
  );
}

import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Icon, IconTile, type IconName } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { PillSelector } from '@/components/ui/pill-selector';
import { Pressable } from '@/components/ui/pressable';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { usePushPermission } from '@/features/alerts/use-push-permission';
import { useServices } from '@/services/context';
import type { PushPermission } from '@/services/push';
import { colors, type ColorName } from '@/theme/colors';

import type { FakeBilling, FakeBillingOutcome } from './billing.fake';
import type { FakePush } from './push.fake';
import { useDemoActions } from './use-demo-actions';

const OUTCOME_LABELS: Record<FakeBillingOutcome, string> = {
  succeed: 'Succeed',
  cancel: 'Cancel',
  fail: 'Fail',
  pending: 'Pending',
  unreachable: 'Store unreachable',
};

const PERMISSION_LABELS: Record<PushPermission, string> = {
  granted: 'Allowed',
  denied: 'Denied',
  undetermined: 'Not asked yet',
};

interface ActionRowProps {
  icon: IconName;
  color: ColorName;
  title: string;
  description: string;
  isLoading: boolean;
  disabled: boolean;
  onPress: () => void;
}

function ActionRow({ icon, color, title, description, isLoading, ...pressableProps }: ActionRowProps) {
  return (
    <Pressable aria-label={title} className="flex-row items-center gap-3 py-3" {...pressableProps}>
      <IconTile name={icon} color={color} />
      <View className="flex-1">
        <Text variant="rowTitle">{title}</Text>
        <Text variant="caption">{description}</Text>
      </View>
      {isLoading ? <ActivityIndicator color={colors.accent} /> : <Icon name="chevronRight" size={18} />}
    </Pressable>
  );
}

interface ChoiceProps<Value extends string> {
  title: string;
  labels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

function Choice<Value extends string>({ title, labels, value, onChange }: ChoiceProps<Value>) {
  return (
    <View className="-ml-4 -mr-5 gap-1">
      <SectionLabel className="px-4">{title}</SectionLabel>
      <PillSelector
        label={title}
        options={Object.entries<string>(labels).map(([option, label]) => ({ value: option, label }))}
        selectedValue={value}
        onSelect={(option) => onChange(option as Value)}
      />
    </View>
  );
}

interface DemoMenuProps {
  push: FakePush;
  billing: FakeBilling;
  onActionDone: (status: string) => void;
}

export function DemoMenu({ push, billing, onActionDone }: DemoMenuProps) {
  const { apiUrl } = useServices();
  const { signIn, runNextTradingDay } = useDemoActions(billing, onActionDone);
  const { status: permission } = usePushPermission();
  const [outcome, setOutcome] = useState(billing.getOutcome);
  const isBusy = signIn.isPending || runNextTradingDay.isPending;
  const error = signIn.error ?? runNextTradingDay.error;

  function changeOutcome(nextOutcome: FakeBillingOutcome) {
    setOutcome(nextOutcome);
    void billing.setOutcome(nextOutcome);
  }

  return (
    <>
      <Text color="textMuted">
        Prices, models and purchases here are simulated. Sign in, then run a trading day to see alerts arrive.
      </Text>
      {error && <Notice message={`The request to ${apiUrl} failed: ${error.message}`} />}
      <Card padding="rows">
        <ActionRow
          icon="star"
          color="accent"
          title="Sign in as a free member"
          description="A watchlist, alerts, ads and locks"
          isLoading={signIn.isPending && signIn.variables === 'free'}
          disabled={isBusy}
          onPress={() => signIn.mutate('free')}
        />
        <Divider />
        <ActionRow
          icon="sparkles"
          color="modelAccent"
          title="Sign in as a subscriber"
          description="Every rationale and 90 days of history"
          isLoading={signIn.isPending && signIn.variables === 'subscriber'}
          disabled={isBusy}
          onPress={() => signIn.mutate('subscriber')}
        />
        <Divider />
        <ActionRow
          icon="clock"
          color="pricePositive"
          title="Next trading day"
          description="Analyses one more day in every market"
          isLoading={runNextTradingDay.isPending}
          disabled={isBusy}
          onPress={() => runNextTradingDay.mutate()}
        />
      </Card>
      <Choice title="Purchase outcome" labels={OUTCOME_LABELS} value={outcome} onChange={changeOutcome} />
      <Choice
        title="Push permission"
        labels={PERMISSION_LABELS}
        value={permission}
        onChange={push.setPermission}
      />
    </>
  );
}

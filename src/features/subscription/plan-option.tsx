import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useIsNarrowLayout } from '@/components/ui/use-is-narrow-layout';
import type { Plan } from '@/services/billing';

import { formatMonthlyEquivalent } from './plan-pricing';

const PLAN_TITLES: Record<Plan['period'], string> = { month: 'Monthly', year: 'Yearly' };

interface PlanOptionProps {
  plan: Plan;
  savingPercent: number;
  isSelected: boolean;
  disabled: boolean;
  onSelect: () => void;
}

export function PlanOption({ plan, savingPercent, isSelected, disabled, onSelect }: PlanOptionProps) {
  const isPeriodInline = !useIsNarrowLayout();
  const title = PLAN_TITLES[plan.period];
  const saving = savingPercent > 0 ? `Save ${savingPercent}%` : null;
  // Border and padding add up to the same width in both states, so selecting moves nothing.
  const stateClassName = isSelected
    ? 'border-2 border-accent bg-accent/5 px-[14px] py-[13px]'
    : 'border border-border bg-surface px-[15px] py-[14px]';

  return (
    <Pressable
      role="radio"
      aria-label={[title, `${plan.displayPrice} a ${plan.period}`, saving].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onSelect}
      className={`flex-row items-center gap-2.5 rounded-card ${stateClassName}`}
    >
      <Icon
        name={isSelected ? 'checkCircle' : 'circle'}
        size={24}
        color={isSelected ? 'accent' : 'textMuted'}
      />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="rowTitle">{title}</Text>
          {saving && <Badge label={saving} color="pricePositive" />}
        </View>
        {plan.period === 'year' && <Text variant="caption">{formatMonthlyEquivalent(plan)} a month</Text>}
      </View>
      <View className="max-w-[55%] items-end">
        <Text variant="cardTitle" className="text-right">
          {isPeriodInline ? `${plan.displayPrice} / ${plan.period}` : plan.displayPrice}
        </Text>
        {!isPeriodInline && <Text variant="caption">a {plan.period}</Text>}
      </View>
    </Pressable>
  );
}

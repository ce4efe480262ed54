import { View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import type { Plan } from '@/services/billing';

import { PlanOption } from './plan-option';
import { calculateSavingPercent } from './plan-pricing';

interface PlanPickerProps {
  plans: Plan[];
  selectedPlanId: string | undefined;
  disabled: boolean;
  onSelect: (planId: string) => void;
}

export function PlanPicker({ plans, selectedPlanId, disabled, onSelect }: PlanPickerProps) {
  return (
    <View role="radiogroup" aria-label="Plans" className="gap-3">
      {plans.map((plan) => (
        <PlanOption
          key={plan.id}
          plan={plan}
          savingPercent={calculateSavingPercent(plan, plans)}
          isSelected={plan.id === selectedPlanId}
          disabled={disabled}
          onSelect={() => onSelect(plan.id)}
        />
      ))}
    </View>
  );
}

function PlanOptionSkeleton({ className }: { className: string }) {
  return (
    <View
      className={`flex-row items-center gap-2.5 rounded-card border border-border bg-surface px-4 ${className}`}
    >
      <Skeleton className="h-6 w-6" />
      <Skeleton className="h-4 w-20" />
      <Skeleton className="ml-auto h-4 w-24" />
    </View>
  );
}

export function PlanPickerSkeleton() {
  return (
    <SkeletonGroup className="gap-3">
      <PlanOptionSkeleton className="h-[70px]" />
      <PlanOptionSkeleton className="h-[54px]" />
    </SkeletonGroup>
  );
}

import Clock01Icon from '@hugeicons/core-free-icons/Clock01Icon';
import WifiDisconnected02Icon from '@hugeicons/core-free-icons/WifiDisconnected02Icon';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { PlanOption } from './PlanOption';
import { useStorefront } from '../../hooks/useStorefront';
import type { UpgradeStore } from '../../store/upgradeStore';
import { Banner } from '../ui/Banner';

function PlanSkeleton() {
  return (
    <View className="h-[68px] flex-row items-center gap-3 rounded-card bg-card px-3.5">
      <View className="h-6 w-6 rounded-full bg-border" />
      <View className="gap-2">
        <View className="h-3.5 w-16 rounded-full bg-border" />
        <View className="h-2.5 w-24 rounded-full bg-border" />
      </View>
    </View>
  );
}

/** The plans, or the reason why none can be chosen now. */
export function PlanPicker({ upgradeStore }: { upgradeStore: UpgradeStore }) {
  const { storefront } = useStorefront();
  const { isLoading, plans, selectedPlan, purchaseStatus } = useStore(upgradeStore.state);

  if (isLoading) {
    return (
      <View className="gap-2.5">
        <PlanSkeleton />
        <PlanSkeleton />
      </View>
    );
  }

  if (plans.length === 0) {
    return (
      <Banner
        icon={WifiDisconnected02Icon}
        tone="issue"
        title={`Can’t reach ${storefront.name}`}
        message="Check your connection to see the plans and their prices. Your journal works as usual."
      />
    );
  }

  if (purchaseStatus === 'pending') {
    return (
      <Banner
        icon={Clock01Icon}
        tone="material"
        title="Your purchase is pending"
        message={`It’s waiting for approval or payment. Pro turns on by itself once ${storefront.name} confirms it.`}
      />
    );
  }

  return (
    <View role="radiogroup" aria-label="Plan" className="gap-2.5">
      {plans.map((plan) => (
        <PlanOption
          key={plan.id}
          plan={plan}
          isSelected={plan === selectedPlan}
          onPress={() => upgradeStore.selectPlan(plan)}
        />
      ))}
    </View>
  );
}

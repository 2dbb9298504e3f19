import { View } from 'react-native';

import { formatPlanPrice, PLAN_NAMES } from '../../lib/billing/planTexts';
import type { Plan } from '../../services/Billing';
import { CheckCircle } from '../ui/CheckCircle';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** App Review guideline 3.1.2 requires the billed price to be more prominent than the trial. */
export function PlanOption({ plan, isSelected, onPress }: { plan: Plan; isSelected: boolean; onPress: () => void }) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      className={`flex-row items-center gap-3 rounded-card border-2 bg-card px-3 py-2.5 ${isSelected ? 'border-accent' : 'border-card'}`}
      onPress={onPress}
    >
      <CheckCircle isChecked={isSelected} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-y-1">
        <View className="shrink">
          <Text variant="chip" color="secondary">
            {PLAN_NAMES[plan.id]}
          </Text>
          <Text variant="title">{formatPlanPrice(plan)}</Text>
        </View>
        {plan.trialDayCount !== null && (
          <View className="shrink">
            <Chip label={`${plan.trialDayCount}-day free trial`} tone="success" />
          </View>
        )}
      </View>
    </Touchable>
  );
}

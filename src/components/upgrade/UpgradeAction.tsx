import { View } from 'react-native';
import { useStore } from 'zustand';

import { useGoBack } from '../../hooks/useGoBack';
import { useIsPro } from '../../hooks/useIsPro';
import { formatRenewalTerms } from '../../lib/billing/planTexts';
import type { UpgradeStore } from '../../store/upgradeStore';
import { AlertText } from '../ui/AlertText';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

/** The main button for the current state. A purchase button always has its renewal terms beneath it. */
export function UpgradeAction({ upgradeStore }: { upgradeStore: UpgradeStore }) {
  const { isLoading, selectedPlan, purchaseStatus } = useStore(upgradeStore.state);
  const isPro = useIsPro();
  const goBack = useGoBack();

  if (isPro || purchaseStatus === 'pending') return <Button label="Done" onPress={goBack} />;
  // The margin reserves the height of the renewal terms, so that the button does not move when they appear.
  if (isLoading) return <Button label="Loading plans" isBusy className="mb-11" />;
  if (selectedPlan === null) return <Button label="Try again" onPress={upgradeStore.loadPlans} />;

  const isPurchasing = purchaseStatus === 'purchasing';
  const purchaseLabel = selectedPlan.trialDayCount === null ? 'Subscribe' : 'Start free trial';
  return (
    <View className="gap-2">
      {purchaseStatus === 'failed' && (
        <AlertText variant="chip" maxFontSizeMultiplier={1.3} color="danger" className="text-center">
          The purchase didn’t go through. Try again, or restore purchases if you were charged.
        </AlertText>
      )}
      <Button
        label={isPurchasing ? 'Confirming purchase' : purchaseLabel}
        isBusy={isPurchasing}
        onPress={upgradeStore.purchaseSelectedPlan}
      />
      <Text
        variant="meta"
        maxFontSizeMultiplier={1.3}
        color="secondary"
        className="max-w-[340px] self-center text-center"
      >
        {formatRenewalTerms(selectedPlan)} Your records stay yours either way.
      </Text>
    </View>
  );
}

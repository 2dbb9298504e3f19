import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { Text } from '../components/ui/Text';
import { FeatureList } from '../components/upgrade/FeatureList';
import { PlanPicker } from '../components/upgrade/PlanPicker';
import { SubscribedBanner } from '../components/upgrade/SubscribedBanner';
import { UpgradeAction } from '../components/upgrade/UpgradeAction';
import { UpgradeLayout } from '../components/upgrade/UpgradeLayout';
import { UpgradeLinks } from '../components/upgrade/UpgradeLinks';
import { useIsPro } from '../hooks/useIsPro';
import { useStores } from '../hooks/useStores';
import { useUpgradeContinuation } from '../hooks/useUpgradeGate';
import type { ScreenProps } from '../navigation/routes';
import { createUpgradeStore } from '../store/upgradeStore';

/** In a shorter window the features would push the plans out of view, so they follow them. */
const MIN_HEIGHT_FOR_FEATURES_FIRST = 700;

export function UpgradeScreen({ route }: ScreenProps<'Upgrade'>) {
  const { feature } = route.params;
  const stores = useStores();
  const [upgradeStore] = useState(() => createUpgradeStore(stores));
  const isPro = useIsPro();
  const isShortWindow = useWindowDimensions().height < MIN_HEIGHT_FOR_FEATURES_FIRST;

  useEffect(() => void upgradeStore.loadPlans(), [upgradeStore]);
  useUpgradeContinuation(feature);

  return (
    <UpgradeLayout
      footer={
        <>
          <UpgradeAction upgradeStore={upgradeStore} />
          <UpgradeLinks />
        </>
      }
    >
      <Text role="heading" variant="largeTitle" className="text-center">
        Benchnote Pro
      </Text>
      {!isShortWindow && <FeatureList leadingFeature={feature} />}
      {isPro ? <SubscribedBanner /> : <PlanPicker upgradeStore={upgradeStore} />}
      {isShortWindow && <FeatureList leadingFeature={feature} />}
    </UpgradeLayout>
  );
}

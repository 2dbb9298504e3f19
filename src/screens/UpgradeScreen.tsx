import { useEffect, useState } from 'react';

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

export function UpgradeScreen({ route }: ScreenProps<'Upgrade'>) {
  const { feature } = route.params;
  const stores = useStores();
  const [upgradeStore] = useState(() => createUpgradeStore(stores));
  const isPro = useIsPro();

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
      <FeatureList leadingFeature={feature} />
      {isPro ? <SubscribedBanner /> : <PlanPicker upgradeStore={upgradeStore} />}
    </UpgradeLayout>
  );
}

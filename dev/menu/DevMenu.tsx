import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { BillingSection } from './BillingSection';
import { DataSection } from './DataSection';
import { DeviceSection } from './DeviceSection';
import { SyncSection } from './SyncSection';
import { VoiceSection } from './VoiceSection';
import { WidgetSection } from './WidgetSection';
import { Sheet } from '../../src/components/ui/Sheet';
import { Touchable } from '../../src/components/ui/Touchable';
import { useOverlayControls } from '../../src/hooks/useOverlay';
import { useStores } from '../../src/hooks/useStores';
import type { AppStores } from '../../src/store/appStores';
import { loadDemoData } from '../demo/loadDemoData';
import type { DevFakes } from '../devServices';

/** The global `benchnote`, through which browser tests and the JavaScript console arrange state. */
export interface DevHandle {
  stores: AppStores;
  fakes: DevFakes;
  navigation: Pick<NavigationProp<ReactNavigation.RootParamList>, 'navigate'>;
  loadDemoData(): Promise<void>;
}

function DevMenuSheet({ fakes }: { fakes: DevFakes }) {
  return (
    <Sheet title="Dev menu">
      <DataSection />
      <BillingSection fakes={fakes} />
      <SyncSection fakes={fakes} />
      <VoiceSection fakes={fakes} />
      <WidgetSection />
      <DeviceSection fakes={fakes} />
    </Sheet>
  );
}

/** A handle in the left gutter, clear of the app's controls, that opens the dev menu. */
export function DevMenu({ fakes }: { fakes: DevFakes }) {
  const { openOverlay } = useOverlayControls();
  const stores = useStores();
  const navigation = useNavigation();

  useEffect(() => {
    const benchnote: DevHandle = { stores, fakes, navigation, loadDemoData: () => loadDemoData(stores) };
    Object.assign(globalThis, { benchnote });
  }, [stores, fakes, navigation]);

  return (
    <Touchable
      aria-label="Dev menu"
      style={styles.touchTarget}
      onPress={() => openOverlay(<DevMenuSheet fakes={fakes} />)}
    >
      <View className="bg-issue" style={styles.handle} />
    </Touchable>
  );
}

// Tailwind generates only the classes that src/ uses.
const styles = StyleSheet.create({
  touchTarget: { position: 'absolute', left: 0, top: '45%', width: 16, height: 64, justifyContent: 'center' },
  handle: { width: 6, height: 48, borderTopRightRadius: 6, borderBottomRightRadius: 6 },
});

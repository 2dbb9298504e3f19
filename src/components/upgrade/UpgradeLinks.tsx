import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useIsPro } from '../../hooks/useIsPro';
import { useOverlayControls } from '../../hooks/useOverlay';
import { useRestorePurchases } from '../../hooks/useRestorePurchases';
import { useStorefront } from '../../hooks/useStorefront';
import { TermsSheet } from '../settings/TermsSheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function TextLink({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Touchable className="min-h-11 justify-center px-2.5" onPress={onPress}>
      <Text variant="chip" color="accent" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

export function UpgradeLinks() {
  const navigation = useNavigation();
  const { openOverlay } = useOverlayControls();
  const { isRestoring, restorePurchases } = useRestorePurchases();
  const { openSubscriptions } = useStorefront();
  const isPro = useIsPro();

  return (
    <View className="flex-row flex-wrap justify-center">
      {isPro ? (
        <TextLink label="Manage subscription" onPress={openSubscriptions} />
      ) : (
        <TextLink label={isRestoring ? 'Restoring…' : 'Restore purchases'} onPress={restorePurchases} />
      )}
      <TextLink label="Terms" onPress={() => openOverlay(<TermsSheet />)} />
      <TextLink label="Privacy" onPress={() => navigation.navigate('Privacy')} />
    </View>
  );
}

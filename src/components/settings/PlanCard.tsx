import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useIsPro } from '../../hooks/useIsPro';
import { usePlanStatus } from '../../hooks/usePlanStatus';
import { useStorefront } from '../../hooks/useStorefront';
import { Button } from '../ui/Button';
import { GradientFill } from '../ui/GradientFill';
import { Text } from '../ui/Text';

export function PlanCard() {
  const navigation = useNavigation();
  const { title, detail } = usePlanStatus();
  const { openSubscriptions } = useStorefront();
  const isPro = useIsPro();

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-3 overflow-hidden rounded-feature bg-primary px-4 py-5">
      <GradientFill />
      <View accessible className="min-w-[140px] flex-1">
        <Text variant="title" color="on-primary">
          {title}
        </Text>
        <Text variant="meta" color="on-primary">
          {detail}
        </Text>
      </View>
      {isPro ? (
        <Button label="Manage" aria-label="Manage subscription" variant="light" isCompact onPress={openSubscriptions} />
      ) : (
        <Button label="Upgrade" variant="light" isCompact onPress={() => navigation.navigate('Upgrade', {})} />
      )}
    </View>
  );
}

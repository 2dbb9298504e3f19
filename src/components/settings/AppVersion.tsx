import Constants from 'expo-constants';

import { Text } from '../ui/Text';

export function AppVersion() {
  return (
    <Text selectable variant="meta" color="muted" className="pt-1 text-center">
      Benchnote {Constants.expoConfig?.version}
    </Text>
  );
}

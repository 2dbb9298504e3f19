import { useNavigation } from '@react-navigation/native';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';
import { ScreenScrollView } from '../ui/ScreenScrollView';

/** Shown in a build without Firebase settings. */
export function SyncUnavailableView() {
  const navigation = useNavigation();
  return (
    <Screen header={<Header title="Sync" />}>
      <ScreenScrollView>
        <EmptyState
          illustration="backup"
          title="Sync off"
          message="This version of Benchnote doesn’t include sync. A backup takes your journal to another phone."
        >
          <Button label="Export backup" onPress={() => navigation.navigate('ExportBackup')} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}

import { BackupSettingsSection } from '../components/backup/BackupSettingsSection';
import { SyncSettingsSection } from '../components/sync/SyncSettingsSection';
import { LargeHeader } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';
import { ScreenScrollView } from '../components/ui/ScreenScrollView';

export function SettingsScreen() {
  return (
    <Screen isTab header={<LargeHeader title="Settings" />}>
      <ScreenScrollView>
        <SyncSettingsSection />
        <BackupSettingsSection />
      </ScreenScrollView>
    </Screen>
  );
}

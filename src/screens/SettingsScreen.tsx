import { BackupSettingsSection } from '../components/backup/BackupSettingsSection';
import { AppVersion } from '../components/settings/AppVersion';
import { PlanCard } from '../components/settings/PlanCard';
import { PrivacySection } from '../components/settings/PrivacySection';
import { RestorePurchasesRow } from '../components/settings/RestorePurchasesRow';
import { SyncSettingsSection } from '../components/sync/SyncSettingsSection';
import { LargeHeader } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';
import { ScreenScrollView } from '../components/ui/ScreenScrollView';

export function SettingsScreen() {
  return (
    <Screen isTab header={<LargeHeader title="Settings" />}>
      <ScreenScrollView>
        <PlanCard />
        <RestorePurchasesRow />
        <SyncSettingsSection />
        <BackupSettingsSection />
        <PrivacySection />
        <AppVersion />
      </ScreenScrollView>
    </Screen>
  );
}

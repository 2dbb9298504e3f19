import SecurityCheckIcon from '@hugeicons/core-free-icons/SecurityCheckIcon';

import { PrivacyTopicList } from '../components/settings/PrivacyTopicList';
import { Banner } from '../components/ui/Banner';
import { Header } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';
import { ScreenScrollView } from '../components/ui/ScreenScrollView';

export function PrivacyScreen() {
  return (
    <Screen header={<Header title="Privacy" />}>
      <ScreenScrollView>
        <Banner
          icon={SecurityCheckIcon}
          tone="material"
          title="No analytics, no tracking"
          message="Benchnote has no analytics, ads, crash reports or remote logging."
        />
        <PrivacyTopicList />
      </ScreenScrollView>
    </Screen>
  );
}

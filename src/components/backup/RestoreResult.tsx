import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import { BackupHeading } from './BackupHeading';
import { RestoreLayout } from './BackupLayout';
import { RestoreChangeList } from './RestoreChangeList';
import { useStores } from '../../hooks/useStores';
import type { RestorePreview } from '../../store/backupRestoreStore';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { IconTile } from '../ui/IconTile';
import { Section } from '../ui/Section';

export function RestoreResult({ preview }: { preview: RestorePreview }) {
  const navigation = useNavigation();
  const hasWriteFailed = useStore(useStores().storageStore.state, (state) => state.hasWriteFailed);
  const openProjects = () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Projects' }));

  // The screen's toast offers Retry for as long as the write keeps failing.
  if (hasWriteFailed) {
    return (
      <RestoreLayout>
        <EmptyState
          illustration="error"
          title="The restore isn’t saved yet"
          message="Free up some space, then retry. If Benchnote closes first, restore again."
        />
      </RestoreLayout>
    );
  }

  return (
    <RestoreLayout actions={<Button label="Go to Projects" className="flex-1" onPress={openProjects} />}>
      <BackupHeading
        graphic={<IconTile icon={Tick02Icon} tone="success" size="hero" />}
        title="Backup restored"
        message="Pick up where you left off."
      />
      <Section title="What changed">
        <RestoreChangeList preview={preview} listsDeletedItems={preview.includesDeleted} />
      </Section>
    </RestoreLayout>
  );
}

import Archive03Icon from '@hugeicons/core-free-icons/Archive03Icon';
import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import Pdf01Icon from '@hugeicons/core-free-icons/Pdf01Icon';
import Unarchive03Icon from '@hugeicons/core-free-icons/Unarchive03Icon';
import { useNavigation } from '@react-navigation/native';

import { countPhotos } from '../../domain/projects';
import type { Project } from '../../domain/records';
import { formatCount } from '../../domain/text';
import { useIsPro } from '../../hooks/useIsPro';
import { useStores } from '../../hooks/useStores';
import { useUpgradeGate } from '../../hooks/useUpgradeGate';
import { useProjectLimit } from '../projects/useProjectLimit';
import { useConfirm } from '../ui/ConfirmDialog';
import type { MenuItem } from '../ui/MenuButton';

function getDeletionMessage(sessionCount: number, photoCount: number): string {
  if (sessionCount === 0) return 'It has no sessions yet. This can’t be undone.';
  const photosText = photoCount === 0 ? '' : ` and ${formatCount(photoCount, 'photo')}`;
  return `Its ${formatCount(sessionCount, 'session')}${photosText} will go with it. This can’t be undone.`;
}

export function useProjectMenuItems(project: Project): MenuItem[] {
  const navigation = useNavigation();
  const { journalStore, projectActions, toastStore } = useStores();
  const { requireActiveSlot } = useProjectLimit();
  const requirePro = useUpgradeGate();
  const confirmAction = useConfirm();
  const isPro = useIsPro();

  const unarchiveProject = () => requireActiveSlot(() => projectActions.unarchiveProject(project.id));
  const openReport = () => requirePro('report', () => navigation.navigate('Report', { projectId: project.id }));

  function confirmDeletion() {
    const journal = journalStore.getJournal();
    const sessions = journal.getSessions(project.id);
    confirmAction({
      title: `Delete “${project.title}”?`,
      message: getDeletionMessage(sessions.length, countPhotos(journal, sessions)),
      confirmLabel: 'Delete',
      onConfirm() {
        projectActions.deleteProject(project.id);
        toastStore.showInfo('Project deleted');
      },
    });
  }

  return [
    project.status === 'active'
      ? { label: 'Archive', icon: Archive03Icon, onPress: () => projectActions.archiveProject(project.id) }
      : { label: 'Unarchive', icon: Unarchive03Icon, onPress: unarchiveProject },
    { label: 'Report', icon: Pdf01Icon, badge: isPro ? undefined : 'Pro', onPress: openReport },
    { label: 'Delete', icon: Delete02Icon, isDestructive: true, onPress: confirmDeletion },
  ];
}

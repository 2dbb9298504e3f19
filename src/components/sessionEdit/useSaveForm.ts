import Unarchive03Icon from '@hugeicons/core-free-icons/Unarchive03Icon';

import { useStores } from '../../hooks/useStores';
import type { SessionFormStore } from '../../store/sessionFormStore';
import { useProjectLimit } from '../projects/useProjectLimit';
import { useConfirm } from '../ui/ConfirmDialog';

/** Returns a function that calls `saveForm`. If the project no longer accepts sessions, it offers a way to allow one. */
export function useSaveForm(form: SessionFormStore, saveForm: () => Promise<void>): () => void {
  const { journalStore, projectActions } = useStores();
  const { openLimitSheet, requireActiveSlot } = useProjectLimit();
  const confirmAction = useConfirm();

  function unarchiveAndSave(projectId: string) {
    if (projectActions.unarchiveProject(projectId)) void saveForm();
  }

  return () => {
    const { projectId } = form.state.getState().values.session;
    if (form.isProjectAllowed()) {
      void saveForm();
    } else if (journalStore.getJournal().getProject(projectId)?.status === 'archived') {
      confirmAction({
        icon: Unarchive03Icon,
        tone: 'accent',
        title: 'Unarchive and save?',
        message: 'This project was archived in the meantime. It has to be active to take a new session.',
        confirmLabel: 'Unarchive',
        onConfirm: () => requireActiveSlot(() => unarchiveAndSave(projectId)),
      });
    } else {
      openLimitSheet({ keptProjectId: projectId, isAllowed: form.isProjectAllowed, onAllowed: saveForm });
    }
  };
}

import Unarchive03Icon from '@hugeicons/core-free-icons/Unarchive03Icon';

import { useStores } from '../../hooks/useStores';
import type { VoiceReviewStore } from '../../store/voiceReviewStore';
import { useProjectLimit } from '../projects/useProjectLimit';
import { useConfirm } from '../ui/ConfirmDialog';

/** Returns a function that saves the review. If the project no longer accepts sessions, it offers a way to allow one. */
export function useSaveReview({ projectId, saveReview }: VoiceReviewStore): () => void {
  const { journalStore, projectActions, toastStore } = useStores();
  const { openLimitSheet, requireActiveSlot } = useProjectLimit();
  const confirmAction = useConfirm();
  const isAllowed = () => projectActions.isWritable(projectId);

  function unarchiveAndSave() {
    if (projectActions.unarchiveProject(projectId)) void saveReview();
  }

  return () => {
    const project = journalStore.getJournal().getProject(projectId);
    if (isAllowed()) {
      void saveReview();
    } else if (project === undefined) {
      toastStore.showError('This project was deleted on another device. You can still copy the transcript.');
    } else if (project.status === 'archived') {
      confirmAction({
        icon: Unarchive03Icon,
        tone: 'accent',
        title: 'Unarchive and save?',
        message: 'This project was archived in the meantime. It has to be active to take a new session.',
        confirmLabel: 'Unarchive',
        onConfirm: () => requireActiveSlot(unarchiveAndSave),
      });
    } else {
      openLimitSheet({ keptProjectId: projectId, isAllowed, onAllowed: saveReview });
    }
  };
}

import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon';

import type { VoiceCaptureStore } from '../../store/voiceCaptureStore';
import { useConfirm } from '../ui/ConfirmDialog';

/** Returns a function that opens the review, and asks first if that would replace lists that the user edited. */
export function useOpenReview({ hasConflictingEdits, openReview }: VoiceCaptureStore): () => void {
  const confirmAction = useConfirm();

  return () => {
    if (!hasConflictingEdits()) return void openReview();
    confirmAction({
      icon: Alert02Icon,
      title: 'Sort it again?',
      message: 'You changed the text, so your edits to the four lists will be replaced. Photos are kept.',
      confirmLabel: 'Sort again',
      onConfirm: openReview,
    });
  };
}

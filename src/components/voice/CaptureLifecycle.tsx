import { useStore } from 'zustand';

import { formatCount } from '../../domain/text';
import { useStores } from '../../hooks/useStores';
import type { VoiceCaptureStore } from '../../store/voiceCaptureStore';
import { useFormLifecycle } from '../sessionEdit/useFormLifecycle';
import { useConfirm } from '../ui/ConfirmDialog';

/** Leaves the screen once the capture is saved. Until then, leaving by any route with anything captured asks first. */
export function CaptureLifecycle({ capture }: { capture: VoiceCaptureStore }) {
  const { form } = capture.review;
  const confirmAction = useConfirm();
  const { toastStore } = useStores();

  function confirmDiscard(onDiscard: () => void) {
    const photoCount = form.photos.getPhotoCount();
    const contentText = photoCount === 0 ? 'Your words' : `Your words and ${formatCount(photoCount, 'photo')}`;
    confirmAction({
      title: 'Discard this capture?',
      message: `${contentText} won’t be saved.`,
      cancelLabel: 'Keep it',
      confirmLabel: 'Discard',
      onConfirm() {
        toastStore.dismissToast();
        onDiscard();
      },
    });
  }

  useFormLifecycle(form, useStore(form.state, capture.hasContent), confirmDiscard);
  return null;
}

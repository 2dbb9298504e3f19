import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { formatCount } from '../../domain/text';
import { useGoBack } from '../../hooks/useGoBack';
import { useStores } from '../../hooks/useStores';
import type { VoiceCaptureStore } from '../../store/voiceCaptureStore';
import { useConfirm } from '../ui/ConfirmDialog';

/** Leaves the screen once the capture is saved. Until then, leaving by any route with anything captured asks first. */
export function useCaptureExit({ recorder, review }: VoiceCaptureStore): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const goBack = useGoBack();
  const confirmAction = useConfirm();
  const { toastStore } = useStores();
  const hasText = useStore(recorder.state, () => recorder.getText() !== '');
  const hasDraft = useStore(review.state, (draft) => draft.transcript !== '');
  const isSaved = useStore(review.form.state, ({ status }) => status === 'closed');

  usePreventRemove((hasText || hasDraft) && !isSaved, ({ data }) => {
    const photoCount = review.getPhotoCount();
    const contentText = photoCount === 0 ? 'Your words' : `Your words and ${formatCount(photoCount, 'photo')}`;
    confirmAction({
      title: 'Discard this capture?',
      message: `${contentText} won’t be saved.`,
      cancelLabel: 'Keep it',
      confirmLabel: 'Discard',
      onConfirm() {
        toastStore.dismissToast();
        navigation.dispatch(data.action);
      },
    });
  });

  // A save that follows an upgrade can finish while Upgrade still covers this screen.
  useEffect(() => {
    if (isSaved && isFocused) goBack();
  }, [isSaved, isFocused, goBack]);
}

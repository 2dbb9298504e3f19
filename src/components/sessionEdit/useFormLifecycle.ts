import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useGoBack } from '../../hooks/useGoBack';
import type { SessionFormStore } from '../../store/sessionFormStore';

/**
 * Binds `form` to its screen: leaving the screen closes the form, after `confirmDiscard` if it has unsaved changes, and
 * closing the form leaves the screen. Unmounting does not close it, because Android also unmounts the app when it
 * destroys the activity behind the camera. Call it in a component without children, which a keystroke may render.
 */
export function useFormLifecycle(
  form: SessionFormStore,
  hasUnsavedChanges: boolean,
  confirmDiscard: (onDiscard: () => void) => void,
): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const goBack = useGoBack();
  const isClosed = useStore(form.state, ({ status }) => status === 'closed');
  const needsConfirmation = hasUnsavedChanges && !isClosed;

  useEffect(() => form.photos.restorePhotos(), [form]);

  usePreventRemove(needsConfirmation, ({ data }) =>
    confirmDiscard(() => {
      form.closeForm();
      navigation.dispatch(data.action);
    }),
  );
  useEffect(
    () => (needsConfirmation ? undefined : navigation.addListener('beforeRemove', form.closeForm)),
    [needsConfirmation, navigation, form],
  );

  // A save that follows an upgrade can finish while Upgrade still covers this screen.
  useEffect(() => {
    if (isClosed && isFocused) goBack();
  }, [isClosed, isFocused, goBack]);
}

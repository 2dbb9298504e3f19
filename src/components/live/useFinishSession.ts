import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useContext } from 'react';
import { Keyboard } from 'react-native';

import { useEntrySheets } from './useEntrySheets';
import { useStores } from '../../hooks/useStores';

/** Returns a function that saves the session and shows its project's Resume, with Undo. */
export function useFinishSession(sessionId: string, projectId: string): () => void {
  // The container's navigation outlives this screen, which has closed by the time Undo is pressed.
  const rootNavigation = useContext(NavigationContainerRefContext);
  const { recordingActions, toastStore } = useStores();
  const openEntrySheet = useEntrySheets(sessionId, projectId);

  return () => {
    const result = recordingActions.finishRecording(sessionId);
    if (result.status === 'notRecording') return;
    if (result.status === 'invalidInput') {
      if (result.inputName === 'note') toastStore.showError('Shorten the note you’re typing, then finish.');
      else openEntrySheet(result.inputName);
      return;
    }

    Keyboard.dismiss();
    rootNavigation?.dispatch(StackActions.popTo('Resume', { projectId }));
    toastStore.showSuccess('Session saved', () => {
      result.undo();
      rootNavigation?.navigate('LiveSession', { sessionId });
    });
  };
}

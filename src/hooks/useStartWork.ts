import { useNavigation } from '@react-navigation/native';

import { useStores } from './useStores';

/** Returns a function that starts the timer and opens Session (live), or Resume if the project accepts no new session. */
export function useStartWork(): (projectId: string) => void {
  const navigation = useNavigation();
  const { recordingActions } = useStores();

  return (projectId) => {
    const sessionId = recordingActions.startWork(projectId);
    if (sessionId === null) navigation.navigate('Resume', { projectId });
    else navigation.navigate('LiveSession', { sessionId });
  };
}

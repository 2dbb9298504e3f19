import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import type { Photo } from '../../domain/records';
import { useStores } from '../../hooks/useStores';
import { useProjectPhotoViewer } from '../viewer/useProjectPhotoViewer';

/** Sessions are read again at the press, since results lag behind the journal while the index is updated. */
export function useResultNavigation() {
  const navigation = useNavigation();
  const { journalStore, recordingStore } = useStores();
  const openViewer = useProjectPhotoViewer();

  function openProject(projectId: string): void {
    Keyboard.dismiss();
    navigation.navigate('Resume', { projectId });
  }

  function openSession(sessionId: string): void {
    const session = journalStore.getJournal().getSession(sessionId);
    if (session === undefined) return;

    Keyboard.dismiss();
    if (session.state === 'saved') navigation.navigate('SessionEdit', { sessionId });
    else if (recordingStore.getRecording(sessionId)) navigation.navigate('LiveSession', { sessionId });
    else openProject(session.projectId);
  }

  function openPhoto({ id: photoId, sessionId }: Photo): void {
    const session = journalStore.getJournal().getSession(sessionId);
    if (session?.state === 'saved') openViewer({ projectId: session.projectId, sessionId, photoId });
    else openSession(sessionId);
  }

  return { openProject, openSession, openPhoto };
}

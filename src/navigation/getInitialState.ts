import type { InitialState } from '@react-navigation/native';

import type { StackParamList } from './routes';
import type { AppStores } from '../store/appStores';

type InitialRoute = {
  [Name in keyof StackParamList]: { name: Name; params: StackParamList[Name] };
}[keyof StackParamList];

/** Returns the stack at launch: the tabs, and above them each screen on which a kill interrupted the user's work. */
export function getInitialState({ journalStore, photoImportStore, unsavedFormStore }: AppStores): InitialState {
  const routes: InitialRoute[] = [{ name: 'Tabs', params: undefined }];

  for (const { id, initialValues, voiceCapture } of unsavedFormStore.getForms()) {
    const { projectId } = initialValues.session;
    // The project's shard was corrupt. The form stays stored, and reopens once sync or a restore supplies the record.
    if (journalStore.getJournal().getRecord('projects', projectId) === undefined) continue;
    routes.push({ name: 'Resume', params: { projectId } });
    if (voiceCapture === null) routes.push({ name: 'SessionEdit', params: { sessionId: id } });
    else routes.push({ name: 'VoiceCapture', params: { projectId } });
  }

  const { interruptedDraftId } = photoImportStore;
  if (interruptedDraftId !== null) routes.push({ name: 'LiveSession', params: { sessionId: interruptedDraftId } });
  return { routes };
}

import { useState } from 'react';

import { SessionForm } from '../components/sessionEdit/SessionForm';
import { useJournalValue } from '../hooks/useJournal';
import { useStores } from '../hooks/useStores';
import type { ScreenProps } from '../navigation/routes';

/**
 * Edits a session of the journal, or continues a stored form, whose session may be new. It stays open if another device
 * deletes the session, so that unsaved edits can still be saved.
 */
export function SessionEditScreen({ route }: ScreenProps<'SessionEdit'>) {
  const { sessionId } = route.params;
  const { journalStore, unsavedFormStore } = useStores();
  const [session] = useState(
    () =>
      unsavedFormStore.getForm(sessionId)?.initialValues.session ??
      journalStore.getJournal().getRecord('sessions', sessionId),
  );
  const project = useJournalValue((journal) => session && journal.getRecord('projects', session.projectId));
  return session && project && <SessionForm project={project} session={session} />;
}

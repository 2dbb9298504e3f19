import { useState } from 'react';

import { SessionForm } from '../components/sessionEdit/SessionForm';
import { useJournalValue } from '../hooks/useJournal';
import { useStores } from '../hooks/useStores';
import type { ScreenProps } from '../navigation/routes';

/** Stays open if another device deletes the session, so that unsaved edits can still be saved. */
export function SessionEditScreen({ route }: ScreenProps<'SessionEdit'>) {
  const { journalStore } = useStores();
  const [session] = useState(() => journalStore.getJournal().getRecord('sessions', route.params.sessionId));
  const project = useJournalValue((journal) => session && journal.getRecord('projects', session.projectId));
  return session && project && <SessionForm project={project} session={session} />;
}

import { useState } from 'react';

import { SessionForm } from '../components/sessionEdit/SessionForm';
import { createFormSession } from '../domain/sessionForm';
import { useJournalValue } from '../hooks/useJournal';
import { useServices } from '../hooks/useStores';
import type { ScreenProps } from '../navigation/routes';

/** Stays open if another device deletes the project, so that the session can still be saved. */
export function PastSessionScreen({ route }: ScreenProps<'PastSession'>) {
  const { projectId } = route.params;
  const { createId, getCurrentTime } = useServices();
  const project = useJournalValue((journal) => journal.getRecord('projects', projectId));
  const [session] = useState(() =>
    createFormSession({ id: createId(), projectId, startedAt: getCurrentTime(), source: 'manual' }),
  );

  return project && <SessionForm project={project} session={session} />;
}

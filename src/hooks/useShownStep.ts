import { useShallow } from 'zustand/react/shallow';

import { useJournalValue } from './useJournal';
import { getOpenSteps, type OpenStep } from '../domain/nextSteps';

/** Returns the next step that Resume shows for the project. */
export function useShownStep(projectId: string): OpenStep | null {
  return useJournalValue(
    useShallow((journal) => {
      const project = journal.getProject(projectId);
      return (project && getOpenSteps(journal, project)[0]) ?? null;
    }),
  );
}

import { useJournalValue } from './useJournal';
import type { Project } from '../domain/records';

export function useSessionProject(sessionId: string): Project | undefined {
  return useJournalValue((journal) => {
    const session = journal.getSession(sessionId);
    return session && journal.getProject(session.projectId);
  });
}

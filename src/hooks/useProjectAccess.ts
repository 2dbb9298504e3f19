import { useIsPro } from './useIsPro';
import { useJournalValue } from './useJournal';
import { getProjectAccess, type ProjectAccess } from '../domain/gates';
import type { Project } from '../domain/records';

export function useProjectAccess(project: Project): ProjectAccess {
  const isPro = useIsPro();
  return useJournalValue((journal) => getProjectAccess(journal, project, isPro));
}

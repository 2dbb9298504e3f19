import { useShallow } from 'zustand/react/shallow';

import { useJournalValue } from './useJournal';
import { getProjectsByRecentUse } from '../domain/projects';
import type { Project } from '../domain/records';

/** Returns the projects, most recently used first. Renders again only when one of them or their order changes. */
export function useProjects(status?: Project['status']): readonly Project[] {
  return useJournalValue(useShallow((journal) => getProjectsByRecentUse(journal, status)));
}

import type { Journal } from './journal';
import { MAX_FREE_ACTIVE_PROJECTS } from './limits';
import { getProjectsByRecentUse } from './projects';
import type { Project } from './records';

/** The features that need an active entitlement. Everything else is free. */
export const PRO_FEATURES = ['unlimitedProjects', 'voiceCapture', 'report', 'advancedSearch'] as const;
export type ProFeature = (typeof PRO_FEATURES)[number];

/** Only a `writable` project accepts new sessions. */
export type ProjectAccess = 'writable' | 'readOnly' | 'archived';

/** True if one more project may be created or unarchived. */
export function canActivateProject(journal: Journal, isPro: boolean): boolean {
  return isPro || getProjectsByRecentUse(journal, 'active').length < MAX_FREE_ACTIVE_PROJECTS;
}

/** Returns the projects that accept new sessions, most recently used first. */
export function getWritableProjects(journal: Journal, isPro: boolean): Project[] {
  const activeProjects = getProjectsByRecentUse(journal, 'active');
  return isPro ? activeProjects : activeProjects.slice(0, MAX_FREE_ACTIVE_PROJECTS);
}

export function canAddSession(journal: Journal, projectId: string, isPro: boolean): boolean {
  return getWritableProjects(journal, isPro).some(({ id }) => id === projectId);
}

export function getProjectAccess(journal: Journal, project: Project, isPro: boolean): ProjectAccess {
  if (project.status === 'archived') return 'archived';
  return isPro || canAddSession(journal, project.id, isPro) ? 'writable' : 'readOnly';
}

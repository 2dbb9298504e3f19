import type { Journal } from './journal';

export const PROJECTS_URL = 'benchnote://projects';

const PROJECTS_URL_PATTERN = /^benchnote:\/\/projects(\/[^?#]*)?(?:[?#]|$)/i;
const PROJECT_PATH_PATTERN = /^\/([^/]+)(\/start)?\/?$/;

export type LinkTarget = { type: 'projects' | 'notFound' } | { type: 'open' | 'start'; projectId: string };

export const getOpenUrl = (projectId: string) => `${PROJECTS_URL}/${projectId}`;

export const getStartUrl = (projectId: string) => `${getOpenUrl(projectId)}/start`;

/** Returns `null` if `url` is not under `PROJECTS_URL`: sign-in callbacks, for example, arrive on the same channel. */
export function resolveLink(journal: Journal, url: string): LinkTarget | null {
  const urlMatch = PROJECTS_URL_PATTERN.exec(url);
  if (urlMatch === null) return null;

  const path = urlMatch[1] ?? '/';
  if (path === '/') return { type: 'projects' };

  const [, projectId, startSegment] = PROJECT_PATH_PATTERN.exec(path) ?? [];
  if (projectId === undefined || journal.getProject(projectId) === undefined) return { type: 'notFound' };
  return { type: startSegment === undefined ? 'open' : 'start', projectId };
}

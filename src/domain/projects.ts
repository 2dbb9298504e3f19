import type { Journal } from './journal';
import type { Photo, Project, Session } from './records';

/** Newest first. */
export function getSavedSessions(journal: Journal, projectId: string): Session[] {
  return journal.getSessions(projectId).filter((session) => session.state === 'saved');
}

export function getLastSession(journal: Journal, projectId: string): Session | null {
  return journal.getSessions(projectId).find((session) => session.state === 'saved') ?? null;
}

export function getTotalDurationSec(sessions: readonly Session[]): number {
  return sessions.reduce((totalSec, session) => totalSec + session.durationSec, 0);
}

export function countPhotos(journal: Journal, sessions: readonly Session[]): number {
  return sessions.reduce((photoCount, session) => photoCount + journal.getPhotos(session.id).length, 0);
}

export function getNextPhotoOrder(journal: Journal, sessionId: string): number {
  return (journal.getPhotos(sessionId).at(-1)?.order ?? -1) + 1;
}

/** Returns "Session 12", numbering the project's saved sessions from the oldest. */
export function getSessionTitle(journal: Journal, session: Session): string {
  if (session.state === 'draft') return 'Session in progress';
  const savedSessions = getSavedSessions(journal, session.projectId);
  const index = savedSessions.findIndex(({ id }) => id === session.id);
  return index === -1 ? 'Past session' : `Session ${savedSessions.length - index}`;
}

function getLastUsedAt(journal: Journal, project: Project): number {
  return journal.getSessions(project.id)[0]?.startedAt ?? project.createdAt;
}

/** Sorts by the latest session start, else the creation time. Without `status`, returns all projects. */
export function getProjectsByRecentUse(journal: Journal, status?: Project['status']): Project[] {
  return journal
    .getProjects()
    .filter((project) => status === undefined || project.status === status)
    .sort(
      (left, right) => getLastUsedAt(journal, right) - getLastUsedAt(journal, left) || (left.id < right.id ? -1 : 1),
    );
}

/** Returns the photos of all the project's sessions, oldest first. */
export function getProjectPhotos(journal: Journal, projectId: string): Photo[] {
  return [...journal.getSessions(projectId)].reverse().flatMap((session) => journal.getPhotos(session.id));
}

/** Returns the chosen cover if it is still in the project, else the newest photo. */
export function getCoverPhoto(journal: Journal, project: Project): Photo | null {
  let newestPhoto: Photo | undefined;
  for (const session of journal.getSessions(project.id)) {
    const photos = journal.getPhotos(session.id);
    newestPhoto ??= photos.at(-1);
    const coverPhoto =
      project.coverPhotoId === null ? newestPhoto : photos.find(({ id }) => id === project.coverPhotoId);
    if (coverPhoto !== undefined) return coverPhoto;
  }
  return newestPhoto ?? null;
}

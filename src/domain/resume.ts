import type { Journal } from './journal';
import { getRecentMaterials } from './materials';
import { getOpenSteps, type OpenStep } from './nextSteps';
import { getCoverPhoto, getSavedSessions, getTotalDurationSec } from './projects';
import type { Issue, MaterialUse, Photo, Project, Session } from './records';

export interface OpenIssue {
  issue: Issue;
  session: Session;
}

export interface Resume {
  sessionCount: number;
  totalDurationSec: number;
  /** The last session's photos, else the cover. */
  headerPhotos: readonly Photo[];
  openSteps: OpenStep[];
  lastSession: Session | null;
  /** The latest session with notes, if the last session has none. */
  earlierNotesSession: Session | null;
  /** The latest session with photos, if the last session has none. */
  earlierPhotosSession: Session | null;
  recentMaterials: MaterialUse[];
  openIssues: OpenIssue[];
}

function getHeaderPhotos(journal: Journal, project: Project, lastSession: Session | null): readonly Photo[] {
  const lastPhotos = lastSession === null ? [] : journal.getPhotos(lastSession.id);
  if (lastPhotos.length > 0) return lastPhotos;
  const coverPhoto = getCoverPhoto(journal, project);
  return coverPhoto === null ? [] : [coverPhoto];
}

export function buildResume(journal: Journal, project: Project): Resume {
  const sessions = getSavedSessions(journal, project.id);
  const lastSession = sessions[0] ?? null;
  const findEarlierSession = (hasContent: (session: Session) => boolean) => {
    const session = sessions.find(hasContent) ?? null;
    return session === lastSession ? null : session;
  };

  return {
    sessionCount: sessions.length,
    totalDurationSec: getTotalDurationSec(sessions),
    headerPhotos: getHeaderPhotos(journal, project, lastSession),
    openSteps: getOpenSteps(journal, project),
    lastSession,
    earlierNotesSession: findEarlierSession((session) => session.notes !== ''),
    earlierPhotosSession: findEarlierSession((session) => journal.getPhotos(session.id).length > 0),
    recentMaterials: getRecentMaterials(journal, project.id),
    openIssues: sessions.flatMap((session) =>
      journal
        .getIssues(session.id)
        .filter((issue) => issue.status === 'open')
        .map((issue) => ({ issue, session })),
    ),
  };
}

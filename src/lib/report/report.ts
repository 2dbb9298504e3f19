import type { PhotoSize } from './photoRows';
import type { Journal } from '../../domain/journal';
import { getSavedSessions } from '../../domain/projects';
import type { Issue, MaterialUse, Photo, Project, Session } from '../../domain/records';
import type { PaperSize } from '../../services/ReportServices';
import type { DateFormatter } from '../format/dateFormatter';

/** Bounds the file checks on a device that has none of the project's photo files. */
const MAX_COVER_CANDIDATES = 20;

interface ReportOptions {
  excludedSessionIds: ReadonlySet<string>;
  photoSize: PhotoSize;
  paper: PaperSize;
  dateFormatter: DateFormatter;
  /** Returns `null` if the photo's file is not on this device. */
  getPhotoUri: (photoId: string) => string | null;
}

export interface ReportEntry {
  session: Session;
  /** The number on the timeline, whichever sessions are excluded. */
  sessionNumber: number;
  photos: readonly Photo[];
  materialUses: readonly MaterialUse[];
  issues: readonly Issue[];
}

/** A snapshot of the records to print, which later changes to the journal do not affect. */
export interface Report extends ReportOptions {
  project: Project;
  /** Oldest first. */
  entries: ReportEntry[];
  photoCount: number;
  /** The project's chosen cover if its session is included, else the newest included photo. */
  coverPhoto: Photo | null;
}

export function buildReport(journal: Journal, project: Project, options: ReportOptions): Report {
  const entries = getSavedSessions(journal, project.id)
    .reverse()
    .map((session, index) => ({
      session,
      sessionNumber: index + 1,
      photos: journal.getPhotos(session.id),
      materialUses: journal.getMaterialUses(session.id),
      issues: journal.getIssues(session.id),
    }))
    .filter(({ session }) => !options.excludedSessionIds.has(session.id));
  const photos = entries.flatMap((entry) => entry.photos);
  const coverCandidates = [
    ...photos.filter(({ id }) => id === project.coverPhotoId),
    ...photos.slice(-MAX_COVER_CANDIDATES).reverse(),
  ];
  const coverPhoto = coverCandidates.find(({ id }) => options.getPhotoUri(id) !== null) ?? null;
  return { ...options, project, entries, photoCount: photos.length, coverPhoto };
}

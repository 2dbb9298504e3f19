import {
  getExportContents,
  isWithinExportLimits,
  sumExportSizes,
  type ExportSize,
  type PhotoByteCounts,
} from './exportContents';
import { splitIntoChunks } from '../../domain/collections';
import type { Journal } from '../../domain/journal';
import { getProjectsByRecentUse } from '../../domain/projects';
import type { Photo, Project, RecordSet } from '../../domain/records';
import { getProjectRecords, getSessionRecords } from '../../domain/recordTrees';
import { startTimeSlice } from '../tasks/timeSlice';

/** All the text of a project, and those of its photos that fit one backup with it. Most projects are one part. */
export interface ProjectPart {
  project: Project;
  /** In [1, `partCount`]. */
  partNumber: number;
  partCount: number;
  photos: readonly Photo[];
  size: ExportSize;
}

const getProjectIds = (parts: readonly ProjectPart[]) => new Set(parts.map(({ project }) => project.id));

/** Divides the photos evenly among the lowest number of parts that each fit one backup. */
function splitProject(project: Project, records: Required<RecordSet>, photoByteCounts: PhotoByteCounts): ProjectPart[] {
  const getSize = (photos: readonly Photo[]) => getExportContents({ ...records, photos }, photoByteCounts).size;
  const photoCount = records.photos.length;
  let parts = [{ photos: records.photos, size: getSize(records.photos) }];
  const isTooLarge = () => parts.some(({ size }) => !isWithinExportLimits(size));

  for (let partCount = 2; partCount <= photoCount && isTooLarge(); partCount++) {
    const photoChunks = splitIntoChunks(records.photos, Math.ceil(photoCount / partCount));
    parts = photoChunks.map((photos) => ({ photos, size: getSize(photos) }));
  }
  return parts.map((part, index) => ({ ...part, project, partNumber: index + 1, partCount: parts.length }));
}

/** Returns the parts of all projects, most recently used first, yielding to the event loop. */
export async function getProjectParts(journal: Journal, photoByteCounts: PhotoByteCounts): Promise<ProjectPart[]> {
  const { yieldIfExpired } = startTimeSlice();
  const parts: ProjectPart[] = [];
  for (const project of getProjectsByRecentUse(journal)) {
    // The journal builds each list of children on first use, which would take several frames for a long project.
    for (const session of journal.getSessions(project.id)) {
      getSessionRecords(journal, [session]);
      await yieldIfExpired();
    }
    parts.push(...splitProject(project, getProjectRecords(journal, [project]), photoByteCounts));
  }
  return parts;
}

/** Counts a project once, however many of `parts` belong to it. */
export function sumPartSizes(parts: readonly ProjectPart[]): ExportSize {
  return { ...sumExportSizes(parts.map(({ size }) => size)), projectCount: getProjectIds(parts).size };
}

/** Returns the current records of the projects of `selectedParts`, without the photos of their other parts. */
export function getPartRecords(
  journal: Journal,
  selectedParts: readonly ProjectPart[],
  otherParts: readonly ProjectPart[],
): Required<RecordSet> {
  const projectIds = getProjectIds(selectedParts);
  const omittedParts = otherParts.filter(({ project }) => projectIds.has(project.id));
  const omittedPhotoIds = new Set(omittedParts.flatMap(({ photos }) => photos.map(({ id }) => id)));
  const projects = [...projectIds].flatMap((projectId) => journal.getProject(projectId) ?? []);
  const records = getProjectRecords(journal, projects);
  return { ...records, photos: records.photos.filter(({ id }) => !omittedPhotoIds.has(id)) };
}

import { EXPORT_LIMITS } from './backupFormat';
import type { Journal } from '../../domain/journal';
import { COLLECTION_NAMES, getPhotoPath, type RecordSet } from '../../domain/records';
import type { FileStore } from '../../services/FileStore';
import { mapInSlices } from '../tasks/taskContext';

/** The JSON of a typical record, without a session's notes. */
const RECORD_BYTE_COUNT = 250;
/** A photo's two zip headers and its digest in the manifest. */
const PHOTO_ENTRY_BYTE_COUNT = 280;

/** Zero for a photo whose file is on another device. */
export type PhotoByteCounts = ReadonlyMap<string, number>;

export interface ExportSize {
  projectCount: number;
  sessionCount: number;
  photoFileCount: number;
  /** Photos whose files are on another device. Only their records are exported. */
  remotePhotoCount: number;
  estimatedByteCount: number;
}

export interface ExportContents {
  records: Required<RecordSet>;
  photoFileIds: readonly string[];
  size: ExportSize;
}

/** Returns `knownByteCounts` extended to all the journal's photos. A photo's file never changes once it exists. */
export async function measurePhotoFiles(
  documentFiles: FileStore,
  journal: Journal,
  signal: AbortSignal,
  knownByteCounts: PhotoByteCounts,
): Promise<PhotoByteCounts> {
  const photos = [...journal.getRecords('photos')].filter((photo) => photo.deletedAt === null);
  const getByteCount = (photoId: string) =>
    knownByteCounts.get(photoId) || documentFiles.getByteCount(getPhotoPath(photoId));
  return new Map(await mapInSlices(photos, signal, ({ id }) => [id, getByteCount(id)] as const));
}

export function getExportContents(records: Required<RecordSet>, photoByteCounts: PhotoByteCounts): ExportContents {
  const photoFileIds: string[] = [];
  let estimatedByteCount = 0;
  for (const name of COLLECTION_NAMES) estimatedByteCount += records[name].length * RECORD_BYTE_COUNT;
  for (const { notes } of records.sessions) estimatedByteCount += notes.length;
  for (const { id } of records.photos) {
    const byteCount = photoByteCounts.get(id) ?? 0;
    if (byteCount === 0) continue;
    photoFileIds.push(id);
    estimatedByteCount += byteCount + PHOTO_ENTRY_BYTE_COUNT;
  }

  const size: ExportSize = {
    projectCount: records.projects.length,
    sessionCount: records.sessions.length,
    photoFileCount: photoFileIds.length,
    remotePhotoCount: records.photos.length - photoFileIds.length,
    estimatedByteCount,
  };
  return { records, photoFileIds, size };
}

export function sumExportSizes(sizes: readonly ExportSize[]): ExportSize {
  const sumField = (field: keyof ExportSize) => sizes.reduce((total, size) => total + size[field], 0);
  return {
    projectCount: sumField('projectCount'),
    sessionCount: sumField('sessionCount'),
    photoFileCount: sumField('photoFileCount'),
    remotePhotoCount: sumField('remotePhotoCount'),
    estimatedByteCount: sumField('estimatedByteCount'),
  };
}

export function isWithinExportLimits({ estimatedByteCount, photoFileCount }: ExportSize): boolean {
  return estimatedByteCount <= EXPORT_LIMITS.byteCount && photoFileCount <= EXPORT_LIMITS.photoCount;
}

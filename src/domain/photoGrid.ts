import { splitIntoChunks } from './collections';
import type { Journal } from './journal';
import type { Photo } from './records';
import type { LocalTime } from './time';
import { groupSessionsByMonth } from './timeline';

export type PhotoGridItem =
  | { type: 'month'; key: string; monthStart: LocalTime; photoCount: number }
  | { type: 'row'; key: string; photos: Photo[] };

/** Returns the project's photos, newest first, as rows of `columnCount` under month headings. */
export function buildPhotoGrid(journal: Journal, projectId: string, columnCount: number): PhotoGridItem[] {
  return groupSessionsByMonth(journal.getSessions(projectId)).flatMap(([monthStart, sessions]): PhotoGridItem[] => {
    const photos = sessions.flatMap((session) => [...journal.getPhotos(session.id)].reverse());
    if (photos.length === 0) return [];
    const rows = splitIntoChunks(photos, columnCount).map((rowPhotos, rowIndex): PhotoGridItem => ({
      type: 'row',
      key: `row:${monthStart}:${rowIndex}`,
      photos: rowPhotos,
    }));
    return [{ type: 'month', key: `month:${monthStart}`, monthStart, photoCount: photos.length }, ...rows];
  });
}

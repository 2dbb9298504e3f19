import type { Photo } from '../../domain/records';

const KEY_SEPARATOR = ' ';

/** The last 48 bits of the id. Whole ids would reach Android's 2 MB limit on a stored value at 50,000 photos. */
const getPhotoKey = (photo: Pick<Photo, 'id'>) => photo.id.slice(-12);

export type PhotoExportIndex = ReturnType<typeof createPhotoExportIndex>;

/** Tracks which live photos no export has included. `storedKeys` is the last result of `markExported`. */
export function createPhotoExportIndex(storedKeys: string, initialPhotos: Iterable<Photo>) {
  const exportedKeys = new Set(storedKeys.split(KEY_SEPARATOR));
  const unexportedKeys = new Set<string>();
  const deletedKeys = new Set<string>();

  function trackPhotos(photos: Iterable<Photo>): void {
    for (const photo of photos) {
      const key = getPhotoKey(photo);
      if (photo.deletedAt === null) {
        deletedKeys.delete(key);
        if (!exportedKeys.has(key)) unexportedKeys.add(key);
      } else {
        deletedKeys.add(key);
        unexportedKeys.delete(key);
      }
    }
  }

  /** Returns the keys of all exported photos that are live, as one string to store. */
  function markExported(photos: readonly Pick<Photo, 'id'>[]): string {
    for (const key of photos.map(getPhotoKey)) {
      exportedKeys.add(key);
      unexportedKeys.delete(key);
    }
    for (const key of deletedKeys) exportedKeys.delete(key);
    return [...exportedKeys].join(KEY_SEPARATOR);
  }

  trackPhotos(initialPhotos);
  return { trackPhotos, markExported, countUnexportedPhotos: () => unexportedKeys.size };
}

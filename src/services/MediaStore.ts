/** Storage for photo files. Every promise rejects with a `SyncError`. */
export interface MediaStore {
  /** False if the files stay on this device. Sync then transfers none, and each `Photo.syncState` stays `pending`. */
  isRemote(): boolean;
  put(photoId: string, bytes: Uint8Array): Promise<void>;
  /** Resolves to `null` if the store has no file for `photoId`. */
  get(photoId: string): Promise<Uint8Array | null>;
  remove(photoId: string): Promise<void>;
}

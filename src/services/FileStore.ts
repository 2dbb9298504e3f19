/** Files under one root directory. Each `path` is relative to that root, whose location can change between launches. */
export interface FileStore {
  /** Returns the absolute URI of `path`. It is valid for this launch only. */
  getUri(path: string): string;
  hasFile(path: string): boolean;
  /** Moves the file at `sourceUri` to `path`, creating parent directories and replacing an existing file. */
  moveFile(sourceUri: string, path: string): Promise<void>;
  readBytes(path: string): Promise<Uint8Array>;
  /** Writes atomically, creating parent directories and replacing an existing file. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing if `path` does not exist. */
  removeFile(path: string): Promise<void>;
  /** Removes the directory with its contents. Does nothing if `path` does not exist. */
  removeDirectory(path: string): Promise<void>;
}

/** Random access to an open file. Await each call before making the next. */
export interface FileRangeReader {
  byteCount: number;
  /** Returns fewer than `length` bytes if the file ends first. */
  readRange(offset: number, length: number): Promise<Uint8Array>;
  closeFile(): Promise<void>;
}

/** Sequential output to an open file. Await each call before making the next. */
export interface FileAppender {
  /** The caller must not modify `bytes` afterward. */
  appendBytes(bytes: Uint8Array): Promise<void>;
  closeFile(): Promise<void>;
}

/** Files under one root directory. Each `path` is relative to that root, whose location can change between launches. */
export interface FileStore {
  /** Returns the absolute URI of `path`. It is valid for this launch only. */
  getUri(path: string): string;
  hasFile(path: string): boolean;
  /** Returns 0 if `path` does not exist. */
  getByteCount(path: string): number;
  /** Returns the free space of the volume that holds the root directory. */
  getFreeByteCount(): Promise<number>;
  /** Copies the file at `sourceUri` to `path`, creating parent directories and replacing an existing file. */
  copyFile(sourceUri: string, path: string): Promise<void>;
  /** Moves the file at `sourceUri` to `path`, creating parent directories and replacing an existing file. */
  moveFile(sourceUri: string, path: string): Promise<void>;
  readBytes(path: string): Promise<Uint8Array>;
  /** Writes atomically, creating parent directories and replacing an existing file. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  openReader(path: string): Promise<FileRangeReader>;
  /** Starts an empty file, creating parent directories and replacing an existing file. Writing is not atomic. */
  openAppender(path: string): Promise<FileAppender>;
  /** Does nothing if `path` does not exist. */
  removeFile(path: string): Promise<void>;
  /** Removes the directory with its contents. Does nothing if `path` does not exist. */
  removeDirectory(path: string): Promise<void>;
}

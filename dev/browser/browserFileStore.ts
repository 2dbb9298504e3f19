import { createStore, delMany, entries, set } from 'idb-keyval';

import type { FileStore } from '../../src/services/FileStore';

const readBlob = async (uri: string) => (await fetch(uri)).blob();
const readBlobBytes = async (blob: Blob) => new Uint8Array(await blob.arrayBuffer());
const createBlob = (bytes: Uint8Array) => new Blob([new Uint8Array(bytes)]);
const createFile = (blob: Blob) => ({ blob, uri: URL.createObjectURL(blob) });

/** Keeps files as blobs in IndexedDB, so that they survive a reload, and exposes them as object URLs. */
export async function createBrowserFileStore(databaseName: string): Promise<FileStore> {
  const database = createStore(databaseName, 'files');
  const storedFiles = await entries<string, Blob>(database);
  const filesByPath = new Map(storedFiles.map(([path, blob]) => [path, createFile(blob)]));

  function getFile(path: string) {
    const file = filesByPath.get(path);
    if (file === undefined) throw new Error(`No file at path "${path}" in ${databaseName}`);
    return file;
  }

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    await set(path, blob, database);
    filesByPath.set(path, createFile(blob));
  }

  const copyFile = async (sourceUri: string, path: string) => writeBlob(path, await readBlob(sourceUri));

  async function removeMatchingFiles(isMatch: (path: string) => boolean): Promise<void> {
    const paths = [...filesByPath.keys()].filter(isMatch);
    for (const path of paths) {
      URL.revokeObjectURL(getFile(path).uri);
      filesByPath.delete(path);
    }
    await delMany(paths, database);
  }

  return {
    getUri: (path) => getFile(path).uri,
    hasFile: (path) => filesByPath.has(path),
    getByteCount: (path) => filesByPath.get(path)?.blob.size ?? 0,
    async getFreeByteCount() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    copyFile,
    moveFile: copyFile,
    readBytes: async (path) => readBlobBytes(getFile(path).blob),
    writeBytes: (path, bytes) => writeBlob(path, createBlob(bytes)),
    async openReader(path) {
      const { blob } = getFile(path);
      return {
        byteCount: blob.size,
        readRange: (offset, length) => readBlobBytes(blob.slice(offset, offset + length)),
        closeFile: async () => undefined,
      };
    },
    async openAppender(path) {
      const parts: Blob[] = [];
      return {
        appendBytes: async (bytes) => void parts.push(createBlob(bytes)),
        closeFile: () => writeBlob(path, new Blob(parts)),
      };
    },
    removeFile: (path) => removeMatchingFiles((candidate) => candidate === path),
    removeDirectory: (path) => removeMatchingFiles((candidate) => candidate.startsWith(`${path}/`)),
  };
}

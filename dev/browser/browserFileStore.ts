import { createStore, delMany, entries, set } from 'idb-keyval';

import type { FileStore } from '../../src/services/FileStore';

const readBlob = async (uri: string) => (await fetch(uri)).blob();

/** Keeps files as blobs in IndexedDB, so that they survive a reload, and exposes them as object URLs. */
export async function createBrowserFileStore(databaseName: string): Promise<FileStore> {
  const database = createStore(databaseName, 'files');
  const storedFiles = await entries<string, Blob>(database);
  const urisByPath = new Map(storedFiles.map(([path, blob]) => [path, URL.createObjectURL(blob)]));

  function getUri(path: string): string {
    const uri = urisByPath.get(path);
    if (uri === undefined) throw new Error(`No file at path "${path}" in ${databaseName}`);
    return uri;
  }

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    await set(path, blob, database);
    urisByPath.set(path, URL.createObjectURL(blob));
  }

  async function removeMatchingFiles(isMatch: (path: string) => boolean): Promise<void> {
    const paths = [...urisByPath.keys()].filter(isMatch);
    for (const path of paths) {
      URL.revokeObjectURL(getUri(path));
      urisByPath.delete(path);
    }
    await delMany(paths, database);
  }

  return {
    getUri,
    hasFile: (path) => urisByPath.has(path),
    moveFile: async (sourceUri, path) => writeBlob(path, await readBlob(sourceUri)),
    readBytes: async (path) => new Uint8Array(await (await readBlob(getUri(path))).arrayBuffer()),
    writeBytes: (path, bytes) => writeBlob(path, new Blob([new Uint8Array(bytes)])),
    removeFile: (path) => removeMatchingFiles((candidate) => candidate === path),
    removeDirectory: (path) => removeMatchingFiles((candidate) => candidate.startsWith(`${path}/`)),
  };
}

import { existsSync, statSync } from 'node:fs';
import { copyFile, mkdir, open, readFile, rename, rm, statfs, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import type { FileStore } from '../../src/services/FileStore';

/** Real files in Node, for benchmarks that measure memory. Its URIs are absolute paths. */
export function createDiskFileStore(rootDirectory: string): FileStore {
  const getUri = (path: string) => join(rootDirectory, path);

  async function getUriWithParentDirectory(path: string): Promise<string> {
    await mkdir(dirname(getUri(path)), { recursive: true });
    return getUri(path);
  }

  return {
    getUri,
    hasFile: (path) => existsSync(getUri(path)),
    getByteCount: (path) => statSync(getUri(path), { throwIfNoEntry: false })?.size ?? 0,
    async getFreeByteCount() {
      const { bavail: freeBlockCount, bsize: blockSize } = await statfs(dirname(rootDirectory));
      return freeBlockCount * blockSize;
    },
    copyFile: async (sourceUri, path) => copyFile(sourceUri, await getUriWithParentDirectory(path)),
    moveFile: async (sourceUri, path) => rename(sourceUri, await getUriWithParentDirectory(path)),
    readBytes: (path) => readFile(getUri(path)),
    async writeBytes(path, bytes) {
      const partialUri = await getUriWithParentDirectory(`${path}.partial`);
      await writeFile(partialUri, bytes);
      await rename(partialUri, getUri(path));
    },
    async openReader(path) {
      const handle = await open(getUri(path));
      return {
        byteCount: (await handle.stat()).size,
        async readRange(offset, length) {
          const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, offset);
          return buffer.subarray(0, bytesRead);
        },
        closeFile: () => handle.close(),
      };
    },
    async openAppender(path) {
      const handle = await open(await getUriWithParentDirectory(path), 'w');
      return { appendBytes: (bytes) => handle.appendFile(bytes), closeFile: () => handle.close() };
    },
    removeFile: (path) => rm(getUri(path), { force: true }),
    removeDirectory: (path) => rm(getUri(path), { force: true, recursive: true }),
  };
}

import { concatBytes } from '../../src/lib/backup/concatBytes';
import type { FileStore } from '../../src/services/FileStore';

const FREE_BYTE_COUNT = 64e9;

export function readMemoryFile(files: ReadonlyMap<string, Uint8Array>, uri: string): Uint8Array {
  const bytes = files.get(uri);
  if (bytes === undefined) throw new Error(`No file at URI "${uri}"`);
  return bytes;
}

/** `files` holds the contents of a whole disk by URI, so stores that share it can move files between them. */
export function createMemoryFileStore(files: Map<string, Uint8Array>, rootUri: string): FileStore {
  const getUri = (path: string) => `${rootUri}/${path}`;
  const readFile = (uri: string) => readMemoryFile(files, uri);

  return {
    getUri,
    hasFile: (path) => files.has(getUri(path)),
    getByteCount: (path) => files.get(getUri(path))?.length ?? 0,
    getFreeByteCount: async () => FREE_BYTE_COUNT,
    copyFile: async (sourceUri, path) => void files.set(getUri(path), readFile(sourceUri)),
    async moveFile(sourceUri, path) {
      files.set(getUri(path), readFile(sourceUri));
      files.delete(sourceUri);
    },
    readBytes: async (path) => readFile(getUri(path)),
    writeBytes: async (path, bytes) => void files.set(getUri(path), bytes),
    async openReader(path) {
      const bytes = readFile(getUri(path));
      return {
        byteCount: bytes.length,
        readRange: async (offset, length) => bytes.slice(offset, offset + length),
        closeFile: async () => undefined,
      };
    },
    async openAppender(path) {
      const parts: Uint8Array[] = [];
      files.set(getUri(path), new Uint8Array());
      return {
        appendBytes: async (bytes) => void parts.push(bytes),
        closeFile: async () => void files.set(getUri(path), concatBytes(parts)),
      };
    },
    removeFile: async (path) => void files.delete(getUri(path)),
    async removeDirectory(path) {
      for (const uri of files.keys()) {
        if (uri.startsWith(`${getUri(path)}/`)) files.delete(uri);
      }
    },
  };
}

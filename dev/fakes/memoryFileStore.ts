import type { FileStore } from '../../src/services/FileStore';

/** `files` holds the contents of a whole disk by URI, so stores that share it can move files between them. */
export function createMemoryFileStore(files: Map<string, Uint8Array>, rootUri: string): FileStore {
  const getUri = (path: string) => `${rootUri}/${path}`;

  function readFile(uri: string): Uint8Array {
    const bytes = files.get(uri);
    if (bytes === undefined) throw new Error(`No file at URI "${uri}"`);
    return bytes;
  }

  return {
    getUri,
    hasFile: (path) => files.has(getUri(path)),
    async moveFile(sourceUri, path) {
      files.set(getUri(path), readFile(sourceUri));
      files.delete(sourceUri);
    },
    readBytes: async (path) => readFile(getUri(path)),
    writeBytes: async (path, bytes) => void files.set(getUri(path), bytes),
    removeFile: async (path) => void files.delete(getUri(path)),
    async removeDirectory(path) {
      for (const uri of files.keys()) {
        if (uri.startsWith(`${getUri(path)}/`)) files.delete(uri);
      }
    },
  };
}

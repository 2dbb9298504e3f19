import { Directory, File } from 'expo-file-system';

import type { FileStore } from '../services/FileStore';

export function createFileStore(rootDirectory: Directory): FileStore {
  const getFile = (path: string) => new File(rootDirectory, path);

  function getFileWithParentDirectory(path: string): File {
    const file = getFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  }

  async function removeEntry(entry: File | Directory): Promise<void> {
    if (entry.exists) entry.delete();
  }

  return {
    getUri: (path) => getFile(path).uri,
    hasFile: (path) => getFile(path).exists,
    moveFile: async (sourceUri, path) =>
      new File(sourceUri).move(getFileWithParentDirectory(path), { overwrite: true }),
    readBytes: (path) => getFile(path).bytes(),
    async writeBytes(path, bytes) {
      const partialFile = getFileWithParentDirectory(`${path}.partial`);
      await partialFile.write(bytes);
      await partialFile.move(getFile(path), { overwrite: true });
    },
    removeFile: (path) => removeEntry(getFile(path)),
    removeDirectory: (path) => removeEntry(new Directory(rootDirectory, path)),
  };
}

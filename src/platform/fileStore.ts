import { Directory, File, FileMode, Paths } from 'expo-file-system';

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
    getByteCount: (path) => getFile(path).size,
    getFreeByteCount: async () => Paths.availableDiskSpace,
    copyFile: async (sourceUri, path) =>
      new File(sourceUri).copy(getFileWithParentDirectory(path), { overwrite: true }),
    moveFile: async (sourceUri, path) =>
      new File(sourceUri).move(getFileWithParentDirectory(path), { overwrite: true }),
    readBytes: (path) => getFile(path).bytes(),
    async writeBytes(path, bytes) {
      const partialFile = getFileWithParentDirectory(`${path}.partial`);
      await partialFile.write(bytes);
      await partialFile.move(getFile(path), { overwrite: true });
    },
    async openReader(path) {
      const file = getFile(path);
      const handle = file.open(FileMode.ReadOnly);
      return {
        byteCount: file.size,
        async readRange(offset, length) {
          handle.offset = offset;
          return handle.readBytes(length);
        },
        closeFile: async () => handle.close(),
      };
    },
    async openAppender(path) {
      const file = getFileWithParentDirectory(path);
      // iOS cannot open a handle on a file that does not exist.
      file.create({ overwrite: true });
      const handle = file.open(FileMode.WriteOnly);
      return { appendBytes: (bytes) => handle.writeBytes(bytes), closeFile: async () => handle.close() };
    },
    removeFile: (path) => removeEntry(getFile(path)),
    removeDirectory: (path) => removeEntry(new Directory(rootDirectory, path)),
  };
}

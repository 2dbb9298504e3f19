import JSZip from 'jszip';

import { concatBytes } from './concatBytes';
import { mapInBatches } from '../tasks/taskContext';

interface ZipWriterOptions {
  entryNames: readonly string[];
  /** JSZip stores the UTC reading of this date, which unzip tools show as local time. */
  entryDate: Date;
  /** The length of the comment that the caller appends after `finishArchive`. */
  commentLength: number;
  signal: AbortSignal;
  writeBytes: (bytes: Uint8Array) => Promise<void>;
}

/**
 * Streams an uncompressed zip while holding one entry in memory. JSZip needs all entries up front, so each is added as
 * a pending promise, which `writeNextEntry` resolves in the order of `entryNames`.
 */
export async function createZipWriter({ entryNames, entryDate, commentLength, signal, writeBytes }: ZipWriterOptions) {
  const zip = new JSZip();
  const entryResolvers: ((bytes: Uint8Array) => void)[] = [];
  await mapInBatches(entryNames, signal, (name) => {
    const content = new Promise<Uint8Array>((resolve) => entryResolvers.push(resolve));
    zip.file(name, content, { binary: true, createFolders: false, date: entryDate });
  });

  const comment = ' '.repeat(commentLength);
  const stream = zip.generateInternalStream({ type: 'uint8array', compression: 'STORE', comment });
  // The stream releases an entry's content once it is written; `zip` would retain it.
  entryNames.forEach((name) => zip.remove(name));

  const outputChunks: Uint8Array[] = [];
  let pendingEntry: { resolve: () => void; reject: (error: Error) => void } | undefined;
  const streamEnd = new Promise<void>((resolve) => stream.on('end', resolve));
  stream.on('error', (error) => pendingEntry?.reject(error));
  // JSZip emits the chunks of an entry together, once it has the CRC for the entry's header.
  stream.on('data', (chunk) => {
    outputChunks.push(chunk);
    pendingEntry?.resolve();
  });
  stream.resume();

  /** The output of each entry is written by the following call, because that of the last includes the comment. */
  async function writeNextEntry(content: Uint8Array): Promise<void> {
    const resolveContent = entryResolvers.shift();
    if (resolveContent === undefined) throw new RangeError(`All ${entryNames.length} entries are already written`);

    for (const chunk of outputChunks.splice(0)) await writeBytes(chunk);
    await new Promise<void>((resolve, reject) => {
      pendingEntry = { resolve, reject };
      resolveContent(content);
    });
  }

  /** Writes the rest of the archive, up to its comment. */
  async function finishArchive(): Promise<void> {
    await streamEnd;
    const bytes = concatBytes(outputChunks);
    await writeBytes(bytes.subarray(0, bytes.length - commentLength));
  }

  return { writeNextEntry, finishArchive };
}

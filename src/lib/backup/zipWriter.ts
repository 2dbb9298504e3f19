import JSZip from 'jszip';

import { concatBytes } from './concatBytes';
import { createDataView, DIRECTORY_HEADER, END_RECORD } from './zipFormat';
import { startTimeSlice } from '../tasks/timeSlice';

/** Longer than the default, because zipping is most of an export's time and a timer can take a frame to fire. */
const ZIP_SLICE_DURATION_MS = 11;

interface ZipWriterOptions {
  /** JSZip stores the UTC reading of this date, which unzip tools show as local time. */
  entryDate: Date;
  writeBytes: (bytes: Uint8Array) => Promise<void>;
}

const waitForImmediate = () => new Promise<void>((resolve) => setImmediate(resolve));

/** Like `generateAsync`, but yields: JSZip schedules its steps with `setImmediate`, a microtask in React Native. */
async function generateInSlices(zip: JSZip): Promise<Uint8Array> {
  const stream = zip.generateInternalStream({ type: 'uint8array', compression: 'STORE' });
  const archive = stream.accumulate();
  let isSettled = false;
  void Promise.allSettled([archive]).then(() => (isSettled = true));

  const slice = startTimeSlice(ZIP_SLICE_DURATION_MS);
  while (!isSettled) {
    // Resuming takes one step, so a slice makes progress only if it has two.
    await waitForImmediate();
    await waitForImmediate();
    if (slice.isExpired()) {
      stream.pause();
      await slice.yieldIfExpired();
      stream.resume();
    }
  }
  return archive;
}

/**
 * Streams an uncompressed zip while holding one entry in memory. JSZip needs all entries of an archive up front and
 * prepares them in one task, so each entry is zipped by itself, and these archives are joined.
 */
export function createZipWriter({ entryDate, writeBytes }: ZipWriterOptions) {
  const directoryHeaders: Uint8Array[] = [];
  let writtenByteCount = 0;

  async function writeEntry(name: string, content: Uint8Array): Promise<void> {
    const archive = await generateInSlices(new JSZip().file(name, content, { createFolders: false, date: entryDate }));
    const endRecord = createDataView(archive.subarray(-END_RECORD.length));
    const entryByteCount = endRecord.getUint32(END_RECORD.fields.directoryOffset, true);

    const directoryHeader = archive.slice(entryByteCount, -END_RECORD.length);
    createDataView(directoryHeader).setUint32(DIRECTORY_HEADER.fields.headerOffset, writtenByteCount, true);
    directoryHeaders.push(directoryHeader);

    await writeBytes(archive.subarray(0, entryByteCount));
    writtenByteCount += entryByteCount;
  }

  /** Writes the rest of the archive up to its comment, which the caller appends. */
  async function finishArchive(commentLength: number): Promise<void> {
    const directory = concatBytes(directoryHeaders);
    const endRecord = new Uint8Array(END_RECORD.length);
    const view = createDataView(endRecord);
    const { signature, fields } = END_RECORD;
    view.setUint32(0, signature, true);
    view.setUint16(fields.diskEntryCount, directoryHeaders.length, true);
    view.setUint16(fields.entryCount, directoryHeaders.length, true);
    view.setUint32(fields.directoryByteCount, directory.length, true);
    view.setUint32(fields.directoryOffset, writtenByteCount, true);
    view.setUint16(fields.commentLength, commentLength, true);
    await writeBytes(directory);
    await writeBytes(endRecord);
  }

  return { writeEntry, finishArchive };
}

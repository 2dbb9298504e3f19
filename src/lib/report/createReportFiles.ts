import { PDFDocument } from '@cantoo/pdf-lib';

import { getReportFileName } from './fileName';
import { packGroups } from './packGroups';
import { printBatches, type PrintedBatch } from './printBatches';
import { PRINT_PROGRESS_FRACTION, throwIfAborted, type ReportJob } from './reportJob';

/** Merging holds about three times the output in memory. */
const MAX_FILE_BYTE_COUNT = 50_000_000;

export interface ReportFile {
  uri: string;
  fileName: string;
  pageCount: number;
  byteCount: number;
}

export interface ReportOutput {
  files: ReportFile[];
  /** The number of photos that were printed as placeholders. */
  missingPhotoCount: number;
}

const sumByteCounts = (batches: readonly PrintedBatch[]) => batches.reduce((sum, batch) => sum + batch.byteCount, 0);

/** Merges `batches` into one file and removes them. */
async function mergeBatches(job: ReportJob, batches: readonly PrintedBatch[], fileName: string): Promise<ReportFile> {
  const { cacheFiles } = job.services;
  const output = await PDFDocument.create();
  output.setTitle(job.report.project.title);
  output.setCreator('Benchnote');
  for (const { path } of batches) {
    throwIfAborted(job);
    const source = await PDFDocument.load(await cacheFiles.readBytes(path));
    for (const page of await output.copyPages(source, source.getPageIndices())) output.addPage(page);
    await cacheFiles.removeFile(path);
  }

  // Object streams are deflated in JavaScript, which is slow on Hermes and saves little beside the photos.
  const bytes = await output.save({ useObjectStreams: false });
  const outputPath = `${job.directory}/${fileName}`;
  await cacheFiles.writeBytes(outputPath, bytes);
  return { uri: cacheFiles.getUri(outputPath), fileName, pageCount: output.getPageCount(), byteCount: bytes.length };
}

/** Writes the report's PDF files to `job.directory`. If it fails or is aborted, it removes that directory and rejects. */
export async function createReportFiles(job: ReportJob): Promise<ReportOutput> {
  try {
    const { batches, missingPhotoCount } = await printBatches(job);
    const batchGroups = packGroups(batches, (group) => sumByteCounts(group) <= MAX_FILE_BYTE_COUNT);
    const files: ReportFile[] = [];
    for (const [index, group] of batchGroups.entries()) {
      const fraction = PRINT_PROGRESS_FRACTION + ((1 - PRINT_PROGRESS_FRACTION) * index) / batchGroups.length;
      job.onProgress({ label: 'Putting the pages together', fraction });
      const fileName = getReportFileName(job.report.project.title, index, batchGroups.length);
      files.push(await mergeBatches(job, group, fileName));
    }
    throwIfAborted(job);
    return { files, missingPhotoCount };
  } catch (error) {
    await job.services.cacheFiles.removeDirectory(job.directory);
    throw error;
  }
}

import { PDFDocument } from '@cantoo/pdf-lib';

import { getReportFileName } from './fileName';
import { packGroups } from './packGroups';
import { printBatches } from './printBatches';
import type { ReportJob } from './reportJob';
import { createSubtask } from '../tasks/taskContext';

/** Merging holds about three times the output in memory. */
const MAX_FILE_BYTE_COUNT = 50_000_000;
/** The part of the progress bar that printing takes. Merging takes the rest. */
const PRINT_PROGRESS_FRACTION = 0.9;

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

/** Returns the batch paths of each output file. */
function groupBatches({ services }: ReportJob, batchPaths: readonly string[]): string[][] {
  const batches = batchPaths.map((path) => ({ path, byteCount: services.cacheFiles.getByteCount(path) }));
  const groups = packGroups(
    batches,
    (group) => group.reduce((sum, { byteCount }) => sum + byteCount, 0) <= MAX_FILE_BYTE_COUNT,
  );
  return groups.map((group) => group.map(({ path }) => path));
}

/** Merges the files at `batchPaths` into one, and removes them. */
async function mergeBatches(job: ReportJob, batchPaths: readonly string[], fileName: string): Promise<ReportFile> {
  const { cacheFiles } = job.services;
  const output = await PDFDocument.create();
  output.setTitle(job.report.project.title);
  output.setCreator('Benchnote');
  for (const path of batchPaths) {
    job.signal.throwIfAborted();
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
    const printJob = { ...job, ...createSubtask(job, 0, PRINT_PROGRESS_FRACTION) };
    const { batchPaths, missingPhotoCount } = await printBatches(printJob);
    const batchGroups = groupBatches(job, batchPaths);
    const files: ReportFile[] = [];
    for (const [index, group] of batchGroups.entries()) {
      const fraction = PRINT_PROGRESS_FRACTION + ((1 - PRINT_PROGRESS_FRACTION) * index) / batchGroups.length;
      job.reportProgress({ label: 'Putting the pages together', fraction });
      const fileName = getReportFileName(job.report.project.title, index, batchGroups.length);
      files.push(await mergeBatches(job, group, fileName));
    }
    job.signal.throwIfAborted();
    return { files, missingPhotoCount };
  } catch (error) {
    await job.services.cacheFiles.removeDirectory(job.directory);
    throw error;
  }
}

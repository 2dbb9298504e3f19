import type { Report } from './report';
import type { Services } from '../../services/Services';

export interface ReportProgress {
  /** User-facing, such as "Photo 41 of 300". */
  label: string;
  /** In [0, 1]. */
  fraction: number;
}

/** The part of the progress bar that printing takes. Merging takes the rest. */
export const PRINT_PROGRESS_FRACTION = 0.9;

/** One attempt to turn a report into PDF files. */
export interface ReportJob {
  report: Report;
  services: Pick<Services, 'cacheFiles' | 'imageEncoder' | 'pdfPrinter'>;
  /** The job's own directory in `cacheFiles`. */
  directory: string;
  signal: AbortSignal;
  onProgress: (progress: ReportProgress) => void;
}

export function throwIfAborted({ signal, directory }: ReportJob): void {
  if (signal.aborted) throw new Error(`The report job in directory "${directory}" was aborted`);
}

import type { Report } from './report';
import type { Services } from '../../services/Services';
import type { TaskContext } from '../tasks/taskContext';

/** One attempt to turn a report into PDF files. */
export interface ReportJob extends TaskContext {
  report: Report;
  services: Pick<Services, 'cacheFiles' | 'imageEncoder' | 'pdfPrinter'>;
  /** The job's own directory in `cacheFiles`. */
  directory: string;
}

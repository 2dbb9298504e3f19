import type { Report } from './report';
import type { Services } from '../../services/Services';
import type { BackupTask } from '../backup/backupTask';

/** One attempt to turn a report into PDF files. */
export interface ReportJob extends BackupTask {
  report: Report;
  services: Pick<Services, 'cacheFiles' | 'imageEncoder' | 'pdfPrinter'>;
  /** The job's own directory in `cacheFiles`. */
  directory: string;
}

import type { ReportServices } from '../../src/services/ReportServices';

export function createBrowserReportServices(): ReportServices {
  return {};
}

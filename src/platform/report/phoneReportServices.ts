import type { ReportServices } from '../../services/ReportServices';

export function createPhoneReportServices(): ReportServices {
  return {};
}

import type { ReportServices } from '../../src/services/ReportServices';

export function createMemoryReportServices(_files: Map<string, Uint8Array>): ReportServices {
  return {};
}

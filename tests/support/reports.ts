import { randomUUID } from 'node:crypto';

import { buildJournal, buildSession, TEST_NOW } from './builders';
import { listFiles } from './testDevice';
import { getPhotoPath } from '../../src/domain/records';
import { createDateFormatter } from '../../src/lib/format/dateFormatter';
import { getPaperSize } from '../../src/lib/report/pageMetrics';
import { buildReport } from '../../src/lib/report/report';

/** Returns the report of the first project in `records`: by default all sessions, with medium photos, on A4. */
export const buildTestReport = (records, options = {}) =>
  buildReport(buildJournal(records), records.projects[0], {
    excludedSessionIds: new Set(),
    photoSize: 'medium',
    paper: getPaperSize('GB'),
    dateFormatter: createDateFormatter({ languageTag: 'en-GB', uses24HourClock: true }, () => TEST_NOW),
    getPhotoUri: (photoId) => `file:///documents/${getPhotoPath(photoId)}`,
    ...options,
  });

export const buildReportJob = (report, services, overrides = {}) => ({
  report,
  services,
  directory: `reports/${randomUUID()}`,
  signal: new AbortController().signal,
  reportProgress: () => undefined,
  ...overrides,
});

/** Returns one session for each day from 1 January 2026, oldest first. */
export const buildDailySessions = (project, count) =>
  Array.from({ length: count }, (_, index) =>
    buildSession(project, { start: new Date(Date.UTC(2026, 0, 1 + index, 19)).toISOString() }),
  );

/** Makes the print calls of `device` wait until the returned function is called. */
export function pausePrinter({ pdfPrinter }) {
  const { printHtml } = pdfPrinter;
  let resumePrinter;
  const resumption = new Promise((resolve) => (resumePrinter = resolve));
  pdfPrinter.printHtml = (...args) => resumption.then(() => printHtml(...args));
  return resumePrinter;
}

export const getPrintedHtml = (device) => device.pdfPrinter.printedDocuments.join('');

export const listCacheFiles = (device) => listFiles(device).filter((uri) => uri.startsWith('file:///cache/'));

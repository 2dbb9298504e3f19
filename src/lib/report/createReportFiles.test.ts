import { PDFDocument } from '@cantoo/pdf-lib';

import { createReportFiles } from './createReportFiles';
import {
  buildIssue,
  buildMaterialUse,
  buildPhoto,
  buildPhotos,
  buildProject,
  buildSession,
} from '../../../tests/support/builders';
import {
  buildDailySessions,
  buildReportJob,
  buildTestReport,
  getPrintedHtml,
  listCacheFiles,
} from '../../../tests/support/reports';
import { createTestDevice } from '../../../tests/support/testDevice';
import { createPhotoFiles } from '../photos/photoFiles';

const project = buildProject();

function buildRecords(sessionCount, photosPerSession) {
  const sessions = buildDailySessions(project, sessionCount);
  return {
    projects: [project],
    sessions,
    photos: sessions.flatMap((session) => buildPhotos(session, photosPerSession)),
  };
}

async function setUpJob(records, options) {
  const device = await createTestDevice(records);
  const report = buildTestReport(records, { getPhotoUri: createPhotoFiles(device).getPhotoUri, ...options });
  return { device, runJob: (overrides) => createReportFiles(buildReportJob(report, device, overrides)) };
}

const countMatches = (html, pattern) => [...html.matchAll(pattern)].length;
const SESSION_IMAGE = /<figure[^>]*><img/g;

it('prints 239 images and one placeholder for 60 sessions with 240 photos and one file missing', async () => {
  const records = buildRecords(60, 4);
  const { device, runJob } = await setUpJob(records);
  await device.documentFiles.removeFile(records.photos[100].localUri);

  const { missingPhotoCount } = await runJob();

  expect(countMatches(getPrintedHtml(device), SESSION_IMAGE)).toBe(239);
  expect(countMatches(getPrintedHtml(device), /Photo not available/g)).toBe(1);
  expect(missingPhotoCount).toBe(1);
});

it('prints a placeholder for a photo that cannot be decoded', async () => {
  const { device, runJob } = await setUpJob(buildRecords(1, 1));
  jest.spyOn(device.imageEncoder, 'encodeJpeg').mockRejectedValue(new Error('Could not decode the image'));

  await runJob();

  expect(countMatches(getPrintedHtml(device), /Photo not available/g)).toBe(1);
});

it('escapes markup in every text field', async () => {
  const text = '<u>x</u>';
  const session = buildSession(project, { notes: text });
  const { device, runJob } = await setUpJob({
    projects: [{ ...project, title: text, category: text }],
    sessions: [session],
    photos: [buildPhoto(session, { caption: text })],
    materialUses: [buildMaterialUse(session, text, { quantity: 1, unit: text })],
    issues: [buildIssue(session, text)],
  });

  await runJob();

  expect(getPrintedHtml(device)).not.toContain('<u>');
  expect(countMatches(getPrintedHtml(device), /&#60;u&#62;x/g)).toBe(10);
});

it('prints a session of 30 photos in two batches, with every page full', async () => {
  const { device, runJob } = await setUpJob(buildRecords(1, 30));

  await runJob();

  const getPagePhotoCounts = (html) =>
    html.match(/<main>.*<\/main>/g).map((pageHtml) => countMatches(pageHtml, SESSION_IMAGE));
  expect(device.pdfPrinter.printedDocuments.map(getPagePhotoCounts)).toEqual([[6, 6, 6, 6], [6]]);
});

it('merges the batches into one PDF with all six pages', async () => {
  const { device, runJob } = await setUpJob(buildRecords(1, 30));

  const { files } = await runJob();

  const pdf = await PDFDocument.load(device.files.get(files[0].uri));
  expect(files).toHaveLength(1);
  expect(pdf.getPageCount()).toBe(6);
});

it('sets the title of the PDF to that of the project', async () => {
  const { device, runJob } = await setUpJob(buildRecords(1, 30));

  const { files } = await runJob();

  const pdf = await PDFDocument.load(device.files.get(files[0].uri));
  expect(pdf.getTitle()).toBe('Spitfire');
});

it('ends a batch early when its HTML is long', async () => {
  const { device, runJob } = await setUpJob(buildRecords(1, 6), { photoSize: 'large' });
  jest.spyOn(device.pdfPrinter, 'readBase64').mockResolvedValue('A'.repeat(1_500_000));

  await runJob();

  expect(device.pdfPrinter.printedDocuments.map((html) => countMatches(html, SESSION_IMAGE))).toEqual([4, 2]);
});

it.each([
  ['small', 483],
  ['medium', 737],
  ['large', 1360],
])('encodes a %s photo with a long edge of %i px', async (photoSize, expectedEdgePx) => {
  const { device, runJob } = await setUpJob(buildRecords(1, 6), { photoSize });
  const encodeJpeg = jest.spyOn(device.imageEncoder, 'encodeJpeg');

  await runJob();

  expect(encodeJpeg).toHaveBeenLastCalledWith(expect.any(String), expectedEdgePx);
});

it.each([
  [1, ['Photo 1 of 2', 'Photo 2 of 2', 'Putting the pages together']],
  [0, ['Session 2 of 2', 'Putting the pages together']],
])('reports the progress of two sessions with %i photos each', async (photosPerSession, expectedLabels) => {
  const { runJob } = await setUpJob(buildRecords(2, photosPerSession));
  const labels = new Set();

  await runJob({ reportProgress: ({ label }) => labels.add(label) });

  expect([...labels]).toEqual(expectedLabels);
});

it('leaves only the output file in the cache', async () => {
  const { device, runJob } = await setUpJob(buildRecords(1, 30));

  await runJob({ directory: 'reports/1' });

  expect(listCacheFiles(device)).toEqual(['file:///cache/reports/1/Spitfire.pdf']);
});

it('leaves no file when the second batch fails', async () => {
  const { device, runJob } = await setUpJob(buildRecords(1, 30));
  const { printHtml } = device.pdfPrinter;
  device.pdfPrinter.printHtml = jest
    .fn()
    .mockImplementationOnce(printHtml)
    .mockRejectedValue(new Error('Print failed'));

  await expect(runJob()).rejects.toThrow('Print failed');

  expect(listCacheFiles(device)).toEqual([]);
});

it('stops at the next photo and leaves no file when it is aborted', async () => {
  const { device, runJob } = await setUpJob(buildRecords(1, 30));
  const controller = new AbortController();
  const reportProgress = jest.fn(({ label }) => label === 'Photo 26 of 30' && controller.abort());

  await expect(runJob({ signal: controller.signal, reportProgress })).rejects.toThrow('aborted');

  expect(reportProgress.mock.lastCall[0].label).toBe('Photo 26 of 30');
  expect(listCacheFiles(device)).toEqual([]);
});

import { PDFDocument } from '@cantoo/pdf-lib';
import { expect, test } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { createReportFiles } from '../../src/lib/report/createReportFiles';
import { getPaperSize } from '../../src/lib/report/pageMetrics';
import { generatePages } from '../../src/lib/report/pagination';
import { test as appTest, loadDemoData, pressButton } from '../support/browser';
import { openReport } from '../support/browserReport';
import { buildIssue, buildMaterialUse, buildPhoto, buildProject } from '../support/builders';
import { createChromiumServices } from '../support/chromiumPrinter';
import { buildDailySessions, buildReportJob, buildTestReport } from '../support/reports';

const PICTURE_PATH = require.resolve('../../dev/demo/pictures/spitfire-decals.jpg');
const PHOTO_SHAPES = [
  { width: 2048, height: 1536 },
  { width: 1536, height: 2048 },
  { width: 2048, height: 1152 },
  { width: 1152, height: 2048 },
  { width: 2048, height: 2048 },
];
const SAMPLE_SENTENCES = [
  'Sanded the wing roots and added a second coat of primer. ',
  'WARM WOOD, MOW DOWN 2048 MM. ',
  'Шлифовал столешницу, ещё остались щели. ',
  '今天打磨胡桃木桌面。',
  'صنفرت سطح الطاولة اليوم. ',
  '🎨🧶',
];

/** Returns a project with one session for each of `notes`, whose other text fields hold as much of it as they allow. */
function buildRecords(notes) {
  const truncateText = (text, maxLength) => [...text].slice(0, maxLength).join('');
  const project = buildProject({ title: truncateText(notes[0], 80) });
  const sessions = buildDailySessions(project, notes.length).map((session, index) => ({
    ...session,
    notes: notes[index],
  }));
  return {
    projects: [project],
    sessions,
    photos: sessions.flatMap((session) =>
      PHOTO_SHAPES.map((shape, order) =>
        buildPhoto(session, { ...shape, order, caption: truncateText(session.notes, 75 * order) }),
      ),
    ),
    materialUses: sessions.flatMap((session) =>
      [10, 20, 30, 120].map((length) => buildMaterialUse(session, truncateText(session.notes, length))),
    ),
    issues: sessions.map((session) => buildIssue(session, truncateText(session.notes, 500))),
  };
}

/** Prints the report. Returns the PDF, and what `inspectDocument` returns in the browser for each batch. */
async function printReport(page, records, options, inspectDocument) {
  const inspections = [];
  const services = createChromiumServices(page, async () => inspections.push(await page.evaluate(inspectDocument)));
  const report = buildTestReport(records, { getPhotoUri: () => PICTURE_PATH, ...options });
  const { files } = await createReportFiles(buildReportJob(report, services));
  return { report, pdf: await PDFDocument.load(services.files.get(files[0].uri)), inspections: inspections.flat() };
}

const findOverflowingPages = () =>
  [...document.querySelectorAll('main')]
    .filter(
      (main) =>
        main.offsetHeight > parseFloat(getComputedStyle(main).minHeight) + 2 || main.scrollWidth > main.clientWidth,
    )
    .map((main) => main.nextElementSibling.lastElementChild.textContent);

for (const regionCode of ['GB', 'US']) {
  for (const photoSize of ['small', 'medium', 'large']) {
    test(`Chromium prints the planned pages for ${photoSize} photos in region ${regionCode}`, async ({ page }) => {
      const paper = getPaperSize(regionCode);
      const notes = SAMPLE_SENTENCES.flatMap((sentence) => [sentence.repeat(2000 / sentence.length), sentence]);

      const printed = await printReport(page, buildRecords(notes), { paper, photoSize }, findOverflowingPages);

      expect(printed.inspections).toEqual([]);
      expect(printed.pdf.getPageCount()).toBe([...generatePages(printed.report)].at(-1).pageNumber);
      expect(Math.abs(printed.pdf.getPage(0).getHeight() - paper.heightPt)).toBeLessThan(1);
    });
  }
}

test('a note with markup characters is printed literally', async ({ page }) => {
  const getNoteText = () => document.querySelector('.note').innerText;

  const { inspections } = await printReport(page, buildRecords(['gap <1 mm & "square"']), {}, getNoteText);

  expect(inspections).toEqual(['gap <1 mm & "square"']);
});

test('the PDF embeds the four fonts of the app and no other', async ({ page }) => {
  const { pdf } = await printReport(page, buildRecords(['Sprayed primer']), {}, () => []);

  const objectsText = pdf.context.enumerateIndirectObjects().join();
  expect(new Set(objectsText.match(/(?<=\/FontName \/\w+\+)[\w-]+/g))).toEqual(
    new Set(['DMSans-Bold', 'DMSans-SemiBold', 'Poppins-Medium', 'Poppins-Regular']),
  );
});

appTest('the browser preview downloads the report as a PDF', async ({ page }) => {
  await loadDemoData(page);
  await openReport(page, /^1\/72 Spitfire/);

  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 120_000 }),
    pressButton(page, /^Create PDF/),
  ]);

  const pdf = await PDFDocument.load(readFileSync(await download.path()));
  expect([download.suggestedFilename(), pdf.getTitle()]).toEqual(['1-72 Spitfire.pdf', '1/72 Spitfire']);
});

import { loadDemoData, pressButton, saveRecords, test } from '../support/browser';
import { openReport } from '../support/browserReport';
import { buildPhotos, buildProject, buildSession } from '../support/builders';
import { captureScreen } from '../support/captureScreen';

async function openDemoReport(page) {
  await loadDemoData(page);
  await openReport(page, /^1\/72 Spitfire/);
}

async function createPdf(page, expectedHeading) {
  await pressButton(page, /^Create PDF/);
  await page.getByRole('heading', { name: expectedHeading }).waitFor({ timeout: 120_000 });
}

test('report options', async ({ page }) => {
  await openDemoReport(page);
  await captureScreen(page, 'report');
  await page.getByRole('radio', { name: 'Small' }).click();
  await captureScreen(page, 'report-small');
  await page.getByRole('radio', { name: 'Large' }).click();
  await page.getByRole('checkbox', { name: /photo/ }).first().click();
  await captureScreen(page, 'report-large');
  await pressButton(page, 'Select all');
  await pressButton(page, 'Select none');
  await captureScreen(page, 'report-none-selected');
  await page.evaluate(() => globalThis.benchnote.fakes.billing.setTier('lapsed'));
  await captureScreen(page, 'report-lapsed');
});

test('report progress and failure', async ({ page }) => {
  await openDemoReport(page);
  await page.evaluate(() => {
    globalThis.benchnote.stores.services.pdfPrinter.printHtml = () =>
      new Promise((_, reject) => (globalThis.rejectPrint = reject));
  });
  await createPdf(page, 'Making your report');
  await page.waitForFunction(() => globalThis.rejectPrint !== undefined);
  await captureScreen(page, 'report-progress');
  await page.evaluate(() => globalThis.rejectPrint(new Error('The PDF was not rendered')));
  await captureScreen(page, 'report-failed');
});

test('finished report', async ({ page }) => {
  await openDemoReport(page);
  await createPdf(page, 'Your report is ready');
  await captureScreen(page, 'report-ready');
});

test('report without sessions, then without photo files', async ({ page }) => {
  const project = buildProject({
    title: 'Walnut and ash writing desk with hand-cut dovetails and a hidden drawer for Anna',
  });
  const session = buildSession(project, { notes: 'Cut the tails for the drawer sides.' });
  await saveRecords(page, { projects: [project] });
  await openReport(page, /^Walnut and ash/);
  await captureScreen(page, 'report-empty');

  await saveRecords(page, { sessions: [session], photos: buildPhotos(session, 30) });
  await createPdf(page, 'Your report is ready');
  await captureScreen(page, 'report-missing-photos');

  await pressButton(page, 'Change');
  await page.evaluate(() => {
    globalThis.benchnote.stores.services.cacheFiles.getByteCount = () => 30_000_000;
  });
  await createPdf(page, 'Your report is ready');
  await page.getByRole('button', { name: /2 of 2/ }).waitFor();
  await captureScreen(page, 'report-several-files');
});

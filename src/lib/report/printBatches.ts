import { renderDocument } from './html';
import { createPageRenderer } from './pageRenderer';
import { generatePages, getPhotoFrames } from './pagination';
import type { ReportJob } from './reportJob';
import { renderFontFace } from './styleSheet';
import { MINUTE_MS } from '../../domain/time';
import type { PdfPrinter } from '../../services/ReportServices';
import { withTimeout } from '../tasks/withTimeout';

const PRINT_TIMEOUT_MS = MINUTE_MS;

/**
 * A batch ends with the page that reaches any of these limits. The print engine holds a batch's decoded photos in
 * memory, and Android's WebView loads the HTML as a base64 data URL, which it refuses above 20 MiB.
 */
const BATCH_LIMITS = { photoCount: 20, pageCount: 20, htmlLength: 6_000_000 };

interface RenderedPage {
  html: string;
  photoCount: number;
}

function isBatchFull(pages: readonly RenderedPage[]): boolean {
  return (
    pages.length >= BATCH_LIMITS.pageCount ||
    pages.reduce((sum, page) => sum + page.photoCount, 0) >= BATCH_LIMITS.photoCount ||
    pages.reduce((sum, page) => sum + page.html.length, 0) >= BATCH_LIMITS.htmlLength
  );
}

async function loadFontFaces(pdfPrinter: PdfPrinter): Promise<string> {
  const fontFaces = Object.entries(await pdfPrinter.getFontUris()).map(async ([family, uri]) =>
    renderFontFace(family, await pdfPrinter.readBase64(uri)),
  );
  return (await Promise.all(fontFaces)).join('');
}

/** A file that arrives after the timeout is still moved to `path`, where the next cleanup finds it. */
function printWithTimeout({ services, report }: ReportJob, html: string, path: string): Promise<void> {
  const printTask = services.pdfPrinter
    .printHtml(html, report.paper)
    .then((uri) => services.cacheFiles.moveFile(uri, path));
  return withTimeout(printTask, PRINT_TIMEOUT_MS, 'printHtml');
}

/** Prints the report as a series of small PDFs of whole pages in `cacheFiles`, one print call at a time. */
export async function printBatches(job: ReportJob): Promise<{ batchPaths: string[]; missingPhotoCount: number }> {
  const { report, services } = job;
  const fontFaces = await loadFontFaces(services.pdfPrinter);
  const renderer = createPageRenderer(job);
  const batchPaths: string[] = [];
  const pendingPages: RenderedPage[] = [{ html: await renderer.renderCoverPage(), photoCount: 1 }];

  async function printPendingPages(): Promise<void> {
    job.signal.throwIfAborted();
    const renderedPages = pendingPages.splice(0).map((page) => page.html);
    // The extension differs from that of the output files, so that no project title gives the same path.
    const path = `${job.directory}/${batchPaths.length}.batch`;
    await printWithTimeout(job, renderDocument(report, fontFaces, renderedPages), path);
    batchPaths.push(path);
  }

  for (const page of generatePages(report)) {
    if (isBatchFull(pendingPages)) await printPendingPages();
    pendingPages.push({ html: await renderer.renderContentPage(page), photoCount: getPhotoFrames(page).length });
  }
  await printPendingPages();
  return { batchPaths, missingPhotoCount: renderer.getMissingPhotoCount() };
}

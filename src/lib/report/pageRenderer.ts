import { buildCover } from './cover';
import { renderCover, renderPage } from './html';
import { getPhotoFrames, type Page } from './pagination';
import type { PhotoFrame } from './photoRows';
import type { ReportJob } from './reportJob';
import { formatInteger } from '../../domain/text';
import { isDiskFullError } from '../storage/isDiskFullError';

/** 216 pixels to the inch. */
const PIXELS_PER_POINT = 3;

/** Returns the photo at print size as base64 JPEG data, or `null` if its file is absent or cannot be decoded. */
async function encodePhoto(job: ReportJob, { photo, widthPt, heightPt }: PhotoFrame): Promise<string | null> {
  job.signal.throwIfAborted();
  const { cacheFiles, imageEncoder, pdfPrinter } = job.services;
  const sourceUri = job.report.getPhotoUri(photo.id);
  if (sourceUri === null) return null;

  const scale = PIXELS_PER_POINT * Math.max(widthPt / photo.width, heightPt / photo.height);
  const maxEdgePx = Math.ceil(Math.min(1, scale) * Math.max(photo.width, photo.height));
  const image = await imageEncoder.encodeJpeg(sourceUri, maxEdgePx).catch((error: unknown) => {
    if (isDiskFullError(error)) throw error;
    return null;
  });
  if (image === null) return null;

  const path = `${job.directory}/${photo.id}.jpg`;
  await cacheFiles.moveFile(image.uri, path);
  const base64 = await pdfPrinter.readBase64(cacheFiles.getUri(path));
  await cacheFiles.removeFile(path);
  return base64;
}

/** Renders pages to HTML with their photos embedded, encoding one photo at a time, and reports the progress. */
export function createPageRenderer(job: ReportJob) {
  const { report } = job;
  let startedPhotoCount = 0;
  let missingPhotoCount = 0;

  function notifyProgress({ startedSessionCount }: Page): void {
    const { photoCount, entries } = report;
    const label =
      startedPhotoCount === 0
        ? `Session ${formatInteger(startedSessionCount)} of ${formatInteger(entries.length)}`
        : `Photo ${formatInteger(startedPhotoCount)} of ${formatInteger(photoCount)}`;
    job.reportProgress({ label, fraction: (startedPhotoCount + startedSessionCount) / (photoCount + entries.length) });
  }

  async function renderCoverPage(): Promise<string> {
    const cover = buildCover(report);
    return renderCover(report, cover, cover.photoFrame === null ? null : await encodePhoto(job, cover.photoFrame));
  }

  async function renderContentPage(page: Page): Promise<string> {
    const photoData = new Map<string, string>();
    for (const frame of getPhotoFrames(page)) {
      startedPhotoCount++;
      notifyProgress(page);
      const base64 = await encodePhoto(job, frame);
      if (base64 === null) missingPhotoCount++;
      else photoData.set(frame.photo.id, base64);
    }
    notifyProgress(page);
    return renderPage(report, page, photoData);
  }

  return { renderCoverPage, renderContentPage, getMissingPhotoCount: () => missingPhotoCount };
}

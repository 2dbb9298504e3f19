import { getFontUris } from '../../src/platform/report/getFontUris';
import type { PaperSize, ReportServices } from '../../src/services/ReportServices';

const PIXELS_PER_POINT = 2.5;
const JPEG_QUALITY = 0.85;

async function readBase64(uri: string): Promise<string> {
  const { encodeToBase64 } = await import('@cantoo/pdf-lib');
  return encodeToBase64(new Uint8Array(await (await fetch(uri)).arrayBuffer()));
}

/** Draws `elements` on one sheet through an SVG image. Returns a JPEG data URI. */
async function rasterizePage(elements: Element[], { widthPt, heightPt }: PaperSize): Promise<string> {
  const markup = elements.map((element) => new XMLSerializer().serializeToString(element)).join('');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${widthPt}pt" height="${heightPt}pt">
    <rect width="100%" height="100%" fill="white"/>
    <foreignObject width="100%" height="100%">${markup}</foreignObject>
  </svg>`;
  const image = Object.assign(new Image(), { src: `data:image/svg+xml,${encodeURIComponent(svg)}` });
  await image.decode();

  const size = { width: widthPt * PIXELS_PER_POINT, height: heightPt * PIXELS_PER_POINT };
  const canvas = Object.assign(document.createElement('canvas'), size);
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
}

async function printHtml(html: string, paper: PaperSize): Promise<string> {
  const { PDFDocument } = await import('@cantoo/pdf-lib');
  const source = new DOMParser().parseFromString(html, 'text/html');
  const output = await PDFDocument.create();
  for (const page of source.querySelectorAll('.page')) {
    const image = await output.embedJpg(await rasterizePage([...source.querySelectorAll('style'), page], paper));
    output.addPage([paper.widthPt, paper.heightPt]).drawImage(image, { width: paper.widthPt, height: paper.heightPt });
  }
  return URL.createObjectURL(new Blob([new Uint8Array(await output.save())]));
}

/** A web page cannot print to a file, so this printer makes a PDF with one picture for each page. */
export function createBrowserReportServices(): ReportServices {
  return { pdfPrinter: { getFontUris, readBase64, printHtml } };
}

import type { PaperSize } from '../../src/services/ReportServices';

/** Returns a PDF with one empty page for each page of `html`. Each page holds the bytes of its images, undecoded. */
export async function createStandInPdf(html: string, { widthPt, heightPt }: PaperSize): Promise<Uint8Array> {
  const { PDFDocument } = await import('@cantoo/pdf-lib');
  const pdf = await PDFDocument.create();
  for (const pageHtml of html.split('<section ').slice(1)) {
    const page = pdf.addPage([widthPt, heightPt]);
    for (const [, base64 = ''] of pageHtml.matchAll(/"data:image\/jpeg;base64,([^"]*)"/g)) {
      const image = pdf.context.stream(Buffer.from(base64, 'base64'), { Subtype: 'Image' });
      page.node.newXObject('Image', pdf.context.register(image));
    }
  }
  return pdf.save({ useObjectStreams: false, objectsPerTick: Infinity });
}

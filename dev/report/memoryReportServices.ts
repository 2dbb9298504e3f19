import { randomUUID } from 'node:crypto';

import { createStandInPdf } from './createStandInPdf';
import type { PdfPrinter } from '../../src/services/ReportServices';
import { readMemoryFile } from '../fakes/memoryFileStore';

/** `files` is the device's disk, by URI. `printedDocuments` records the HTML of each print call. */
export function createMemoryReportServices(files: Map<string, Uint8Array>) {
  const printedDocuments: string[] = [];
  const pdfPrinter: PdfPrinter = {
    getFontUris: async () => ({}),
    readBase64: async (uri) => Buffer.from(readMemoryFile(files, uri)).toString('base64'),
    async printHtml(html, paper) {
      printedDocuments.push(html);
      const uri = `file:///cache/Print/${randomUUID()}.pdf`;
      files.set(uri, await createStandInPdf(html, paper));
      return uri;
    },
  };
  return { pdfPrinter: { ...pdfPrinter, printedDocuments } };
}

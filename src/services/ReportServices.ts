/** In points: 72 to the inch. */
export interface PaperSize {
  widthPt: number;
  heightPt: number;
}

export interface PdfPrinter {
  /** Returns the URIs of the app's font files, by family name. */
  getFontUris(): Promise<Record<string, string>>;
  /** Returns the contents of the file at `uri`, for a data URI. */
  readBase64(uri: string): Promise<string>;
  /**
   * Prints without margins and returns the URI of a temporary file, which the caller moves or removes.
   * `html` can load data URIs only. The promise may never settle.
   */
  printHtml(html: string, paper: PaperSize): Promise<string>;
}

export interface ReportServices {
  pdfPrinter: PdfPrinter;
}

import type { PaperSize } from '../../services/ReportServices';

const A4: PaperSize = { widthPt: 595, heightPt: 842 };
const LETTER: PaperSize = { widthPt: 612, heightPt: 792 };

/** The territories for which Unicode CLDR lists US Letter. */
const LETTER_REGION_CODES = ['BZ', 'CA', 'CL', 'CO', 'CR', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE'];

export function getPaperSize(regionCode: string | null): PaperSize {
  return regionCode !== null && LETTER_REGION_CODES.includes(regionCode) ? LETTER : A4;
}

/** The lengths that pagination, the style sheet and the preview share. */
export const LENGTHS_PT = {
  pageMargin: 48,
  /** Holds the footer. */
  bottomMargin: 64,
  sectionGap: 26,
  headingHeight: 30,
  blockGap: 10,
  lineGap: 5,
  photoGap: 8,
  chipPaddingX: 9,
  chipPaddingY: 3,
  issueBadgeWidth: 76,
  tableRowPadding: 6,
  tableColumnWidth: 110,
};

export interface TextStyle {
  fontSizePt: number;
  lineHeightPt: number;
}

export const TEXT_STYLES = {
  heading: { fontSizePt: 17, lineHeightPt: 22 },
  body: { fontSizePt: 10, lineHeightPt: 16 },
  small: { fontSizePt: 8.5, lineHeightPt: 13 },
} satisfies Record<string, TextStyle>;

export const getContentWidthPt = (paper: PaperSize) => paper.widthPt - 2 * LENGTHS_PT.pageMargin;

export const getContentHeightPt = (paper: PaperSize) =>
  paper.heightPt - LENGTHS_PT.pageMargin - LENGTHS_PT.bottomMargin;

import type { MaterialTotal } from './materialTotals';
import { packGroups } from './packGroups';
import { LENGTHS_PT, TEXT_STYLES } from './pageMetrics';
import type { PhotoRow } from './photoRows';
import { estimateTextHeightPt, estimateTextWidthPt, wrapText } from './textMetrics';
import { splitIntoChunks } from '../../domain/collections';
import { splitNotes } from '../../domain/notes';
import type { Issue } from '../../domain/records';

const { sectionGap, headingHeight, blockGap, lineGap, chipPaddingX, chipPaddingY } = LENGTHS_PT;
const { body, small } = TEXT_STYLES;

/** A longer note is split, so that every block fits on a page. */
const MAX_NOTE_LINE_COUNT = 32;

export interface Heading {
  title: string;
  detail: string;
  /** Shown at the end of the line. */
  total: string;
}

type BlockContent =
  | ({ type: 'heading' } & Heading)
  | { type: 'note'; text: string }
  | { type: 'materials'; labels: string[] }
  | { type: 'issue'; issue: Issue }
  | ({ type: 'photos' } & PhotoRow)
  | ({ type: 'materialTotal' } & MaterialTotal);

/** The unit of pagination: a block is never split across pages. `heightPt` is an upper estimate. */
export type Block = BlockContent & { marginTopPt: number; heightPt: number };

export function buildHeadingBlock(heading: Heading): Block {
  return { type: 'heading', ...heading, marginTopPt: sectionGap, heightPt: headingHeight };
}

/** The margin between blocks of one type is smaller than the margin before the first of them. */
const getListMarginPt = (index: number) => (index === 0 ? blockGap : lineGap);

export function buildNoteBlocks(notes: string, widthPt: number): Block[] {
  return splitNotes(notes)
    .flatMap((note) => splitIntoChunks(wrapText(note, body, widthPt), MAX_NOTE_LINE_COUNT))
    .map((lines, index) => ({
      type: 'note',
      text: lines.join(''),
      marginTopPt: getListMarginPt(index),
      heightPt: lines.length * body.lineHeightPt,
    }));
}

/** Returns one block for each row of chips. */
export function buildMaterialBlocks(labels: readonly string[], widthPt: number): Block[] {
  const getRowWidthPt = (row: string[]) =>
    row.reduce((sum, label) => sum + estimateTextWidthPt(label, small) + 2 * chipPaddingX + lineGap, 0);
  const getChipHeightPt = (label: string) =>
    estimateTextHeightPt(label, small, widthPt - 2 * chipPaddingX) + 2 * chipPaddingY;

  const rows = packGroups(labels, (row) => getRowWidthPt(row) <= widthPt);
  return rows.map((row, index) => ({
    type: 'materials',
    labels: row,
    marginTopPt: getListMarginPt(index),
    heightPt: Math.max(...row.map(getChipHeightPt)),
  }));
}

export function buildIssueBlocks(issues: readonly Issue[], widthPt: number): Block[] {
  const textWidthPt = widthPt - LENGTHS_PT.issueBadgeWidth - blockGap;
  return issues.map((issue, index) => ({
    type: 'issue',
    issue,
    marginTopPt: getListMarginPt(index),
    heightPt: estimateTextHeightPt(issue.text, body, textWidthPt) + chipPaddingY,
  }));
}

export function buildPhotoBlock(row: PhotoRow): Block {
  return { type: 'photos', ...row, marginTopPt: blockGap, heightPt: row.photoHeightPt + row.captionHeightPt };
}

export function buildMaterialTotalBlock(total: MaterialTotal, widthPt: number): Block {
  const { tableColumnWidth, tableRowPadding } = LENGTHS_PT;
  const textHeightPt = Math.max(
    estimateTextHeightPt(total.name, body, widthPt - 2 * tableColumnWidth),
    estimateTextHeightPt(total.amount, body, tableColumnWidth),
  );
  return { type: 'materialTotal', ...total, marginTopPt: 0, heightPt: textHeightPt + 2 * tableRowPadding };
}

import { buildHeadingBlock, type Block } from './blocks';
import { getContentHeightPt, LENGTHS_PT } from './pageMetrics';
import { PHOTO_SIZE_RULES, type PhotoFrame } from './photoRows';
import type { Report } from './report';
import { generateSections } from './sections';

/** A page that is at least this full ends early to keep a session's text with its first photos. */
const MIN_FILL_RATIO = 0.5;

export interface Page {
  /** The cover is page 1. */
  pageNumber: number;
  /** The first block is a heading. */
  blocks: Block[];
  /** The number of sessions that start on this page or an earlier one. */
  startedSessionCount: number;
}

/** Excludes the margin of the first heading, which is dropped at the top of a page. */
function getHeightPt(blocks: readonly Block[]): number {
  return blocks.reduce((sum, block) => sum + block.marginTopPt + block.heightPt, -LENGTHS_PT.sectionGap);
}

/** Returns the factor, at most 1, by which the photos must shrink for `blocks` to fit. It is negative if none does. */
function getPhotoScale(blocks: readonly Block[], maxHeightPt: number): number {
  const overflowPt = getHeightPt(blocks) - maxHeightPt;
  const photoHeightPt = blocks.reduce((sum, block) => sum + (block.type === 'photos' ? block.photoHeightPt : 0), 0);
  return overflowPt <= 0 ? 1 : 1 - overflowPt / photoHeightPt;
}

function fitBlocks(blocks: readonly Block[], maxHeightPt: number): Block[] {
  const scale = getPhotoScale(blocks, maxHeightPt);
  return blocks.map((block, index) => {
    if (index === 0) return { ...block, marginTopPt: 0 };
    if (block.type !== 'photos') return block;
    const photoHeightPt = block.photoHeightPt * scale;
    const frames = block.frames.map((frame) => ({ ...frame, widthPt: frame.widthPt * scale, heightPt: photoHeightPt }));
    return { ...block, frames, photoHeightPt, heightPt: photoHeightPt + block.captionHeightPt };
  });
}

/** Returns the blocks up to and including the first row of photos, or all if there is none. */
function getLeadingBlocks(blocks: readonly Block[]): readonly Block[] {
  const photoIndex = blocks.findIndex((block) => block.type === 'photos');
  return photoIndex === -1 ? blocks : blocks.slice(0, photoIndex + 1);
}

/**
 * Yields the pages after the cover, laying out each on demand. Page breaks are decided here and not by the print
 * engine, so that they are the same on both platforms and a print batch can end after any page.
 */
export function* generatePages(report: Report): Generator<Page> {
  const maxHeightPt = getContentHeightPt(report.paper);
  const { minScale } = PHOTO_SIZE_RULES[report.photoSize];
  let pageNumber = 1;
  let sectionCount = 0;
  let pageBlocks: Block[] = [];

  const canFit = (blocks: readonly Block[]) => getPhotoScale(blocks, maxHeightPt) >= minScale;

  function finishPage(): Page {
    const blocks = fitBlocks(pageBlocks, maxHeightPt);
    pageBlocks = [];
    pageNumber++;
    return { pageNumber, blocks, startedSessionCount: Math.min(sectionCount, report.entries.length) };
  }

  for (const { heading, blocks } of generateSections(report)) {
    const headingBlock = buildHeadingBlock(heading);
    const inseparableBlocks = [headingBlock, ...blocks.slice(0, 1)];
    const leadingBlocks = [headingBlock, ...getLeadingBlocks(blocks)];
    const canEndEarly = getHeightPt(pageBlocks) >= MIN_FILL_RATIO * maxHeightPt && canFit(leadingBlocks);
    const keptBlocks = canEndEarly ? leadingBlocks : inseparableBlocks;
    if (pageBlocks.length > 0 && !canFit([...pageBlocks, ...keptBlocks])) yield finishPage();

    sectionCount++;
    pageBlocks.push(...inseparableBlocks);
    for (const block of blocks.slice(1)) {
      if (!canFit([...pageBlocks, block])) {
        yield finishPage();
        pageBlocks.push(buildHeadingBlock({ title: heading.title, detail: 'continued', total: '' }));
      }
      pageBlocks.push(block);
    }
  }
  if (pageBlocks.length > 0) yield finishPage();
}

export function getPhotoFrames(page: Page): PhotoFrame[] {
  return page.blocks.flatMap((block) => (block.type === 'photos' ? block.frames : []));
}

/** Returns a page that shows the photo size: the first with photos, laid out from the first session that has any. */
export function getSamplePage(report: Report): Page | undefined {
  const startIndex = report.entries.findIndex(({ photos }) => photos.length > 0);
  for (const page of generatePages({ ...report, entries: report.entries.slice(Math.max(0, startIndex)) })) {
    if (report.photoCount === 0 || getPhotoFrames(page).length > 0) return page;
  }
  return undefined;
}

import {
  buildIssueBlocks,
  buildMaterialBlocks,
  buildMaterialTotalBlock,
  buildNoteBlocks,
  buildPhotoBlock,
  type Block,
  type Heading,
} from './blocks';
import { getMaterialTotals } from './materialTotals';
import { getContentWidthPt } from './pageMetrics';
import { buildPhotoRows } from './photoRows';
import type { Report, ReportEntry } from './report';
import { formatDuration } from '../../domain/duration';
import { formatMaterial } from '../../domain/materials';
import { formatCount } from '../../domain/text';
import { getLocalStartTime } from '../../domain/time';

interface Section {
  heading: Heading;
  blocks: Block[];
}

function buildSessionSection(report: Report, entry: ReportEntry): Section {
  const { session, sessionNumber, photos, materialUses, issues } = entry;
  const { formatWeekday, formatFullDate, formatTime } = report.dateFormatter;
  const widthPt = getContentWidthPt(report.paper);
  const startTime = getLocalStartTime(session);
  const blocks = [
    ...buildNoteBlocks(session.notes, widthPt),
    ...buildMaterialBlocks(materialUses.map(formatMaterial), widthPt),
    ...buildIssueBlocks(issues, widthPt),
    ...buildPhotoRows(photos, report.photoSize, widthPt).map(buildPhotoBlock),
  ];
  return {
    heading: {
      title: `Session ${sessionNumber}`,
      detail: `${formatWeekday(startTime)} ${formatFullDate(startTime)} · ${formatTime(startTime)}`,
      total: session.durationSec === 0 ? '' : formatDuration(session.durationSec),
    },
    blocks: blocks.length > 0 ? blocks : buildNoteBlocks('No notes or photos.', widthPt),
  };
}

/** Yields one section for each session, then the materials summary if any material was used. */
export function* generateSections(report: Report): Generator<Section> {
  for (const entry of report.entries) yield buildSessionSection(report, entry);

  const totals = getMaterialTotals(report.entries.flatMap((entry) => entry.materialUses));
  if (totals.length === 0) return;
  yield {
    heading: { title: 'Materials summary', detail: '', total: formatCount(totals.length, 'material') },
    blocks: totals.map((total) => buildMaterialTotalBlock(total, getContentWidthPt(report.paper))),
  };
}

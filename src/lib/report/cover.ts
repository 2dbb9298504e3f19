import { getContentWidthPt, LENGTHS_PT, type TextStyle } from './pageMetrics';
import type { PhotoFrame } from './photoRows';
import type { Report, ReportEntry } from './report';
import { estimateTextHeightPt } from './textMetrics';
import { formatDuration } from '../../domain/duration';
import { getTotalDurationSec } from '../../domain/projects';
import { formatInteger } from '../../domain/text';
import { getLocalStartTime } from '../../domain/time';

const LARGE_TITLE: TextStyle = { fontSizePt: 42, lineHeightPt: 48 };
const SMALL_TITLE: TextStyle = { fontSizePt: 27, lineHeightPt: 34 };
/** Everything beneath the panel except the title: category, dates, totals and margins. */
const DETAILS_HEIGHT_PT = 260;
const GRID_SPACING_PT = 35;

export interface Cover {
  titleStyle: TextStyle;
  /** The height of the full-width panel at the top. */
  panelHeightPt: number;
  /** SVG path data for the grid of a cutting mat, which shows wherever no photo covers the panel. */
  gridPath: string;
  /** Centered in the panel. */
  photoFrame: PhotoFrame | null;
  dateRange: string;
  totals: { value: string; label: string }[];
}

/** Returns "27 May 2026 to 4 Jan 2027", or one date if the first and last sessions share it. */
function formatDateRange({ entries, dateFormatter }: Report): string {
  const formatEntryDate = (entry: ReportEntry | undefined) =>
    entry === undefined ? '' : dateFormatter.formatFullDate(getLocalStartTime(entry.session));
  const firstDate = formatEntryDate(entries[0]);
  const lastDate = formatEntryDate(entries.at(-1));
  return firstDate === lastDate ? firstDate : `${firstDate} to ${lastDate}`;
}

/** Omits the totals that are zero. */
function getTotals({ entries, photoCount }: Report): Cover['totals'] {
  const durationSec = getTotalDurationSec(entries.map(({ session }) => session));
  const getCountTotal = (count: number, noun: string) =>
    count === 0 ? [] : [{ value: formatInteger(count), label: count === 1 ? noun : `${noun}s` }];
  return [
    ...(durationSec === 0 ? [] : [{ value: formatDuration(durationSec), label: 'at the bench' }]),
    ...getCountTotal(entries.length, 'session'),
    ...getCountTotal(photoCount, 'photo'),
  ];
}

/** A landscape or square photo fills the panel. A portrait photo is shown whole, because filling would crop too much. */
function getPhotoFrame({ coverPhoto: photo, paper }: Report, panelHeightPt: number): PhotoFrame | null {
  if (photo === null) return null;
  if (photo.width >= photo.height) return { photo, widthPt: paper.widthPt, heightPt: panelHeightPt };
  const heightPt = panelHeightPt - LENGTHS_PT.pageMargin;
  return { photo, widthPt: (heightPt * photo.width) / photo.height, heightPt };
}

function getGridPath(widthPt: number, heightPt: number): string {
  return Array.from({ length: Math.ceil(widthPt / GRID_SPACING_PT) }, (_, index) => {
    const offsetPt = (index + 0.5) * GRID_SPACING_PT;
    return `M${offsetPt} 0v${heightPt}M0 ${offsetPt}h${widthPt}`;
  }).join('');
}

export function buildCover(report: Report): Cover {
  const { project, paper } = report;
  const getTitleHeightPt = (style: TextStyle) => estimateTextHeightPt(project.title, style, getContentWidthPt(paper));
  const titleStyle = getTitleHeightPt(LARGE_TITLE) <= 2 * LARGE_TITLE.lineHeightPt ? LARGE_TITLE : SMALL_TITLE;
  const panelHeightPt = paper.heightPt - DETAILS_HEIGHT_PT - getTitleHeightPt(titleStyle);
  return {
    titleStyle,
    panelHeightPt,
    gridPath: getGridPath(paper.widthPt, panelHeightPt),
    photoFrame: getPhotoFrame(report, panelHeightPt),
    dateRange: formatDateRange(report),
    totals: getTotals(report),
  };
}

import { packGroups } from './packGroups';
import { LENGTHS_PT, TEXT_STYLES } from './pageMetrics';
import { estimateTextHeightPt } from './textMetrics';
import type { Photo } from '../../domain/records';

export type PhotoSize = 'small' | 'medium' | 'large';

interface PhotoSizeRule {
  /** A row takes another photo while the mean area of its photos is at least this edge squared. */
  minMeanEdgePt: number;
  /** A row that would be taller at full width takes `partialRowHeightPt` instead. */
  maxRowHeightPt: number;
  partialRowHeightPt: number;
  /** The factor by which the photos of a page may shrink, so that one more block fits. */
  minScale: number;
  isCentered: boolean;
}

/** Landscape photos come three, two and one to a row. */
export const PHOTO_SIZE_RULES: Record<PhotoSize, PhotoSizeRule> = {
  small: { minMeanEdgePt: 118, maxRowHeightPt: 165, partialRowHeightPt: 122, minScale: 0.92, isCentered: false },
  medium: { minMeanEdgePt: 163, maxRowHeightPt: 256, partialRowHeightPt: 186, minScale: 0.92, isCentered: false },
  large: { minMeanEdgePt: 274, maxRowHeightPt: 400, partialRowHeightPt: 400, minScale: 0.72, isCentered: true },
};

/** A photo outside this range is letterboxed in its frame. */
const MIN_ASPECT_RATIO = 0.4;
const MAX_ASPECT_RATIO = 6;
const MAX_SHARED_CAPTION_HEIGHT_PT = 8 * TEXT_STYLES.small.lineHeightPt;
const MIN_SINGLE_CAPTION_WIDTH_PT = 240;

export interface PhotoFrame {
  photo: Photo;
  widthPt: number;
  heightPt: number;
}

export interface PhotoRow {
  frames: PhotoFrame[];
  photoHeightPt: number;
  /** The caption of a narrow photo that is alone in its row is wider than the photo. */
  minCaptionWidthPt: number;
  captionHeightPt: number;
  isCentered: boolean;
}

const getAspectRatio = ({ width, height }: Photo) =>
  Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, width / height));

const sumAspectRatios = (photos: readonly Photo[]) => photos.reduce((sum, photo) => sum + getAspectRatio(photo), 0);

/** Returns the height at which `photos`, side by side, span `rowWidthPt`. */
function getJustifiedHeightPt(photos: readonly Photo[], rowWidthPt: number): number {
  return (rowWidthPt - (photos.length - 1) * LENGTHS_PT.photoGap) / sumAspectRatios(photos);
}

function buildRow(photos: readonly Photo[], rule: PhotoSizeRule, rowWidthPt: number): PhotoRow {
  const justifiedHeightPt = getJustifiedHeightPt(photos, rowWidthPt);
  const heightPt = justifiedHeightPt <= rule.maxRowHeightPt ? justifiedHeightPt : rule.partialRowHeightPt;
  const frames = photos.map((photo) => ({ photo, widthPt: heightPt * getAspectRatio(photo), heightPt }));
  const minCaptionWidthPt = photos.length === 1 ? MIN_SINGLE_CAPTION_WIDTH_PT : 0;
  const captionHeightsPt = frames.map(({ photo, widthPt }) => {
    if (!photo.caption) return 0;
    const captionWidthPt = Math.max(minCaptionWidthPt, widthPt * rule.minScale);
    return LENGTHS_PT.lineGap + estimateTextHeightPt(photo.caption, TEXT_STYLES.small, captionWidthPt);
  });
  const captionHeightPt = Math.max(...captionHeightsPt);
  return { frames, photoHeightPt: heightPt, minCaptionWidthPt, captionHeightPt, isCentered: rule.isCentered };
}

function canShareRow(photos: readonly Photo[], rule: PhotoSizeRule, rowWidthPt: number): boolean {
  const meanArea = (getJustifiedHeightPt(photos, rowWidthPt) ** 2 * sumAspectRatios(photos)) / photos.length;
  return (
    meanArea >= rule.minMeanEdgePt ** 2 &&
    buildRow(photos, rule, rowWidthPt).captionHeightPt <= MAX_SHARED_CAPTION_HEIGHT_PT
  );
}

/** Arranges `photos`, in order and uncropped, in rows whose photos have equal heights. */
export function buildPhotoRows(photos: readonly Photo[], photoSize: PhotoSize, rowWidthPt: number): PhotoRow[] {
  const rule = PHOTO_SIZE_RULES[photoSize];
  const groups = packGroups(photos, (group) => canShareRow(group, rule, rowWidthPt));
  return groups.map((group) => buildRow(group, rule, rowWidthPt));
}

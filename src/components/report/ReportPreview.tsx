import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { PreviewCover } from './PreviewCover';
import { PreviewPage } from './PreviewPage';
import { FLOATING_SHADOW } from '../../constants/colors';
import { GUTTER } from '../../constants/layout';
import type { Report } from '../../lib/report/report';
import { Illustration } from '../illustrations/Illustration';
import { Text } from '../ui/Text';

const PANEL_PADDING = 16;
const PAGE_GAP = 12;
const MAX_PAGE_WIDTH = 220;

/** The cover and a sample page in miniature. It is memoized because its parents render at each step of progress. */
export const ReportPreview = memo(function ReportPreview({ report }: { report: Report }) {
  const windowWidth = useWindowDimensions().width;
  const width = Math.min(MAX_PAGE_WIDTH, (windowWidth - PAGE_GAP) / 2 - GUTTER - PANEL_PADDING);
  const scale = width / report.paper.widthPt;
  const height = report.paper.heightPt * scale;
  const panelClass = 'items-center justify-center rounded-feature bg-accent-tint';
  const minHeight = height + 2 * PANEL_PADDING;

  if (report.entries.length === 0) {
    return (
      <View className={`gap-1 p-4 ${panelClass}`} style={{ minHeight }}>
        <Illustration name="report" width={width} />
        <Text role="heading" variant="heading" className="pt-1 text-center">
          No sessions selected
        </Text>
        <Text variant="meta" color="secondary" className="text-center">
          Tick at least one to make a report.
        </Text>
      </View>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`Preview of the cover and a page, with ${report.photoSize} photos`}
      className={`flex-row ${panelClass}`}
      style={{ minHeight, gap: PAGE_GAP }}
    >
      {[PreviewCover, PreviewPage].map((PageContent, index) => (
        <View
          key={index}
          aria-hidden
          className="overflow-hidden rounded-md bg-on-primary"
          style={[FLOATING_SHADOW, { width, height }]}
        >
          <PageContent report={report} scale={scale} />
        </View>
      ))}
    </View>
  );
});

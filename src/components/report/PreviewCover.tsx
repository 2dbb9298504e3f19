import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { PreviewPhoto } from './PreviewPhoto';
import { PreviewText } from './PreviewText';
import { LIGHT_COLORS } from '../../constants/colors';
import { buildCover } from '../../lib/report/cover';
import { LENGTHS_PT, TEXT_STYLES } from '../../lib/report/pageMetrics';
import type { Report } from '../../lib/report/report';
import { GradientFill } from '../ui/GradientFill';

/** Larger than in print, so that it is legible in miniature. */
const DETAIL_STYLE = { fontSizePt: 22, lineHeightPt: 34 };

export function PreviewCover({ report, scale }: { report: Report; scale: number }) {
  const { panelHeightPt, gridPath, photoFrame, titleStyle, dateRange, totals } = buildCover(report);

  return (
    <>
      <View className="items-center justify-center" style={{ height: panelHeightPt * scale }}>
        <GradientFill />
        <View className="absolute inset-0">
          <Svg width="100%" height="100%" viewBox={`0 0 ${report.paper.widthPt} ${panelHeightPt}`}>
            <Path d={gridPath} stroke={LIGHT_COLORS['on-primary']} strokeOpacity={0.16} strokeWidth={2} />
          </Svg>
        </View>
        {photoFrame && <PreviewPhoto frame={photoFrame} scale={scale} />}
      </View>
      <View className="flex-1 items-center justify-center" style={{ paddingHorizontal: LENGTHS_PT.pageMargin * scale }}>
        <PreviewText variant="largeTitle" textStyle={titleStyle} scale={scale} className="text-center">
          {report.project.title}
        </PreviewText>
        <PreviewText color="secondary" textStyle={DETAIL_STYLE} scale={scale} className="pb-2 pt-0.5 text-center">
          {dateRange}
        </PreviewText>
        <View className="flex-row gap-2.5">
          {totals.map(({ value, label }) => (
            <View key={label} className="items-center">
              <PreviewText variant="heading" color="accent" textStyle={DETAIL_STYLE} scale={scale}>
                {value}
              </PreviewText>
              <PreviewText color="muted" textStyle={TEXT_STYLES.heading} scale={scale}>
                {label}
              </PreviewText>
            </View>
          ))}
        </View>
      </View>
    </>
  );
}

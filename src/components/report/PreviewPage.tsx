import { View } from 'react-native';

import { PreviewPhoto } from './PreviewPhoto';
import { PreviewText } from './PreviewText';
import type { Block } from '../../lib/report/blocks';
import { LENGTHS_PT, TEXT_STYLES } from '../../lib/report/pageMetrics';
import { getSamplePage } from '../../lib/report/pagination';
import type { Report } from '../../lib/report/report';

function PreviewBlock({ block, scale }: { block: Block; scale: number }) {
  const bodyProps = { textStyle: TEXT_STYLES.body, scale };
  switch (block.type) {
    case 'heading':
      return (
        <View className="flex-1 border-b-[0.5px] border-primary">
          <PreviewText variant="largeTitle" textStyle={TEXT_STYLES.heading} scale={scale}>
            {block.title}
          </PreviewText>
        </View>
      );
    case 'note':
      return <PreviewText {...bodyProps}>{block.text}</PreviewText>;
    case 'materials':
      return (
        <PreviewText color="material" {...bodyProps}>
          {block.labels.join('    ')}
        </PreviewText>
      );
    case 'issue':
      return (
        <PreviewText color="issue" {...bodyProps}>
          {block.issue.text}
        </PreviewText>
      );
    case 'materialTotal':
      return <PreviewText {...bodyProps}>{block.name}</PreviewText>;
    case 'photos':
      return (
        <View
          className={`flex-row ${block.isCentered ? 'justify-center' : ''}`}
          style={{ gap: LENGTHS_PT.photoGap * scale }}
        >
          {block.frames.map((frame) => (
            <PreviewPhoto key={frame.photo.id} frame={frame} scale={scale} />
          ))}
        </View>
      );
  }
}

export function PreviewPage({ report, scale }: { report: Report; scale: number }) {
  return (
    <View style={{ padding: LENGTHS_PT.pageMargin * scale }}>
      {getSamplePage(report)?.blocks.map((block, index) => (
        <View key={index} style={{ marginTop: block.marginTopPt * scale, height: block.heightPt * scale }}>
          <PreviewBlock block={block} scale={scale} />
        </View>
      ))}
    </View>
  );
}

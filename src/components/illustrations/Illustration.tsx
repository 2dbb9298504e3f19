import { memo } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { BackupDrawing } from './drawings/BackupDrawing';
import { ErrorDrawing } from './drawings/ErrorDrawing';
import { JournalDrawing } from './drawings/JournalDrawing';
import { NoResultsDrawing } from './drawings/NoResultsDrawing';
import { PhotosDrawing } from './drawings/PhotosDrawing';
import { ReportDrawing } from './drawings/ReportDrawing';
import { SearchDrawing } from './drawings/SearchDrawing';
import { SyncDrawing } from './drawings/SyncDrawing';
import { TimelineDrawing } from './drawings/TimelineDrawing';
import { VoiceDrawing } from './drawings/VoiceDrawing';
import { CuttingMat } from './parts/CuttingMat';

const VIEW_BOX_WIDTH = 240;
const VIEW_BOX_HEIGHT = 190;

const DRAWINGS = {
  journal: JournalDrawing,
  timeline: TimelineDrawing,
  photos: PhotosDrawing,
  search: SearchDrawing,
  noResults: NoResultsDrawing,
  error: ErrorDrawing,
  sync: SyncDrawing,
  backup: BackupDrawing,
  report: ReportDrawing,
  voice: VoiceDrawing,
};

export type IllustrationName = keyof typeof DRAWINGS;

/** A decorative drawing for empty, error and introductory states. Hidden from screen readers. */
export const Illustration = memo(function Illustration({
  name,
  width = VIEW_BOX_WIDTH,
}: {
  name: IllustrationName;
  width?: number;
}) {
  const Drawing = DRAWINGS[name];
  const height = (width * VIEW_BOX_HEIGHT) / VIEW_BOX_WIDTH;

  return (
    <View aria-hidden>
      <Svg width={width} height={height} viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}>
        <CuttingMat />
        <Drawing />
      </Svg>
    </View>
  );
});

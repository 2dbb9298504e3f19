import { View } from 'react-native';
import { useStore } from 'zustand';

import { MAX_LEVEL_COUNT, type VoiceRecorderStore } from '../../store/voiceRecorderStore';

const TRAILING_DOT_COUNT = 7;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 64;

export function LevelMeter({ recorder }: { recorder: VoiceRecorderStore }) {
  const levels = useStore(recorder.state, (state) => state.levels);

  return (
    <View
      accessible
      role="img"
      aria-label="Microphone level"
      className="w-full max-w-[400px] flex-row items-center justify-between px-8"
      style={{ height: MAX_BAR_HEIGHT }}
    >
      {Array.from({ length: MAX_LEVEL_COUNT + TRAILING_DOT_COUNT }, (_, index) => (
        <View
          key={index}
          className={`w-1 rounded-full ${index < levels.length ? 'bg-accent' : 'bg-border'}`}
          style={{ height: Math.max(MIN_BAR_HEIGHT, (levels[index] ?? 0) * MAX_BAR_HEIGHT) }}
        />
      ))}
    </View>
  );
}

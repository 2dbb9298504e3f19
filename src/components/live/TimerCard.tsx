import { View } from 'react-native';

import { ElapsedTime } from './ElapsedTime';
import { TimerToggleButton } from './TimerToggleButton';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useOverlayControls } from '../../hooks/useOverlay';
import { useIsTimerRunning } from '../../hooks/useRecording';
import { useStores } from '../../hooks/useStores';
import { DurationSheet } from '../session/DurationSheet';
import { Chip } from '../ui/Chip';
import { DotFilledIcon, PauseFilledIcon } from '../ui/filledIcons';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const TIMER_FONT_SIZE = 64;

export function TimerCard({ sessionId }: { sessionId: string }) {
  const { recordingActions } = useStores();
  const { openOverlay } = useOverlayControls();
  const isRunning = useIsTimerRunning(sessionId);
  const [timeSize, handleTimeLayout] = useLayoutSize({ width: Infinity, height: 0 });

  function correctTime() {
    const initialDurationSec = recordingActions.getRecordedSec(sessionId);
    const submitDuration = (durationSec: number) => {
      // The timer kept running while the sheet was open, so an unchanged value must not set it back.
      if (durationSec !== initialDurationSec) recordingActions.correctElapsedTime(sessionId, durationSec);
    };
    openOverlay(<DurationSheet initialDurationSec={initialDurationSec} onSubmit={submitDuration} />);
  }

  return (
    <View className="flex-row items-center gap-3 rounded-feature bg-card px-5 py-3">
      <View className="flex-1 pt-1" onLayout={handleTimeLayout}>
        {isRunning ? (
          <Chip icon={DotFilledIcon} label="Working" tone="success" />
        ) : (
          <Chip icon={PauseFilledIcon} label="Paused" tone="issue" />
        )}
        <Touchable accessibilityHint="Corrects the time" className="self-start" onPress={correctTime}>
          <ElapsedTime sessionId={sessionId} maxFontSize={TIMER_FONT_SIZE} maxWidth={timeSize.width} />
        </Touchable>
      </View>
      <View>
        <TimerToggleButton sessionId={sessionId} size="extraLarge" />
        {!isRunning && (
          <Text
            aria-hidden
            variant="chip"
            color="accent"
            maxFontSizeMultiplier={1.2}
            className="absolute -left-2 -right-2 top-[73px] text-center"
          >
            Continue
          </Text>
        )}
      </View>
    </View>
  );
}

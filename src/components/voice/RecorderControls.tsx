import Mic01Icon from '@hugeicons/core-free-icons/Mic01Icon';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { LevelMeter } from './LevelMeter';
import { useStartRecording } from './useStartRecording';
import { formatElapsedTime } from '../../domain/duration';
import { MAX_VOICE_DURATION_SEC } from '../../domain/voiceLimits';
import type { VoiceCaptureStore } from '../../store/voiceCaptureStore';
import type { VoiceRecorderStore } from '../../store/voiceRecorderStore';
import { Button } from '../ui/Button';
import { StopFilledIcon } from '../ui/filledIcons';
import { IconButton } from '../ui/IconButton';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';

const WARNING_REMAINING_SEC = 15;

/** Returns "0:19" rather than "00:19". */
const formatRecordedTime = (durationSec: number) => formatElapsedTime(durationSec).replace(/^0/, '');

function RecordedTime({ recorder, isPaused }: { recorder: VoiceRecorderStore; isPaused: boolean }) {
  const elapsedSec = useStore(recorder.state, (state) => state.elapsedSec);
  const elapsedText = formatRecordedTime(elapsedSec);
  const limitText = formatRecordedTime(MAX_VOICE_DURATION_SEC);
  const color = MAX_VOICE_DURATION_SEC - elapsedSec <= WARNING_REMAINING_SEC ? 'issue' : 'foreground';

  return (
    <View accessible role="timer" aria-label={`${elapsedText} of ${limitText}`} className="flex-row items-baseline">
      {/* DM Sans has no tabular figures, so a fixed width keeps the row still while the time runs. */}
      <Text variant="largeTitle" color={color} maxFontSizeMultiplier={1} className={isPaused ? 'pr-1.5' : 'w-[72px]'}>
        {elapsedText}
      </Text>
      <Text variant="heading" color="muted" maxFontSizeMultiplier={1.5}>{`/ ${limitText}`}</Text>
    </View>
  );
}

interface RecorderControlsProps {
  capture: VoiceCaptureStore;
  isPaused: boolean;
}

function RecordButton({ capture, isPaused }: RecorderControlsProps) {
  const { recorder } = capture;
  const startRecording = useStartRecording(capture);
  const status = useStore(recorder.state, (state) => state.status);
  const hasTimeLeft = useStore(recorder.state, recorder.hasTimeLeft);
  const buttonProps = { variant: 'primary', size: 'extraLarge' } as const;

  if (isPaused) {
    return (
      <IconButton {...buttonProps} icon={Mic01Icon} label="Record" disabled={!hasTimeLeft} onPress={startRecording} />
    );
  }
  if (status === 'listening') {
    return (
      <IconButton {...buttonProps} icon={StopFilledIcon} label="Stop recording" onPress={recorder.stopRecording} />
    );
  }
  return <Spinner label={status === 'starting' ? 'Starting' : 'Sorting'} />;
}

export function RecorderControls({ capture, isPaused }: RecorderControlsProps) {
  return (
    <View className={`items-center gap-3 pt-1 ${isPaused ? 'pb-4' : 'pb-2'}`}>
      {!isPaused && <LevelMeter recorder={capture.recorder} />}
      <RecordedTime recorder={capture.recorder} isPaused={isPaused} />
      <View className="h-24 w-24 items-center justify-center rounded-full bg-accent-tint">
        <RecordButton capture={capture} isPaused={isPaused} />
      </View>
      {!isPaused && <Button label="Type instead" variant="text" isCompact onPress={capture.startTyping} />}
    </View>
  );
}

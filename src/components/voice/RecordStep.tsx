import SecurityCheckIcon from '@hugeicons/core-free-icons/SecurityCheckIcon';
import TextFontIcon from '@hugeicons/core-free-icons/TextFontIcon';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { CaptureHeader } from './CaptureHeader';
import { EmptyRecording } from './EmptyRecording';
import { LiveTranscript } from './LiveTranscript';
import { RecorderBanner } from './RecorderBanner';
import { RecorderControls } from './RecorderControls';
import type { StepProps } from './stepProps';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Screen, ScreenFooter } from '../ui/Screen';

export function RecordStep({ capture, project, onSubmit }: StepProps) {
  const { recorder } = capture;
  const insets = useSafeAreaInsets();
  const isIdle = useStore(recorder.state, ({ status }) => status === 'idle');
  const endReason = useStore(recorder.state, (state) => state.endReason);
  const hasText = useStore(recorder.state, () => recorder.getText() !== '');
  const isPaused = useStore(capture.state, ({ step }) => step === 'input') && isIdle;
  const header = <CaptureHeader projectTitle={project.title} />;

  if (isPaused && !hasText && endReason !== null) {
    return (
      <Screen header={header}>
        <EmptyRecording capture={capture} endReason={endReason} />
      </Screen>
    );
  }

  const footer = isPaused && hasText && (
    <ScreenFooter>
      <Button label="Type" icon={TextFontIcon} variant="secondary" onPress={capture.startTyping} />
      <Button label="Review" className="flex-1" onPress={onSubmit} />
    </ScreenFooter>
  );
  return (
    <Screen header={header} footer={footer}>
      <View className="max-w-full self-center px-4 py-2">
        <Chip label="Audio stays on this phone" tone="success" icon={SecurityCheckIcon} />
      </View>
      <LiveTranscript recorder={recorder}>
        {isPaused && endReason !== null && <RecorderBanner endReason={endReason} />}
      </LiveTranscript>
      <View style={{ paddingBottom: footer ? 0 : insets.bottom }}>
        <RecorderControls capture={capture} isPaused={isPaused} />
      </View>
    </Screen>
  );
}

import Mic01Icon from '@hugeicons/core-free-icons/Mic01Icon';
import { useStore } from 'zustand';

import { CaptureHeader } from './CaptureHeader';
import { RecorderBanner } from './RecorderBanner';
import type { StepProps } from './stepProps';
import { useStartRecording } from './useStartRecording';
import { getTypedTranscriptError, MAX_TYPED_TRANSCRIPT_LENGTH } from '../../domain/voiceLimits';
import { Button } from '../ui/Button';
import { Screen, ScreenFooter } from '../ui/Screen';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

export function TypeStep({ capture, project, onSubmit }: StepProps) {
  const { recorder } = capture;
  const startRecording = useStartRecording(capture);
  const text = useStore(recorder.state, ({ transcript }) => transcript.finalText);
  const endReason = useStore(recorder.state, (state) => state.endReason);
  const hasTimeLeft = useStore(recorder.state, recorder.hasTimeLeft);
  const isClassifying = useStore(capture.state, ({ step }) => step === 'classifying');
  const hasBanner = endReason === 'unavailable' || endReason === 'languageMissing';
  const error = getTypedTranscriptError(text);

  return (
    <Screen
      header={<CaptureHeader projectTitle={project.title} />}
      footer={
        <ScreenFooter>
          {endReason !== 'unavailable' && hasTimeLeft && (
            <Button
              label="Speak"
              icon={Mic01Icon}
              variant="secondary"
              disabled={error !== null}
              onPress={startRecording}
            />
          )}
          <Button
            label="Review"
            disabled={text.trim() === '' || error !== null}
            isBusy={isClassifying}
            className="flex-1"
            onPress={onSubmit}
          />
        </ScreenFooter>
      }
    >
      <ScreenScrollView>
        {hasBanner && <RecorderBanner endReason={endReason} />}
        <TextField
          label="How did the session go?"
          value={text}
          error={error}
          characterLimit={MAX_TYPED_TRANSCRIPT_LENGTH}
          // The keyboard would scroll the banner out of view.
          autoFocus={!hasBanner}
          multiline
          inputClassName="!min-h-[180px] max-h-64"
          onChangeText={recorder.setText}
        />
        <Text variant="meta" color="muted">
          Write what you did, what you used, what went wrong and what comes next, in any order.
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}

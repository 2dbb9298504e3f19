import Mic01Icon from '@hugeicons/core-free-icons/Mic01Icon';
import { useStore } from 'zustand';

import { CaptureHeader } from './CaptureHeader';
import { RecorderBanner } from './RecorderBanner';
import type { StepProps } from './stepProps';
import { useStartRecording } from './useStartRecording';
import { getTypedTranscriptError, MAX_TYPED_TRANSCRIPT_LENGTH } from '../../domain/voiceLimits';
import type { VoiceRecorderStore } from '../../store/voiceRecorderStore';
import { FormBanner } from '../sessionEdit/FormBanner';
import { Button } from '../ui/Button';
import { Screen, ScreenFooter } from '../ui/Screen';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

function TranscriptField({ recorder, autoFocus }: { recorder: VoiceRecorderStore; autoFocus: boolean }) {
  const text = useStore(recorder.state, ({ transcript }) => transcript.finalText);
  return (
    <TextField
      label="How did the session go?"
      value={text}
      error={getTypedTranscriptError(text)}
      characterLimit={MAX_TYPED_TRANSCRIPT_LENGTH}
      autoFocus={autoFocus}
      multiline
      inputClassName="!min-h-[180px] max-h-64"
      onChangeText={recorder.setText}
    />
  );
}

function TypeStepFooter({ capture, onSubmit }: Pick<StepProps, 'capture' | 'onSubmit'>) {
  const { recorder } = capture;
  const startRecording = useStartRecording(capture);
  const canRecord = useStore(recorder.state, ({ endReason }) => endReason !== 'unavailable' && recorder.hasTimeLeft());
  const isEmpty = useStore(recorder.state, () => recorder.getText() === '');
  const isTooLong = useStore(
    recorder.state,
    ({ transcript }) => getTypedTranscriptError(transcript.finalText) !== null,
  );
  const isClassifying = useStore(capture.state, ({ step }) => step === 'classifying');

  return (
    <ScreenFooter>
      {canRecord && (
        <Button label="Speak" icon={Mic01Icon} variant="secondary" disabled={isTooLong} onPress={startRecording} />
      )}
      <Button
        label="Review"
        disabled={isEmpty || isTooLong}
        isBusy={isClassifying}
        className="flex-1"
        onPress={onSubmit}
      />
    </ScreenFooter>
  );
}

export function TypeStep({ capture, project, onSubmit }: StepProps) {
  const { recorder, review } = capture;
  const endReason = useStore(recorder.state, (state) => state.endReason);
  const hasRecorderBanner = endReason === 'unavailable' || endReason === 'languageMissing';

  return (
    <Screen
      header={<CaptureHeader projectTitle={project.title} />}
      footer={<TypeStepFooter capture={capture} onSubmit={onSubmit} />}
    >
      <ScreenScrollView>
        {hasRecorderBanner ? <RecorderBanner endReason={endReason} /> : <FormBanner form={review.form} />}
        {/* The keyboard would scroll a banner out of view. */}
        <TranscriptField recorder={recorder} autoFocus={!hasRecorderBanner && !review.form.isRestored} />
        <Text variant="meta" color="muted">
          Write what you did, what you used, what went wrong and what comes next, in any order.
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}

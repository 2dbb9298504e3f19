import Mic01Icon from '@hugeicons/core-free-icons/Mic01Icon';

import { RECORDER_NOTICES } from './recorderNotices';
import { useStartRecording } from './useStartRecording';
import { useServices } from '../../hooks/useStores';
import type { VoiceCaptureStore } from '../../store/voiceCaptureStore';
import type { RecorderEndReason } from '../../store/voiceRecorderStore';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ScreenScrollView } from '../ui/ScreenScrollView';

/** Shown when recording ended, or could not start, without any text. */
export function EmptyRecording({ capture, endReason }: { capture: VoiceCaptureStore; endReason: RecorderEndReason }) {
  const { system } = useServices();
  const startRecording = useStartRecording(capture);
  const { title, message } = RECORDER_NOTICES[endReason];

  return (
    <ScreenScrollView>
      <EmptyState illustration={endReason === 'failed' ? 'error' : 'voice'} title={title} message={message}>
        {endReason === 'denied' ? (
          <>
            <Button label="Open settings" onPress={system.openAppSettings} />
            <Button label="Try again" variant="text" isCompact onPress={startRecording} />
          </>
        ) : (
          <Button label="Try again" icon={Mic01Icon} onPress={startRecording} />
        )}
        <Button label="Type instead" variant="text" isCompact onPress={capture.startTyping} />
      </EmptyState>
    </ScreenScrollView>
  );
}

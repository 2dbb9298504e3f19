import { useUpgradeGate } from '../../hooks/useUpgradeGate';
import type { VoiceCaptureStore } from '../../store/voiceCaptureStore';

/** Returns a function that starts recording, or opens Upgrade if the subscription lapsed while the screen was open. */
export function useStartRecording(capture: VoiceCaptureStore): () => void {
  const requirePro = useUpgradeGate();
  return () => requirePro('voiceCapture', capture.startRecording);
}

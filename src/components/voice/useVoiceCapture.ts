import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useStores } from '../../hooks/useStores';
import { createVoiceCaptureStore, type VoiceCaptureStore } from '../../store/voiceCaptureStore';

/** Creates the screen's store and starts recording. The microphone is released when the screen is covered or closed. */
export function useVoiceCapture(projectId: string): VoiceCaptureStore {
  const stores = useStores();
  const navigation = useNavigation();
  const [capture] = useState(() => createVoiceCaptureStore(stores, projectId));

  useEffect(() => navigation.addListener('blur', capture.recorder.interruptRecording), [navigation, capture]);
  useEffect(() => {
    capture.openCapture();
    return capture.recorder.interruptRecording;
  }, [capture]);

  return capture;
}

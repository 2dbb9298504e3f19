import { useStore } from 'zustand';

import { useStores } from './useStores';
import type { Recording } from '../domain/recording';
import { isTimerRunning } from '../domain/timer';

/** Selects from the recording of `sessionId`. Returns `undefined` if this device is not recording that session. */
export function useRecordingValue<Value>(
  sessionId: string,
  selectValue: (recording: Recording) => Value,
): Value | undefined {
  const { recordingStore } = useStores();
  return useStore(recordingStore.state, () => {
    const recording = recordingStore.getRecording(sessionId);
    return recording && selectValue(recording);
  });
}

/** Returns the id of the project's session in progress on this device. */
export function useRecordingSessionId(projectId: string): string | undefined {
  const { recordingStore } = useStores();
  return useStore(recordingStore.state, () => recordingStore.getProjectRecording(projectId)?.sessionId);
}

export function useIsTimerRunning(sessionId: string): boolean {
  return useRecordingValue(sessionId, ({ timer }) => isTimerRunning(timer)) ?? false;
}

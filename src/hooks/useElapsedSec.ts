import { useCallback, useSyncExternalStore } from 'react';

import { useJournalValue } from './useJournal';
import { useRecordingValue } from './useRecording';
import { useServices } from './useStores';
import { getElapsedSec, isTimerRunning } from '../domain/timer';

/** Shorter than a second, so that no displayed second is skipped when a callback is late. */
const POLL_INTERVAL_MS = 250;

/** Returns a session's elapsed time, and renders the calling component once a second while its timer runs. */
export function useElapsedSec(sessionId: string): number {
  const { getCurrentTime } = useServices();
  const timer = useRecordingValue(sessionId, (recording) => recording.timer);
  const savedDurationSec = useJournalValue((journal) => journal.getRecord('sessions', sessionId)?.durationSec ?? 0);
  const isRunning = timer !== undefined && isTimerRunning(timer);

  const subscribeToClock = useCallback(
    (onChange: () => void) => {
      const intervalId = isRunning ? setInterval(onChange, POLL_INTERVAL_MS) : undefined;
      return () => clearInterval(intervalId);
    },
    [isRunning],
  );
  return useSyncExternalStore(subscribeToClock, () =>
    timer ? getElapsedSec(timer, getCurrentTime()) : savedDurationSec,
  );
}

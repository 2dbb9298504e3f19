import Clock01Icon from '@hugeicons/core-free-icons/Clock01Icon';
import PencilEdit02Icon from '@hugeicons/core-free-icons/PencilEdit02Icon';
import Timer02Icon from '@hugeicons/core-free-icons/Timer02Icon';
import { useEffect } from 'react';

import { formatDuration } from '../../domain/duration';
import { useCurrentOverlay, useOverlayControls } from '../../hooks/useOverlay';
import { useRecordingValue } from '../../hooks/useRecording';
import { useSessionProject } from '../../hooks/useSessionProject';
import { useStores } from '../../hooks/useStores';
import { DurationSheet } from '../session/DurationSheet';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

function IdleSheet({ sessionId, elapsedSecBeforeIdle }: { sessionId: string; elapsedSecBeforeIdle: number }) {
  const { recordingActions } = useStores();
  const { openOverlay } = useOverlayControls();
  const { closeOverlay } = useCurrentOverlay();
  const project = useSessionProject(sessionId);

  function stopTimerAt(elapsedSec: number) {
    closeOverlay();
    recordingActions.pauseRecording(sessionId);
    recordingActions.correctElapsedTime(sessionId, elapsedSec);
  }

  function keepAllTime() {
    closeOverlay();
    recordingActions.keepIdleTime(sessionId);
  }

  return (
    <Sheet
      title="Your timer kept running"
      description={project && `Nothing was added to “${project.title}” for hours. How long did you work?`}
      onDismiss={keepAllTime}
    >
      <ListGroup>
        <ListRow
          title="End at my last activity"
          value={formatDuration(elapsedSecBeforeIdle)}
          leading={<IconTile icon={Clock01Icon} tone="accent" />}
          onPress={() => stopTimerAt(elapsedSecBeforeIdle)}
        />
        <ListRow
          title="Keep all of it"
          value={formatDuration(recordingActions.getRecordedSec(sessionId))}
          leading={<IconTile icon={Timer02Icon} />}
          onPress={keepAllTime}
        />
        <ListRow
          title="Type the time"
          hasChevron
          leading={<IconTile icon={PencilEdit02Icon} />}
          onPress={() =>
            openOverlay(<DurationSheet initialDurationSec={elapsedSecBeforeIdle} onSubmit={stopTimerAt} />)
          }
        />
      </ListGroup>
    </Sheet>
  );
}

/** Asks, once, how much time to keep from a timer that ran for hours without activity. */
export function useIdlePrompt(sessionId: string): void {
  const { openOverlay } = useOverlayControls();
  const elapsedSecBeforeIdle = useRecordingValue(sessionId, (recording) => recording.elapsedSecBeforeIdle) ?? null;

  useEffect(() => {
    if (elapsedSecBeforeIdle !== null)
      openOverlay(<IdleSheet sessionId={sessionId} elapsedSecBeforeIdle={elapsedSecBeforeIdle} />);
  }, [sessionId, elapsedSecBeforeIdle, openOverlay]);
}

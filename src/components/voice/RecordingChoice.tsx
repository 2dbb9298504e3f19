import { useStore } from 'zustand';

import { formatDuration } from '../../domain/duration';
import { getLocalStartTime } from '../../domain/time';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useJournalValue } from '../../hooks/useJournal';
import { useRecordingSessionId } from '../../hooks/useRecording';
import type { VoiceReviewStore } from '../../store/voiceReviewStore';
import { ChoiceRow } from '../ui/ChoiceRow';
import { ListGroup } from '../ui/ListGroup';

/** Chooses whether Save adds the capture to the project's session in progress, or creates another session. */
export function RecordingChoice({ review }: { review: VoiceReviewStore }) {
  const { formatRelativeDate } = useDateFormatter();
  const sessionId = useRecordingSessionId(review.projectId);
  const session = useJournalValue((journal) => (sessionId === undefined ? undefined : journal.getSession(sessionId)));
  const isChecked = useStore(review.state, (draft) => draft.joinsRecording);
  if (session === undefined) return null;

  return (
    <ListGroup>
      <ChoiceRow
        role="checkbox"
        isChecked={isChecked}
        title="Add to the session in progress"
        subtitle={`${formatRelativeDate(getLocalStartTime(session))} · ${formatDuration(session.durationSec)} on its timer`}
        onPress={() => review.setJoinsRecording(!isChecked)}
      />
    </ListGroup>
  );
}

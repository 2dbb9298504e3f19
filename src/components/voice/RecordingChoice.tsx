import { useStore } from 'zustand';

import { useRecordingSessionId } from '../../hooks/useRecording';
import type { VoiceReviewStore } from '../../store/voiceReviewStore';
import { ChoiceRow } from '../ui/ChoiceRow';
import { ListGroup } from '../ui/ListGroup';

/** Chooses whether Save adds the capture to the project's session in progress, or creates another session. */
export function RecordingChoice({ review }: { review: VoiceReviewStore }) {
  const hasRecording = useRecordingSessionId(review.projectId) !== undefined;
  const isChecked = useStore(review.state, (draft) => draft.joinsRecording);
  if (!hasRecording) return null;

  return (
    <ListGroup>
      <ChoiceRow
        role="checkbox"
        isChecked={isChecked}
        title="Add to the session in progress"
        subtitle={isChecked ? 'Its timer keeps the time' : 'This will be saved as a session of its own'}
        onPress={() => review.setJoinsRecording(!isChecked)}
      />
    </ListGroup>
  );
}

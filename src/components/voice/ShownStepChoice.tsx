import { useStore } from 'zustand';

import { shouldCompleteShownStep } from '../../domain/voiceDraft';
import { useShownStep } from '../../hooks/useShownStep';
import type { VoiceReviewStore } from '../../store/voiceReviewStore';
import { ChoiceRow } from '../ui/ChoiceRow';
import { ListGroup } from '../ui/ListGroup';

/** Chooses whether Save marks done the step that Resume shows now. */
export function ShownStepChoice({ review }: { review: VoiceReviewStore }) {
  const shownStep = useShownStep(review.projectId);
  const isChecked = useStore(review.state, shouldCompleteShownStep);
  if (shownStep === null) return null;

  return (
    <ListGroup>
      <ChoiceRow
        role="checkbox"
        isChecked={isChecked}
        title="Mark the current step done"
        subtitle={shownStep.text}
        onPress={() => review.setShownStepChecked(!isChecked)}
      />
    </ListGroup>
  );
}

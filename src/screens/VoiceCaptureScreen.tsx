import { useStore } from 'zustand';

import { useSaveForm } from '../components/sessionEdit/useSaveForm';
import { CaptureLifecycle } from '../components/voice/CaptureLifecycle';
import { RecordStep } from '../components/voice/RecordStep';
import { ReviewStep } from '../components/voice/ReviewStep';
import { TypeStep } from '../components/voice/TypeStep';
import { useOpenReview } from '../components/voice/useOpenReview';
import { useVoiceCapture } from '../components/voice/useVoiceCapture';
import type { Project } from '../domain/records';
import { useJournalValue } from '../hooks/useJournal';
import { useSingleTap } from '../hooks/useSingleTap';
import type { ScreenProps } from '../navigation/routes';

function VoiceCaptureSteps({ project }: { project: Project }) {
  const capture = useVoiceCapture(project.id);
  const { step, inputMode } = useStore(capture.state);
  const openReview = useOpenReview(capture);
  const saveReview = useSaveForm(capture.review.form, capture.review.saveReview);
  // Save appears where the previous step's button was, so a double tap would skip the review.
  const submitStep = useSingleTap(step === 'review' ? saveReview : openReview);
  const InputStep = inputMode === 'type' ? TypeStep : RecordStep;
  const Step = step === 'review' ? ReviewStep : InputStep;

  return (
    <>
      <CaptureLifecycle capture={capture} />
      <Step capture={capture} project={project} onSubmit={submitStep} />
    </>
  );
}

/** Stays open if another device deletes the project, so that the capture can still be saved. */
export function VoiceCaptureScreen({ route }: ScreenProps<'VoiceCapture'>) {
  const project = useJournalValue((journal) => journal.getRecord('projects', route.params.projectId));
  return project && <VoiceCaptureSteps key={project.id} project={project} />;
}

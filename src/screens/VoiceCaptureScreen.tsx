import { useStore } from 'zustand';

import { RecordStep } from '../components/voice/RecordStep';
import { ReviewStep } from '../components/voice/ReviewStep';
import { TypeStep } from '../components/voice/TypeStep';
import { useCaptureExit } from '../components/voice/useCaptureExit';
import { useOpenReview } from '../components/voice/useOpenReview';
import { useSaveReview } from '../components/voice/useSaveReview';
import { useVoiceCapture } from '../components/voice/useVoiceCapture';
import type { Project } from '../domain/records';
import { useScreenProject } from '../hooks/useScreenRecord';
import { useSingleTap } from '../hooks/useSingleTap';
import type { ScreenProps } from '../navigation/routes';

function VoiceCaptureSteps({ project }: { project: Project }) {
  const capture = useVoiceCapture(project.id);
  const { step, inputMode } = useStore(capture.state);
  const openReview = useOpenReview(capture);
  const saveReview = useSaveReview(capture.review);
  // Save appears where the previous step's button was, so a double tap would skip the review.
  const submitStep = useSingleTap(step === 'review' ? saveReview : openReview);
  useCaptureExit(capture);

  const stepProps = { capture, project, onSubmit: submitStep };
  if (step === 'review') return <ReviewStep {...stepProps} />;
  return inputMode === 'type' ? <TypeStep {...stepProps} /> : <RecordStep {...stepProps} />;
}

export function VoiceCaptureScreen({ route }: ScreenProps<'VoiceCapture'>) {
  const project = useScreenProject(route.params.projectId);
  return project && <VoiceCaptureSteps key={project.id} project={project} />;
}

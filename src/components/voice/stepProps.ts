import type { Project } from '../../domain/records';
import type { VoiceCaptureStore } from '../../store/voiceCaptureStore';

export interface StepProps {
  capture: VoiceCaptureStore;
  project: Project;
  /** Runs the step's main action. */
  onSubmit: () => void;
}

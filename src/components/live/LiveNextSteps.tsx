import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';

import { LiveItem } from './LiveScrollView';
import { useEntrySheets } from './useEntrySheets';
import { isSameStep } from '../../domain/nextSteps';
import { useRecordingValue } from '../../hooks/useRecording';
import { useShownStep } from '../../hooks/useShownStep';
import { useStores } from '../../hooks/useStores';
import { NextStepCard } from '../projects/NextStepCard';
import { IconButton } from '../ui/IconButton';

/** The project's current step, and the one that this session will add at Finish. */
export function LiveNextSteps({ sessionId, projectId }: { sessionId: string; projectId: string }) {
  const { services, entryActions, toastStore } = useStores();
  const openEntrySheet = useEntrySheets(sessionId, projectId);
  const shownStep = useShownStep(projectId);
  const completedStep = useRecordingValue(sessionId, (recording) => recording.completedStep) ?? null;
  const nextStepText = useRecordingValue(sessionId, (recording) => recording.nextStepText.trim()) ?? '';
  const isDone = shownStep !== null && isSameStep(shownStep, completedStep);

  function toggleDone() {
    services.system.playHaptic('selection');
    entryActions.setInputs(sessionId, { completedStep: isDone ? null : shownStep });
  }

  /** Also reopens the shown step, which adding the new one marked done. */
  function removeNewStep() {
    entryActions.setInputs(sessionId, { nextStepText: '', completedStep: null });
    toastStore.showInfo('Next step removed', () => entryActions.setInputs(sessionId, { nextStepText, completedStep }));
  }

  return (
    <>
      {shownStep !== null && (
        <NextStepCard
          label={isDone ? 'Done' : 'Next step'}
          text={shownStep.text}
          isDone={isDone}
          onToggleDone={toggleDone}
        />
      )}
      {nextStepText !== '' && (
        <LiveItem>
          <NextStepCard
            label="Next time"
            text={nextStepText}
            action={
              <IconButton
                icon={Cancel01Icon}
                label="Remove next step"
                color="secondary"
                className="mr-1.5"
                onPress={removeNewStep}
              />
            }
            onPress={() => openEntrySheet('nextStep')}
          />
        </LiveItem>
      )}
    </>
  );
}

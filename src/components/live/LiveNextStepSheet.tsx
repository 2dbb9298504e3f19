import { useRef, useState } from 'react';

import type { Recording } from '../../domain/recording';
import { useShownStep } from '../../hooks/useShownStep';
import { useStores } from '../../hooks/useStores';
import { NextStepSheet } from '../projects/NextStepSheet';
import { ChoiceRow } from '../ui/ChoiceRow';
import { ListGroup } from '../ui/ListGroup';

/** Sets the step that Finish adds. The shown step is marked done with it unless the user unchecks that. */
export function LiveNextStepSheet({ recording, projectId }: { recording: Recording; projectId: string }) {
  const { entryActions } = useStores();
  const shownStep = useShownStep(projectId);
  const isFirstEdit = recording.nextStepText.trim() === '';
  const typedText = useRef(recording.nextStepText);
  const [completesShownStep, setCompletesShownStep] = useState(isFirstEdit || recording.completedStep !== null);

  function saveChange(nextStepText: string, isChecked: boolean) {
    typedText.current = nextStepText;
    setCompletesShownStep(isChecked);
    // If the sheet is dismissed without text, the shown step stays done only if the user had checked it on the card.
    const stepWithoutText = isFirstEdit ? recording.completedStep : null;
    const checkedStep = nextStepText.trim() === '' ? stepWithoutText : shownStep;
    entryActions.setInputs(recording.sessionId, { nextStepText, completedStep: isChecked ? checkedStep : null });
  }

  return (
    <NextStepSheet
      initialText={recording.nextStepText}
      onChangeText={(text) => saveChange(text, completesShownStep)}
      onSubmit={(nextStepText) =>
        entryActions.setInputs(recording.sessionId, {
          nextStepText,
          completedStep: completesShownStep ? shownStep : null,
        })
      }
    >
      {shownStep !== null && (
        <ListGroup>
          <ChoiceRow
            role="checkbox"
            isChecked={completesShownStep}
            title="Mark the current step done"
            subtitle={shownStep.text}
            onPress={() => saveChange(typedText.current, !completesShownStep)}
          />
        </ListGroup>
      )}
    </NextStepSheet>
  );
}

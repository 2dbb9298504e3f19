import { useState } from 'react';

import { DurationRow } from './DurationRow';
import { getDurationInput, parseDuration } from '../../domain/duration';
import { hasChangedFields } from '../../domain/records';
import { useCurrentOverlay } from '../../hooks/useOverlay';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { Sheet } from '../ui/Sheet';

interface DurationSheetProps {
  initialDurationSec: number;
  onSubmit: (durationSec: number) => void;
}

export function DurationSheet({ initialDurationSec, onSubmit }: DurationSheetProps) {
  const { closeWithAction } = useCurrentOverlay();
  const [input, setInput] = useState(getDurationInput(initialDurationSec));
  const isEdited = hasChangedFields(getDurationInput(initialDurationSec), input);

  function submitDuration() {
    const durationSec = isEdited ? parseDuration(input).value : initialDurationSec;
    if (durationSec !== undefined) closeWithAction(() => onSubmit(durationSec));
  }

  return (
    <Sheet
      title="Time worked"
      hasUnsavedChanges={isEdited}
      footer={<Button label="Set time" className="flex-1" onPress={submitDuration} />}
    >
      <ListGroup>
        <DurationRow input={input} onChange={setInput} />
      </ListGroup>
    </Sheet>
  );
}

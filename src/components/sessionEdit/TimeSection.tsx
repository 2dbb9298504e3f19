import Calendar03Icon from '@hugeicons/core-free-icons/Calendar03Icon';
import Clock01Icon from '@hugeicons/core-free-icons/Clock01Icon';
import { useStore } from 'zustand';

import type { SectionProps } from './sectionProps';
import { StartTimeSheet } from './StartTimeSheet';
import { formatDuration } from '../../domain/duration';
import { getLocalStartTime, moveSessionStart, type LocalTime } from '../../domain/time';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useOverlayControls } from '../../hooks/useOverlay';
import { DurationRow } from '../session/DurationRow';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

function StartRow({ form, isReadOnly }: SectionProps) {
  const { openOverlay } = useOverlayControls();
  const { formatWeekdayDate, formatTime } = useDateFormatter();
  const startTime = useStore(form.state, ({ values }) => getLocalStartTime(values.session));

  function editStartTime() {
    const moveStart = (localTime: LocalTime) =>
      form.updateSession(moveSessionStart(form.state.getState().values.session, localTime));
    openOverlay(<StartTimeSheet initialTime={startTime} onChange={moveStart} />);
  }

  return (
    <ListRow
      title="Started"
      value={`${formatWeekdayDate(startTime)}, ${formatTime(startTime)}`}
      leading={<IconTile icon={Calendar03Icon} />}
      hasChevron={!isReadOnly}
      onPress={isReadOnly ? undefined : editStartTime}
    />
  );
}

function FormDurationRow({ form, isReadOnly }: SectionProps) {
  const duration = useStore(form.state, ({ values }) => values.duration);
  if (isReadOnly) {
    const { durationSec } = form.state.getState().initialValues.session;
    return <ListRow title="Duration" value={formatDuration(durationSec)} leading={<IconTile icon={Clock01Icon} />} />;
  }
  return <DurationRow input={duration} onChange={(input) => form.setValues({ duration: input })} />;
}

export function TimeSection(props: SectionProps) {
  return (
    <ListGroup>
      <StartRow {...props} />
      <FormDurationRow {...props} />
    </ListGroup>
  );
}

import { memo } from 'react';
import { View } from 'react-native';

import { formatDuration } from '../../domain/duration';
import type { Session } from '../../domain/records';
import { formatCount } from '../../domain/text';
import { getLocalStartTime } from '../../domain/time';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useJournalValue } from '../../hooks/useJournal';
import { PhotoImage } from '../photos/PhotoImage';
import { ChoiceRow } from '../ui/ChoiceRow';

interface SessionChoiceRowProps {
  session: Session;
  isChecked: boolean;
  isFirst: boolean;
  isLast: boolean;
  onToggle: (sessionId: string) => void;
}

/** One row of a card that a virtualized list draws row by row. */
export const SessionChoiceRow = memo(function SessionChoiceRow({
  session,
  isChecked,
  isFirst,
  isLast,
  onToggle,
}: SessionChoiceRowProps) {
  const { formatWeekdayDate } = useDateFormatter();
  const photos = useJournalValue((journal) => journal.getPhotos(session.id));
  const [firstPhoto] = photos;
  const title = formatWeekdayDate(getLocalStartTime(session));
  const details = [formatDuration(session.durationSec), firstPhoto ? formatCount(photos.length, 'photo') : 'No photos'];
  const edgeClass = `${isFirst ? 'rounded-t-card' : 'border-t border-border'} ${isLast ? 'rounded-b-card' : ''}`;

  return (
    <View className={`mx-4 bg-card ${edgeClass}`}>
      <ChoiceRow
        role="checkbox"
        aria-label={[title, ...details].join(', ')}
        isChecked={isChecked}
        title={title}
        subtitle={details.join(' · ')}
        trailing={
          <View className="h-10 w-10 overflow-hidden rounded-lg">
            {firstPhoto && <PhotoImage photo={firstPhoto} />}
          </View>
        }
        onPress={() => onToggle(session.id)}
      />
    </View>
  );
});

import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { Pressable, View } from 'react-native';

import { SessionBadges } from './SessionBadges';
import { formatDuration } from '../../domain/duration';
import type { Session } from '../../domain/records';
import { getLocalStartTime } from '../../domain/time';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useJournalValue } from '../../hooks/useJournal';
import { PhotoStrip } from '../photos/PhotoStrip';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useProjectPhotoViewer } from '../viewer/useProjectPhotoViewer';

const COLLAPSED_LINE_COUNT = 4;
/** Notes within both limits are shown in full. Beyond either, they exceed `COLLAPSED_LINE_COUNT` on any phone. */
const MAX_UNCOLLAPSED_LENGTH = 240;
const MAX_UNCOLLAPSED_LINE_COUNT = 5;

interface SessionCardProps {
  session: Session;
  sessionNumber: number;
  isExpanded: boolean;
  onToggleExpanded: (sessionId: string) => void;
}

export const SessionCard = memo(function SessionCard({
  session,
  sessionNumber,
  isExpanded,
  onToggleExpanded,
}: SessionCardProps) {
  const navigation = useNavigation();
  const openViewer = useProjectPhotoViewer();
  const { formatTime, formatWeekdayDate } = useDateFormatter();
  const photos = useJournalValue((journal) => journal.getPhotos(session.id));
  const [isPressed, setIsPressed] = useState(false);

  const { notes } = session;
  const startTime = getLocalStartTime(session);
  const durationText = session.durationSec === 0 ? 'Not timed' : formatDuration(session.durationSec);
  const isCollapsible = notes.length > MAX_UNCOLLAPSED_LENGTH || notes.split('\n').length > MAX_UNCOLLAPSED_LINE_COUNT;

  // The card's text areas act as one button. They are siblings of the photos, since nested buttons are inaccessible.
  const pressHandlers = {
    onPressIn: () => setIsPressed(true),
    onPressOut: () => setIsPressed(false),
    onPress: () => navigation.navigate('SessionEdit', { sessionId: session.id }),
  };

  return (
    <View className={`overflow-hidden rounded-card bg-card ${isPressed ? 'opacity-70' : ''}`}>
      <Pressable
        role="button"
        aria-label={`Session ${sessionNumber}, ${formatWeekdayDate(startTime)}, ${formatTime(startTime)}, ${durationText}`}
        className={`flex-row flex-wrap items-center justify-between gap-x-2 px-3 pt-3 ${photos.length > 0 ? 'pb-2' : ''}`}
        {...pressHandlers}
      >
        <Text variant="heading">{durationText}</Text>
        <Text variant="meta" color="muted">{`Session ${sessionNumber} · ${formatTime(startTime)}`}</Text>
      </Pressable>
      <PhotoStrip
        photos={photos}
        onPressPhoto={(photo) => openViewer({ projectId: session.projectId, photoId: photo.id })}
      />
      {notes !== '' && (
        <Pressable tabIndex={-1} className="px-3 pt-2" {...pressHandlers}>
          <Text numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}>{notes}</Text>
        </Pressable>
      )}
      {isCollapsible && (
        <Touchable
          aria-expanded={isExpanded}
          className="z-10 -my-2 min-h-11 justify-center self-start px-3"
          onPress={() => onToggleExpanded(session.id)}
        >
          <Text variant="label" color="accent">
            {isExpanded ? 'Less' : 'More'}
          </Text>
        </Touchable>
      )}
      <Pressable tabIndex={-1} accessible={false} className="px-3 pb-3" {...pressHandlers}>
        <SessionBadges session={session} />
      </Pressable>
    </View>
  );
});

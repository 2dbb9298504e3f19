import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { formatDuration } from '../../domain/duration';
import { getLatestNotes, splitNotes } from '../../domain/notes';
import type { Session } from '../../domain/records';
import type { Resume } from '../../domain/resume';
import { formatCount } from '../../domain/text';
import { getLocalStartTime } from '../../domain/time';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useJournalValue } from '../../hooks/useJournal';
import { PhotoTile } from '../photos/PhotoTile';
import { Icon } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useProjectPhotoViewer } from '../viewer/useProjectPhotoViewer';

const MAX_EARLIER_PHOTO_COUNT = 3;

/** Shows the end of the notes, which says where the work stopped. */
function NotesRow({ session, caption }: { session: Session; caption?: string }) {
  const navigation = useNavigation();
  const maxLineCount = caption === undefined ? 4 : 2;
  const notes = splitNotes(session.notes);
  const latestNotes = getLatestNotes(notes, maxLineCount);
  const earlierCount = notes.length - latestNotes.length;
  const captionText = caption ?? (earlierCount > 0 ? `+${formatCount(earlierCount, 'earlier note')}` : undefined);

  return (
    <Touchable
      className="flex-row items-center gap-2 p-3.5"
      onPress={() => navigation.navigate('SessionEdit', { sessionId: session.id })}
    >
      <View className="flex-1">
        {captionText !== undefined && (
          <Text variant="meta" color="muted">
            {captionText}
          </Text>
        )}
        <Text color={notes.length === 0 ? 'muted' : 'foreground'}>
          {latestNotes.join('\n') || 'No notes in this session'}
        </Text>
      </View>
      <Icon icon={ArrowRight01Icon} size={20} color="muted" />
    </Touchable>
  );
}

function PhotosRow({ session, caption }: { session: Session; caption: string }) {
  const openViewer = useProjectPhotoViewer();
  const photos = useJournalValue((journal) => journal.getPhotos(session.id));
  return (
    <View className="flex-row items-center gap-1.5 py-2 pl-3.5 pr-2">
      <Text variant="meta" color="muted" className="flex-1">
        {caption}
      </Text>
      {photos.slice(0, MAX_EARLIER_PHOTO_COUNT).map((photo, index) => (
        <PhotoTile
          key={photo.id}
          photo={photo}
          label={`Photo ${index + 1}`}
          className="h-11 w-11"
          onPress={() => openViewer({ projectId: session.projectId, photoId: photo.id })}
        />
      ))}
    </View>
  );
}

export function LastSessionSection({ resume }: { resume: Resume }) {
  const { formatRelativeDate } = useDateFormatter();
  const { lastSession, earlierNotesSession, earlierPhotosSession } = resume;
  if (lastSession === null) return null;

  const formatSessionDate = (session: Session) => formatRelativeDate(getLocalStartTime(session));
  return (
    <Section
      title="Last session"
      detail={`${formatSessionDate(lastSession)} · ${formatDuration(lastSession.durationSec)}`}
    >
      <ListGroup>
        <NotesRow session={lastSession} />
        {earlierNotesSession && (
          <NotesRow
            session={earlierNotesSession}
            caption={`Latest notes · ${formatSessionDate(earlierNotesSession)}`}
          />
        )}
        {earlierPhotosSession && (
          <PhotosRow
            session={earlierPhotosSession}
            caption={`Latest photos · ${formatSessionDate(earlierPhotosSession)}`}
          />
        )}
      </ListGroup>
    </Section>
  );
}

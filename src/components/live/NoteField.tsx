import ArrowUp02Icon from '@hugeicons/core-free-icons/ArrowUp02Icon';

import { getFieldError } from '../../domain/fieldSchemas';
import { MAX_LENGTH } from '../../domain/limits';
import { joinNotes } from '../../domain/notes';
import { useJournalValue } from '../../hooks/useJournal';
import { useRecordingValue } from '../../hooks/useRecording';
import { useStores } from '../../hooks/useStores';
import { IconButton } from '../ui/IconButton';
import { TextField } from '../ui/TextField';

export function NoteField({ sessionId }: { sessionId: string }) {
  const { entryActions } = useStores();
  const savedNotes = useJournalValue((journal) => journal.getSession(sessionId)?.notes ?? '');
  const noteText = useRecordingValue(sessionId, (recording) => recording.noteText) ?? '';
  const combinedNotes = joinNotes([savedNotes, noteText]);
  const error = getFieldError('notes', combinedNotes);
  const canAddNote = noteText.trim() !== '' && error === null;
  const addNote = () => entryActions.addTypedNote(sessionId);

  return (
    <TextField
      label="Note"
      isLabelHidden
      placeholder="Add a note…"
      value={noteText}
      error={error}
      characterLimit={MAX_LENGTH.notes}
      countedText={combinedNotes}
      returnKeyType="send"
      inputClassName="max-h-24"
      trailing={
        <IconButton
          icon={ArrowUp02Icon}
          label="Add note"
          variant={canAddNote ? 'primary' : 'raised'}
          color={canAddNote ? undefined : 'secondary'}
          className="mr-1"
          onPress={addNote}
        />
      }
      onChangeText={(text) => entryActions.setInputs(sessionId, { noteText: text })}
      onSubmitLine={addNote}
    />
  );
}

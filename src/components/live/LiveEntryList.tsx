import Note01Icon from '@hugeicons/core-free-icons/Note01Icon';
import type { ReactNode } from 'react';

import { LiveItem } from './LiveScrollView';
import { getFieldError } from '../../domain/fieldSchemas';
import { replaceNote, splitNotes } from '../../domain/notes';
import { useJournalValue } from '../../hooks/useJournal';
import { useOverlayControls } from '../../hooks/useOverlay';
import { useStores } from '../../hooks/useStores';
import { EntryRow } from '../session/EntryRow';
import { IssueRow } from '../session/IssueRow';
import { MaterialRow } from '../session/MaterialRow';
import { ListGroup } from '../ui/ListGroup';
import { SlideIn } from '../ui/SlideIn';
import { Text } from '../ui/Text';
import { TextSheet } from '../ui/TextSheet';

interface NoteRowProps {
  sessionId: string;
  notes: string;
  lineIndex: number;
  text: string;
}

function NoteRow({ sessionId, notes, lineIndex, text }: NoteRowProps) {
  const { sessionActions } = useStores();
  const { openOverlay } = useOverlayControls();

  function editNote() {
    openOverlay(
      <TextSheet
        title="Edit note"
        label="Note"
        fieldName="notes"
        initialText={text}
        getExtraError={(newText) => getFieldError('notes', replaceNote(notes, lineIndex, newText))}
        onSubmit={(newText) =>
          sessionActions.updateNotes(sessionId, (current) => replaceNote(current, lineIndex, newText))
        }
      />,
    );
  }

  return (
    <EntryRow
      typeName="Note"
      icon={Note01Icon}
      tone="neutral"
      title={text}
      onEdit={editNote}
      onRemove={() => sessionActions.removeNote(sessionId, lineIndex)}
    />
  );
}

function LiveEntry({ children }: { children: ReactNode }) {
  return (
    <LiveItem>
      <SlideIn>{children}</SlideIn>
    </LiveItem>
  );
}

/** A note has no id. With its index as the key, restoring an earlier note would mount, and scroll to, the last row. */
function getNoteKey(lines: readonly string[], lineIndex: number): string {
  const duplicateCount = lines.slice(0, lineIndex).filter((line) => line === lines[lineIndex]).length;
  return `${duplicateCount}:${lines[lineIndex]}`;
}

/** Notes come last, so that a new one appears directly above the field in which it was typed. */
export function LiveEntryList({ sessionId, projectId }: { sessionId: string; projectId: string }) {
  const { sessionActions } = useStores();
  const notes = useJournalValue((journal) => journal.getRecord('sessions', sessionId)?.notes ?? '');
  const materialUses = useJournalValue((journal) => journal.getMaterialUses(sessionId));
  const issues = useJournalValue((journal) => journal.getIssues(sessionId));

  if (notes === '' && materialUses.length === 0 && issues.length === 0) {
    return (
      <Text color="muted" className="px-6 py-6 text-center">
        Add photos, notes and materials as you go. Everything is saved the moment you add it.
      </Text>
    );
  }

  return (
    <ListGroup>
      {materialUses.map((materialUse) => (
        <LiveEntry key={materialUse.id}>
          <MaterialRow
            projectId={projectId}
            materialUse={materialUse}
            onSave={sessionActions.saveMaterialUse}
            onRemove={sessionActions.removeMaterialUse}
          />
        </LiveEntry>
      ))}
      {issues.map((issue) => (
        <LiveEntry key={issue.id}>
          <IssueRow issue={issue} onSave={sessionActions.saveIssue} onRemove={sessionActions.removeIssue} />
        </LiveEntry>
      ))}
      {splitNotes(notes).map((text, lineIndex, lines) => (
        <LiveEntry key={getNoteKey(lines, lineIndex)}>
          <NoteRow sessionId={sessionId} notes={notes} lineIndex={lineIndex} text={text} />
        </LiveEntry>
      ))}
    </ListGroup>
  );
}

import { useStore } from 'zustand';

import type { SectionProps } from './sectionProps';
import { getFieldError } from '../../domain/fieldSchemas';
import { MAX_LENGTH } from '../../domain/limits';
import { ReplacedNotesBanner } from '../sync/ReplacedNotesBanner';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

export function NotesSection({ form, isReadOnly }: SectionProps) {
  const notes = useStore(form.state, ({ values }) => values.session.notes);
  if (isReadOnly && notes === '') return null;

  return (
    <Section title="Notes">
      {isReadOnly ? (
        <Text selectable className="rounded-card bg-card p-3.5">
          {notes}
        </Text>
      ) : (
        <TextField
          label="Notes"
          isLabelHidden
          multiline
          placeholder="What did you get done?"
          value={notes}
          error={getFieldError('notes', notes.trim())}
          characterLimit={MAX_LENGTH.notes}
          inputClassName="!min-h-[112px]"
          onChangeText={(text) => form.updateSession({ notes: text })}
        />
      )}
      {!isReadOnly && <ReplacedNotesBanner form={form} />}
    </Section>
  );
}

import type { ReactElement } from 'react';

import { ListGroup } from '../ui/ListGroup';
import { Section, SectionAddButton } from '../ui/Section';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface EntrySectionProps {
  title: string;
  addLabel: string;
  emptyText: string;
  isReadOnly?: boolean;
  onAdd: () => void;
  children: ReactElement[];
}

/** A titled list of entry rows, with a button that adds one. */
export function EntrySection({ title, addLabel, emptyText, isReadOnly, onAdd, children }: EntrySectionProps) {
  if (isReadOnly && children.length === 0) return null;

  return (
    <Section title={title} action={!isReadOnly && <SectionAddButton label={addLabel} onPress={onAdd} />}>
      {children.length > 0 ? (
        <ListGroup>{children}</ListGroup>
      ) : (
        <Touchable
          className="min-h-12 justify-center rounded-card border-[1.5px] border-dashed border-border px-3.5"
          onPress={onAdd}
        >
          <Text color="muted">{emptyText}</Text>
        </Touchable>
      )}
    </Section>
  );
}

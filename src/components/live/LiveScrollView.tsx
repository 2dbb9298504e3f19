import { useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Journal } from '../../domain/journal';
import { splitNotes } from '../../domain/notes';
import { useJournalValue } from '../../hooks/useJournal';

function countEntries(journal: Journal, sessionId: string): number {
  const notes = splitNotes(journal.getSession(sessionId)?.notes ?? '');
  return notes.length + journal.getMaterialUses(sessionId).length + journal.getIssues(sessionId).length;
}

/** Ends above the composer, with or without the keyboard, and scrolls to the entries when one is added. */
export function LiveScrollView({ sessionId, children }: { sessionId: string; children: ReactNode }) {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const entryCount = useJournalValue((journal) => countEntries(journal, sessionId));
  const measuredEntryCount = useRef(entryCount);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));

  function handleContentSizeChange() {
    if (entryCount > measuredEntryCount.current) scrollRef.current?.scrollToEnd();
    measuredEntryCount.current = entryCount;
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      style={{ marginBottom: Math.max(0, keyboardHeight - insets.bottom) }}
      contentContainerClassName="gap-3 px-4 pb-3 pt-1"
      onContentSizeChange={handleContentSizeChange}
    >
      {children}
    </ScrollView>
  );
}

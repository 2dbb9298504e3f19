import { createStore } from 'zustand/vanilla';

import type { AppStores } from './appStores';
import type { Session } from '../domain/records';
import { getReplacedLines } from '../lib/sync/replacedNotes';

/** What one Session edit form offers to add back. `session` is the version with which the form opened. */
export function createReplacedNotesOffer({ journalStore, syncStore, toastStore }: AppStores, session: Session) {
  const { replacedNotes } = syncStore;
  const offeredLines = replacedNotes.getMissingLines(session);
  const state = createStore(() => ({ lines: offeredLines }));

  /** Returns `notes` with the lines appended. They stay stored until the form is saved, so discarding it loses nothing. */
  function acceptOffer(notes: string): string {
    state.setState({ lines: [] });
    return [notes.trimEnd(), ...offeredLines].join('\n').trimStart();
  }

  function dismissOffer(): void {
    replacedNotes.removeLines(session.id, offeredLines);
    state.setState({ lines: [] });
    toastStore.showInfo('Replaced text dismissed', () => {
      replacedNotes.addLines(session.id, offeredLines);
      state.setState({ lines: offeredLines });
    });
  }

  /** Ends an accepted offer, and keeps the lines that arrived while the form was open if `savedSession` replaces them. */
  function prepareSave(savedSession: Session | undefined): void {
    if (state.getState().lines.length === 0) replacedNotes.removeLines(session.id, offeredLines);
    if (savedSession === undefined) return;

    const olderNotes = journalStore.getJournal().getRecord('sessions', session.id)?.notes ?? '';
    const conflict = { baseNotes: session.notes, olderNotes, newerNotes: savedSession.notes };
    replacedNotes.addLines(session.id, getReplacedLines(conflict));
  }

  return { state, acceptOffer, dismissOffer, prepareSave };
}

import type { StorageStore } from './storageStore';
import { splitNotes } from '../domain/notes';
import type { Session } from '../domain/records';

/** Keeps the lines of notes that a concurrent edit replaced, until the user adds them back or dismisses them. */
export function createReplacedNotesStore(storageStore: StorageStore) {
  const state = storageStore.createDeviceState<{ linesBySessionId: Record<string, string[]> }>('replacedNotes', {
    linesBySessionId: {},
  });

  const getLines = (sessionId: string) => state.getState().linesBySessionId[sessionId] ?? [];

  function setLines(sessionId: string, lines: string[]): void {
    const linesBySessionId = { ...state.getState().linesBySessionId, [sessionId]: lines };
    if (lines.length === 0) delete linesBySessionId[sessionId];
    state.setState({ linesBySessionId });
  }

  function addLines(sessionId: string, lines: readonly string[]): void {
    if (lines.length > 0) setLines(sessionId, [...new Set([...getLines(sessionId), ...lines])]);
  }

  function removeLines(sessionId: string, lines: readonly string[]): void {
    const remainingLines = getLines(sessionId).filter((line) => !lines.includes(line));
    if (lines.length > 0) setLines(sessionId, remainingLines);
  }

  /** Returns the replaced lines of `session`, except those that a later edit has already brought back. */
  function getMissingLines({ id, notes }: Session): string[] {
    const currentLines = splitNotes(notes);
    return getLines(id).filter((line) => !currentLines.includes(line));
  }

  return { getMissingLines, addLines, removeLines };
}

import { splitNotes } from '../../domain/notes';

interface NotesConflict {
  /** The notes from which both edits started. */
  baseNotes: string;
  olderNotes: string;
  newerNotes: string;
}

/** Returns the lines that the older edit wrote and the newer edit lacks. */
export function getReplacedLines({ baseNotes, olderNotes, newerNotes }: NotesConflict): string[] {
  const knownLines = new Set([...splitNotes(baseNotes), ...splitNotes(newerNotes)]);
  return splitNotes(olderNotes).filter((line) => !knownLines.has(line));
}

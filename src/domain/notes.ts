import { truncateStart } from './text';

/** A line of a card on a 390 pt phone. */
const CHARACTERS_PER_LINE = 42;

/** Returns the quick notes of a session: the non-blank lines of `notes`. */
export function splitNotes(notes: string): string[] {
  return notes
    .split(/\r\n?|\n/)
    .map((line) => line.trim())
    .filter((line) => line !== '');
}

/** Joins `lines` into a `notes` value. Blank elements are dropped, and a multi-line element becomes several lines. */
export function joinNotes(lines: readonly string[]): string {
  return lines.flatMap(splitNotes).join('\n');
}

/** Replaces the quick note at `lineIndex`. Blank `text` removes it. */
export function replaceNote(notes: string, lineIndex: number, text: string): string {
  return joinNotes(splitNotes(notes).map((line, index) => (index === lineIndex ? text : line)));
}

/** Returns the last of `notes` that are estimated to fit in `maxLineCount` wrapped lines, else the end of the last one. */
export function getLatestNotes(notes: readonly string[], maxLineCount: number): string[] {
  const latestNotes: string[] = [];
  let lineCount = 0;
  for (const note of [...notes].reverse()) {
    lineCount += Math.ceil(note.length / CHARACTERS_PER_LINE);
    if (lineCount > maxLineCount && latestNotes.length > 0) break;
    latestNotes.unshift(truncateStart(note, maxLineCount * CHARACTERS_PER_LINE));
  }
  return latestNotes;
}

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

import { collapseWhitespace, removeInvisibleCharacters, splitGraphemes } from '../../domain/text';

/** File systems allow 255 bytes. The rest is for the part number and the extensions. */
const MAX_STEM_BYTE_COUNT = 200;

const SEPARATORS = /[/\\:|]/g;
/** Characters that a file system or a file URI reserves, control characters and text direction overrides. */
const UNSAFE_CHARACTERS = /[*?"<>#%[\]{}^`\p{Cc}\u202a-\u202e\u2066-\u2069]/gu;

function truncateToByteCount(text: string, maxByteCount: number): string {
  const encoder = new TextEncoder();
  const graphemes = splitGraphemes(text);
  while (encoder.encode(graphemes.join('')).length > maxByteCount) graphemes.pop();
  return graphemes.join('');
}

function getFileStem(title: string): string {
  const safeTitle = title
    .normalize('NFC')
    .replace(/: /g, ' - ')
    .replace(SEPARATORS, '-')
    .replace(UNSAFE_CHARACTERS, ' ');
  // A leading dot hides the file.
  const stem = truncateToByteCount(collapseWhitespace(safeTitle), MAX_STEM_BYTE_COUNT).replace(/^[-. ]+|[-. ]+$/g, '');
  return removeInvisibleCharacters(stem).trim() === '' ? 'Project report' : stem;
}

/** Returns "1-72 Spitfire.pdf", or "1-72 Spitfire (2 of 3).pdf". Letters of any script and emoji are kept. */
export function getReportFileName(title: string, fileIndex: number, fileCount: number): string {
  const stem = getFileStem(title);
  return fileCount === 1 ? `${stem}.pdf` : `${stem} (${fileIndex + 1} of ${fileCount}).pdf`;
}

import { memoizeByText } from './memoizeByText';
import { normalizeDigits } from '../../domain/text';

/** One non-ASCII code point, with the kana voicing mark that follows it. */
const NON_ASCII_CHARACTER = /[\u0080-\u{10FFFF}][\u3099\u309A\uFF9E\uFF9F]?/gu;

/** Latin, Greek and Cyrillic accents, Hebrew points, Arabic vowel marks and tatweel. Indic and Thai signs are kept. */
const DIACRITICS = /[\u0300-\u036F\u0591-\u05BD\u05BF\u05C1\u05C2\u05C7\u0610-\u061A\u0640\u064B-\u065F\u0670]/g;

/** Soft hyphen, zero-width characters, direction marks and variation selectors. */
const INVISIBLE_CHARACTERS = /[\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFE00-\uFE0F]/g;

const VOICED_KANA = /.[\u3099\u309A]/g;
const KATAKANA = /[ァ-ヶ]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = -0x60;

/** Lowercase characters that Unicode does not decompose, by the text that replaces them. */
const VARIANTS_BY_REPLACEMENT = {
  ae: 'æ',
  d: 'đð',
  h: 'ħ',
  i: 'ı',
  l: 'ł',
  o: 'ø',
  oe: 'œ',
  ss: 'ß',
  t: 'ŧ',
  th: 'þ',
  // Greek and Hebrew final forms.
  σ: 'ς',
  כ: 'ך',
  מ: 'ם',
  נ: 'ן',
  פ: 'ף',
  צ: 'ץ',
  // Arabic and Persian letters that are typed interchangeably.
  ا: 'ٱ',
  ك: 'ک',
  ه: 'ة',
  ي: 'ىی',
  // Typographic punctuation.
  "'": '‘’‚ʼ′',
  '"': '“”„«»',
  '/': '⁄',
  x: '×',
};

function replaceVariant(character: string): string {
  return Object.entries(VARIANTS_BY_REPLACEMENT).find(([, variants]) => variants.includes(character))?.[0] ?? character;
}

// Memoized because each `normalize` call on Android goes through JNI.
const foldCharacter = memoizeByText((character) =>
  normalizeDigits(character)
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITICS, '')
    .replace(INVISIBLE_CHARACTERS, '')
    // Recomposed, since a decomposed ぎ would start with き.
    .replace(VOICED_KANA, (kana) => kana.normalize('NFC'))
    .replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA_OFFSET))
    // The space keeps "2½" from becoming "21/2".
    .replace(/^\d⁄/, ' $&')
    .replace(/./g, replaceVariant),
);

/** Removes differences of case, diacritics and width. Each character folds independently of its neighbors. */
export function foldText(text: string): string {
  return text.replace(NON_ASCII_CHARACTER, foldCharacter).toLowerCase();
}

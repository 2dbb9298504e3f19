import { memoizeByText } from '../../domain/memoizeByText';
import { normalizeDigits, removeInvisibleCharacters } from '../../domain/text';

/** One non-ASCII code point, with the kana voicing mark that follows it. */
const NON_ASCII_CHARACTER = /[\u0080-\u{10FFFF}][\u3099\u309A\uFF9E\uFF9F]?/gu;

/** Latin, Greek and Cyrillic accents, Hebrew points, Arabic vowel marks and tatweel. Indic and Thai signs are kept. */
const DIACRITICS = /[\u0300-\u036F\u0591-\u05BD\u05BF\u05C1\u05C2\u05C7\u0610-\u061A\u0640\u064B-\u065F\u0670]/g;

const VOICED_KANA = /.[\u3099\u309A]/g;
const KATAKANA = /[ァ-ヶ]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = -0x60;

/** Lowercase letters and punctuation that Unicode decomposition does not unify, by the text that replaces them. */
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
  "'": '‘’‚ʼʻ′´‹›\u05F3',
  '"': '“”„«»″\u05F4',
  '-': '−',
  '.': '\u066B',
  '/': '⁄',
  x: '×',
};

const REPLACEMENTS_BY_VARIANT = new Map(
  Object.entries(VARIANTS_BY_REPLACEMENT).flatMap(([replacement, variants]) =>
    [...variants].map((variant) => [variant, replacement] as const),
  ),
);

const replaceVariant = (character: string) => REPLACEMENTS_BY_VARIANT.get(character) ?? character;

// Memoized because each `normalize` call on Android goes through JNI.
const foldCharacter = memoizeByText((character) =>
  // Variants are also replaced before decomposition, which turns ´ into a space and ″ into two primes.
  normalizeDigits(removeInvisibleCharacters(replaceVariant(character)))
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITICS, '')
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

import { getDefaultTag } from './tokens/lexicon';
import { removeFillers } from './tokens/removeFillers';
import { hasTag, type Punctuation, type Token } from './tokens/token';
import { TIME_UNITS } from './vocabulary/units';

const WORDS_BY_CONTRACTION = new Map(
  Object.entries({ nt: 'not', ll: 'will', ve: 'have', re: 'are', m: 'am', d: 'would', s: 'is' }),
);
const WORDS_BY_NEGATED_STEM = new Map(Object.entries({ wo: 'will', ca: 'can', ai: 'is' }));

const CONTRACTION = /^(?!let['’]s)([a-z-]{1,30}?)(n['’]t|['’](?:ll|ve|re|m|d|s))\W{0,4}$/i;
/** Typed text often omits the apostrophe: "didnt", "ive". */
const UNMARKED_CONTRACTION =
  /^((?:do|does|did|is|are|was|were|has|have|had|could|should|would|wo|ca)(?=nt)|i(?=m|ve)|(?:that|there)(?=s))(nt|m|ve|s)\W{0,4}$/i;
const ABBREVIATION = /^(approx|fl|sq|oz|lbs?|ft|yds?|tsp|tbsp|e\.g|i\.e|vs|dr|mr|st)\.$/i;
/** Punctuation that ends a word although no space follows it: "the top,glued", "the top.Glued". */
const UNSPACED_PUNCTUATION = /[—…]|[a-z](?:[,;!?](?=[A-Za-z])|\.(?=[A-Z]))/g;
const PUNCTUATION_ONLY = /^[-–—•*.,;:!?…]+$/;
/** The repetition counts are bounded so that a long run of punctuation is matched in linear time. */
const EDGE_PUNCTUATION = /^["'“‘([]{1,4}|["'”’)\].,;:!?…–—]{1,8}$/g;

/** Accents, apostrophes, and hyphens other than that of a code such as "XF-62". */
const IGNORED_CHARACTERS = /[\u0300-\u036f]|['’]|-(?!\d)/g;

function getPunctuation(text: string): Punctuation {
  if (/[.!?;…。]["'”’)\]]?$/.test(text) && !ABBREVIATION.test(text)) return 'period';
  return /([,:–—]["'”’)\]]?|^-+)$/.test(text) ? 'comma' : 'none';
}

function normalizeWord(text: string): string {
  if (text === '&') return 'and';
  if (text === 'w/') return 'with';
  return text.toLowerCase().normalize('NFD').replace(EDGE_PUNCTUATION, '').replace(IGNORED_CHARACTERS, '');
}

function createToken(text: string, word: string, isAttached = false): Token {
  return { text, word, tag: getDefaultTag(word), punctuation: getPunctuation(text), isAttached };
}

/** Returns one token for `text`, or one for each part of "isn't", "twenty-five" or "half-hour". */
function createTokens(text: string): Token[] {
  const [, stem, suffix] = CONTRACTION.exec(text) ?? UNMARKED_CONTRACTION.exec(text) ?? [];
  if (stem !== undefined && suffix !== undefined) {
    return [
      createToken(stem, WORDS_BY_NEGATED_STEM.get(stem.toLowerCase()) ?? normalizeWord(stem)),
      createToken(text.slice(stem.length), WORDS_BY_CONTRACTION.get(normalizeWord(suffix)) ?? suffix, true),
    ];
  }

  const [, ...parts] = /^(\w+-)([a-z]+\W?)$/i.exec(text) ?? [];
  const partTokens = parts.map((part, index) => createToken(part, normalizeWord(part), index > 0));
  const isNumeric =
    hasTag(partTokens[0], 'number') && partTokens.every(({ tag, word }) => tag === 'number' || TIME_UNITS.has(word));
  return isNumeric ? partTokens : [createToken(text, normalizeWord(text))];
}

function tokenizeLine(line: string): Token[] {
  const tokens: Token[] = [];
  for (const text of line.replace(UNSPACED_PUNCTUATION, '$& ').match(/\S+/g) ?? []) {
    const previousToken = tokens.at(-1);
    if (!PUNCTUATION_ONLY.test(text)) tokens.push(...createTokens(text));
    else if (previousToken?.punctuation === 'none') {
      previousToken.text += ` ${text}`;
      previousToken.punctuation = getPunctuation(text);
    }
  }

  const lastToken = tokens.at(-1);
  if (lastToken !== undefined) lastToken.punctuation = 'period';
  return tokens;
}

/** Splits `text` into tokens with their default tags, without fillers. A line break ends a sentence. */
export function tokenizeText(text: string): Token[] {
  return removeFillers(text.split('\n').flatMap(tokenizeLine));
}

import { resolveOpenClassTag } from './resolveOpenClassTag';
import { resolveVerbTag } from './resolveVerbTag';
import { hasDirectObject } from '../tokens/directObjects';
import { getDefaultTag, isCraftVerb } from '../tokens/lexicon';
import { getNextToken, getPreviousToken, hasTag, hasWord, isProperName, type Tag, type Token } from '../tokens/token';
import { MATERIALS } from '../vocabulary/materials';
import { TOOLS } from '../vocabulary/nonMaterials';
import { PhraseSet } from '../vocabulary/PhraseSet';
import { COLORS } from '../vocabulary/productNames';
import {
  ADVERB_PHRASES,
  LINKING_VERBS,
  NUMBER_PHRASES,
  PREPOSITION_PHRASES,
  TIME_PHRASES,
} from '../vocabulary/taggingCues';

const PHRASE_TAGS: [PhraseSet, Tag][] = [
  [MATERIALS, 'noun'],
  [TOOLS, 'noun'],
  [COLORS, 'noun'],
  [NUMBER_PHRASES, 'number'],
  [TIME_PHRASES, 'time'],
  [ADVERB_PHRASES, 'adverb'],
  [PREPOSITION_PHRASES, 'preposition'],
];

/** Returns the tags of the fixed phrase of two or more words that starts at `index`, or an empty array. */
function getPhraseTags(tokens: readonly Token[], index: number): Tag[] {
  const previous = getPreviousToken(tokens, index);
  const isAfterModifier = hasTag(previous, 'determiner', 'adjective') || hasWord(previous, 'with', 'of');
  const nextToken = getNextToken(tokens, index);
  if (nextToken === undefined) return [];

  for (const [phrases, tag] of PHRASE_TAGS) {
    const length = phrases.getMatchLength(tokens, index);
    const isPartitive = tag === 'adverb' && hasWord(tokens[index + length], 'of');
    if (length > 1 && !isPartitive) return new Array<Tag>(length).fill(tag);
  }

  // The first word of a compound verb, as in "dry fitted" or "top stitch", acts as an adverb.
  const word = `${tokens[index]?.word}${nextToken.word}`;
  const isCompoundVerb = isCraftVerb({ word }) && getDefaultTag(word) === nextToken.tag;
  if (!isCompoundVerb) return [];
  // "Rod and super glue" names a material, and "super glue the rod" is a command.
  const isMaterialName =
    MATERIALS.hasToken(nextToken) && !hasDirectObject(tokens, index + 1) && !hasWord(previous, 'to');
  return isAfterModifier || isMaterialName ? ['noun', 'noun'] : ['adverb'];
}

/** Resolves the common words that belong to several classes. Returns `undefined` for any other word. */
function resolveAmbiguousWord(token: Token, previous: Token | undefined, next: Token | undefined): Tag | undefined {
  switch (token.word) {
    case 'this':
    case 'that':
    case 'these':
    case 'those':
      return hasTag(next, 'noun', 'adjective', 'number', 'baseVerb') && !hasWord(next, 'need', 'look')
        ? 'determiner'
        : 'pronoun';
    case 'all':
    case 'both':
      return hasTag(previous, 'auxiliary', 'pronoun', 'subjectPronoun') ? 'adverb' : 'determiner';
    case 'is':
      // A possessive, as in "the fox's tail", modifies the next noun.
      return token.isAttached && hasTag(previous, 'noun', 'time') && hasTag(next, 'noun') && !next?.word.endsWith('ing')
        ? 'adjective'
        : 'auxiliary';
    case 'can':
      return isArticle(previous) || hasWord(next, 'of') ? 'noun' : 'auxiliary';
    case 'left':
      return hasTag(next, 'noun') && !hasTag(previous, 'noun', 'pronoun', 'subjectPronoun') ? 'adjective' : undefined;
    case 'back':
      return hasTag(next, 'noun') && !hasTag(previous, 'pastVerb', 'baseVerb', 'pronoun', 'noun') ? 'noun' : undefined;
    case 'close':
      return hasTag(previous, 'adverb', 'auxiliary') && !hasTag(next, 'determiner', 'pronoun')
        ? 'adjective'
        : undefined;
    case 'so':
      return hasTag(previous, 'auxiliary') || (LINKING_VERBS.hasToken(previous) && hasTag(next, 'adjective', 'noun'))
        ? 'adverb'
        : undefined;
    default:
      return undefined;
  }
}

function isArticle(token: Token | undefined): boolean {
  return hasWord(token, 'the', 'a', 'an', 'my', 'its');
}

function resolveTag(tokens: readonly Token[], index: number, token: Token): Tag {
  const previous = getPreviousToken(tokens, index);
  const next = getNextToken(tokens, index);
  const wordTag = resolveAmbiguousWord(token, previous, next);
  if (wordTag !== undefined) return wordTag;

  if (hasTag(token, 'conjunction', 'subordinator')) {
    // "It fits though." ends with an adverb.
    return previous !== undefined && next === undefined && !hasWord(token, 'and', 'but', 'so') ? 'adverb' : token.tag;
  }
  if (isArticle(previous) && hasTag(token, 'particle', 'preposition')) return 'noun';
  if (isArticle(previous) && hasTag(token, 'adverb', 'time')) return 'adjective';
  if (hasTag(token, 'noun', 'adjective', 'particle')) return resolveOpenClassTag(tokens, index, token);
  if (!hasTag(token, 'auxiliary', 'baseVerb', 'pastVerb', 'presentVerb', 'gerund')) return token.tag;

  if (isProperName(tokens, index) && !hasTag(token, 'auxiliary') && !hasTag(next, 'determiner', 'pronoun')) {
    return 'noun';
  }
  const verbTag = resolveVerbTag(tokens, index, token);
  return verbTag === 'noun' ? resolveOpenClassTag(tokens, index, { ...token, tag: 'noun' }) : verbTag;
}

/** Corrects default tags from left to right, so each rule sees final tags behind it and default tags ahead. */
export function tagTokens(defaultTokens: readonly Token[]): Token[] {
  const tokens = [...defaultTokens];
  let pendingTags: Tag[] = [];
  defaultTokens.forEach((token, index) => {
    if (pendingTags.length === 0) pendingTags = getPhraseTags(tokens, index);
    tokens[index] = { ...token, tag: pendingTags.shift() ?? resolveTag(tokens, index, token) };
  });
  return tokens;
}

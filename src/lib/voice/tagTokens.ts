import { getDefaultTag, isCraftVerb } from './lexicon';
import type { PhraseSet } from './PhraseSet';
import { resolveVerbTag } from './resolveVerbTag';
import { getNextToken, getPreviousToken, hasTag, hasWord, isProperName, type Tag, type Token } from './token';
import { ADVERB_PHRASES, NUMBER_PHRASES, PREPOSITION_PHRASES, TIME_PHRASES } from './vocabulary/grammar';
import { MATERIALS } from './vocabulary/materials';
import { TOOLS } from './vocabulary/nonMaterials';
import { COLORS } from './vocabulary/productNames';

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
  const isAfterModifier = hasTag(getPreviousToken(tokens, index), 'determiner', 'adjective');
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
  return isAfterModifier ? ['noun', 'noun'] : ['adverb'];
}

function resolveTag(tokens: readonly Token[], index: number, token: Token): Tag {
  const previous = getPreviousToken(tokens, index);
  const next = getNextToken(tokens, index);
  const isAfterArticle = hasWord(previous, 'the', 'a', 'an', 'my', 'its');
  const isBeforeNoun = hasTag(next, 'noun', 'adjective', 'number', 'baseVerb');

  switch (token.word) {
    case 'this':
    case 'that':
    case 'these':
    case 'those':
      return isBeforeNoun && !hasWord(next, 'need', 'look') ? 'determiner' : 'pronoun';
    case 'all':
    case 'both':
      return hasTag(previous, 'auxiliary', 'pronoun', 'subjectPronoun') ? 'adverb' : 'determiner';
    case 'is':
      return token.isAttached && hasTag(previous, 'noun', 'time') && hasTag(next, 'noun') ? 'adjective' : 'auxiliary';
    case 'can':
      return isAfterArticle || hasWord(next, 'of') ? 'noun' : 'auxiliary';
    case 'next':
      return isAfterArticle ? 'adjective' : 'time';
    case 'left':
      return hasTag(next, 'noun') || isAfterArticle ? 'adjective' : resolveVerbTag(tokens, index, token);
    case 'so':
      return hasTag(previous, 'auxiliary') || next === undefined ? 'adverb' : 'conjunction';
  }

  switch (token.tag) {
    case 'conjunction':
    case 'subordinator':
      return previous !== undefined && next === undefined ? 'adverb' : token.tag;
    case 'particle':
    case 'time':
      return isAfterArticle ? 'noun' : token.tag;
    case 'preposition':
      return isAfterArticle ? 'noun' : 'preposition';
    case 'baseVerb':
    case 'pastVerb':
    case 'presentVerb':
    case 'gerund':
      return isProperName(tokens, index) && !hasTag(next, 'determiner', 'pronoun')
        ? 'noun'
        : resolveVerbTag(tokens, index, token);
    case 'auxiliary':
      return resolveVerbTag(tokens, index, token);
    default:
      return token.tag;
  }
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

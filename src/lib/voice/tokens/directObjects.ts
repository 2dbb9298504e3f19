import { isCraftVerb } from './lexicon';
import { getNextToken, hasTag, hasWord, isFiniteVerb, type Token } from './token';
import { REPORTING_PHRASES, SPEAKER_PREDICATES } from '../vocabulary/splittingCues';
import { BEHAVIOR_VERBS } from '../vocabulary/taggingCues';

const MAX_OBJECT_LENGTH = 4;

/** True if a pronoun or a determiner follows `index` and does not start the subject of another clause. */
export function hasDirectObject(tokens: readonly Token[], index: number): boolean {
  const next = getNextToken(tokens, index);
  if (!hasTag(next, 'pronoun', 'determiner')) return false;

  let lastIndex = index + 1;
  const maxIndex = hasTag(next, 'pronoun') ? lastIndex : index + MAX_OBJECT_LENGTH;
  while (lastIndex < maxIndex && hasTag(getNextToken(tokens, lastIndex), 'noun', 'adjective', 'baseVerb')) lastIndex++;

  const tokenAfterObject = getNextToken(tokens, lastIndex);
  if (hasTag(tokenAfterObject, 'auxiliary') || hasWord(tokenAfterObject, 'looks', 'needs', 'came', 'went'))
    return false;
  const isSpeakerVerb = isCraftVerb(tokenAfterObject) || SPEAKER_PREDICATES.matchesAt(tokens, lastIndex + 1);
  return !hasWord(next, 'it') || !isFiniteVerb(tokenAfterObject) || isSpeakerVerb;
}

/** True if the noun phrase after `index` is the object of the token at `index`. */
export function takesObject(tokens: readonly Token[], index: number): boolean {
  const token = tokens[index];
  if (REPORTING_PHRASES.hasToken(token)) return false;
  if (hasTag(token, 'particle')) return takesObject(tokens, index - 1);
  if (hasTag(token, 'pastVerb')) return !hasTag(tokens[index - 1], 'noun', 'pronoun');
  if (hasTag(token, 'participle')) return hasWord(tokens[index - 1], 'have');
  return (
    hasTag(token, 'preposition', 'auxiliary') ||
    hasWord(token, 'need', 'needs', 'want', 'wants') ||
    (hasTag(token, 'baseVerb', 'gerund') && (isCraftVerb(token) || !BEHAVIOR_VERBS.hasToken(token)))
  );
}

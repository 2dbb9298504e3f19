import { isCraftVerb } from './lexicon';
import { hasDirectObject } from './resolveVerbTag';
import { hasTag, hasWord, isFiniteVerb, isPlural, type Tag, type Token } from './token';
import { INFINITIVE_MARKERS, LEADING_ADVERBS, REPORTING_PHRASES, SPEAKER_PREDICATES } from './vocabulary/grammar';

/** Returns the start of the run of tokens with one of `tags` that ends before `endIndex`. */
export function skipBackward(tokens: readonly Token[], endIndex: number, ...tags: Tag[]): number {
  let index = endIndex;
  while (hasTag(tokens[index - 1], ...tags)) index--;
  return index;
}

function findNounPhraseStart(tokens: readonly Token[], endIndex: number): number {
  if (hasTag(tokens[endIndex - 1], 'pronoun', 'subjectPronoun', 'gerund')) return endIndex - 1;
  const nounIndex = skipBackward(tokens, endIndex, 'noun');
  let index = skipBackward(tokens, nounIndex, 'adjective', 'number');
  // A noun can precede "one" within a phrase: "the back one".
  if (hasWord(tokens[index], 'one') && nounIndex === endIndex && !hasWord(tokens[endIndex], 'of')) {
    const modifierIndex = skipBackward(tokens, index, 'noun', 'adjective');
    if (hasWord(tokens[modifierIndex - 1], 'the') && !takesObject(tokens, modifierIndex - 2)) index = modifierIndex;
  }
  index = skipBackward(tokens, index, 'determiner');
  return hasWord(tokens[index - 1], 'half') ? index - 1 : index;
}

/** True if the noun phrase after `index` is the object of the token at `index`. */
function takesObject(tokens: readonly Token[], index: number): boolean {
  const token = tokens[index];
  if (REPORTING_PHRASES.hasToken(token)) return false;
  if (hasTag(token, 'particle')) return takesObject(tokens, index - 1);
  if (hasTag(token, 'pastVerb')) return !hasTag(tokens[index - 1], 'noun', 'pronoun');
  if (hasTag(token, 'participle')) return hasWord(tokens[index - 1], 'have');
  return hasTag(token, 'preposition') || (hasTag(token, 'baseVerb', 'gerund') && isCraftVerb(token));
}

/** Returns the start of the phrase that ends `tokens` ("the nut on the axle"), or `null` if it is a verb's object. */
function findFreeNounPhrase(tokens: readonly Token[], endIndex: number): number | null {
  const startIndex = findNounPhraseStart(tokens, endIndex);
  if (startIndex === endIndex) return null;
  if (!takesObject(tokens, startIndex - 1)) return startIndex;
  return hasTag(tokens[startIndex - 1], 'preposition') ? findFreeNounPhrase(tokens, startIndex - 1) : null;
}

/** Returns the start of the subject at the end of `tokens`, for a predicate that must have one. */
export function findPredicateSubject(tokens: readonly Token[], endIndex = tokens.length): number {
  const freeIndex = findFreeNounPhrase(tokens, endIndex);
  if (freeIndex !== null) return freeIndex;

  // An object and a subject without a determiner are adjacent: "cleaned the gears | nozzle is blocked".
  const nounIndex = skipBackward(tokens, endIndex, 'noun');
  const startIndex = findNounPhraseStart(tokens, endIndex);
  const isAfterParticle =
    hasWord(tokens[startIndex - 1], 'on', 'in') && hasTag(tokens[startIndex - 2], 'pronoun', 'auxiliary');
  if (endIndex - nounIndex < 2 || isAfterParticle) return startIndex;
  const pluralOffset = tokens.slice(nounIndex, endIndex - 1).findIndex(isPlural);
  return pluralOffset === -1 ? endIndex - 1 : nounIndex + pluralOffset + 1;
}

/** True if the verb that starts `rest` has the speaker as its omitted subject: "sanded the top", "need to". */
function hasOmittedSubject(rest: readonly Token[]): boolean {
  if (hasTag(rest[0], 'baseVerb')) return true;
  if (SPEAKER_PREDICATES.matchesAt(rest, 0))
    return !rest.slice(1, 3).some((token) => hasWord(token, 'be', 'go', 'come'));
  const hasObject = hasDirectObject(rest, hasTag(rest[1], 'particle') ? 1 : 0) || hasTag(rest[1], 'number');
  return hasTag(rest[0], 'pastVerb') && isCraftVerb(rest[0]) && hasObject;
}

/** Returns the index in `clause` of the subject of the verb that starts `rest`, or of the verb if it has none. */
export function findVerbSubject(clause: readonly Token[], rest: readonly Token[]): number {
  const adverbIndex = skipBackward(clause, clause.length, 'adverb');
  const previous = clause[adverbIndex - 1];
  if (INFINITIVE_MARKERS.hasToken(previous) || hasTag(previous, 'auxiliary')) return 0;
  if (hasTag(previous, 'subjectPronoun')) return skipLeadingAdverbs(clause, adverbIndex - 1);

  const verbIndex = skipLeadingAdverbs(clause, clause.length, rest[0]);
  if (hasOmittedSubject(rest)) return verbIndex;
  if (!hasTag(previous, 'noun', 'pronoun', 'number', 'gerund', 'determiner', 'adjective')) {
    return clause.some(isFiniteVerb) ? verbIndex : 0;
  }
  if (hasTag(previous, 'adjective') && !hasTag(clause[adverbIndex - 2], 'determiner')) return verbIndex;
  if (hasTag(rest[0], 'auxiliary') && !hasWord(rest[0], 'will', 'should', 'must', 'might', 'could', 'can', 'did')) {
    return findPredicateSubject(clause, adverbIndex);
  }

  const isIntransitive = !isCraftVerb(rest[0]) && !hasDirectObject(rest, 0);
  const isAfterNounPair = adverbIndex - skipBackward(clause, adverbIndex, 'noun') > 1;
  if (isIntransitive && isAfterNounPair) return findPredicateSubject(clause, adverbIndex);
  return findFreeNounPhrase(clause, adverbIndex) ?? verbIndex;
}

/** Moves `index` back over adverbs that open a clause, and over the first word of a compound `verb`. */
function skipLeadingAdverbs(clause: readonly Token[], index: number, verb?: Token): number {
  const isCompoundVerb = verb !== undefined && isCraftVerb({ word: `${clause[index - 1]?.word}${verb.word}` });
  let startIndex = isCompoundVerb ? index - 1 : index;
  while (LEADING_ADVERBS.hasToken(clause[startIndex - 1])) startIndex--;
  return startIndex;
}

import { hasDirectObject } from '../tagging/verbContext';
import { isCraftVerb, isInLexicon } from '../tokens/lexicon';
import { hasTag, hasWord, isFiniteVerb, isPlural, type Tag, type Token } from '../tokens/token';
import { APPROXIMATIONS } from '../vocabulary/fillers';
import { MATERIALS } from '../vocabulary/materials';
import { TOOLS } from '../vocabulary/nonMaterials';
import { LEADING_ADVERBS, REPORTING_PHRASES, SPEAKER_PREDICATES } from '../vocabulary/splittingCues';
import { BEHAVIOR_VERBS, INFINITIVE_MARKERS } from '../vocabulary/taggingCues';

/** Returns the start of the run of tokens with one of `tags` that ends before `endIndex`. */
export function skipBackward(tokens: readonly Token[], endIndex: number, ...tags: Tag[]): number {
  let index = endIndex;
  while (hasTag(tokens[index - 1], ...tags)) index--;
  return index;
}

function findNounPhraseStart(tokens: readonly Token[], endIndex: number): number {
  if (hasTag(tokens[endIndex - 1], 'pronoun', 'subjectPronoun', 'gerund')) return endIndex - 1;
  // Any modifiers can follow an ungoverned "the": "the back two holes".
  const modifierIndex = skipBackward(tokens, endIndex, 'noun', 'adjective', 'number');
  const hasFreeArticle = hasWord(tokens[modifierIndex - 1], 'the') && !takesObject(tokens, modifierIndex - 2);
  let index = hasFreeArticle
    ? modifierIndex
    : skipBackward(tokens, skipBackward(tokens, endIndex, 'noun'), 'adjective', 'number');
  if (hasTag(tokens[index - 1], 'determiner')) index--;
  return hasWord(tokens[index - 1], 'half', 'all', 'both') ? index - 1 : index;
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
  const objectEndOffset = tokens
    .slice(nounIndex, endIndex - 1)
    .findLastIndex((token) => isPlural(token) || MATERIALS.hasToken(token) || TOOLS.hasToken(token));
  return objectEndOffset === -1 ? endIndex - 1 : nounIndex + objectEndOffset + 1;
}

/** True if the verb that starts `rest` has the speaker as its omitted subject: "sanded the top", "need to". */
function hasOmittedSubject(rest: readonly Token[]): boolean {
  if (hasTag(rest[0], 'baseVerb')) return true;
  if (SPEAKER_PREDICATES.matchesAt(rest, 0)) {
    return !rest.slice(1, 3).some((token) => hasWord(token, 'be', 'go', 'come'));
  }
  const hasObject = hasDirectObject(rest, hasTag(rest[1], 'particle') ? 1 : 0) || hasTag(rest[1], 'number');
  // A verb outside the lexicon that takes an object is most often a craft's own term.
  const isByMaker = isCraftVerb(rest[0]) || !isInLexicon(rest[0]) || hasWord(rest[1], 'it', 'them');
  return hasTag(rest[0], 'pastVerb') && hasObject && isByMaker;
}

/** True if the verb after `clause` continues a verb phrase: "will | sand", "to | glue", "let it | dry". */
function continuesVerbPhrase(clause: readonly Token[], verb: Token | undefined): boolean {
  const previous = clause[skipBackward(clause, clause.length, 'adverb') - 1];
  const isAfterLet = hasTag(verb, 'baseVerb') && clause.slice(-2).some((token) => token.word === 'let');
  return isAfterLet || INFINITIVE_MARKERS.hasToken(previous) || hasTag(previous, 'auxiliary');
}

/** Returns the start of a subject that ends before `endIndex` and can be nothing else, or `null`. */
function findCertainSubject(clause: readonly Token[], endIndex: number, verb: Token | undefined): number | null {
  const lastToken = clause[endIndex - 1];
  if (hasTag(lastToken, 'subjectPronoun') || (hasWord(lastToken, 'it') && !takesObject(clause, endIndex - 2))) {
    return skipLeadingAdverbs(clause, endIndex - 1);
  }

  const startIndex = findFreeNounPhrase(clause, endIndex);
  if (startIndex === null || !hasWord(clause[startIndex], 'the', 'one', 'my', 'that', 'this')) return null;
  return startIndex === 0 || (isPlural(lastToken) && hasTag(verb, 'presentVerb')) ? startIndex : null;
}

/** Returns the index in `clause` of the subject of the verb that starts `rest`, or of the verb if it has none. */
export function findVerbSubject(clause: readonly Token[], rest: readonly Token[]): number {
  const [verb, next] = rest;
  if (continuesVerbPhrase(clause, verb)) return 0;
  const endIndex = skipBackward(clause, clause.length, 'adverb');
  const certainIndex = hasTag(verb, 'baseVerb') ? null : findCertainSubject(clause, endIndex, verb);
  if (certainIndex !== null) return certainIndex;

  const lastToken = clause[endIndex - 1];
  const verbIndex = skipLeadingAdverbs(clause, clause.length, verb);
  const isAfterPredicate = hasTag(lastToken, 'adjective') && !hasTag(clause[endIndex - 2], 'determiner');
  if (hasOmittedSubject(rest) || isAfterPredicate) return verbIndex;
  if (!hasTag(lastToken, 'noun', 'pronoun', 'number', 'gerund', 'determiner', 'adjective')) {
    return clause.some(isFiniteVerb) ? verbIndex : 0;
  }

  const hasObject = hasDirectObject(rest, 0) || hasTag(next, 'number') || APPROXIMATIONS.hasToken(next);
  const isAfterNounPair = endIndex - skipBackward(clause, endIndex, 'noun') > 1;
  const needsSubject = hasWord(verb, 'is', 'are', 'was', 'were', 'has', 'have', 'does', 'do');
  if (needsSubject || (isAfterNounPair && !hasObject && !isCraftVerb(verb))) {
    return findPredicateSubject(clause, endIndex);
  }

  // A counted material is an aside, not the subject of a verb with an object: "three hinges | snapped a screw".
  const subjectIndex = findFreeNounPhrase(clause, endIndex) ?? verbIndex;
  const isAside = hasObject && hasTag(clause[subjectIndex], 'number') && MATERIALS.hasToken(lastToken);
  // A negated phrase is complete in itself: "no problems with the fit | still needs a coat".
  const isNegatedRemark = hasWord(clause[subjectIndex], 'no') && verbIndex < clause.length;
  return isAside || isNegatedRemark ? verbIndex : subjectIndex;
}

/** Moves `index` back over adverbs that open a clause, and over the first word of a compound `verb`. */
export function skipLeadingAdverbs(clause: readonly Token[], index: number, verb?: Token): number {
  const isCompoundVerb = verb !== undefined && isCraftVerb({ word: `${clause[index - 1]?.word}${verb.word}` });
  let startIndex = isCompoundVerb ? index - 1 : index;
  while (LEADING_ADVERBS.hasToken(clause[startIndex - 1])) startIndex--;
  return startIndex;
}

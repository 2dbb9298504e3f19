import { findFreeNounPhrase, findPredicateSubject } from './findSubjectPhrase';
import { hasDirectObject, takesObject } from '../tokens/directObjects';
import { isCraftVerb, isInLexicon } from '../tokens/lexicon';
import { hasTag, hasWord, isFiniteVerb, isPlural, skipBackward, type Token } from '../tokens/token';
import { APPROXIMATIONS } from '../vocabulary/fillers';
import { MATERIALS } from '../vocabulary/materials';
import { LEADING_ADVERBS, SPEAKER_PREDICATES } from '../vocabulary/splittingCues';
import { INFINITIVE_MARKERS } from '../vocabulary/taggingCues';

/** True if the verb that starts `lookahead` has the speaker as its omitted subject: "sanded the top", "need to". */
function hasOmittedSubject(lookahead: readonly Token[]): boolean {
  if (hasTag(lookahead[0], 'baseVerb')) return true;
  if (SPEAKER_PREDICATES.matchesAt(lookahead, 0)) {
    return !lookahead.slice(1, 3).some((token) => hasWord(token, 'be', 'go', 'come'));
  }
  const hasObject =
    hasDirectObject(lookahead, hasTag(lookahead[1], 'particle') ? 1 : 0) || hasTag(lookahead[1], 'number');
  // A verb outside the lexicon that takes an object is most often a craft's own term.
  const isByMaker = isCraftVerb(lookahead[0]) || !isInLexicon(lookahead[0]) || hasWord(lookahead[1], 'it', 'them');
  return hasTag(lookahead[0], 'pastVerb') && hasObject && isByMaker;
}

/** True if the verb after `clause` continues a verb phrase: "will | sand", "to | glue", "let it | dry". */
function continuesVerbPhrase(clause: readonly Token[], verb: Token | undefined): boolean {
  const previous = clause[skipBackward(clause, clause.length, 'adverb') - 1];
  const isAfterLet = hasTag(verb, 'baseVerb') && clause.slice(-2).some((token) => token.word === 'let');
  return isAfterLet || INFINITIVE_MARKERS.hasToken(previous) || hasTag(previous, 'auxiliary');
}

/** Returns the start of a subject that ends before `endIndex` and can be nothing else, or `null`. */
function findUnambiguousSubject(clause: readonly Token[], endIndex: number, verb: Token | undefined): number | null {
  const lastToken = clause[endIndex - 1];
  if (hasTag(lastToken, 'subjectPronoun') || (hasWord(lastToken, 'it') && !takesObject(clause, endIndex - 2))) {
    return skipLeadingAdverbs(clause, endIndex - 1);
  }

  const startIndex = findFreeNounPhrase(clause, endIndex);
  if (startIndex === null || !hasWord(clause[startIndex], 'the', 'one', 'my', 'that', 'this')) return null;
  return startIndex === 0 || (isPlural(lastToken) && hasTag(verb, 'presentVerb')) ? startIndex : null;
}

/** Returns the index in `clause` of the subject of the verb that starts `lookahead`, or of the verb if it has none. */
export function findVerbSubject(clause: readonly Token[], lookahead: readonly Token[]): number {
  const [verb, next] = lookahead;
  if (continuesVerbPhrase(clause, verb)) return 0;
  const endIndex = skipBackward(clause, clause.length, 'adverb');
  const certainIndex = hasTag(verb, 'baseVerb') ? null : findUnambiguousSubject(clause, endIndex, verb);
  if (certainIndex !== null) return certainIndex;

  const lastToken = clause[endIndex - 1];
  const verbIndex = skipLeadingAdverbs(clause, clause.length, verb);
  const isAfterPredicate = hasTag(lastToken, 'adjective') && !hasTag(clause[endIndex - 2], 'determiner');
  if (hasOmittedSubject(lookahead) || isAfterPredicate) return verbIndex;
  if (!hasTag(lastToken, 'noun', 'pronoun', 'number', 'gerund', 'determiner', 'adjective')) {
    return clause.some(isFiniteVerb) ? verbIndex : 0;
  }

  const hasObject = hasDirectObject(lookahead, 0) || hasTag(next, 'number') || APPROXIMATIONS.hasToken(next);
  const isAfterNounPair = endIndex - skipBackward(clause, endIndex, 'noun') > 1;
  const needsSubject = hasWord(verb, 'is', 'are', 'was', 'were', 'has', 'have', 'does', 'do');
  if (needsSubject || (isAfterNounPair && !hasObject && !isCraftVerb(verb))) {
    return findPredicateSubject(clause, endIndex);
  }

  // A counted material is parenthetical, not the subject of a verb with an object: "three hinges | snapped a screw".
  const subjectIndex = findFreeNounPhrase(clause, endIndex) ?? verbIndex;
  const isParenthetical = hasObject && hasTag(clause[subjectIndex], 'number') && MATERIALS.hasToken(lastToken);
  // A negated phrase is complete in itself: "no problems with the fit | still needs a coat".
  const isNegatedRemark = hasWord(clause[subjectIndex], 'no') && verbIndex < clause.length;
  return isParenthetical || isNegatedRemark ? verbIndex : subjectIndex;
}

/** Moves `index` back over adverbs that open a clause, and over the first word of a compound `verb`. */
export function skipLeadingAdverbs(clause: readonly Token[], index: number, verb?: Token): number {
  const isCompoundVerb = verb !== undefined && isCraftVerb({ word: `${clause[index - 1]?.word}${verb.word}` });
  let startIndex = isCompoundVerb ? index - 1 : index;
  while (LEADING_ADVERBS.hasToken(clause[startIndex - 1])) startIndex--;
  return startIndex;
}

import { isCraftVerb } from './lexicon';
import { getNextToken, getPreviousToken, hasTag, hasWord, isFiniteVerb, isPlural, type Tag, type Token } from './token';
import { BEHAVIOR_VERBS, INFINITIVE_MARKERS, NOUN_LIKE_PAST_FORMS, UNAMBIGUOUS_VERBS } from './vocabulary/grammar';
import { MATERIALS } from './vocabulary/materials';
import { WORKPIECE_PARTS } from './vocabulary/nonMaterials';

interface VerbContext {
  token: Token;
  /** The previous token, not counting adverbs. */
  previous: Token | undefined;
  next: Token | undefined;
  afterNext: Token | undefined;
  isAfterAdverb: boolean;
  hasObject: boolean;
}

const MAX_ADVERB_COUNT = 4;
const MAX_OBJECT_LENGTH = 4;

/** True if a pronoun or a determiner follows `index` and does not start the subject of another clause. */
export function hasDirectObject(tokens: readonly Token[], index: number): boolean {
  const next = getNextToken(tokens, index);
  if (!hasTag(next, 'pronoun', 'determiner')) return false;

  let lastIndex = index + 1;
  const maxIndex = hasTag(next, 'pronoun') ? lastIndex : index + MAX_OBJECT_LENGTH;
  while (lastIndex < maxIndex && hasTag(getNextToken(tokens, lastIndex), 'noun', 'adjective', 'baseVerb')) lastIndex++;
  const tokenAfterObject = getNextToken(tokens, lastIndex);
  return !hasTag(tokenAfterObject, 'auxiliary') && !hasWord(tokenAfterObject, 'looks', 'needs', 'came', 'went');
}

function isAfterNounModifier({ previous, isAfterAdverb }: VerbContext): boolean {
  return !isAfterAdverb && hasTag(previous, 'determiner', 'adjective', 'number', 'preposition');
}

function resolveBaseForm(context: VerbContext): Tag {
  const { token, previous, next, afterNext, hasObject } = context;
  if (INFINITIVE_MARKERS.hasToken(previous)) return 'baseVerb';
  if (hasTag(previous, 'subjectPronoun')) return 'presentVerb';
  if (hasTag(previous, 'determiner')) return 'noun';
  if (hasWord(token, 'need', 'want', 'have', 'think', 'hope')) return 'presentVerb';
  if (hasTag(previous, 'noun') && isPlural(previous) && BEHAVIOR_VERBS.hasToken(token) && !hasObject) {
    return 'presentVerb';
  }
  if (UNAMBIGUOUS_VERBS.hasToken(token) || (token.word.startsWith('re') && isCraftVerb(token))) return 'baseVerb';

  if (previous !== undefined && !hasTag(previous, 'conjunction', 'time', 'auxiliary') && !context.isAfterAdverb) {
    const isNounLike = isAfterNounModifier(context) || MATERIALS.hasToken(token) || WORKPIECE_PARTS.hasToken(token);
    return hasObject && (hasWord(next, 'it', 'them') || (hasWord(next, 'the') && !isNounLike)) ? 'baseVerb' : 'noun';
  }
  if (hasObject) return 'baseVerb';
  // "Glue up went well" starts with a noun, and "glue up the frame" with a verb.
  if (hasTag(next, 'particle')) return isFiniteVerb(afterNext) ? 'noun' : 'baseVerb';
  const isNounLike = MATERIALS.hasToken(token) || WORKPIECE_PARTS.hasToken(token) || !isCraftVerb(token);
  return isNounLike || isFiniteVerb(next) || hasTag(next, 'noun', 'baseVerb') || hasWord(next, 'of')
    ? 'noun'
    : 'baseVerb';
}

function resolvePresentForm(context: VerbContext): Tag {
  const { token, previous, next } = context;
  if (hasWord(token, 'needs', 'wants', 'looks', 'seems', 'keeps', 'feels')) return 'presentVerb';
  if (hasWord(next, 'of') || hasTag(next, 'auxiliary')) return 'noun';
  if (hasTag(previous, 'pronoun', 'subjectPronoun') || hasWord(previous, 'which', 'one')) return 'presentVerb';
  if (isAfterNounModifier(context) || hasTag(previous, 'pastVerb', 'baseVerb', 'gerund', 'auxiliary')) return 'noun';
  return BEHAVIOR_VERBS.hasToken(token) || (context.isAfterAdverb && hasTag(previous, 'noun')) ? 'presentVerb' : 'noun';
}

function resolvePastForm(context: VerbContext): Tag {
  const { token, previous, next, hasObject } = context;
  const isBeforeNoun = hasTag(next, 'noun', 'adjective', 'baseVerb', 'presentVerb');
  if (hasTag(previous, 'auxiliary') || hasWord(previous, 'be', 'been', 'being', 'have')) return 'participle';
  if (INFINITIVE_MARKERS.hasToken(previous)) return 'baseVerb';
  if (hasTag(previous, 'determiner') && !hasWord(previous, 'all', 'both', 'more', 'some')) {
    return isBeforeNoun ? 'adjective' : 'noun';
  }
  if (hasObject) return 'pastVerb';

  const isAfterVerb = hasTag(previous, 'pastVerb', 'baseVerb', 'presentVerb', 'gerund');
  if (NOUN_LIKE_PAST_FORMS.hasToken(token) && !hasTag(next, 'particle', 'number')) {
    if (isAfterNounModifier(context) || isAfterVerb || hasTag(next, 'auxiliary') || hasWord(next, 'of')) return 'noun';
  }
  if (isBeforeNoun && (isAfterNounModifier(context) || isAfterVerb)) return 'adjective';
  return isAfterVerb && !hasTag(next, 'particle', 'number') ? 'participle' : 'pastVerb';
}

function resolveGerund(context: VerbContext): Tag {
  if (context.hasObject) return 'gerund';
  const isAfterDeterminer = hasTag(context.previous, 'determiner') && !context.isAfterAdverb;
  return isAfterDeterminer || MATERIALS.hasToken(context.token) ? 'noun' : 'gerund';
}

/** "Do" and "have" are auxiliaries only before "not" or another verb. */
function resolveAuxiliary({ token, previous, next }: VerbContext): Tag {
  if (!hasWord(token, 'do', 'did', 'have', 'had')) return 'auxiliary';
  if (hasWord(token, 'do', 'have') && INFINITIVE_MARKERS.hasToken(previous)) return 'baseVerb';
  if (hasTag(next, 'adverb', 'pastVerb', 'participle')) return 'auxiliary';
  if (hasWord(token, 'did', 'had')) return 'pastVerb';
  return hasWord(token, 'do') ? 'baseVerb' : 'presentVerb';
}

/** Decides from its neighbors whether `token`, a verb form by default, is a verb, a noun or an adjective. */
export function resolveVerbTag(tokens: readonly Token[], index: number, token: Token): Tag {
  let startIndex = index;
  while (index - startIndex < MAX_ADVERB_COUNT && hasTag(getPreviousToken(tokens, startIndex), 'adverb')) startIndex--;
  const context: VerbContext = {
    token,
    previous: getPreviousToken(tokens, startIndex),
    next: getNextToken(tokens, index),
    afterNext: getNextToken(tokens, index + 1),
    isAfterAdverb: startIndex < index,
    hasObject: hasDirectObject(tokens, index),
  };

  if (token.tag === 'baseVerb') return resolveBaseForm(context);
  if (token.tag === 'presentVerb') return resolvePresentForm(context);
  if (token.tag === 'pastVerb') return resolvePastForm(context);
  return token.tag === 'gerund' ? resolveGerund(context) : resolveAuxiliary(context);
}

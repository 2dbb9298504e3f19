import { isCraftVerb } from './lexicon';
import { getNextToken, getPreviousToken, hasTag, hasWord, isFiniteVerb, isPlural, type Tag, type Token } from './token';
import {
  BEHAVIOR_VERBS,
  COMMAND_PHRASES,
  INFINITIVE_MARKERS,
  NOUN_LIKE_PAST_FORMS,
  SPEAKER_PREDICATES,
  UNAMBIGUOUS_VERBS,
} from './vocabulary/grammar';
import { ADDING_CONTEXTS, USAGE_CONTEXTS } from './vocabulary/materialCues';
import { MATERIALS } from './vocabulary/materials';
import { WORKPIECE_PARTS } from './vocabulary/nonMaterials';
import { PROBLEM_EVENTS, PROBLEM_NOUNS } from './vocabulary/problemCues';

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
  if (
    hasWord(next, 'it') &&
    isFiniteVerb(tokenAfterObject) &&
    !isCraftVerb(tokenAfterObject) &&
    !SPEAKER_PREDICATES.matchesAt(tokens, lastIndex + 1)
  )
    return false;
  return !hasTag(tokenAfterObject, 'auxiliary') && !hasWord(tokenAfterObject, 'looks', 'needs', 'came', 'went');
}

function isAfterNounModifier({ previous, isAfterAdverb }: VerbContext): boolean {
  return !isAfterAdverb && hasTag(previous, 'determiner', 'adjective', 'number', 'preposition');
}

function isThingName(token: Token): boolean {
  return MATERIALS.hasToken(token) || WORKPIECE_PARTS.hasToken(token);
}

/** Decides on a base form that starts a clause: "glue up the frame" is a command, "glue up went well" is not. */
function opensCommand({ token, next, afterNext, hasObject }: VerbContext): boolean {
  if (hasObject) return true;
  if (hasTag(next, 'particle')) return !isFiniteVerb(afterNext);
  if (hasWord(next, 'over', 'in') && hasWord(afterNext, 'it', 'them', 'that', 'those')) return true;
  if (isThingName(token) || isFiniteVerb(next) || hasTag(next, 'noun', 'baseVerb') || hasWord(next, 'of')) return false;
  return isCraftVerb(token) || hasTag(next, 'number');
}

/** Decides on a base form directly after another clause: "the lid sticks | plane it down". */
function opensRunOnCommand(context: VerbContext): boolean {
  const { token, next, afterNext, hasObject } = context;
  const isBeforePronoun =
    hasWord(next, 'it', 'them', 'those') ||
    (hasWord(next, 'that') && hasTag(afterNext, 'preposition', 'particle', 'time'));
  if (hasObject && isBeforePronoun) return true;
  if (isThingName(token) || hasTag(context.previous, 'determiner', 'preposition', 'number')) return false;
  return (hasObject && hasWord(next, 'the')) || (isCraftVerb(token) && hasWord(next, 'once', 'when'));
}

function resolveBaseForm(context: VerbContext): Tag {
  const { token, previous, hasObject } = context;
  if (INFINITIVE_MARKERS.hasToken(previous)) return 'baseVerb';
  if (hasTag(previous, 'subjectPronoun')) return 'presentVerb';
  if (hasTag(previous, 'determiner') && !hasWord(previous, 'any', 'more')) return 'noun';
  if (hasWord(token, 'need', 'want', 'have', 'think', 'hope')) return 'presentVerb';
  if (hasTag(previous, 'noun') && isPlural(previous) && BEHAVIOR_VERBS.hasToken(token) && !hasObject) {
    return 'presentVerb';
  }
  if (UNAMBIGUOUS_VERBS.hasToken(token) || (token.word.startsWith('re') && isCraftVerb(token))) return 'baseVerb';

  const isClauseStart =
    previous === undefined || hasTag(previous, 'conjunction', 'time', 'auxiliary') || context.isAfterAdverb;
  return (isClauseStart ? opensCommand(context) : opensRunOnCommand(context)) ? 'baseVerb' : 'noun';
}

function resolvePresentForm(context: VerbContext): Tag {
  const { token, previous, next } = context;
  if (hasWord(token, 'needs', 'wants', 'looks', 'seems', 'keeps', 'feels')) return 'presentVerb';
  if (hasWord(next, 'of') || hasTag(next, 'auxiliary')) return 'noun';
  if (hasTag(previous, 'pronoun', 'subjectPronoun') || hasWord(previous, 'which')) return 'presentVerb';
  if (hasWord(previous, 'one') && !MATERIALS.hasToken(token)) return 'presentVerb';
  if (isAfterNounModifier(context) || hasTag(previous, 'pastVerb', 'baseVerb', 'gerund', 'auxiliary')) return 'noun';
  if (BEHAVIOR_VERBS.hasToken(token)) return 'presentVerb';
  const isProblemVerb = PROBLEM_EVENTS.hasToken(token) && !PROBLEM_NOUNS.hasToken(token);
  return hasTag(previous, 'noun') && (context.isAfterAdverb || isProblemVerb) ? 'presentVerb' : 'noun';
}

function resolvePastForm(context: VerbContext): Tag {
  const { token, previous, next, hasObject } = context;
  const isBeforeNoun = hasTag(next, 'noun', 'adjective', 'baseVerb', 'presentVerb');
  if (hasTag(previous, 'auxiliary') || hasWord(previous, 'be', 'been', 'being', 'have')) return 'participle';
  if (INFINITIVE_MARKERS.hasToken(previous)) return 'baseVerb';
  if (hasTag(previous, 'determiner') && !hasWord(previous, 'all', 'both', 'more', 'some')) {
    return isBeforeNoun ? 'adjective' : 'noun';
  }
  if (hasObject || hasWord(token, 'used', 'added')) return 'pastVerb';

  const isAfterVerb = hasTag(previous, 'pastVerb', 'baseVerb', 'presentVerb', 'gerund');
  if (NOUN_LIKE_PAST_FORMS.hasToken(token) && !hasTag(next, 'particle', 'number')) {
    if (isAfterNounModifier(context) || isAfterVerb || hasTag(next, 'auxiliary') || hasWord(next, 'of')) return 'noun';
  }
  if (isBeforeNoun && (isAfterNounModifier(context) || isAfterVerb)) return 'adjective';
  // "Cloth covered wire".
  if (
    hasTag(previous, 'noun') &&
    !isPlural(previous) &&
    !context.isAfterAdverb &&
    MATERIALS.hasToken(next) &&
    !USAGE_CONTEXTS.hasToken(token) &&
    !ADDING_CONTEXTS.hasToken(token)
  )
    return 'adjective';
  if (hasWord(previous, 'get', 'gets', 'getting', 'got')) return 'participle';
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
  return hasWord(token, 'do') && !hasTag(previous, 'subjectPronoun') ? 'baseVerb' : 'presentVerb';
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

  const isCommand =
    COMMAND_PHRASES.matchesAt(tokens, index) &&
    !hasTag(context.previous, 'determiner', 'adjective', 'noun', 'preposition', 'subjectPronoun');
  if (isCommand) return 'baseVerb';
  if (token.tag === 'baseVerb') return resolveBaseForm(context);
  if (token.tag === 'presentVerb') return resolvePresentForm(context);
  // "Fir, thickened epoxy" continues a list of materials.
  const isListed =
    tokens[index - 1]?.punctuation === 'comma' &&
    MATERIALS.hasToken(tokens[index - 1]) &&
    MATERIALS.hasToken(context.next);
  if (isListed && !USAGE_CONTEXTS.hasToken(token)) return 'adjective';
  if (token.tag === 'pastVerb') return resolvePastForm(context);
  return token.tag === 'gerund' ? resolveGerund(context) : resolveAuxiliary(context);
}

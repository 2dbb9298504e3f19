import { resolveBaseForm } from './resolveBaseForm';
import { getVerbContext, type VerbContext } from './verbContext';
import { hasTag, hasWord, isPlural, type Tag, type Token } from '../tokens/token';
import { ADDING_CONTEXTS, USAGE_CONTEXTS } from '../vocabulary/materialCues';
import { MATERIALS } from '../vocabulary/materials';
import { PROBLEM_EVENTS, PROBLEM_NOUNS } from '../vocabulary/problemCues';
import { BEHAVIOR_VERBS, COMMAND_PHRASES, INFINITIVE_MARKERS, NOUN_LIKE_PAST_FORMS } from '../vocabulary/taggingCues';

function isAfterNounModifier({ previous, isAfterAdverb }: VerbContext): boolean {
  return !isAfterAdverb && hasTag(previous, 'determiner', 'adjective', 'number', 'preposition');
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

/** True for "covered" in "cloth covered wire", and for "thickened" in "fir, thickened epoxy". */
function describesMaterial({ token, previous, next, isAfterAdverb, isInMaterialList }: VerbContext): boolean {
  if (!MATERIALS.hasToken(next) || USAGE_CONTEXTS.hasToken(token) || ADDING_CONTEXTS.hasToken(token)) return false;
  return isInMaterialList || (hasTag(previous, 'noun') && !isPlural(previous) && !isAfterAdverb);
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
  const isInNounPhrase = isAfterVerb || isAfterNounModifier(context);
  const hasComplement = hasTag(next, 'particle', 'number');
  const isInNounPosition = isInNounPhrase || hasTag(next, 'auxiliary') || hasWord(next, 'of');
  if (NOUN_LIKE_PAST_FORMS.hasToken(token) && isInNounPosition && !hasComplement) return 'noun';
  if ((isBeforeNoun && isInNounPhrase) || describesMaterial(context)) return 'adjective';
  if (hasWord(previous, 'get', 'gets', 'getting', 'got')) return 'participle';
  return isAfterVerb && !hasComplement ? 'participle' : 'pastVerb';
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
  const context = getVerbContext(tokens, index, token);
  const canBeCommand = !hasTag(context.previous, 'determiner', 'adjective', 'noun', 'preposition', 'subjectPronoun');
  if (canBeCommand && COMMAND_PHRASES.matchesAt(tokens, index)) return 'baseVerb';

  if (token.tag === 'baseVerb') return resolveBaseForm(context);
  if (token.tag === 'presentVerb') return resolvePresentForm(context);
  if (token.tag === 'pastVerb') return resolvePastForm(context);
  return token.tag === 'gerund' ? resolveGerund(context) : resolveAuxiliary(context);
}

import type { NounPhrase } from './findNounPhrases';
import type { Item } from '../classifying/mergeClauses';
import { getNextToken, getPreviousToken, hasTag, hasWord, isFiniteVerb, type Token } from '../tokens/token';
import { APPROXIMATIONS } from '../vocabulary/fillers';
import {
  ADDING_CONTEXTS,
  APPLYING_VERBS,
  EXCLUDING_CONTEXTS,
  MEANS_PREPOSITIONS,
  USAGE_CONTEXTS,
} from '../vocabulary/materialCues';

/**
 * - `used`: the object of "used", or of "with" or "in" after a verb such as "painted"
 * - `added`: the object of a verb such as "fitted"
 * - `means`: the object of any other "with" or "in", which can also be a tool, a place or a person
 * - `excluded`: absent, removed or produced: "out of glue", "scraped off the paint"
 * - `location`: what the work was done on: "on the plywood"
 * - `subject`: "the paint ran"
 * - `object`: the object of any other verb
 * - `free`: not part of a clause, as in a list
 */
export type PhraseRole = 'used' | 'added' | 'means' | 'excluded' | 'location' | 'subject' | 'object' | 'free';

/** A noun phrase that may name a material, with its context. */
export interface MaterialCandidate {
  item: Item;
  phrase: NounPhrase;
  name: Token[];
  role: PhraseRole;
  isKnownName: boolean;
  /** True if the phrase continues a list whose previous entry is a material. */
  followsMaterial: boolean;
}

export const USAGE_ROLES: PhraseRole[] = ['used', 'added', 'means'];

const CONTEXT_LENGTH = 4;
const MAX_VERB_DISTANCE = 12;

/** True if a verb such as "painted" or "glued" comes shortly before `phrase`. */
export function followsApplyingVerb(tokens: readonly Token[], { startIndex }: NounPhrase): boolean {
  return APPLYING_VERBS.matchesAnywhere(tokens.slice(Math.max(0, startIndex - MAX_VERB_DISTANCE), startIndex));
}

/** Returns the role that the surrounding words give `phrase`, or `defaultRole` if they give none. */
export function getPhraseRole(tokens: readonly Token[], phrase: NounPhrase, defaultRole: PhraseRole): PhraseRole {
  const context = tokens
    .slice(Math.max(0, phrase.startIndex - CONTEXT_LENGTH), phrase.startIndex)
    .filter((token) => !APPROXIMATIONS.hasToken(token));
  const previous = getPreviousToken(context, context.length);
  const isBeforeVerb = isFiniteVerb(getNextToken(tokens, phrase.endIndex - 1));

  if (hasWord(tokens[phrase.startIndex], 'no', 'any')) return 'excluded';
  if (previous === undefined) return isBeforeVerb ? 'subject' : defaultRole;
  if (EXCLUDING_CONTEXTS.matchesEnd(context)) return 'excluded';
  if (USAGE_CONTEXTS.matchesEnd(context)) return 'used';
  if (ADDING_CONTEXTS.matchesEnd(context)) return 'added';
  if (MEANS_PREPOSITIONS.matchesEnd(context)) return followsApplyingVerb(tokens, phrase) ? 'used' : 'means';
  if (previous.tag === 'preposition') return 'location';
  if (hasTag(previous, 'pastVerb', 'baseVerb', 'participle', 'gerund', 'particle')) return 'object';
  return isBeforeVerb ? 'subject' : defaultRole;
}

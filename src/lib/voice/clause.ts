import { hasTag, hasWord, isFiniteVerb, type Punctuation, type Token } from './token';
import { LINK_WORDS, OPENING_FILLERS } from './vocabulary/grammar';

export type Category = 'work' | 'issues' | 'nextSteps';

/** The relation to the previous clause that the opening conjunction expresses. */
export type Link = 'none' | 'addition' | 'sequence' | 'contrast' | 'result' | 'cause' | 'subordinate';

/**
 * - `action`: the speaker did something: "I glued it", "sanded the top"
 * - `command`: "sand the top"
 * - `statement`: any other clause with a finite verb: "the lid sticks", "I like it"
 * - `fragment`: no finite verb: "two coats of shellac"
 */
export type ClauseForm = 'action' | 'command' | 'statement' | 'fragment';

export interface Clause {
  tokens: Token[];
  /** `tokens` without opening conjunctions and fillers. */
  body: Token[];
  precedingPunctuation: Punctuation;
  link: Link;
  form: ClauseForm;
  /** The verb that carries the meaning: "glued" in "it has been glued". */
  mainVerb: Token | undefined;
  /** True if the subject is "I" or "we", or is omitted. */
  hasSpeakerSubject: boolean;
}

function isOpeningWord(tokens: readonly Token[], index: number): boolean {
  if (hasTag(tokens[index], 'conjunction')) return true;
  // "Right" is a filler in "right, so" but not in "right sleeve".
  const isModifier = hasWord(tokens[index], 'right', 'well') && tokens[index]?.punctuation === 'none';
  const isBeforeContent = hasTag(tokens[index + 1], 'noun', 'number', 'adjective', 'preposition', 'auxiliary');
  return OPENING_FILLERS.hasToken(tokens[index]) && !(isModifier && isBeforeContent);
}

function removeOpeningWords(tokens: readonly Token[]): Token[] {
  const bodyIndex = tokens.findIndex((_, index) => !isOpeningWord(tokens, index) || tokens[index + 1]?.isAttached);
  return bodyIndex === -1 ? [] : tokens.slice(bodyIndex);
}

function getLink(tokens: readonly Token[], body: readonly Token[]): Link {
  if (hasTag(body[0], 'subordinator')) return 'subordinate';
  const openingTokens = tokens.slice(0, tokens.length - body.length);
  const link = LINK_WORDS.find(([, words]) => words.matchesAnywhere(openingTokens))?.[0];
  return hasWord(body.at(-1), 'though', 'however') ? 'contrast' : (link ?? 'none');
}

function findMainVerb(predicate: readonly Token[]): Token | undefined {
  if (!hasTag(predicate[0], 'auxiliary')) return predicate[0];
  const complement = predicate.find((token) => !hasTag(token, 'auxiliary', 'adverb') && !hasWord(token, 'been', 'be'));
  return hasTag(complement, 'participle', 'gerund', 'baseVerb') ? complement : predicate[0];
}

function getForm(verb: Token | undefined, mainVerb: Token | undefined, hasSpeakerSubject: boolean): ClauseForm {
  if (verb === undefined) return 'fragment';
  if (verb.tag === 'baseVerb') return 'command';
  const isPast = verb.tag === 'pastVerb' || (hasWord(verb, 'have', 'had', 'was', 'were') && mainVerb !== verb);
  return hasSpeakerSubject && isPast ? 'action' : 'statement';
}

export function createClause(tokens: Token[], precedingPunctuation: Punctuation): Clause {
  const body = removeOpeningWords(tokens);
  const verbIndex = body.findIndex(
    (token, index) => isFiniteVerb(token) || (token.tag === 'baseVerb' && !hasWord(body[index - 1], 'to')),
  );
  const subject = body.slice(0, Math.max(0, verbIndex)).findLast((token) => !hasTag(token, 'adverb', 'time'));
  const hasSpeakerSubject = subject === undefined || hasWord(subject, 'i', 'we');
  const mainVerb = verbIndex === -1 ? undefined : findMainVerb(body.slice(verbIndex));
  const form = getForm(body[verbIndex], mainVerb, hasSpeakerSubject);
  return { tokens, body, precedingPunctuation, link: getLink(tokens, body), form, mainVerb, hasSpeakerSubject };
}

import { isCraftVerb } from '../tokens/lexicon';
import { hasTag, hasWord, isFiniteVerb, type Token } from '../tokens/token';
import { HEDGES, OPENING_FILLERS } from '../vocabulary/fillers';
import { LINK_WORDS } from '../vocabulary/splittingCues';

export type Category = 'work' | 'issues' | 'nextSteps';

/** The relation to the previous clause that the opening conjunction expresses. */
export type Link = 'none' | 'addition' | 'sequence' | 'contrast' | 'result' | 'cause' | 'subordinate';

/**
 * - `action`: the speaker did something: "I glued it", "sanded the top"
 * - `command`: "sand the top"
 * - `statement`: any other clause with a finite verb: "the lid sticks", "I like it"
 * - `fragment`: no finite verb: "two coats of shellac"
 */
type ClauseForm = 'action' | 'command' | 'statement' | 'fragment';

export interface Clause {
  tokens: Token[];
  /** `tokens` without opening conjunctions and fillers. */
  body: Token[];
  isSentenceStart: boolean;
  link: Link;
  form: ClauseForm;
  /** The verb that carries the meaning: "glued" in "it has been glued". */
  mainVerb: Token | undefined;
  /** `speaker` is "I" or "we". An omitted subject also stands for the speaker. */
  subject: 'omitted' | 'speaker' | 'other';
}

export interface ClassifiedClause extends Clause {
  category: Category;
}

function isOpeningWord(tokens: readonly Token[], index: number): boolean {
  // "Then it's the hem" needs its first word.
  if (hasWord(tokens[index], 'then')) return !(hasWord(tokens[index + 1], 'it') && hasWord(tokens[index + 2], 'is'));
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

function getSubject(tokensBeforeVerb: readonly Token[]): Clause['subject'] {
  const lastToken = tokensBeforeVerb.findLast((token) => !hasTag(token, 'adverb', 'time', 'particle'));
  if (lastToken === undefined) return 'omitted';
  return hasWord(lastToken, 'i', 'we') ? 'speaker' : 'other';
}

function getForm(verb: Token | undefined, mainVerb: Token | undefined, subject: Clause['subject']): ClauseForm {
  if (verb === undefined) return 'fragment';
  const isProhibition =
    verb.word === 'do' &&
    subject === 'omitted' &&
    (isCraftVerb(mainVerb) || hasWord(mainVerb, 'touch', 'move', 'rush'));
  if (verb.tag === 'baseVerb' || isProhibition) return 'command';
  const isPast = verb.tag === 'pastVerb' || (hasWord(verb, 'have', 'had', 'was', 'were') && mainVerb !== verb);
  return subject !== 'other' && isPast ? 'action' : 'statement';
}

export function createClause(tokens: Token[], isSentenceStart: boolean): Clause {
  const body = removeOpeningWords(tokens);
  const hedgeLength = HEDGES.getMatchLength(body, 0);
  const verbIndex = body.findIndex(
    (token, index) =>
      index >= hedgeLength && (isFiniteVerb(token) || (token.tag === 'baseVerb' && !hasWord(body[index - 1], 'to'))),
  );
  const isThirdPerson = isFiniteVerb(body[verbIndex]) && /[^a]s$/.test(body[verbIndex]?.word ?? '');
  const subject = isThirdPerson ? 'other' : getSubject(body.slice(hedgeLength, Math.max(0, verbIndex)));
  const mainVerb = verbIndex === -1 ? undefined : findMainVerb(body.slice(verbIndex));
  const form = getForm(body[verbIndex], mainVerb, subject);
  return { tokens, body, isSentenceStart, link: getLink(tokens, body), form, mainVerb, subject };
}

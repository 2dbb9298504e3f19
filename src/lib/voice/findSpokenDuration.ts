import { readAmount } from './amounts/readAmount';
import { readNumber } from './amounts/readNumber';
import { parseClauses } from './parseClauses';
import type { ClassifiedClause } from './splitting/clause';
import { tokenizeText } from './tokenize';
import { isCraftVerb } from './tokens/lexicon';
import { getNextToken, hasTag, hasWord, type Token } from './tokens/token';
import {
  NON_WORK_PREFIXES,
  NON_WORK_SUFFIXES,
  SESSION_CUES,
  TOTAL_CUES,
  WAITING_CUES,
  WORKING_CUES,
} from './vocabulary/durationCues';
import { MATERIALS } from './vocabulary/materials';
import { TIME_UNITS } from './vocabulary/units';
import { MAX_DURATION_SEC } from '../../domain/limits';

/** What a duration covers, widest first. A wider scope includes the narrower ones. */
const SCOPES = ['total', 'session', 'task'] as const;
const CONTEXT_LENGTH = 3;

interface SpokenDuration {
  durationSec: number;
  scope: (typeof SCOPES)[number];
}

/** Reads "ninety minutes", "an hour and a half", "an hour twenty" or "an hour and 15". */
function readDuration(tokens: readonly Token[], index: number): { durationSec: number; endIndex: number } | null {
  const amount = readAmount(tokens, index, TIME_UNITS);
  if (amount === null || amount.unit === null) return null;
  if (amount.unit === 'minute') return { durationSec: amount.value * 60, endIndex: amount.endIndex };

  const next = getNextToken(tokens, amount.endIndex - 1);
  const minutes = next === undefined ? null : readNumber(tokens, amount.endIndex + (next.word === 'and' ? 1 : 0));
  const hasBareMinutes =
    minutes !== null &&
    minutes.value % 5 === 0 &&
    minutes.value < 60 &&
    !hasTag(getNextToken(tokens, minutes.endIndex - 1), 'noun');
  return hasBareMinutes
    ? { durationSec: amount.value * 3600 + minutes.value * 60, endIndex: minutes.endIndex }
    : { durationSec: amount.value * 3600, endIndex: amount.endIndex };
}

/** True if the duration between `startIndex` and `endIndex` is time that the speaker worked. */
function isWorkingTime(clause: ClassifiedClause, startIndex: number, endIndex: number, isWaiting: boolean): boolean {
  // "20 minute mud" is the name of a product.
  if (hasWord(clause.body[endIndex - 1], 'minute') && MATERIALS.matchesAt(clause.body, endIndex)) return false;
  const prefix = clause.body
    .slice(Math.max(0, startIndex - CONTEXT_LENGTH - 1), startIndex)
    .filter(
      (token) => !hasTag(token, 'adverb', 'adjective', 'determiner') && !hasWord(token, 'about', 'around', 'like'),
    );
  if (WORKING_CUES.matchesEnd(prefix)) return !hasWord(clause.body[endIndex], 'waiting', 'drying', 'curing');
  return !isWaiting && !NON_WORK_PREFIXES.matchesEnd(prefix) && !NON_WORK_SUFFIXES.matchesAt(clause.body, endIndex);
}

function getScope({ body }: ClassifiedClause): SpokenDuration['scope'] {
  if (TOTAL_CUES.matchesAnywhere(body)) return 'total';
  return SESSION_CUES.matchesAnywhere(body) ? 'session' : 'task';
}

function findWorkingTimes(clause: ClassifiedClause): SpokenDuration[] {
  const durations: SpokenDuration[] = [];
  // "The glue takes ten minutes" is process time; "the sanding took ten minutes" is working time.
  const isProcessTime =
    clause.subject === 'other' && !hasWord(clause.mainVerb, 'took', 'is', 'was') && !isCraftVerb(clause.mainVerb);
  const isWaiting = isProcessTime || WAITING_CUES.matchesAnywhere(clause.body);
  const scope = getScope(clause);
  let index = 0;
  while (index < clause.body.length) {
    const duration = readDuration(clause.body, index);
    if (duration !== null && isWorkingTime(clause, index, duration.endIndex, isWaiting)) {
      durations.push({ durationSec: duration.durationSec, scope });
    }
    index = duration?.endIndex ?? index + 1;
  }
  return durations;
}

/** Joins "two hours | and ten minutes" and "let it dry, | about an hour", so that both parts share their context. */
function joinFragments(clauses: readonly ClassifiedClause[]): ClassifiedClause[] {
  const joinedClauses: ClassifiedClause[] = [];
  clauses.forEach((clause, index) => {
    const previousBody = clauses[index - 1]?.body ?? [];
    const isMinutesPart = clause.link === 'addition' && TIME_UNITS.has(previousBody.at(-1)?.word ?? '');
    const isWaitingDetail = WAITING_CUES.matchesAnywhere(previousBody) && getScope(clause) === 'task';
    const isFragment = clause.form === 'fragment' && !clause.isSentenceStart;
    if (isFragment && (isMinutesPart || isWaitingDetail)) {
      for (const token of clause.tokens) joinedClauses.at(-1)?.body.push(token);
    } else {
      joinedClauses.push({ ...clause, body: [...clause.body] });
    }
  });
  return joinedClauses;
}

/**
 * Returns the time worked in seconds, at most `MAX_DURATION_SEC`, or `null` if `transcript` states none. Drying,
 * waiting, machine and planned times do not count. The durations of the widest scope are added up.
 */
export function findSpokenDurationSec(transcript: string): number | null {
  const durations = joinFragments(parseClauses(tokenizeText(transcript)))
    .filter(({ category }) => category !== 'nextSteps')
    .flatMap(findWorkingTimes);
  const widestScope = SCOPES.find((scope) => durations.some((duration) => duration.scope === scope));
  const totalSec = durations
    .filter(({ scope }) => scope === widestScope)
    .reduce((sumSec, { durationSec }) => sumSec + durationSec, 0);
  return totalSec < 1 ? null : Math.min(MAX_DURATION_SEC, Math.round(totalSec));
}

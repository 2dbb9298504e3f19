import type { Category, Clause } from './clause';
import { isPastTense, statesPlan } from './detectPlan';
import { getOutcome } from './detectProblem';
import { isCraftVerb } from './lexicon';
import { hasTag, hasWord } from './token';
import { NEUTRAL_VERBS, PURPOSE_CLAUSES, REWORK_CUES } from './vocabulary/outcomeCues';
import { HEADINGS } from './vocabulary/planCues';

export interface ClassifiedClause extends Clause {
  category: Category;
}

/** True if `clause` only announces what follows: "Next time", "One problem". */
export function isHeading({ body }: Pick<Clause, 'body'>): boolean {
  return body.length > 0 && HEADINGS.getMatchLength(body, 0) === body.length;
}

/** True if `clause` is a further part of the plan in `previous`. */
function continuesPlan(clause: Clause, previous: ClassifiedClause): boolean {
  if (previous.category !== 'nextSteps') return false;
  const isSameSentence = clause.precedingPunctuation !== 'period';
  // "Need to get it sanded | and painted".
  if (isPastTense(clause)) return isSameSentence && clause.link === 'addition' && clause.body.length <= 2;
  if (clause.link === 'sequence' || isHeading(previous)) return true;
  if (clause.form === 'action')
    return isSameSentence && hasTag(clause.mainVerb, 'pastVerb') && clause.link !== 'contrast';
  if (clause.form === 'fragment') return clause.link === 'addition';
  return isSameSentence && (clause.link === 'subordinate' || clause.link === 'result');
}

/** True if `clause` shares the verb of `previous` or states its purpose, so that its own cues do not count. */
function dependsOnPrevious(clause: Clause, previous: Clause): boolean {
  if (clause.precedingPunctuation === 'period') return false;
  if (PURPOSE_CLAUSES.matchesAt(clause.tokens, 0)) return true;
  if (clause.link !== 'addition') return false;
  // "Had to unpick it | and start again".
  if (clause.form === 'command') return previous.body.some((token) => hasWord(token, 'to')) && hasInfinitive(previous);
  return clause.form === 'fragment' && clause.precedingPunctuation === 'none' && clause.body.length <= 3;
}

function hasInfinitive({ body }: Clause): boolean {
  return body.some((token) => token.tag === 'baseVerb');
}

/** True if the grammar around a statement without cue words suggests a problem. */
function impliesProblem(clause: Clause, previous: ClassifiedClause | undefined, next: Clause | undefined): boolean {
  const { mainVerb, link } = clause;
  if (clause.form !== 'statement' || clause.hasSpeakerSubject || link === 'subordinate') return false;
  if (isCraftVerb(mainVerb) && hasTag(mainVerb, 'participle', 'pastVerb') && link !== 'contrast') return false;
  if (link === 'contrast') return previous?.category !== 'issues';
  if (link === 'cause' || (next?.link === 'result' && REWORK_CUES.matchesAnywhere(next.body))) return true;
  if (previous?.category === 'issues' && clause.precedingPunctuation !== 'period') return true;
  // A workpiece that acts by itself is nearly always misbehaving: "the bit wandered".
  return !hasTag(mainVerb, 'auxiliary') && !isCraftVerb(mainVerb) && !NEUTRAL_VERBS.hasToken(mainVerb);
}

function getCategory(clause: Clause, previous: ClassifiedClause | undefined, next: Clause | undefined): Category {
  if (statesPlan(clause)) return 'nextSteps';
  if (previous !== undefined && (continuesPlan(clause, previous) || dependsOnPrevious(clause, previous))) {
    return previous.category;
  }
  if (clause.form === 'command') return 'nextSteps';

  const outcome = getOutcome(clause);
  if (outcome === 'problem') return 'issues';
  if (outcome === 'unknown' && impliesProblem(clause, previous, next)) return 'issues';
  if (previous === undefined) return 'work';
  if (previous.category === 'issues' && isHeading(previous)) return 'issues';

  const isDetail = clause.link === 'subordinate' || (clause.form === 'fragment' && outcome === 'unknown');
  return isDetail && clause.precedingPunctuation !== 'period' ? previous.category : 'work';
}

/** True if `clause` opens the sentence of `next`: "Once it's dry, | I'll sand it", "Washes | and decals to come". */
function introducesNext(clause: ClassifiedClause, next: ClassifiedClause): boolean {
  if (next.precedingPunctuation === 'period' || clause.category === 'nextSteps') return false;
  const isSentenceStart = clause.precedingPunctuation === 'period';
  if (clause.link === 'subordinate') {
    const isCondition = !isPastTense(clause) && hasWord(clause.body[0], 'once', 'when', 'if', 'after', 'before');
    return (
      isCondition &&
      next.category === 'nextSteps' &&
      next.link === 'none' &&
      (isSentenceStart || clause.category === 'work')
    );
  }
  if (clause.form !== 'fragment' || !isSentenceStart || clause.category !== 'work') return false;
  const isCompoundSubject = next.link === 'addition' && next.precedingPunctuation === 'none' && clause.body.length <= 3;
  return (
    isCompoundSubject ||
    clause.body.every((token) => hasTag(token, 'adverb', 'time')) ||
    hasTag(clause.body[0], 'preposition')
  );
}

/** Assigns each clause to a list by its own cues, then by its neighbors. The default is `work`. */
export function classifyClauses(clauses: readonly Clause[]): ClassifiedClause[] {
  const classifiedClauses: ClassifiedClause[] = [];
  clauses.forEach((clause, index) => {
    classifiedClauses.push({ ...clause, category: getCategory(clause, classifiedClauses.at(-1), clauses[index + 1]) });
  });

  return classifiedClauses.map((clause, index) => {
    const next = classifiedClauses[index + 1];
    return next !== undefined && introducesNext(clause, next) ? { ...clause, category: next.category } : clause;
  });
}

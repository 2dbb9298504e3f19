import {
  continuesPlan,
  dependsOnPrevious,
  introducesNext,
  isHeading,
  isPastByContext,
  precedesPlanDetail,
} from './clauseContext';
import { isPastTense, statesPlan } from './detectPlan';
import { getOutcome } from './detectProblem';
import { impliesProblem, namesOpenTask } from './inferCategory';
import type { Category, ClassifiedClause, Clause } from '../splitting/clause';
import { MEASURE_OPENERS } from '../vocabulary/splittingCues';

interface Neighbors {
  previous: ClassifiedClause | undefined;
  next: Clause | undefined;
  /** True once a problem has been reported and no clause in the past tense follows. */
  isClosingRemark: boolean;
}

function getCategory(clause: Clause, { previous, next, isClosingRemark }: Neighbors): Category {
  if (isPastByContext(clause, next)) return getOutcome(clause) === 'problem' ? 'issues' : 'work';
  if (statesPlan(clause, previous === undefined) || precedesPlanDetail(clause, next)) return 'nextSteps';
  if (previous !== undefined && (continuesPlan(clause, previous) || dependsOnPrevious(clause, previous))) {
    return previous.category;
  }
  if (clause.form === 'command') return 'nextSteps';

  const outcome = getOutcome(clause);
  if (outcome === 'problem') return 'issues';
  if (outcome === 'unknown' && isClosingRemark && namesOpenTask(clause, next)) return 'nextSteps';
  if (outcome === 'unknown' && impliesProblem(clause, previous, next)) return 'issues';
  if (previous === undefined) return 'work';
  if (previous.category === 'issues' && isHeading(previous)) return 'issues';

  const isNeutralFragment =
    clause.form === 'fragment' && outcome === 'unknown' && !MEASURE_OPENERS.matchesAt(clause.body, 0);
  const isDetail = clause.link === 'subordinate' || isNeutralFragment;
  return isDetail && !clause.isSentenceStart ? previous.category : 'work';
}

/** Assigns each clause to a list by its own cues, then by its neighbors. The default is `work`. */
export function classifyClauses(clauses: readonly Clause[]): ClassifiedClause[] {
  const lastPastIndex = clauses.findLastIndex(isPastTense);
  const classifiedClauses: ClassifiedClause[] = [];
  let hasIssue = false;
  clauses.forEach((clause, index) => {
    const isClosingRemark = hasIssue && index > lastPastIndex;
    const category = getCategory(clause, {
      previous: classifiedClauses.at(-1),
      next: clauses[index + 1],
      isClosingRemark,
    });
    classifiedClauses.push({ ...clause, category });
    hasIssue ||= category === 'issues';
  });

  // Backward, so that a category propagates through a whole list: "Sanding, priming and painting still to do".
  for (let index = classifiedClauses.length - 2; index >= 0; index--) {
    const [clause, next] = classifiedClauses.slice(index, index + 2);
    if (clause && next && introducesNext(clause, next, index === 0)) clause.category = next.category;
  }
  return classifiedClauses;
}

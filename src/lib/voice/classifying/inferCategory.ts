import type { ClassifiedClause, Clause } from '../splitting/clause';
import { isCraftVerb } from '../tokens/lexicon';
import { hasTag, hasWord, isPlural, type Token } from '../tokens/token';
import { MATERIALS } from '../vocabulary/materials';
import { TOOLS, WORKPIECE_PARTS } from '../vocabulary/nonMaterials';
import { NEUTRAL_VERBS, PROGRESS_PHRASES, RESTART_CUES, REWORK_CUES } from '../vocabulary/outcomeCues';
import { TASK_FRAGMENTS, TASK_PREDICATES } from '../vocabulary/planCues';
import { WEAK_PROBLEM_CUES } from '../vocabulary/problemCues';

function isTaskNoun(token: Token, index: number, tokens: readonly Token[]): boolean {
  const isConcreteNoun =
    [MATERIALS, WORKPIECE_PARTS, TOOLS].some((nouns) => nouns.hasToken(token)) && !hasWord(token, 'sand', 'coat');
  return (
    isCraftVerb(token) && !isConcreteNoun && !isPlural(token) && !hasTag(tokens[index - 1], 'determiner', 'preposition')
  );
}

/** True if `clause`, after a problem and the last past-tense clause, names a task: "light sand and another coat". */
export function namesOpenTask({ body, form, link, mainVerb, subject }: Clause, next: Clause | undefined): boolean {
  if (form === 'action') {
    return subject === 'omitted' && link === 'none' && hasTag(mainVerb, 'pastVerb') && next?.isSentenceStart !== true;
  }
  if (form === 'fragment') {
    return (
      link === 'sequence' || link === 'result' || TASK_FRAGMENTS.matchesAt(body, 0) || body.slice(0, 2).some(isTaskNoun)
    );
  }
  if (form !== 'statement') return false;
  const isSpeakerTask =
    subject === 'speaker' && hasTag(mainVerb, 'gerund', 'presentVerb', 'baseVerb') && isCraftVerb(mainVerb);
  return isSpeakerTask || (link !== 'contrast' && TASK_PREDICATES.matchesAnywhere(body));
}

/** True if the grammar of a clause without cue words, or that of its neighbors, suggests a problem. */
export function impliesProblem(
  clause: Clause,
  previous: ClassifiedClause | undefined,
  next: Clause | undefined,
): boolean {
  const { body, mainVerb, link } = clause;
  const isRedone = next?.isSentenceStart === false && RESTART_CUES.matchesAnywhere(next.body);
  if (clause.form === 'action') return isRedone && !isCraftVerb(mainVerb);
  if (clause.form !== 'statement' || clause.subject !== 'other' || link === 'subordinate') return false;
  const isPassive = hasTag(mainVerb, 'participle') && body.some((token) => hasWord(token, 'are', 'were'));
  // "Legs glued" is a passive without its auxiliary; "it beaded up" is not.
  const isDone = hasTag(mainVerb, 'participle') || (hasTag(mainVerb, 'pastVerb') && !hasWord(body[0], 'it'));
  if (isPassive || (isDone && isCraftVerb(mainVerb))) return false;

  if (previous === undefined && !hasTag(mainVerb, 'pastVerb', 'presentVerb')) return false;
  if (WEAK_PROBLEM_CUES.matchesAnywhere(body) && !hasWord(body[0], 'that')) return true;
  if (link === 'contrast') return previous?.category !== 'issues';
  if (link === 'cause' || isRedone) return true;
  if (PROGRESS_PHRASES.matchesAnywhere(body)) return false;
  // An active verb with a workpiece or a tool as its subject nearly always states a problem: "the bit wandered".
  if (!hasTag(mainVerb, 'auxiliary') && !NEUTRAL_VERBS.hasToken(mainVerb)) return true;
  if (previous?.category === 'issues') return !clause.isSentenceStart;
  // An observation between the work and a reaction to it is the reason for that reaction.
  return (
    previous?.category === 'work' &&
    next !== undefined &&
    (next.link === 'result' || REWORK_CUES.matchesAnywhere(next.body))
  );
}

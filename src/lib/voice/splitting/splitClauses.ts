import { type Clause, createClause } from './clause';
import { splitRunOn } from './splitRunOn';
import { hasTag, hasWord, isFiniteVerb, type Token } from '../tokens/token';

const MAX_SUBJECT_LENGTH = 4;

/** True if "before", "after" or a similar word at `index` introduces a clause rather than a noun. */
function introducesClause(tokens: readonly Token[], index: number): boolean {
  if (!hasWord(tokens[index], 'before', 'after', 'until', 'till', 'since', 'as')) return false;
  if (hasTag(tokens[index + 1], 'subjectPronoun')) return true;

  const followingTokens = tokens.slice(index + 1, index + 2 + MAX_SUBJECT_LENGTH);
  const subjectLength = followingTokens.findIndex(
    (token, offset) => token.punctuation !== 'none' || (offset > 0 && !hasTag(token, 'noun', 'adjective')),
  );
  return subjectLength > 0 && isFiniteVerb(followingTokens[subjectLength]);
}

/** Splits `tokens` after punctuation and before each run of conjunctions. */
function splitAtConnectives(tokens: readonly Token[]): Token[][] {
  const segments: Token[][] = [];
  tokens.forEach((originalToken, index) => {
    const token: Token = introducesClause(tokens, index) ? { ...originalToken, tag: 'subordinator' } : originalToken;
    const previous = tokens[index - 1];
    const isConnective = hasTag(token, 'conjunction', 'subordinator') && !hasTag(previous, 'conjunction');
    if (previous?.punctuation !== 'none' || isConnective) segments.push([token]);
    else segments.at(-1)?.push(token);
  });
  return segments;
}

/** Splits at every possible clause boundary. `mergeClauses` later rejoins the parts that belong together. */
export function splitClauses(tokens: readonly Token[]): Clause[] {
  const clauses: Clause[] = [];
  let isSentenceStart = true;
  for (const segment of splitAtConnectives(tokens).flatMap(splitRunOn)) {
    const clause = createClause(segment, isSentenceStart);
    // A segment of only fillers and conjunctions, such as "Okay, so,", is dropped.
    if (clause.body.length > 0) {
      clauses.push(clause);
      isSentenceStart = false;
    }
    isSentenceStart ||= segment.at(-1)?.punctuation === 'period';
  }
  return clauses;
}

import { classifyClauses } from './classifyClauses';
import type { ClassifiedClause } from './clause';
import { splitClauses } from './splitClauses';
import { tagTokens } from './tagTokens';
import type { Token } from './token';

export function parseClauses(tokens: readonly Token[]): ClassifiedClause[] {
  return classifyClauses(splitClauses(tagTokens(tokens)));
}

import { classifyClauses } from './classifying/classifyClauses';
import type { ClassifiedClause } from './splitting/clause';
import { splitClauses } from './splitting/splitClauses';
import { tagTokens } from './tagging/tagTokens';
import type { Token } from './tokens/token';

export function parseClauses(tokens: readonly Token[]): ClassifiedClause[] {
  return classifyClauses(splitClauses(tagTokens(tokens)));
}

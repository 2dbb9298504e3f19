import { type ClassifiedClause, classifyClauses } from './classifyClauses';
import { splitClauses } from './splitClauses';
import { tagTokens } from './tagTokens';
import { tokenize } from './tokenize';

export function parseTranscript(transcript: string): ClassifiedClause[] {
  const tokens = tagTokens(tokenize(transcript));
  return classifyClauses(splitClauses(tokens));
}

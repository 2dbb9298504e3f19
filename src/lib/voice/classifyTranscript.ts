import { type Token, tokenize } from './tokenize';

export interface SpokenMaterial {
  name: string;
  quantity: number | null;
  unit: string | null;
}

export interface ClassifiedTranscript {
  work: string[];
  materials: SpokenMaterial[];
  issues: string[];
  nextSteps: string[];
}

const CONNECTIVE = /^(but|so|then)$/;
const PLAN_CUE = /\b(next|tomorrow|needs?|should|remember|will|i'll|going to|have to)\b/i;
const PROBLEM_CUE = /\b(problem|wrong|too|broke|cracked|won't|isn't|didn't|ran out|leaked|gap)\b/i;

function splitClauses(tokens: Token[]): string[] {
  return tokens
    .map(({ word, text, rawText, punctuation }) => {
      if (CONNECTIVE.test(word)) return '\n';
      return punctuation === 'period' || punctuation === 'question' ? `${text}\n` : rawText;
    })
    .join(' ')
    .split('\n')
    .map((clause) => clause.trim().replace(/,$/, ''))
    .filter((clause) => clause !== '')
    .map((clause) => clause.charAt(0).toUpperCase() + clause.slice(1));
}

/** Sorts English speech into four lists, each in spoken order. Speech that fits no other list is work. */
export function classifyTranscript(transcript: string, knownMaterialNames: string[]): ClassifiedTranscript {
  const clauses = splitClauses(tokenize(transcript));
  const pastClauses = clauses.filter((clause) => !PLAN_CUE.test(clause));
  const pastText = ` ${pastClauses.join(' ').toLowerCase()} `;
  return {
    work: pastClauses.filter((clause) => !PROBLEM_CUE.test(clause)),
    materials: knownMaterialNames
      .filter((name) => pastText.includes(` ${name.toLowerCase()} `))
      .map((name) => ({ name, quantity: null, unit: null })),
    issues: pastClauses.filter((clause) => PROBLEM_CUE.test(clause)),
    nextSteps: clauses.filter((clause) => PLAN_CUE.test(clause)),
  };
}

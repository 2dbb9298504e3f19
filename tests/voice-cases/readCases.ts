import { readFileSync } from 'node:fs';

/** A model-labelled transcript, with the phrases and material names that each list is expected to contain. */
export interface VoiceCase {
  transcript: string;
  punctuated: boolean;
  expected: {
    work: string[];
    materials: { name: string; quantity?: number }[];
    issues: string[];
    nextSteps: string[];
  };
}

export const CASE_SET_NAMES = ['held-out', 'tuning', 'reference'] as const;

/** The path is relative to the project root, because benchmarks run from a bundle in another directory. */
export function readCases(setName: (typeof CASE_SET_NAMES)[number]): VoiceCase[] {
  const lines = readFileSync(`tests/voice-cases/${setName}.jsonl`, 'utf8').trim().split('\n');
  return lines.map((line) => JSON.parse(line) as VoiceCase);
}

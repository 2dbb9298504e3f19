import { readCases } from './readCases';
import { scoreCases } from './scoreCases';

describe.each([
  [
    'reference',
    { meanRecall: 94, materialPrecision: 94, issuePrecision: 77, nextStepPrecision: 90, quantityAccuracy: 95 },
  ],
  [
    'tuning',
    { meanRecall: 90, materialPrecision: 86, issuePrecision: 83, nextStepPrecision: 86, quantityAccuracy: 88 },
  ],
  [
    'held-out',
    { meanRecall: 80, materialPrecision: 75, issuePrecision: 72, nextStepPrecision: 85, quantityAccuracy: 72 },
  ],
] as const)('the %s cases', (setName, minimumScores) => {
  const scores: Record<string, number> = scoreCases(readCases(setName));

  it.each(Object.entries(minimumScores))('have a %s of at least %d', (metric, minimumScore) => {
    expect(scores[metric]).toBeGreaterThanOrEqual(minimumScore);
  });
});

import type { RecordCounts } from './backupFormat';
import { COLLECTION_NAMES, type CollectionName } from '../../domain/records';
import { formatCount } from '../../domain/text';

const ITEM_NOUNS: Record<CollectionName, string> = {
  projects: 'project',
  sessions: 'session',
  photos: 'photo',
  materialUses: 'material',
  issues: 'issue',
  nextSteps: 'next step',
};

export function sumCounts(counts: RecordCounts): number {
  return COLLECTION_NAMES.reduce((total, name) => total + counts[name], 0);
}

/** Returns "1 project, 9 sessions and 31 photos", omitting counts of zero. */
export function describeCounts(counts: RecordCounts): string {
  const phrases = COLLECTION_NAMES.filter((name) => counts[name] > 0).map((name) =>
    formatCount(counts[name], ITEM_NOUNS[name]),
  );
  return phrases.length <= 2 ? phrases.join(' and ') : `${phrases.slice(0, -1).join(', ')} and ${phrases.at(-1)}`;
}

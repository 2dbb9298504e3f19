import { formatCount } from '../../domain/text';

export function getSessionDeletionMessage(photoCount: number): string {
  const contents = photoCount === 0 ? 'time and notes' : `time, notes and ${formatCount(photoCount, 'photo')}`;
  return `Its ${contents} will go. This can’t be undone.`;
}

import type { RecordKey } from './syncContext';
import type { Journal } from '../../domain/journal';
import { getSessionTitle } from '../../domain/projects';
import type { CollectionName, JournalRecord, Project } from '../../domain/records';

const TYPE_LABELS: Record<CollectionName, string> = {
  projects: 'Project',
  sessions: 'Session',
  photos: 'Photo',
  materialUses: 'Material',
  issues: 'Issue',
  nextSteps: 'Next step',
};

function getRecordText(record: JournalRecord): string | null {
  if ('title' in record) return record.title;
  if ('materialName' in record) return record.materialName;
  if ('text' in record) return record.text;
  return 'caption' in record ? record.caption : null;
}

function findParentProject(journal: Journal, record: JournalRecord): Project | undefined {
  const owner = 'sessionId' in record ? journal.getRecord('sessions', record.sessionId) : record;
  return owner !== undefined && 'projectId' in owner ? journal.getRecord('projects', owner.projectId) : undefined;
}

/** Names a record for the user, as in "Material: CA glue". A record that this device lacks is named by its type. */
export function describeRecord(journal: Journal, { name, id }: RecordKey): { title: string; projectTitle?: string } {
  const record = journal.getRecord(name, id);
  if (record === undefined) return { title: TYPE_LABELS[name] };

  const projectTitle = findParentProject(journal, record)?.title;
  if ('notes' in record && record.deletedAt === null) return { title: getSessionTitle(journal, record), projectTitle };

  const typeLabel = record.deletedAt === null ? TYPE_LABELS[name] : `Deleted ${TYPE_LABELS[name].toLowerCase()}`;
  const text = getRecordText(record);
  return { title: text ? `${typeLabel}: ${text}` : typeLabel, projectTitle };
}

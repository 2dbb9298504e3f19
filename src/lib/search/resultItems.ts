import type { MaterialResult, ResultGroups } from './findResults';
import type { Entry, MaterialEntry, NextStepEntry, ProjectEntry } from './searchIndex';
import { splitIntoChunks } from '../../domain/collections';
import type { Issue, Photo, Session } from '../../domain/records';

export type GroupName = keyof ResultGroups;

const GROUP_NAMES: GroupName[] = ['projects', 'sessions', 'photos', 'materials', 'issues', 'nextSteps'];
const PREVIEW_RESULT_COUNT = 3;
const PHOTO_COLUMN_COUNT = 3;

export type RowContent =
  | { type: 'project'; entry: ProjectEntry }
  | { type: 'session'; entry: Entry<Session> }
  | { type: 'photo'; entry: Entry<Photo> }
  | { type: 'material'; entry: MaterialEntry; uses: MaterialResult; isExpanded: boolean }
  | { type: 'materialUse'; entry: MaterialEntry }
  | { type: 'issue'; entry: Entry<Issue> }
  | { type: 'nextStep'; entry: NextStepEntry };

export type ResultItem =
  | { type: 'heading'; key: string; groupName: GroupName; resultCount: number; isTruncated: boolean }
  | { type: 'photoGridRow'; key: string; entries: Entry<Photo>[] }
  | { type: RowContent['type']; key: string; content: RowContent; isFirst: boolean; isLast: boolean };

function getMaterialRows(uses: MaterialResult, expandedMaterialKey: string | null): RowContent[] {
  const isExpanded = uses.length > 1 && uses[0].materialKey === expandedMaterialKey;
  const childRows = isExpanded ? uses.map((entry): RowContent => ({ type: 'materialUse', entry })) : [];
  return [{ type: 'material', entry: uses[0], uses, isExpanded }, ...childRows];
}

function createCardItems(rows: RowContent[]): ResultItem[] {
  return rows.map((content, index) => ({
    type: content.type,
    key: `${content.type}:${content.entry.record.id}`,
    content,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
  }));
}

/** Photos form a grid, or card rows if there are too few to fill one row of it. */
function createPhotoItems(photos: Entry<Photo>[]): ResultItem[] {
  if (photos.length < PHOTO_COLUMN_COUNT) return createCardItems(photos.map((entry) => ({ type: 'photo', entry })));
  return splitIntoChunks(photos, PHOTO_COLUMN_COUNT).map((entries, rowIndex) => ({
    type: 'photoGridRow',
    key: `photoGridRow:${rowIndex}`,
    entries,
  }));
}

/** Returns the list items for the first `maxCount` results of one group. */
export function buildGroupItems(
  groups: ResultGroups,
  groupName: GroupName,
  expandedMaterialKey: string | null,
  maxCount = Infinity,
): ResultItem[] {
  const limitResults = <Result>(results: Result[]) => results.slice(0, maxCount);
  switch (groupName) {
    case 'projects':
      return createCardItems(limitResults(groups.projects).map((entry) => ({ type: 'project', entry })));
    case 'sessions':
      return createCardItems(limitResults(groups.sessions).map((entry) => ({ type: 'session', entry })));
    case 'photos':
      return createPhotoItems(limitResults(groups.photos));
    case 'materials':
      return createCardItems(
        limitResults(groups.materials).flatMap((uses) => getMaterialRows(uses, expandedMaterialKey)),
      );
    case 'issues':
      return createCardItems(limitResults(groups.issues).map((entry) => ({ type: 'issue', entry })));
    case 'nextSteps':
      return createCardItems(limitResults(groups.nextSteps).map((entry) => ({ type: 'nextStep', entry })));
  }
}

export function getNonEmptyGroupNames(groups: ResultGroups): GroupName[] {
  return GROUP_NAMES.filter((groupName) => groups[groupName].length > 0);
}

/** Returns a heading and the first results of each group. A group that is the only one is listed in full. */
export function buildOverviewItems(groups: ResultGroups, expandedMaterialKey: string | null): ResultItem[] {
  const groupNames = getNonEmptyGroupNames(groups);
  const maxCount = groupNames.length === 1 ? Infinity : PREVIEW_RESULT_COUNT;
  return groupNames.flatMap((groupName): ResultItem[] => {
    const resultCount = groups[groupName].length;
    return [
      { type: 'heading', key: groupName, groupName, resultCount, isTruncated: resultCount > maxCount },
      ...buildGroupItems(groups, groupName, expandedMaterialKey, maxCount),
    ];
  });
}

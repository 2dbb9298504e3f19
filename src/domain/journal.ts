import {
  forEachRecord,
  type CollectionName,
  type Issue,
  type JournalRecord,
  type MaterialUse,
  type NextStep,
  type Photo,
  type Project,
  type RecordSet,
  type RecordTypes,
  type Session,
} from './records';
import { RecordTable } from './RecordTable';

/**
 * Read access to all records. `getRecord` and `getRecords` include tombstones; the other methods return visible
 * records only. A deleted project or session stays visible while it has a live descendant, so that work logged on
 * another device during the deletion is not hidden.
 */
export interface Journal {
  getRecord<Name extends CollectionName>(name: Name, id: string): RecordTypes[Name] | undefined;
  getRecords<Name extends CollectionName>(name: Name): Iterable<RecordTypes[Name]>;
  getProjects(): readonly Project[];
  getProject(projectId: string): Project | undefined;
  /** Drafts and saved sessions, newest first. */
  getSessions(projectId: string): readonly Session[];
  getSession(sessionId: string): Session | undefined;
  /** Sorted by `order`. */
  getPhotos(sessionId: string): readonly Photo[];
  /** In the order in which this device received them. */
  getMaterialUses(sessionId: string): readonly MaterialUse[];
  /** In the order in which this device received them. */
  getIssues(sessionId: string): readonly Issue[];
  /** Done and open steps, newest first. */
  getNextSteps(projectId: string): readonly NextStep[];
}

export function isRecordVisible(journal: Journal, name: CollectionName, id: string): boolean {
  if (name === 'projects') return journal.getProject(id) !== undefined;
  if (name === 'sessions') return journal.getSession(id) !== undefined;
  return journal.getRecord(name, id)?.deletedAt === null;
}

interface JournalIndex {
  journal: Journal;
  putRecords(recordSet: RecordSet): void;
}

const ROOT_ID = '';

const isLive = (record: JournalRecord) => record.deletedAt === null;
const compareIds = (left: JournalRecord, right: JournalRecord) => (left.id < right.id ? -1 : 1);

export function createJournalIndex(initialRecordSets: readonly RecordSet[]): JournalIndex {
  // concat copies natively, and is several times faster than flatMap on an interpreter.
  const getInitialRecords = <Name extends CollectionName>(name: Name) =>
    Array<RecordTypes[Name]>().concat(...initialRecordSets.map((recordSet) => recordSet[name] ?? []));

  const tables: { [Name in CollectionName]: RecordTable<RecordTypes[Name]> } = {
    projects: new RecordTable(getInitialRecords('projects'), {
      getParentId: () => ROOT_ID,
      isVisible: isProjectVisible,
    }),
    sessions: new RecordTable(getInitialRecords('sessions'), {
      getParentId: (session) => session.projectId,
      isVisible: isSessionVisible,
      compareRecords: (left, right) => right.startedAt - left.startedAt || compareIds(left, right),
    }),
    photos: new RecordTable<Photo>(getInitialRecords('photos'), {
      getParentId: (photo) => photo.sessionId,
      isVisible: isLive,
      compareRecords: (left, right) => left.order - right.order || compareIds(left, right),
    }),
    materialUses: new RecordTable<MaterialUse>(getInitialRecords('materialUses'), {
      getParentId: (materialUse) => materialUse.sessionId,
      isVisible: isLive,
    }),
    issues: new RecordTable<Issue>(getInitialRecords('issues'), {
      getParentId: (issue) => issue.sessionId,
      isVisible: isLive,
    }),
    nextSteps: new RecordTable<NextStep>(getInitialRecords('nextSteps'), {
      getParentId: (nextStep) => nextStep.projectId,
      isVisible: isLive,
      compareRecords: (left, right) => right.createdAt - left.createdAt || compareIds(left, right),
    }),
  };

  function isSessionVisible(session: Session): boolean {
    return (
      isLive(session) ||
      [tables.photos, tables.materialUses, tables.issues].some((table) => table.getChildren(session.id).length > 0)
    );
  }

  function isProjectVisible(project: Project): boolean {
    return (
      isLive(project) || [tables.sessions, tables.nextSteps].some((table) => table.getChildren(project.id).length > 0)
    );
  }

  /** A change to a child can change the visibility of a deleted ancestor, and so the lists that hold it. */
  function invalidateAncestorLists({ photos = [], materialUses = [], issues = [] }: RecordSet): void {
    for (const child of [...photos, ...materialUses, ...issues]) {
      const session = tables.sessions.getRecord(child.sessionId);
      if (session !== undefined && !isLive(session)) tables.sessions.invalidateChildren(session.projectId);
    }
    tables.projects.invalidateChildren(ROOT_ID);
  }

  function putRecords(recordSet: RecordSet): void {
    forEachRecord(recordSet, (name, record) => tables[name].putRecord(record));
    invalidateAncestorLists(recordSet);
  }

  const journal: Journal = {
    getRecord: (name, id) => tables[name].getRecord(id),
    getRecords: (name) => tables[name].getRecords(),
    getProjects: () => tables.projects.getChildren(ROOT_ID),
    getProject(projectId) {
      const project = tables.projects.getRecord(projectId);
      return project !== undefined && isProjectVisible(project) ? project : undefined;
    },
    getSessions: (projectId) => tables.sessions.getChildren(projectId),
    getSession(sessionId) {
      const session = tables.sessions.getRecord(sessionId);
      return session !== undefined && isSessionVisible(session) ? session : undefined;
    },
    getPhotos: (sessionId) => tables.photos.getChildren(sessionId),
    getMaterialUses: (sessionId) => tables.materialUses.getChildren(sessionId),
    getIssues: (sessionId) => tables.issues.getChildren(sessionId),
    getNextSteps: (projectId) => tables.nextSteps.getChildren(projectId),
  };

  return { journal, putRecords };
}

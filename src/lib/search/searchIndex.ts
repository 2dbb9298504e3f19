import { normalizeText } from './normalizeText';
import type { Journal } from '../../domain/journal';
import { getMaterialKey } from '../../domain/materials';
import { memoizeByText } from '../../domain/memoizeByText';
import { getSavedSessions } from '../../domain/projects';
import type { Issue, MaterialUse, NextStep, Photo, Project, Session } from '../../domain/records';
import { getDeviceLocalTime, getLocalStartTime, type LocalTime } from '../../domain/time';
import type { Task } from '../tasks/runInSlices';

/** What a result is labelled and sorted by. A session shares it with its photos, materials and issues. */
export interface EntryContext {
  project: Project;
  localTime: LocalTime;
  /** For a project and its next steps, the duration of its longest session. */
  durationSec: number;
}

export interface Entry<Row = { id: string }> {
  record: Row;
  text: string;
  normalizedText: string;
  context: EntryContext;
}

export type ProjectEntry = Entry<Project> & { sessionCount: number };
export type MaterialEntry = Entry<MaterialUse> & { materialKey: string };
export type NextStepEntry = Entry<Pick<NextStep, 'id' | 'done'>>;

export interface SessionEntry extends Entry<Session> {
  photos: Entry<Photo>[];
  materials: MaterialEntry[];
  issues: Entry<Issue>[];
}

/** The visible records of a journal, with their normalized text. */
export interface SearchIndex {
  projects: ProjectEntry[];
  sessions: SessionEntry[];
  nextSteps: NextStepEntry[];
}

/** Returns a function that builds the index of a journal. It normalizes only text that changed since its last call. */
export function createIndexBuilder(): (journal: Journal) => Task<SearchIndex> {
  const entriesById = new Map<string, Entry>();
  const sessionCache = new Map<string, { sources: object[]; entry: SessionEntry }>();
  const getCachedMaterialKey = memoizeByText(getMaterialKey);

  function createEntry<Row extends { id: string }>(record: Row, text: string, context: EntryContext): Entry<Row> {
    const previousEntry = entriesById.get(record.id);
    const normalizedText = previousEntry?.text === text ? previousEntry.normalizedText : normalizeText(text);
    const entry = { record, text, normalizedText, context };
    entriesById.set(record.id, entry);
    return entry;
  }

  function getSessionEntry(journal: Journal, project: Project, session: Session): SessionEntry {
    const photos = journal.getPhotos(session.id);
    const materialUses = journal.getMaterialUses(session.id);
    const issues = journal.getIssues(session.id);
    // Records and the journal's lists keep their identity until they change.
    const sources = [project, session, photos, materialUses, issues];
    const cached = sessionCache.get(session.id);
    if (cached?.sources.every((source, index) => source === sources[index])) return cached.entry;

    const context = { project, localTime: getLocalStartTime(session), durationSec: session.durationSec };
    const entry = {
      photos: photos.map((photo) => createEntry(photo, photo.caption ?? '', context)),
      materials: materialUses.map((materialUse) => ({
        materialKey: getCachedMaterialKey(materialUse.materialName),
        ...createEntry(materialUse, materialUse.materialName, context),
      })),
      issues: issues.map((issue) => createEntry(issue, issue.text, context)),
      ...createEntry(session, session.notes, context),
    };
    sessionCache.set(session.id, { sources, entry });
    return entry;
  }

  return function* buildIndex(journal) {
    const index: SearchIndex = { projects: [], sessions: [], nextSteps: [] };
    for (const project of journal.getProjects()) {
      const context = getProjectContext(journal, project);
      const sessionCount = getSavedSessions(journal, project.id).length;
      index.projects.push({ ...createEntry(project, project.title, context), sessionCount });
      if (project.nextStep !== null) {
        index.nextSteps.push(createEntry({ id: `${project.id}:nextStep`, done: false }, project.nextStep, context));
      }
      yield;
      for (const nextStep of journal.getNextSteps(project.id)) {
        const localTime = getDeviceLocalTime(nextStep.createdAt);
        index.nextSteps.push(createEntry(nextStep, nextStep.text, { ...context, localTime }));
        yield;
      }
      for (const session of journal.getSessions(project.id)) {
        index.sessions.push(getSessionEntry(journal, project, session));
        yield;
      }
    }
    return index;
  };
}

/** A project is dated by its latest session, else by its creation. */
function getProjectContext(journal: Journal, project: Project): EntryContext {
  const sessions = journal.getSessions(project.id);
  return {
    project,
    localTime: sessions[0] ? getLocalStartTime(sessions[0]) : getDeviceLocalTime(project.createdAt),
    durationSec: sessions.reduce((longestSec, session) => Math.max(longestSec, session.durationSec), 0),
  };
}

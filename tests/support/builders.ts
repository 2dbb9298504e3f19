import { randomUUID } from 'node:crypto';

import { createJournalIndex } from '../../src/domain/journal';
import {
  createIssue,
  createMaterialUse,
  createNextStep,
  createPhoto,
  createProject,
  createSession,
} from '../../src/domain/recordFactories';

/** Friday 8 January 2027, 12:00 in the time zone of the test process. */
export const TEST_NOW = new Date(2027, 0, 8, 12).getTime();

const buildBase = () => ({ id: randomUUID(), updatedAt: Date.UTC(2026, 0, 1) });

/** Returns the `startedAt` and `utcOffsetMin` of an ISO time such as "2026-05-27T09:00+12:00" or "2027-01-07T19:10Z". */
export function parseStart(isoTime) {
  const startedAt = Date.parse(isoTime);
  return { startedAt, utcOffsetMin: (Date.parse(`${isoTime.slice(0, 16)}Z`) - startedAt) / 60_000 };
}

export const buildProject = (overrides = {}) =>
  createProject({ ...buildBase(), title: 'Spitfire', createdAt: Date.UTC(2026, 0, 1), ...overrides });

export const buildSession = (project, { start = '2027-01-04T19:10Z', ...overrides } = {}) =>
  createSession({
    ...buildBase(),
    ...parseStart(start),
    projectId: project.id,
    state: 'saved',
    durationSec: 3600,
    endedAt: Date.parse(start) + 3_600_000,
    ...overrides,
  });

export const buildPhoto = (session, overrides = {}) =>
  createPhoto({ ...buildBase(), sessionId: session.id, width: 2048, height: 1536, order: 0, ...overrides });

export const buildPhotos = (session, count) =>
  Array.from({ length: count }, (_, order) => buildPhoto(session, { order }));

export const buildMaterialUse = (session, materialName, overrides = {}) =>
  createMaterialUse({ ...buildBase(), sessionId: session.id, materialName, ...overrides });

export const buildIssue = (session, text, overrides = {}) =>
  createIssue({ ...buildBase(), sessionId: session.id, text, ...overrides });

export const buildNextStep = (project, text, overrides = {}) =>
  createNextStep({ ...buildBase(), projectId: project.id, text, createdAt: 1, ...overrides });

export const buildJournal = (records) => createJournalIndex([records]).journal;

import {
  getPhotoPath,
  type Issue,
  type MaterialUse,
  type NextStep,
  type Photo,
  type Project,
  type Session,
} from './records';

type InitialFields<Fields, RequiredKey extends keyof Fields> = Pick<Fields, RequiredKey> & Partial<Fields>;

/** `updatedAt` is assigned when the record is saved. */
const UNSAVED_FIELDS = { updatedAt: 0, deletedAt: null, uploadState: 'pending' } as const;

export function createProject(fields: InitialFields<Project, 'id' | 'title' | 'createdAt'>): Project {
  return { ...UNSAVED_FIELDS, category: null, status: 'active', coverPhotoId: null, nextStep: null, ...fields };
}

export function createSession(
  fields: InitialFields<Session, 'id' | 'projectId' | 'startedAt' | 'utcOffsetMin' | 'state'>,
): Session {
  return { ...UNSAVED_FIELDS, endedAt: null, durationSec: 0, notes: '', source: 'manual', ...fields };
}

export function createPhoto(fields: InitialFields<Photo, 'id' | 'sessionId' | 'width' | 'height' | 'order'>): Photo {
  return { ...UNSAVED_FIELDS, caption: null, localUri: getPhotoPath(fields.id), syncState: 'pending', ...fields };
}

export function createMaterialUse(
  fields: InitialFields<MaterialUse, 'id' | 'sessionId' | 'materialName'>,
): MaterialUse {
  return { ...UNSAVED_FIELDS, quantity: null, unit: null, ...fields };
}

export function createIssue(fields: InitialFields<Issue, 'id' | 'sessionId' | 'text'>): Issue {
  return { ...UNSAVED_FIELDS, status: 'open', resolvedAt: null, ...fields };
}

export function createNextStep(fields: InitialFields<NextStep, 'id' | 'projectId' | 'text' | 'createdAt'>): NextStep {
  return { ...UNSAVED_FIELDS, done: false, ...fields };
}

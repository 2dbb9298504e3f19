import { getDurationInput, parseDuration, type DurationInput } from './duration';
import { getFieldError } from './fieldSchemas';
import type { Journal } from './journal';
import { createSession } from './recordFactories';
import {
  getChangedFields,
  hasChangedFields,
  type CollectionName,
  type Issue,
  type MaterialUse,
  type Photo,
  type RecordSet,
  type RecordTypes,
  type Session,
} from './records';
import { getDeviceUtcOffsetMin, SECOND_MS } from './time';

/** The unsaved contents of Session edit. */
export interface SessionFormValues {
  session: Session;
  duration: DurationInput;
  photos: readonly Photo[];
  materialUses: readonly MaterialUse[];
  issues: readonly Issue[];
  /** A photo chosen as the project's cover in this form, else `null`. */
  coverPhotoId: string | null;
}

/** Returns the session with which a form for a new session opens, in the device's time zone. */
export function createFormSession(fields: Pick<Session, 'id' | 'projectId' | 'startedAt' | 'source'>): Session {
  return createSession({ ...fields, utcOffsetMin: getDeviceUtcOffsetMin(fields.startedAt), state: 'saved' });
}

export function getSessionFormValues(journal: Journal, session: Session): SessionFormValues {
  return {
    session,
    duration: getDurationInput(session.durationSec),
    photos: journal.getPhotos(session.id),
    materialUses: journal.getMaterialUses(session.id),
    issues: journal.getIssues(session.id),
    coverPhotoId: null,
  };
}

/** Returns the user-facing message for the first invalid field, or `null`. */
export function findSessionFormError({ duration, session }: SessionFormValues): string | null {
  return parseDuration(duration).error ?? getFieldError('notes', session.notes.trim());
}

/** Compares by content. It runs at every keystroke, so it serializes only the values whose identity changed. */
export function hasSessionFormChanges(initialValues: SessionFormValues, values: SessionFormValues): boolean {
  const newValues = getChangedFields(initialValues, values);
  const oldValues = getChangedFields(values, initialValues);
  return JSON.stringify(newValues) !== JSON.stringify(oldValues);
}

function getEditedSession(initialValues: SessionFormValues, { session, duration }: SessionFormValues): Session {
  // The duration fields omit seconds, so untouched fields must not replace the stored value.
  const isDurationEdited = hasChangedFields(initialValues.duration, duration);
  const durationSec = (isDurationEdited ? parseDuration(duration).value : undefined) ?? session.durationSec;
  const isEndValid =
    session.endedAt !== null && !isDurationEdited && session.startedAt === initialValues.session.startedAt;
  return {
    ...session,
    state: 'saved',
    notes: session.notes === initialValues.session.notes ? session.notes : session.notes.trim(),
    durationSec,
    endedAt: isEndValid ? session.endedAt : session.startedAt + durationSec * SECOND_MS,
  };
}

/** Makes `order` increase along `photos`, changing as few records as a single pass allows. */
function assignPhotoOrder(photos: readonly Photo[]): Photo[] {
  let previousOrder = -1;
  return photos.map((photo) => {
    previousOrder = Math.max(photo.order, previousOrder + 1);
    return { ...photo, order: previousOrder };
  });
}

/**
 * Returns the edits that save the form. Only the fields that the user changed are written, on top of the current
 * records, so a change that arrived by sync while the form was open is kept. If sync deleted the session, all that
 * the form shows is restored. `values` must have no errors.
 */
export function getSessionFormEdits(
  journal: Journal,
  initialValues: SessionFormValues,
  values: SessionFormValues,
  nowMs: number,
): RecordSet {
  const isSessionVisible = journal.getSession(values.session.id) !== undefined;

  function getListEdits<Name extends CollectionName>(
    name: Name,
    initialRecords: readonly RecordTypes[Name][],
    records: readonly RecordTypes[Name][],
  ): RecordTypes[Name][] {
    const tombstones = initialRecords
      .filter((initialRecord) => !records.some(({ id }) => id === initialRecord.id))
      .map((initialRecord) => ({ ...initialRecord, deletedAt: nowMs }));

    return [...records, ...tombstones].flatMap((record) => {
      const initialRecord = initialRecords.find(({ id }) => id === record.id);
      const currentRecord = journal.getRecord(name, record.id);
      if (initialRecord === undefined || currentRecord === undefined) return [record];
      if (isSessionVisible && !hasChangedFields(initialRecord, record)) return [];
      // An edit is newer than a deletion that arrived while the form was open, so it clears deletedAt.
      return [{ ...currentRecord, deletedAt: null, ...getChangedFields(initialRecord, record) }];
    });
  }

  const { coverPhotoId } = values;
  const project = journal.getProject(values.session.projectId);
  const hasNewCover = project !== undefined && values.photos.some(({ id }) => id === coverPhotoId);
  return {
    projects: hasNewCover ? [{ ...project, coverPhotoId }] : [],
    sessions: getListEdits('sessions', [initialValues.session], [getEditedSession(initialValues, values)]),
    photos: getListEdits('photos', initialValues.photos, assignPhotoOrder(values.photos)),
    materialUses: getListEdits('materialUses', initialValues.materialUses, values.materialUses),
    issues: getListEdits('issues', initialValues.issues, values.issues),
  };
}

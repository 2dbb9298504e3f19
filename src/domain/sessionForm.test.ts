import { createTombstones } from './recordTrees';
import { getSessionFormEdits, getSessionFormValues, hasSessionFormChanges } from './sessionForm';
import { buildJournal, buildMaterialUse, buildPhotos, buildProject, buildSession } from '../../tests/support/builders';

const NOW_MS = 5000;
const project = buildProject();
const session = buildSession(project, { durationSec: 3659, notes: 'Primed' });
const photos = buildPhotos(session, 2);
const glue = buildMaterialUse(session, 'Glue');
const records = { projects: [project], sessions: [session], photos, materialUses: [glue] };
const initialValues = getSessionFormValues(buildJournal(records), session);

const getEdits = (values, syncedRecords) =>
  getSessionFormEdits(
    buildJournal({ ...records, ...syncedRecords }),
    initialValues,
    { ...initialValues, ...values },
    NOW_MS,
  );

it('writes no record for an untouched form', () => {
  expect(Object.values(getEdits({})).flat()).toEqual([]);
});

it('keeps the seconds of an untouched duration', () => {
  expect(getEdits({ session: { ...session, notes: 'Sanded' } }).sessions).toEqual([{ ...session, notes: 'Sanded' }]);
});

it('moves endedAt with an edited duration', () => {
  expect(getEdits({ duration: { hoursText: '0', minutesText: '10' } }).sessions).toMatchObject([
    { durationSec: 600, endedAt: session.startedAt + 600_000 },
  ]);
});

it('keeps notes that arrived by sync while only the duration was edited', () => {
  const edits = getEdits(
    { duration: { hoursText: '2', minutesText: '0' } },
    { sessions: [{ ...session, notes: 'From the tablet' }] },
  );

  expect(edits.sessions).toMatchObject([{ notes: 'From the tablet', durationSec: 7200 }]);
});

it('restores a session that was deleted by sync while it was being edited', () => {
  expect(
    getEdits({ session: { ...session, notes: 'Sanded' } }, { sessions: [{ ...session, deletedAt: 1 }] }).sessions,
  ).toMatchObject([{ deletedAt: null }]);
});

it('restores the untouched children of a session that was deleted by sync', () => {
  const tombstones = createTombstones(records, 1);

  expect(getEdits({}, tombstones)).toMatchObject({ sessions: [session], photos, materialUses: [glue] });
});

it.each([
  ['Sanded', true],
  ['Primed', false],
])('finds a change in the retyped notes %j: %s', (notes, isChangeExpected) => {
  expect(hasSessionFormChanges(initialValues, { ...initialValues, session: { ...session, notes } })).toBe(
    isChangeExpected,
  );
});

it('writes a tombstone for a removed material', () => {
  expect(getEdits({ materialUses: [] }).materialUses).toEqual([{ ...glue, deletedAt: NOW_MS }]);
});

it('rewrites only the photo whose order must change', () => {
  expect(getEdits({ photos: [photos[1], photos[0]] }).photos).toEqual([{ ...photos[0], order: 2 }]);
});

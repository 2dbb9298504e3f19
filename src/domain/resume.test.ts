import { buildResume } from './resume';
import {
  buildIssue,
  buildJournal,
  buildMaterialUse,
  buildNextStep,
  buildPhoto,
  buildProject,
  buildSession,
} from '../../tests/support/builders';

const project = buildProject({ nextStep: 'Buy decals' });
const olderSession = buildSession(project, { start: '2026-12-01T10:00Z', notes: 'Primed', durationSec: 600 });
const lastSession = buildSession(project, { durationSec: 300 });
const draft = buildSession(project, { start: '2027-01-08T10:00Z', state: 'draft' });

const getResume = (records) =>
  buildResume(buildJournal({ sessions: [olderSession, lastSession, draft], ...records }), project);
const getMaterialNames = (materialUses) => getResume({ materialUses }).recentMaterials.map((use) => use.materialName);
const buildUses = (session, names) => names.map((name) => buildMaterialUse(session, name));

it('totals the saved sessions only', () => {
  expect(getResume()).toMatchObject({ sessionCount: 2, totalDurationSec: 900, lastSession });
});

it('lists the five most recent materials, newest first', () => {
  expect(
    getMaterialNames([...buildUses(olderSession, ['A', 'B', 'C', 'D']), ...buildUses(lastSession, ['E', 'F'])]),
  ).toEqual(['F', 'E', 'D', 'C', 'B']);
});

it('treats names that differ in case or outer spaces as one material', () => {
  expect(getMaterialNames([...buildUses(olderSession, [' ca GLUE ']), ...buildUses(lastSession, ['CA glue'])])).toEqual(
    ['CA glue'],
  );
});

it('omits the materials of a draft', () => {
  expect(getMaterialNames(buildUses(draft, ['Glue']))).toEqual([]);
});

it('orders open steps newest first, with Project.nextStep last', () => {
  const nextSteps = [
    buildNextStep(project, 'Prime', { createdAt: 1 }),
    buildNextStep(project, 'Mask', { createdAt: 2 }),
    buildNextStep(project, 'Sand', { createdAt: 3, done: true }),
  ];

  expect(getResume({ nextSteps }).openSteps.map(({ text }) => text)).toEqual(['Mask', 'Prime', 'Buy decals']);
});

it('finds the latest notes and photos when the last session has neither', () => {
  expect(getResume({ photos: [buildPhoto(olderSession)] })).toMatchObject({
    earlierNotesSession: olderSession,
    earlierPhotosSession: olderSession,
  });
});

it('lists the open issues of all saved sessions', () => {
  const issues = [
    buildIssue(olderSession, 'Gap'),
    buildIssue(lastSession, 'Run', { status: 'resolved' }),
    buildIssue(draft, 'Dust'),
  ];

  expect(getResume({ issues }).openIssues.map(({ issue }) => issue.text)).toEqual(['Gap']);
});

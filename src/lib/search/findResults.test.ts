import { DEFAULT_FILTERS } from './filters';
import { createResultFinder } from './findResults';
import { createIndexBuilder } from './searchIndex';
import {
  buildIssue,
  buildJournal,
  buildMaterialUse,
  buildNextStep,
  buildPhoto,
  buildProject,
  buildSession,
} from '../../../tests/support/builders';
import { mapRecords } from '../../domain/records';

const table = buildProject({ title: 'Walnut table', nextStep: 'Wax the walnut' });
const boat = buildProject({ title: 'Walnut boat', status: 'archived' });
const planing = buildSession(table, { start: '2026-11-20T23:40Z', durationSec: 2400, notes: 'Planed walnut' });
const oiling = buildSession(table, { start: '2026-12-01T10:00Z', durationSec: 600, notes: 'Oiled walnut' });
const planking = buildSession(boat, { start: '2026-05-27T09:00+12:00', durationSec: 1200, notes: 'Planked' });
const RECORDS = {
  projects: [boat, table],
  sessions: [planing, oiling, planking],
  photos: [buildPhoto(oiling, { caption: 'Walnut grain' }), buildPhoto(planking)],
  materialUses: [
    buildMaterialUse(planing, 'Walnut strip'),
    buildMaterialUse(planking, 'walnut STRIP'),
    buildMaterialUse(planking, 'Glue'),
  ],
  issues: [
    buildIssue(planing, 'Walnut tore out'),
    buildIssue(planing, 'Blunt iron', { status: 'resolved' }),
    buildIssue(planking, 'Gap', { status: 'resolved' }),
  ],
  nextSteps: [buildNextStep(boat, 'Order walnut', { createdAt: new Date(2026, 5, 10, 12).getTime() })],
};

function runTask(task) {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/** Returns the texts of the results in each group that has any. */
function findTexts(query, filters = {}, records = RECORDS) {
  const findResults = createResultFinder(runTask(createIndexBuilder()(buildJournal(records))));
  const { groups } = runTask(findResults(query, { ...DEFAULT_FILTERS, ...filters }));
  const getText = (result) => (Array.isArray(result) ? result.map(getText) : result.text);
  return Object.fromEntries(
    Object.entries(groups)
      .filter(([, results]) => results.length > 0)
      .map(([groupName, results]) => [groupName, results.map(getText)]),
  );
}

const buildDayFilter = (isoDate) => ({ dateRange: { firstDay: Date.parse(isoDate), lastDay: Date.parse(isoDate) } });

it('groups the matches in active and archived projects by type', () => {
  expect(findTexts('walnut')).toEqual({
    projects: ['Walnut table', 'Walnut boat'],
    sessions: ['Oiled walnut', 'Planed walnut'],
    photos: ['Walnut grain'],
    materials: [['Walnut strip', 'walnut STRIP']],
    issues: ['Walnut tore out'],
    nextSteps: ['Wax the walnut', 'Order walnut'],
  });
});

it('finds no deleted record', () => {
  const tombstones = mapRecords(RECORDS, (_, record) => ({ ...record, deletedAt: 1 }));

  expect(findTexts('walnut', {}, tombstones)).toEqual({});
});

it('finds no record whose project has not arrived', () => {
  expect(findTexts('walnut', {}, { ...RECORDS, projects: [] })).toEqual({});
});

describe('date filter', () => {
  it.each([
    ['2026-11-20', { sessions: ['Planed walnut'] }],
    ['2026-11-21', {}],
  ])('dates a session from 23:40 to 00:20 by its start: %s gives %j', (isoDate, expected) => {
    expect(findTexts('', buildDayFilter(isoDate))).toEqual(expected);
  });

  it.each([
    ['2026-05-27', { sessions: ['Planked'] }],
    ['2026-05-26', {}],
  ])('dates a session in the zone where it was logged: %s gives %j', (isoDate, expected) => {
    expect(findTexts('', buildDayFilter(isoDate))).toEqual(expected);
  });

  it('finds a project through any session in the range', () => {
    expect(findTexts('walnut', buildDayFilter('2026-11-20')).projects).toEqual(['Walnut table']);
  });

  it('dates a next step by its creation', () => {
    expect(findTexts('walnut', buildDayFilter('2026-06-10'))).toEqual({ nextSteps: ['Order walnut'] });
  });
});

describe('without a query', () => {
  it('lists a project and its sessions', () => {
    expect(findTexts('', { projectId: boat.id })).toEqual({ projects: ['Walnut boat'], sessions: ['Planked'] });
  });

  it('lists the sessions that have photos, and their photos with or without a caption', () => {
    expect(findTexts('', { hasPhotos: true })).toEqual({
      sessions: ['Oiled walnut', 'Planked'],
      photos: ['Walnut grain', ''],
    });
  });

  it.each([
    ['open', { sessions: ['Planed walnut'], issues: ['Walnut tore out'] }],
    ['resolved', { sessions: ['Planed walnut', 'Planked'], issues: ['Blunt iron', 'Gap'] }],
  ])('lists the %s issues and their sessions', (issueStatus, expected) => {
    expect(findTexts('', { issueStatus })).toEqual(expected);
  });

  it('lists a material and the sessions that used it', () => {
    expect(findTexts('', { material: { key: 'glue', name: 'Glue' } })).toEqual({
      sessions: ['Planked'],
      materials: [['Glue']],
    });
  });

  it.each([
    ['newest', ['Oiled walnut', 'Planed walnut', 'Planked']],
    ['oldest', ['Planked', 'Planed walnut', 'Oiled walnut']],
    ['longest', ['Planed walnut', 'Planked', 'Oiled walnut']],
  ])('sorts sessions by %s', (sortOrder, expected) => {
    expect(findTexts('', { sortOrder }).sessions).toEqual(expected);
  });
});

it('requires the query and every filter together', () => {
  expect(findTexts('walnut', { projectId: table.id, hasPhotos: true })).toEqual({
    projects: ['Walnut table'],
    sessions: ['Oiled walnut'],
    photos: ['Walnut grain'],
  });
});

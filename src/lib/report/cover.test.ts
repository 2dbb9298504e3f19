import { buildCover } from './cover';
import { buildPhoto, buildProject, buildSession } from '../../../tests/support/builders';
import { buildTestReport } from '../../../tests/support/reports';

const project = buildProject({ coverPhotoId: 'chosen' });
const firstSession = buildSession(project, { start: '2026-05-27T09:00+12:00' });
const lastSession = buildSession(project, { start: '2027-01-04T19:10Z', durationSec: 1200 });
const records = {
  projects: [project],
  sessions: [firstSession, lastSession],
  photos: [
    buildPhoto(firstSession, { id: 'chosen', width: 1500, height: 2000 }),
    buildPhoto(lastSession, { id: 'newest' }),
  ],
};

const buildTestCover = (options) => buildCover(buildTestReport(records, options));

it('gives the dates on which the first and last sessions were logged', () => {
  expect(buildTestCover().dateRange).toBe('27 May 2026 to 4 Jan 2027');
});

it('gives the date and totals of the included sessions only', () => {
  expect(buildTestCover({ excludedSessionIds: new Set([firstSession.id]) })).toMatchObject({
    dateRange: '4 Jan 2027',
    totals: [
      { value: '20 min', label: 'at the bench' },
      { value: '1', label: 'session' },
      { value: '1', label: 'photo' },
    ],
  });
});

it.each([
  ['chosen', 'by default', {}],
  ['newest', 'if the session of the chosen photo is excluded', { excludedSessionIds: new Set([firstSession.id]) }],
  ['newest', 'if the chosen photo has no file', { getPhotoUri: (id) => (id === 'chosen' ? null : 'file:///a.jpg') }],
])('shows the %s photo %s', (expectedId, _, options) => {
  expect(buildTestCover(options).photoFrame.photo.id).toBe(expectedId);
});

it('does not crop a portrait photo', () => {
  const { widthPt, heightPt } = buildTestCover().photoFrame;

  expect(widthPt / heightPt).toBeCloseTo(0.75);
});

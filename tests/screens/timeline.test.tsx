import { screen } from '@testing-library/react-native';

import { generateJournal } from '../../dev/demo/generateJournal';
import { buildIssue, buildMaterialUse, buildPhotos, buildProject, buildSession } from '../support/builders';
import { openTimeline } from '../support/flows';
import { fillField, pressButton, renderApp } from '../support/renderApp';

const project = buildProject();
const session = buildSession(project, { durationSec: 5100 });

async function renderTimeline(records) {
  await renderApp({ projects: [project], sessions: [session], ...records });
  await openTimeline(records?.projects?.[0].title);
}

it('prompts for the first session when it is empty', async () => {
  await renderTimeline({ sessions: [] });

  expect(screen.getByRole('heading', { name: 'The story starts here' })).toBeOnTheScreen();
});

it('shows a session in progress', async () => {
  await renderTimeline({ sessions: [] });

  await pressButton('Start the first session');
  await pressButton('Minimize');

  expect(screen.getByRole('button', { name: /Session in progress/ })).toBeOnTheScreen();
});

it.each([
  ['2026-05-27T09:00+12:00', 5100, /^Session 1, Wed,? 27 May 2026, 09:00, 1 h 25 min$/],
  ['2026-11-20T23:40Z', 2400, /^Session 1, Fri,? 20 Nov, 23:40, 40 min$/],
])('shows a session logged at %s with that date and time', async (start, durationSec, expectedName) => {
  await renderTimeline({ sessions: [buildSession(project, { start, durationSec })] });

  expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
});

it.each([
  ['Voice', { sessions: [{ ...session, source: 'voice' }] }],
  ['1 open issue', { issues: [buildIssue(session, 'Gap')] }],
  ['1 resolved', { issues: [buildIssue(session, 'Gap', { status: 'resolved' })] }],
  ['+3', { materialUses: ['A', 'B', 'C', 'D', 'E'].map((name) => buildMaterialUse(session, name)) }],
])('shows the badge %j', async (expectedText, records) => {
  await renderTimeline(records);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('shows a break on the rail', async () => {
  await renderTimeline({ sessions: [session, buildSession(project, { start: '2026-12-14T10:00Z' })] });

  expect(screen.getByText('3-week break')).toBeOnTheScreen();
});

it('collapses 2,000 characters of notes until More is pressed', async () => {
  const notes = 'n'.repeat(2000);
  await renderTimeline({ sessions: [{ ...session, notes }] });
  expect(screen.getByText(notes).props.numberOfLines).toBe(4);

  await pressButton('More');

  expect(screen.getByText(notes).props.numberOfLines).toBeUndefined();
});

it('mounts four of thirty photos in a strip', async () => {
  await renderTimeline({ photos: buildPhotos(session, 30) });

  expect(screen.getAllByRole('button', { name: /^Photo \d/ })).toHaveLength(4);
});

it('mounts as many cards for 1,000 sessions as for 20', async () => {
  async function countCards(sessionCount) {
    await renderTimeline(generateJournal({ seed: 1, sessionCounts: [sessionCount] }));
    const cardCount = screen.getAllByRole('button', { name: /^Session \d+,/ }).length;
    await screen.unmount();
    return cardCount;
  }

  expect(await countCards(1000)).toBe(await countCards(20));
});

it('shows all photos by month', async () => {
  await renderTimeline({ photos: buildPhotos(session, 5) });

  await pressButton('All photos');

  expect(screen.getAllByRole('button', { name: 'Photo' })).toHaveLength(5);
});

it('adds a past session without a duration', async () => {
  await renderTimeline();

  await pressButton('Add a past session');
  await fillField('Notes', 'Dry fit');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /^Session 2,.*Not timed$/ })).toBeOnTheScreen();
});

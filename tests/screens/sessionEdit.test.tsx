import { screen } from '@testing-library/react-native';

import { buildIssue, buildPhotos, buildProject, buildSession, parseStart } from '../support/builders';
import { chooseMenuItem, openTimeline } from '../support/flows';
import { advanceTime, fillField, pressButton, pressControl, renderApp } from '../support/renderApp';
import { listFiles, readStoredJournal } from '../support/testDevice';

const project = buildProject();
const otherProject = buildProject({ title: 'Tote' });
const session = buildSession(project, { notes: 'Primed', start: '2027-01-04T19:10+05:45' });
const photos = buildPhotos(session, 2);
let device;

beforeEach(async () => {
  const issues = [buildIssue(session, 'Gap'), buildIssue(session, 'Run', { status: 'resolved', resolvedAt: 1 })];
  device = await renderApp({ projects: [project, otherProject], sessions: [session], photos, issues });
  await openTimeline();
  await pressButton(/^Session 1,/);
});

const readShards = () => [...device.keyValueStorage.values].filter(([key]) => key.startsWith('shard:'));

async function saveAndReadJournal() {
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Timeline' });
  return readStoredJournal(device);
}

it('shows an edited duration on the timeline at once', async () => {
  await fillField('Minutes', '25');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /^Session 1,.*1 h 25 min$/ })).toBeOnTheScreen();
});

it('keeps the form when the duration is above 24 hours', async () => {
  await fillField('Hours', '25');
  await pressButton('Save');

  expect(screen.getAllByRole('alert')[0]).toHaveTextContent('A session can be up to 24 hours.');
  expect(screen.getByLabelText('Hours')).toHaveDisplayValue('25');
});

it('changes the date and time within the zone where the session was logged', async () => {
  await pressButton(/^Started/);
  await pressButton('Previous month');
  await pressControl('checkbox', '24 Dec 2026');
  await fillField('Hour', '8');
  await pressButton('Set date and time');

  expect((await saveAndReadJournal()).getSession(session.id)).toMatchObject(parseStart('2026-12-24T08:10+05:45'));
});

it('refuses a start in the future', async () => {
  await pressButton(/^Started/);

  await pressControl('checkbox', '8 Jan 2027');

  expect(screen.getByRole('alert')).toHaveTextContent('That time hasn’t happened yet.');
});

it('resolves and reopens issues', async () => {
  await chooseMenuItem('Options for Gap', 'Resolve');
  await chooseMenuItem('Options for Run', 'Reopen');

  expect((await saveAndReadJournal()).getIssues(session.id)).toMatchObject([
    { status: 'resolved' },
    { status: 'open', resolvedAt: null },
  ]);
});

it('adds a material', async () => {
  await pressButton('Add material');
  await fillField('Name', 'Glue');
  await pressButton('Add');

  expect((await saveAndReadJournal()).getMaterialUses(session.id)).toMatchObject([{ materialName: 'Glue' }]);
});

it('reorders photos', async () => {
  await chooseMenuItem('Options for photo 2', 'Move earlier');

  expect((await saveAndReadJournal()).getPhotos(session.id).map(({ id }) => id)).toEqual([photos[1].id, photos[0].id]);
});

it('saves an added photo with its file', async () => {
  await chooseMenuItem('Add photo', 'Camera');

  const addedPhoto = (await saveAndReadJournal()).getPhotos(session.id)[2];

  expect(device.documentFiles.hasFile(addedPhoto.localUri)).toBe(true);
});

it('removes the file of a removed photo after Save', async () => {
  await chooseMenuItem('Options for photo 1', 'Remove');

  await saveAndReadJournal();
  await advanceTime(6000);

  expect(listFiles(device)).toEqual([`file:///documents/${photos[1].localUri}`]);
});

it('moves the session to another project', async () => {
  await pressButton('Project: Spitfire');
  await pressControl('radio', 'Tote');

  expect((await saveAndReadJournal()).getSession(session.id).projectId).toBe(otherProject.id);
});

it('leaves no record or file changed after discarding', async () => {
  const originalState = [readShards(), listFiles(device)];
  await fillField('Notes', 'Sanded');
  await chooseMenuItem('Add photo', 'Library');
  await pressButton('Photo 1');
  await pressButton('Delete');
  await pressButton('Close');

  await pressButton('Back');
  await pressButton('Discard');
  await advanceTime(20_000);

  expect([readShards(), listFiles(device)]).toEqual(originalState);
});

it('keeps the edits when the user chooses to keep editing', async () => {
  await fillField('Notes', 'Sanded');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Sanded');
});

it('deletes the session after a confirmation, even with unsaved edits', async () => {
  await fillField('Notes', 'Sanded');

  await chooseMenuItem('Session options', 'Delete session');
  await pressButton('Delete');

  expect(screen.getByRole('heading', { name: 'The story starts here' })).toBeOnTheScreen();
});

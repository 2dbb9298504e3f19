import { screen } from '@testing-library/react-native';

import { DAY_MS } from '../../src/domain/time';
import { buildIssue, buildNextStep, buildPhotos, buildProject, buildSession, TEST_NOW } from '../support/builders';
import { chooseMenuItem, openProject } from '../support/flows';
import { advanceTime, fillField, pressButton, pressControl, renderApp } from '../support/renderApp';
import { readStoredJournal } from '../support/testDevice';

const project = buildProject();
const session = buildSession(project);
const nextSteps = [buildNextStep(project, 'Mask canopy', { createdAt: 2 }), buildNextStep(project, 'Rig aerial')];

async function openResume(records, options) {
  const device = await renderApp({ projects: [project], sessions: [session], ...records }, options);
  await openProject();
  return device;
}

it('shows the session count and total time', async () => {
  await openResume();

  expect(screen.getByText('1 session · 1 h')).toBeOnTheScreen();
});

it('shows the following step after the next step is checked', async () => {
  await openResume({ nextSteps });

  await pressControl('checkbox', 'Done: Mask canopy');

  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Done: Rig aerial');
});

it('completes one step on a double tap', async () => {
  await openResume({ nextSteps });

  await pressControl('checkbox', /^Done/);
  await pressControl('checkbox', /^Done/);

  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Done: Rig aerial');
});

it('restores a checked Project.nextStep on Undo', async () => {
  await openResume({ projects: [{ ...project, nextStep: 'Buy decals' }] });
  await pressControl('checkbox', 'Done: Buy decals');

  await pressButton('Undo');

  expect(screen.getByRole('checkbox', { name: 'Done: Buy decals' })).toBeOnTheScreen();
});

it('reveals further steps behind "+1 more"', async () => {
  await openResume({ nextSteps });

  await pressButton('+1 more');

  expect(screen.getByText('Rig aerial')).toBeOnTheScreen();
});

it('writes Project.nextStep when no step is open', async () => {
  const device = await openResume();

  await pressButton(/What comes next\?/);
  await fillField('What comes next?', 'Buy decals');
  await pressButton('Save');

  expect((await readStoredJournal(device)).getProject(project.id).nextStep).toBe('Buy decals');
});

it('resolves an issue with one tap', async () => {
  const device = await openResume({ issues: [buildIssue(session, 'Gap')] });

  await pressControl('checkbox', 'Resolve: Gap');

  expect((await readStoredJournal(device)).getIssues(session.id)).toMatchObject([{ status: 'resolved' }]);
});

it('shows the latest notes with their date when the last session has none', async () => {
  await openResume({ sessions: [session, buildSession(project, { start: '2027-01-01T10:00Z', notes: 'Primed' })] });

  expect(screen.getByRole('button', { name: /Latest notes · 1 Jan/ })).toHaveTextContent(/Primed/);
});

it('shows the last notes of a long session, and counts the earlier ones', async () => {
  await openResume({
    sessions: [{ ...session, notes: 'Wound\nSwatched\nCast on\nRibbed\nIncreased\nStopped at row 54' }],
  });

  expect(screen.getByText('+2 earlier notes')).toBeOnTheScreen();
  expect(screen.getByText('Cast on\nRibbed\nIncreased\nStopped at row 54')).toBeOnTheScreen();
});

it('shows the end of a long last note', async () => {
  await openResume({ sessions: [{ ...session, notes: `${'Planed a leg. '.repeat(20)}Stopped before the fourth.` }] });

  expect(screen.getByText(/^….*Stopped before the fourth\.$/)).toBeOnTheScreen();
});

it('starts no session on the second tap of a double tap on Unarchive', async () => {
  const device = await openResume();
  await chooseMenuItem('Project options', 'Archive');

  await pressButton('Unarchive');
  await pressButton('Start session');

  expect((await readStoredJournal(device)).getSessions(project.id)).toEqual([session]);
});

it('says that photos without files are on the other device', async () => {
  await openResume({ photos: buildPhotos(session, 3) }, { hasPhotoFiles: false });

  expect(screen.getByText('3 photos are on your other device')).toBeOnTheScreen();
});

describe('a draft from another device', () => {
  async function openSyncedResume(updatedAt) {
    await renderApp({ projects: [project], sessions: [{ ...session, state: 'draft', updatedAt }] });
    await pressControl('tab', 'Settings');
    await pressButton(/^Sync off/);
    await pressButton('Sign in with Apple');
    await advanceTime(1000);
    await pressButton('Back');
    await pressControl('tab', 'Projects');
    await openProject();
  }

  it('is read-only within 24 hours of its last update', async () => {
    await openSyncedResume(TEST_NOW);

    expect(screen.getByText('In progress on another device')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Review and save' })).toBeNull();
  });

  it('can be saved after 24 hours without an update', async () => {
    await openSyncedResume(TEST_NOW - DAY_MS);

    await pressButton('Review and save');
    await pressButton('Save');

    expect(await screen.findByText('1 session · 1 h')).toBeOnTheScreen();
  });

  it('can be reviewed at once with sync off, as after a restore', async () => {
    await openResume({ sessions: [{ ...session, state: 'draft', updatedAt: TEST_NOW }] });

    expect(screen.getByRole('button', { name: 'Review and save' })).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';

import { getOpenUrl } from '../../src/domain/links';
import { launchOnTier } from '../support/billing';
import { buildProject, buildSession } from '../support/builders';
import { openTimeline } from '../support/flows';
import { deferCameraResult, restartAfterChange } from '../support/recoveryFlows';
import { advanceTime, fillField, launchApp, pressButton, restartApp } from '../support/renderApp';
import { listFiles, readStoredJournal } from '../support/testDevice';

const project = buildProject();
const session = buildSession(project, { notes: 'Primed' });
const newerProjects = ['Tote', 'Stool', 'Scarf'].map((title) =>
  buildProject({ title, createdAt: session.startedAt + 1 }),
);
let device;

beforeEach(async () => {
  device = await launchOnTier('paid', { records: { projects: [project, ...newerProjects], sessions: [session] } });
  await openTimeline();
});

const getHeading = (name) => screen.getByRole('heading', { name });

async function saveAndReadNotes(buttonName = 'Save') {
  await pressButton(buttonName);
  await screen.findByText('Session saved');
  return (await readStoredJournal(device)).getSessions(project.id).map(({ notes }) => notes);
}

async function restartAfterLapse() {
  await screen.unmount();
  device.billing.setTier('lapsed');
  await launchApp(device);
}

describe('Session edit after a kill', () => {
  beforeEach(async () => {
    await pressButton(/^Session 1,/);
    await fillField('Notes', 'Sanded');
  });

  it('reopens with its edits and says why', async () => {
    await restartApp(device);

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Sanded');
    expect(screen.getByText('Back where you left off')).toBeOnTheScreen();
  });

  it('does not reopen if the edit was reverted', async () => {
    await fillField('Notes', 'Primed');

    await restartApp(device);

    expect(getHeading('Projects')).toBeOnTheScreen();
  });

  it('leads back to Resume', async () => {
    await restartApp(device);

    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.getByRole('button', { name: 'Start session' })).toBeOnTheScreen();
  });

  it('does not reopen once saved', async () => {
    await saveAndReadNotes();

    await restartApp(device);

    expect(getHeading('Projects')).toBeOnTheScreen();
  });

  it('does not reopen once discarded', async () => {
    await pressButton('Back');
    await pressButton('Discard');

    await restartApp(device);

    expect(getHeading('Projects')).toBeOnTheScreen();
  });

  it('does not reopen once left with its edits reverted', async () => {
    await fillField('Notes', 'Primed');
    await pressButton('Back');

    await restartApp(device);

    expect(getHeading('Projects')).toBeOnTheScreen();
  });

  it('asks before following the link that launched the app', async () => {
    await screen.unmount();
    device.linkSource.receiveUrl(getOpenUrl(newerProjects[0].id));
    await launchApp(device);

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Sanded');
  });

  it('restores a session that was deleted meanwhile', async () => {
    await restartAfterChange(device, ({ sessionActions }) => sessionActions.deleteSession(session.id));

    expect(screen.getByText('Save brings this session back as you see it here.')).toBeOnTheScreen();
    expect(await saveAndReadNotes()).toEqual(['Sanded']);
  });

  it('saves in a project that a lapse made read-only', async () => {
    await restartAfterLapse();

    expect(await saveAndReadNotes()).toEqual(['Sanded']);
  });
});

describe('a past session after a kill', () => {
  beforeEach(() => pressButton('Add a past session'));

  it('shows the photo that the camera returns to an untouched form', async () => {
    deferCameraResult(device);
    await pressButton('Camera');

    await restartApp(device);

    expect(getHeading('Past session')).toBeOnTheScreen();
    expect(await screen.findAllByRole('button', { name: /^Photo \d/ })).toHaveLength(1);
  });

  it('keeps the files of its photos', async () => {
    await pressButton('Library');
    await screen.findByRole('button', { name: 'Photo 2' });

    await restartApp(device);
    await advanceTime(20_000);

    expect(listFiles(device)).toHaveLength(2);
  });

  it('restores a project that was deleted meanwhile', async () => {
    await fillField('Notes', 'Masked');
    await restartAfterChange(device, ({ projectActions }) => projectActions.deleteProject(project.id));

    expect(await saveAndReadNotes()).toEqual(['Masked']);
    expect(getHeading('Spitfire')).toBeOnTheScreen();
  });

  it('saves after a lapse once another project is archived', async () => {
    await fillField('Notes', 'Masked');
    await restartAfterLapse();

    await pressButton('Save');

    expect(await saveAndReadNotes('Archive Tote')).toEqual(['Masked', 'Primed']);
  });
});

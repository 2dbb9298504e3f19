import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { buildMaterialUse, buildProject, buildSession } from '../support/builders';
import { advanceTime, launchApp, pressButton, pressControl, restartApp } from '../support/renderApp';
import { createTestDevice, readStoredJournal } from '../support/testDevice';

const project = buildProject();
const session = buildSession(project);
let device;

beforeEach(async () => {
  const materialUses = [buildMaterialUse(session, 'Primer')];
  device = await createTestDevice({ projects: [project], sessions: [session], materialUses });
});

const setControls = (fields) => act(() => device.syncControls.setState(fields));
const countDocuments = (loginName = 'alex') => device.syncServer.getJournal(`${loginName}@example.com`).documents.size;
const getHeading = (name) => screen.getByRole('heading', { name });

async function pressButtonAndAdvanceTime(buttonName) {
  await pressButton(buttonName);
  await advanceTime(1000);
}

async function confirmDialog(buttonName) {
  await fireEvent.press(within(screen.getByLabelText(/\?$/)).getByRole('button', { name: buttonName }));
  await advanceTime(1000);
}

async function openSyncScreen(rowName) {
  await pressControl('tab', 'Settings');
  await pressButton(rowName);
}

async function launchAndSignIn(controls = {}) {
  device.syncControls.setState(controls);
  await launchApp(device);
  await openSyncScreen(/^Sync off/);
  await pressButtonAndAdvanceTime('Sign in with Apple');
}

it('uploads the journal after sign-in, and shows the time', async () => {
  await launchAndSignIn();

  expect(getHeading('Up to date')).toBeOnTheScreen();
  expect(screen.getByText('Synced today at 12:00')).toBeOnTheScreen();
  expect(countDocuments()).toBe(3);
});

it('offers no sign-in in a build without Firebase settings', async () => {
  await launchApp({ ...device, syncProvider: null });
  await openSyncScreen(/^Sync off/);

  expect(getHeading('Sync off')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Sign in/ })).not.toBeOnTheScreen();
});

it.each([
  ['fail', /^Couldn’t reach the sync service/],
  ['refuse', /^That sign-in wasn’t accepted/],
])('stays off and says why when sign-in is set to %s', async (authMode, expectedMessage) => {
  await launchAndSignIn({ authMode });

  expect(getHeading('Sync off')).toBeOnTheScreen();
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('shows no error when the sign-in prompt is closed', async () => {
  await launchAndSignIn({ loginName: 'cancel' });

  expect(getHeading('Sync off')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

it('stays signed in across launches, and says in Settings that photos do not sync', async () => {
  await launchAndSignIn();
  await restartApp(device);
  await advanceTime(2000);
  await pressControl('tab', 'Settings');

  expect(screen.getByRole('button', { name: /^Up to date/ })).toHaveTextContent(/Photos stay on this phone/);
});

it('shows "Sync off" when the stored sign-in is no longer valid', async () => {
  await launchAndSignIn();
  await act(async () => (await device.syncProvider.loadBackend()).signOut());

  expect(getHeading('Sync off')).toBeOnTheScreen();
});

it('counts the changes that are uploading', async () => {
  await launchAndSignIn({ writeMode: 'stall' });

  expect(screen.getByText('3 changes to go')).toBeOnTheScreen();
});

it('counts the changes that wait while offline', async () => {
  await launchAndSignIn({ readMode: 'fail' });

  expect(getHeading('Offline')).toBeOnTheScreen();
  expect(screen.getByText('3 changes waiting')).toBeOnTheScreen();
});

it('names refused records, and uploads them on Retry', async () => {
  await launchAndSignIn({ writeMode: 'refuse' });
  for (const name of ['Project: Spitfire', 'Session 1', 'Material: Primer'])
    expect(screen.getByText(name)).toBeOnTheScreen();

  await setControls({ writeMode: 'succeed' });
  await pressButtonAndAdvanceTime('Retry');
  expect(getHeading('Up to date')).toBeOnTheScreen();
});

describe('after signing out', () => {
  beforeEach(async () => {
    await launchAndSignIn();
    await pressButton('Sign out');
    await confirmDialog('Sign out');
  });

  it('keeps the journal on the phone', async () => {
    expect(getHeading('Sync off')).toBeOnTheScreen();
    expect((await readStoredJournal(device)).getSessions(project.id)).toHaveLength(1);
  });

  it.each([
    ['Upload and sync', 3],
    ['Not now', 0],
  ])('asks before using a different account: "%s" uploads %i records', async (buttonName, expectedCount) => {
    await setControls({ loginName: 'sam' });
    await pressButtonAndAdvanceTime('Sign in with Apple');
    expect(countDocuments('sam')).toBe(0);

    await pressButtonAndAdvanceTime(buttonName);
    expect(countDocuments('sam')).toBe(expectedCount);
  });
});

it('deletes the account’s documents and keeps the journal on the phone', async () => {
  await launchAndSignIn();
  await pressButton('Delete account');
  await confirmDialog('Delete');

  expect(countDocuments()).toBe(0);
  expect((await readStoredJournal(device)).getSessions(project.id)).toHaveLength(1);
});

it('tells a subscriber that account deletion does not cancel the subscription', async () => {
  device.billing.setTier('paid');
  await launchAndSignIn();

  await pressButton('Delete account');

  expect(screen.getByText(/This doesn’t cancel your Pro subscription\./)).toBeOnTheScreen();
});

it('resumes an interrupted account deletion after a restart', async () => {
  await launchAndSignIn();
  await setControls({ readMode: 'fail' });
  await pressButton('Delete account');
  await confirmDialog('Delete');
  await setControls({ readMode: 'succeed' });
  await restartApp(device);

  await openSyncScreen(/^Account not deleted yet/);
  await pressButtonAndAdvanceTime('Finish deleting');
  expect(getHeading('Sync off')).toBeOnTheScreen();
  expect(countDocuments()).toBe(0);
});

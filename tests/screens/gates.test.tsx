import { act, screen } from '@testing-library/react-native';

import { Header } from '../../src/components/ui/Header';
import { launchOnTier, openSettings, queryUpgradeHeading } from '../support/billing';
import { buildProject } from '../support/builders';
import { chooseMenuItem, openProject, startSession } from '../support/flows';
import { advanceTime, fillField, pressButton } from '../support/renderApp';
import { readStoredJournal } from '../support/testDevice';

// These tests concern only the routes to the paid screens.
jest.mock('../../src/screens/ReportScreen', () => ({ ReportScreen: () => mockRenderHeader('Report') }));
jest.mock('../../src/screens/VoiceCaptureScreen', () => ({
  VoiceCaptureScreen: () => mockRenderHeader('Voice capture'),
}));

function mockRenderHeader(title) {
  return <Header title={title} />;
}

/** Amplifier is the least recent of the four active projects. */
const projects = [
  ...['Amplifier', 'Tote', 'Bench', 'Spitfire'].map((title, index) => buildProject({ title, createdAt: index })),
  buildProject({ title: 'Mugs', status: 'archived' }),
];
const launchWithProjects = (tier, billingState) => launchOnTier(tier, { records: { projects }, ...billingState });

async function requestReport() {
  await openProject();
  await chooseMenuItem('Project options', /^Report/);
}

async function requestVoiceCapture() {
  await openProject();
  await pressButton(/^Voice capture/);
}

async function requestUnarchive() {
  await pressButton(/^Archived/);
  await openProject('Mugs');
  await pressButton('Unarchive');
}

describe.each(['free', 'lapsed'])('the %s tier', (tier) => {
  beforeEach(() => launchWithProjects(tier));

  it.each([
    ['a new project', () => pressButton('New project')],
    ['an unarchive', requestUnarchive],
  ])('shows the limit sheet for %s', async (_description, requestFeature) => {
    await requestFeature();

    expect(screen.getByRole('heading', { name: '4 projects on the go' })).toBeOnTheScreen();
  });

  it.each([
    ['a report', requestReport, /^Photo reports/],
    ['voice capture', requestVoiceCapture, /^Say it/],
  ])('opens Upgrade, leading with %s', async (_description, requestFeature, expectedText) => {
    await requestFeature();

    expect(screen.getAllByRole('listitem')[0]).toHaveTextContent(expectedText);
  });

  it('offers no next step field in Edit project of the fourth project', async () => {
    await launchWithProjects(tier);
    await openProject('Amplifier');

    await pressButton('Edit project');

    expect(screen.getByLabelText('Title')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Next step')).toBeNull();
  });

  it('makes the fourth project read-only', async () => {
    await openProject('Amplifier');

    expect(screen.getByText('Read-only for now')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start session' })).toBeNull();
  });
});

describe.each(['trial', 'paid'])('the %s tier', (tier) => {
  beforeEach(() => launchWithProjects(tier));

  it.each([
    ['New project', () => pressButton('New project')],
    ['Report', requestReport],
    ['Voice capture', requestVoiceCapture],
  ])('opens %s', async (expectedHeading, requestFeature) => {
    await requestFeature();

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  it.each([
    ['an unarchived project', requestUnarchive],
    ['the fourth project', () => openProject('Amplifier')],
  ])('offers a session in %s', async (_description, openResume) => {
    await openResume();

    expect(screen.getByRole('button', { name: 'Start session' })).toBeOnTheScreen();
  });
});

describe('continuing after Upgrade', () => {
  it.each([
    ['Report', requestReport],
    ['Voice capture', requestVoiceCapture],
  ])('opens %s after a purchase', async (expectedHeading, requestFeature) => {
    await launchWithProjects('free');
    await requestFeature();

    await pressButton('Start free trial');

    expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  it('opens the feature after a restore', async () => {
    await launchWithProjects('free', { hasRestorablePurchase: true });
    await requestReport();

    await pressButton('Restore purchases');

    expect(await screen.findByRole('heading', { name: 'Report' })).toBeOnTheScreen();
  });

  it('returns from the feature to Resume, not to Upgrade', async () => {
    await launchWithProjects('free');
    await requestReport();
    await pressButton('Start free trial');

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Start session' })).toBeOnTheScreen();
  });

  it('completes an unarchive that the limit sheet interrupted', async () => {
    await launchWithProjects('lapsed');
    await requestUnarchive();
    await pressButton('Upgrade for unlimited projects');

    await pressButton('Subscribe');

    expect(await screen.findByRole('button', { name: 'Start session' })).toBeOnTheScreen();
  });

  it('returns to a read-only project, now writable', async () => {
    await launchWithProjects('lapsed');
    await openProject('Amplifier');
    await pressButton('Upgrade');

    await pressButton('Subscribe');

    expect(await screen.findByRole('button', { name: 'Start session' })).toBeOnTheScreen();
  });

  it('saves a project that was typed before the subscription ended', async () => {
    const device = await launchWithProjects('paid');
    await pressButton('New project');
    await fillField('Title', 'Side table');
    await act(() => device.billing.setTier('lapsed'));
    await pressButton('Create project');
    await pressButton('Upgrade for unlimited projects');

    await pressButton('Subscribe');

    expect(await screen.findByRole('heading', { name: 'Side table' })).toBeOnTheScreen();
  });

  it('clears the feature when Upgrade is closed', async () => {
    await launchWithProjects('free');
    await requestReport();
    await pressButton('Close');
    await pressButton('Back');
    await openSettings();
    await pressButton('Upgrade');

    await pressButton('Start free trial');
    await pressButton('Done');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });
});

describe('the approval of a pending purchase', () => {
  let device;
  beforeEach(async () => {
    device = await launchWithProjects('free', { purchaseMode: 'pending' });
    await requestReport();
    await pressButton('Start free trial');
  });

  it('opens the feature while Upgrade is open', async () => {
    await act(device.billing.approvePendingPurchase);

    expect(screen.getByRole('heading', { name: 'Report' })).toBeOnTheScreen();
  });

  it('unlocks without navigating after Upgrade was closed', async () => {
    await pressButton('Done');

    await act(device.billing.approvePendingPurchase);

    expect(screen.getByRole('button', { name: 'Voice capture' })).toBeOnTheScreen();
  });

  it('waits until the user leaves Privacy', async () => {
    await pressButton('Privacy');
    await act(device.billing.approvePendingPurchase);

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Report' })).toBeOnTheScreen();
  });
});

describe('expiry while the app is open', () => {
  let device;
  beforeEach(async () => {
    device = await launchWithProjects('paid');
  });

  async function expireSubscription() {
    await act(() => device.billing.scheduleExpiry(5000));
    await advanceTime(5000);
  }

  it('makes the open fourth project read-only', async () => {
    await openProject('Amplifier');

    await expireSubscription();

    expect(screen.getByText('Read-only for now')).toBeOnTheScreen();
  });

  it('locks Report', async () => {
    await expireSubscription();

    await requestReport();

    expect(queryUpgradeHeading()).toBeOnTheScreen();
  });

  it('lets a session in progress finish', async () => {
    await startSession('Amplifier');
    await expireSubscription();

    await pressButton('Finish');

    expect((await readStoredJournal(device)).getSessions(projects[0].id)).toMatchObject([{ state: 'saved' }]);
  });
});

import { render, screen } from '@testing-library/react-native';

import { App } from '../../src/App';
import { getOpenUrl, getStartUrl, PROJECTS_URL } from '../../src/domain/links';
import { MINUTE_MS } from '../../src/domain/time';
import { buildProject } from '../support/builders';
import { launchFromLink, openLink } from '../support/links';
import { advanceClock, advanceTime, pressButton, pressControl, renderApp, restartApp } from '../support/renderApp';
import { createTestDevice, readStoredJournal } from '../support/testDevice';

const NOT_FOUND_MESSAGE = 'That project couldn’t be found. It may have been deleted.';

const spitfire = buildProject({ createdAt: 1 });
const tote = buildProject({ title: 'Tote' });
const deletedProject = buildProject({ title: 'Kite', deletedAt: 1 });
const records = { projects: [spitfire, tote, deletedProject] };

const getHeading = (name) => screen.getByRole('heading', { name });
const readSessions = async (device) => (await readStoredJournal(device)).getSessions(spitfire.id);

describe('a project link', () => {
  it('opens Resume on a cold start with slow storage', async () => {
    const device = await createTestDevice(records);
    const { getAllKeys } = device.keyValueStorage;
    device.keyValueStorage.getAllKeys = () => new Promise((resolve) => setTimeout(resolve, 5000)).then(getAllKeys);
    device.linkSource.receiveUrl(getOpenUrl(spitfire.id));

    await render(<App services={device} />);
    await advanceTime(5000);

    expect(getHeading('Spitfire')).toBeOnTheScreen();
    expect(getHeading('No sessions yet')).toBeOnTheScreen();
  });

  it('has Projects beneath on a cold start', async () => {
    await launchFromLink(records, getOpenUrl(spitfire.id));

    await pressButton('Back');

    expect(getHeading('Projects')).toBeOnTheScreen();
  });

  it('has Projects beneath each time that another tab was open', async () => {
    const device = await renderApp(records);

    for (const tabName of ['Settings', 'Search']) {
      await pressControl('tab', tabName);
      await openLink(device, getOpenUrl(spitfire.id));
      await pressButton('Back');

      expect(getHeading('Projects')).toBeOnTheScreen();
    }
  });

  it('replaces the screens of earlier links', async () => {
    const device = await renderApp(records);
    for (const { id } of [spitfire, spitfire, tote, spitfire]) await openLink(device, getOpenUrl(id));

    await pressButton('Back');

    expect(getHeading('Projects')).toBeOnTheScreen();
  });

  it.each([
    ['deleted', deletedProject.id],
    ['malformed', '%%%'],
  ])('opens Projects with a message for a %s id on a cold start', async (_, projectId) => {
    await launchFromLink(records, getOpenUrl(projectId));

    expect(getHeading('Projects')).toBeOnTheScreen();
    expect(screen.getByText(NOT_FOUND_MESSAGE)).toBeOnTheScreen();
  });

  it('returns to Projects with a message for a deleted id on a warm start', async () => {
    const device = await launchFromLink(records, getOpenUrl(tote.id));

    await openLink(device, getStartUrl(deletedProject.id));

    expect(getHeading('Projects')).toBeOnTheScreen();
    expect(screen.getByText(NOT_FOUND_MESSAGE)).toBeOnTheScreen();
  });
});

it('opens Projects without a message from the empty widget', async () => {
  const device = await launchFromLink(records, getOpenUrl(tote.id));

  await openLink(device, PROJECTS_URL);

  expect(getHeading('Projects')).toBeOnTheScreen();
  expect(screen.queryByText(NOT_FOUND_MESSAGE)).toBeNull();
});

it('stays on the current screen for a URL that is not a project link', async () => {
  const device = await launchFromLink(records, getOpenUrl(tote.id));

  await openLink(device, 'benchnote://oauth-callback');

  expect(getHeading('No sessions yet')).toBeOnTheScreen();
});

describe('a start link', () => {
  const startUrl = getStartUrl(spitfire.id);

  it('opens Session (live) with the timer running on a cold start', async () => {
    await launchFromLink(records, startUrl);

    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Finish' })).toBeOnTheScreen();
  });

  it('has only Resume and Projects beneath when repeated', async () => {
    const device = await launchFromLink(records, startUrl);
    await openLink(device, startUrl);

    await pressButton('Minimize');
    await pressButton('Back');

    expect(getHeading('Projects')).toBeOnTheScreen();
  });

  it('makes one draft when repeated', async () => {
    const device = await launchFromLink(records, startUrl);

    await openLink(device, startUrl);

    expect(await readSessions(device)).toMatchObject([{ state: 'draft' }]);
  });

  it('continues a paused draft', async () => {
    const device = await launchFromLink(records, startUrl);
    advanceClock(3 * MINUTE_MS);
    await pressButton('Pause');
    advanceClock(10 * MINUTE_MS);

    await openLink(device, startUrl);
    advanceClock(2 * MINUTE_MS);
    await pressButton('Finish');

    expect(await readSessions(device)).toMatchObject([{ durationSec: 300 }]);
  });

  it('does not start again when the app reloads', async () => {
    const device = await launchFromLink(records, startUrl);
    await pressButton('Finish');

    await restartApp(device);

    expect(await readSessions(device)).toMatchObject([{ state: 'saved' }]);
  });

  it.each([
    ['Archived', [{ ...spitfire, status: 'archived' }]],
    ['Read-only for now', [spitfire, ...['Tote', 'Bench', 'Mug'].map((title) => buildProject({ title }))]],
  ])('stops at Resume for a project with the banner "%s"', async (bannerTitle, projects) => {
    const device = await launchFromLink({ projects }, startUrl);

    expect(getHeading('Spitfire')).toBeOnTheScreen();
    expect(screen.getByText(bannerTitle)).toBeOnTheScreen();
    expect(await readSessions(device)).toEqual([]);
  });
});

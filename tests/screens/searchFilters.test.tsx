import { act, screen } from '@testing-library/react-native';

import { buildIssue, buildMaterialUse, buildPhoto, buildProject, buildSession } from '../support/builders';
import { chooseMenuItem } from '../support/flows';
import { fillField, launchApp, pressButton, pressControl } from '../support/renderApp';
import { enterQuery, openSearch, waitForResults } from '../support/searchFlows';
import { createTestDevice } from '../support/testDevice';

const spitfire = buildProject();
const table = buildProject({ title: 'Side table' });
const wingSession = buildSession(spitfire, { start: '2027-01-06T10:00Z', durationSec: 600, notes: 'Sanded wing' });
const legSession = buildSession(table, { start: '2027-01-03T10:00Z', durationSec: 7200, notes: 'Sanded leg' });
const topSession = buildSession(table, { start: '2026-11-20T23:40Z', durationSec: 2400, notes: 'Sanded top' });
const RECORDS = {
  projects: [spitfire, table],
  sessions: [wingSession, legSession, topSession],
  photos: [buildPhoto(wingSession), buildPhoto(topSession)],
  materialUses: [buildMaterialUse(legSession, 'Glue')],
  issues: [buildIssue(topSession, 'Scratch')],
};

async function renderSearch(tier, records) {
  const device = await createTestDevice({ ...RECORDS, ...records });
  device.billing.setTier(tier);
  await launchApp(device);
  await openSearch();
  return device;
}

async function chooseOption(chipName, optionName) {
  await pressButton(chipName);
  await pressControl('radio', optionName);
  await waitForResults();
}

/** Cells are recycled, so their order in the tree is not their order on screen. */
const getListIndex = (element) => element.props.index ?? getListIndex(element.parent);

function expectSessions(expectedParts) {
  const rows = screen
    .queryAllByRole('button', { name: /^Sanded/ })
    .sort((left, right) => getListIndex(left) - getListIndex(right));
  expect(rows).toHaveLength(expectedParts.length);
  rows.forEach((row, index) => expect(row).toHaveTextContent(`Sanded ${expectedParts[index]}`, { exact: false }));
}

describe('the gate', () => {
  it.each(['free', 'lapsed'])('leads from a filter to Upgrade on the %s tier', async (tier) => {
    await renderSearch(tier);

    await pressButton('Date, locked');

    expect(await screen.findByRole('heading', { name: 'Benchnote Pro' })).toBeOnTheScreen();
  });

  it.each(['trial', 'paid'])('opens a filter on the %s tier', async (tier) => {
    await renderSearch(tier);

    await pressButton('Date');

    expect(screen.getByRole('heading', { name: 'Filter by date' })).toBeOnTheScreen();
  });

  it('continues to the chosen filter after a purchase', async () => {
    await renderSearch('free');
    await pressButton('Project, locked');

    await pressButton('Start free trial');

    expect(await screen.findByRole('heading', { name: 'Filter by project' })).toBeOnTheScreen();
  });

  it('stops filtering and sorting when the plan lapses', async () => {
    const device = await renderSearch('paid');
    await enterQuery('sanded');
    await chooseOption('Project', 'Side table');
    await chooseOption('Sort: Newest', 'Oldest');

    await act(() => device.billing.setTier('lapsed'));
    await waitForResults();

    expectSessions(['wing', 'leg', 'top']);
  });
});

it.each([
  ['Project', 'Side table', ['leg', 'top']],
  ['Issue status', 'Open issues', ['top']],
  ['Material', 'Glue', ['leg']],
  ['Sort: Newest', 'Oldest', ['top', 'leg', 'wing']],
  ['Sort: Newest', 'Longest session', ['leg', 'top', 'wing']],
])('applies %j set to %j without a query', async (chipName, optionName, expectedParts) => {
  await renderSearch('paid');

  await chooseOption(chipName, optionName);

  expectSessions(expectedParts);
});

it('combines filters', async () => {
  await renderSearch('paid');

  await pressControl('checkbox', 'Has photos');
  await chooseOption('Project', 'Side table');

  expectSessions(['top']);
});

it('applies a date preset', async () => {
  await renderSearch('paid');

  await pressButton('Date');
  await pressButton('Last 7 days');
  await waitForResults();

  expectSessions(['wing', 'leg']);
});

it('lists a session from 23:40 to 00:20 under the day on which it started', async () => {
  await renderSearch('paid');

  await pressButton('Date');
  await pressButton('Previous month');
  await pressButton('Previous month');
  await pressControl('checkbox', '20 Nov 2026');
  await pressButton('Apply');
  await waitForResults();

  expectSessions(['top']);
});

it('finds a material by name in a long list', async () => {
  const materialUses = Array.from({ length: 40 }, (_, index) => buildMaterialUse(legSession, `Tamiya XF-${index}`));
  await renderSearch('paid', { materialUses });
  await pressButton('Material');

  await fillField('Find by name', 'xf7');

  expect(screen.getByRole('radio')).toHaveTextContent('Tamiya XF-7');
});

it('offers to clear filters that leave no match', async () => {
  await renderSearch('paid');
  await enterQuery('wing');
  await chooseOption('Project', 'Side table');

  await pressButton('Clear filters');
  await waitForResults();

  expectSessions(['wing']);
});

it('keeps the sort order when the filters are cleared', async () => {
  await renderSearch('paid');
  await chooseOption('Sort: Newest', 'Oldest');
  await chooseOption('Project', 'Side table');

  await pressButton('Clear filters');

  expect(screen.getByRole('button', { name: 'Sort: Oldest' })).toBeOnTheScreen();
});

it('drops the filter of a deleted project', async () => {
  await renderSearch('paid');
  await chooseOption('Project', 'Spitfire');
  await pressButton(/1 session/);

  await chooseMenuItem('Project options', 'Delete');
  await pressButton('Delete');
  await enterQuery('sanded');

  expectSessions(['leg', 'top']);
});

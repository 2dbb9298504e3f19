import { generateJournal, LARGE_SESSION_COUNTS } from '../../dev/demo/generateJournal';
import { fillField, loadDemoData, pressButton, saveRecords, test } from '../support/browser';
import { buildPhoto, buildProject, buildSession } from '../support/builders';
import { captureScreen } from '../support/captureScreen';

const openSearch = (page) => page.getByRole('tab', { name: 'Search' }).click();
const enterQuery = (page, query) => fillField(page, 'Search your journal', query);
const chooseOption = (page, name) => page.getByRole('radio', { name }).click();

async function openPaidSearch(page) {
  await loadDemoData(page);
  await page.evaluate(() => globalThis.benchnote.fakes.billing.setTier('paid'));
  await openSearch(page);
}

async function scrollToEnd(page) {
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 2000);
}

test('search on the free tier', async ({ page }) => {
  await loadDemoData(page);
  await openSearch(page);
  await captureScreen(page, 'search-empty');
  await enterQuery(page, 'walnut');
  await captureScreen(page, 'search');
  await enterQuery(page, 'zebrano');
  await captureScreen(page, 'search-no-match');
  await enterQuery(page, 'walnut '.repeat(30));
  await captureScreen(page, 'search-too-long');
});

test('search before the index is ready', async ({ page }) => {
  await saveRecords(page, generateJournal({ seed: 1, sessionCounts: LARGE_SESSION_COUNTS }));
  // A clock that advances on every reading limits each slice of the index build to one step.
  await page.evaluate(() => {
    let timeMs = performance.now();
    performance.now = () => (timeMs += 10);
  });
  await openSearch(page);
  await enterQuery(page, 'walnut');
  await captureScreen(page, 'search-loading');
});

test('search result lists', async ({ page }) => {
  await openPaidSearch(page);
  await enterQuery(page, 'the');
  await pressButton(page, /^All \d+ photos/);
  await captureScreen(page, 'search-all-photos');
  await pressButton(page, 'Back to all results');
  await scrollToEnd(page);
  await captureScreen(page, 'search-issues');
  await enterQuery(page, 'wood');
  await pressButton(page, /Used in \d+ sessions/);
  await captureScreen(page, 'search-material-uses');
});

test('search filters', async ({ page }) => {
  await openPaidSearch(page);
  await pressButton(page, 'Sort: Newest');
  await captureScreen(page, 'search-sort');
  await chooseOption(page, 'Longest session');
  await pressButton(page, 'Date');
  await pressButton(page, 'Last 30 days');
  await pressButton(page, /^Date: /);
  await captureScreen(page, 'search-date');
  await pressButton(page, 'Apply');
  await pressButton(page, 'Project');
  await captureScreen(page, 'search-project');
  await chooseOption(page, '1/72 Spitfire');
  await pressButton(page, 'Issue status');
  await captureScreen(page, 'search-issue-status');
  await chooseOption(page, 'Open issues');
  await captureScreen(page, 'search-filtered');
  await pressButton(page, 'Material');
  await captureScreen(page, 'search-material');
  await fillField(page, 'Find by name', 'walnut');
  await chooseOption(page, 'Walnut board');
  await captureScreen(page, 'search-filtered-no-match');
});

test('search with long text, a draft and a missing photo', async ({ page }) => {
  const project = buildProject({
    title: 'Weiß lackierter Werkzeugschrank mit zwölf Schubladen für die Kellerwerkstatt, v2',
    status: 'archived',
  });
  const notes = `${'Große Flächen geschliffen, '.repeat(30)}dann weiß grundiert. ${'Trocknen lassen. '.repeat(30)}`;
  const session = buildSession(project, { notes });
  await saveRecords(page, {
    projects: [project],
    sessions: [session, buildSession(project, { notes: 'Zweite Schicht Weiß 🎨', state: 'draft' })],
    photos: [buildPhoto(session, { caption: 'Die oberste Schublade in Weiß' })],
  });
  await openSearch(page);
  await enterQuery(page, 'weiss');
  await captureScreen(page, 'search-long-text');
});

import { pressButton, saveRecords, test } from '../support/browser';
import { buildProject } from '../support/builders';
import { captureScreen } from '../support/captureScreen';

const spitfire = buildProject({ title: '1/72 Spitfire', nextStep: 'Matt coat, then unmask the canopy' });

const PROJECTS_BY_STATE = {
  project: [spitfire],
  empty: [],
  'all-archived': [{ ...spitfire, status: 'archived' }],
  'no-next-step': [buildProject({ title: 'Strip-built paddleboard' })],
  'long-text': [
    buildProject({
      title: 'Quarter-sawn white oak Morris chair with through-tenons and leather cushions, #2',
      nextStep: 'Fume the offcuts overnight, compare them in daylight, then wax the arms. '.repeat(6).trim(),
    }),
  ],
};

async function openWidgetSheet(page, projects) {
  await saveRecords(page, { projects });
  await pressButton(page, 'Dev menu');
  await pressButton(page, 'Widgets and shortcuts');
}

for (const [stateName, projects] of Object.entries(PROJECTS_BY_STATE)) {
  test(`widgets: ${stateName}`, async ({ page }) => {
    await openWidgetSheet(page, projects);
    await captureScreen(page, `widgets-${stateName}`);
  });
}

test('shortcut actions', async ({ page }) => {
  await openWidgetSheet(page, [spitfire]);
  await pressButton(page, 'Next action');
  await captureScreen(page, 'widgets-next-action');
});

test('link to a missing project', async ({ page }) => {
  await saveRecords(page, { projects: [spitfire] });
  await page.evaluate(() => globalThis.benchnote.stores.storageStore.flushWrites());
  await page.goto('/projects/unknown');
  await page.getByText('That project couldn’t be found').waitFor();
  await captureScreen(page, 'link-not-found');
});

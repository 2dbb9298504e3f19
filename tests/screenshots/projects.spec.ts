import { fillField, loadDemoData, pressButton, saveRecords, test } from '../support/browser';
import {
  buildIssue,
  buildMaterialUse,
  buildNextStep,
  buildPhotos,
  buildProject,
  buildSession,
} from '../support/builders';
import { captureScreen } from '../support/captureScreen';

test('first project', async ({ page }) => {
  await captureScreen(page, 'projects-empty');
  await pressButton(page, 'New project');
  await pressButton(page, 'Create project');
  await captureScreen(page, 'new-project-error');
  await fillField(page, 'Title', 'Walnut side table');
  await page.getByRole('checkbox', { name: 'Woodwork' }).click();
  await captureScreen(page, 'new-project');
  await pressButton(page, 'Create project');
  await captureScreen(page, 'resume-empty');
});

test('projects list', async ({ page }) => {
  await loadDemoData(page);
  await captureScreen(page, 'projects');
  await pressButton(page, 'New project');
  await captureScreen(page, 'projects-limit');
  await page.keyboard.press('Escape');
  await pressButton(page, /^Start session on/);
  await pressButton(page, 'Minimize');
  await pressButton(page, /^Archived/);
  await captureScreen(page, 'projects-running');
});

test('resume', async ({ page }) => {
  await loadDemoData(page);
  await pressButton(page, /^1\/72 Spitfire/);
  await captureScreen(page, 'resume');
  await pressButton(page, 'Project options');
  await captureScreen(page, 'resume-menu');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'resume-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Project options');
  await pressButton(page, 'Archive');
  await captureScreen(page, 'resume-archived');
});

test('edit project', async ({ page }) => {
  await loadDemoData(page);
  await pressButton(page, /^1\/72 Spitfire/);
  await pressButton(page, 'Edit project');
  await captureScreen(page, 'edit-project');
  await pressButton(page, 'Change cover');
  await captureScreen(page, 'edit-project-cover');
});

test('read-only project on a second phone', async ({ page }) => {
  const project = buildProject({
    title: 'Valve amplifier',
    category: 'Electronics',
    nextStep: 'Bias the output stage',
  });
  const session = buildSession(project, { start: '2026-02-02T19:00Z', notes: 'All sockets in. Checked every joint.' });
  await loadDemoData(page);
  await saveRecords(page, {
    projects: [project],
    sessions: [session],
    photos: buildPhotos(session, 3),
    materialUses: [buildMaterialUse(session, 'Solder 0.6 mm')],
  });
  await captureScreen(page, 'projects-read-only');
  await pressButton(page, /^Valve amplifier/);
  await captureScreen(page, 'resume-read-only');
  await pressButton(page, 'Timeline');
  await captureScreen(page, 'timeline-missing-photos');
  await pressButton(page, /^Session 1,/);
  await captureScreen(page, 'session-edit-read-only');
  await pressButton(page, 'Photo 1');
  await captureScreen(page, 'viewer-missing-photo');
});

test('longest text', async ({ page }) => {
  const longText = 'Scratch-built 1/48 Supermarine Walrus with folding wings and a catapult trolley ';
  const project = buildProject({ title: longText.trim(), category: 'Scale models of interwar flying boats' });
  const earlierSession = buildSession(project, { start: '2026-11-02T19:00Z', notes: longText.repeat(25) });
  const lastSession = buildSession(project, { durationSec: 86_340 });
  await saveRecords(page, {
    projects: [project],
    sessions: [earlierSession, lastSession, buildSession(project, { state: 'draft', notes: 'Rigging the upper wing' })],
    materialUses: [buildMaterialUse(lastSession, longText)],
    issues: [buildIssue(lastSession, longText.repeat(2))],
    nextSteps: [buildNextStep(project, longText, { createdAt: 2 }), buildNextStep(project, 'Rig the aerial')],
  });
  await captureScreen(page, 'projects-long-text');
  await pressButton(page, /^Scratch-built/);
  await captureScreen(page, 'resume-long-text');
  await page.getByRole('heading', { name: 'Open issues' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'resume-scrolled');
  await pressButton(page, 'Timeline');
  await captureScreen(page, 'timeline-long-text');
});

test('failed read at launch', async ({ page }) => {
  await page.addInitScript(() => {
    IDBObjectStore.prototype.get = new Proxy(IDBObjectStore.prototype.get, {
      apply(getValue, objectStore, [key]) {
        if (key === 'format') throw new Error('Simulated read failure');
        return getValue.call(objectStore, key);
      },
    });
  });
  await page.reload();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'launch-error');
});

test('only an archived project, with the longest title', async ({ page }) => {
  const title = 'Scratch-built 1/48 Supermarine Walrus with folding wings and a catapult trolley';
  await saveRecords(page, { projects: [buildProject({ status: 'archived', title })] });
  await pressButton(page, /^Archived/);
  await captureScreen(page, 'projects-all-archived');
  await pressButton(page, /^Scratch/);
  await pressButton(page, 'Edit project');
  await captureScreen(page, 'edit-project-long-text');
});

for (const [name, key, value] of [
  ['launch-newer-format', 'format', '2'],
  ['launch-damaged', 'shard:00', '{'],
]) {
  test(`launch with ${value} stored under ${key}`, async ({ page }) => {
    await page.evaluate(
      (entry) => globalThis.benchnote.stores.services.keyValueStorage.multiSet([entry]),
      [key, value],
    );
    await page.reload();
    await page.getByRole('heading').first().waitFor();
    await captureScreen(page, name);
  });
}

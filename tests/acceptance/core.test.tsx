import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../src/domain/time';
import { buildMaterialUse, buildProject, buildSession } from '../support/builders';
import { startSession } from '../support/flows';
import { advanceClock, fillField, pressButton, renderApp } from '../support/renderApp';
import { readStoredJournal } from '../support/testDevice';

it('acceptance 1: a fresh install shows the empty projects prompt', async () => {
  await renderApp();

  expect(screen.getByRole('heading', { name: 'Start your first project' })).toBeOnTheScreen();
});

it('acceptance 2: a project created with only a title opens Resume with "No sessions yet"', async () => {
  await renderApp();

  await pressButton('New project');
  await fillField('Title', 'Walnut side table');
  await pressButton('Create project');

  expect(await screen.findByRole('heading', { name: 'Walnut side table' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'No sessions yet' })).toBeOnTheScreen();
});

it('acceptance 3: "+" with three active projects on the free tier shows the limit sheet and creates nothing', async () => {
  const device = await renderApp({ projects: ['Spitfire', 'Tote', 'Bench'].map((title) => buildProject({ title })) });

  await pressButton('New project');

  expect(screen.getByRole('heading', { name: 'Three projects on the go' })).toBeOnTheScreen();
  expect((await readStoredJournal(device)).getProjects()).toHaveLength(3);
});

it('acceptance 4: Resume lists glue and primer under recent materials after a further session', async () => {
  const project = buildProject();
  const session = buildSession(project);
  await renderApp({
    projects: [project],
    sessions: [session],
    materialUses: [buildMaterialUse(session, 'Glue'), buildMaterialUse(session, 'Primer')],
  });

  await startSession();
  await pressButton('Finish');

  expect(screen.getByRole('heading', { name: 'Recent materials' })).toBeOnTheScreen();
  expect(screen.getByText('Glue')).toBeOnTheScreen();
  expect(screen.getByText('Primer')).toBeOnTheScreen();
});

it('acceptance 5: a 2-minute pause within 5 minutes of running time gives a duration of 5 min', async () => {
  await renderApp({ projects: [buildProject()] });

  await startSession();
  advanceClock(3 * MINUTE_MS);
  await pressButton('Pause');
  advanceClock(2 * MINUTE_MS);
  await pressButton('Continue');
  advanceClock(2 * MINUTE_MS);
  await pressButton('Finish');

  expect(screen.getByText('Today · 5 min')).toBeOnTheScreen();
});

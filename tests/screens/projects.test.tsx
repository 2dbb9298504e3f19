import { screen } from '@testing-library/react-native';

import { buildPhotos, buildProject, buildSession } from '../support/builders';
import { chooseMenuItem, openProject } from '../support/flows';
import { advanceTime, fillField, launchApp, pressButton, pressControl, renderApp } from '../support/renderApp';
import { createTestDevice, listFiles, readStoredJournal } from '../support/testDevice';

const project = buildProject();
const session = buildSession(project);
const threeProjects = [project, buildProject({ title: 'Tote' }), buildProject({ title: 'Bench' })];

describe('New project', () => {
  it.each([
    ['  ', 'Give your project a title.'],
    ['a'.repeat(81), 'A title can be up to 80 characters.'],
  ])('keeps an invalid title and explains it (case %#)', async (title, expectedMessage) => {
    await renderApp();
    await pressButton('New project');

    await fillField('Title', title);
    await pressButton('Create project');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByLabelText('Title').props.value).toBe(title);
  });

  it('stores a trimmed title and a suggested category', async () => {
    const device = await renderApp();
    await pressButton('New project');

    await fillField('Title', '  Side   table ');
    await pressControl('checkbox', 'Woodwork');
    await pressButton('Create project');

    expect((await readStoredJournal(device)).getProjects()).toMatchObject([
      { title: 'Side table', category: 'Woodwork' },
    ]);
  });

  it('asks before discarding a typed title', async () => {
    await renderApp();
    await pressButton('New project');
    await fillField('Title', 'Side table');

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  });
});

describe('the limit sheet', () => {
  it('continues to New project after a project is archived', async () => {
    await renderApp({ projects: threeProjects });
    await pressButton('New project');

    await pressButton('Archive Tote');

    expect(screen.getByRole('heading', { name: 'New project' })).toBeOnTheScreen();
  });

  it('completes an unarchive after another project is archived', async () => {
    await renderApp({ projects: [...threeProjects, buildProject({ title: 'Mugs', status: 'archived' })] });
    await pressButton(/^Archived/);
    await openProject('Mugs');

    await pressButton('Unarchive');
    await pressButton('Archive Tote');

    expect(screen.getByRole('button', { name: 'Start session' })).toBeOnTheScreen();
  });
});

it('hides archived projects until their section is expanded', async () => {
  await renderApp({ projects: [project, buildProject({ title: 'Mugs', status: 'archived' })] });

  expect(screen.queryByText('Mugs')).toBeNull();
});

it('shows the next step and last session date of a project', async () => {
  await renderApp({ projects: [{ ...project, nextStep: 'Mask canopy' }], sessions: [session] });

  expect(screen.getByRole('button', { name: /^Spitfire/ })).toHaveTextContent(/Mask canopy.*4 days ago/);
});

it('edits the title, next step and cover', async () => {
  const photos = buildPhotos(session, 2).map((photo, index) => ({ ...photo, caption: `Wing ${index}` }));
  const device = await renderApp({ projects: [project], sessions: [session], photos });
  await openProject();
  await pressButton('Edit project');

  await fillField('Title', 'Hurricane');
  await fillField('Next step', 'Mask canopy');
  await pressButton('Change cover');
  await pressButton('Photo: Wing 0');
  await pressButton('Save');

  expect((await readStoredJournal(device)).getProject(project.id)).toMatchObject({
    title: 'Hurricane',
    nextStep: 'Mask canopy',
    coverPhotoId: photos[0].id,
  });
});

describe('deleting a project', () => {
  let device;
  beforeEach(async () => {
    device = await renderApp({ projects: [project], sessions: [session], photos: buildPhotos(session, 2) });
    await openProject();
    await chooseMenuItem('Project options', 'Delete');
  });

  it('shows the session and photo counts', () => {
    expect(screen.getByText(/Its 1 session and 2 photos will go/)).toBeOnTheScreen();
  });

  it('returns to Projects', async () => {
    await pressButton('Delete');

    expect(screen.getByRole('heading', { name: 'Start your first project' })).toBeOnTheScreen();
  });

  it('removes its photo files', async () => {
    await pressButton('Delete');
    await advanceTime(20_000);

    expect(listFiles(device)).toEqual([]);
  });
});

describe('launch', () => {
  it('opens the journal on Retry after a failed read', async () => {
    const device = await createTestDevice({ projects: [project] });
    jest.spyOn(device.keyValueStorage, 'multiGet').mockRejectedValueOnce(new Error('I/O error'));
    await launchApp(device);

    await pressButton('Retry');

    expect(await screen.findByText('Spitfire')).toBeOnTheScreen();
  });

  it.each([
    ['a corrupt value', 'shard:ab', '{', /Part of your journal was damaged/],
    ['a newer storage format', 'format', '2', 'Benchnote needs an update'],
  ])('tells the user about %s', async (_description, key, value, expectedText) => {
    const device = await createTestDevice();
    device.keyValueStorage.values.set(key, value);

    await launchApp(device);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

import { buildPhoto, buildProject, buildSession } from '../../tests/support/builders';
import { createTestStores, readStoredJournal } from '../../tests/support/testDevice';

const project = buildProject({ uploadState: 'synced' });
const getProject = ({ journalStore }) => journalStore.getJournal().getProject(project.id);

it('flags an edited record for upload', async () => {
  const stores = await createTestStores({ projects: [project] });

  stores.journalStore.saveEdits({ projects: [project] });

  expect(getProject(stores).uploadState).toBe('pending');
});

it('advances updatedAt past a previous value from a faster clock', async () => {
  const stores = await createTestStores({ projects: [{ ...project, updatedAt: 9e12 }] });

  stores.journalStore.saveEdits({ projects: [project] });

  expect(getProject(stores).updatedAt).toBe(9e12 + 1);
});

it('undoes only the fields that the edit changed', async () => {
  const stores = await createTestStores({ projects: [project] });
  const undo = stores.projectActions.updateProject(project.id, { title: 'Hurricane' });
  stores.projectActions.updateProject(project.id, { category: 'Scale model' });

  undo();

  expect(getProject(stores)).toMatchObject({ title: 'Spitfire', category: 'Scale model' });
});

it('writes a session and its children as one value', async () => {
  const { services, journalStore, storageStore } = await createTestStores();
  const session = buildSession(project, { id: 'ab000000-0000-4000-8000-000000000000' });

  journalStore.saveEdits({ sessions: [session], photos: [buildPhoto(session)] });
  await storageStore.flushWrites();

  expect([...services.keyValueStorage.values.keys()]).toEqual(['shard:ab', 'format']);
});

it('loads 1,200 sessions of 2,000 characters from storage that rejects values above 2 MB', async () => {
  const sessions = Array.from({ length: 1200 }, () => buildSession(project, { notes: 'n'.repeat(2000) }));
  const { services } = await createTestStores({ projects: [project], sessions });

  expect((await readStoredJournal(services)).getSessions(project.id)).toHaveLength(1200);
});

it('includes the values of a failed write in the next write', async () => {
  const { services, journalStore, storageStore } = await createTestStores();
  const multiSet = jest.spyOn(services.keyValueStorage, 'multiSet').mockRejectedValue(new Error('ENOSPC'));
  journalStore.saveEdits({ projects: [buildProject()] });
  await storageStore.flushWrites();

  multiSet.mockRestore();
  journalStore.saveEdits({ projects: [buildProject()] });
  await storageStore.flushWrites();

  expect((await readStoredJournal(services)).getProjects()).toHaveLength(2);
});

describe('a project that another device deleted, and that a live session keeps visible', () => {
  const session = buildSession(project);
  const createStores = () => createTestStores({ projects: [{ ...project, deletedAt: 1 }], sessions: [session] });

  it('stays when that session is deleted', async () => {
    const stores = await createStores();

    stores.sessionActions.deleteSession(session.id);

    expect(getProject(stores)).toMatchObject({ deletedAt: null, uploadState: 'pending' });
  });

  it('becomes live when it is renamed', async () => {
    const stores = await createStores();

    stores.projectActions.updateProject(project.id, { title: 'Hurricane' });

    expect(getProject(stores).deletedAt).toBeNull();
  });

  it('can be deleted', async () => {
    const stores = await createStores();

    stores.projectActions.deleteProject(project.id);

    expect(getProject(stores)).toBeUndefined();
  });
});

it('keeps a deleted session that was visible when its last photo is removed', async () => {
  const session = buildSession(project, { deletedAt: 1 });
  const photo = buildPhoto(session);
  const stores = await createTestStores({ projects: [project], sessions: [session], photos: [photo] });

  stores.sessionActions.removePhoto(photo);

  expect(stores.journalStore.getJournal().getSession(session.id).deletedAt).toBeNull();
});

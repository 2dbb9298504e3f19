import { loadStoredData, UnsupportedFormatError } from './loadStoredData';
import { createMemoryStorage } from '../../../dev/fakes/memoryStorage';

it.each(['{"projects":[', 'null', '[]', '{"projects":7}'])(
  'moves the shard value %s to a corrupt key',
  async (json) => {
    const storage = createMemoryStorage([['shard:ab', json]]);

    await loadStoredData(storage, 123);

    expect([...storage.values]).toEqual([['corrupt:shard:ab:123', json]]);
  },
);

it('loads the other shards beside a corrupt one', async () => {
  const storage = createMemoryStorage([
    ['shard:ab', '{'],
    ['shard:cd', '{"projects":[]}'],
  ]);

  expect([...(await loadStoredData(storage, 0)).shards.keys()]).toEqual(['shard:cd']);
});

it('refuses a newer format without moving its values', async () => {
  const storage = createMemoryStorage([
    ['format', '2'],
    ['shard:ab', 'not JSON'],
  ]);

  await expect(loadStoredData(storage, 0)).rejects.toThrow(UnsupportedFormatError);
  expect(storage.values.get('shard:ab')).toBe('not JSON');
});

it('rejects if a listed key yields no value', async () => {
  const storage = { ...createMemoryStorage(), getAllKeys: async () => ['shard:ab'] };

  await expect(loadStoredData(storage, 0)).rejects.toThrow('Storage returned no value for the listed key "shard:ab"');
});

import { encodeArrays } from './encodeArrays';

it('encodes arrays of no, one and several chunks as JSON.stringify does', async () => {
  const buildRecords = (length) => Array.from({ length }, (_, index) => ({ index, notes: '胡桃 "],[" 🎨' }));
  const arrays = { issues: [], projects: buildRecords(1), sessions: buildRecords(401) };

  expect(new TextDecoder().decode(await encodeArrays(arrays))).toBe(JSON.stringify(arrays));
});

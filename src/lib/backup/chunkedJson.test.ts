import fc from 'fast-check';

import { encodeArrays, parseJsonInChunks } from './chunkedJson';

const parseText = (text) => parseJsonInChunks(new TextEncoder().encode(text));

/** About 200 KB, so that it spans several chunks. */
const arrays = {
  sessions: Array.from({ length: 3000 }, (_, index) => ({ index, notes: '"},{\\ ],[ 胡桃 🪚\\', nested: [[1], {}] })),
  issues: [],
};

it('encodes arrays of several chunks as JSON.stringify does', async () => {
  expect(new TextDecoder().decode(await encodeArrays(arrays))).toBe(JSON.stringify(arrays));
});

it.each([0, 2])('parses arrays of several chunks that are indented by %i', async (indentation) => {
  expect(await parseText(JSON.stringify(arrays, null, indentation))).toEqual(arrays);
});

it('parses any JSON as JSON.parse does', async () => {
  await fc.assert(fc.asyncProperty(fc.json(), async (json) => expect(await parseText(json)).toEqual(JSON.parse(json))));
});

it.each(['', '{"a":[1', '{"a":[1}}', '{"a":[1]', '{"a":["1]}', '{"a":[1,]}', '{"a":[1 2]}', '{"a":[]}x'])(
  'rejects the invalid JSON %j',
  async (text) => {
    await expect(parseText(text)).rejects.toMatchObject({ name: 'SyntaxError' });
  },
);

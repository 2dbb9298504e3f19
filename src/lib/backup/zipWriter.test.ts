import JSZip from 'jszip';

import { createZipWriter } from './zipWriter';

const entryDate = new Date(Date.UTC(2027, 0, 8));
const entries = [
  ['data.json', new TextEncoder().encode('{}')],
  ['photos/large.jpg', new Uint8Array(100_000).fill(7)],
  ['photos/empty.jpg', new Uint8Array()],
];

async function writeArchive() {
  const parts = [];
  const zipWriter = createZipWriter({ entryDate, writeBytes: async (bytes) => void parts.push(bytes) });
  for (const [name, content] of entries) await zipWriter.writeEntry(name, content);
  await zipWriter.finishArchive(0);
  return Buffer.concat(parts);
}

function generateArchive() {
  const zip = new JSZip();
  for (const [name, content] of entries) zip.file(name, content, { createFolders: false, date: entryDate });
  return zip.generateAsync({ type: 'nodebuffer' });
}

afterEach(() => jest.restoreAllMocks());

it('writes the bytes that JSZip generates for the whole archive', async () => {
  expect((await writeArchive()).equals(await generateArchive())).toBe(true);
});

it('writes the same bytes when it pauses after every step', async () => {
  let nowMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += 100));

  expect((await writeArchive()).equals(await generateArchive())).toBe(true);
});

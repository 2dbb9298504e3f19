import { InvalidBackupError } from './backupErrors';
import { readBackup } from './readBackup';
import { generateJournal, LARGE_SESSION_COUNTS } from '../../../dev/demo/generateJournal';
import { createMemoryServices } from '../../../dev/fakes/memoryServices';
import {
  alterByte,
  buildBackup,
  buildBackupEntries,
  buildProjectRecords,
  computeHexDigest,
  getSharedRecords,
  zipEntries,
} from '../../../tests/support/backupFiles';

const records = buildProjectRecords({ photoCount: 1 });
const [project] = records.projects;
const [photo] = records.photos;
const photoEntryName = `photos/${photo.id}.jpg`;
const entries = buildBackupEntries(records);

async function readBytes(bytes, { signal = new AbortController().signal, reportProgress = () => {} } = {}) {
  const { cacheFiles, computeSha256 } = createMemoryServices();
  await cacheFiles.writeBytes('backup.zip', bytes);
  return readBackup(computeSha256, await cacheFiles.openReader('backup.zip'), { signal, reportProgress });
}

const renameEntries = (getName) =>
  Object.fromEntries(Object.entries(entries).map(([name, content]) => [getName(name), content]));

/** Returns a backup without a comment, with one 32-bit field of an entry's central directory header replaced. */
async function buildWithHeaderField(entryName, fieldOffset, value) {
  const bytes = Buffer.from(await zipEntries(entries));
  bytes.writeUInt32LE(value, bytes.lastIndexOf(entryName) - 46 + fieldOffset);
  return bytes;
}
const FLAGS_OFFSET = 8;
const METHOD_OFFSET = 10;
const SIZE_OFFSET = 24;

describe('a valid backup', () => {
  it.each([
    ['with its checksum comment', () => buildBackup(records)],
    ['zipped again', () => zipEntries(entries)],
    ['zipped again with data descriptors', () => zipEntries(entries, { streamFiles: true })],
    [
      'zipped again under Backup/ with __MACOSX/',
      () => zipEntries({ '__MACOSX/Backup/._manifest.json': 'metadata', ...renameEntries((name) => `Backup/${name}`) }),
    ],
    ['zipped again with backslashes', () => zipEntries(renameEntries((name) => name.replace('/', '\\')))],
  ])('is read %s', async (_name, buildFile) => {
    const backup = await readBytes(await buildFile());

    expect(backup.records).toEqual(getSharedRecords(records));
    expect(new TextDecoder().decode(await backup.photoFiles[0].readBytes())).toBe(`JPEG of ${photo.id}`);
  });

  it('is read when a deflated entry takes many inflate steps', async () => {
    const journal = { ...generateJournal({ seed: 1, sessionCounts: [1000] }), photos: [] };

    const backup = await readBytes(await zipEntries(buildBackupEntries(journal)));

    expect(backup.records.sessions).toHaveLength(1000);
  });

  it('ignores an entry that the manifest does not list', async () => {
    const backup = await readBytes(await zipEntries({ ...entries, 'photos/../../other.jpg': 'content' }));

    expect(backup.photoFiles.map((file) => file.photoId)).toEqual([photo.id]);
  });

  it('drops fields that are not in the schema', async () => {
    const backup = await readBytes(await buildBackup({ projects: [{ ...project, plan: 'yearly' }] }));

    expect(backup.records.projects[0]).not.toHaveProperty('plan');
  });
});

describe('an invalid backup', () => {
  const { counts } = JSON.parse(entries['manifest.json']);

  it.each([
    ['an empty file', 'empty', async () => new Uint8Array()],
    ['a truncated file', 'truncated', async () => (await buildBackup(records)).slice(0, 1000)],
    ['a file without its last byte', 'truncated', async () => (await buildBackup(records)).slice(0, -1)],
    ['a PDF', 'notBackup', async () => Buffer.from('%PDF-1.7 '.repeat(20))],
    ['another zip', 'notBackup', () => zipEntries({ 'readme.txt': 'text' }, { comment: 'a comment' })],
    ['another app’s manifest', 'notBackup', () => zipEntries({ 'manifest.json': '{"manifest_version":3}' })],
    ['a missing manifest', 'missingManifest', () => zipEntries({ ...entries, 'manifest.json': undefined })],
    ['missing data', 'missingEntry', () => zipEntries({ ...entries, 'data.json': undefined })],
    ['a missing photo', 'missingEntry', () => zipEntries({ ...entries, [photoEntryName]: undefined })],
    ['a manifest that is not JSON', 'damaged', () => zipEntries({ ...entries, 'manifest.json': '{"format":1' })],
    ['a manifest without a digest', 'damaged', () => buildBackup(records, { sha256: undefined })],
    ['edited data', 'damaged', () => zipEntries({ ...entries, 'data.json': `${entries['data.json']} ` })],
    ['an edited photo', 'damaged', () => zipEntries({ ...entries, [photoEntryName]: 'another JPEG' })],
    ['a comment that is not the checksum', 'damaged', () => zipEntries(entries, { comment: 'a comment' })],
    ['format 2', 'unknownFormat', () => zipEntries({ 'manifest.json': '{"format":2}' })],
    ['a wrong count', 'wrongCounts', () => buildBackup(records, { counts: { ...counts, issues: 2 } })],
    ['a photo file without a digest', 'wrongCounts', () => buildBackup(records, { photoSha256: {} })],
    [
      'an 81-character title',
      'invalidRecords',
      () => buildBackup({ projects: [{ ...project, title: 'x'.repeat(81) }] }),
    ],
    [
      'a photo id that is a path',
      'invalidRecords',
      () => buildBackup({ ...records, photos: [{ ...photo, id: '../x' }] }),
    ],
    ['a tombstone', 'invalidRecords', () => buildBackup({ projects: [{ ...project, deletedAt: 1 }] })],
    ['a duplicate id', 'invalidRecords', () => buildBackup({ projects: [project, project] })],
    ['a session without its project', 'invalidRecords', () => buildBackup({ sessions: records.sessions })],
    ['an encrypted entry', 'unsupportedZip', () => buildWithHeaderField('data.json', FLAGS_OFFSET, 1)],
    ['a bzip2 entry', 'unsupportedZip', () => buildWithHeaderField('data.json', METHOD_OFFSET, 12)],
    ['a manifest above 10 MB', 'tooLarge', () => buildWithHeaderField('manifest.json', SIZE_OFFSET, 10_000_001)],
    ['data above 100 MB', 'tooLarge', () => buildWithHeaderField('data.json', SIZE_OFFSET, 100_000_001)],
    ['a photo above 30 MB', 'tooLarge', () => buildWithHeaderField(photoEntryName, SIZE_OFFSET, 30_000_001)],
    ['an entry that exceeds its declared size', 'damaged', () => buildWithHeaderField('data.json', SIZE_OFFSET, 10)],
  ])('is refused for %s, as %s', async (_name, reason, buildFile) => {
    await expect(readBytes(await buildFile())).rejects.toMatchObject({ reason });
  });

  it('is refused for a photoSha256 key that is not the id of a photo record', async () => {
    const photoSha256 = { '../x': computeHexDigest('content') };
    const bytes = await zipEntries({ ...buildBackupEntries(records, { photoSha256 }), 'photos/../x.jpg': 'content' });

    await expect(readBytes(bytes)).rejects.toMatchObject({ reason: 'wrongCounts' });
  });

  it('is refused for more than 65,000 entries', async () => {
    const bytes = Buffer.from(await zipEntries(entries));
    const entryCountOffset = bytes.length - 12;
    bytes.writeUInt16LE(65_001, entryCountOffset);

    await expect(readBytes(bytes)).rejects.toMatchObject({ reason: 'tooLarge' });
  });

  it('never yields altered records or hangs, whichever byte of a deflated backup is altered', async () => {
    const bytes = await zipEntries(entries);

    for (const index of bytes.keys()) {
      const result = await readBytes(alterByte(bytes, index)).catch((error) => error);
      if (!(result instanceof InvalidBackupError)) expect(result.records).toEqual(getSharedRecords(records));
    }
  });
});

describe('a backup of 35,000 records', () => {
  let bytes;
  beforeAll(async () => {
    const largeEntries = buildBackupEntries(generateJournal({ seed: 1, sessionCounts: LARGE_SESSION_COUNTS }), {
      photoSha256: {},
    });
    const textEntries = { 'manifest.json': largeEntries['manifest.json'], 'data.json': largeEntries['data.json'] };
    bytes = await zipEntries(textEntries, { compression: 'STORE' });
  });

  it('lets timers run throughout its validation', async () => {
    // Each reading of the clock advances it by 0.05 ms, whatever the speed of the machine.
    let nowMs = 0;
    const readClock = jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += 0.05));
    let timerCount = 0;
    const intervalId = setInterval(() => timerCount++, 0);

    await readBytes(bytes).finally(() => clearInterval(intervalId));
    readClock.mockRestore();

    expect(timerCount).toBeGreaterThan(100);
  });

  it('can be cancelled during its validation', async () => {
    const controller = new AbortController();

    const result = readBytes(bytes, { signal: controller.signal, reportProgress: () => controller.abort() });

    await expect(result).rejects.toMatchObject({ name: 'AbortError' });
  });
});

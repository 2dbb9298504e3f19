import fc from 'fast-check';

import { joinRecords } from '../../../tests/support/backupFiles';
import { exportBackup, readUserData, restoreBackup } from '../../../tests/support/backupStores';
import { createTestStores, readStoredJournal } from '../../../tests/support/testDevice';
import { MAX_DURATION_SEC, MAX_LENGTH, MAX_QUANTITY } from '../../domain/limits';
import { createPhoto } from '../../domain/recordFactories';
import { COLLECTION_NAMES } from '../../domain/records';

const SEED = 20270108;

const id = fc.noBias(fc.noShrink(fc.uuid({ version: 4 })));
const timestamp = fc.integer({ min: 0, max: Date.UTC(2100, 0) });
/** Any code point, and a lone surrogate, which a keyboard leaves when it deletes half of an emoji. */
const character = fc.oneof(
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  fc.constantFrom(...'"\\\n\0\ud83d'),
);
const generateText = (maxLength) => fc.string({ unit: character, maxLength, size: 'max' });
const generateRequiredText = (maxLength) => generateText(maxLength).filter((text) => text.trim() !== '');
const generateRecords = (fields) =>
  fc.array(
    fc.record({
      id,
      updatedAt: timestamp,
      deletedAt: fc.constant(null),
      uploadState: fc.constant('pending'),
      ...fields,
    }),
    { maxLength: 3 },
  );

const sessionTrees = generateRecords({
  startedAt: timestamp,
  endedAt: fc.option(timestamp),
  utcOffsetMin: fc.integer({ min: -720, max: 840 }),
  durationSec: fc.nat(MAX_DURATION_SEC),
  notes: generateText(MAX_LENGTH.notes),
  state: fc.constantFrom('draft', 'saved'),
  source: fc.constantFrom('manual', 'voice'),
  photos: generateRecords({
    caption: fc.option(generateText(MAX_LENGTH.caption)),
    width: fc.integer({ min: 1, max: 2048 }),
    height: fc.integer({ min: 1, max: 2048 }),
    order: fc.nat(100),
    fileBytes: fc.option(fc.uint8Array({ minLength: 1, maxLength: 2000, size: 'max' })),
  }),
  materialUses: generateRecords({
    materialName: generateRequiredText(MAX_LENGTH.materialName),
    quantity: fc.option(fc.double({ min: 0, max: MAX_QUANTITY, noNaN: true })),
    unit: fc.option(generateText(MAX_LENGTH.unit)),
  }),
  issues: generateRecords({
    text: generateRequiredText(MAX_LENGTH.issue),
    status: fc.constantFrom('open', 'resolved'),
    resolvedAt: fc.option(timestamp),
  }),
});

const projectTrees = generateRecords({
  title: generateRequiredText(MAX_LENGTH.title),
  category: fc.option(generateText(MAX_LENGTH.category)),
  status: fc.constantFrom('active', 'archived'),
  coverPhotoId: fc.option(id),
  nextStep: fc.option(generateText(MAX_LENGTH.nextStep)),
  createdAt: timestamp,
  sessions: sessionTrees,
  nextSteps: generateRecords({ text: generateText(MAX_LENGTH.nextStep), done: fc.boolean(), createdAt: timestamp }),
});

function flattenSession({ photos, materialUses, issues, ...session }) {
  const addParentId = (children) => children.map((child) => ({ ...child, sessionId: session.id }));
  return {
    sessions: [session],
    photos: addParentId(photos),
    materialUses: addParentId(materialUses),
    issues: addParentId(issues),
  };
}

function flattenProject({ sessions, nextSteps, ...project }) {
  const addParentId = (children) => children.map((child) => ({ ...child, projectId: project.id }));
  return joinRecords(
    { projects: [project], nextSteps: addParentId(nextSteps) },
    ...addParentId(sessions).map(flattenSession),
  );
}

async function createSourceStores(trees) {
  const records = joinRecords(...trees.map(flattenProject));
  const photos = records.photos.map(({ fileBytes, ...fields }) => createPhoto(fields));
  const stores = await createTestStores({ ...records, photos }, { hasPhotoFiles: false });
  for (const photo of records.photos.filter(({ fileBytes }) => fileBytes !== null)) {
    await stores.services.documentFiles.writeBytes(`photos/${photo.id}.jpg`, photo.fileBytes);
  }
  return stores;
}

async function readRecordsAndFiles({ services }) {
  const journal = await readStoredJournal(services);
  const records = COLLECTION_NAMES.flatMap((name) => [...journal.getRecords(name)]);
  return {
    records: Object.fromEntries(records.map((record) => [record.id, record])),
    files: readUserData(services).files,
  };
}

it('restores any exported journal to a new device, with equal records and photo files', async () => {
  await fc.assert(
    fc.asyncProperty(projectTrees, async (trees) => {
      const sourceStores = await createSourceStores(trees);
      const targetStores = await createTestStores();

      await restoreBackup(targetStores, await exportBackup(sourceStores));

      expect(await readRecordsAndFiles(targetStores)).toEqual(await readRecordsAndFiles(sourceStores));
    }),
    { seed: SEED },
  );
});

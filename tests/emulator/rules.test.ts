import { assertFails, assertSucceeds, initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDoc, getDocs, serverTimestamp, setDoc, setLogLevel } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';

import { MAX_DURATION_SEC, MAX_LENGTH, MAX_QUANTITY } from '../../src/domain/limits';
import { getSharedRecord } from '../../src/domain/mergeRecord';
import { COLLECTION_NAMES } from '../../src/domain/records';
import { RECORD_SCHEMAS } from '../../src/domain/recordSchemas';
import {
  buildIssue,
  buildMaterialUse,
  buildNextStep,
  buildPhoto,
  buildProject,
  buildSession,
} from '../support/builders';

const project = buildProject();
const session = buildSession(project);
const SAMPLE_RECORDS = {
  projects: project,
  sessions: session,
  photos: buildPhoto(session),
  materialUses: buildMaterialUse(session, 'Primer'),
  issues: buildIssue(session, 'Gap'),
  nextSteps: buildNextStep(project, 'Mask'),
};

let environment;
let clients;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({ projectId: process.env.GCLOUD_PROJECT });
  clients = {
    owner: environment.authenticatedContext('owner').firestore(),
    'another user': environment.authenticatedContext('other').firestore(),
    'a signed-out user': environment.unauthenticatedContext().firestore(),
  };
});

afterAll(() => environment.cleanup());

const buildDocument = (name, overrides) => ({
  ...getSharedRecord(SAMPLE_RECORDS[name]),
  id: randomUUID(),
  syncedAt: serverTimestamp(),
  ...overrides,
});

const getReference = (name, { id }, client = clients.owner) => doc(client, `users/owner/${name}/${id}`);
const writeDocument = (name, fields, client) => setDoc(getReference(name, fields, client), fields, { merge: true });
const createDocument = (name, overrides) => writeDocument(name, buildDocument(name, overrides));

describe.each(COLLECTION_NAMES)('%s', (name) => {
  it('lets the owner create, update, read, list and delete', async () => {
    const fields = buildDocument(name);

    await assertSucceeds(writeDocument(name, fields));
    await assertSucceeds(writeDocument(name, { ...fields, updatedAt: fields.updatedAt + 1, deletedAt: 1 }));
    await assertSucceeds(getDoc(getReference(name, fields)));
    await assertSucceeds(getDocs(collection(clients.owner, `users/owner/${name}`)));
    await assertSucceeds(deleteDoc(getReference(name, fields)));
  });

  it.each(['another user', 'a signed-out user'])('refuses every read and write by %s', async (clientName) => {
    const client = clients[clientName];
    const fields = buildDocument(name);
    await writeDocument(name, fields);

    await assertFails(writeDocument(name, buildDocument(name), client));
    await assertFails(writeDocument(name, { ...fields, updatedAt: fields.updatedAt + 1 }, client));
    await assertFails(getDoc(getReference(name, fields, client)));
    await assertFails(getDocs(collection(client, `users/owner/${name}`)));
    await assertFails(deleteDoc(getReference(name, fields, client)));
  });

  it.each([0, -1])('refuses an update that changes updatedAt by %i', async (differenceMs) => {
    const fields = buildDocument(name);
    await writeDocument(name, fields);

    await assertFails(writeDocument(name, { ...fields, updatedAt: fields.updatedAt + differenceMs }));
  });

  it.each(['plan', 'entitlement', 'role', 'localUri'])('refuses the unknown field %s', (field) =>
    assertFails(createDocument(name, { [field]: 'yearly' })),
  );

  it.each(Object.keys(buildDocument(name)))('refuses a list as %s', (field) => {
    const fields = buildDocument(name);

    return assertFails(setDoc(getReference(name, fields), { ...fields, [field]: [] }));
  });

  it('refuses a missing field', () => {
    const { deletedAt, ...fields } = buildDocument(name);

    return assertFails(writeDocument(name, fields));
  });

  it('refuses a syncedAt chosen by the client', () => assertFails(createDocument(name, { syncedAt: new Date(0) })));

  it('refuses an id that differs from the path', () =>
    assertFails(setDoc(getReference(name, { id: randomUUID() }), buildDocument(name))));
});

describe.each([
  ['projects', 'title', MAX_LENGTH.title],
  ['projects', 'category', MAX_LENGTH.category],
  ['projects', 'nextStep', MAX_LENGTH.nextStep],
  ['sessions', 'notes', MAX_LENGTH.notes],
  ['photos', 'caption', MAX_LENGTH.caption],
  ['materialUses', 'materialName', MAX_LENGTH.materialName],
  ['materialUses', 'unit', MAX_LENGTH.unit],
  ['issues', 'text', MAX_LENGTH.issue],
  ['nextSteps', 'text', MAX_LENGTH.nextStep],
])('%s.%s', (name, field, maxLength) => {
  describe.each(['x', '木', '🪵'])('filled with %s', (character) => {
    const longestText = `\n${character.repeat(maxLength - 1)}`;

    it('is accepted at the length limit, as by the app', async () => {
      const fields = buildDocument(name, { [field]: longestText });

      expect(RECORD_SCHEMAS[name].safeParse(fields).success).toBe(true);
      await assertSucceeds(writeDocument(name, fields));
    });

    it('is refused one character above the limit', () =>
      assertFails(createDocument(name, { [field]: `${longestText}x` })));
  });
});

it.each([
  ['sessions', 'durationSec', MAX_DURATION_SEC, MAX_DURATION_SEC + 1],
  ['sessions', 'durationSec', 0, -1],
  ['sessions', 'utcOffsetMin', -840, -841],
  ['sessions', 'state', 'draft', 'paused'],
  ['sessions', 'source', 'voice', 'import'],
  ['projects', 'status', 'archived', 'pro'],
  ['projects', 'title', 'x', ''],
  ['materialUses', 'quantity', MAX_QUANTITY, MAX_QUANTITY + 1],
  ['materialUses', 'quantity', 0.25, -0.25],
  ['issues', 'status', 'resolved', 'closed'],
])('%s.%s accepts %p and refuses %p', async (name, field, validValue, invalidValue) => {
  await assertSucceeds(createDocument(name, { [field]: validValue }));
  await assertFails(createDocument(name, { [field]: invalidValue }));
});

it.each([
  'users/owner',
  'users/owner/entitlements/current',
  'users/owner/roles/admin',
  `users/owner/projects/${project.id}/plans/current`,
  'entitlements/owner',
])('refuses a plan or a role at %s', (path) =>
  assertFails(setDoc(doc(clients.owner, path), { plan: 'yearly', active: true, role: 'admin' })),
);

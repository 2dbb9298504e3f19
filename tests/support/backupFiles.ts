import JSZip from 'jszip';
import { createHash } from 'node:crypto';

import { buildIssue, buildMaterialUse, buildNextStep, buildPhotos, buildProject, buildSession } from './builders';
import { getSharedRecord } from '../../src/domain/mergeRecord';
import { COLLECTION_NAMES } from '../../src/domain/records';

// These helpers implement the format from docs/backup.md without the app's backup code, so that each checks the other.
const CHUNK_BYTE_COUNT = 1024 * 1024;

const computeDigest = (content) => createHash('sha256').update(content).digest();

export const computeHexDigest = (content) => computeDigest(content).toString('hex');

export function computeChecksum(zipBytes) {
  const content = zipBytes.subarray(0, -64);
  const chunkDigests = [];
  for (let offset = 0; offset < content.length; offset += CHUNK_BYTE_COUNT) {
    chunkDigests.push(computeDigest(content.subarray(offset, offset + CHUNK_BYTE_COUNT)));
  }
  return computeHexDigest(Buffer.concat(chunkDigests));
}

/** One project with a record in every collection. */
export function buildProjectRecords({ photoCount = 2, title = 'Spitfire' } = {}) {
  const project = buildProject({ title });
  const session = buildSession(project, { notes: 'Decals on' });
  return {
    projects: [project],
    sessions: [session],
    photos: buildPhotos(session, photoCount),
    materialUses: [buildMaterialUse(session, 'Micro Sol')],
    issues: [buildIssue(session, 'Silvering')],
    nextSteps: [buildNextStep(project, 'Matt coat')],
  };
}

export const joinRecords = (...recordSets) =>
  Object.fromEntries(COLLECTION_NAMES.map((name) => [name, recordSets.flatMap((records) => records[name] ?? [])]));

export const getSharedRecords = (records) =>
  Object.fromEntries(COLLECTION_NAMES.map((name) => [name, (records[name] ?? []).map(getSharedRecord)]));

/** Returns the contents of a backup's entries, by entry name. */
export function buildBackupEntries(records, manifestOverrides = {}) {
  const data = getSharedRecords(records);
  const dataJson = JSON.stringify(data);
  const manifest = {
    format: 1,
    createdAt: new Date(2026, 11, 12, 12).getTime(),
    counts: Object.fromEntries(COLLECTION_NAMES.map((name) => [name, data[name].length])),
    sha256: computeHexDigest(dataJson),
    photoSha256: Object.fromEntries(data.photos.map(({ id }) => [id, computeHexDigest(`JPEG of ${id}`)])),
    ...manifestOverrides,
  };
  return {
    'manifest.json': JSON.stringify(manifest),
    'data.json': dataJson,
    ...Object.fromEntries(data.photos.map(({ id }) => [`photos/${id}.jpg`, `JPEG of ${id}`])),
  };
}

/** Zips `entries` as a desktop tool does: deflated, and without a comment. An `undefined` entry is left out. */
export function zipEntries(entries, options = {}) {
  const zip = new JSZip();
  for (const [name, content] of Object.entries(entries)) {
    if (content !== undefined) zip.file(name, content);
  }
  return zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE', ...options });
}

export async function buildBackup(records, manifestOverrides) {
  const entries = buildBackupEntries(records, manifestOverrides);
  const bytes = await zipEntries(entries, { compression: 'STORE', comment: '0'.repeat(64) });
  bytes.set(Buffer.from(computeChecksum(bytes)), bytes.length - 64);
  return bytes;
}

export function alterByte(bytes, index, bitMask = 1) {
  const alteredBytes = new Uint8Array(bytes);
  alteredBytes[index] ^= bitMask;
  return alteredBytes;
}

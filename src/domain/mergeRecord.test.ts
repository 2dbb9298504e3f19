import { getSharedRecord, mergeRecord } from './mergeRecord';
import { buildPhoto, buildProject, buildSession } from '../../tests/support/builders';

const localPhoto = buildPhoto(buildSession(buildProject()), { caption: 'local', updatedAt: 200, syncState: 'synced' });
const buildIncomingPhoto = (updatedAt) => ({ ...getSharedRecord(localPhoto), caption: 'incoming', updatedAt });

it.each([
  ['server', 199, 'local'],
  ['server', 200, 'incoming'],
  ['server', 201, 'incoming'],
  ['backup', 199, 'local'],
  ['backup', 200, 'local'],
  ['backup', 201, 'incoming'],
])('merges a %s copy with updatedAt %i into a local one with 200 as the %s copy', (source, updatedAt, expected) => {
  expect(mergeRecord('photos', localPhoto, buildIncomingPhoto(updatedAt), source).caption).toBe(expected);
});

it('returns the same object if the local record wins', () => {
  expect(mergeRecord('photos', localPhoto, buildIncomingPhoto(199), 'server')).toBe(localPhoto);
});

it.each([
  ['server', 'synced'],
  ['backup', 'pending'],
])('sets the uploadState of a winning %s copy to %s', (source, expected) => {
  expect(mergeRecord('photos', localPhoto, buildIncomingPhoto(201), source).uploadState).toBe(expected);
});

it('keeps the device-only fields of a replaced photo', () => {
  expect(mergeRecord('photos', localPhoto, buildIncomingPhoto(201), 'server').syncState).toBe('synced');
});

it('gives a new photo its file path and a pending syncState', () => {
  expect(mergeRecord('photos', undefined, buildIncomingPhoto(201), 'server')).toMatchObject({
    localUri: `photos/${localPhoto.id}.jpg`,
    syncState: 'pending',
  });
});

it('shares no device-only field', () => {
  const expectedFields = ['caption', 'deletedAt', 'height', 'id', 'order', 'sessionId', 'updatedAt', 'width'];

  expect(Object.keys(getSharedRecord(localPhoto)).sort()).toEqual(expectedFields);
});

import { convertError } from './firebaseErrors';

it.each([
  ['unavailable', 'unavailable'],
  ['auth/network-request-failed', 'unavailable'],
  ['permission-denied', 'refused'],
  ['auth/user-disabled', 'refused'],
  ['auth/user-mismatch', 'accountMismatch'],
])('converts the Firebase code %s to %s, whatever the error class', (code, expectedCode) => {
  expect(convertError(Object.assign(new Error(), { code })).code).toBe(expectedCode);
});

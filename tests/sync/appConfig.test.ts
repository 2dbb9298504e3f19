import extendConfig from '../../app.config';
import { expo } from '../../app.json';

const SYNC_VARIABLES = {
  FIREBASE_API_KEY: 'key',
  FIREBASE_PROJECT_ID: 'project',
  FIREBASE_APP_ID: 'app',
  GOOGLE_WEB_CLIENT_ID: 'client',
};

afterEach(() => jest.restoreAllMocks());

function readConfig(variables) {
  jest.replaceProperty(process, 'env', variables);
  return extendConfig({ config: expo });
}

it('leaves app.json unchanged without any settings', () => {
  expect(readConfig({})).toEqual(expo);
});

it('passes the sync settings to the app and enables Sign in with Apple', () => {
  expect(readConfig(SYNC_VARIABLES)).toMatchObject({
    ios: { usesAppleSignIn: true },
    extra: { sync: { apiKey: 'key', projectId: 'project', appId: 'app', googleWebClientId: 'client' } },
  });
});

it('names a missing variable', () => {
  expect(() => readConfig({ ...SYNC_VARIABLES, FIREBASE_APP_ID: '' })).toThrow('set FIREBASE_APP_ID');
});

// Without these variables, firebase-admin looks for credentials and a real project on the network.
for (const name of ['GCLOUD_PROJECT', 'FIRESTORE_EMULATOR_HOST', 'FIREBASE_AUTH_EMULATOR_HOST']) {
  if (!process.env[name]) throw new Error(`${name} is not set. Run these tests with "npm run test:emulator".`);
}
process.env.METADATA_SERVER_DETECTION = 'none';

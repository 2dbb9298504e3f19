/** The environment variable behind each field of `extra.sync`. See .env.example. */
const SYNC_VARIABLE_NAMES = {
  apiKey: 'FIREBASE_API_KEY',
  projectId: 'FIREBASE_PROJECT_ID',
  appId: 'FIREBASE_APP_ID',
  googleWebClientId: 'GOOGLE_WEB_CLIENT_ID',
};

/** Apple counts data that is stored in the developer's Firebase project as collected. */
const SYNC_DATA_TYPES = ['UserID', 'EmailAddress', 'OtherUserContent'].map((typeName) => ({
  NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${typeName}`,
  NSPrivacyCollectedDataTypeLinked: true,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
}));

/** Returns `null` if none of the variables is set, which builds the app without sync. */
function readSyncSettings(environment) {
  const variableNames = Object.values(SYNC_VARIABLE_NAMES);
  const missingNames = variableNames.filter((name) => !environment[name]);
  if (missingNames.length === variableNames.length) return null;
  if (missingNames.length > 0) throw new Error(`Sync settings are incomplete: set ${missingNames.join(', ')}`);
  return Object.fromEntries(Object.entries(SYNC_VARIABLE_NAMES).map(([field, name]) => [field, environment[name]]));
}

// Google sign-in needs no config plugin: it runs on Android only, and receives its client id at run time.
module.exports = ({ config }) => {
  const ios = {
    ...config.ios,
    appleTeamId: process.env.APPLE_TEAM_ID || config.ios.appleTeamId,
    // The widget's CFBundleVersion must equal the app's. EAS sets the app's, but apple-targets reads only this field.
    buildNumber: process.env.EAS_BUILD_IOS_BUILD_NUMBER,
  };
  const sync = readSyncSettings(process.env);
  if (sync === null) return { ...config, ios };

  return {
    ...config,
    ios: {
      ...ios,
      usesAppleSignIn: true,
      privacyManifests: { ...ios.privacyManifests, NSPrivacyCollectedDataTypes: SYNC_DATA_TYPES },
    },
    plugins: [...config.plugins, 'expo-apple-authentication'],
    extra: { ...config.extra, sync },
  };
};

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  withInfoPlist,
  withPlugins,
} = require('expo/config-plugins');
const fs = require('node:fs/promises');
const path = require('node:path');

const DATABASE_SIZE_KEY = 'AsyncStorage_db_size_in_MB';
const DATABASE_SIZE_MB = 512;

/** Raises the limit of AsyncStorage on Android, which is 6 MB by default. */
function withDatabaseSize(config) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = [
      ...modConfig.modResults.filter((item) => item.key !== DATABASE_SIZE_KEY),
      { type: 'property', key: DATABASE_SIZE_KEY, value: String(DATABASE_SIZE_MB) },
    ];
    return modConfig;
  });
}

/** Includes AsyncStorage in iOS device backups, which omit it by default. */
function withIosBackup(config) {
  return withInfoPlist(config, (modConfig) => {
    modConfig.modResults.RCTAsyncStorageExcludeFromBackup = false;
    return modConfig;
  });
}

/** Android's cloud backup stores nothing above 25 MB, so the rules exclude photos from it but not from device transfer. */
function withAndroidBackupRules(config) {
  const configWithManifest = withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });

  return withDangerousMod(configWithManifest, [
    'android',
    async (modConfig) => {
      const outputDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await fs.cp(path.join(__dirname, 'android-backup-rules'), outputDirectory, { recursive: true });
      return modConfig;
    },
  ]);
}

module.exports = (config) => withPlugins(config, [withDatabaseSize, withIosBackup, withAndroidBackupRules]);

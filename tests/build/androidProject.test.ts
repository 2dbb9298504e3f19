import { AndroidConfig, XML } from 'expo/config-plugins';
import { readdirSync } from 'node:fs';

import { getGeneratedPath, readGeneratedFile } from './generatedFiles';
import { findNativeModuleFiles } from './nativeModules';
import { FONT_FAMILIES } from '../../src/constants/typography';

const MAIN_DIRECTORY = 'android/app/src/main';

const readXml = (relativePath) => XML.parseXMLAsync(readGeneratedFile(`${MAIN_DIRECTORY}/${relativePath}`));
const getAttributes = (elements) => elements.map((element) => element.$);

let manifest;
let application;

beforeAll(async () => {
  manifest = await readXml('AndroidManifest.xml');
  application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
});

describe('the widget', () => {
  it('has a receiver for widget updates', () => {
    const receiver = application.receiver.find(({ $ }) => $['android:name'] === '.widget.ProjectWidget');

    expect(getAttributes(receiver['intent-filter'][0].action)).toContainEqual({
      'android:name': 'android.appwidget.action.APPWIDGET_UPDATE',
    });
  });

  it('is offered as two by two cells, with a preview', async () => {
    const provider = (await readXml('res/xml/widgetprovider_projectwidget.xml'))['appwidget-provider'];

    expect(provider.$).toMatchObject({
      'android:targetCellWidth': '2',
      'android:targetCellHeight': '2',
      'android:previewImage': '@drawable/projectwidget_preview',
    });
  });

  it.each(['heading', 'label', 'regular'])('has the file of the %s font', (role) => {
    expect(readdirSync(getGeneratedPath(`${MAIN_DIRECTORY}/assets/fonts`))).toContain(`${FONT_FAMILIES[role]}.ttf`);
  });

  it.each(['androidx.room.RoomDatabase', 'androidx.work.InputMerger'])(
    'keeps from R8 the %s constructor that WorkManager calls by reflection',
    (className) => {
      const rules = readGeneratedFile('android/app/proguard-rules.pro').split('\n');

      expect(rules).toContain(`-keep class * extends ${className} { <init>(); }`);
    },
  );
});

describe('the main activity', () => {
  it('handles the URL scheme', () => {
    expect(AndroidConfig.Scheme.getSchemesFromManifest(manifest)).toContain('benchnote');
  });

  it('clears a redelivered URL before Expo reads it', () => {
    const source = readGeneratedFile(`${MAIN_DIRECTORY}/java/app/benchnote/MainActivity.kt`);

    expect(source).toMatch(/fun onCreate\(.*intent\.data = null.*super\.onCreate\(/s);
  });
});

it('does not mirror the English screens on a phone with a right-to-left language', () => {
  expect(application.$['android:supportsRtl']).toBe('false');
});

describe('storage', () => {
  const DATABASE = { domain: 'database', path: '.' };
  const PHOTOS = { domain: 'file', path: 'photos' };

  it('has a limit of 512 MB', () => {
    expect(readGeneratedFile('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=512$/m);
  });

  it('is backed up by the rule files', () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'true',
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it('includes photos only in device transfer on Android 12 and later', async () => {
    const rules = (await readXml('res/xml/data_extraction_rules.xml'))['data-extraction-rules'];

    expect(getAttributes(rules['cloud-backup'][0].include)).toEqual([DATABASE]);
    expect(getAttributes(rules['device-transfer'][0].include)).toEqual([DATABASE, PHOTOS]);
  });

  it('includes photos only in device transfer on Android 11 and earlier', async () => {
    const rules = (await readXml('res/xml/backup_rules.xml'))['full-backup-content'];

    expect(getAttributes(rules.include)).toEqual([DATABASE, { ...PHOTOS, requireFlags: 'deviceToDeviceTransfer' }]);
  });
});

describe('permissions', () => {
  const getPermissions = (androidManifest) => getAttributes(androidManifest.manifest['uses-permission'] ?? []);
  const getName = (permission) => permission['android:name'];
  const getBlockedNames = () =>
    getPermissions(manifest)
      .filter((permission) => permission['tools:node'] === 'remove')
      .map(getName);

  it('blocks the foreground service permission of WorkManager, a Gradle dependency of the widget', () => {
    expect(getBlockedNames()).toContain('android.permission.FOREGROUND_SERVICE');
  });

  it('leaves only the system permissions that the app uses, among those of all installed modules', async () => {
    const manifestPaths = findNativeModuleFiles(/src.main.AndroidManifest\w*\.xml$/);
    const moduleManifests = await Promise.all(manifestPaths.map((path) => XML.readXMLAsync({ path })));
    const remainingNames = [manifest, ...moduleManifests]
      .flatMap(getPermissions)
      .map(getName)
      .filter((name) => name.startsWith('android.permission.') && !getBlockedNames().includes(name));

    expect([...new Set(remainingNames)].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.RECORD_AUDIO',
      'android.permission.VIBRATE',
      // expo-image-picker requires it to open the camera on Android 9 and earlier.
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });
});

import { XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';
import { readdirSync, readFileSync } from 'node:fs';

import { getGeneratedPath, readGeneratedFile } from './generatedFiles';
import { findNativeModuleFiles } from './nativeModules';

const project = XcodeProject.open(getGeneratedPath('ios/Benchnote.xcodeproj/project.pbxproj'));
const [appTarget, widgetTarget] = ['Benchnote', 'BenchnoteWidget'].map((name) =>
  project.rootObject.props.targets.find((target) => target.props.name === name),
);

const getBuildSettings = (target) => target.getDefaultConfiguration().props.buildSettings;
const readPlist = (relativePath) => plist.parse(readGeneratedFile(relativePath));
const infoPlist = readPlist('ios/Benchnote/Info.plist');

describe('the widget target', () => {
  it('is a WidgetKit extension that the app depends on', () => {
    const { NSExtension } = readPlist(`ios/${getBuildSettings(widgetTarget).INFOPLIST_FILE}`);

    expect(NSExtension.NSExtensionPointIdentifier).toBe('com.apple.widgetkit-extension');
    expect(appTarget.props.dependencies.map(({ props }) => props.target.uuid)).toEqual([widgetTarget.uuid]);
  });

  it('has the deployment target of the app', () => {
    const versions = [appTarget, widgetTarget].map((target) => getBuildSettings(target).IPHONEOS_DEPLOYMENT_TARGET);

    expect(versions.map(String)).toEqual(['16.4', '16.4']);
  });

  it('contains the fonts that it lists', () => {
    expect(readdirSync(getGeneratedPath('targets/widget/fonts'))).toEqual(
      readPlist('targets/widget/Info.plist').UIAppFonts,
    );
  });
});

describe('the app target', () => {
  it('compiles the intents', () => {
    const sourcePaths = appTarget.getSourcesBuildPhase().props.files.map(({ props }) => props.fileRef.props.path);

    expect(sourcePaths).toEqual(
      expect.arrayContaining([
        'Benchnote/ProjectEntity.swift',
        'Benchnote/ProjectIntents.swift',
        'Benchnote/ProjectShortcuts.swift',
      ]),
    );
  });

  it('shares the snapshot decoder with the widget target', () => {
    const [widgetGroup] = widgetTarget.props.fileSystemSynchronizedGroups;
    const appExceptions = widgetGroup.props.exceptions.find(({ props }) => props.target === appTarget);

    expect(appExceptions.props.membershipExceptions).toEqual(['_shared/WidgetSnapshot.swift']);
  });

  it('starts the updates of the Siri phrases at launch', () => {
    expect(readGeneratedFile('ios/Benchnote/AppDelegate.swift')).toContain('ProjectShortcuts.startParameterUpdates()');
  });

  it('registers the URL scheme', () => {
    expect(infoPlist.CFBundleURLTypes.flatMap((urlType) => urlType.CFBundleURLSchemes)).toContain('benchnote');
  });

  it('includes AsyncStorage in device backups', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  it('explains each permission', () => {
    expect(infoPlist).toMatchObject({
      NSCameraUsageDescription: 'Benchnote uses the camera to add photos of your work to a session.',
      NSPhotoLibraryUsageDescription: 'Benchnote adds the photos you choose to a session.',
      NSMicrophoneUsageDescription:
        'Benchnote listens while you describe a session. The audio never leaves this phone.',
      NSSpeechRecognitionUsageDescription: 'Benchnote turns what you say into a session, entirely on this phone.',
    });
  });
});

it('gives both targets the one App Group that Swift reads', () => {
  const [, appGroup] = /suiteName: "(.+?)"/.exec(readGeneratedFile('targets/widget/_shared/WidgetSnapshot.swift'));
  const appGroupsByTarget = [appTarget, widgetTarget].map(
    (target) =>
      readPlist(`ios/${getBuildSettings(target).CODE_SIGN_ENTITLEMENTS}`)['com.apple.security.application-groups'],
  );

  expect(appGroupsByTarget).toEqual([[appGroup], [appGroup]]);
});

describe('the privacy manifest', () => {
  const APP_MANIFEST_PATH = 'ios/Benchnote/PrivacyInfo.xcprivacy';
  const MANIFEST_PATHS = [APP_MANIFEST_PATH, 'targets/widget/PrivacyInfo.xcprivacy'];
  /** Apple allows this reason only in the manifest of a third-party SDK. */
  const SDK_ONLY_REASON = 'NSPrivacyAccessedAPICategoryFileTimestamp 0A2A.1';

  const getReasons = ({ NSPrivacyAccessedAPITypes = [] }) =>
    NSPrivacyAccessedAPITypes.flatMap((api) =>
      api.NSPrivacyAccessedAPITypeReasons.map((reason) => `${api.NSPrivacyAccessedAPIType} ${reason}`),
    );

  it.each(MANIFEST_PATHS)('%s declares no tracking', (manifestPath) => {
    expect(readPlist(manifestPath)).toMatchObject({ NSPrivacyTracking: false, NSPrivacyTrackingDomains: [] });
  });

  it.each(MANIFEST_PATHS)('%s declares access to the App Group', (manifestPath) => {
    expect(getReasons(readPlist(manifestPath))).toContain('NSPrivacyAccessedAPICategoryUserDefaults 1C8F.1');
  });

  it('of the app declares the reasons of every installed module', () => {
    const moduleReasons = findNativeModuleFiles(/PrivacyInfo\.xcprivacy$/)
      .flatMap((filePath) => getReasons(plist.parse(readFileSync(filePath, 'utf8'))))
      .filter((reason) => reason !== SDK_ONLY_REASON);

    expect(moduleReasons).not.toEqual([]);
    expect(getReasons(readPlist(APP_MANIFEST_PATH))).toEqual(expect.arrayContaining(moduleReasons));
  });
});

const { CodeGenerator, withDangerousMod, withPlugins } = require('expo/config-plugins');
const fs = require('node:fs/promises');
const path = require('node:path');

const FONT_PATHS = [
  require.resolve('@expo-google-fonts/dm-sans/600SemiBold/DMSans_600SemiBold.ttf'),
  require.resolve('@expo-google-fonts/poppins/400Regular/Poppins_400Regular.ttf'),
  require.resolve('@expo-google-fonts/poppins/500Medium/Poppins_500Medium.ttf'),
];

const ANDROID_WIDGET = {
  name: 'ProjectWidget',
  label: 'Last project',
  description: 'Pick up where you left off.',
  previewImage: './assets/widget-preview.png',
  minWidth: '110dp',
  minHeight: '110dp',
  targetCellWidth: 2,
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
};

const WORK_MANAGER_KEEP_RULES = `-keep class * extends androidx.room.RoomDatabase { <init>(); }
-keep class * extends androidx.work.InputMerger { <init>(); }`;

/** The iOS widget is a separate bundle, so it needs its own copy of the fonts that its Info.plist lists. */
function withIosWidgetFonts(config) {
  return withDangerousMod(config, [
    'ios',
    async (modConfig) => {
      const outputDirectory = path.join(modConfig.modRequest.projectRoot, 'targets/widget/fonts');
      for (const fontPath of FONT_PATHS) await fs.cp(fontPath, path.join(outputDirectory, path.basename(fontPath)));
      return modConfig;
    },
  ]);
}

/**
 * The Android widget depends on WorkManager 2.8, which calls two constructors by reflection that its own R8 rules do not
 * keep under Android Gradle plugin 9. Without them, a release build crashes at launch and cannot run the widget's task.
 */
function withWorkManagerKeepRules(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const rulesPath = path.join(modConfig.modRequest.platformProjectRoot, 'app/proguard-rules.pro');
      const { contents } = CodeGenerator.mergeContents({
        src: await fs.readFile(rulesPath, 'utf8'),
        newSrc: WORK_MANAGER_KEEP_RULES,
        anchor: /project specific keep options/,
        offset: 1,
        tag: 'benchnote-work-manager',
        comment: '#',
      });
      await fs.writeFile(rulesPath, contents);
      return modConfig;
    },
  ]);
}

module.exports = (config) =>
  withPlugins(config, [
    withIosWidgetFonts,
    '@bacons/apple-targets',
    withWorkManagerKeepRules,
    ['react-native-android-widget', { fonts: FONT_PATHS, widgets: [ANDROID_WIDGET] }],
  ]);

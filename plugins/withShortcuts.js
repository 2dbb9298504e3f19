const { CodeGenerator, IOSConfig, withAppDelegate, withPlugins } = require('expo/config-plugins');
const fs = require('node:fs');
const path = require('node:path');

const SOURCE_DIRECTORY = path.join(__dirname, '../targets/shortcuts');

/** Adds the App Intents to the app target only: they call `UIApplication.shared`, which an extension cannot compile. */
function withIntentSources(config) {
  const sourceFilePlugins = fs
    .readdirSync(SOURCE_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.swift'))
    .map((fileName) => {
      const contents = fs.readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8');
      return [IOSConfig.XcodeProjectFile.withBuildSourceFile, { filePath: fileName, contents, overwrite: true }];
    });
  return withPlugins(config, sourceFilePlugins);
}

function withParameterUpdates(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: '    ProjectShortcuts.startParameterUpdates()',
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      tag: 'benchnote-shortcuts',
      comment: '    //',
    }).contents;
    return modConfig;
  });
}

module.exports = (config) => withPlugins(config, [withIntentSources, withParameterUpdates]);

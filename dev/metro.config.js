// The Expo dev server calls Promise.withResolvers, which Node 20 lacks.
require('core-js/actual/promise/with-resolvers');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const path = require('node:path');

const repositoryRoot = path.resolve(__dirname, '..');

module.exports = withNativeWind(
  { ...getDefaultConfig(__dirname), watchFolders: [repositoryRoot] },
  {
    input: path.join(repositoryRoot, 'src/global.css'),
    configPath: path.join(repositoryRoot, 'tailwind.config.ts'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  },
);

const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  '@shopify/flash-list',
  '@hugeicons/react-native',
];

/** `*.test.ts` runs once, in plain Node. `*.test.tsx` renders React Native, under the iOS and the Android preset. */
const logicProject = {
  displayName: 'logic',
  testMatch: ['<rootDir>/{src,dev,tests}/**/*.test.ts'],
  testPathIgnorePatterns: ['<rootDir>/tests/emulator/', '<rootDir>/tests/build/'],
  transform: {
    '\\.tsx?$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['babel-preset-expo'],
        plugins: ['@babel/plugin-transform-dynamic-import'],
        caller: { isServer: true },
      },
    ],
  },
};

const createPlatformProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{src,dev,tests}/**/*.test.tsx'],
  resolver: '<rootDir>/tests/jest/resolver.js',
  globalSetup: '<rootDir>/tests/jest/compileStyles.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/jest/setup.js'],
  transform: { '\\.css$': 'jest-expo/src/preset/assetFileTransformer.js' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  testTimeout: 120_000,
  projects: [logicProject, createPlatformProject('ios'), createPlatformProject('android')],
};

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Each layer may import only the layers after it. */
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'context', 'store', 'lib', 'services', 'domain'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
    except: layer === 'screens' ? ['./routes.ts'] : [],
    message: `Imports run one way: ${LAYERS.join(' → ')}.`,
  })),
  {
    target: [...LAYERS.map((layer) => `./src/${layer}`), './src/constants', './src/App.tsx'],
    from: './src/platform',
    message: 'Only the entry points import platform code.',
  },
  {
    target: ['./src', './index.ts'],
    from: ['./dev', './tests'],
    message: 'The store bundle must not contain dev code.',
  },
];

const hermesMessage = 'Hermes does not implement it.';
const barrelImports = [
  '@hugeicons/core-free-icons',
  '@expo-google-fonts/dm-sans',
  '@expo-google-fonts/poppins',
  'zod',
].map((name) => ({
  name,
  message: 'Import by subpath: the package root adds megabytes to the bundle.',
}));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'screenshots', 'test-results']),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // These parse every imported package; the type checker finds the same errors.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-explicit-any': 'error', '@typescript-eslint/no-non-null-assertion': 'error' },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: [...TEST_FILES, '**/*.css'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-console': 'error',
      'no-restricted-imports': ['error', { paths: barrelImports }],
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: hermesMessage },
        { name: 'Blob', message: 'React Native cannot create a Blob from bytes.' },
        { name: '__DEV__', message: 'Pass dev behavior in from the dev entry point.' },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: hermesMessage },
        { object: 'Array', property: 'fromAsync', message: hermesMessage },
        ...['Segmenter', 'RelativeTimeFormat', 'PluralRules', 'ListFormat'].map((property) => ({
          object: 'Intl',
          property,
          message: hermesMessage,
        })),
      ],
    },
  },
  {
    files: ['src/{store,lib,services,domain}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: barrelImports,
          patterns: [
            { regex: '^(react|react-native|zustand|expo(-.+)?)$', message: 'This layer must load in plain Node.' },
          ],
        },
      ],
    },
  },
]);

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

/** A directory of `src/` imports only from the directories after it in this list. */
const LAYERS = [
  'platform',
  'app',
  'screens',
  'components',
  'hooks',
  'theme',
  'store',
  'session',
  'link',
  'services',
  'domain',
];
const FIRST_LAYER_WITHOUT_REACT = LAYERS.indexOf('store');
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'bench/**'];

const BARREL_IMPORTS = [
  { name: 'lucide-react-native', message: 'Import lucide-react-native/icons/<name>.' },
  { name: 'date-fns', message: 'Import date-fns/<function>.' },
].map((restriction) => ({ ...restriction, allowTypeImports: true }));

function createLayerConfig(layer, layerIndex) {
  const patterns = [
    { regex: '^(@|(\\.\\./)+)(dev|test|bench)/', message: 'src/ imports no development code.' },
    ...LAYERS.slice(0, layerIndex).map((upperLayer) => ({
      regex: `^(@/|(\\.\\./)+)${upperLayer}/`,
      message: `src/${layer} must not import src/${upperLayer}.`,
    })),
  ];
  if (layerIndex >= FIRST_LAYER_WITHOUT_REACT) {
    patterns.push({ regex: '^(react|expo)', message: `src/${layer} is independent of React.` });
  }
  return {
    files: [`src/${layer}/**`],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { paths: BARREL_IMPORTS, patterns }],
    },
  };
}

const MISSING_IN_HERMES = 'Hermes does not implement this API.';

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'dist', 'coverage', 'screenshots', '**/.expo']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      curly: ['error', 'multi-line'],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@{,dev,test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['index.ts', '{src,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'crypto'].map((name) => ({ name, message: MISSING_IN_HERMES })),
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
          name,
          message: 'The app makes no network request.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: MISSING_IN_HERMES },
        { object: 'Object', property: 'groupBy', message: MISSING_IN_HERMES },
        { object: 'Map', property: 'groupBy', message: MISSING_IN_HERMES },
        { property: 'throwIfAborted', message: "React Native's AbortSignal lacks this method." },
      ],
    },
  },
  ...LAYERS.map(createLayerConfig),
  { files: ['**/*.{js,mjs}', ...TEST_FILES], languageOptions: { globals: globals.node } },
  // Tests are not type-checked, so the linter reports their undefined names.
  { files: TEST_FILES, languageOptions: { globals: globals.jest }, rules: { 'no-undef': 'error' } },
]);

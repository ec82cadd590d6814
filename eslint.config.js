const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

/** From top to bottom. A directory may import its own layer and the layers below it. */
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks', 'contexts'],
  ['stores', 'repositories'],
  ['services'],
  ['constants', 'theme', 'locales', 'utils', 'assets'],
  ['domain'],
];
const APP_DIRECTORIES = LAYERS.flat();
const TEST_FILES = ['tests/**', '**/*.test.{ts,tsx}'];

const toPaths = (directories) => directories.map((directory) => `./${directory}`);

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: toPaths(layer),
    from: toPaths(LAYERS.slice(0, index + 1).flat()),
    message: 'Imports run one way: app, components, hooks, stores and repositories, services, domain.',
  })),
  {
    target: toPaths([...APP_DIRECTORIES, 'index.tsx']),
    from: toPaths(['dev', 'tests', 'benchmarks', 'functions']),
    message: 'The app does not import dev, test or server code.',
  },
  {
    target: './functions',
    from: toPaths([
      ...APP_DIRECTORIES.filter((name) => !['domain', 'locales', 'theme'].includes(name)),
      'dev',
      'tests',
      'benchmarks',
    ]),
    message: 'functions/ shares only domain/, locales/ and theme/ with the app.',
  },
];

const FIREBASE_IMPORTS = {
  regex: '^(firebase|@firebase/|firebase-admin|firebase-functions)(/|$)',
  message: 'Only repositories/ and services/ import Firebase.',
};
const REACT_IMPORTS = {
  regex: '^(react|expo|@expo/|@react-native)',
  message: 'domain/ also runs on the server.',
};

module.exports = defineConfig(
  globalIgnores(['**/dist/', '**/lib/', '**/.expo/', '.cache/', 'coverage/', '**/expo-env.d.ts']),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: { 'no-nested-ternary': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(jpg|png|pdf)$'] }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      // The compiler makes these checks, and the plugin repeats them by parsing every dependency.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }] },
  },
  {
    files: APP_DIRECTORIES.filter((name) => !['repositories', 'services'].includes(name)).map(
      (name) => `${name}/**`,
    ),
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [FIREBASE_IMPORTS] }] },
  },
  {
    files: ['domain/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [FIREBASE_IMPORTS, REACT_IMPORTS] }] },
  },
  {
    files: TEST_FILES,
    // A test's helpers are short enough for their inferred types to be obvious.
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  prettierConfig,
);

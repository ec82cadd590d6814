const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

// Keeps Node's fetch, which reaches the emulators. Expo would replace it with a mocked native module.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const SUPPORT_DIRECTORY = '<rootDir>/tests/support/jest';
const ESBUILD_TRANSFORMER = `${SUPPORT_DIRECTORY}/esbuild-transformer.js`;
const GENERATED_DIRECTORIES = ['<rootDir>/(\\.cache|dist|dev/dist|dev/functions/dist|functions/lib)/'];

/** Dependencies that ship only ES modules, which Jest cannot load untransformed. */
const ESM_PACKAGES = 'jose|fast-check|is-stream|archiver-node|@firebase/firestore';
const NATIVE_PACKAGES = 'react-native|@react-native|expo|@expo|standard-navigation|@shopify/flash-list';

const SERVER_DIRECTORIES = [
  'functions',
  'benchmarks',
  'dev/functions',
  'dev/operator',
  'dev/seed',
  'tests/functions',
  'tests/rules',
];
const APP_DIRECTORIES = ['hooks', 'repositories', 'services', 'stores', 'tests/acceptance'];

const getOtherPackagesPattern = (packagePrefixes) =>
  `^(?!.*/node_modules/(${packagePrefixes})).*/node_modules/`;
const toTestPattern = (directory) => `<rootDir>/${directory}/**/*.test.ts`;

const nodeProject = {
  testEnvironment: 'node',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: GENERATED_DIRECTORIES,
  transform: { '\\.(ts|js)$': ESBUILD_TRANSFORMER },
  transformIgnorePatterns: [getOtherPackagesPattern(ESM_PACKAGES)],
};

function createAppProject(displayName, { passWithNoTests, watchPlugins, ...preset }) {
  return {
    ...preset,
    displayName,
    testMatch: ['**/*.test.tsx', ...APP_DIRECTORIES.map(toTestPattern)],
    resolver: `${SUPPORT_DIRECTORY}/native-resolver.js`,
    modulePathIgnorePatterns: GENERATED_DIRECTORIES,
    transform: {
      [`/node_modules/(${ESM_PACKAGES})/.+\\.js$`]: ESBUILD_TRANSFORMER,
      ...preset.transform,
    },
    transformIgnorePatterns: [getOtherPackagesPattern(`${NATIVE_PACKAGES}|${ESM_PACKAGES}`)],
    setupFiles: [
      ...preset.setupFiles,
      `${SUPPORT_DIRECTORY}/set-up-emulators.ts`,
      `${SUPPORT_DIRECTORY}/set-up-native.ts`,
      `${SUPPORT_DIRECTORY}/set-up-network.ts`,
    ],
  };
}

module.exports = {
  projects: [
    {
      ...nodeProject,
      displayName: 'domain',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: [
        'node_modules',
        'tests/storage',
        ...SERVER_DIRECTORIES,
        ...APP_DIRECTORIES,
      ].map((directory) => `<rootDir>/${directory}/`),
    },
    {
      ...nodeProject,
      displayName: 'server',
      testMatch: SERVER_DIRECTORIES.map(toTestPattern),
      setupFiles: [`${SUPPORT_DIRECTORY}/set-up-emulators.ts`],
    },
    createAppProject('ios', getIOSPreset()),
    createAppProject('android', getAndroidPreset()),
  ],
  // Acceptance tests share one Firestore project and clear it, so test files run one at a time.
  maxWorkers: 1,
  workerIdleMemoryLimit: '1500MB',
  testTimeout: 120_000,
  // The Firebase SDKs keep idle connections open for 45 s.
  forceExit: true,
};

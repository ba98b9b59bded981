const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@rn-primitives',
  '@lodev09',
  '@shopify/flash-list',
  '@?expo',
  'lucide-react-native',
  'nativewind',
  'p-queue',
  'p-timeout',
  'sonner-native',
  'standard-navigation',
];

const sharedConfig = {
  // p-queue schedules its tasks with queueMicrotask and hangs when that function is faked.
  fakeTimers: { enableGlobally: true, doNotFake: ['queueMicrotask', 'nextTick'] },
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
  },
  setupFilesAfterEnv: [
    '<rootDir>/test/setup/failOnConsole.ts',
    '<rootDir>/test/setup/listenerLimit.ts',
  ],
  transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join('|')})`],
};

/** Components, the whole app and the native adapters run once per platform. */
function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/src/platform/**/*.test.ts'],
    testPathIgnorePatterns: ['/node_modules/', ...(platform === 'ios' ? ['android.test'] : [])],
    transform: { '\\.mjs$': 'babel-jest' },
    setupFiles: ['<rootDir>/test/setup/libraryMocks.ts'],
  };
}

const logicProject = {
  ...sharedConfig,
  displayName: 'logic',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/platform/'],
  transform: {
    '\\.m?[jt]s$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }],
  },
  setupFilesAfterEnv: [...sharedConfig.setupFilesAfterEnv, '<rootDir>/test/setup/properties.ts'],
  globals: { PROPERTY_RUN_COUNT: 150 },
};

module.exports = {
  testTimeout: 60_000,
  projects: [logicProject, createPlatformProject('ios'), createPlatformProject('android')],
};

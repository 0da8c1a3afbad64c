const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

/** Dependencies that are published only as ES modules or as React Native source. */
const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  '@kingstinct',
  'lucide-react-native',
  'd3-',
  'internmap',
  'uuid',
  'ml-',
];

function createProject(displayName, platform, options) {
  const babelOptions = {
    caller: { name: 'metro', bundler: 'jest', platform },
    // Jest runs CommonJS, where `import()` is unavailable.
    plugins: ['@babel/plugin-transform-dynamic-import'],
  };
  return {
    ...options,
    displayName,
    roots: ['src', 'dev', 'functions', 'test', 'tools', 'scripts'].map(
      (name) => `<rootDir>/${name}`,
    ),
    moduleNameMapper: {
      ...options.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
    },
    transform: {
      ...options.transform,
      '\\.[jt]sx?$': ['babel-jest', babelOptions],
      '\\.mjs$': ['babel-jest', babelOptions],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

function createPhoneProject(platform, { watchPlugins: _watchPlugins, ...preset }) {
  return createProject(platform, platform, {
    ...preset,
    testMatch: ['**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/setup-native-mocks.js'],
  });
}

module.exports = {
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createProject('node', 'ios', { testMatch: ['**/*.test.ts', '!**/*.emulator.test.ts'] }),
    createProject('emulator', 'ios', { testMatch: ['**/*.emulator.test.ts'] }),
    createPhoneProject('ios', iosPreset),
    createPhoneProject('android', androidPreset),
  ],
};

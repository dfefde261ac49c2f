const preset = require('@react-native/jest-preset/jest-preset');

const shared = {
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/contract', '<rootDir>/modules'],
  cacheDirectory: '<rootDir>/.cache/jest',
};

const babelFor = (platform) => ({
  '\\.m?[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }],
});

const phone = (platform) => ({
  ...preset,
  ...shared,
  displayName: platform,
  testMatch: ['**/*.test.tsx'],
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  resolver: '<rootDir>/test/resolver.js',
  transform: {
    ...babelFor(platform),
    '\\.png$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    'node_modules/(?!@?react-native|@react-navigation|@sentry|expo|burnt|lucide|jotai)',
  ],
  setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
});

module.exports = {
  // The first test of a file also pays for Babel on a cold cache.
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: 'rules',
      testMatch: ['**/*.test.ts'],
      haste: { defaultPlatform: 'native', platforms: ['native'] },
      transform: babelFor('ios'),
    },
    phone('ios'),
    phone('android'),
  ],
};

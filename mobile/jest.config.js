// A device timezone far from every Indonesian one exposes any use of local time.
process.env.TZ = 'America/Los_Angeles';

// These packages publish ES modules or Flow, which Jest must transform.
const untranspiledPackages = [
  '@?react-native[^/]*',
  '@bam.tech',
  '@noble',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'immer',
  'react-redux',
  'standard-navigation',
  'uuid',
];

function createProject(platform) {
  return {
    displayName: platform,
    rootDir: __dirname,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    roots: ['<rootDir>/src'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
    transform: {
      '\\.(js|ts|tsx)$': ['babel-jest', { configFile: require.resolve('./babel.config.js') }],
    },
    transformIgnorePatterns: [`node_modules/(?!(${untranspiledPackages.join('|')})/)`],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: '../dev/src/testing/jestGlobalSetup.mjs',
  globalTeardown: '../dev/src/testing/jestGlobalTeardown.mjs',
  testTimeout: 90_000,
  maxWorkers: 2,
  workerIdleMemoryLimit: '1GB',
};

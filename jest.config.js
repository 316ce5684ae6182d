const ES_MODULE_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@openspacelabs',
  '@reduxjs',
  'immer',
  'react-redux',
  'uuid',
];

const createProject = (platform) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testEnvironment: '<rootDir>/test/environment.js',
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
});

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // On a cold cache, the first render in each worker also transforms React Native.
  testTimeout: 180000,
  // A worker with a larger heap misses Jest's 500 ms deadline for exiting.
  workerIdleMemoryLimit: '600MB',
};

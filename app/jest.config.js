const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gluestack-ui',
  '@shopify/flash-list',
  '@reduxjs',
  'react-redux',
  'immer',
  'culori',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    // axios's Node build sends real HTTP requests to the mock server.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 60000,
  // A worker's heap grows by about 20 MB with each test file that loads the app.
  workerIdleMemoryLimit: '512MB',
};

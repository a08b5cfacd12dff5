const ES_MODULE_PACKAGES = [
  '@dr.pogodin',
  '@exodus',
  '@react-native',
  '@react-navigation',
  '@shopify',
  'mobx',
  'react-native',
];

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/test/{unit,acceptance,reliability}/**/*.test.js'],
      haste: {defaultPlatform: 'android', platforms: ['android', 'native']},
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/helpers/setup.js'],
      transform: {'\\.(js|jsx|mjs|ts|tsx)$': 'babel-jest'},
      transformIgnorePatterns: [
        `node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
      ],
    },
    {
      displayName: 'browser',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/browser/**/*.test.js'],
      transform: {},
    },
  ],
};

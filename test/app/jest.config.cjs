const path = require('node:path');

const rootDir = path.resolve(__dirname, '../..');
const UNTRANSPILED_PACKAGES =
  'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify|nativewind';

const createProject = (platform) => ({
  rootDir,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/app'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: path.join(rootDir, 'app/babel.config.js'),
        caller: { name: 'metro', bundler: 'jest', platform },
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES}))`],
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: { '\\.css$': '<rootDir>/test/app/support/nativeStyles.js' },
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/app/support/nativeModules.js',
  ],
});

module.exports = {
  rootDir,
  projects: ['ios', 'android'].map(createProject),
  globalSetup: '<rootDir>/test/app/support/compileStyles.cjs',
  testTimeout: 120_000,
};

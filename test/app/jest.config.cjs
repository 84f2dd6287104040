const path = require('node:path');

const rootDir = path.resolve(__dirname, '../..');
const UNTRANSPILED_PACKAGES =
  'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|nativewind';

const APP_BABEL_OPTIONS = { configFile: path.join(rootDir, 'app/babel.config.js') };
// With lazy imports, Babel compiles only the files of a library that the app really runs.
const LIBRARY_BABEL_OPTIONS = { configFile: path.join(__dirname, 'support/libraries.babel.cjs') };

function createProject(platform) {
  const caller = { name: 'metro', bundler: 'jest', engine: 'hermes', platform };
  return {
    rootDir,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/app'],
    transform: {
      '/node_modules/.+\\.[jt]sx?$': ['babel-jest', { ...LIBRARY_BABEL_OPTIONS, caller }],
      '\\.[jt]sx?$': ['babel-jest', { ...APP_BABEL_OPTIONS, caller }],
    },
    transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES}))`],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/app/support/nativeStyles.js',
      // Only the Node build of axios has the http adapter.
      '^axios$': require.resolve('axios'),
    },
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/app/support/nativeModules.js',
    ],
  };
}

module.exports = {
  rootDir,
  projects: ['ios', 'android'].map(createProject),
  globalSetup: '<rootDir>/test/app/support/globalSetup.cjs',
  globalTeardown: '<rootDir>/test/app/support/globalTeardown.cjs',
  maxWorkers: 2,
  testTimeout: 120_000,
};

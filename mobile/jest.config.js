const { dirname, join } = require('node:path');

const UNCOMPILED =
  '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|@shopify|nativewind|standard-navigation|supercluster|kdbush';

const asPlatform = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.test.{js,jsx}'],
  setupFiles: ['<rootDir>/testing/native-modules.js'],
  setupFilesAfterEnv: ['<rootDir>/testing/patience.js'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@domain/(.*)$': '<rootDir>/../domain/$1',
    '^lucide-react-native/icons/(.*)$': join(dirname(require.resolve('lucide-react-native')), 'icons/$1.js'),
    // Jest has no XMLHttpRequest.
    '^axios$': require.resolve('axios'),
    '\\.css$': '<rootDir>/testing/no-styles.js',
  },
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED})`, '/node_modules/react-native-reanimated/plugin/'],
});

module.exports = {
  projects: ['ios', 'android'].map(asPlatform),
  globalSetup: '<rootDir>/testing/start-server.mjs',
  globalTeardown: '<rootDir>/testing/stop-server.mjs',
  testTimeout: 240_000,
};

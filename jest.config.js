const esmPackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@notifee',
  'standard-navigation',
  'htmlparser2',
  'entities',
  'dom[^/]*',
  'uuid',
  'nanoid',
  'plist',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver.js',
  // Metro's order, so that an import resolves to the same file as in the phone bundle.
  moduleFileExtensions: ['js', 'jsx', 'json', 'ts', 'tsx', 'mjs', 'cjs', 'node'],
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  testMatch: ['**/*.test.ts?(x)'],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  transformIgnorePatterns: [`node_modules/(?!(${esmPackages.join('|')})/)`],
  // The first screen test of a run also transforms React Native and every UI library.
  testTimeout: 60_000,
};

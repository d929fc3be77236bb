module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/__tests__/**/*.test.ts?(x)'],
  testTimeout: 60000,
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/flash-list/jestSetup.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  moduleNameMapper: {
    // Metro resolves this entry. The CommonJS build captures all of react-native in worklet closures.
    '^@gorhom/bottom-sheet$':
      '<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts',
  },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|@react-navigation|@gorhom|@shopify/flash-list|lucide-react-native|uuid|fast-xml-builder|srt-parser-2))',
  ],
};

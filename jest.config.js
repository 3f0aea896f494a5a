const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const UNTRANSPILED_PACKAGES = ['@rneui', '@shopify/flash-list', '@gorhom'];
const [presetPackagePattern, ...otherPresetPatterns] = transformIgnorePatterns;

module.exports = {
  // The preset also maps the `@/` prefix from tsconfig.json.
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  testMatch: ['**/*.test.ts?(x)'],
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/build/'],
  transformIgnorePatterns: [
    presetPackagePattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES.join('|')}|`),
    ...otherPresetPatterns,
  ],
  // The first test of a file pays for transpiling React Native when the cache is cold.
  testTimeout: 60_000,
};

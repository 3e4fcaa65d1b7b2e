const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

const LIBRARIES = 'expo-router|react-native-(reanimated|worklets|gesture-handler|screens|svg)|@shopify/flash-list|@formatjs|uniwind|uuid';

function project({ watchPlugins: _, ...preset }, files) {
  return {
    ...preset,
    testMatch: [`<rootDir>/test/${files}.test.ts`],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: [...preset.setupFiles, '<rootDir>/test/support/native-parts.ts'],
    transform: {
      [`/node_modules/(${LIBRARIES})/.*\\.[jt]sx?$`]: ['<rootDir>/test/support/compile-library.js', { platform: preset.haste.defaultPlatform }],
      ...preset.transform,
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map(pattern => pattern.replace('(?!(', `(?!(${LIBRARIES}|`)),
  };
}

module.exports = {
  // The first test compiles the whole app.
  testTimeout: 180_000,
  // What draws nothing is the same on both systems, and runs once.
  projects: [project(getIOSPreset(), 'app'), project(getAndroidPreset(), '*')],
};

const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

const CODE = '\\.[jt]sx?$';
/** Packages that ship only modules or TypeScript, besides those that the preset knows. */
const UNCOMPILED = ['uniwind', 'uuid', '@formatjs', '@shopify/flash-list'];

function project({ watchPlugins: _, ...preset }, files) {
  const [babel, options] = preset.transform[CODE];
  return {
    ...preset,
    testMatch: [`<rootDir>/test/${files}.test.ts`],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: [...preset.setupFiles, '<rootDir>/test/support/native-parts.ts'],
    // There is no UI thread here, and compiling Reanimated's worklets for one is slow.
    transform: { ...preset.transform, [CODE]: [babel, { ...options, presets: [['babel-preset-expo', { worklets: false, reanimated: false }]] }] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map(pattern => pattern.replace('(?!(', `(?!(${UNCOMPILED.join('|')}|`)),
  };
}

module.exports = {
  // The first test compiles the whole app.
  testTimeout: 180_000,
  // What draws nothing is the same on both systems, and runs once.
  projects: [project(getIOSPreset(), 'app'), project(getAndroidPreset(), '*')],
};

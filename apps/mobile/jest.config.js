import expoPreset from 'jest-expo/jest-preset.js';

// The plural polyfill has only ES modules and the icon font is an asset, so both need a transform.
const transformIgnorePatterns = expoPreset.transformIgnorePatterns.map((pattern) =>
  pattern.replace('(?!(', '(?!(@formatjs|@mdi|'),
);

function defineProject(platform, otherPlatform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: [`\\.${otherPlatform}\\.test\\.`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/test/support/setUpRendering.ts',
      '<rootDir>/test/support/setUpDevice.ts',
    ],
    transformIgnorePatterns,
    clearMocks: true,
  };
}

export default {
  projects: [defineProject('ios', 'android'), defineProject('android', 'ios')],
  // The first render also compiles React Native's lazily loaded modules.
  testTimeout: 120_000,
};

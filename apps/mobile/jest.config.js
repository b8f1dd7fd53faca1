import expoPreset from 'jest-expo/jest-preset.js';

// The plural polyfill is published as ES modules only, so it joins the preset's transformed packages.
const transformIgnorePatterns = expoPreset.transformIgnorePatterns.map((pattern) =>
  pattern.replace('(?!(', '(?!(@formatjs|'),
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

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
    setupFiles: ['react-native-gesture-handler/jestSetup', './test/setup.js'],
    setupFilesAfterEnv: ['./test/setupTestingLibrary.js'],
    transformIgnorePatterns: [
      '/node_modules/(?!@?react-native|@?expo|@react-navigation|standard-navigation|nanoid)',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  globalSetup: './test/globalSetup.ts',
  globalTeardown: './test/globalTeardown.ts',
  projects: [
    createProject('ios', ['**/*.test.{ts,tsx}']),
    // Screens and device services differ by platform. The other modules need only one run.
    createProject('android', ['**/*.test.tsx', '**/services/**/*.test.ts']),
  ],
};

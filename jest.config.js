const { transformIgnorePatterns } = require('jest-expo/jest-preset');

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
    testMatch: ['**/*.test.js'],
    testEnvironment: '<rootDir>/test/environment.js',
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
    // Adds stemmer, which is published only as an ES module, to the packages that Babel transforms.
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(stemmer|'),
    ),
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@(dev|test)/(.*)$': '<rootDir>/$1/$2',
      '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      '^react-native-gesture-handler$': '<rootDir>/node_modules/react-native-gesture-handler/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // With a cold cache, the first rendered test also pays for transforming React Native.
  testTimeout: 180_000,
  // The default leaves one core idle, which halves the speed of a two-core machine.
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1500MB',
};

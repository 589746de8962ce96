const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'lucide-react-native',
  '@gorhom',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/dev/testing/jestSetup.js'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@dev/(.*)$': '<rootDir>/dev/$1' },
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`],
  };
}

module.exports = {
  // The default leaves one core free, which on two cores doubles the time.
  maxWorkers: '100%',
  projects: [
    createProject('ios', ['<rootDir>/{src,dev}/**/*.test.tsx']),
    createProject('android', ['<rootDir>/src/navigation/smoke.test.tsx']),
  ],
};

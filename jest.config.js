const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.phone.test.{ts,tsx}'],
  roots: ['<rootDir>/src', '<rootDir>/modules', '<rootDir>/test/phone'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@assets/(.*)$': '<rootDir>/assets/$1',
    '^@modules/(.*)$': '<rootDir>/modules/$1',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup/nativeModules.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  // These packages ship untranspiled sources or only ES modules.
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@?expo|@shopify|standard-navigation|p-limit|p-timeout|yocto-queue|mrz|image-meta|@noble))',
  ],
});

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 300_000 };

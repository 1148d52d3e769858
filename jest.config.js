const ESM_PACKAGES =
  'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@gorhom|@shopify|@formatjs|@bacons|fast-check|pure-rand';

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch,
    resolver: 'react-native-reanimated/jest/resolver.js',
    transform: {
      // As in Metro, the React Compiler runs on the app's source only.
      '^(?!.*node_modules).*/src/.*(?<!\\.test)\\.tsx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true } },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${ESM_PACKAGES}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    createProject('ios', ['**/*.test.ts', '**/*.test.tsx']),
    createProject('android', ['**/*.test.tsx']),
  ],
};

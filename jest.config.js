const esModulePackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  '@reduxjs',
  'nativewind',
  'react-redux',
  'immer',
  'uuid',
  'crypto-es',
];

const transformIgnorePatterns = [
  `node_modules/(?!(${esModulePackages.join('|')})/)`,
];

// Metro implements `import()` itself. Jest needs it compiled to `require`.
const transform = {
  '\\.(m?js|tsx?)$': ['babel-jest', { plugins: ['dynamic-import-node'] }],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,test}/**/*.test.ts'],
      transform,
      transformIgnorePatterns,
    },
    {
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
      setupFiles: ['<rootDir>/test/setupLibraryMocks.js'],
      setupFilesAfterEnv: ['<rootDir>/test/setupScreenTests.js'],
      transform,
      transformIgnorePatterns,
    },
  ],
};

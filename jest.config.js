const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify',
  'lucide-react-native',
  'd3-',
  'internmap',
  'react-error-boundary',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver.js',
  testEnvironment: '@shopify/react-native-skia/jestEnv.js',
  testMatch: ['**/*.test.{ts,tsx}'],
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/__tests__'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/react-native-skia/jestSetup.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.js'],
  transform: {
    '\\.mjs$': 'babel-jest',
    '\\.ttf$':
      require.resolve('@react-native/jest-preset/jest/assetFileTransformer.js'),
  },
  transformIgnorePatterns: [
    `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
  ],
  // A screen test's first render transforms the whole app when Jest's cache is cold.
  testTimeout: 120_000,
  // A worker keeps the modules of finished suites; replacing it bounds the memory of a full run.
  workerIdleMemoryLimit: '1GB',
};

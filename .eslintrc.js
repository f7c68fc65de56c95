const NATIVE_ONLY_LIBRARIES = [
  '@notifee/react-native',
  '@react-native-clipboard/clipboard',
  'react-native-haptic-feedback',
  'react-native-keychain',
  'react-native-share',
];
const GLOBALS_MISSING_IN_HERMES = [
  'Buffer',
  'TextDecoder',
  'crypto',
  'structuredClone',
];
const BROWSER_GLOBALS = ['document', 'localStorage', 'window'];

const devImports = {
  group: ['**/dev/**'],
  message: 'The release must not import dev/.',
};
const lucideIndex = {
  name: 'lucide-react-native',
  message:
    'Import lucide-react-native/icons/<name>: the index adds 2.3 MB of bytecode.',
  allowTypeImports: true,
};
const nativeOnlyImports = NATIVE_ONLY_LIBRARIES.map(name => ({
  name,
  message: 'Use useServices(); only src/services/native/ imports this library.',
}));

module.exports = {
  root: true,
  extends: ['@react-native', 'prettier'],
  rules: {'react/react-in-jsx-scope': 'off'},
  ignorePatterns: [
    '/android/',
    '/ios/',
    '/server/',
    '/build/',
    '/src/api/schema.ts',
  ],
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {
      files: ['App.tsx', 'src/**'],
      rules: {
        'no-restricted-globals': [
          'error',
          ...GLOBALS_MISSING_IN_HERMES,
          ...BROWSER_GLOBALS,
        ],
        'react-native/no-color-literals': 'error',
        'react-native/no-unused-styles': 'error',
        '@typescript-eslint/no-restricted-imports': [
          'error',
          {paths: [lucideIndex, ...nativeOnlyImports], patterns: [devImports]},
        ],
      },
    },
    {
      files: ['src/services/native/**'],
      rules: {
        '@typescript-eslint/no-restricted-imports': [
          'error',
          {patterns: [devImports]},
        ],
      },
    },
    {files: ['__tests__/**', 'dev/testing/**'], env: {jest: true}},
  ],
};

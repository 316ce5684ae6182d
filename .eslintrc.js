const DEVICE_LIBRARIES = {
  group: [
    '@bam.tech/react-native-image-resizer',
    '@dr.pogodin/react-native-fs',
    '@react-native-async-storage/async-storage',
    '@react-native-community/datetimepicker',
    '@react-native-documents/picker',
    'react-native-image-picker',
    'react-native-permissions',
    'react-native-share',
    'react-native-zip-archive',
    '**/services/native',
  ],
  message: 'Only src/services/native/ imports a device library. Use the services object.',
};

const DEVELOPMENT_CODE = {
  group: ['**/dev/**', '**/test/**', '**/e2e/**', '**/bench/**', 'react-native-web', 'react-dom'],
  message: 'src/ must not import development code.',
};

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const LOCALE_MESSAGE = 'Hermes allocates a native Intl object on every call.';

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  ignorePatterns: ['/build/', '/coverage/', '!.*.js', '!/.ci/'],
  env: { es2022: true },
  rules: {
    'no-shadow': 'error',
    'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    'prefer-const': 'error',
    'react-native/no-color-literals': 'error',
    'react-native/no-unused-styles': 'error',
  },
  overrides: [
    {
      files: ['src/**/*.js'],
      excludedFiles: ['*.test.js'],
      rules: {
        'no-console': 'error',
        'no-restricted-imports': ['error', { patterns: [DEVICE_LIBRARIES, DEVELOPMENT_CODE] }],
        'no-restricted-globals': [
          'error',
          { name: 'structuredClone', message: HERMES_MESSAGE },
          { name: 'TextDecoder', message: HERMES_MESSAGE },
        ],
        'no-restricted-properties': [
          'error',
          { property: 'toSorted', message: HERMES_MESSAGE },
          { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
          { object: 'Intl', property: 'PluralRules', message: HERMES_MESSAGE },
          { object: 'Intl', property: 'RelativeTimeFormat', message: HERMES_MESSAGE },
          { object: 'Intl', property: 'Segmenter', message: HERMES_MESSAGE },
          { property: 'localeCompare', message: LOCALE_MESSAGE },
          { property: 'toLocaleString', message: LOCALE_MESSAGE },
        ],
      },
    },
    {
      files: ['src/services/native/**/*.js'],
      excludedFiles: ['*.test.js'],
      rules: { 'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_CODE] }] },
    },
    { files: ['dev/**/*.js', 'e2e/**/*.js', 'bench/**/*.js'], env: { browser: true, node: true } },
    { files: ['test/**/*.js', '*.test.js'], env: { jest: true, node: true } },
  ],
};

const reactNativeConfig = require('@react-native/eslint-config/flat');

module.exports = [
  {
    ignores: [
      'android',
      'ios',
      'server',
      'test-results',
      'src/api/generated.ts',
    ],
  },
  ...reactNativeConfig,
  {
    files: ['src/screens/**', 'src/components/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            'axios',
            '@react-native-async-storage/*',
            '**/repositories/*',
          ],
        },
      ],
    },
  },
];

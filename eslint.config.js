const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

module.exports = defineConfig([
  globalIgnores([
    'server/',
    'dist/',
    '**/.expo/',
    'playwright-report/',
    '**/expo-env.d.ts',
    'src/api/schema.d.ts',
  ]),
  expoConfig,
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['src/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ group: ['**/dev/**', '@tests/*'], message: 'src/ must not import dev or test code.' }],
        },
      ],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass a service in from the entry instead.' },
      ],
    },
  },
]);

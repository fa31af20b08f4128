const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const globals = require('globals');

const TEST_FILES = ['**/*.test.js'];
const UI_DIRECTORIES = ['./src/screens', './src/components', './src/navigation', './src/hooks', './src/text'];

/** Modules that `import-pdf` runs in Node. */
const PORTABLE_FILES = ['src/{domain,extraction,store}/**', 'src/services/pdfText/**', 'src/services/{api,storage}.js'];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'server/', 'src/generated/']),
  expoConfig,
  { rules: { eqeqeq: 'error', 'no-nested-ternary': 'error', 'prefer-const': 'error' } },
  {
    files: ['*.config.js', 'babel/**', 'dev/**', 'e2e/**', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  {
    files: [...TEST_FILES, 'dev/testing/**'],
    extends: [jestPlugin.configs['flat/recommended']],
  },
  {
    files: ['index.js', 'App.js', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: ['./src', './index.js', './App.js'],
              from: './dev',
              message: 'The release must build without dev/.',
            },
            {
              target: ['./src/domain', './src/extraction'],
              from: ['./src/store', './src/services', ...UI_DIRECTORIES],
              message: 'domain/ and extraction/ are pure.',
            },
            { target: './src/store', from: UI_DIRECTORIES, message: 'Screens import the store, never the reverse.' },
            {
              target: ['./src/store', './App.js', ...UI_DIRECTORIES],
              from: './src/services',
              message: 'Only an entry point creates services.',
            },
          ],
        },
      ],
    },
  },
  {
    files: PORTABLE_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo)', message: 'This module also runs in Node.' }] },
      ],
    },
  },
]);

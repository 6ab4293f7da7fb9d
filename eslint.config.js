const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const APP_TEST_FILES = ['app/**/*.test.js', 'app/test/**'];

/** Forbids imports from dev/, server/ and the named layers of app/src in shipped app code. */
function restrictImports(files, layers = []) {
  const directories = ['dev', 'server', 'test', ...layers];
  const pattern = {
    regex: `^(\\.\\./)+(${directories.join('|')})/`,
    message: `This layer must not import from: ${directories.join(', ')}.`,
  };
  return {
    files,
    ignores: APP_TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [pattern] }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['server/', '**/dist/', '**/.expo/', '**/output/', '**/*.d.ts']),
  expoConfig,
  {
    languageOptions: { globals: globals.node },
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  { files: APP_TEST_FILES, languageOptions: { globals: globals.jest } },
  restrictImports(['app/**']),
  restrictImports(['app/src/components/**', 'app/src/hooks/**'], ['screens']),
  restrictImports(['app/src/services/**', 'app/src/store/**'], ['screens', 'components', 'hooks']),
  restrictImports(
    ['app/src/utils/**', 'app/src/constants/**'],
    ['screens', 'components', 'hooks', 'services', 'store'],
  ),
]);

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

/** Forbids `files`, tests aside, to import from `directories` (relative to the root) or `packages`. */
function restrictImports(files, directories, packages = []) {
  const patterns = [{ regex: `^(@/|(\\.\\./)+)(${directories.join('|')})(/|$)` }, ...packages];
  return { files, ignores: TEST_FILES, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '.cache/', 'server/', 'ios/', 'android/', 'types/api.ts'] },
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      eqeqeq: 'error',
      'no-console': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // tsc checks these, and faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  restrictImports(['index.tsx', 'app/**', 'modules/**'], ['dev', 'test', 'workstation']),
  restrictImports(['workstation/**'], ['dev', 'test', 'app/routes', 'app/features']),
  restrictImports(['types/**'], ['dev', 'test', 'workstation', 'app', 'utils']),
  restrictImports(
    ['utils/**'],
    ['dev', 'test', 'workstation', 'app'],
    [{ regex: '^(react|expo|node:)', message: 'utils/ is pure TypeScript without React or I/O.' }],
  ),
  { files: ['dev/**/*.ts', 'dev/**/*.tsx', 'test/**/support/*.ts'], rules: { 'no-console': 'off' } },
  {
    files: [...TEST_FILES, 'test/**/*.ts', 'test/**/*.tsx'],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  // The scene's elements are React Three Fiber's, not the DOM's.
  { files: ['app/components/scene/**'], rules: { 'react/no-unknown-property': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
]);

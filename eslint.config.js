const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** What a folder of `src` must not import. See docs/architecture.md. */
function forbid(files, folders) {
  const group = folders.map((folder) => `@/${folder}/*`);
  return {
    files,
    ignores: ['**/__tests__/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group }] }] },
  };
}

const VIEWS = ['components', 'screens', 'navigation'];

module.exports = defineConfig([
  expoConfig,
  { ignores: ['dist', 'release', '.cache', '.expo', 'test-results', 'playwright-report'] },
  { files: ['*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['{src,scripts}/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  forbid(['src/{components,screens,navigation}/**'], ['db', 'services']),
  forbid(['src/hooks/**'], VIEWS),
  forbid(['src/services/**'], [...VIEWS, 'hooks', 'db']),
  forbid(['src/{stores,db}/**'], [...VIEWS, 'hooks', 'services']),
  forbid(
    ['src/{liturgy,types,constants,i18n}/**'],
    [...VIEWS, 'hooks', 'services', 'stores', 'db'],
  ),
]);

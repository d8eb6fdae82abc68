import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import tseslint from 'typescript-eslint';

const REACT_FILES = ['{app,dev/app,backoffice}/**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.{test,spec}.{ts,tsx}', '**/test/**'];
const UNTYPED_FILES = [...TEST_FILES, '**/*.{js,cjs,mjs}', '*.config.ts'];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.data', 'test-results', 'server/src/db/tables.ts']),
  {
    files: REACT_FILES,
    extends: [expoConfig],
    // TypeScript checks imports already, and these rules parse every imported package again.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  js.configs.recommended,
  tseslint.configs.strictTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 350],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    files: ['{core,server,app,backoffice}/src/**'],
    ignores: ['server/src/entry/**', ...TEST_FILES],
    rules: {
      'no-console': 'error',
      'no-restricted-properties': [
        'error',
        { object: 'process', property: 'env', message: 'Only entry points read the environment.' },
      ],
    },
  },
  {
    files: ['{core,app}/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[property.name=/^(toSorted|formatToParts|toLocale(Lower|Upper)Case)$/]',
          message: 'Hermes does not implement this on every platform.',
        },
      ],
    },
  },
  { files: UNTYPED_FILES, extends: [tseslint.configs.disableTypeChecked] },
  {
    // Metro, Babel and Jest load their configuration as CommonJS.
    files: ['{app,dev/app}/*.js', '**/*.cjs'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);

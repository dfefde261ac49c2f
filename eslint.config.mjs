import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const tests = ['**/*.test.*', '**/testing/**', 'test/**', 'e2e/**', 'server/test/**'];

/** Bars the given folders from importing any path that matches one of the patterns. */
const boundary = (folders, patterns, message) => ({
  files: folders.map((folder) => `src/${folder}/**`),
  ignores: tests,
  rules: {
    'no-restricted-imports': ['error', { patterns: [{ regex: patterns.join('|'), message }] }],
    'no-restricted-syntax': ['error', { selector: 'ImportExpression', message }],
  },
});

const ownerOnly = ['/owner/', '/app/', '/history', '/platform/(picker|ads|inbox|storage|billing)'];

export default defineConfig(
  globalIgnores(['**/dist/', '.cache/', 'test-results/', 'server/data/', 'ios/', 'android/']),
  js.configs.recommended,
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [tseslint.configs.strictTypeChecked, reactHooks.configs.flat.recommended],
    languageOptions: {
      parserOptions: {
        project: [
          'tsconfig.json',
          'tsconfig.web.json',
          'tsconfig.tools.json',
          'server/tsconfig.json',
        ],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
    },
  },
  {
    files: tests.map((pattern) => [pattern, '**/*.{ts,tsx,mts}']),
    extends: [tseslint.configs.disableTypeChecked],
    rules: {
      // Jest's mock factories must require, and Playwright's fixtures call a function named `use`.
      '@typescript-eslint/no-require-imports': 'off',
      'react-hooks/rules-of-hooks': 'off',
    },
  },
  boundary(
    ['domain', 'formats'],
    ['^(?!\\.|zod/)', '/(app|state|platform|owner|guest|gallery|ui|i18n)(/|$)'],
    'Rules are pure: no React, no I/O, no other layer.',
  ),
  boundary(
    ['guest'],
    [...ownerOnly, '^jotai', '/state/(?!guest$)', '/domain/session'],
    'A guest screen gets the guest view and its commands from state/guest, and nothing else.',
  ),
  boundary(
    ['gallery', 'ui'],
    [...ownerOnly, '^jotai', '/state/', '/guest/', '/domain/(?!(item|order)$)'],
    'These components take props and know nothing of sessions.',
  ),
);

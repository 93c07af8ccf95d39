import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

import { hermesRules } from './config/eslint/hermesRules.mjs';
import { importBoundaries } from './config/eslint/importBoundaries.mjs';

const TEST_FILES = ['**/*.test.*', 'test/**'];

export default defineConfig(
  globalIgnores(['android', 'ios', 'build', 'coverage', 'vendor']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      // The globals differ by runtime, and tsc knows those of each directory.
      'no-undef': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['*.config.js', 'config/**/*.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{src,dev,scripts}/**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeCheckedOnly, reactHooks.configs.flat.recommended],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      // An async method without await implements a promise interface and turns throws into rejections.
      '@typescript-eslint/require-await': 'off',
    },
  },
  { files: ['src/**', 'index.js'], ignores: TEST_FILES, rules: hermesRules },
  importBoundaries.map((boundary) => ({ ...boundary, ignores: TEST_FILES })),
);

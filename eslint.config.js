import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import importSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import ts from 'typescript-eslint';

import { words } from './dev/lint/words.js';

const TESTS = ['test/**', '**/*.test.{ts,tsx}'];

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/storybook-static',
    '**/.cache',
    '.dev-data',
    'test-results',
    'App/android',
    'App/ios',
  ]),
  js.configs.recommended,
  ts.configs.recommended,
  {
    plugins: { 'import-sort': importSort },
    rules: {
      eqeqeq: 'error',
      'import-sort/exports': 'error',
      'import-sort/imports': [
        'error',
        {
          groups: [
            ['^\\u0000'],
            ['^node:'],
            ['^react$', '^react-native$', '^@?\\w'],
            ['^@stowshot/'],
            ['^@app/'],
            ['^\\.'],
          ],
        },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TESTS, '**/*.config.ts'],
    extends: [ts.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['App/**/*.{ts,tsx}', 'dev/**/*.tsx'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': [
        'error',
        { additionalHooks: '^useWorded$' },
      ],
    },
  },
  {
    files: ['App/app/**/*.{ts,tsx}'],
    ignores: [
      'App/app/components/Image/Image.tsx',
      'App/app/components/Modal/Modal.tsx',
      'App/app/language/hooks.tsx',
    ],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Image', 'ImageBackground'],
          message:
            'Use @app/components/Image. On Android this one drops the headers that sign a photo in.',
        },
        {
          name: 'react-native',
          importNames: ['Modal'],
          message:
            'Use @app/components/Modal. On iOS this one never shows if another is up or leaving.',
        },
        {
          name: 'react',
          importNames: ['memo'],
          message:
            'Use @app/language. This one would keep the words of the last language.',
        },
      ],
    },
  },
  words,
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);

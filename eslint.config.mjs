import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** A folder imports from its own step or a later one. */
const STEPS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['store', 'theme', 'i18n'],
  ['services'],
  ['db', 'device'],
  ['search', 'document', 'model'],
];

const NO_REACT = {
  regex: '^(react|react-.*|expo|expo-.*|@expo/.*|@react-.*)$',
  message: 'This code also runs in the editor page and in Node, without React or Expo.',
};

const earlierSteps = (step) => ({
  regex: `^(\\.\\./)+(src/)?(${STEPS.slice(0, step).flat().join('|')})(?!/routes$)(/|$)`,
  message: 'Imports point one way: see "Import rule" in docs/architecture.md.',
});

const ROUTE_TYPES_ONLY = { regex: '/navigation/routes$', allowTypeImports: true };

const restrictImports = (files, patterns) => ({
  files,
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
});

const lastStep = STEPS.length - 1;
const importRule = [
  ...STEPS.slice(1).map((folders, index) =>
    restrictImports(
      folders.map((folder) => `src/${folder}/**`),
      [earlierSteps(index + 1), ROUTE_TYPES_ONLY, ...(index + 1 === lastStep ? [NO_REACT] : [])],
    ),
  ),
  restrictImports(['editor-page/**'], [earlierSteps(lastStep), NO_REACT]),
];

const message = 'Hermes, the JavaScript engine on phones, lacks this.';
const hermesGaps = {
  files: ['src/**', 'App.tsx', 'index.ts'],
  ignores: ['**/*.web.*', '**/*.worker.ts'],
  rules: {
    'no-restricted-globals': [
      'error',
      ...['crypto', 'document', 'window', 'localStorage', 'Buffer', 'DOMParser'].map((name) => ({
        name,
        message,
      })),
    ],
    'no-restricted-properties': [
      'error',
      { property: 'toSorted', message },
      { object: 'Object', property: 'groupBy', message },
      { object: 'Map', property: 'groupBy', message },
      { object: 'Array', property: 'fromAsync', message },
      ...['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames'].map((property) => ({
        object: 'Intl',
        property,
        message,
      })),
    ],
  },
};

export default defineConfig(
  globalIgnores(['dist', '.cache', '.expo', 'public', 'src/generated', 'android', 'ios', 'test-results']),
  js.configs.recommended,
  typescript.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  {
    settings: { react: { version: 'detect' } },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: 'error',
      'react/prop-types': 'off',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  { files: ['src/**', 'App.tsx', '__tests__/**'], ...reactHooks.configs['recommended-latest'] },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['__tests__/**', '__mocks__/**', 'e2e/**'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['**/*.js', '**/*.mjs'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  importRule,
  hermesGaps,
);

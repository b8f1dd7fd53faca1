import javascript from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import { noLiteralTextRule } from './dev/noLiteralTextRule.js';

const UNTYPED_FILES = [
  '**/*.{js,cjs}',
  '**/*.test.{ts,tsx}',
  '**/test/**',
  'bench/**',
  '*.config.ts',
];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.cache/', 'test-results/']),
  javascript.configs.recommended,
  typescript.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: UNTYPED_FILES,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    // Fastify plugins, hooks and handlers signal completion by returning a promise.
    rules: { '@typescript-eslint/require-await': 'off' },
  },
  {
    files: ['apps/{mobile,console}/src/**/*.{ts,tsx}', 'dev/phone/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
    rules: { 'no-console': 'error' },
  },
  {
    files: [
      'apps/console/src/**/*.{ts,tsx}',
      'apps/mobile/src/**/*.tsx',
      'apps/mobile/src/{components,hooks,navigation,screens}/**/*.ts',
    ],
    ignores: UNTYPED_FILES,
    plugins: { tallywalk: { rules: { 'no-literal-text': noLiteralTextRule } } },
    rules: { 'tallywalk/no-literal-text': 'error' },
  },
  { files: ['**/*.{js,cjs}'], languageOptions: { globals: globals.node } },
);

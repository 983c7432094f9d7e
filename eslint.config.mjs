import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import { hermesRules } from './scripts/eslintHermesRules.mjs';
import { importRules } from './scripts/eslintImportRules.mjs';

const testFiles = ['**/*.test.{ts,tsx}', 'e2e/**/*.ts'];

export default defineConfig(
  globalIgnores(['android', 'ios', 'server', 'build', 'src/api/generated*']),
  js.configs.recommended,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['App.tsx', '{src,dev}/**/*.{ts,tsx}'],
    ignores: testFiles,
    extends: [reactHooks.configs.flat.recommended],
    languageOptions: {
      parserOptions: {
        projectService: true,
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-require-imports': [
        'error',
        { allow: ['\\.webp$'] },
      ],
    },
  },
  {
    files: testFiles,
    // A jest.mock factory cannot use an import.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  importRules,
  hermesRules,
);

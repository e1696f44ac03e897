import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/generated', 'server', 'e2e/test-results']),
  eslint.configs.recommended,
  typescriptEslint.configs.recommended,
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['**/metro.config.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['apps/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['apps/mobile/src/**', 'apps/mobile/index.tsx'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '(^|/|@)(dev|test)/', message: 'Production code must not import dev/ or test/.' },
            {
              regex: '^(lodash|date-fns)$',
              message: 'Import one function, or the bundle gains the whole library.',
            },
          ],
        },
      ],
    },
  },
);

import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier';
import security from 'eslint-plugin-security';
import { defineConfig, globalIgnores } from 'eslint/config';

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/.cache', '.data', 'apps/mobile/{android,ios}']),
  expo,
  security.configs.recommended,
  prettier,
  {
    rules: {
      // The compiler checks imports and index types, and far faster.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'security/detect-object-injection': 'off',
      // No path in this project comes from a request.
      'security/detect-non-literal-fs-filename': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['apps/mobile/src/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**', 'apps/mobile/src/shared/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^#[0-9a-f]{3,8}$/i]', message: 'Use a colour token.' },
      ],
    },
  },
  {
    files: ['e2e/**', 'bench/**', '**/__tests__/**'],
    rules: { 'security/detect-non-literal-regexp': 'off' },
  },
]);

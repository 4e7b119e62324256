import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier';
import security from 'eslint-plugin-security';
import { defineConfig, globalIgnores } from 'eslint/config';

// Node and Chromium have these, so no test would notice. React Native 0.86's Hermes does not.
const NOT_IN_HERMES = {
  globals: ['Intl', 'Iterator', 'FinalizationRegistry', 'WebAssembly', 'Buffer', 'crypto'],
  properties: [
    { property: 'toSorted' },
    { object: 'Object', property: 'groupBy' },
    { object: 'Map', property: 'groupBy' },
    { object: 'Array', property: 'fromAsync' },
  ],
  syntax: [
    'Literal[regex.flags=/v/]',
    // Iterator helpers, as in map.values().filter(…).
    'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
    'MemberExpression[object.callee.property.name="matchAll"]',
  ],
};
const message = 'Hermes lacks this, so it would fail on a phone.';
const hermesSyntax = NOT_IN_HERMES.syntax.map((selector) => ({ selector, message }));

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
    files: ['{apps/mobile,packages/core}/src/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...NOT_IN_HERMES.globals.map((name) => ({ name, message })),
      ],
      'no-restricted-properties': [
        'error',
        ...NOT_IN_HERMES.properties.map((property) => ({ ...property, message })),
      ],
      'no-restricted-syntax': ['error', ...hermesSyntax],
    },
  },
  {
    files: ['apps/mobile/src/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**', 'apps/mobile/src/shared/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...hermesSyntax,
        { selector: 'Literal[value=/^#[0-9a-f]{3,8}$/i]', message: 'Use a colour token.' },
      ],
    },
  },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**', 'packages/core/src/money/**'],
    rules: {
      'no-restricted-imports': ['error', { name: 'big.js', message: "Take it from core's money." }],
    },
  },
  {
    files: ['e2e/**', 'bench/**', '**/__tests__/**'],
    rules: { 'security/detect-non-literal-regexp': 'off' },
  },
]);

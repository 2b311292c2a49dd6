import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';
import { oneWayImports } from './scripts/floors.js';
import { hermesBuiltIns } from './scripts/hermes.js';

const tests = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.cache', '.data', 'frontend/{ios,android}']),
  { files: ['frontend/**'], extends: [expo] },
  {
    files: ['**/*.{ts,tsx,js,mjs}'],
    ignores: ['frontend/**'],
    extends: [typescript.configs.strict],
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error', eqeqeq: 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['{backend,protocol}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'date-fns',
          message: 'Import date-fns/<name>. The index loads 300 files at start-up.',
        },
      ],
    },
  },
  { ...oneWayImports, ignores: tests },
  { ...hermesBuiltIns, ignores: tests },
  {
    files: ['frontend/**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'react-native', importNames: ['Alert'], message: 'Use a themed window.' },
      ],
    },
  },
);

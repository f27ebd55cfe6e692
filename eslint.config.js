import { readdirSync, readFileSync } from 'node:fs';
import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import importPlugin from 'eslint-plugin-import';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.{test,spec}.{ts,tsx}', '**/testing.ts', '**/{testing,test}/**', 'e2e/**'];

// server/features.ts is the one place that states the order of the features.
const owning = /const owning = \[(.*?)\];/s
  .exec(readFileSync(new URL('server/features.ts', import.meta.url), 'utf8'))[1]
  .replace(/\(.*?\)/gs, '')
  .match(/\w+/g);
const serverFolders = readdirSync(new URL('server', import.meta.url), { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map(({ name }) => name);
const spanning = serverFolders.filter(
  (name) => ![...owning, 'commands', 'demo', 'node_modules', 'testing'].includes(name),
);

function mayImportOnly(name, allowed) {
  return {
    target: `./server/${name}`,
    from: './server',
    except: [name, 'node_modules', ...allowed],
    message: `${name} may import only: ${allowed.join(', ') || 'the contract'}.`,
  };
}

const zones = [
  { target: './contract', from: ['./server', './mobile'], message: 'The contract imports neither side.' },
  { target: './mobile', from: './server', message: 'The app knows the server only through the contract.' },
  { target: './server', from: './mobile', message: 'The server knows the app only through the contract.' },
  {
    target: ['./server/*.ts', './server/commands/!(demo).ts'],
    from: './server/demo',
    message: 'Only the demo command loads the demo.',
  },
  ...owning.map((name, position) => mayImportOnly(name, owning.slice(0, position))),
  ...spanning.map((name) => mayImportOnly(name, owning)),
];

export default defineConfig(
  { ignores: ['**/dist/', '**/.expo/', 'mobile/{ios,android}/', 'test-results/', 'vouch-*data/'] },
  {
    files: ['mobile/**'],
    extends: [expo],
    settings: { 'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } } },
  },
  {
    files: ['**/*.{js,mjs}'],
    extends: [js.configs.recommended],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['mobile/**'],
    extends: [js.configs.recommended, typescript.configs.recommended],
    plugins: { import: importPlugin },
    settings: { 'import/resolver': { node: { extensions: ['.ts', '.tsx'] } } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      // tsc checks these for the source, and running checks them for the tests, both far faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}', 'contract/rules/**'],
    ignores: [...TESTS, 'contract/rules/contacts.ts'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: ['date-fns', '@expo/vector-icons'].map((name) => ({
            name,
            message: 'Import the one part, to keep the app small.',
          })),
          patterns: [
            {
              regex: '^zod$|contract/api|^\\.\\./api|(rules|^\\.)/contacts$',
              allowTypeImports: true,
              message: 'Take only types from here, to keep the app small.',
            },
          ],
        },
      ],
    },
  },
  {
    files: TESTS.filter((glob) => glob !== '**/{testing,test}/**').concat('server/**/testing/**'),
    ignores: ['mobile/**'],
    rules: { '@typescript-eslint/no-explicit-any': 'off', 'no-empty-pattern': 'off' },
  },
  {
    files: ['e2e/*.spec.ts'],
    rules: {
      'no-restricted-properties': ['error', { property: 'route', message: 'Use `intercept` from support/network.' }],
    },
  },
);

import js from '@eslint/js';
import prettier from 'eslint-config-prettier/flat';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

// Directories of src/, top row first. Each imports from its own row and the rows below it.
const reactRows = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['context'],
];
const plainRows = [
  ['operations'],
  ['services'],
  ['reels', 'exports', 'watch'],
  ['sessions', 'videos', 'tags', 'settings'],
  ['storage'],
];
const rows = [...reactRows, ...plainRows, ['theme', 'i18n', 'utils']];

const appPatterns = [
  {
    regex: '^\\.{1,2}/(.*/)?(dev|test|e2e|native)/',
    message: 'Only the entry points import dev/, test/ and src/native/.',
  },
  {
    regex: '^lucide-react-native$',
    allowTypeImports: true,
    message: 'The package index bundles every icon. Add the icon to Icon.tsx.',
  },
];

const reactPattern = {
  regex: '^react(-native.*)?$',
  allowTypeImports: true,
  message: 'This directory is plain TypeScript, without React.',
};

function restrictImports(files, patterns) {
  return {
    files,
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
    },
  };
}

function createRowConfig(row, rowIndex) {
  const higherRowPatterns = rows
    .slice(0, rowIndex)
    .flat()
    .map(directory => ({
      regex: `^(\\.\\./)+${directory}(/|$)`,
      allowTypeImports: directory === 'navigation',
      message: `src/${directory} is in a higher row. See docs/architecture.md.`,
    }));
  return restrictImports(
    row.map(directory => `src/${directory}/**`),
    [
      ...appPatterns,
      ...higherRowPatterns,
      ...(plainRows.includes(row) ? [reactPattern] : []),
    ],
  );
}

export default defineConfig(
  globalIgnores(['android/', 'ios/', 'dist/', 'test-results/', 'vendor/']),
  js.configs.recommended,
  {
    files: ['index.js'],
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
  },
  {
    files: ['*.config.js', '.prettierrc.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly' },
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [
      tseslint.configs.recommendedTypeChecked,
      reactHooks.configs.flat.recommended,
    ],
    languageOptions: {
      parserOptions: {
        projectService: true,
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['App.tsx', 'src/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        {
          property: 'toSorted',
          message: 'Hermes has no toSorted. Sort a copy.',
        },
      ],
      'no-restricted-globals': [
        'error',
        'document',
        'window',
        'fetch',
        'XMLHttpRequest',
        'WebSocket',
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXText[value=/[A-Za-z]/], JSXAttribute[name.name=/^(accessibilityLabel|accessibilityHint|aria-label|placeholder|label|title)$/] > Literal',
          message: 'User-facing text belongs in src/i18n.',
        },
      ],
    },
  },
  restrictImports(['App.tsx'], appPatterns),
  rows.map(createRowConfig),
  prettier,
);

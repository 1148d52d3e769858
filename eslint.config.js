const fs = require('node:fs');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', 'test/**', 'e2e/**', 'bench/**'];
const FEATURE_NAMES = fs.readdirSync(`${__dirname}/src/features`);

function allowImports(directory, allowedPaths) {
  return {
    target: `./src/${directory}`,
    from: './src',
    except: [...new Set([directory, ...allowedPaths])],
  };
}

const BASE_LAYERS = ['domain', 'services', 'i18n', 'theme'];
const UI_LAYERS = [...BASE_LAYERS, 'store', 'components', 'navigation/routes.ts'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'server', '**/*.gen.ts', 'test-results']),
  expoConfig,
  prettierConfig,
  {
    languageOptions: { globals: { __dirname: 'readonly' } },
    rules: {
      // The type checker covers these, at a fraction of the cost.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx', '**/*.mts'],
    extends: [typescriptEslint.configs.recommended],
    rules: { '@typescript-eslint/consistent-type-imports': 'error' },
  },
  {
    files: ['index.ts', 'src/**/*.ts', 'src/**/*.tsx'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e'] },
            allowImports('domain', ['services/api/schema.gen.ts']),
            allowImports('services', ['domain', 'theme']),
            allowImports('store', BASE_LAYERS),
            allowImports('components', UI_LAYERS),
            ...FEATURE_NAMES.map((name) => allowImports(`features/${name}`, UI_LAYERS)),
          ],
        },
      ],
      'no-restricted-globals': ['error', '__DEV__', 'document', 'window'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks toSorted; sort a copy.' },
        ...['RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames'].map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes lacks this API.',
        })),
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo*', '@expo/*'] }],
    },
  },
]);

const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier');
const typescript = require('typescript-eslint');

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];
const APP_LAYERS = ['screens', 'components', 'hooks', 'contexts', 'services'];
const OUTSIDE_APP = ['server', 'scripts', 'bench'];
const PHONE_PACKAGES = ['react', 'react-*', 'expo', 'expo-*', '@expo/*'];

/** Stops `folder` importing from `folders` and `packages`. */
const forbid = (folder, folders, packages = []) => ({
  files: [`${folder}/**`],
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            group: [...folders.map((name) => `@/${name}/*`), ...packages],
            message: 'Imports run one way: see docs/architecture.md.',
          },
          { regex: '^\\.\\./', message: 'Reach other folders through the @/ alias.' },
        ],
      },
    ],
  },
});

module.exports = defineConfig(
  globalIgnores(['dist', '.data', '.cache', '.expo', 'android', 'ios', '**/*.generated.*']),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: { '@typescript-eslint/consistent-type-imports': 'error' },
  },
  // tsc checks these, and they parse every imported package again.
  {
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  forbid('screens', OUTSIDE_APP),
  forbid('components', ['screens', ...OUTSIDE_APP]),
  forbid('hooks', ['screens', 'components', ...OUTSIDE_APP]),
  forbid('contexts', ['screens', 'components', ...OUTSIDE_APP]),
  forbid('services', ['screens', 'components', 'hooks', 'contexts', ...OUTSIDE_APP]),
  forbid('server', [...APP_LAYERS, 'pages', 'config', 'scripts', 'bench'], PHONE_PACKAGES),
  forbid('pages', [...APP_LAYERS, 'config', ...OUTSIDE_APP], [...PHONE_PACKAGES, 'node:*']),
  forbid(
    'core',
    [...APP_LAYERS, 'pages', 'config', 'style', ...OUTSIDE_APP],
    [...PHONE_PACKAGES, 'node:*'],
  ),
  {
    files: ['core/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': ['error', 'setTimeout', 'setInterval', 'performance'],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'core/ has no clock: pass the time in.' },
      ],
    },
  },
  prettier,
);

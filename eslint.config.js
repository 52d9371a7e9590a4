const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

// A directory may import only from the rows below its own.
const LAYERS = [
  ['app'],
  ['screens'],
  ['components'],
  ['contexts'],
  ['lang'],
  ['workflows'],
  ['storage'],
  ['rules', 'chip'],
  ['documents'],
];
const PURE_DIRECTORIES = ['lang', 'workflows', 'storage', 'rules', 'chip', 'documents'];

const SOURCE_IMPORT_PATTERNS = [
  { regex: '^@(dev|tests)/|/(dev|tests)/', message: 'Stand-ins come from the dev entry point.' },
  { regex: '^node:', message: 'Hermes has no Node modules.' },
  { regex: '^\\.\\./\\.\\./', message: 'Use the @/ alias to leave a directory.' },
];
const DEVICE_IMPORT_PATTERN = {
  regex: '^(@|\\.\\.)/device/',
  message: 'Only entry points import src/device.',
};
const FRAMEWORK_IMPORT_PATTERN = {
  regex: '^@?(react|expo)',
  message: 'This directory imports no React, React Native or Expo.',
};

function restrictImports(files, patterns) {
  return {
    files: [files],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [...SOURCE_IMPORT_PATTERNS, ...patterns] }],
    },
  };
}

function restrictLayerImports(directory, layerIndex) {
  const forbidden = LAYERS.slice(0, layerIndex + 1)
    .flat()
    .filter((name) => name !== directory);
  return restrictImports(`src/${directory}/**`, [
    DEVICE_IMPORT_PATTERN,
    { regex: `^(@|\\.\\.)/(${forbidden.join('|')})/`, message: 'Imports run down the layers.' },
    ...(PURE_DIRECTORIES.includes(directory) ? [FRAMEWORK_IMPORT_PATTERN] : []),
  ]);
}

module.exports = defineConfig(
  globalIgnores(['build/', 'dev/dist/', 'ios/', 'android/', '**/.expo/', '**/expo-env.d.ts']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    // bench/ has its own dependencies, which `npm ci` does not install.
    ignores: [...TEST_FILES, 'bench/**'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      // react-native-svg deprecates x and y as transforms, and the rule also reports coordinates.
      '@typescript-eslint/no-deprecated': ['error', { allow: ['x', 'y'] }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      // A log line could hold a document number.
      'no-console': 'error',
      // Hermes lacks these, although Jest and the browser have them.
      'no-restricted-globals': ['error', 'Buffer', 'WebAssembly', 'crypto', 'process', '__DEV__'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted' },
        { object: 'Intl', property: 'DisplayNames' },
        { object: 'Intl', property: 'ListFormat' },
        { object: 'Intl', property: 'PluralRules' },
        { object: 'Intl', property: 'RelativeTimeFormat' },
        { object: 'Intl', property: 'Segmenter' },
      ],
    },
  },
  restrictImports('src/*', [DEVICE_IMPORT_PATTERN]),
  restrictImports('src/device/**', []),
  LAYERS.flatMap((row, index) => row.map((directory) => restrictLayerImports(directory, index))),
  { files: ['bench/**'], rules: { 'import/no-unresolved': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  prettierConfig,
);

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const SHIPPED_FILES = ['index.ts', '{app,components,constants,lib}/**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** Node and tsc accept these, so only a phone would crash on them. */
const HERMES_MESSAGE = 'Hermes does not implement this.';
const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Iterator', property: 'from' },
  { object: 'crypto', property: 'randomUUID' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));
const ITERATOR_HELPER_CALL =
  "MemberExpression[object.type='CallExpression'][object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!='Object']";

const NOT_SHIPPED = ['@/dev/*', '@/test/*', '@/scripts/*'];
const ABOVE_LIB = ['@/app/*', '@/components/*'];
const REACT_AND_IO = ['react', 'react-native', 'expo-*', '@/lib/services/*'];

function restrictImports(files, forbiddenModules) {
  const patterns = [
    {
      group: [...NOT_SHIPPED, ...forbiddenModules],
      message: 'Imports point one way; see docs/architecture.md.',
    },
    { group: ['../*'], message: 'Import from another directory through the @/ alias.' },
  ];
  const paths = ['lucide-react-native', '@expo-google-fonts/fraunces'].map((name) => ({
    name,
    message: 'Import by path; the package index adds megabytes to the bundle.',
  }));
  return { files, ignores: TEST_FILES, rules: { 'no-restricted-imports': ['error', { patterns, paths }] } };
}

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'android', 'ios', 'test-results'] },
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket', 'document', 'localStorage'],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-syntax': ['error', { selector: ITERATOR_HELPER_CALL, message: HERMES_MESSAGE }],
    },
  },
  restrictImports(SHIPPED_FILES, []),
  restrictImports(['components/**'], ['@/app/*']),
  restrictImports(['lib/**', 'constants/**'], ABOVE_LIB),
  restrictImports(['lib/data/**'], [...ABOVE_LIB, ...REACT_AND_IO, '@/lib/stats/*']),
  restrictImports(['lib/{stats,format}/**'], [...ABOVE_LIB, ...REACT_AND_IO, '@/lib/data/*']),
  restrictImports(['lib/golf/**'], [...ABOVE_LIB, ...REACT_AND_IO, '@/lib/*']),
]);

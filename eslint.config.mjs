import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const testFiles = ['**/*.test.{ts,tsx}', '**/*.spec.ts', '**/testing/**'];

const nativeLibraries = [
  '@bam.tech/react-native-image-resizer',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'react-native-blob-util',
  'react-native-bootsplash',
  'react-native-config',
  'react-native-device-info',
  'react-native-get-random-values',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-mmkv',
  'react-native-permissions',
];

// A layer imports only the layers that follow it.
const appLayers = ['app', 'presentation', 'hooks', 'store', 'data', 'shared', 'core'];

function forbidWorkspaces(...workspaces) {
  const names = workspaces.join('|');
  return {
    regex: `^(@sivitas/|(\\.\\./)+)(${names})(/|$)|(^@|/)testing/`,
    message: 'Imports point one way: mobile -> contract <- server.',
  };
}

function restrictImports(files, patterns) {
  return { files, ignores: testFiles, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

function getLayerPatterns(layer) {
  const outerLayers = ['testing', ...appLayers.slice(0, appLayers.indexOf(layer))].join('|');
  return [
    forbidWorkspaces('server', 'dev', 'e2e'),
    {
      regex: `^(@|(\\.\\./)+)(${outerLayers})(/|$)`,
      message: `Imports point one way: ${appLayers.join(' -> ')}.`,
    },
  ];
}

const nativeLibraryPattern = {
  group: nativeLibraries,
  message: 'Only data/device imports native libraries. Use DeviceServices.',
};

export default defineConfig(
  globalIgnores([
    '**/.cache/',
    '**/build/',
    'mobile/{android,ios,vendor}/',
    'screenshots/',
    'test-results/',
  ]),
  js.configs.recommended,
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [tseslint.configs.strict],
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'max-lines': ['error', 400],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/no-invalid-void-type': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['mobile/src/**/*.{ts,tsx}', 'dev/preview/**/*.tsx'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['{mobile,contract}/src/**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'location'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes may lack toSorted. Sort a copy.' },
      ],
    },
  },
  {
    files: ['mobile/src/**/*.test.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "CallExpression[callee.name='expect'] > AwaitExpression[argument.callee.property.name=/^findBy/]",
          message:
            'A render can replace the element before the assertion. Use waitFor(() => expect(getBy...)).',
        },
      ],
    },
  },
  restrictImports(['contract/src/**/*.ts'], [forbidWorkspaces('server', 'mobile', 'dev', 'e2e')]),
  restrictImports(['server/src/**/*.ts'], [forbidWorkspaces('mobile', 'dev', 'e2e')]),
  appLayers.map(layer =>
    restrictImports(
      [`mobile/src/${layer}/**/*.{ts,tsx}`],
      [...getLayerPatterns(layer), nativeLibraryPattern],
    ),
  ),
  restrictImports(['mobile/src/data/device/**/*.{ts,tsx}'], getLayerPatterns('data')),
);

import js from '@eslint/js';
import {defineConfig} from 'eslint/config';
import {createTypeScriptImportResolver} from 'eslint-import-resolver-typescript';
import {importX} from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const PHONE_ONLY_PACKAGES = [
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  '@react-native-voice/voice',
  '@sayem314/react-native-keep-awake',
  'react-native-background-actions',
  'react-native-config',
  'react-native-fs',
  'react-native-get-random-values',
  'react-native-image-picker',
  'react-native-localize',
  'react-native-maps',
  'react-native-mmkv',
  'react-native-permissions',
  'react-native-tts',
  'react-native-webview',
];

const APP_PATHS = ['./src', './App.tsx', './index.js'];
const TOOLING_PATHS = ['./dev', './test', './bench'];

const IMPORT_ZONES = [
  {target: './contract', from: [...APP_PATHS, './server', ...TOOLING_PATHS]},
  {target: APP_PATHS, from: ['./server', ...TOOLING_PATHS]},
  {target: './server', from: [...APP_PATHS, ...TOOLING_PATHS]},
  {
    target: ['./src/!(native)/**/*', './App.tsx', ...TOOLING_PATHS],
    from: './src/native',
    message: 'Only index.js imports src/native.',
  },
];

export default defineConfig(
  {
    ignores: [
      'android',
      'ios',
      '**/build',
      '**/dist',
      'coverage',
      'test-results',
      'playwright-report',
    ],
  },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: {'import-x': importX, 'react-hooks': reactHooks},
    settings: {'import-x/resolver-next': [createTypeScriptImportResolver()]},
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': [
        'error',
        {fixStyle: 'inline-type-imports'},
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
      'import-x/no-duplicates': ['error', {'prefer-inline': true}],
      'import-x/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            'internal',
            ['parent', 'sibling', 'index'],
          ],
          pathGroups: [
            {pattern: '@/**', group: 'internal'},
            {pattern: '@evenway/**', group: 'external'},
          ],
          pathGroupsExcludedImportTypes: [],
          alphabetize: {order: 'asc', caseInsensitive: true},
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    ignores: ['**/__tests__/**'],
    rules: {'import-x/no-restricted-paths': ['error', {zones: IMPORT_ZONES}]},
  },
  {
    files: ['App.tsx', '{src,dev}/**/*.{ts,tsx}'],
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    ignores: ['src/native/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        ...PHONE_ONLY_PACKAGES.map(name => ({
          name,
          message:
            'Only an adapter in src/native imports a phone-only library.',
        })),
      ],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: {globals: globals.node},
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  {
    files: ['server/src/panorama/viewer/page/*.js'],
    languageOptions: {globals: globals.browser},
  },
);

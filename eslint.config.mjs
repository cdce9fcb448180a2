import js from '@eslint/js';
import {defineConfig, globalIgnores} from 'eslint/config';
import {createTypeScriptImportResolver} from 'eslint-import-resolver-typescript';
import importX from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**'];

/** Packages with native code. The rest of the app reaches them through `Platform`. */
const NATIVE_MODULES = [
  'expo',
  'expo-*',
  '@maplibre/*',
  '@op-engineering/*',
  '@react-native-community/*',
  'react-native-ble-plx',
  'react-native-blob-util',
  'react-native-compressor',
  'react-native-iap',
  'react-native-nitro-*',
  'react-native-permissions',
  'react-native-video',
  'react-native-vision-camera',
];

const ICON_BARREL = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>: the barrel bundles 2,500 modules.',
};

/** Code in `target` may not import from `from`. */
const IMPORT_ZONES = [
  {target: 'core', from: ['src', 'server', 'dev']},
  {target: 'src', from: ['server', 'dev']},
  {target: 'server', from: ['src', 'dev']},
  {target: 'index.ts', from: ['server', 'dev']},
  {
    target: ['src/app', 'src/database', 'src/features', 'src/i18n', 'src/platform', 'src/ui'],
    from: 'src/native',
  },
  {target: 'dev', from: 'src/native'},
  {target: ['src/ui', 'src/platform', 'src/native', 'src/i18n'], from: ['src/features', 'src/app']},
];

export default defineConfig(
  globalIgnores(['android', 'ios', 'out', 'screenshots', 'test-results', '.data', '**/dist']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    plugins: {'import-x': importX},
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', {fixStyle: 'inline-type-imports'}],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
      'import-x/no-duplicates': ['error', {'prefer-inline': true}],
      'import-x/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: {order: 'asc', caseInsensitive: true},
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'PrivateIdentifier',
          message: 'Use `private`: #fields break MobX under the release Babel transform.',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, '*.config.ts'],
    languageOptions: {parserOptions: {projectService: true}},
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-unsafe-argument': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
      'import-x/no-restricted-paths': ['error', {zones: IMPORT_ZONES}],
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    plugins: {'react-hooks': reactHooks},
    rules: {'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error'},
  },
  {
    files: ['{src,core}/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/native/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [ICON_BARREL],
          patterns: [
            {
              group: NATIVE_MODULES,
              allowTypeImports: true,
              message: 'Only src/native imports native modules.',
            },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        {object: 'Date', property: 'now', message: 'Take the time from the injected Clock.'},
      ],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: {globals: {...globals.node, ...globals.jest}},
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  {files: TEST_FILES, rules: {'@typescript-eslint/no-non-null-assertion': 'off'}},
);

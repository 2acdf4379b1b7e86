import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['test/**', '**/*.test.{ts,tsx}'];
const REACT_CODE = ['app/**/*.{ts,tsx}', 'dev/preview/**/*.{ts,tsx}'];

const workspaces = (...names) => ({
  regex: `^(@dewprint/|(\\.\\./)+)(${names.join('|')})(/|$)`,
  message: 'Imports run one way: app and server use core; only dev and test use anything else.',
});
const deviceLibraries = {
  regex:
    '^(react-native-mmkv|@react-native-community/datetimepicker|expo-(secure-store|file-system|notifications|sharing|network|crypto|image-picker|image-manipulator))',
  message: 'Device libraries are reached through the services that the entry point hands in.',
};
const forbid = (files, patterns, ignores = []) => ({
  files,
  ignores: [...TESTS, ...ignores],
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});
const typed = (files, project) => ({
  files,
  ignores: TESTS,
  extends: [typescript.configs.recommendedTypeCheckedOnly],
  languageOptions: { parserOptions: { project, tsconfigRootDir: import.meta.dirname } },
});

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.data', '**/test-results', 'app/ios', 'app/android']),
  {
    files: REACT_CODE,
    extends: [expo],
    // The compiler already checks what these slow rules would.
    rules: Object.fromEntries(
      [
        'namespace',
        'named',
        'default',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/array-type': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  typed(
    ['{core,server}/src/**/*.ts', 'dev/{server,commands,samples}/**/*.ts'],
    'tsconfig.node.json',
  ),
  typed(
    ['app/index.tsx', 'app/{src,modules}/**/*.{ts,tsx}', 'dev/preview/**/*.{ts,tsx}'],
    'dev/tsconfig.json',
  ),
  forbid(
    ['core/**'],
    [
      workspaces('app', 'server', 'dev', 'test'),
      { regex: '^(node:|react|expo)', message: 'core is pure: no I/O and no platform.' },
    ],
  ),
  forbid(['server/**'], [workspaces('app', 'dev', 'test')]),
  forbid(['app/**'], [workspaces('server', 'dev', 'test')]),
  forbid(
    ['app/src/**'],
    [workspaces('server', 'dev', 'test'), deviceLibraries],
    ['app/src/device/**'],
  ),
  {
    files: ['app/src/**'],
    ignores: [...TESTS, 'app/src/theme/**'],
    rules: {
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colours come from the theme.',
        },
      ],
    },
  },
);

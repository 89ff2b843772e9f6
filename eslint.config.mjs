import { readFileSync } from 'node:fs';
import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import { registeredClassName } from './scripts/native/class-name-rule.js';

const TESTS = ['**/test/**'];

/** Matches a relative import that climbs out to one of these top-level folders. */
const climbsTo = (...folders) => `^(\\.\\./)+(${folders.join('|')})(/|$)`;

const NO_TOOLING = {
  regex: climbsTo('dev', 'test', 'scripts', 'bench'),
  message: 'Nothing that ships imports development or test code.',
};
const NO_OTHER_PART = {
  regex: `${climbsTo('src', 'domain', 'server', 'console')}|^@toeboard/(?!domain(/admin|/words)?$)`,
  message: 'The app, the server and the console share only @toeboard/domain.',
};
const NO_APP = { regex: '^~/', message: NO_OTHER_PART.message };
const NO_REACT_OR_EXPO = {
  regex: '^(?!react-native-uuid$)(@?(react|expo)($|[-/])|@rn-primitives/|nativewind$|zustand$)',
  message: 'This code also runs in Node. Take what it needs from the Device.',
};
const NO_SCREEN_CODE = {
  regex: '^(~/|(\\.\\./)+)((app|components|providers|lib)/|device/(?!types$))',
  message: NO_REACT_OR_EXPO.message,
};
const NO_REAL_DEVICE = {
  regex: '^(~/|(\\.{1,2}/)+)device/(?!types$|viewer-page/)',
  message: 'Only an entry point chooses device services. Use the Device that it hands in.',
};
const NO_ADMIN = {
  regex: '^(@toeboard/domain|\\.{1,2})/admin(/|$)',
  message: 'The console’s contract stays out of the phone’s bundle.',
};
const NO_NODE = { regex: '^node:', message: 'This code also runs on a phone.' };

const restrictImports = (files, ...patterns) => ({
  files,
  rules: {
    'no-restricted-imports': ['error', { patterns: [NO_TOOLING, NO_OTHER_PART, ...patterns] }],
  },
});

const message = 'Hermes, the JavaScript engine on a phone, lacks this.';
const lacks = JSON.parse(
  readFileSync(new URL('scripts/native/hermes-lacks.json', import.meta.url)),
);

export default defineConfig(
  globalIgnores([
    '**/{dist,.expo,.cache,.data}/',
    '{android,ios,test-results}/',
    '**/*.generated.*',
  ]),
  js.configs.recommended,
  { rules: { eqeqeq: ['error', 'smart'] } },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['**/*.{ts,mts,tsx}'], extends: [typescript.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TESTS, '**/*.config.ts'],
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      // `async` with no `await` is how a synchronous library's throw becomes a rejection.
      '@typescript-eslint/require-await': 'off',
      // Services are closures, so their functions are safe to pass around.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: ['**/*.{ts,mts,tsx}'],
    rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  {
    files: ['{src,console/src,dev}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },

  restrictImports(['{server,console}/src/**'], NO_APP),
  restrictImports(['domain/src/**'], NO_APP, NO_NODE, NO_ADMIN, NO_REACT_OR_EXPO),
  restrictImports(['index.ts'], NO_NODE, NO_ADMIN),
  restrictImports(['src/**'], NO_NODE, NO_ADMIN, NO_REAL_DEVICE),
  restrictImports(
    ['src/{services,api,models}/**'],
    NO_NODE,
    NO_ADMIN,
    NO_REACT_OR_EXPO,
    NO_SCREEN_CODE,
  ),
  {
    files: ['{src,domain/src}/**'],
    // This page runs in a WebView.
    ignores: ['src/device/viewer-page/page/**'],
    plugins: { phone: { rules: { 'registered-class-name': registeredClassName } } },
    rules: {
      'phone/registered-class-name': 'error',
      'no-restricted-globals': ['error', ...lacks.globals.map((name) => ({ name, message }))],
      'no-restricted-properties': [
        'error',
        ...[...new Set(Object.values(lacks.methods).flat())].map((property) => ({
          property,
          message,
        })),
        ...Object.entries(lacks.statics).flatMap(([object, properties]) =>
          properties.map((property) => ({ object, property, message })),
        ),
      ],
    },
  },
);

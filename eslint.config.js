import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

const ban = (regex, message) => ({ regex, message });
const imports = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const NODE = ban('^node:', 'This code also runs where there is no Node.');
const SERVER = ban('^@pfra/(server|cli)|\\.\\./(server|cli)/', 'Only core is shared with the server.');
const APP = ban('^@pfra/app|\\.\\./app/', 'Only core is shared with the app.');
const TINYBASE = ban('^tinybase', 'Only state touches TinyBase.');
const CORE = [NODE, SERVER, APP, TINYBASE, ban('^(@?react|@?expo)', 'Core is plain TypeScript.')];

/** The folders of app/src that each one may import. */
const LAYERS = {
  shell: ['features', 'state', 'services', 'ui', 'platform'],
  features: ['state', 'ui', 'platform'],
  state: ['services', 'platform'],
  services: ['platform'],
  ui: ['platform'],
  platform: [],
};

function layer(name, ...extra) {
  const closed = Object.keys(LAYERS).filter((other) => other !== name && !LAYERS[name].includes(other));
  const upward = closed.length
    ? [
        ban(
          `^(\\.\\./)+(${closed.join('|')})/`,
          `${name} may import only: ${['core', ...LAYERS[name]].join(', ')}.`,
        ),
      ]
    : [];
  return imports(
    [`app/src/${name}/**`],
    NODE,
    SERVER,
    ...upward,
    ...(name === 'state' ? [] : [TINYBASE]),
    ...extra,
  );
}

// Feature folders are flat, so a single "../" always leads into another feature.
const OTHER_FEATURE = ban(
  '^\\.\\./(?!\\.\\./)|/features/',
  'A feature never imports another. Move the shared part to ui, state or core.',
);

export default defineConfig(
  { ignores: ['**/dist/', '**/.expo/', 'app/ios/', 'app/android/', '.cache/', 'data/', 'test-results/'] },
  js.configs.recommended,
  { rules: { eqeqeq: 'error' } },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [ts.configs.strict],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  { files: ['app/*.js', 'app/plugins/*.js', 'bench/bare/*.js'], languageOptions: { sourceType: 'commonjs' } },
  { files: ['**/test/**', 'e2e/**'], rules: { '@typescript-eslint/explicit-module-boundary-types': 'off' } },
  {
    files: ['app/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  imports(['core/src/**'], ...CORE),
  imports(
    ['core/src/files/tables/**'],
    ...CORE,
    ban('/(terms|standards|scoring|cells|roster|import|export)\\b', 'Tables know nothing of fitness.'),
  ),
  {
    files: ['core/src/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'Core reads no clock.',
        },
        {
          selector: "MemberExpression[object.name='Date'][property.name='now']",
          message: 'Core reads no clock.',
        },
      ],
    },
  },
  imports(['server/src/**', 'cli/src/**'], APP, TINYBASE),
  Object.keys(LAYERS).map((name) => (name === 'features' ? layer(name, OTHER_FEATURE) : layer(name))),
  {
    ...layer(
      'ui',
      ban('\\.\\./(score|navigation)/|/(terms|standards|records)\\b', 'Controls know nothing of fitness.'),
    ),
    files: ['app/src/ui/controls/**'],
  },
);

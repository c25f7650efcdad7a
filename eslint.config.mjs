import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

const testFiles = ['**/*.test.{ts,tsx}'];

const layersAboveCore = [
  'App',
  'routes',
  'containers',
  'components',
  'hooks',
  'reducers',
];

const networkGlobals = [
  'fetch',
  'XMLHttpRequest',
  'WebSocket',
  'EventSource',
].map(name => ({ name, message: 'The app makes no network calls.' }));

const nativeAdapterRule = {
  regex: '(^|/)device/native(/|$)|^\\./native(/|$)',
  message: 'Only index.ts imports src/device/native.',
};

const toolingRule = {
  regex: '^\\.\\.?/(\\.\\./)*(dev|test|e2e|bench|scripts)(/|$)',
  message: 'App code does not import development or test code.',
};

const routeTypesRule = {
  ...forbidLayers(['routes']),
  allowTypeImports: true,
};

const paletteOnlyRule = {
  regex: '^(\\.\\./)+styles($|/(?!palettes$))',
  message: 'From src/styles, core imports only palettes.',
};

const rulesByLayer = {
  routes: [forbidLayers(['App'])],
  containers: [forbidLayers(['App']), routeTypesRule],
  '{components,hooks}': [forbidLayers(['App', 'containers']), routeTypesRule],
  reducers: [
    forbidLayers(['App', 'routes', 'containers', 'components', 'hooks']),
  ],
  core: [forbidLayers(layersAboveCore), paletteOnlyRule],
  '{styles,i18n}': [forbidLayers([...layersAboveCore, 'core'])],
  '{models,device}': [
    forbidLayers([...layersAboveCore, 'core', 'styles', 'i18n']),
  ],
};

function forbidLayers(layers) {
  return {
    regex: `^(\\.\\./)+(${layers.join('|')})(/|$)`,
    message:
      'Imports point one way: routes → containers → components, hooks → reducers → core → models, device.',
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: testFiles,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores([
    'android/',
    'ios/',
    '**/build/',
    'coverage/',
    'screenshots/',
    '.expo/',
  ]),
  eslint.configs.recommended,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: { eqeqeq: ['error', 'smart'] },
  },
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: { sourceType: 'commonjs', globals: globals.node },
  },
  {
    files: ['**/*.mjs'],
    languageOptions: { globals: globals.nodeBuiltin },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['index.ts', '{src,modules}/**'],
    ignores: testFiles,
    rules: {
      'no-restricted-globals': [
        'error',
        { globals: networkGlobals, checkGlobalObject: true },
      ],
    },
  },
  restrictImports(['index.ts', 'modules/**'], [toolingRule]),
  restrictImports(['{dev,e2e,bench,scripts,test}/**'], [nativeAdapterRule]),
  restrictImports(['src/**'], [toolingRule, nativeAdapterRule]),
  Object.entries(rulesByLayer).map(([layer, rules]) =>
    restrictImports(
      [`src/${layer}/**`],
      [toolingRule, nativeAdapterRule, ...rules],
    ),
  ),
);

import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const TESTS = ['**/*.test.{js,jsx}', '**/testing/**'];

// Each layer of the app may import only those after it.
const APP_LAYERS = ['app', 'components', 'hooks', 'contexts', 'services', 'utils', 'styles'];

const forbid = (files, regex, message) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] },
});

const layerRule = (layer, index) => {
  const above = APP_LAYERS.slice(0, index).map((name) => `^(@/|(\\.\\./)+)${name}/`);
  const network = index < APP_LAYERS.indexOf('hooks') ? ['/services/api$', '^axios$'] : [];
  return forbid(
    [`mobile/src/${layer}/**`],
    ['(^|/)server/', '^lucide-react-native$', ...above, ...network].join('|'),
    `Imports run one way (${APP_LAYERS.join(' → ')}), only hooks and below use the network, and icons come singly.`,
  );
};

export default [
  { ignores: ['**/dist/', '**/.expo/', '.tools/', 'mobile/android/', 'mobile/ios/', 'test-results/'] },
  js.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  { ignores: ['domain/**', 'mobile/src/**'], languageOptions: { globals: globals.node } },
  { files: ['e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['mobile/**/*.{js,jsx}'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: { ...globals['shared-node-browser'], __DEV__: 'readonly', process: 'readonly', require: 'readonly' },
    },
    settings: { react: { version: '19' } },
    rules: {
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  { files: ['mobile/**/*.web.{js,jsx}', 'mobile/public/**'], languageOptions: { globals: globals.browser } },
  { files: TESTS.map((pattern) => `mobile/${pattern}`), languageOptions: { globals: globals.jest } },
  forbid(['domain/**'], '(^|/)(server|mobile)/|^@/|^node:|^react', 'domain/ imports neither side.'),
  forbid(['server/**'], '(^|/)mobile/|^@/', 'The server shares code with the app only through domain/.'),
  ...APP_LAYERS.map(layerRule),
];

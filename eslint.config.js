const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// An import may point only to the same layer or a later one.
const layers = [
  ['navigation'],
  ['screens'],
  ['hooks', 'components'],
  ['stores', 'context', 'services'],
  ['api', 'utils', 'styles'],
];

const layerZones = layers.slice(1).map((layer, index) => ({
  target: layer.map((directory) => `./src/${directory}`),
  from: layers
    .slice(0, index + 1)
    .flat()
    .map((directory) => `./src/${directory}`),
}));

const productionZone = { target: ['./src', './App.js', './index.js'], from: ['./dev', './e2e'] };

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/dist/',
    'coverage/',
    'playwright-report/',
    'server/',
    'src/api/schema.d.ts',
    'test-results/',
  ]),
  expoConfig,
  { rules: { 'import/named': 'error' } },
  {
    files: ['src/**/*.js', 'App.js', 'index.js'],
    ignores: ['**/*.test.js'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: [productionZone, ...layerZones] }],
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__'],
    },
  },
  {
    files: ['**/*.test.js', 'dev/testing/**/*.js'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['**/*.config.js', 'e2e/**/*.js', 'scripts/**/*.js'],
    languageOptions: { globals: globals.node },
  },
]);

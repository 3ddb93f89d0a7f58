const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];

/** For each directory in src/, the other directories that it may import. */
const ALLOWED_IMPORTS = {
  types: [],
  utils: ['types'],
  theme: ['types'],
  core: ['types', 'utils'],
  services: ['types', 'utils'],
  store: ['core', 'services', 'types', 'utils'],
  components: ['core', 'theme', 'types', 'utils'],
  hooks: ['store', 'core', 'services', 'theme', 'types', 'utils'],
  screens: ['hooks', 'components', 'store', 'core', 'services', 'theme', 'types', 'utils'],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
  target: `./src/${directory}`,
  from: './src',
  except: [directory, ...allowedDirectories].map((name) => `./${name}`),
}));

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/*.generated.ts', 'dev/.data/', 'playwright-report/', 'test-results/']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/internal-regex': '^@/' },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['./src', './index.ts'], from: './dev' }] },
      ],
      'no-restricted-globals': ['error', '__DEV__'],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // The public pages run on TV browsers as old as Chromium 53.
    files: ['server/**/*.js'],
    languageOptions: { ecmaVersion: 5, sourceType: 'script', parserOptions: { ecmaVersion: 5, sourceType: 'script' } },
    rules: { 'no-var': 'off' },
  },
]);

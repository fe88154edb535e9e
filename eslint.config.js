const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A layer may import only from itself and from the layers after it.
const LAYERS = [
  ['dev', 'test', 'bench', 'scripts'],
  ['app'],
  ['src/components', 'src/hooks', 'src/store', 'src/theme'],
  ['src/services'],
  ['src/imaging', 'src/db', 'src/platform', 'src/i18n', 'modules'],
  ['src/core'],
];
const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));
const TEST_FILES = ['**/*.test.*', 'test/**'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/public', '**/.expo', 'test/out', 'bench/out', 'ios', 'android']),
  expoConfig,
  { settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] } },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // Playwright requires a fixture's first parameter to be an object pattern.
  {
    files: ['test/e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['index.ts', '{app,src,modules}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      // Recognised text must never reach a log.
      'no-console': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['{app,src}/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/imaging/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['@/imaging/*'],
              allowTypeImports: true,
              message: 'Import modules that use Skia through loadSkiaModule().',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/core/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|expo(-|$)|@expo/|@shopify/|@react-native)' }] },
      ],
    },
  },
]);

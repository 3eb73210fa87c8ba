const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'testing/**', 'e2e/**', 'benchmarks/**', 'playwright.config.ts'];

// A directory imports only from its own layer and the layers below it.
const LAYERS = [
  ['app', 'navigation'],
  ['components'],
  ['hooks'],
  ['store'],
  ['api', 'services', 'modules'],
  ['domain', 'constants', 'data'],
];

const PRODUCTION_IMPORT_RESTRICTIONS = [
  {
    regex: '^(@|\\.|\\.\\.(/\\.\\.)*)/(dev|testing|e2e)/',
    message: 'Production code imports no dev or test code.',
  },
  {
    regex: '^(@expo/vector-icons|@expo-google-fonts/[^/]+|date-fns)$',
    allowTypeImports: true,
    message: 'Import by subpath; the package root bundles every module.',
  },
  {
    regex: '^@/services/.*\\.service$',
    allowTypeImports: true,
    message: 'Import only types from a service; the entry point supplies the implementation.',
  },
];

const DEVICE_API_RESTRICTION = {
  regex: '^@?(react|expo)',
  message: 'domain/ imports no React or device API.',
};

// TypeScript, Node and Chromium accept these, so only a phone would reveal that Hermes lacks one.
const MISSING_HERMES_API_SELECTORS = [
  'MemberExpression[property.name=/^(toSorted|isSubsetOf|isSupersetOf|isDisjointFrom|symmetricDifference)$/]',
  'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat|PluralRules)$/]',
  'MemberExpression[property.name=/^(formatRange|formatRangeToParts|fromAsync|fromBase64|toBase64)$/]',
  'MemberExpression[object.name=/^(crypto|Temporal|Iterator)$/]',
  // Iterator helpers, as in `map.values().filter(...)`.
  'MemberExpression[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/][property.name!="next"]',
  'MemberExpression[object.callee.property.name="matchAll"][property.name!="next"]',
  'Literal[regex.flags=/v/]',
];

function createLayerConfig(directory, higherDirectories) {
  const patterns = [...PRODUCTION_IMPORT_RESTRICTIONS];
  if (higherDirectories.length > 0) {
    patterns.push({
      regex: `^(@/|(\\.\\./)+)(${higherDirectories.join('|')})/`,
      allowTypeImports: true,
      message: `${directory}/ cannot import from a higher layer.`,
    });
  }
  if (directory === 'domain') patterns.push(DEVICE_API_RESTRICTION);
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['server/', '**/dist/', 'dev/public/', '**/.expo/', '**/*.generated.ts']),
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      // Metro loads assets, and large modules on first use, with require().
      '@typescript-eslint/no-require-imports': 'off',
      // TypeScript checks these, and the rules would parse every dependency again.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['scripts/**/*.ts'],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns: ['**/dev/**'] }] },
  },
  {
    files: ['index.ts'],
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns: PRODUCTION_IMPORT_RESTRICTIONS }],
    },
  },
  LAYERS.flatMap((layer, layerIndex) =>
    layer.map((directory) => createLayerConfig(directory, LAYERS.slice(0, layerIndex).flat())),
  ),
  {
    files: LAYERS.flat().map((directory) => `${directory}/**/*.{ts,tsx}`),
    ignores: [...TEST_FILES, 'constants/theme.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i]',
          message: 'Take colours from constants/theme.ts.',
        },
        {
          selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
          message: 'Browser branches belong in dev/.',
        },
        {
          selector: MISSING_HERMES_API_SELECTORS.join(),
          message: 'Hermes does not reliably implement this API.',
        },
        {
          selector:
            'NewExpression[callee.property.name="DateTimeFormat"]:not(FunctionDeclaration[id.name="createDateTimeFormatter"] *), MemberExpression[property.name=/^toLocale(Date|Time)String$/]',
          message: 'Use createDateTimeFormatter; Hermes throws for some valid time zone ids.',
        },
      ],
    },
  },
]);

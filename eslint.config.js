const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const SHARED_LAYERS = ['domain', 'types'];

/** The layers that each layer may import, besides itself and SHARED_LAYERS. */
const ALLOWED_LAYERS = {
  app: ['components', 'context'],
  components: [],
  context: ['services'],
  services: ['storage'],
  storage: [],
  domain: [],
  types: [],
};
const LAYERS_WITHOUT_VIEWS = ['services', 'storage', 'domain'];

const createDirectoryRegex = (directories) => `^(@/|(\\.\\./)+)(${directories.join('|')})(/|$)`;

const DEVELOPMENT_IMPORT = {
  regex: createDirectoryRegex(['dev', 'test']),
  message: 'Production code must not import dev/ or test/.',
};

const AREA_IMPORT = {
  regex: '^@/app/screens/',
  message: 'Only app/navigation/ imports an area. Move code that several areas use to app/shared/.',
};

function createLayerConfig([layer, allowedLayers]) {
  const forbiddenLayers = Object.keys(ALLOWED_LAYERS).filter(
    (candidate) => ![layer, ...allowedLayers, ...SHARED_LAYERS].includes(candidate),
  );
  const patterns = [
    DEVELOPMENT_IMPORT,
    {
      regex: createDirectoryRegex(forbiddenLayers),
      allowTypeImports: true,
      message: `${layer}/ must not import values from ${forbiddenLayers.join(', ')}.`,
    },
  ];
  if (LAYERS_WITHOUT_VIEWS.includes(layer)) {
    patterns.push({
      regex: '^react(-native)?$',
      allowTypeImports: true,
      message: `${layer}/ holds no views or hooks; native modules belong in services/device/.`,
    });
  }
  return {
    files: [`${layer}/**`],
    ignores: [...TEST_FILES, 'services/device/**'],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

const MISSING_IN_HERMES = [
  { object: 'Intl', property: 'supportedValuesOf' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'Segmenter' },
  { property: 'toSorted' },
].map((api) => ({ ...api, message: 'Hermes does not implement this API.' }));

const COLOUR_LITERAL = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i]',
  message: 'Colour literals belong in components/theme.',
};

module.exports = defineConfig([
  globalIgnores(['server/', 'build/', '**/.expo/', 'test-results/', '**/*.generated.ts']),
  expoConfig,
  {
    rules: {
      'no-console': 'error',
      // These rules parse every imported module, and tsc reports the same faults.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.recommended.map((config) => config.rules)),
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    ignores: [...TEST_FILES, 'dev/**'],
    rules: { 'no-restricted-properties': ['error', ...MISSING_IN_HERMES] },
  },
  {
    files: ['index.ts', 'services/device/**', 'locales/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORT] }],
    },
  },
  ...Object.entries(ALLOWED_LAYERS).map(createLayerConfig),
  {
    files: ['app/**'],
    ignores: [...TEST_FILES, 'app/navigation/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [AREA_IMPORT] }] },
  },
  {
    files: ['app/**', 'components/**'],
    ignores: [...TEST_FILES, 'components/theme/**', 'components/theme.ts'],
    rules: { 'no-restricted-syntax': ['error', COLOUR_LITERAL] },
  },
  { files: ['dev/**', 'test/reliability/simulation/simulate.ts'], rules: { 'no-console': 'off' } },
  // Playwright's fixture callback is named `use`, and its first parameter must be a pattern.
  {
    files: ['test/{e2e,reliability,screenshots}/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
]);

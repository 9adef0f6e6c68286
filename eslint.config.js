const { existsSync, readdirSync } = require('node:fs');
const path = require('node:path');

const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**', 'benchmarks/app/**'];

/** The layers that each layer under src/ may import. src/generated is open to all of them. */
const LAYER_DEPENDENCIES = {
  features: ['components', 'design-system', 'i18n', 'services', 'data', 'domain'],
  components: ['design-system', 'i18n', 'domain'],
  'design-system': [],
  services: ['data', 'i18n', 'domain'],
  data: ['domain'],
  i18n: ['domain'],
  domain: [],
};

const layerZones = Object.entries(LAYER_DEPENDENCIES).map(([layer, dependencies]) => ({
  target: `./src/${layer}`,
  from: Object.keys(LAYER_DEPENDENCIES)
    .filter((other) => other !== layer && !dependencies.includes(other))
    .map((other) => `./src/${other}`)
    .concat('./app'),
  message: `src/${layer} may import only these layers: ${dependencies.join(', ') || 'none'}.`,
}));

const featuresDirectory = path.join(__dirname, 'src/features');
const featureNames = existsSync(featuresDirectory) ? readdirSync(featuresDirectory) : [];
const featureIndexes = featureNames.map((name) => `./${name}/index.ts`);

const featureZones = [
  { target: './app', except: featureIndexes },
  ...featureNames.map((name) => ({
    target: `./src/features/${name}`,
    except: [`./${name}`, ...featureIndexes],
  })),
].map((zone) => ({
  ...zone,
  from: './src/features',
  message: 'Import a feature through its index.ts.',
}));

const devZone = {
  target: ['./app', './src', './index.tsx'],
  from: './dev',
  message: 'The release builds without dev/.',
};

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '.cache/',
    'playwright-report/',
    'server/',
    'src/generated/',
  ]),
  expoConfig,
  prettierConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      // tsc reports these faster, without parsing every dependency.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.config.js', 'jest.setup.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'The barrel adds 2.6 MB to the bundle. Import lucide-react-native/icons/<name>.',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...featureZones, devZone] },
      ],
    },
  },
]);

const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const FOUNDATION = ['types', 'utils'];
const INTERFACE = [
  'screens',
  'components',
  'navigation',
  'theme',
  'store',
  'engine',
  'services/types.ts',
  ...FOUNDATION,
];

/** For each directory of src/, the other paths in src/ that it may import. */
const ALLOWED_IMPORTS = {
  types: FOUNDATION,
  utils: FOUNDATION,
  theme: FOUNDATION,
  engine: FOUNDATION,
  database: FOUNDATION,
  services: ['database/SqlConnection.ts', ...FOUNDATION],
  store: ['database', 'services/types.ts', 'engine', ...FOUNDATION],
  components: INTERFACE.filter((path) => path !== 'screens'),
  screens: INTERFACE,
  navigation: INTERFACE,
};

const LAYER_ZONES = Object.entries(ALLOWED_IMPORTS).map(([directory, allowedPaths]) => ({
  target: `src/${directory}`,
  from: 'src',
  except: [...new Set([directory, ...allowedPaths])],
  message: `src/${directory} may import only ${allowedPaths.join(', ')}.`,
}));

const TOOLING_ZONE = {
  target: ['src', 'index.ts'],
  from: ['dev', 'test', 'e2e', 'benchmarks'],
  message: 'The app must build without its tooling.',
};

const HERMES_MESSAGE = 'Hermes may lack this built-in.';
const HERMES_PROPERTIES = [
  ...['toSorted', 'toReversed', 'toSpliced'].map((property) => ({ property, message: HERMES_MESSAGE })),
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy', message: HERMES_MESSAGE })),
];

const LUCIDE_ROOT_IMPORT = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import from lucide-react-native/icons/NAME: the package root bundles every icon.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', 'android', 'ios', 'coverage', 'test-results']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: `${__dirname}/tsconfig.json` } } },
    rules: {
      'max-params': ['error', 3],
      'no-bitwise': 'error',
      // The compiler checks these, and they are the slowest rules.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error', '@typescript-eslint/ban-ts-comment': 'error' },
  },
  {
    files: ['src/**', 'index.ts'],
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: [...LAYER_ZONES, TOOLING_ZONE] }],
      'no-restricted-imports': ['error', { paths: [LUCIDE_ROOT_IMPORT] }],
      'no-restricted-globals': ['error', { name: 'structuredClone', message: HERMES_MESSAGE }],
      'no-restricted-properties': ['error', ...HERMES_PROPERTIES],
    },
  },
  {
    files: ['test/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "ExpressionStatement > CallExpression[callee.object.name='fc'][callee.property.name='assert']",
          message: 'fc.assert returns a promise: without await, a failing property does not fail its test.',
        },
      ],
    },
  },
  {
    files: ['src/engine/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo|zustand|lucide)', message: 'The engine is free of React and Expo.' }] },
      ],
      'no-restricted-properties': [
        'error',
        ...HERMES_PROPERTIES,
        { object: 'Date', property: 'now', message: 'Pass the time as a parameter.' },
        { object: 'Math', property: 'random', message: 'Pass a seed as a parameter.' },
      ],
    },
  },
]);

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** The directories of `src` that each layer may import, besides itself. */
const LAYER_DEPENDENCIES = {
  domain: [],
  theme: [],
  content: ['domain', 'theme'],
  db: ['domain', 'content'],
  services: ['domain', 'content', 'theme', 'db'],
  sync: ['domain', 'content', 'db', 'services'],
  hooks: ['domain', 'content', 'theme', 'db', 'services', 'sync', 'components'],
  components: ['domain', 'content', 'theme', 'services', 'hooks'],
  screens: ['domain', 'content', 'theme', 'db', 'services', 'sync', 'hooks', 'components'],
  shell: ['domain', 'theme', 'db', 'services', 'hooks', 'components', 'screens', 'app'],
  app: ['components', 'screens', 'shell'],
};

const BARREL_IMPORTS = [
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/<name>: the package root bundles every icon.',
  },
  {
    name: 'date-fns',
    message: 'Import date-fns/<function>: the package root bundles every function.',
  },
];

const DEV_IMPORTS = {
  regex: '^(@test/|(\\.\\.?/)+(dev|test)/)',
  message: 'Production code must not import dev/ or test/.',
};

function createLayerConfig([layer, dependencies]) {
  const forbiddenLayers = Object.keys(LAYER_DEPENDENCIES).filter(
    (name) => name !== layer && !dependencies.includes(name),
  );
  const patterns = [
    DEV_IMPORTS,
    {
      regex: `^@/(${forbiddenLayers.join('|')})(/|$)`,
      message: `src/${layer} may import only: ${dependencies.join(', ') || 'itself'}.`,
    },
  ];
  if (layer === 'domain') {
    patterns.push({ regex: '^(react|expo)', message: 'src/domain has no React and no I/O.' });
  }
  if (layer !== 'services') {
    patterns.push({
      regex: '^firebase/',
      allowTypeImports: true,
      message: 'Use loadBackend, which keeps Firebase out of start-up.',
    });
  }
  return {
    files: [`src/${layer}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { paths: BARREL_IMPORTS, patterns }] },
  };
}

const THEMED_PROPERTY =
  '/^(fontSize|lineHeight|letterSpacing|(row|column)?[gG]ap|(padding|margin)\\w*|\\w*Radius|border\\w*Width|(min|max)?([wW]idth|[hH]eight)|(animation|transition)?[dD]uration)$/';

const THEME_TOKEN_RULES = [
  {
    selector: 'Literal[value=/^#[0-9a-fA-F]{3,8}$|rgba?\\(|hsla?\\(/]',
    message: 'Take colours from src/theme.',
  },
  {
    selector: `Property[key.name=${THEMED_PROPERTY}] > Literal.value[raw=/^[1-9]/]`,
    message: 'Take sizes and durations from src/theme.',
  },
  { selector: 'Identifier[name="__DEV__"]', message: 'Hand stand-ins in from the dev entry.' },
];

module.exports = defineConfig([
  {
    ignores: [
      '**/dist',
      '.cache',
      '**/.expo',
      '**/lib',
      '**/generated',
      'test-results',
      '**/expo-env.d.ts',
    ],
  },
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
        },
      ],
      // The type checker covers these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
    settings: { 'import/internal-regex': '^@(test)?/' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  ...Object.entries(LAYER_DEPENDENCIES).map(createLayerConfig),
  {
    files: ['index.tsx', 'functions/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }] },
  },
  {
    files: ['src/{app,shell,screens,components,hooks}/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-syntax': ['error', ...THEME_TOKEN_RULES] },
  },
  {
    files: ['**/*.js'],
    languageOptions: {
      globals: { __dirname: 'readonly', jest: 'readonly', beforeEach: 'readonly' },
    },
  },
]);

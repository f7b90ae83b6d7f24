const fs = require('node:fs');
const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');

// Each row may import only from the rows after it.
const ROWS = [
  ['dev', 'test', 'bench', 'scripts'],
  ['index.ts'],
  ['src/infrastructure'],
  ['src/shell'],
  ['src/app'],
  ['src/features'],
  ['src/components'],
  ['src/store'],
  ['src/application'],
  ['src/formats'],
  ['src/models'],
  ['src/design-system', 'src/content'],
];

const upwardImports = ROWS.slice(1).map((row, index) => ({
  target: row,
  from: ROWS.slice(0, index + 1).flat(),
  message: 'Import only from the rows below; see docs/architecture.md.',
}));

const sidewaysImports = fs.readdirSync(`${__dirname}/src/features`).map((feature) => ({
  target: `src/features/${feature}`,
  from: 'src/features',
  except: [`./${feature}`],
  message: 'Features meet through routes and the rows below.',
}));

const packageRoots = ['date-fns', 'lucide-react-native'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Metro bundles the whole package. Import the one module that you need.',
}));

const missingInHermes = [
  { property: 'toSorted' },
  { property: 'formatRange' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['ListFormat', 'RelativeTimeFormat', 'DisplayNames', 'Segmenter', 'Locale'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((entry) => ({ ...entry, message: 'Hermes lacks this.' }));

module.exports = defineConfig([
  globalIgnores(['**/dist/', 'dist-native/', '**/.expo/', '**/expo-env.d.ts', 'test-results/']),
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: `${__dirname}/tsconfig.json` } } },
    // These parse every imported package to check what the type checker already does.
    rules: Object.fromEntries(
      ['namespace', 'default', 'named', 'no-named-as-default', 'no-named-as-default-member'].map((rule) => [
        `import/${rule}`,
        'off',
      ]),
    ),
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', 'test/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...upwardImports, ...sidewaysImports] },
      ],
      'no-restricted-imports': ['error', { paths: packageRoots }],
      'no-restricted-properties': ['error', ...missingInHermes],
      'no-restricted-globals': ['error', '__DEV__'],
    },
  },
  {
    files: ['src/{application,formats,models}/**/*.ts'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: packageRoots,
          patterns: [
            {
              regex: '^(@?expo|@?react|@?redux)',
              allowTypeImports: true,
              message: 'This row runs without Expo, React and Redux.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/*.tsx'],
    ignores: ['**/*.test.*'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['label', 'title', 'caption', 'message', 'placeholder', 'error', 'hint', 'aria-label'],
          },
          'object-properties': { include: ['label', 'title', 'caption', 'message'] },
          callees: { include: ['showToast'] },
          words: { exclude: [/^\P{L}*$/u] },
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colours come from the tokens.',
        },
      ],
    },
  },
]);

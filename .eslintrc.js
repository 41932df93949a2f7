const MISSING_IN_HERMES = 'Hermes does not implement this API.';

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: [
    '/android/',
    '/build/',
    '/ios/',
    '/server/',
    '/src/api/schema.d.ts',
  ],
  settings: { 'import/ignore': ['node_modules'] },
  rules: {
    'react/react-in-jsx-scope': 'off',
    'eslint-comments/no-use': 'error',
    'no-warning-comments': ['error', { terms: ['todo', 'fixme'] }],
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-duplicates': 'error',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/ban-ts-comment': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
    {
      // Everything in the release bundle.
      files: ['index.js', 'App.tsx', 'src/**', 'avatar/**'],
      excludedFiles: ['*.test.ts', '*.test.tsx'],
      rules: {
        'import/no-nodejs-modules': 'error',
        'import/no-restricted-paths': [
          'error',
          {
            basePath: __dirname,
            zones: [
              {
                target: ['./index.js', './App.tsx', './src'],
                from: ['./dev', './e2e', './server'],
                message: 'The release bundle contains only src/ and avatar/.',
              },
              {
                target: './avatar',
                from: ['./src', './dev', './server', './node_modules'],
                message: 'The avatar composer has no dependencies.',
              },
              {
                target: ['./App.tsx', './src/!(device)/**'],
                from: './src/device/native',
                message: 'Get the adapter from useAdapters().',
              },
              {
                target: [
                  './src/api',
                  './src/components',
                  './src/hooks',
                  './src/services',
                  './src/utils',
                ],
                from: './src/screens',
                message: 'Move code that is shared out of src/screens/.',
              },
            ],
          },
        ],
        '@typescript-eslint/no-restricted-imports': [
          'error',
          {
            paths: ['lucide-react-native', 'date-fns', 'date-fns/locale'].map(
              name => ({
                name,
                allowTypeImports: true,
                message:
                  'Import the single module: Metro bundles the whole index.',
              }),
            ),
          },
        ],
        'no-restricted-globals': [
          'error',
          ...['structuredClone', 'TextDecoder', 'crypto'].map(name => ({
            name,
            message: MISSING_IN_HERMES,
          })),
        ],
        'no-restricted-properties': [
          'error',
          ...[
            { property: 'toSorted' },
            { object: 'Object', property: 'groupBy' },
            { object: 'Intl', property: 'DisplayNames' },
            { object: 'Intl', property: 'ListFormat' },
            { object: 'Intl', property: 'PluralRules' },
            { object: 'Intl', property: 'RelativeTimeFormat' },
            { object: 'Intl', property: 'Segmenter' },
          ].map(entry => ({ ...entry, message: MISSING_IN_HERMES })),
          {
            object: 'Alert',
            property: 'alert',
            message: 'Use a dialog, sheet or toast from src/components/.',
          },
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector:
              "BinaryExpression[left.property.name='OS'][right.value='web']",
            message: 'Pass a stand-in adapter from dev/ instead.',
          },
        ],
      },
    },
    {
      files: ['dev/**', 'e2e/**', 'scripts/**'],
      env: { browser: true, node: true, jest: true },
    },
    {
      files: ['*.test.ts', '*.test.tsx', '*.spec.ts', '*.screenshots.ts'],
      rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
    },
  ],
};

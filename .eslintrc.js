// A directory of src/ never imports from one that precedes it here.
const LAYERS = ['screens', 'hooks', 'services', 'store'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map(upperLayer => `./src/${upperLayer}`),
  message: `Imports run one way: ${LAYERS.join(' -> ')}.`,
}));

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: [
    'android/',
    'build/',
    'coverage/',
    'ios/',
    'server/',
    'src/services/generated/',
    'vendor/',
  ],
  settings: {'import/ignore': ['node_modules']},
  rules: {
    'eslint-comments/no-use': 'error',
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-duplicates': 'error',
    'no-nested-ternary': 'error',
    'no-void': ['error', {allowAsStatement: true}],
    'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/ban-ts-comment': 'error',
        '@typescript-eslint/consistent-type-imports': [
          'error',
          {fixStyle: 'inline-type-imports'},
        ],
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['src/**', './index.js'],
      excludedFiles: ['*.test.ts', '*.test.tsx'],
      rules: {
        'no-restricted-globals': [
          'error',
          'document',
          'window',
          'localStorage',
        ],
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              {
                target: ['./src', './index.js'],
                from: ['./dev', './e2e'],
                message: 'The release must build without dev/ and e2e/.',
              },
              {
                target: ['./src/components', './src/adapters'],
                from: './src/screens',
                message: 'Shared code must not depend on a screen.',
              },
              ...layerZones,
            ],
          },
        ],
      },
    },
    {
      files: ['src/screens/**'],
      excludedFiles: ['*.test.ts', '*.test.tsx'],
      rules: {
        '@typescript-eslint/no-restricted-imports': [
          'error',
          {
            patterns: [
              {
                group: ['**/services/*', '!**/services/ApiError', 'axios'],
                allowTypeImports: true,
                message: 'A screen reaches the API through a hook.',
              },
            ],
          },
        ],
      },
    },
    {files: ['scripts/**', '*.config.js'], env: {node: true}},
  ],
};

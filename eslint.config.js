const reactNative = require('@react-native/eslint-config/flat');

const TESTS = ['**/*.test.*', '**/testing.*', '**/testing/**', 'e2e/**'];

/** Imports run one way: each layer may not import the ones above it. */
const LAYERS = ['routes', 'screens', 'hooks', 'store', 'services', 'libs'];

const forbid = (files, names, packages = []) => ({
  files,
  ignores: TESTS,
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: `^(@|(\\.\\./)+(app/)?)(${names.join('|')})(/|$)`,
            message: 'Imports run one way: see docs/architecture.md.',
            allowTypeImports: true,
          },
          ...packages.map(regex => ({ regex })),
        ],
      },
    ],
  },
});

const above = layer => [...LAYERS.slice(0, LAYERS.indexOf(layer)), 'server'];

module.exports = [
  {
    ignores: ['android', 'ios', 'dist', 'data', '.cache', 'test-results'],
  },
  ...reactNative,
  { files: ['**/*.mjs'], languageOptions: { sourceType: 'module' } },
  {
    files: ['{app,domain,server,web,bench}/**/*.{ts,tsx}', 'App.tsx'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['{app,domain}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ':matches(JSXFragment, JSXElement[openingElement.name.name!="Text"]) > JSXExpressionContainer > Literal[value=" "]',
          message: 'A phone shows no text outside Text, not even a space.',
        },
      ],
      'no-restricted-properties': [
        'error',
        {
          property: 'localeCompare',
          message: 'Use `alphabetically` from domain/alphabet.',
        },
        ...['getDate', 'getDay', 'getHours', 'setDate', 'setHours'].map(
          property => ({
            property,
            message:
              'Use domain/dates/days: on Hermes, Date keeps the zone in which it started.',
          }),
        ),
      ],
    },
  },
  forbid(['app/screens/**'], above('screens')),
  forbid(['app/hooks/**'], above('hooks')),
  forbid(['app/components/**'], above('libs'), ['^react-redux$']),
  ...['store', 'services', 'libs'].map(layer =>
    forbid([`app/${layer}/**`], [...above(layer), 'components']),
  ),
  forbid(['server/**'], [...LAYERS, 'components', 'config'], ['^react']),
  forbid(
    ['domain/**'],
    [...LAYERS, 'components', 'config', 'resources', 'server'],
    ['^react', '^node:', '^i18next'],
  ),
];

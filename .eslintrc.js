const restrictedImports = [
  {
    name: 'react-native',
    importNames: [
      'Alert',
      'Pressable',
      'Text',
      'TouchableHighlight',
      'TouchableOpacity',
      'TouchableWithoutFeedback',
    ],
    message: 'Use AppPressable, AppText or ConfirmationSheet.',
  },
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message:
      'Import lucide-react-native/icons/<name>: the package root adds 3.4 MB.',
  },
];

module.exports = {
  root: true,
  extends: ['@react-native', 'prettier'],
  plugins: ['import', '@typescript-eslint'],
  ignorePatterns: ['build/', 'server/', 'src/api/generated/', 'test-results/'],
  reportUnusedDisableDirectives: true,
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      {paths: restrictedImports},
    ],
    'import/order': [
      'error',
      {
        groups: [
          ['builtin', 'external'],
          'internal',
          ['parent', 'sibling', 'index'],
        ],
        pathGroups: [{pattern: '@{,test}/**', group: 'internal'}],
        pathGroupsExcludedImportTypes: [],
        alphabetize: {order: 'asc', caseInsensitive: true},
        'newlines-between': 'always',
      },
    ],
    'no-restricted-syntax': [
      'error',
      {
        selector:
          "ExpressionStatement > CallExpression[callee.object.name='fc'][callee.property.name='assert']",
        message: 'Await fc.assert: otherwise the test passes before it runs.',
      },
    ],
    'react-hooks/exhaustive-deps': 'error',
    'react-native/no-inline-styles': 'error',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-shadow': 'error',
        '@typescript-eslint/no-unused-vars': [
          'error',
          {argsIgnorePattern: '^_', varsIgnorePattern: '^_'},
        ],
      },
    },
    {
      // tsconfig.json includes the DOM types for dev/, so tsc accepts these.
      files: ['App.tsx', 'src/**'],
      rules: {
        'no-restricted-globals': [
          'error',
          'document',
          'localStorage',
          'location',
          'navigator',
          'window',
        ],
      },
    },
  ],
};

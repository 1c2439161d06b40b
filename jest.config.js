// These packages ship ES modules or JSX.
const untranspiledPackages = [
  '@?react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'expo-checkbox',
  'i18next',
  'jotai',
  'react-i18next',
  'uuid',
  'fast-check',
  'pure-rand',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['src', 'dev', 'test'],
  resolver: 'react-native-reanimated/jest/resolver',
  globalSetup: './test/globalSetup.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['./test/setup.js'],
  // A real timer fires outside act(), and keeps the worker alive after its test.
  fakeTimers: {enableGlobally: true},
  // Each test file leaks its modules, and a large heap slows garbage collection.
  workerIdleMemoryLimit: '1GB',
  maxWorkers: '100%',
  // With an empty cache, the first test that renders the app transpiles it in 40 s of CPU time.
  testTimeout: 120_000,
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!(${untranspiledPackages.join('|')}))`,
  ],
  moduleNameMapper: {
    // test/setup.js injects the compiled stylesheet instead.
    '/global\\.css$': '<rootDir>/test/setup.js',
    '^lucide-react-native/icons/': '<rootDir>/test/FakeGlyph.ts',
  },
};

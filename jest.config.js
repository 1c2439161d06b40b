// These packages ship ES modules or JSX.
const untranspiledPackages = [
  '@?react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'expo-checkbox',
  'i18next',
  'jotai',
  'lucide-react-native',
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
  // The first test of a file that renders the app also transpiles it.
  testTimeout: 120_000,
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!(${untranspiledPackages.join('|')}))`,
  ],
  // test/setup.js injects the compiled stylesheet instead.
  moduleNameMapper: {'/global\\.css$': '<rootDir>/test/setup.js'},
};

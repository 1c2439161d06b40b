// The import rules of docs/architecture.md.

// A directory of src/ may import from its own row and from the rows below it.
const layers = [
  ['screens'],
  ['components', 'hooks'],
  ['atoms', 'offline'],
  ['api', 'services', 'i18n'],
  ['domain'],
];

// These packages run neither in Jest nor in the browser.
const nativePackages = [
  '@bam.tech/react-native-image-resizer',
  '@d11/react-native-fast-image',
  '@dr.pogodin/react-native-fs',
  '@react-native-community/netinfo',
  '@react-native-firebase',
  'react-native-config',
  'react-native-geolocation-service',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-maps',
  'react-native-mmkv',
  'react-native-passkey',
  'react-native-permissions',
  'react-native-share',
];

const TEST_FILE = '\\.test\\.tsx?$';

function matchDirectories(directories) {
  return `^src/(${directories.join('|')})/`;
}

const layerRules = layers.slice(1).map((layer, index) => ({
  name: `no-higher-layer-from-${layer.join('-')}`,
  from: {path: matchDirectories(layer), pathNot: TEST_FILE},
  to: {
    path: matchDirectories(layers.slice(0, index + 1).flat()),
    // The generated types and schemas are the domain's vocabulary too.
    pathNot: '^src/api/generated/',
  },
}));

const rules = [
  ...layerRules,
  {
    name: 'no-cycle',
    from: {pathNot: '^src/api/generated/'},
    to: {circular: true},
  },
  {
    name: 'no-screen-from-screen',
    from: {path: '^src/screens/([^/]+)/', pathNot: TEST_FILE},
    to: {path: '^src/screens/', pathNot: '^src/screens/$1/'},
  },
  {
    name: 'no-development-code-from-product',
    from: {path: '^(src/|App\\.tsx$|index\\.js$)', pathNot: TEST_FILE},
    to: {path: '^(benchmarks|dev|e2e|scripts|server|test)/'},
  },
  {
    name: 'no-dev-dependency-from-product',
    from: {path: '^(src/|App\\.tsx$|index\\.js$)', pathNot: TEST_FILE},
    to: {dependencyTypes: ['npm-dev']},
  },
  {
    name: 'no-native-code-outside-native-services',
    from: {pathNot: '^(src/services/native/|index\\.js$)'},
    to: {
      path: [
        '^src/services/native/',
        `^node_modules/(${nativePackages.join('|')})/`,
      ],
    },
  },
  {
    name: 'no-ui-library-from-domain',
    from: {path: '^src/domain/'},
    to: {
      path: '^node_modules/(react|react-native|jotai|i18next|react-i18next)/',
    },
  },
];

module.exports = {
  forbidden: rules.map(rule => ({...rule, severity: 'error'})),
  options: {
    doNotFollow: {path: 'node_modules'},
    tsConfig: {fileName: 'tsconfig.json'},
    // Includes type-only imports.
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'default'],
    },
  },
};

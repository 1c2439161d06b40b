module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    ['module-resolver', {alias: {'@': './src', '@test': './test'}}],
    'react-native-worklets/plugin',
  ],
  env: {
    // Bundles only the Paper components that the app imports.
    production: {plugins: ['react-native-paper/babel']},
    // Loads each module on first use, as Metro's inlineRequires does on the phone.
    test: {
      presets: [
        [
          'module:@react-native/babel-preset',
          {lazyImportExportTransform: () => true},
        ],
      ],
    },
  },
  // Replaces the nativewind/babel preset, which also rewrites node_modules and
  // would let library components take classes on the phone but not in the preview.
  overrides: [
    {
      exclude: /node_modules/,
      plugins: [
        [
          '@babel/plugin-transform-react-jsx',
          {runtime: 'automatic', importSource: 'nativewind'},
        ],
      ],
    },
  ],
};

import babel from '@rolldown/plugin-babel';
import react from '@vitejs/plugin-react';
import tailwindcss from 'tailwindcss';
import {defineConfig} from 'vite';

import {API_URL, PREVIEW_PORT} from './dev/addresses.mts';

// Libraries ship their browser implementations as .web.js files.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
// react-native-css-interop ships JSX in a .js file.
const moduleTypes = {'.js': 'jsx'} as const;

export default defineConfig(({mode}) => ({
  root: 'dev',
  plugins: [
    react({jsxImportSource: 'nativewind'}),
    // useAnimatedStyle throws without the worklets plugin.
    babel({plugins: ['react-native-worklets/plugin']}),
  ],
  define: {__DEV__: String(mode !== 'production'), global: 'globalThis'},
  css: {postcss: {plugins: [tailwindcss()]}},
  resolve: {
    alias: [
      {find: /^react-native$/, replacement: 'react-native-web'},
      {find: '@', replacement: `${import.meta.dirname}/src`},
    ],
    extensions,
  },
  optimizeDeps: {rolldownOptions: {resolve: {extensions}, moduleTypes}},
  // Only Playwright loads the build, so readable stack traces outrank size.
  build: {
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: {moduleTypes},
  },
  clearScreen: false,
  server: {
    host: '127.0.0.1',
    port: PREVIEW_PORT,
    strictPort: true,
    proxy: {
      '/api/': {
        target: API_URL,
        ws: true,
        rewrite: path => path.replace('/api/', '/'),
      },
      '/dev/': API_URL,
    },
  },
}));

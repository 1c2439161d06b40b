// Repeats Metro's stylesheet compilation. NativeWind has no public API for it:
// check these paths on each NativeWind upgrade.
const {
  cssToReactNativeRuntimeOptions,
} = require('nativewind/dist/metro/common');
const {execFileSync} = require('node:child_process');
const {writeFileSync} = require('node:fs');
const {
  cssToReactNativeRuntime,
} = require('react-native-css-interop/dist/css-to-rn');

// Metro rounds to 3 decimals; opacity-70 would otherwise be 0.69999.
function roundNumbers(_key, value) {
  return typeof value === 'number' ? Math.round(value * 1000) / 1000 : value;
}

module.exports = function writeStylesheet() {
  const css = execFileSync(
    process.execPath,
    [
      require.resolve('tailwindcss/lib/cli'),
      '--input',
      'global.css',
      '--no-autoprefixer',
    ],
    {env: {...process.env, NATIVEWIND_OS: 'ios'}, stdio: 'pipe'},
  );
  const stylesheet = cssToReactNativeRuntime(css, {
    ...cssToReactNativeRuntimeOptions,
    // Must equal inlineRem in metro.config.js.
    inlineRem: 16,
  });
  writeFileSync(
    'test/stylesheet.json',
    JSON.stringify(stylesheet, roundNumbers),
  );
};

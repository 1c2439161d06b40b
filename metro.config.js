const {getDefaultConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './global.css',
  // With the default of 14, min-h-11 would be 38.5 pt instead of 44 pt.
  inlineRem: 16,
});

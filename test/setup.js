/* eslint-env jest */
const {configure} = require('@testing-library/react-native');
const {
  injectData,
} = require('react-native-css-interop/dist/runtime/native/styles');

// NativeWind registers no components when NODE_ENV is "test". Registering them
// reads deprecated exports of react-native, each of which logs a warning.
const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
require('react-native-css-interop/dist/runtime/components');
warnSpy.mockRestore();
injectData(require('./stylesheet.json'));

// Hermes lacks these, so code that needs one must fail here too.
delete Intl.ListFormat;
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;

// The preset's mock resolves to false instead of a timeout.
require('react-native').AccessibilityInfo.getRecommendedTimeoutMillis.mockImplementation(
  async timeoutMs => timeoutMs,
);

configure({asyncUtilTimeout: 10_000});

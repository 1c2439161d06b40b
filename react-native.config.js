const {existsSync} = require('node:fs');

// The Crashlytics build phase fails without this file. Run `pod install` after adding it.
const hasIosFirebaseConfiguration = existsSync(
  `${__dirname}/ios/GoogleService-Info.plist`,
);

module.exports = {
  dependencies: hasIosFirebaseConfiguration
    ? {}
    : {
        '@react-native-firebase/app': {platforms: {ios: null}},
        '@react-native-firebase/crashlytics': {platforms: {ios: null}},
      },
};

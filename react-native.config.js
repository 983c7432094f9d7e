const { existsSync } = require('node:fs');
const path = require('node:path');

// Without its configuration file, Firebase fails the Android build and crashes iOS at launch.
// A platform that is set to null is not linked.
const firebasePlatforms = {};
if (!existsSync(path.join(__dirname, 'android/app/google-services.json'))) {
  firebasePlatforms.android = null;
}
if (!existsSync(path.join(__dirname, 'ios/GoogleService-Info.plist'))) {
  firebasePlatforms.ios = null;
}

module.exports = {
  dependencies: {
    '@react-native-firebase/app': { platforms: firebasePlatforms },
    '@react-native-firebase/crashlytics': { platforms: firebasePlatforms },
  },
};

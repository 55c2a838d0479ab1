require('tsx/cjs');
const { extra } = require('./app.config').default;

// Linked without its configuration, Firebase stops the build or the launch.
const unlinked = { platforms: { ios: null, android: null } };

module.exports = {
  dependencies: extra.crashReports
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};

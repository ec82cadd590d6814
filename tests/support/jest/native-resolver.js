const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

const FIREBASE_PACKAGE = /^(firebase|@firebase)\//;

/** Resolves the Firebase client SDK to the builds that Metro gives a phone, instead of its Node builds. */
module.exports = (request, options) => {
  const conditions = FIREBASE_PACKAGE.test(request)
    ? ['react-native', 'browser', 'require', 'default']
    : options.conditions;
  return resolveWithReanimated(request, { ...options, conditions });
};

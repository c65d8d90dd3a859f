const forReactNative = require('@react-native/jest-preset/jest/resolver');
const forWorklets = require('react-native-worklets/jest/resolver');

/** Picks the build of each library that Metro picks, such as papaparse's for browsers. */
function packageFilter(library) {
  const entries = [library['react-native'], library.browser, library.main];
  return { ...library, main: entries.find((entry) => typeof entry === 'string') };
}

module.exports = (request, options) =>
  forReactNative(request, {
    ...options,
    packageFilter,
    defaultResolver: (name, filtered) =>
      forWorklets(name, { ...filtered, defaultResolver: options.defaultResolver }),
  });

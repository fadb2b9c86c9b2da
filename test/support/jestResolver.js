const resolveModule = require('react-native-worklets/jest/resolver');

// Metro reads this package's `react-native` field. Jest would load its CommonJS
// build, in which Babel cannot turn the gesture callbacks into worklets.
const SWIPEABLE_PACKAGE = 'react-native-gesture-handler/ReanimatedSwipeable';

function preferReactNativeEntry(manifest) {
  return {...manifest, main: manifest['react-native']};
}

module.exports = (request, options) =>
  resolveModule(
    request,
    request === SWIPEABLE_PACKAGE
      ? {...options, packageFilter: preferReactNativeEntry}
      : options,
  );

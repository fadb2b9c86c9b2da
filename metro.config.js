const {getDefaultConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './global.css',
  // Tailwind's spacing scale assumes 16 px; NativeWind defaults to 14.
  inlineRem: 16,
});

const untranspiledPackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'kdbush',
  'nativewind',
  'supercluster',
  'uuid',
];

module.exports = {
  preset: 'react-native',
  // The preset defaults to iOS, where every selectable control has the role `button`.
  haste: {defaultPlatform: 'android', platforms: ['android', 'ios', 'native']},
  resolver: '<rootDir>/test/support/jestResolver.js',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.{ts,tsx}'],
  // These import the server, so Vitest runs them.
  testPathIgnorePatterns: ['<rootDir>/test/(guidance|integration)'],
  testTimeout: 60_000,
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  transform: {'\\.css$': '<rootDir>/test/support/cssTransformer.js'},
  transformIgnorePatterns: [
    `node_modules/(?!(${untranspiledPackages.join('|')})/)`,
  ],
};

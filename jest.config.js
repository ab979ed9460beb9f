const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

/** Name prefixes of the packages that ship ES modules, JSX or Flow. */
const UNTRANSPILED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@gluestack-ui',
  '@shopify/flash-list',
  'magvar',
  'memoize-one',
  'nativewind',
  'standard-navigation',
  'suncalc',
  'uuid',
  'geolib',
];

const sharedConfig = {
  modulePathIgnorePatterns: ['<rootDir>/(server|output|dist)/'],
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    '/node_modules/(@react-native/babel-preset|react-native-(reanimated|worklets)/plugin)/',
  ],
};

const PATH_ALIAS = { '^@/(.*)$': '<rootDir>/$1' };
const ADAPTER_TESTS = '<rootDir>/lib/device/*.test.ts';

function createNativeProject(displayName, preset, testMatch) {
  // `watchPlugins` is a global option, which Jest refuses inside a project.
  const { watchPlugins, ...projectPreset } = preset;
  return {
    ...projectPreset,
    ...sharedConfig,
    displayName,
    testMatch,
    clearMocks: true,
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: [...preset.setupFiles, '<rootDir>/test/setup/nativeModules.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/testingLibrary.ts'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/setup/stylesheet.js',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      // The source that Metro bundles. Babel cannot find the worklets in the CommonJS build.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
      ...preset.moduleNameMapper,
      ...PATH_ALIAS,
    },
  };
}

module.exports = {
  // The first test of a file also compiles the routes, which is slow with a cold cache.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{lib,test}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/lib/device/'],
      moduleNameMapper: PATH_ALIAS,
      transform: {
        '\\.m?[jt]s$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }],
      },
    },
    createNativeProject('ios', iosPreset, [
      ADAPTER_TESTS,
      '<rootDir>/{components,context}/**/*.test.{ts,tsx}',
      '<rootDir>/test/**/*.test.tsx',
    ]),
    createNativeProject('android', androidPreset, [
      ADAPTER_TESTS,
      '<rootDir>/components/{ui,map}/**/*.test.{ts,tsx}',
      '<rootDir>/components/align/incomingUrl.test.tsx',
      '<rootDir>/test/acceptance/**/*.test.tsx',
    ]),
  ],
};

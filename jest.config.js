const preset = require('@react-native/jest-preset');

// Each library that needs a phone, and its file in test/doubles.
const DOUBLES = {
  '@dr.pogodin/react-native-fs': 'fs.ts',
  '@react-native-camera-roll/camera-roll': 'cameraRoll.ts',
  '@sayem314/react-native-keep-awake': 'keepAwake.ts',
  '@shopify/react-native-skia': 'skia.ts',
  'react-native-audio-api': 'audioApi.ts',
  'react-native-image-picker': 'imagePicker.ts',
  'react-native-permissions': 'permissions.ts',
  'react-native-share': 'share.ts',
  'react-native-nitro-modules': 'visionCamera/nitro.tsx',
  'react-native-vision-camera-worklets': 'visionCamera/frameThread.ts',
  'react-native-worklets': 'worklets.ts',
  'react-native-zip-archive': 'zipArchive.ts',
};

// Packages that ship ES modules, JSX or Flow.
const NEEDS_BABEL = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify',
  'pretty-bytes',
];

const phoneProject = platform => ({
  displayName: platform,
  testMatch: [
    '<rootDir>/test/{native,imaging,store,services,screens}/**/*.test.{ts,tsx}',
  ],
  testEnvironment: '<rootDir>/test/setup/environment.js',
  globals: {PHONE_PLATFORM: platform},
  haste: {...preset.haste, defaultPlatform: platform},
  resolver: '<rootDir>/test/setup/resolver.js',
  moduleNameMapper: {
    ...preset.moduleNameMapper,
    ...Object.fromEntries(
      Object.entries(DOUBLES).map(([library, file]) => [
        `^${library}$`,
        `<rootDir>/test/doubles/${file}`,
      ]),
    ),
  },
  transform: {
    ...preset.transform,
    '\\.ttf$': '<rootDir>/test/setup/fontTransformer.js',
  },
  transformIgnorePatterns: [`node_modules/(?!${NEEDS_BABEL.join('|')})`],
  setupFiles: [
    ...preset.setupFiles,
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setup/phone.ts'],
});

module.exports = {
  // Real images are drawn, and a cold run compiles React Native in mid-test.
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'plain',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/{rules,vision}/**/*.test.ts'],
    },
    phoneProject('ios'),
    phoneProject('android'),
    {
      displayName: 'release',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/release/**/*.test.ts'],
    },
  ],
};

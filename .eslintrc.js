// A folder imports only from those after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'theme',
  'services',
  'store',
  'imaging',
  'vision',
  'rules',
  'native',
  'types',
];

const DEVICE = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@react-native-camera-roll/*',
    '@sayem314/react-native-keep-awake',
    'react-native-audio-api',
    'react-native-image-picker',
    'react-native-permissions',
    'react-native-share',
    'react-native-vision-camera*',
    'react-native-zip-archive',
  ],
  message: 'Only src/native touches the device.',
};
const SKIA = {
  group: ['@shopify/react-native-skia'],
  message: 'Only src/imaging draws with Skia.',
};
const NOT_PLAIN = {
  group: ['react', 'react-*', '@react-*', 'zustand', '**/native/*'],
  message: 'Rules and vision are plain TypeScript: no React and no device.',
};
const NOT_SHIPPED = {
  group: ['**/dev/*', '**/test/*', '**/bench/*'],
  message: 'A release holds nothing from dev, test or bench.',
};

const forbid = (files, ...patterns) => ({
  files,
  rules: {
    'no-console': 'error',
    'no-restricted-imports': ['error', {patterns: [NOT_SHIPPED, ...patterns]}],
  },
});

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  env: {es2022: true},
  ignorePatterns: ['dist/', 'build/', 'android/', 'ios/', 'vendor/'],
  rules: {
    'react-native/no-color-literals': 'error',
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-restricted-paths': [
      'error',
      {
        zones: LAYERS.slice(1).map((layer, index) => ({
          target: `src/${layer}`,
          from: LAYERS.slice(0, index + 1).map(above => `src/${above}`),
        })),
      },
    ],
  },
  settings: {'import/ignore': ['node_modules']},
  overrides: [
    {files: ['*.mts', '*.mjs'], parser: '@typescript-eslint/parser'},
    forbid(['App.tsx', 'src/**'], DEVICE, SKIA),
    forbid(['src/native/**'], SKIA),
    forbid(['src/imaging/**'], DEVICE),
    forbid(['src/rules/**', 'src/vision/**'], DEVICE, SKIA, NOT_PLAIN),
    {
      files: ['src/**/*.ts'],
      rules: {'@typescript-eslint/explicit-module-boundary-types': 'error'},
    },
    {
      // Pixel, byte and seed arithmetic.
      files: ['src/{vision,imaging}/**', '{test,dev,bench}/**'],
      rules: {'no-bitwise': 'off'},
    },
    {files: ['test/**'], env: {jest: true, node: true}},
    {files: ['{bench,scripts}/**'], env: {node: true}},
    {
      files: ['*.web.*', '{web,dev,bench,test/browser}/**'],
      env: {browser: true},
    },
  ],
};

import {fileURLToPath} from 'node:url';
import {defineConfig, type Plugin} from 'vite';
import {rnw} from 'vite-plugin-rnw';

/** Comes after the React Native plugin, whose settings it overrides. */
const skiaInWorkers: Plugin = {
  name: 'skia-in-workers',
  enforce: 'post',
  config: () => ({
    // A worker has no `window`.
    define: {global: 'globalThis'},
    resolve: {
      // As a list, it is tried before the alias for all of `react-native`.
      alias: [
        {
          find: 'react-native/Libraries/Image/AssetRegistry',
          replacement: 'react-native-web/dist/modules/AssetRegistry',
        },
      ],
    },
  }),
};

const HARMLESS_WARNINGS = [
  // CanvasKit names `fs` and `path`, but asks for them only under Node.
  /externalized.*canvaskit-wasm/,
  // A worker runs as plain modules the files that a phone runs as worklets.
  /module level directive "worklet"/,
];

// Serve this with `vite preview`. The dev server pre-bundles dependencies
// without Babel, which Reanimated's worklets need.
export default defineConfig({
  root: fileURLToPath(new URL('web', import.meta.url)),
  base: './',
  appType: 'mpa',
  clearScreen: false,
  plugins: [
    rnw({babel: {plugins: ['react-native-worklets/plugin']}}),
    skiaInWorkers,
  ],
  worker: {format: 'es', plugins: () => [rnw()]},
  build: {
    outDir: '../dist',
    emptyOutDir: true,
    reportCompressedSize: false,
    // Every screen is in one bundle, as on a phone.
    chunkSizeWarningLimit: 4000,
    rolldownOptions: {
      checks: {pluginTimings: false},
      onLog(level, log, print) {
        if (!HARMLESS_WARNINGS.some(warning => warning.test(log.message))) {
          print(level, log);
        }
      },
    },
  },
  preview: {host: '127.0.0.1', port: 4170},
});

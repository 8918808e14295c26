import {fileURLToPath} from 'node:url';
import {defineConfig} from 'vite';
import {rnw} from 'vite-plugin-rnw';

const HARMLESS_WARNINGS = [
  // CanvasKit names `fs` and `path`, but asks for them only under Node.
  /externalized.*canvaskit-wasm/,
  // A worker runs as plain modules the files that a phone runs as worklets.
  /module level directive "worklet"/,
];

// A slow machine would otherwise print a profile of each build.
const checks = {bundlerTimings: false};

// Serve this with `vite preview`. The dev server pre-bundles dependencies
// without Babel, which Reanimated's worklets need.
export default defineConfig({
  root: fileURLToPath(new URL('web', import.meta.url)),
  base: './',
  appType: 'mpa',
  clearScreen: false,
  plugins: [rnw({babel: {plugins: ['react-native-worklets/plugin']}})],
  worker: {format: 'es', rolldownOptions: {checks}},
  build: {
    outDir: '../dist',
    emptyOutDir: true,
    reportCompressedSize: false,
    // Every screen is in one bundle, as on a phone.
    chunkSizeWarningLimit: 4000,
    rolldownOptions: {
      checks,
      onLog(level, log, print) {
        if (!HARMLESS_WARNINGS.some(warning => warning.test(log.message))) {
          print(level, log);
        }
      },
    },
  },
  preview: {host: '127.0.0.1', port: 4170},
});

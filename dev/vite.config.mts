import {defineConfig, mergeConfig, type Plugin} from 'vite';
import appConfig from '../vite.config.mts';

/** The demo is the app's own page, started from the entry in this folder. */
const demoEntry: Plugin = {
  name: 'demo-entry',
  transformIndexHtml: {
    order: 'pre',
    handler: html => html.replace('./main.ts', '../dev/main.ts'),
  },
};

export default mergeConfig(
  appConfig,
  defineConfig({
    plugins: [demoEntry],
    build: {outDir: '../build/demo'},
    preview: {port: 4171},
  }),
);

import {defineConfig} from '@playwright/test';
import {findChromium} from './scripts/chromium';
import {DEMO_URL, WEB_URL} from './test/browser/support/servers';

// Workers read this file again, and inherit the answer.
process.env.CHROME_PATH = findChromium();

/**
 * Vite serves each config once in a checkout. To test against servers that are
 * running, set REUSE_SERVERS, DEMO_PORT and WEB_PORT.
 */
function buildAndServe(viteConfig: string, url: string) {
  const {port, pathname} = new URL(url);
  const build = `--config ${viteConfig} --outDir ../build/test-${port}`;
  return {
    command: `npx vite build ${build} && npx vite preview ${build} --port ${port} --strictPort --base ${pathname}`,
    url,
    reuseExistingServer: Boolean(process.env.REUSE_SERVERS),
    timeout: 300_000,
  };
}

export default defineConfig({
  testDir: 'test/browser',
  outputDir: `test-results/${new URL(DEMO_URL).port}`,
  workers: 1,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: {timeout: 20_000},
  use: {
    baseURL: DEMO_URL,
    viewport: {width: 390, height: 844},
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: process.env.CHROME_PATH},
  },
  webServer: [
    buildAndServe('dev/vite.config.mts', DEMO_URL),
    buildAndServe('vite.config.mts', WEB_URL),
  ],
});

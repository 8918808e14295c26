import {defineConfig} from '@playwright/test';
import {findChromium} from './scripts/chromium';
import {DEMO_URL, WEB_URL} from './test/browser/support/servers';

// Workers read this file again, and inherit the answer.
process.env.CHROME_PATH = findChromium();

/** The tests have builds of their own, so they leave a running demo alone. */
function buildAndServe(build: 'demo' | 'release', url: string) {
  const {port, pathname} = new URL(url);
  const config = `--config test/browser/builds/${build}.config.mts`;
  return {
    command: `npx vite build ${config} && npx vite preview ${config} --port ${port} --strictPort --base ${pathname}`,
    url,
    timeout: 300_000,
  };
}

export default defineConfig({
  testDir: 'test/browser',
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
    buildAndServe('demo', DEMO_URL),
    buildAndServe('release', WEB_URL),
  ],
});

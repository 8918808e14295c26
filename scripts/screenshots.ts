// Makes the README's picture from the practice booth's build.
import {chromium} from '@playwright/test';
import sharp from 'sharp';
import {tour} from '../test/browser/support/tour';
import {findChromium} from './chromium';

const SHOWN = ['crop-setup', 'capture', 'preview', 'results'];
const VIEWPORT = {width: 390, height: 844};
const GAP = 20;
const SETTLE_MS = 2500;

async function takeScreenshots(url: string): Promise<Buffer[]> {
  const browser = await chromium.launch({executablePath: findChromium()});
  try {
    const page = await browser.newPage({viewport: VIEWPORT});
    await page.goto(url);
    await page.addStyleTag({content: '#practice-booth {display: none}'});
    const shots: Buffer[] = [];
    await tour(page, async name => {
      if (SHOWN.includes(name)) {
        await page.mouse.move(0, 0);
        await page.waitForTimeout(SETTLE_MS);
        shots.push(await page.screenshot());
      }
    });
    return shots;
  } finally {
    await browser.close();
  }
}

async function main(): Promise<void> {
  const {preview} = await import('vite');
  const server = await preview({configFile: 'dev/vite.config.mts'});
  const shots = await takeScreenshots(server.resolvedUrls!.local[0]).finally(
    () => server.close(),
  );
  const step = VIEWPORT.width + GAP;
  const size = {
    width: shots.length * step + GAP,
    height: VIEWPORT.height + 2 * GAP,
  };
  await sharp({create: {...size, channels: 3, background: '#cfd8dc'}})
    .composite(
      shots.map((input, index) => ({
        input,
        left: GAP + index * step,
        top: GAP,
      })),
    )
    .png({compressionLevel: 9})
    .toFile('docs/screens.png');
}

main();

import {expect, test} from '@playwright/test';
import {unzipSync} from 'fflate';
import {swatch, upTo} from '../support/swatches';
import {expectRightPairs} from './support/pairs';
import {sellerAt} from './support/seller';
import {WEB_URL} from './support/servers';

// The release build, from a sub-path, in a browser that has no camera.

test.use({permissions: ['camera']});
test.beforeEach(({context}) =>
  context.addInitScript(url => {
    if (location.href === url) {
      navigator.mediaDevices.getUserMedia = () =>
        Promise.reject(new DOMException('', 'NotFoundError'));
    }
  }, WEB_URL),
);

test('20 imported photos leave as a ZIP of straightened pairs with a manifest', async ({
  page,
}) => {
  const seller = sellerAt(page);
  await page.goto('./');
  await seller.sees('No sessions yet');
  const scans = [];
  for (let number = 20; number >= 1; number--) {
    const buffer = await seller.booth.photo(
      Math.ceil(number / 2),
      number % 2 ? 'front' : 'back',
    );
    scans.push({name: `scan ${number}.JPG`, mimeType: 'image/jpeg', buffer});
  }

  await page.goto(WEB_URL);
  await seller.startSession('Box', 'Front and back', 'Smart edge (beta)');
  await seller.sees('No camera');
  expect(await page.evaluate(() => window.booth)).toBeUndefined();
  await seller.pick('Import Photos', scans);
  await seller.tap('Process');
  await seller.sees('0 failed detections', 120_000);

  const zip = (await seller.download('Export ZIP', 1)).get('box_0001-0010.zip');
  const {'manifest.csv': manifest, ...pictures} = unzipSync(zip);
  await expectRightPairs(Object.entries(pictures), 10);
  const rows = new TextDecoder().decode(manifest).split('\r\n');
  expect([rows.length, rows[10]]).toEqual([
    11,
    'Box,10,box_0010_F.jpg,box_0010_B.jpg',
  ]);
});

test('a second tab waits, and takes over when the first closes', async ({
  page,
  context,
}) => {
  await page.goto(WEB_URL);
  await sellerAt(page).sees('No sessions yet');
  const second = await context.newPage();
  await second.goto(WEB_URL);
  await sellerAt(second).sees('Cardstill is open in another tab');

  await page.bringToFront();
  await sellerAt(page).startSession('箱 🎴');
  await sellerAt(page).sees('No camera');
  await page.close();
  await sellerAt(second).sees('箱 🎴');
});

test('the browser’s Back goes to Home, where a swipe deletes after a question', async ({
  page,
}) => {
  const seller = sellerAt(page);
  await page.goto(WEB_URL);
  await seller.startSession('Box');
  await seller.sees('No camera');
  await page.evaluate(() => history.back());

  const row = await seller.button(/^Box/).boundingBox();
  await page.mouse.move(row.x + 250, row.y + 30);
  await page.mouse.down();
  await page.mouse.move(row.x + 60, row.y + 30, {steps: 12});
  await page.mouse.up();
  await seller.sees('Delete “Box”?');
  await seller.tap('Delete');
  await seller.sees('No sessions yet');
  await page.reload();
  await seller.sees('No sessions yet');
});

test('a long Preview mounts only the rows in view, and keeps its place', async ({
  page,
}) => {
  const seller = sellerAt(page);
  await page.goto(WEB_URL);
  await seller.tap('New Session');
  await seller.type('Name', 'Box');
  await seller.choose('Front and back');
  await seller.tap('More options');
  const scans = upTo(100).map(async number => ({
    name: `${number}.jpg`,
    mimeType: 'image/jpeg',
    buffer: await swatch(number),
  }));
  await seller.pick('Import Photos', await Promise.all(scans));
  await seller.sees('100 photos, and any still to come');
  await seller.tap('Save');

  await seller.button('Card 1, front').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(seller.button('Card 30, back')).toBeInViewport({timeout: 200});
  }).toPass({intervals: [0]});
  await seller.tap('Card 30, back');
  await seller.tap('Swap Sides');
  await seller.sees('Swapped the sides of card 30');
  await expect(seller.button('Card 30, back')).toBeInViewport();

  await seller.tap('Process');
  await seller.sees('100 files ready', 150_000);
  expect(await page.locator('[aria-label^="Card "]').count()).toBeLessThan(40);
});

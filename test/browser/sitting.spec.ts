import {expect, test} from '@playwright/test';
import sharp from 'sharp';
import {expectRightPairs} from './support/pairs';
import {sellerAt} from './support/seller';
import {DEMO_URL} from './support/servers';

async function reachCapture(page) {
  const seller = sellerAt(page);
  await page.goto('./');
  await seller.startSession('Box', 'Front and back');
  await seller.setUpBooth();
  await seller.shootOffered();
  return seller;
}

test('four sides become four named squares, with no request to another host', async ({
  page,
  context,
}) => {
  const origins = new Set();
  context.on('request', request => origins.add(new URL(request.url()).origin));
  const errors = [];
  page.on('pageerror', error => errors.push(error));
  // The page's own policy stops a foreign request before it is sent, and logs it.
  page.on(
    'console',
    line => line.type() === 'error' && errors.push(line.text()),
  );

  const seller = await reachCapture(page);
  for (let side = 2; side <= 4; side++) {
    await seller.counts(() => seller.tap('Next side'));
  }
  await seller.tap('Finish');
  await seller.tap('Process');

  const files = await seller.download('Share All', 4);
  await expectRightPairs(files, 2);
  for (const bytes of files.values()) {
    expect(await sharp(bytes).metadata()).toMatchObject({
      format: 'jpeg',
      width: 1600,
      height: 1600,
    });
    const {info} = await sharp(bytes)
      .trim()
      .toBuffer({resolveWithObject: true});
    expect(info.height).toBeCloseTo(1440, -1);
    expect(info.width / info.height).toBeCloseTo(63 / 88, 2);
  }
  expect([...origins]).toEqual([new URL(DEMO_URL).origin]);
  expect(errors).toEqual([]);
});

test('20 cards with gaps, nudges and passing hands give exactly 20 right pairs', async ({
  page,
}) => {
  test.setTimeout(600_000);
  const seller = await reachCapture(page);
  const disturb = async (move, verdict) => {
    await move();
    await seller.sees(verdict);
  };
  await seller.lay(1, 'back');
  for (let card = 2; card <= 20; card++) {
    if (card % 3 === 0) {
      await disturb(seller.booth.takeAway, 'No card');
    }
    await seller.lay(card, 'front');
    if (card % 4 === 0) {
      await disturb(seller.booth.nudge, 'Same card');
    }
    await seller.lay(card, 'back');
    if (card % 5 === 0) {
      await disturb(seller.booth.passHand, 'Same card');
    }
  }
  await seller.tap('Finish');
  await seller.sees('All (40)');
  await seller.sees('Needs a look (0)');
  await seller.tap('Process');
  await expectRightPairs(await seller.download('Share All', 40), 20);
});

test('a doubled front and a missed back are found, and mended in three taps each', async ({
  page,
}) => {
  const seller = await reachCapture(page);
  for (const face of '1b 2f 2b 3f out 3f 3b 4f 5f 5b'.split(' ')) {
    if (face === 'out') {
      await seller.booth.takeAway();
      await seller.sees('No card');
    } else {
      await seller.lay(Number(face[0]), face[1] === 'f' ? 'front' : 'back');
    }
  }
  await seller.booth.takeAway();
  await seller.tap('Finish');
  await seller.sees('Needs a look (2)');

  await seller.tap('Card 3, back: Possible slip');
  await seller.tap('Extra shot');

  await seller.tap('Card 4, back: Possible slip');
  await seller.tap('Insert Before');
  await seller.tap('Shoot Now');
  await expect(seller.button('Shutter')).toBeEnabled();
  await seller.booth.lay(4, 'back');

  await seller.sees('Needs a look (0)');
  await seller.tap('Process');
  await expectRightPairs(await seller.download('Share All', 10), 5);
});

test('a page closed in mid-capture and in mid-Process carries on', async ({
  page,
  context,
}) => {
  let seller = await reachCapture(page);
  const reopen = async () => {
    await page.close();
    page = await context.newPage();
    await page.goto('./');
    seller = sellerAt(page);
  };

  // The booth opens on the front that is already shot.
  await reopen();
  await seller.tap(/^Box/);
  await seller.sees('Card 1 — BACK');
  await expect(seller.button('Shutter')).toBeEnabled();
  for (let side = 2; side <= 6; side++) {
    await seller.counts(seller.booth.nextSide);
  }
  await seller.tap('Finish');
  await seller.tap('Edit Style');
  await seller.type('Output size', '3000');
  await seller.tap('Save');
  await seller.tap('Process');
  await seller.sees('Making your files');

  await reopen();
  await seller.tap(/^Box.*6 photos.*Ready/);
  await seller.tap('Process');
  await expectRightPairs(await seller.download('Share All', 6), 3);
});

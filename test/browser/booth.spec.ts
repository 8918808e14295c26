import {expect, type Page, test} from '@playwright/test';
import sharp from 'sharp';
import {boothOf} from './support/booth';
import {readCard} from './support/readCard';

/** Opens the camera as any page would, with no help from the app. */
async function openCamera(page: Page) {
  const player = await page.evaluateHandle(async () => {
    const stream = await navigator.mediaDevices.getUserMedia({video: true});
    const video = document.createElement('video');
    video.muted = true;
    video.srcObject = stream;
    await video.play();
    return {stream, video};
  });
  return {
    close: () => player.evaluate(({stream}) => stream.getTracks()[0].stop()),
    async read() {
      const url = await player.evaluate(async ({video}) => {
        await new Promise(resolve => video.requestVideoFrameCallback(resolve));
        const canvas = document.createElement('canvas');
        canvas.width = video.videoWidth;
        canvas.height = video.videoHeight;
        canvas.getContext('2d')?.drawImage(video, 0, 0);
        return canvas.toDataURL('image/jpeg');
      });
      return readCard(Buffer.from(url.split(',')[1], 'base64'));
    },
  };
}

test.beforeEach(({page}) => page.goto('/'));

test('the camera shows each side that the hand deals', async ({page}) => {
  const booth = boothOf(page);
  const camera = await openCamera(page);
  expect(await camera.read()).toEqual({card: 1, side: 'front'});

  await booth.nextSide();
  expect(await camera.read()).toEqual({card: 1, side: 'back'});

  await booth.lay(37, 'back');
  await booth.nudge();
  await booth.passHand();
  await booth.bumpMount(0.05, -0.03);
  expect(await camera.read()).toEqual({card: 37, side: 'back'});

  await booth.takeAway();
  await expect(camera.read()).rejects.toThrow('no practice card');
});

test('dealing stops with the camera, which reopens on a front', async ({
  page,
}) => {
  const keepDealing = page.getByRole('button', {name: 'Keep dealing'});
  await expect(keepDealing).toBeDisabled();

  const camera = await openCamera(page);
  await keepDealing.click();
  await expect(page.getByText('back up')).toBeVisible();
  await camera.close();

  const reopened = await openCamera(page);
  expect(await reopened.read()).toMatchObject({side: 'front'});
  await expect(keepDealing).toHaveAttribute('aria-pressed', 'false');
});

test('the reader knows a small card on white or black', async ({page}) => {
  for (const [card, side, background] of [
    [4, 'front', 'white'],
    [682, 'back', 'black'],
  ] as const) {
    const output = await sharp(await boothOf(page).photo(card, side))
      .resize(500, 500, {fit: 'contain', background})
      .jpeg({quality: 90})
      .toBuffer();
    expect(await readCard(output)).toEqual({card, side});
  }
});

test('the reader refuses a card that is not upright', async ({page}) => {
  const photo = await boothOf(page).photo(3, 'back');
  const turned = [20, 90, 180, 270].map(angle => sharp(photo).rotate(angle));
  for (const picture of [...turned, sharp(photo).flop()]) {
    await expect(readCard(await picture.toBuffer())).rejects.toThrow(
      'not upright',
    );
  }
});

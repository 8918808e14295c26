import type {Page} from '@playwright/test';
import type {Booth, Side} from '../../../dev/booth/types';

/** The page's `window.booth`, for a test to call directly. */
export function boothOf(page: Page) {
  const moves: Omit<Booth, 'photo'> = {
    lay: (...face) => page.evaluate(args => window.booth.lay(...args), face),
    takeAway: () => page.evaluate(() => window.booth.takeAway()),
    nudge: () => page.evaluate(() => window.booth.nudge()),
    passHand: () => page.evaluate(() => window.booth.passHand()),
    bumpMount: (...by) =>
      page.evaluate(args => window.booth.bumpMount(...args), by),
    nextSide: () => page.evaluate(() => window.booth.nextSide()),
  };

  async function photo(card: number, side: Side): Promise<Buffer> {
    const base64 = await page.evaluate(
      face => window.booth.photo(face.card, face.side),
      {card, side},
    );
    return Buffer.from(base64, 'base64');
  }

  return {...moves, photo};
}

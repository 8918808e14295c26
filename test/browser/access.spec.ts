import {expect, test} from '@playwright/test';
import axe from 'axe-core';
import {tour} from './support/tour';

const FADE_MS = 400;

/** Runs in the page. */
async function findBarriers() {
  const {violations} = await window.axe.run();
  const serious = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map(({html}) => `${id}: ${html}`));
  const controls = document.querySelectorAll(
    'button, input, [role=radio], [role=checkbox], [role=switch], [role=slider]',
  );
  const awkward = [...controls].flatMap(control => {
    const {width, height, right} = control.getBoundingClientRect();
    const isAwkward =
      width > 0 && (Math.min(width, height) < 43.5 || right > innerWidth);
    return isAwkward
      ? `small or cut off: ${control.ariaLabel ?? control.textContent}`
      : [];
  });
  return [...serious, ...awkward];
}

for (const [colorScheme, width, height] of [
  ['light', 320, 568],
  ['dark', 390, 844],
]) {
  test(`no screen has a serious barrier in the ${colorScheme} theme at ${width} px`, async ({
    page,
  }) => {
    test.setTimeout(400_000);
    await page.setViewportSize({width, height});
    await page.emulateMedia({colorScheme});
    await page.goto('./');
    await page.evaluate(axe.source);
    await tour(page, async name => {
      await page.waitForTimeout(FADE_MS);
      expect.soft(await page.evaluate(findBarriers), name).toEqual([]);
    });
  });
}

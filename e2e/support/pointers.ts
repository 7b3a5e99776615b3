import { expect } from '@playwright/test';

/** A point of an element: in its middle across, and at a fraction of its height. */
export async function pointOn(locator, down = 0.5) {
  await expect(locator).toBeVisible();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height * down };
}

export function mouseOf(page) {
  const moveTo = ({ x, y }) => page.mouse.move(x, y, { steps: 4 });
  return {
    page,
    moveTo,
    /** Goes down, and just far enough that it is no click. */
    async press({ x, y }) {
      await page.mouse.move(x, y);
      await page.mouse.down();
      await moveTo({ x: x + 8, y });
    },
    release: () => page.mouse.up(),
  };
}

/** Real touch input, for a context opened with `hasTouch`. */
export async function fingerOf(page) {
  const browser = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    browser.send('Input.dispatchTouchEvent', { type, touchPoints });
  let at;

  const press = (point) => touch('touchStart', (at = point));
  const release = () => touch('touchEnd');
  async function moveTo(point) {
    const { x, y } = at;
    at = point;
    // It slows down as a finger does.
    for (const part of [0.5, 0.8, 0.98, 1]) {
      await touch('touchMove', { x: x + (point.x - x) * part, y: y + (point.y - y) * part });
    }
  }

  return {
    page,
    press,
    moveTo,
    release,
    /** It sets off at once, so that a busy test runner can't turn it into a hold. */
    async swipe({ x, y }, down) {
      await Promise.all([press({ x, y }), moveTo({ x, y: y + down })]);
      await release();
    },
  };
}

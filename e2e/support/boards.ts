import { foundTeam, layoutOf } from '../../apps/server/src/features/boards/testing/team';
import { expect, test as base } from './fixtures';

export const test = base.extend({
  team: async ({ company }, provide) => provide(await foundTeam(company)),
});

export const column = (page, name) => page.getByRole('group', { name, exact: true });
export const card = (scope, title) =>
  scope.getByRole('button', { name: new RegExp(`^${title} \\d+%`) });
export const gap = (scope) => scope.getByRole('img', { name: 'The card will land here' });

export const expectProgress = (page, percent) =>
  expect(page.getByRole('progressbar', { name: 'Board progress' })).toHaveAttribute(
    'aria-valuenow',
    String(percent),
  );

/** The titles that a column has drawn, from the top. A recycling list's markup is in no order. */
export function titlesIn(page, name) {
  return column(page, name)
    .getByRole('button', { name: /\d+%/ })
    .evaluateAll((cards) =>
      cards
        .sort((one, other) => one.getBoundingClientRect().top - other.getBoundingClientRect().top)
        .map((element) => element.firstElementChild.textContent),
    );
}

/** Holds both what the page shows and what the server stores to one layout. */
export async function expectLayout(page, person, board, layout) {
  await expect.poll(() => layoutOf(person, board)).toEqual(layout);
  await expect
    .poll(() => Promise.all(['To do', 'In progress', 'Done'].map((name) => titlesIn(page, name))))
    .toEqual(layout);
}

/** A point of an element: in its middle across, and at a fraction of its height. */
export async function pointOn(locator, down = 0.5) {
  await expect(locator).toBeVisible();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height * down };
}

export function mouseOf(page) {
  const moveTo = ({ x, y }) => page.mouse.move(x, y, { steps: 4 });
  return {
    moveTo,
    async lift(title) {
      const { x, y } = await pointOn(card(page, title));
      await page.mouse.move(x, y);
      await page.mouse.down();
      await moveTo({ x: x + 8, y });
      await expect(gap(page)).toBeVisible();
    },
    release: () => page.mouse.up(),
  };
}

export async function fingerOf(page) {
  const browser = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    browser.send('Input.dispatchTouchEvent', { type, touchPoints });
  let at;
  const press = (point) => touch('touchStart', (at = point));
  return {
    async moveTo({ x, y }) {
      for (const part of [0.25, 0.5, 0.75, 1]) {
        await touch('touchMove', { x: at.x + (x - at.x) * part, y: at.y + (y - at.y) * part });
      }
      at = { x, y };
    },
    async lift(title) {
      await press(await pointOn(card(page, title)));
      await expect(gap(page)).toBeVisible();
    },
    release: () => touch('touchEnd'),
    /** One quick stroke, timed by the browser so that a busy test runner can't turn it into a hold. */
    swipe: (from, xDistance, yDistance) =>
      browser.send('Input.synthesizeScrollGesture', {
        ...from,
        xDistance,
        yDistance,
        gestureSourceType: 'touch',
        speed: 2000,
      }),
  };
}

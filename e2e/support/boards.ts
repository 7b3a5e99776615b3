import { setTimeout } from 'node:timers/promises';

import { DAY, shiftDate } from '@office/core/common';

import { foundTeam, layoutOf } from '../../apps/server/src/features/boards/testing/team';
import { expect, test as base } from './fixtures';
import { pointOn } from './pointers';

/** Due dates count from today, so a test must begin and end on the same day. */
async function waitIfMidnightIsNear(testInfo) {
  const untilMidnight = DAY - (Date.now() % DAY);
  if (untilMidnight > testInfo.timeout) return;
  testInfo.setTimeout(testInfo.timeout + untilMidnight);
  await setTimeout(untilMidnight);
}

export const test = base.extend({
  team: async ({ company }, provide, testInfo) => {
    await waitIfMidnightIsNear(testInfo);
    await provide(await foundTeam(company));
  },
});

export const inDays = (days) => shiftDate(new Date().toISOString(), days);

export const tile = (page, label) => page.getByRole('button', { name: new RegExp(`^${label} `) });
export const checkbox = (page, name) => page.getByRole('checkbox', { name });
export const column = (page, name) => page.getByRole('group', { name, exact: true });
export const card = (scope, title) =>
  scope.getByRole('button', { name: new RegExp(`^${title} \\d+%`) });
export const gap = (scope) => scope.getByRole('img', { name: 'The card will land here' });

export const expectProgress = (page, percent) =>
  expect(page.getByRole('progressbar', { name: 'Board progress' })).toHaveAttribute(
    'aria-valuenow',
    String(percent),
  );

export const cardsIn = (scope) => scope.getByRole('button', { name: /\d+%/ });

/** The titles that a column has drawn, in the order that a screen reader meets them. */
export const titlesIn = (page, name) =>
  cardsIn(column(page, name)).locator('> :first-child').allTextContents();

/** Holds both what the page shows and what the server stores to one layout. */
export async function expectLayout(page, person, board, layout) {
  await expect.poll(() => layoutOf(person, board)).toEqual(layout);
  await expect
    .poll(() => Promise.all(['To do', 'In progress', 'Done'].map((name) => titlesIn(page, name))))
    .toEqual(layout);
}

export async function lift(pointer, title) {
  await pointer.press(await pointOn(card(pointer.page, title)));
  await expect(gap(pointer.page)).toBeVisible();
}

import { foundTeam, layoutOf } from '../../apps/server/src/features/boards/testing/team';
import { expect, test as base } from './fixtures';
import { pointOn } from './pointers';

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

export async function lift(pointer, title) {
  await pointer.press(await pointOn(card(pointer.page, title)));
  await expect(gap(pointer.page)).toBeVisible();
}

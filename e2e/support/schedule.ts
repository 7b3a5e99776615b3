import { mouseOf } from './pointers';

// Far enough ahead never to be past. 5 March 2091 is a Monday.
export const MONDAY = '/?date=2091-03-05';

export const at = (day, start, end) => ({
  startAt: `2091-03-${day}T${start}:00.000Z`,
  endAt: `2091-03-${day}T${end}:00.000Z`,
});
export const named = (page, name) => page.getByRole('button', { name });
export const markedDays = (page) => named(page, /, \d+ items?$/);
export const day = (page, number) => named(page, new RegExp(`day,? ${number} March, `));

export async function drag(page, from, by) {
  const mouse = mouseOf(page);
  await mouse.press(from);
  await mouse.moveTo({ x: from.x + by.x, y: from.y + by.y });
  await mouse.release();
}

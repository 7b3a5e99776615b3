import { cardsIn, test } from './support/boards';
import { expect } from './support/fixtures';

const SMALL = { viewport: { width: 360, height: 640 } };

async function expectWhole(rows, count) {
  for (let index = 0; index < count; index += 1) {
    await expect(rows.nth(index)).toBeInViewport({ ratio: 1 });
  }
}

test('a small phone shows three cards of a board, and two items under the month', async ({
  open,
  team,
}) => {
  const board = await team.boardWith(['Brief', 'Budget', 'Venue']);
  // This month spans six weeks.
  for (const hour of [10, 12]) {
    const [startAt, endAt] = [hour, hour + 1].map((at) => `2091-04-10T${at}:00:00Z`);
    await team.lead.post('/schedule', { title: 'Review', startAt, endAt });
  }

  const page = await open(team.lead, board.path, SMALL);
  await expectWhole(cardsIn(page), 3);
  await page.goto('/?date=2091-04-10');
  await expectWhole(page.getByRole('button', { name: /^Review/ }), 2);
});

test('a phone shows eight short posts', async ({ open, company: { admin } }) => {
  const { id } = await admin.post('/topics', { title: 'Lunch', text: 'Where shall we go?' });
  for (let number = 2; number <= 8; number += 1) {
    await admin.post(`/topics/${id}/posts`, { text: `Idea ${number}` });
  }
  const page = await open(admin, `/topics/${id}`);
  await expectWhole(page.getByRole('article'), 8);
});

import { layoutOf } from '../apps/server/src/features/boards/testing/team';
import { card, cardsIn, checkbox, inDays, test, tile, titlesIn } from './support/boards';
import { expect, WIDE } from './support/fixtures';
import { button, choose, expectAccessible, field, tab, text } from './support/page';

const headings = (page) => page.getByRole('heading', { level: 2 });

test('a label shows on its card, and the filter and the view are remembered', async ({
  open,
  team,
}) => {
  const board = await team.boardWith(['Plan', 'Build']);
  const { path } = board.cards.Plan;
  await team.lead.post(`${path}/checklist`, { text: 'Draft' });
  await team.lead.post(`${path}/comments`, { text: 'Hello' });
  const page = await open(team.sam, board.path);

  await card(page, 'Plan').click();
  await button(page, 'Add a label').click();
  await button(page, 'New label').click();
  await expect(field(page, 'Name')).toBeFocused();
  await field(page, 'Name').fill('Urgent');
  await page.getByRole('radio', { name: 'Red' }).click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(checkbox(page, 'Urgent')).toBeChecked();
  await button(page, 'Done').click();
  await expect(button(page, 'Change the labels')).toBeVisible();
  await page.goBack();
  await expect(card(page, 'Plan')).toHaveAccessibleName(/0 of 1 done 1 comment Urgent$/);

  await button(page, 'Filter').click();
  await checkbox(page, 'Urgent').click();
  await button(page, 'Done').click();
  await expect(page).toHaveURL(/label=/);
  const colleague = await open(team.lead, page.url());
  await expect.poll(() => titlesIn(colleague, 'To do')).toEqual(['Plan']);

  await button(page, 'Show as a list').click();
  await choose(page, 'Group', 'Label');
  await page.goto(board.path);
  await expect(headings(page)).toHaveText(['Urgent']);
  await expect(page).toHaveURL(/label=/);
  await page.getByRole('button', { name: 'Filter' }).click();
  await button(page, 'Clear the filter').click();
  await button(page, 'Done').click();
  await expect(headings(page)).toHaveText(['Urgent', 'No label']);
  await checkbox(page, 'Done: Build').click();
  await expect.poll(() => layoutOf(team.sam, board)).toEqual([['Plan'], [], ['Build']]);
  await expectAccessible(page);
});

test('several cards are assigned, dated and moved at once, with Undo', async ({ open, team }) => {
  const board = await team.boardWith(['Plan', 'Build', 'Ship']);
  const page = await open(team.lead, board.path, WIDE);
  const stored = async () => (await team.lead.get(board.path)).tasks;

  await button(page, 'Select tasks').click();
  await checkbox(page, 'Select all in To do').click();
  await checkbox(page, 'Build').click();
  await expect(text(page, '2 selected')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Assign').click();
  await page.getByRole('radio', { name: 'Sam Sales' }).click();
  await button(page, 'Date').click();
  await button(page, 'In a week').click();
  await button(page, 'Move').click();
  await page.getByRole('radio', { name: 'In progress' }).click();
  await expect(text(page, '2 tasks moved')).toBeVisible();
  await expect.poll(() => layoutOf(team.sam, board)).toEqual([['Build'], ['Plan', 'Ship'], []]);

  await button(page, 'Undo').click();
  const changed = { columnId: board.toDo.id, assigneeId: team.sam.id, dueDate: inDays(7) };
  await expect.poll(stored).toMatchObject([changed, { assigneeId: null }, changed]);
});

test('a task of my own is added, repeated and finished wherever it shows', async ({
  open,
  team,
}) => {
  const { lead, sam } = team;
  await sam.patch((await team.boardWith(['Approve'])).cards.Approve.path, { assigneeId: lead.id });
  const dueDates = async () => (await sam.get('/tasks?done=false')).items.map((it) => it.dueDate);
  const page = await open(sam, '/boards?view=tasks');

  await button(page, 'New task').click();
  await field(page, 'Title').fill('Water the plants');
  await button(page, 'Today').click();
  await expectAccessible(page);
  await button(page, 'Add').click();
  await text(page, 'Water the plants').click();
  await tile(page, 'Due date').click();
  await choose(page, 'Repeat', 'Daily');
  await button(page, 'Save').click();
  await button(page, 'Mark as done').click();
  await expect.poll(dueDates).toEqual([inDays(1)]);
  await button(page, 'Undo').click();
  await expect.poll(dueDates).toEqual([inDays(0)]);

  await page.goto('/');
  await checkbox(page, 'Done: Water the plants').click();
  await expect.poll(dueDates).toEqual([inDays(1)]);
  await page.goto('/boards');
  await tab(page, 'My tasks').click();
  await checkbox(page, 'Done: Water the plants').click();
  await expect.poll(dueDates).toEqual([inDays(2)]);
  await checkbox(page, 'Given to others').click();
  await expect(page.getByRole('button', { name: 'Approve' })).toContainText('Lea Lead');
  await expectAccessible(page);
});

test('a plan is worked out in steps, copied, and a task moved to the copy', async ({
  open,
  team,
}) => {
  const { lead, sam } = team;
  const board = await team.boardWith(['Plan']);
  const { path } = board.cards.Plan;
  await lead.patch(path, { description: '## Aim', assigneeId: sam.id, dueDate: inDays(-30) });
  for (const step of ['Draft', 'Print']) await lead.post(`${path}/checklist`, { text: step });
  const page = await open(lead, path, WIDE);

  await expect(page.getByRole('heading', { name: 'Aim' })).toBeVisible();
  await button(page, 'Step “Print”').click();
  await button(page, 'Move up').click();
  await expect(page.getByRole('checkbox')).toHaveText([/Print/, /Draft/]);
  await button(page, 'Step “Draft”').click();
  await button(page, 'Turn into a task').click();
  await expect(text(page, 'The step is now a task')).toBeVisible();

  await button(page, 'Open the board Launch').click();
  await button(page, 'Copy board').click();
  await expectAccessible(page);
  await button(page, 'Copy').click();
  await expect(page.getByRole('heading', { name: 'Copy of Launch' })).toBeVisible();
  await expect(cardsIn(page)).toHaveText([/Plan.*Today/, /Draft/]);

  await page.goto(path);
  await button(page, 'Task menu').click();
  await button(page, 'Move to another board').click();
  await page.getByRole('radio', { name: 'Copy of Launch' }).click();
  await expect(page.getByText('Sam Sales doesn’t work on that board')).toBeVisible();
  await expect(text(page, 'Will no longer see it: Sam Sales')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Move task').click();
  await expect(button(page, 'Open the board Copy of Launch')).toBeVisible();
});

test('each view of 5,000 cards draws only those in sight', async ({ open, team }) => {
  const board = await team.boardWith(['Plan']);
  const small = await team.sam.get(board.path);
  const tasks = Array.from({ length: 5000 }, (_, position) => ({
    ...small.tasks[0],
    id: crypto.randomUUID(),
    title: `Card ${position}`,
    position,
  }));
  const page = await open(team.sam, '/boards', WIDE);
  await page.route(`**/api${board.path}`, (route) => route.fulfill({ json: { ...small, tasks } }));

  await text(page, 'Launch').click();
  for (const next of ['Show as a list', 'Show as columns']) {
    await expect(card(page, 'Card 3')).toBeVisible();
    expect(await cardsIn(page).count()).toBeLessThan(60);
    await button(page, next).click();
  }
});

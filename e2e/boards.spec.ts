import {
  card,
  checkbox,
  column,
  expectProgress,
  inDays,
  test,
  tile,
  titlesIn,
} from './support/boards';
import { expect, WIDE } from './support/fixtures';
import { button, expectAccessible, field, keepVersion, tab, text } from './support/page';

test('check 4: a board shared with Sales is seen in Sales and not in Finance', async ({
  open,
  team,
}) => {
  const page = await open(team.lead, '/boards');
  await expect(text(page, 'No boards')).toBeVisible();
  await expect(page.getByRole('status')).toContainText('department');
  const sales = await open(team.sam, '/boards');
  await expect(text(sales, 'No boards')).toBeVisible();

  await button(page, 'New board').click();
  await field(page, 'Name').fill('Spring campaign');
  await expectAccessible(page);
  await button(page, 'Create board').click();
  await expect(text(page, 'No tasks yet')).toBeVisible();
  await expect(text(page, '0%')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Board menu').click();
  await button(page, 'Share board').click();
  await page.getByRole('button', { name: 'Who works on it:' }).click();
  await checkbox(page, 'Sales').click();
  await button(page, 'Done').click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(text(page, 'Sharing saved')).toBeVisible();
  await button(page, 'Board menu').click();
  await button(page, 'Board settings').click();
  await expect(button(page, 'Sam Sales Through Sales')).toBeVisible();
  await expectAccessible(page);

  await expect(text(sales, 'Spring campaign')).toBeVisible();
  await expectAccessible(sales);
  await text(sales, 'Spring campaign').click();
  await expect(column(sales, 'To do')).toBeVisible();
  const finance = await open(team.fin, '/boards');
  await expect(text(finance, 'No boards')).toBeVisible();
  await finance.goto(sales.url());
  await expect(text(finance, 'No longer available')).toBeVisible();
});

test('a task is edited in place, and its history tells of it in plain words', async ({
  open,
  team,
}) => {
  const board = await team.boardWith(['Plan']);
  const page = await open(team.lead, board.path);
  await card(page, 'Plan').click();

  await button(page, 'Edit the title').click();
  await field(page, 'Title').fill('Plan the launch');
  await button(page, 'Save').click();
  await tile(page, 'Owner').click();
  await expect(page.getByRole('radio')).toHaveText([/Lea Lead/, /Sam Sales/]);
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Sam Sales' }).click();
  await tile(page, 'Due date').click();
  await button(page, 'In a week').click();
  await expect
    .poll(async () => (await team.lead.get(board.cards.Plan.path)).dueDate)
    .toBe(inDays(7));
  await tile(page, 'Due date').click();
  await button(page, 'Clear Due date').click();
  await button(page, 'Save').click();
  await tile(page, 'Due date').click();
  await field(page, 'Due date').fill('2099-06-15');
  await button(page, 'Save').click();
  await tile(page, 'Progress').click();
  await field(page, 'Progress').fill('140');
  await button(page, 'Save').click();
  await expect(text(page, 'Enter a whole number from 0 to 100.')).toBeVisible();
  await button(page, '50%').click();
  await expect(tile(page, 'Progress')).toContainText('50%');
  await tile(page, 'Status').click();
  await page.getByRole('radio', { name: 'In progress' }).click();

  await button(page, 'Add a step').click();
  await field(page, 'New step').fill('Book the room');
  await button(page, 'Add').click();
  await checkbox(page, 'Book the room').click();
  await expect(text(page, '1 of 1 done')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Write a comment').pressSequentially('Ready, @Sa');
  await button(page, 'Mention Sam Sales').click();
  await button(page, 'Send').click();
  await expect
    .poll(async () => (await team.sam.get('/inbox')).items.map(({ kind }) => kind))
    .toEqual(['mention', ...Array(3).fill('task_rescheduled'), 'task_assigned']);

  await button(page, 'Full history').click();
  for (const change of [
    'created the task',
    'renamed it from “Plan” to “Plan the launch”',
    'made Sam Sales the owner',
    'set the due date to 15 Jun 2099',
    'changed the progress from 0% to 50%',
    'moved it from To do to In progress',
    'ticked “Book the room”',
  ]) {
    await expect(text(page, `Lea Lead ${change}`)).toBeVisible();
  }
  await expectAccessible(page);

  for (const timezoneId of ['Pacific/Auckland', 'Pacific/Honolulu']) {
    const abroad = await open(team.sam, board.path, { timezoneId });
    await expect(card(abroad, 'Plan the launch')).toContainText('15 Jun');
    await card(abroad, 'Plan the launch').click();
    await expect(tile(abroad, 'Due date')).toContainText('15 Jun');
    await abroad.goto('/?date=2099-06-15');
    await expect(text(abroad, 'Plan the launch')).toBeVisible();
  }
});

test('a task added under a search stays in sight, and Escape asks before dropping the next', async ({
  open,
  team,
}) => {
  const board = await team.boardWith(['Web', 'Print']);
  const page = await open(team.sam, board.path, WIDE);
  await field(page, 'Search tasks').fill('web');
  await expect(card(page, 'Print')).toBeHidden();

  await button(column(page, 'To do'), 'Add a task').click();
  await field(page, 'New task').pressSequentially('Radio\n');
  await expect.poll(() => titlesIn(page, 'To do')).toEqual(['Web', 'Radio']);

  await page.keyboard.type('Film');
  await page.keyboard.press('Escape');
  await button(page, 'Discard').click();
  await button(column(page, 'To do'), 'Add a task').click();
  await expect(field(page, 'New task')).toHaveValue('');
  await page.keyboard.press('Escape');
  await expect(field(page, 'New task')).toBeHidden();

  await field(page, 'Search tasks').fill('print');
  await expect.poll(() => titlesIn(page, 'To do')).toEqual(['Print']);
});

test('two people edit one description, and the second sees both texts', async ({ open, team }) => {
  const { path } = (await team.boardWith(['Plan'])).cards.Plan;
  const [first, second] = [await open(team.lead, path), await open(team.sam, path)];
  for (const [page, words] of [
    [first, 'Start in May.'],
    [second, 'Start in June.'],
  ]) {
    await button(page, 'Add a description').click();
    await field(page, 'Description').fill(words);
  }
  await button(first, 'Save').click();
  await expect(button(first, 'Edit the description')).toBeVisible();

  await second.reload();
  await expect(field(second, 'Description')).toHaveValue('Start in June.');
  await button(second, 'Save').click();
  await expect(text(second, 'Their version')).toBeVisible();
  await expect(text(second, 'Start in May.')).toBeVisible();
  await expect(field(second, 'Description')).toHaveValue('Start in June.');

  await second.keyboard.press('Escape');
  await field(second, 'Description').fill('Start in May or June.');
  await button(second, 'Save').click();
  await keepVersion(second, 'Your version');
  await expect(text(first, 'Start in May or June.')).toBeVisible();
});

test('the owner shapes the columns, and nothing vanishes by a slip', async ({ open, team }) => {
  const board = await team.boardWith(['Plan', 'Build']);
  const page = await open(team.lead, board.path, WIDE);
  await button(page, 'Board settings').click();

  await button(page, 'Add a column').click();
  await field(page, 'Name').fill('Shipped');
  await page.getByRole('switch', { name: 'Counts as done' }).click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await button(page, 'Move “Shipped” earlier').click();
  await button(page, 'Column “To do”').click();
  await button(page, 'Delete column').click();
  await expect(text(page, 'Its 2 cards are kept. Where should they go?')).toBeVisible();
  await button(page, 'Move to “Shipped” and delete').click();
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'In progress',
    'Shipped',
    'Done',
  ]);
  await expectProgress(page, 100);

  await button(page, 'Archive all done').click();
  await button(page, 'Archive').click();
  await expect(text(page, '2 tasks archived')).toBeVisible();
  await button(page, 'Archived tasks').click();
  await expect(button(page, 'Restore “Plan”')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Restore “Plan”').click();
  await button(page, 'Back').click();
  await card(page, 'Plan').click();
  await button(page, 'Archive task').click();
  await button(page, 'Undo').click();
  await expect.poll(async () => (await team.lead.get(board.path)).archivedCount).toBe(1);
  await expect.poll(() => titlesIn(page, 'Shipped')).toEqual(['Plan']);

  await button(page, 'Board settings').click();
  await tile(page, 'Archive board').click();
  await expect(text(page, 'No boards')).toBeVisible();
  await button(page, 'Filter').click();
  await page.getByRole('switch', { name: 'Archived boards' }).click();
  await button(page, 'Done').click();
  await text(page, 'Launch').click();
  await button(page, 'Restore').click();
  await expect(button(page, 'Add a task')).toHaveCount(3);

  await button(page, 'Board settings').click();
  await button(page, 'Hand over to another owner').click();
  await page.getByRole('radio', { name: 'Sam Sales' }).click();
  await button(page, 'Hand over').click();
  await expect(button(page, 'Sam Sales Owns the board')).toBeVisible();
  await expect(button(page, 'Delete board')).toBeHidden();

  const heir = await open(team.sam, `${board.path}/settings`);
  await button(heir, 'Delete board').click();
  await expect(heir.getByText('Its 2 tasks go with it')).toBeVisible();
  await button(heir, 'Delete for good').click();
  await expect(text(heir, 'No boards')).toBeVisible();
});

test('my tasks, the filter and the report show who has what to do by when', async ({
  open,
  team,
}) => {
  const { lead, sam, fin, sales } = team;
  const board = await team.boardWith();
  const add = (title, fields) =>
    lead.post(`${board.path}/tasks`, { title, assigneeId: sam.id, ...fields });
  const share = (memberIds) =>
    lead.put(`${board.path}/shares`, { departmentIds: [sales.id], memberIds });
  await share([fin.id]);
  await add('Late', { dueDate: inDays(-3) });
  await add('Distant', { dueDate: inDays(30) });
  await add('Finished', { columnId: board.done.id });
  await add('Orphan', { assigneeId: fin.id, dueDate: inDays(-2) });
  await share([]);
  await lead.post(`/tasks/${(await add('Filed', { columnId: board.done.id })).id}/archive`);

  const page = await open(sam, '/boards', WIDE);
  await tab(page, 'My tasks').click();
  await expect(page).toHaveURL(/view=tasks/);
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Overdue', 'Later']);
  await expectAccessible(page);
  await text(page, 'Late').click();
  await button(page, 'Open the board Launch').click();
  await expect(card(page, 'Late')).toContainText('Overdue');
  await expect(card(page, 'Orphan')).toContainText('Needs an owner');

  await button(page, 'Filter').click();
  await checkbox(page, 'Me').click();
  await checkbox(page, 'Later').click();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await expect.poll(() => titlesIn(page, 'To do')).toEqual(['Distant']);

  await button(page, 'Report').click();
  await expectProgress(page, 40);
  await page.setViewportSize({ width: 320, height: 700 });
  const chart = (name) => page.getByRole('img', { name });
  await expect(chart('To do: 3, In progress: 0, Done: 1, Done and archived: 1')).toContainText(
    'In progress',
  );
  await expect(chart('Sam Sales: 2, No owner: 1')).toBeVisible();
  await expect(chart(/^Tasks done by week\..*: 2/)).toBeVisible();
  await expect(page.getByText(/^Week of /)).toHaveCount(8);
  await expect(text(page, '2 tasks are overdue')).toBeVisible();
  await expect(tile(page, 'Orphan')).toContainText('Needs an owner');
  await expectAccessible(page);
});

import { checkbox, inDays, test } from './support/boards';
import { expect } from './support/fixtures';
import { button, choose, expectAccessible, text } from './support/page';

/** From tomorrow, for three days. */
const goAway = (person, standInId = null) =>
  person.post('/schedule', {
    title: 'Holiday',
    allDay: true,
    away: true,
    standInId,
    startAt: `${inDays(1)}T00:00:00Z`,
    endAt: `${inDays(4)}T00:00:00Z`,
  });

const warning = (page) => text(page, /away when/i);

test('assigning or dating many cards warns of those who are away then', async ({ open, team }) => {
  const { lead, sam } = team;
  await Promise.all([goAway(lead), goAway(sam)]);
  const { path, cards } = await team.boardWith(['Plan', 'Build', 'Ship']);
  await lead.patch(cards.Plan.path, { dueDate: inDays(2), assigneeId: lead.id });
  await lead.patch(cards.Build.path, { dueDate: inDays(3) });
  await lead.patch(cards.Ship.path, { dueDate: inDays(9), assigneeId: sam.id });
  const page = await open(lead, path);

  await button(page, 'Select tasks').click();
  await checkbox(page, 'Select all in To do').click();
  await button(page, 'Assign').click();
  await page.getByRole('radio', { name: 'Sam Sales' }).click();
  await expect(warning(page)).toContainText('Sam Sales is away when 2 of these tasks are due');
  await expectAccessible(page);
  await button(page, 'Undo').click();
  await expect(warning(page)).toBeHidden();

  await button(page, 'Date').click();
  await button(page, 'Tomorrow').click();
  await expect(warning(page)).toHaveText('Away when their tasks are due: Lea Lead, Sam Sales.');
  await page.setViewportSize({ width: 1440, height: 700 });
  await page.waitForTimeout(1500);
});

test('making a task warns while its owner is away on its date', async ({ open, team }) => {
  const { lead, sam } = team;
  await goAway(sam);
  await team.boardWith();
  const topic = await lead.post('/topics', { title: 'Lease', text: 'Sign it' });
  const page = await open(sam, `/topics/${topic.id}`);

  await button(page, 'Post by Lea Lead').click();
  await button(page, 'Make a task').click();
  await button(page, 'Tomorrow').click();
  await expect(warning(page)).toContainText('Sam Sales is away when this is due');
  await choose(page, 'Board', 'Launch');
  await choose(page, 'Owner', 'Lea Lead');
  await expect(warning(page)).toBeHidden();
});

test('handing a task over warns if the stand-in is away too', async ({ open, team }) => {
  const { lead, sam } = team;
  await goAway(lead);
  const { cards } = await team.boardWith(['Plan']);
  await lead.patch(cards.Plan.path, { dueDate: inDays(2), assigneeId: sam.id });
  const absence = await goAway(sam, lead.id);
  const page = await open(sam, `/schedule/${absence.id}/absence`);

  await expect(warning(page)).toContainText('Lea Lead is away when this is due');
  await page.getByRole('checkbox', { name: 'Plan' }).click();
  await expect(warning(page)).toBeHidden();
});

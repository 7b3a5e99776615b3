import { shiftDate } from '@office/core/common';

import { expect, test, WIDE } from './support/fixtures';
import { button, choose, expectAccessible, field, tab, text } from './support/page';
import { at, markedDays, MONDAY, named } from './support/schedule';

test('a room is listed, offered while free, and booked without the dates that clash', async ({
  open,
  company,
}) => {
  const { admin } = company;
  const page = await open(admin, '/rooms');
  await button(page, 'New room').click();
  await field(page, 'Name').fill('Birch');
  await field(page, 'Seats').fill('6');
  await button(page, 'Save').click();
  await expect(named(page, /^Birch.*6 seats/)).toBeVisible();
  const [{ id: roomId }] = (await admin.get('/rooms')).items;
  const bea = await company.hire('Bea Booker');
  await bea.post('/schedule', { title: 'Secret', ...at('12', '09:00', '10:00'), roomId });

  await page.goto('/schedule/new?date=2091-03-05');
  await field(page, 'Title').fill('Sync');
  await button(page, 'Book Birch').click();
  await choose(page, 'Repeat', 'Weekly on Monday');
  await field(page, 'Number of times').fill('3');
  await expect(text(page, /^Taken on Mon,? 12 Mar/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(text(page, 'This room is taken on 12 Mar 2091.')).toBeVisible();
  await button(page, 'Leave them out').click();
  await expect(markedDays(page)).toHaveText(['5', '19']);

  await page.goto('/schedule/team?date=2091-03-12');
  await page.getByRole('checkbox', { name: 'Rooms' }).click();
  await named(page, /^Birch: Bea Booker/).click();
  await button(page, 'Release the room').click();
  await named(page, /^Birch is free .* at 0?9:00/).click();
  await expect(button(page, 'Room: Birch')).toBeVisible();
});

test('the team’s week hides titles, and a gap starts a meeting for a department, with notes', async ({
  open,
  company,
}) => {
  const sales = await company.department('Sales');
  const [bea, sam] = [
    await company.hire('Bea Busy'),
    await company.hire('Sam Seller', { department: sales }),
  ];
  await bea.post('/schedule', { title: 'Dentist', ...at('05', '09:00', '12:00') });
  await bea.post('/schedule', {
    title: 'Review',
    ...at('06', '09:00', '12:00'),
    participantIds: [company.admin.id],
  });

  const page = await open(company.admin, MONDAY, WIDE);
  await button(page, 'Team and rooms').click();
  await tab(page, 'Week').click();
  await expect(named(page, /^Bea Busy: Review, Tue/)).toBeVisible();
  await expect(page.getByRole('img', { name: /^Bea Busy: Busy, Mon/ })).toBeVisible();
  await expectAccessible(page);

  const link = `https://meet.test/${'x'.repeat(332)}`;
  await named(page, /^Bea Busy is free on Mon.* at 12:00/).click();
  await field(page, 'Title').fill('Kick-off');
  await field(page, 'Location').fill(link);
  await named(page, /^Invite a department/).click();
  await named(page, /^Departments:/).click();
  await page.getByRole('checkbox', { name: 'Sales' }).click();
  await button(page, 'Done').click();
  await button(page, 'Save').click();
  await expect(named(page, /: Kick-off, Mon.*12:00/)).toHaveCount(3);

  const phone = await open(sam, MONDAY);
  await named(phone, /^Kick-off.*meet\.test/).click();
  await phone.evaluate(() => (window.open = (url) => void (window.opened = String(url))));
  await button(phone, 'Join').click();
  await expect.poll(() => phone.evaluate(() => window.opened)).toBe(link);
  await phone.getByRole('textbox').fill('Agenda: prices');
  await button(phone, 'Send').click();
  await expectAccessible(phone);
  await named(page, /^Sam Seller: Kick-off/).click();
  await expect(text(page, 'Agenda: prices')).toBeVisible();

  await phone.goto('/schedule/new');
  const chip = await named(phone, /^Use the location meet\.test/).boundingBox();
  expect([chip.width < 360, chip.height < 70]).toEqual([true, true]);
});

test('an absence names a stand-in, and clears its meetings and tasks in one step', async ({
  open,
  company,
}) => {
  const { admin } = company;
  const ben = await company.hire('Ben Backup');
  const today = new Date().toISOString().slice(0, 10);
  const soon = shiftDate(today, 2);
  const meeting = await ben.post('/schedule', {
    title: 'Review',
    startAt: `${soon}T09:00:00Z`,
    endAt: `${soon}T10:00:00Z`,
    participantIds: [admin.id],
  });
  const board = await admin.post('/boards', { name: 'Launch', kind: 'project' });
  await admin.put(`/boards/${board.id}/shares`, { departmentIds: [], memberIds: [ben.id] });
  const task = await admin.post(`/boards/${board.id}/tasks`, {
    title: 'Brief',
    assigneeId: admin.id,
    dueDate: soon,
  });

  const page = await open(admin, '/schedule/new');
  await field(page, 'Title').fill('Hospital');
  await page.getByRole('switch', { name: 'All day' }).click();
  await field(page, 'First day').fill(today);
  await field(page, 'Last day').fill(soon);
  await page.getByRole('switch', { name: 'Away' }).click();
  await choose(page, 'Stand-in', 'Ben Backup');
  await button(page, 'Save').click();
  await expect(text(page, 'Meetings to decline')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Decline 1 meeting · Hand over 1 task').click();
  await expect(text(page, 'Your colleagues are told')).toBeVisible();
  expect((await admin.get(`/schedule/${meeting.id}`)).answer).toBe('no');
  expect((await admin.get(`/tasks/${task.id}`)).assigneeId).toBe(ben.id);

  const note = /Away until .*, ask Ben Backup/;
  const colleague = await open(ben, `/members/${admin.id}`);
  await expect(text(colleague, note)).toBeVisible();
  await colleague.goto(`/tasks/${task.id}`);
  await named(colleague, /^Owner/).click();
  await colleague.getByRole('radio', { name: note }).click();
  await expect(text(colleague, /^Ada Admin is away when this is due/)).toBeVisible();
});

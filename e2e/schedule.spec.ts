import { expect, test, WIDE } from './support/fixtures';
import {
  button,
  choose,
  expectAccessible,
  field,
  pressByKeyboard,
  tab,
  text,
} from './support/page';
import { fingerOf, pointOn } from './support/pointers';
import { at, day, drag, markedDays, MONDAY, named } from './support/schedule';

test('check 2: an item that ends before it starts shows an error and saves nothing', async ({
  open,
  company,
}) => {
  const page = await open(company.admin, MONDAY);
  await pressByKeyboard(button(page, 'New item'));
  await expect(field(page, 'Title')).toBeFocused();
  await page.keyboard.type('Budget review');
  await field(page, 'End time').fill('08:00');
  await pressByKeyboard(button(page, 'Save'));

  await expect(text(page, 'The end must be after the start.')).toBeVisible();
  await expectAccessible(page);
  expect((await company.admin.get('/schedule/search')).items).toEqual([]);

  await field(page, 'End time').fill('09:45');
  await field(page, 'Start time').fill('14:00');
  await field(page, 'Title').press('Enter');
  await named(page, /^Budget review.*14:00 – 14:45/).press('Enter');
  await expect(page.getByRole('heading', { name: 'Budget review' })).toBeVisible();
});

test('check 3: a weekly item until 4 weeks away shows 4 times, and 3 once one is deleted', async ({
  open,
  company,
}) => {
  const page = await open(company.admin, MONDAY);
  await button(page, 'New item').click();
  await field(page, 'Title').fill('Stand-up');
  await choose(page, 'Repeat', 'Weekly');
  await field(page, 'Number of times').fill('2');
  await field(page, 'Until (not included)').fill('2091-04-02');
  await expect(text(page, /^4 times, the last on Mon,? 26 Mar/)).toBeVisible();
  await button(page, 'Save').click();
  await expect(markedDays(page)).toHaveText(['5', '12', '19', '26']);
  await expectAccessible(page);

  await day(page, 19).click();
  await text(page, 'Stand-up').click();
  await button(page, 'Edit item').click();
  await button(page, 'Whole series').click();
  await button(page, 'Save').click();
  await button(page, 'Delete item').click();
  await expectAccessible(page);
  await button(page, 'This one').click();
  await expect(markedDays(page)).toHaveText(['5', '12', '26']);
});

test('one person finds a time for three, another declines, and the owner moves one occurrence', async ({
  open,
  company,
}) => {
  const bea = await company.hire('Bea Berlin', { timeZone: 'Europe/Berlin' });
  const ned = await company.hire('Ned York', { timeZone: 'America/New_York' });
  await bea.post('/schedule', { title: 'Workshop', ...at('05', '08:00', '15:00') });
  await ned.post('/schedule', { title: 'Dentist', ...at('08', '15:30', '16:30') });

  const owner = await open(company.admin, MONDAY, WIDE);
  await tab(owner, 'Week').click();
  await named(owner, /^New item on Mon.* at 10:00$/).click();
  await field(owner, 'Title').fill('Planning');
  await named(owner, 'Participants:').click();
  await owner.getByRole('checkbox', { name: 'Bea Berlin' }).click();
  await owner.getByRole('checkbox', { name: 'Ned York' }).click();
  await expect(owner.getByRole('checkbox', { name: 'Ada Admin' })).toBeHidden();
  await button(owner, 'Done').click();
  await expect(text(owner, 'Busy: Bea Berlin')).toBeVisible();
  await expect(text(owner, 'Outside working hours: Ned York')).toBeVisible();
  await expectAccessible(owner);
  await named(owner, /^Mon.*15:00 – 16:00.*16:00 in Berlin.*10:00 in New York/).click();
  await expect(text(owner, 'Everyone is free at this time.')).toBeVisible();
  await choose(owner, 'Repeat', 'Daily');
  await field(owner, 'Number of times').fill('5');
  await expect(text(owner, 'Busy on later dates: Ned York (8 Mar 2091)')).toBeVisible();
  await expect(named(owner, /^Tue.*15:00 – 16:00/)).toContainText('busy on 1 later date');
  await expect(named(owner, /^Tue.*14:00 – 15:00/)).not.toContainText('busy');
  await field(owner, 'Number of times').fill('2');
  await expect(text(owner, /nobody is busy at a repeat up to 6 Mar 2091/)).toBeVisible();
  await button(owner, 'Save').click();

  const inBerlin = await open(bea, MONDAY, { timezoneId: 'Europe/Berlin' });
  const inNewYork = await open(ned, MONDAY, { timezoneId: 'America/New_York' });
  for (const [page, answer] of [
    [inBerlin, 'Yes'],
    [inNewYork, 'No'],
  ]) {
    await text(page, 'Planning').click();
    await page.getByRole('radio', { name: answer }).click();
    await expect(page.getByRole('radio', { name: answer })).toBeChecked();
    await expect(button(page, 'Edit item')).toBeHidden();
    await expectAccessible(page);
    await button(page, 'Back').click();
    await tab(page, 'Week').click();
  }

  const { x, y, width } = await named(owner, /^Planning, Tue/).boundingBox();
  await drag(owner, { x: x + 30, y: y + 20 }, { x: width, y: -60 });
  await button(owner, 'Move').click();

  for (const [page, ...expected] of [
    [owner, /Mon.*15:00 – 16:00$/, /Wed.*14:00 – 15:00$/],
    [inBerlin, /Mon.*16:00 – 17:00$/, /Wed.*15:00 – 16:00, Please answer$/],
    [inNewYork, /Mon.*10:00 – 11:00, Declined$/, /Wed.*9:00 – 10:00, Declined$/],
  ]) {
    const occurrences = named(page, /^Planning, /);
    await expect(occurrences.last()).toHaveAccessibleName(expected[1]);
    await expect(occurrences.first()).toHaveAccessibleName(expected[0]);
    await expect(occurrences).toHaveCount(2);
  }
  await named(owner, /^Planning, Mon/).click();
  await expect(text(owner, 'Yes: 1 · No: 1')).toBeVisible();
});

test('a mouse moves, resizes and draws items in the week, which is remembered', async ({
  open,
  company: { admin },
}) => {
  await admin.post('/schedule', { title: 'Focus', ...at('05', '09:00', '10:00') });
  await admin.post('/schedule', { title: 'Call', ...at('05', '09:30', '10:30') });
  await admin.post('/schedule', {
    title: 'Fair',
    allDay: true,
    startAt: '2091-03-05T00:00:00Z',
    endAt: '2091-03-07T00:00:00Z',
  });
  const page = await open(admin, MONDAY, WIDE);
  await tab(page, 'Week').click();
  await page.reload();
  const focus = named(page, /^Focus, /);
  await expect(tab(page, 'Week')).toHaveAttribute('aria-selected', 'true');
  const { x, y, width, height } = await focus.boundingBox();
  expect((await named(page, /^Call, /).boundingBox()).x).toBeCloseTo(x + width, 0);
  await expectAccessible(page);

  await drag(page, { x: x + 20, y: y + 20 }, { x: 4 * width, y: 90 });
  await expect(focus).toHaveAccessibleName(/Wed.*10:30 – 11:30/);
  await button(page, 'Undo').click();
  await expect(focus).toHaveAccessibleName(/Mon.*9:00 – 10:00/);

  await drag(page, { x: x + 20, y: y + height - 15 }, { x: 0, y: 45 });
  await expect(button(page, 'Undo')).toBeVisible();
  expect((await admin.get('/schedule/search?q=focus')).items).toMatchObject([
    at('05', '09:00', '10:45'),
  ]);

  await drag(page, await pointOn(named(page, /^Fair, Mon.* – Tue/)), { x: 4 * width, y: 0 });
  await expect(text(page, /^Moved to Wed.* – Thu/)).toBeVisible();

  await drag(page, { x: x + 3 * width, y: y + 125 }, { x: 0, y: 75 });
  await expect(field(page, 'Start date')).toHaveValue('2091-03-06');
  await expect(field(page, 'Start time')).toHaveValue('11:00');
  await expect(field(page, 'End time')).toHaveValue('12:30');
});

test('a wide month fills the window, shows the times and titles that fit a day, and opens them', async ({
  open,
  company: { admin },
}) => {
  for (let hour = 10; hour < 17; hour++) {
    await admin.post('/schedule', {
      title: `Interview ${hour}`,
      ...at('14', `${hour}:00`, `${hour}:30`),
    });
  }
  const page = await open(admin, MONDAY, WIDE);
  await expect(text(page, /Interview/)).toHaveText([
    '10:00 Interview 10',
    '11:00 Interview 11',
    '12:00 Interview 12',
  ]);
  const sunday = await day(page, 18).boundingBox();
  expect(sunday.x + sunday.width).toBeGreaterThan(WIDE.viewport.width - 30);
  await expectAccessible(page);

  await text(page, '11:00 Interview 11').click();
  await expect(page.getByRole('heading', { name: 'Interview 11' })).toBeVisible();
  await button(page, 'Close the panel').click();
  await expect(page).toHaveURL(MONDAY);

  await text(page, '+4 more').click();
  await expect(named(page, /^Interview 16/)).toBeVisible();
});

test('a finger swipes to page, and holds an item to move it', async ({
  open,
  company: { admin },
}) => {
  await admin.post('/schedule', { title: 'Focus', ...at('06', '14:00', '15:00') });
  const page = await open(admin, MONDAY, { hasTouch: true, isMobile: true });
  const finger = await fingerOf(page);
  await tab(page, 'Day').tap();
  await named(page, /^Tuesday,? 6 March$/).tap();
  const focus = named(page, /^Focus, /);
  const start = await pointOn(focus);

  await finger.press(start);
  await expect(focus.locator('div').first()).not.toHaveCSS('box-shadow', 'none');
  await finger.moveTo({ ...start, y: start.y - 120 });
  await finger.release();
  await expect(text(page, /^Moved to Tue.*12:00 – 13:00/)).toBeVisible();

  await Promise.all([finger.press({ ...start, x: 100 }), finger.moveTo({ ...start, x: 340 })]);
  await finger.release();
  await expect(page).toHaveURL(MONDAY);
});

test('the calendar gathers tasks and activities, and finds, copies and jumps to items', async ({
  open,
  company: { admin },
}) => {
  const board = await admin.post('/boards', { name: 'Launch', kind: 'project' });
  await admin.post(`/boards/${board.id}/tasks`, {
    title: 'Write the brief',
    assigneeId: admin.id,
    dueDate: '2091-03-05',
  });
  await admin.post('/activities', { title: 'Choir', ...at('05', '05:00', '06:00') });
  const picnic = await admin.post('/activities', {
    title: 'Picnic',
    ...at('06', '01:00', '02:00'),
    templates: [{ title: 'Bake', daysBefore: 1 }],
  });
  await admin.post(`/activities/${picnic.id}/signup`);
  await admin.post('/schedule', {
    title: 'Übergabe',
    location: 'Roof',
    ...at('20', '01:00', '02:00'),
  });

  const page = await open(admin, '/', { timezoneId: 'Pacific/Auckland' });
  await named(page, 'go to a date').click();
  await field(page, 'Date').fill('2091-03-05');
  await button(page, 'Go').click();
  await named(page, /Write the brief.*Board task/).click();
  await expect(page).toHaveURL(/\/tasks\//);
  await page.goBack();

  await expect(text(page, 'Choir')).toBeHidden();
  await button(page, 'Filter').click();
  await page.getByRole('checkbox', { name: 'Activities I have not joined' }).click();
  await page.getByRole('checkbox', { name: 'Board tasks' }).click();
  await expectAccessible(page);
  await button(page, 'Close').click();
  await expect(named(page, /Choir.*Not joined/)).toBeVisible();
  await expect(text(page, 'Write the brief')).toBeHidden();

  await named(page, /Bake.*Activity task/).click();
  await page.getByRole('checkbox', { name: 'Done' }).click();
  await expect(page.getByRole('checkbox', { name: 'Done' })).toBeChecked();
  await button(page, 'Cancel sign-up').click();
  await button(page.getByRole('dialog'), 'Cancel sign-up').click();
  await expect(day(page, 5)).toHaveAccessibleName(/1 item$/);
  await expect(text(page, 'Bake')).toBeHidden();

  await button(page, 'All my items').click();
  await page.getByRole('searchbox').fill('cellar');
  await expect(text(page, 'Nothing found')).toBeVisible();
  await page.getByRole('searchbox').fill('roof');
  await text(page, 'Übergabe').click();
  await button(page, 'Duplicate item').click();
  await page.getByRole('switch', { name: 'All day' }).click();
  await field(page, 'First day').fill('2091-03-22');
  await field(page, 'Last day').fill('2091-03-23');
  await field(page, 'Location').fill('ro');
  await button(page, 'Use the location Roof').click();
  await button(page, 'Save').click();
  await expect(text(page, /^Thu.* – Fri/)).toBeVisible();
  await expect(text(page, 'Roof')).toBeVisible();
  await page.goto(MONDAY);
  await expect(markedDays(page)).toHaveText(['5', '6', '20', '22', '23']);
});

test('a narrow week gives one of several overlapping items the column, and lists them all', async ({
  open,
  company: { admin },
}) => {
  for (const title of ['Audit', 'Budget', 'Call']) {
    await admin.post('/schedule', { title, ...at('06', '09:00', '10:00') });
  }
  const page = await open(admin, MONDAY);
  await tab(page, 'Week').click();
  expect((await named(page, /, Tue.*9:00 – 10:00/).boundingBox()).width).toBeGreaterThan(40);

  await button(page, 'Show 2 more').click();
  await page.getByRole('radio', { name: 'Call' }).click();
  await expect(page.getByRole('heading', { name: 'Call' })).toBeVisible();
});

test('the editor starts where it was asked to, keeps a trip’s days, and lands on what it saved', async ({
  open,
  company: { admin },
}) => {
  const page = await open(admin, 'about:blank');
  await page.clock.setFixedTime('2091-03-05T23:45:00Z');
  await page.goto('/schedule/new');
  await expect(field(page, 'Start date')).toHaveValue('2091-03-06');
  await expect(field(page, 'Start time')).toHaveValue('00:00');
  await field(page, 'Title').fill('A draft');
  await field(page, 'Start time').fill('07:00');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('T07:00');

  await page.goto('/');
  await button(page, 'Filter').click();
  await page.getByRole('checkbox', { name: 'My items' }).click();
  await button(page, 'Close').click();
  await tab(page, 'Week').click();
  await named(page, /^New item on Wed.* at 20:00$/).click();
  await expect(field(page, 'Start time')).toHaveValue('20:00');

  await field(page, 'Title').fill('Trip');
  await page.getByRole('switch', { name: 'All day' }).click();
  await field(page, 'Last day').fill('2091-03-09');
  await page.getByRole('switch', { name: 'All day' }).click();
  await button(page, 'Save').click();
  await expect(named(page, /^Trip, Wed.*20:00 – Fri.*21:00/)).toBeVisible();
});

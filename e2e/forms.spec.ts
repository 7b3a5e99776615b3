import { test } from './support/boards';
import { expect } from './support/fixtures';
import { openWithoutLiveUpdates } from './support/network';
import { button, expectAccessible, field, keepVersion, text } from './support/page';

const YOGA = {
  title: 'Yoga',
  startAt: '2231-03-04T09:00:00.000Z',
  endAt: '2231-03-04T10:00:00.000Z',
  templates: [{ title: 'Bring a mat', daysBefore: 1 }],
};

test('renaming a department does not grant again what a colleague took away', async ({
  open,
  company: { admin },
}) => {
  const { id } = await admin.post('/departments', { name: 'Sales', permissions: ['moderate'] });
  const page = await openWithoutLiveUpdates(open, admin, '/organization/departments');
  await text(page, 'Sales').click();
  await field(page, 'Name').fill('Field sales');
  await page.getByRole('switch', { name: /Create boards/ }).click();
  await admin.patch(`/departments/${id}`, { permissions: [] });

  await button(page, 'Save').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await admin.get('/departments')).items).toMatchObject([
    { name: 'Field sales', permissions: ['create_board'] },
  ]);
});

test('two people edit one activity, and choose only where both changed a field', async ({
  open,
  company: { admin },
}) => {
  const { id, templates } = await admin.post('/activities', YOGA);
  const page = await open(admin, `/activities/${id}/edit`);
  await field(page, 'Start time').fill('11:00');
  await field(page, 'Place').fill('Roof');
  await field(page, 'Task 1').fill('Bring two mats');

  await admin.patch(`/activities/${id}`, {
    place: 'Garden',
    startAt: '2231-03-11T09:00:00.000Z',
    endAt: '2231-03-11T10:00:00.000Z',
    templates: [...templates, { title: 'Bring water', daysBefore: 0 }],
  });
  await expect(field(page, 'Start date')).toHaveValue('2231-03-11');
  await expect(field(page, 'Task 2')).toHaveValue('Bring water');
  await expect(field(page, 'Task 1')).toBeFocused();
  await expect(text(page, 'Someone else also changed: Place')).toBeVisible();

  await button(page, 'Save').click();
  await button(page, 'Close').click();
  await button(page, 'Save').click();
  await expect(text(page, 'Garden')).toBeInViewport();
  await expectAccessible(page);
  expect(await admin.get(`/activities/${id}`)).toMatchObject({ place: 'Garden' });
  await keepVersion(page, 'Their version');

  await expect(button(page, 'Create activity')).toBeVisible();
  expect(await admin.get(`/activities/${id}`)).toMatchObject({
    place: 'Garden',
    startAt: '2231-03-11T11:00:00.000Z',
    endAt: '2231-03-11T12:00:00.000Z',
    templates: [{ title: 'Bring two mats' }, { title: 'Bring water' }],
  });
});

test('a refused date is brought into view, and a past one is asked about', async ({
  open,
  company: { admin },
}) => {
  const page = await open(admin, '/activities/new', { viewport: { width: 390, height: 600 } });
  await field(page, 'Title').fill('Yoga');
  await field(page, 'End time').fill('08:00');
  await field(page, 'Capacity').fill('１２');
  await expect(field(page, 'Capacity')).toHaveValue('12');
  await button(page, 'Add a task').scrollIntoViewIfNeeded();
  await expect(field(page, 'End time')).not.toBeInViewport();
  await button(page, 'Save').click();
  await expect(text(page, 'The end must be after the start.')).toBeInViewport();

  await field(page, 'End time').fill('18:00');
  await field(page, 'Start date').fill('2020-03-04');
  await button(page, 'Save').click();
  await button(page, 'Cancel').click();
  await field(page, 'Start date').fill('2231-03-04');
  await button(page, 'Save').click();

  await expect(text(page, '0 of 12 taken')).toBeVisible();
});

test('a deadline that is offered is still to come, and keeps its hour over a clock change', async ({
  open,
  company: { admin },
}) => {
  const page = await open(admin, 'about:blank', { timezoneId: 'Europe/Berlin' });
  await page.clock.setFixedTime('2091-03-19T08:00:00+01:00');
  await page.goto('/activities/new');
  await field(page, 'Start date').fill('2091-03-19');
  await field(page, 'Start time').fill('15:00');

  await page.getByRole('switch', { name: 'Close sign-up before the start' }).click();
  const [date, time] = ['date', 'time'].map((part) => field(page, `Sign-up deadline ${part}`));
  await expect(date).toHaveValue('2091-03-19');
  await expect(time).toHaveValue('14:00');

  // The clocks go forward on the 25th.
  await date.fill('2091-03-16');
  await field(page, 'Start date').fill('2091-03-26');
  await expect(date).toHaveValue('2091-03-23');
  await expect(time).toHaveValue('14:00');
});

test('30 February is an error at the field, and erases no due date', async ({ open, team }) => {
  const { path } = (await team.boardWith(['Plan'])).cards.Plan;
  await team.lead.patch(path, { dueDate: '2231-02-10' });
  const page = await open(team.lead, path);
  await page.getByRole('button', { name: /Due date/ }).click();
  // The day is the first or the second part, by the language of the browser itself.
  const box = field(page, 'Due date').and(page.locator('input'));
  await box.press('ArrowUp');
  const isDayFirst = (await box.inputValue()) === '2231-02-11';
  await page.keyboard.press('ArrowDown');
  await page.keyboard.type(isDayFirst ? '30' : '0230');
  await button(page, 'Save').click();

  await expect(text(page, 'Enter a date.')).toBeVisible();
  expect(await team.lead.get(path)).toMatchObject({ dueDate: '2231-02-10' });
});

test('the Enter that ends a composition adds and saves nothing', async ({ open, team }) => {
  const { path } = (await team.boardWith(['Plan'])).cards.Plan;
  const page = await open(team.lead, path);
  await button(page, 'Add a step').click();
  await field(page, 'New step').fill('会議');
  await field(page, 'New step').dispatchEvent('keydown', { key: 'Enter', keyCode: 229 });
  await page.keyboard.type('室\n');

  await expect
    .poll(async () => (await team.lead.get(path)).checklist)
    .toMatchObject([{ text: '会議室' }]);
});

import { expect, test, WIDE } from './support/fixtures';
import { button, expectAccessible, field, text } from './support/page';

const row = (page, name) => page.getByRole('button', { name });
const tick = (page, name) => page.getByRole('checkbox', { name }).click();
const hoursFromNow = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();

test('a training runs from enrolment through check-in to its results', async ({
  open,
  company,
}) => {
  const { admin } = company;
  const sales = await company.department('Sales');
  const seller = await company.hire('Sam Seller', { department: sales });
  const others = [
    await company.hire('Tia Trader', { department: sales }),
    await company.hire('Uma Upseller', { department: sales }),
  ];
  const helper = await company.hire('Oda Organizer', { role: 'Organizer' });
  const { id } = await admin.post('/activities', {
    title: 'Fire safety',
    startAt: hoursFromNow(24),
    endAt: hoursFromNow(25),
    audience: { departmentIds: [sales.id], memberIds: [helper.id] },
  });
  const path = `/activities/${id}`;
  const ada = await open(admin, path);
  const sam = await open(seller, path);

  await button(ada, 'Edit activity').click();
  await button(ada, 'Add a question').click();
  await field(ada, 'Choice 1').click();
  await ada.keyboard.type('Soup\nSalad\nFish');
  await expect(field(ada, 'Choice 3')).toHaveValue('Fish');
  // Enter saves no activity, or the form would be gone before its next step.
  await field(ada, 'Question 1').pressSequentially('Lunch\n');
  await ada.getByRole('switch', { name: 'Required' }).click();
  await button(ada, 'Save').click();
  await button(ada, 'Activity actions').click();
  await button(ada, 'Enrol people').click();
  await button(ada, 'People: Add people').click();
  await button(ada, 'Add a whole department').click();
  await ada.getByRole('radio', { name: 'Sales' }).click();
  await expect(text(ada, '3 chosen')).toBeVisible();
  await button(ada, 'Done').click();
  await button(ada, 'Enrol').click();

  await button(sam, 'Answer').click();
  await button(sam, 'Save').click();
  await expect(text(sam, 'Answer this question.')).toBeVisible();
  await sam.getByRole('radio', { name: 'Salad' }).click();
  await expectAccessible(sam);
  await button(sam, 'Save').click();
  await expect(row(sam, 'Your answers')).toContainText('Lunch – Salad');

  await button(ada, 'Activity actions').click();
  await button(ada, 'Post an update').click();
  await field(ada, 'Update').fill('Meet in the yard.');
  await button(ada, 'Post').click();
  await expect(sam.getByRole('article')).toContainText('Meet in the yard.');
  await row(ada, 'Participants').click();
  await expect(row(ada, 'Sam Seller').first()).toContainText('Lunch – Salad');
  await button(ada, 'Back').click();

  await button(ada, 'Edit activity').click();
  await field(ada, 'Choice 2').fill('');
  await button(ada, 'Save').click();
  await button(ada, 'Save and erase them').click();
  await expect(button(sam, 'Answer')).toBeVisible();

  const oda = await open(helper, `${path}/check-in`, WIDE);
  await row(ada, 'Check-in').click();
  await Promise.all([tick(ada, 'Sam Seller'), tick(oda, 'Tia Trader')]);
  await expect(text(ada, '2 of 3 checked in')).toBeVisible();
  await expect(oda.getByRole('checkbox', { name: 'Sam Seller' })).toBeChecked();

  await admin.patch(path, { startAt: hoursFromNow(-2), endAt: hoursFromNow(-1) });
  for (const person of [seller, ...others]) await person.put(`${path}/feedback`, { score: 4 });
  await button(ada, 'Back').click();
  await row(ada, 'Feedback').click();
  await expect(text(ada, '2 of 3 attended')).toBeVisible();
  await expect(text(ada, '4.0')).toBeVisible();
});

test('offline, an activity that was only listed shows its time and place', async ({
  open,
  company,
}) => {
  const { admin } = company;
  await admin.post('/activities', {
    title: 'Yoga',
    place: 'Roof terrace',
    startAt: hoursFromNow(24),
    endAt: hoursFromNow(25),
  });
  const page = await open(admin, '/activities');
  await expect(row(page, 'Yoga')).toBeVisible();
  await page.context().setOffline(true);
  await row(page, 'Yoga').click();

  await expect(page.getByRole('heading', { name: 'Yoga' })).toBeVisible();
  await expect(text(page, 'Roof terrace')).toBeVisible();
});

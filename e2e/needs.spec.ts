import { expect, test } from './support/fixtures';
import { button, expectAccessible, expectUnread, tab, text } from './support/page';

const hoursFromNow = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();

test('the morning round takes four taps, and each can be undone', async ({ open, company }) => {
  const { admin } = company;
  const gia = await company.hire('Gia Guest');
  const page = await open(gia);
  await admin.post('/schedule', {
    title: 'Budget review',
    startAt: hoursFromNow(24),
    endAt: hoursFromNow(25),
    participantIds: [gia.id],
  });
  const board = await gia.post('/boards', { name: 'Errands', kind: 'personal' });
  await gia.post(`/boards/${board.id}/tasks`, {
    title: 'Send the report',
    assigneeId: gia.id,
    dueDate: hoursFromNow(-48).slice(0, 10),
  });
  await admin.post('/articles', {
    title: 'Door code',
    type: 'announcement',
    body: 'It changes on **Monday**.',
    status: 'published',
    mustRead: true,
  });

  await button(page, '3 things need you').click();
  await expect(text(page, 'Send the report')).toBeVisible();
  await expectAccessible(page);
  for (const action of ['Yes', 'Done', 'I have read this']) await button(page, action).click();
  await expect(page.getByRole('heading', { name: 'Needs you' })).toBeHidden();

  await expect(text(page, 'Confirmed.')).toBeVisible();
  await button(page, 'Undo').last().click();
  await expect(button(page, 'I have read this')).toBeVisible();
});

test('notices about one thing share a row, which opening it anywhere clears', async ({
  open,
  company,
}) => {
  const { admin } = company;
  const people = [await company.hire('Ben Baker'), await company.hire('Cy Cook')];
  await admin.put('/inbox/read');
  const { id } = await admin.post('/articles', {
    title: 'New canteen',
    type: 'news',
    body: 'Soon.',
    status: 'published',
  });
  for (const person of people) await person.post(`/articles/${id}/comments`, { text: 'At last' });
  const page = await open(admin, '/inbox');

  await expect(text(page, 'Cy Cook and 1 other wrote a comment')).toBeVisible();
  await tab(page, 'Mentions').click();
  await expect(text(page, 'No mentions')).toBeVisible();
  await expectUnread(page, 2);

  await page.goto(`/articles/${id}`);
  await expect.poll(async () => (await admin.get('/inbox/unread')).count).toBe(0);
});

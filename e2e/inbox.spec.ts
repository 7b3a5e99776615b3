import { expect, test } from './support/fixtures';
import { button, expectAccessible, expectUnread, field, tab, text } from './support/page';

const notice = (page, headline) => page.getByRole('button', { name: headline });
const toggle = (page, name) => page.getByRole('switch', { name });

test('the bell counts notices live, and each opens its subject', async ({ open, company }) => {
  const { admin } = company;
  const gia = await company.hire('Gia Guest');
  const page = await open(gia);
  await button(page, 'Inbox').click();
  await expect(text(page, 'No notices')).toBeVisible();

  const board = await admin.post('/boards', { name: 'Launch', kind: 'team' });
  await admin.put(`/boards/${board.id}/shares`, { departmentIds: [], memberIds: [gia.id] });
  const task = await admin.post(`/boards/${board.id}/tasks`, {
    title: 'Print flyers',
    assigneeId: gia.id,
  });
  await admin.post(`/tasks/${task.id}/comments`, { text: 'Five hundred, please' });
  const article = await admin.post('/articles', {
    title: 'We move',
    type: 'announcement',
    body: `In May${'\n\nMore on that.'.repeat(60)}`,
    status: 'published',
  });
  const topic = await admin.post('/topics', { title: 'Oops', text: `<@${gia.id}>` });
  await expectUnread(page, 4);
  await expect(notice(page, 'Ada Admin mentioned you')).toContainText('Oops');
  await expectAccessible(page);

  await admin.delete(`/topics/${topic.id}`);
  await expectUnread(page, 3);
  await expect(notice(page, 'Ada Admin mentioned you')).toBeHidden();

  await notice(page, 'Ada Admin wrote a comment').press('Enter');
  await expect(text(page, 'Five hundred, please')).toBeInViewport();
  await expectUnread(page, 1);
  await button(page, 'Back').click();
  await expect(page.getByRole('img', { name: 'Unread' })).toHaveCount(1);
  await button(page, 'Mark all read').click();
  await expectUnread(page, 0);
  await expect(page.getByRole('img', { name: 'Unread' })).toHaveCount(0);

  await notice(page, 'Ada Admin published an announcement').click();
  await expect(text(page, 'In May')).toBeVisible();

  await admin.post(`/articles/${article.id}/comments`, { text: `<@${gia.id}> has the boxes` });
  await page.goto('/inbox');
  await notice(page, 'Ada Admin mentioned you').click();
  await expect(text(page, 'In May')).toBeAttached();
  await expect(page.getByText('has the boxes')).toBeInViewport();
});

test('settings keep their switches, and sign out everywhere', async ({ open, company }) => {
  const gia = await company.hire('Gia Guest');
  const page = await open(gia);
  await tab(page, 'More').click();
  await expect(page.getByRole('heading', { name: 'Gia Guest' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Settings').click();

  await toggle(page, 'I am mentioned').press('Space');
  await toggle(page, 'Notices by e-mail').click();
  await expect
    .poll(() => gia.get('/settings'))
    .toMatchObject({ noticeEmails: false, notices: { mention: false, reply: true } });
  await page.reload();
  await expect(toggle(page, 'I am mentioned')).not.toBeChecked();
  await expectAccessible(page);

  await page.route('**/api/settings', (route) =>
    route.request().method() === 'PATCH' ? route.abort() : route.fallback(),
  );
  await toggle(page, 'A reply to me').click();
  await expect(page.getByRole('alert')).toContainText('The server can’t be reached.');
  await expect(toggle(page, 'A reply to me')).toBeChecked();

  await button(page, 'Sign out everywhere').click();
  await button(page.getByRole('dialog'), 'Sign out everywhere').click();
  await expect(field(page, 'E-mail address')).toBeVisible();
  expect(await gia.refusal('GET', '/me')).toMatchObject({ status: 401 });
});

import { expect, test, WIDE } from './support/fixtures';
import { button, choose, expectAccessible, field, text } from './support/page';

const link = (page, name) => page.getByRole('link', { name, exact: true });
const row = (page, name) => page.getByRole('button', { name });

test('a pasted link has its task’s present name, for those who see it', async ({
  open,
  company,
}) => {
  const { admin } = company;
  const outsider = await company.hire('Otto Outsider');
  const board = await admin.post('/boards', { name: 'Move', kind: 'project' });
  const task = await admin.post(`/boards/${board.id}/tasks`, { title: 'Sign the lease' });
  const topic = await admin.post('/topics', { title: 'Status', text: 'What is left?' });
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await open(admin, `/tasks/${task.id}`, { ...WIDE, permissions });

  await button(page, 'Task menu').click();
  await button(page, 'Copy link').click();
  const address = page.url();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(address);
  await admin.post(`/topics/${topic.id}/posts`, { text: `Only ${address}.` });
  const body = `First ${address}, as [agreed](${address}).`;
  const article = await admin.post('/articles', {
    title: 'Plan',
    type: 'news',
    body,
    status: 'published',
  });

  await page.goto(`/articles/${article.id}`);
  await expect(text(page, 'First Sign the lease (Task · To do), as agreed.')).toBeVisible();
  await link(page, 'agreed').click();
  await expect(page).toHaveURL(address);

  await page.goto(`/topics/${topic.id}`);
  await expect(link(page, 'Sign the lease')).toBeVisible();
  await admin.patch(`/tasks/${task.id}`, { title: 'Countersign', columnId: board.columns[2].id });
  await expect(text(page, 'Only Countersign (Task · Done).')).toBeVisible();
  const outside = await open(outsider, `/topics/${topic.id}`);
  await expect(link(outside, address)).toBeVisible();

  await admin.delete(`/boards/${board.id}`);
  await expect(text(page, 'Only Task (deleted).')).toBeVisible();
});

test('a post becomes a task, and the task a meeting', async ({ open, company }) => {
  const { admin } = company;
  const [ben, cy] = [await company.hire('Ben Insider'), await company.hire('Cy Worker')];
  const board = await admin.post('/boards', { name: 'Move', kind: 'project' });
  await admin.put(`/boards/${board.id}/shares`, { departmentIds: [], memberIds: [cy.id] });
  const audience = { memberIds: [admin.id] };
  const topic = await ben.post('/topics', { title: 'Lease', text: 'Sign it\nBy Friday', audience });
  const page = await open(admin, `/topics/${topic.id}`);

  await button(page, 'Post by Ben Insider').click();
  await button(page, 'Make a task').click();
  await choose(page, 'Board', 'Move');
  await expect(page.getByText('Newly seen by: Cy Worker')).toBeVisible();
  await row(page, 'Owner:').click();
  await text(page, 'Cy Worker').click();
  await button(page, 'Tomorrow').click();
  await expectAccessible(page);
  await button(page, 'Add').click();
  await expect(row(page, 'Sign it')).toContainText('Task · To do');

  const [task] = (await cy.get(`/boards/${board.id}`)).tasks;
  expect(task).toMatchObject({ title: 'Sign it', assigneeId: cy.id, dueDate: expect.any(String) });
  await cy.patch(`/tasks/${task.id}`, { columnId: board.columns[2].id });
  await row(page, 'Sign it Task · Done').click();
  await expect(row(page, 'Lease Topic')).toBeVisible();

  await button(page, 'Task menu').click();
  await button(page, 'Schedule a meeting').click();
  await expect(field(page, 'Title')).toHaveValue('Sign it');
  await button(page, 'Save').click();
  await expect(link(page, 'Sign it')).toBeVisible();
  await expect(text(page, 'Cy Worker')).toBeVisible();

  await button(page, 'Item menu').click();
  await button(page, 'Make a task').click();
  await field(page, 'Title').fill('File the copy');
  await button(page, 'Add').click();
  await expect(row(page, 'File the copy')).toContainText('Task · To do');
});

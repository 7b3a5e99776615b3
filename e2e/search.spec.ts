import { expect, test, WIDE } from './support/fixtures';
import { button, expectAccessible, field, text } from './support/page';

const box = (page) => field(page, 'People, tasks, articles and more');
const result = (page, name) => page.getByRole('button', { name });

test('one search finds every kind, and opens at the match', async ({ open, company }) => {
  const { admin } = company;
  const department = await company.department('Ferry desk');
  await company.hire('张伟', { department });
  const body = `${'Nothing to see in this paragraph.\n\n'.repeat(60)}Ferry tickets are refunded.`;
  await admin.post('/articles', { title: 'Handbook', type: 'article', body, status: 'published' });
  const topic = await admin.post('/topics', { title: 'Offsite', text: 'Ideas?' });
  for (let number = 2; number <= 24; number += 1) {
    await admin.post(`/topics/${topic.id}/posts`, {
      text: number === 12 ? 'Take the ferry' : 'Hm',
    });
  }
  const page = await open(admin);

  await button(page, 'Search everything').click();
  await expect(box(page)).toBeFocused();
  await page.keyboard.type('ferry');
  await expect(result(page, /ferry/i)).toHaveText([/Ferry desk/, /Offsite/, /Handbook/]);
  await expectAccessible(page);
  await result(page, 'Offsite').click();
  await expect(text(page, 'Take the ferry')).toBeInViewport();
  await page.goBack();
  await result(page, 'Ferry desk').click();
  await expect(text(page, '张伟').first()).toBeVisible();
  await page.goBack();

  await page.getByRole('checkbox', { name: 'Articles' }).click();
  await expect(page).toHaveURL(/kind=article/);
  await page.reload();
  await expect(result(page, /ferry/i)).toHaveText([/Handbook/]);
  await result(page, 'Handbook').click();
  await expect(page).toHaveURL(/articles/);
  await expect(text(page, 'Ferry tickets are refunded.')).toBeInViewport();

  await admin.delete(`/topics/${topic.id}`);
  await page.goto('/search');
  await expect(result(page, /Handbook|Offsite/)).toHaveText([/Handbook/]);
});

test('the keyboard alone finds a colleague, but leaves an editor its own key', async ({
  open,
  company,
}) => {
  const wei = await company.hire('张伟');
  const page = await open(company.admin, '/articles', WIDE);

  await field(page, 'Search articles').press('ControlOrMeta+k');
  await expect(box(page)).toBeFocused();
  await page.keyboard.type('zw\n');
  await expect(page).toHaveURL(new RegExp(`/members/${wei.id}`));

  await page.goto('/articles/new');
  await page.locator('textarea').last().press('ControlOrMeta+k');
  await expect(page.getByRole('dialog')).toBeVisible();
  await expect(box(page)).toBeHidden();
});

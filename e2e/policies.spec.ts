import { card, heading, publish } from './support/articles';
import { expect, test, WIDE } from './support/fixtures';
import { button, choose, expectAccessible, field, tab, text } from './support/page';

test('a policy goes through a change, a second confirmation and a restore', async ({
  open,
  company,
}) => {
  const { id } = await publish(company.admin, {
    title: 'Leave',
    type: 'announcement',
    mustRead: true,
    body: '## Holidays\n\nYou get **25** days a year.\n\nAsk your lead first.',
  });
  const reader = await open(await company.hire('Mo Member'), `/articles/${id}`);
  await button(reader, 'I have read this').click();
  const page = await open(company.admin, `/articles/${id}`, WIDE);
  await expect(text(page, '1 of 1 confirmed')).toBeVisible();

  await button(page, 'Edit article').click();
  await field(page, 'Text').fill((await field(page, 'Text').inputValue()).replace('25', '30'));
  await page.getByRole('switch', { name: 'Ask them to confirm again' }).click();
  await button(page, 'Save').click();
  await expect(text(page, '0 of 1 confirmed')).toBeVisible();

  const change = { name: /\(removed: 25\)\s+\(added: 30\)/ };
  await expect(reader.getByRole('group', change)).toBeVisible();
  await expectAccessible(reader);
  await button(reader, 'I have read this').click();
  await expect(reader.getByRole('group', change)).toBeHidden();
  await expect(text(page, '1 of 1 confirmed')).toBeVisible();

  await button(page, 'Article actions').click();
  await button(page, 'Revisions').click();
  await expect(page.getByRole('group', change)).toBeVisible();
  await expectAccessible(page);
  await choose(page, 'Revision', 'No. 1');
  await tab(page, 'Whole text').click();
  await expect(text(page, 'You get 25 days a year.')).toBeVisible();
  await button(page, 'Restore this revision').click();
  await button(page, 'Restore').click();
  await expect(text(reader, 'You get 25 days a year.')).toBeVisible();

  await text(page, '1 of 1 confirmed').click();
  await expect(text(page, '1 confirmed an earlier text.')).toBeVisible();
  await button(page, 'Ask again').click();
  await button(page.getByRole('dialog'), 'Ask again').click();
  await expect(button(reader, 'I have read this')).toBeVisible();
});

test('a handbook has contents, and links that lead to its headings', async ({ open, company }) => {
  const chapters = ['Hours', 'Travel & costs', '年假', 'Leaving'].map(
    (name) => `## ${name}\n\n${'This is how we do it here. '.repeat(50)}`,
  );
  const body = ['See [time off](#年假).', ...chapters].join('\n\n');
  const { id } = await publish(company.admin, { title: 'Handbook', body });
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await open(company.admin, `/articles/${id}`, { permissions });

  await button(page, 'Leaving').waitFor();
  await button(page.getByRole('navigation', { name: 'Contents' }), 'Leaving').click();
  await expect(heading(page, 'Leaving')).toBeInViewport();
  await expectAccessible(page);
  await page.getByRole('link', { name: 'time off' }).click();
  await expect(heading(page, '年假')).toBeInViewport();

  await button(page, 'Copy the link to “Travel & costs”').click();
  await page.goto(await page.evaluate(() => navigator.clipboard.readText()));
  await expect(heading(page, 'Travel & costs')).toBeInViewport();
});

test('an article for one department is opened to all, after a question', async ({
  open,
  company,
}) => {
  const sales = await company.department('Sales');
  const sam = await company.hire('Sam Sales', { department: sales });
  const { id } = await publish(company.admin, { title: 'Targets' });
  await publish(company.admin, { title: 'Canteen' });
  const outsider = await open(await company.hire('Eda Editor', { role: 'Editor' }), '/articles');
  const insider = await open(sam, '/articles');

  await card(outsider, 'Targets').click();
  await button(outsider, 'Edit article').click();
  await outsider.getByRole('button', { name: 'Who can see it:' }).click();
  await outsider.getByRole('checkbox', { name: 'Sales' }).click();
  await button(outsider, 'Done').click();
  await expect(outsider.getByText(/Only those chosen.*2 people/)).toBeVisible();
  await button(outsider, 'Save').click();
  await expect(card(outsider, '')).toHaveText([/Canteen/]);
  await outsider.goto(`/articles/${id}`);
  await expect(outsider.getByText(/no longer available/i).first()).toBeVisible();

  await insider.getByRole('checkbox', { name: 'For Sales' }).click();
  await expect(card(insider, '')).toHaveText([/Targets.*Only Sales/]);

  await sam.post(`/articles/${id}/comments`, { text: 'Between us' });
  const page = await open(company.admin, `/articles/${id}/edit`);
  await page.getByRole('button', { name: 'Who can see it:' }).click();
  await page.getByRole('checkbox', { name: 'Everyone' }).click();
  await button(page, 'Done').click();
  await button(page, 'Show it to them').click();
  await button(page, 'Save').click();
  await expect.poll(async () => (await sam.get('/inbox')).items[0]?.kind).toBe('audience_widened');
});

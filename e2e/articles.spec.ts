import { pngOf } from '../apps/server/src/testing/pictures';
import { card, heading, publish } from './support/articles';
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

const checkbox = (page, name) => page.getByRole('checkbox', { name, exact: true });
const onDevice = async (page) =>
  JSON.stringify(await page.context().storageState({ indexedDB: true }));

test('check 9: the Create button appears once the permission to publish is granted', async ({
  open,
  company,
}) => {
  const page = await open(await company.hire('Mo Member'), '/articles');
  await expect(text(page, 'No articles')).toBeVisible();
  await expect(button(page, 'Create article')).toBeHidden();

  const admin = await open(company.admin, '/organization/roles');
  await admin
    .getByRole('group', { name: 'Member', exact: true })
    .getByRole('switch', { name: /Publish articles/ })
    .click();
  await expect(button(page, 'Create article')).toBeVisible();

  // The first article, by keyboard alone.
  await pressByKeyboard(button(page, 'Create article'));
  await expect(field(page, 'Title')).toBeFocused();
  await page.keyboard.type('Hello');
  await page.keyboard.press('Enter');
  await expect(field(page, 'Text')).toBeFocused();
  await page.keyboard.type('My first words.');
  await pressByKeyboard(button(page, 'Publish'));
  await expect(heading(page, 'Hello')).toBeVisible();
  await expect(text(page, 'My first words.')).toBeVisible();
});

test('check 10: a comment deleted by its author shows "Comment removed"', async ({
  open,
  company,
}) => {
  const { id } = await publish(company.admin, { title: 'Canteen' });
  const page = await open(await company.hire('Mo Member'), `/articles/${id}`);
  await field(page, 'Write a comment').fill('The soup is awful');
  await button(page, 'Send').click();

  const colleague = await open(company.admin, `/articles/${id}`);
  await expect(text(colleague, 'The soup is awful')).toBeVisible();
  await expect.poll(() => onDevice(colleague)).toContain('The soup is awful');
  await colleague.goto('about:blank');

  await button(page, 'Comment by Mo Member').click();
  await button(page, 'Delete').click();
  await button(page, 'Delete').click();
  await expect(text(page, 'Comment removed')).toBeVisible();

  await colleague.goto(`/articles/${id}`);
  await expect(text(colleague, 'Comment removed')).toBeVisible();
  await expect.poll(() => onDevice(colleague)).not.toContain('The soup is awful');
});

test('a must-read announcement goes from a draft to everyone’s confirmation', async ({
  open,
  company,
}) => {
  const sales = await company.department('Sales');
  const sam = await open(await company.hire('Sam Sales', { department: sales }), '/articles');
  const sue = await company.hire('Sue Sales', { department: sales });
  const page = await open(company.admin, '/articles', WIDE);
  const preview = page.getByRole('region', { name: 'Preview' });

  await button(page, 'Create article').click();
  await field(page, 'Text').pressSequentially('Exits');
  await button(page, 'Heading').click();
  await expect(heading(preview, 'Exits')).toBeVisible();
  await page.keyboard.type('\nNever take the ');
  await button(page, 'Bold').click();
  await page.keyboard.type('lift');
  await expect(field(page, 'Text')).toHaveValue('## Exits\nNever take the **lift**');

  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Picture').click();
  await (
    await chooser
  ).setFiles({ name: 'map.png', mimeType: 'image/png', buffer: pngOf(4200, 60) });
  await expect(preview.getByRole('img', { name: 'Picture' })).toBeVisible();
  await expect(text(page, 'Draft saved')).toBeVisible();
  await page.reload();
  await expect(heading(preview, 'Exits')).toBeVisible();

  await button(page, 'Publish').click();
  await expect(text(page, 'Fill this in.')).toBeVisible();
  await field(page, 'Title').fill('Fire drill');
  await choose(page, 'Type', 'Announcement');
  await page.getByRole('button', { name: 'Who is told:' }).click();
  await page.getByRole('checkbox', { name: 'Sales' }).click();
  await button(page, 'Done').click();
  await expectAccessible(page);
  await page.getByRole('switch', { name: 'Ask them to confirm' }).click();
  await button(page, 'Back').click();
  await tab(page, 'My drafts').click();
  await card(page, 'Fire drill').click();
  await expect(page.getByRole('switch', { name: 'Ask them to confirm' })).toBeChecked();
  await expect(text(sam, 'No articles')).toBeVisible();

  await button(page, 'Publish').click();
  await text(page, '0 of 2 confirmed').click();
  await expect(card(sam, 'Fire drill')).toContainText('Must read');
  await text(sam, '1 announcement to confirm').click();
  await expect(sam.getByRole('img', { name: 'Picture' })).toHaveJSProperty('naturalWidth', 1600);
  await button(sam, 'I have read this').click();
  await expect(sam.getByText('You confirmed this on')).toBeVisible();
  await button(sam, 'Back').click();
  await expect(card(sam, 'Fire drill')).not.toContainText(/Must read|Unread/);

  await expect(text(page, '1 of 2 confirmed')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Sales 1 of 2' }).click();
  await expect(text(page, 'Sue Sales')).toBeVisible();
  await tab(page, 'Confirmed').click();
  await expect(text(page, 'Sam Sales')).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await button(page, 'Remind 1 person').click();
  await expect(text(page, 'Reminder sent')).toBeVisible();
  expect((await sue.get('/inbox')).items[0]).toMatchObject({ kind: 'confirmation_reminder' });
});

test('articles are found by type, tag and search, and editors keep the tags tidy', async ({
  open,
  company,
}) => {
  const { admin } = company;
  await publish(admin, { title: 'Übergabe', tags: ['HR'] });
  await publish(admin, { title: 'Party', type: 'news', body: '下周年会安排', tags: ['People'] });
  const page = await open(admin, '/articles');
  const cards = card(page, '');

  await field(page, 'Search articles').fill('年会');
  await expect(cards).toHaveText([/Party/]);
  await expect(text(page, '年会')).not.toHaveCSS('background-color', 'rgba(0, 0, 0, 0)');
  await expectAccessible(page);
  await field(page, 'Search articles').fill('ubergabe');
  await expect(cards).toHaveText([/Übergabe/]);
  await checkbox(page, 'News').click();
  await expect(text(page, 'Nothing matches')).toBeVisible();
  await checkbox(page, 'News').click();
  await button(page, 'Clear the search').click();
  await checkbox(page, '#People').click();
  await expect(cards).toHaveText([/Party/]);
  // A filtered list is kept for reading offline, and a search is not.
  await expect.poll(() => onDevice(page)).toMatch(/tag\W+People/);
  expect(await onDevice(page)).not.toContain('ubergabe');

  await cards.click();
  await button(page, 'Edit article').click();
  await field(page, 'Text').fill('Moved to Friday.');
  await page.getByRole('button', { name: 'Tags:' }).click();
  await field(page, 'Find or add a tag').fill('Fun');
  await page.keyboard.press('Enter');
  await field(page, 'Find or add a tag').fill('h');
  await expect(page.getByRole('dialog').getByRole('checkbox')).toHaveCount(1);
  await checkbox(page, 'HR').click();
  await field(page, 'Find or add a tag').pressSequentially('Winter');
  await expectAccessible(page);
  await button(page, 'Done').click();
  expect((await admin.get('/articles?q=friday')).items).toEqual([]);
  await button(page, 'Save').click();
  await expect(page.getByText(/^Updated /)).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Manage tags').click();
  await button(page, 'Tag “HR”').click();
  await button(page, 'Merge').click();
  await page.getByRole('radio', { name: 'People' }).click();
  await button(page, 'Merge').click();
  await expect(text(page, 'HR')).toHaveCount(0);
  await button(page, 'Tag “Fun”').click();
  await button(page, 'Rename').click();
  await field(page, 'Name').fill('Social');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(text(page, 'Social')).toBeVisible();
  await button(page, 'Back').click();
  await expect(cards).toHaveText([/Party.*#People#Social#Winter/, /Übergabe.*#People/]);
});

test('the reader shows markup as text, loads nothing from elsewhere and scrolls what is wide', async ({
  open,
  company,
}) => {
  const body = [
    '<script>document.title = "ran"</script>',
    '![Chart](https://pictures.invalid/chart.png) [Run](javascript:alert(1)) [File](ftp://a.invalid)',
    '| When | What |\n| - | - |\n| The Monday after | Breakfast on the new floor |',
    `${'| Heading '.repeat(9)}\n${'| - '.repeat(9)}\n${'| Cell '.repeat(9)}`,
    `\`\`\`\n${'long line '.repeat(30)}\n\`\`\``,
    `${'>'.repeat(20_000)} deep`,
    `${'*a **a '.repeat(2000)}${' a** a*'.repeat(2000)}`,
    '1. Last\n2. Words',
    '- مرحبا',
  ].join('\n\n');
  const { id } = await publish(company.admin, { title: 'Oddities', body });
  const page = await open(company.admin, `/articles/${id}`);

  await expect(page.getByRole('listitem')).toHaveText(['1.Last', '2.Words', '•مرحبا']);
  expect((await text(page, '•').boundingBox()).x).toBeGreaterThan(300);
  await expect(text(page, '<script>document.title = "ran"</script>')).toBeVisible();
  await expect(page.getByRole('main').getByRole('link')).toHaveText(['Chart']);
  await expect(page.getByRole('main').locator('img')).toHaveCount(0);

  const lastCell = page.getByRole('cell').last();
  await expect(lastCell).not.toBeInViewport();
  await expect(page.getByRole('cell', { name: 'Breakfast' })).toBeInViewport({ ratio: 0.99 });
  await page.getByRole('cell', { name: 'Cell' }).first().hover();
  await page.mouse.wheel(2000, 0);
  await expect(lastCell).toBeInViewport();
  await expect(heading(page, 'Oddities')).toBeInViewport();
  await expectAccessible(page);
});

import { expect, test } from './support/fixtures';
import { button, expectAccessible, field } from './support/page';

const dialog = (page, name) => page.getByRole('dialog', { name });

async function beginBoard(open, { admin }) {
  const page = await open(admin, '/boards');
  await button(page, 'New board').press('Enter');
  await expect(field(page, 'Name')).toBeFocused();
  await page.keyboard.type('Plan');
  return page;
}

test('a dialog holds the focus, closes layer by layer on Escape, and gives the focus back', async ({
  open,
  company,
}) => {
  const page = await beginBoard(open, company);
  for (let presses = 0; presses < 12; presses++) {
    await page.keyboard.press('Tab');
    await expect(dialog(page, 'New board').locator(':focus')).toHaveCount(1);
  }

  await field(page, 'Name').press('Escape');
  await expect(dialog(page, /^Discard/).locator(':focus')).toHaveCount(1);
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(field(page, 'Name')).toBeFocused();

  await page.keyboard.press('Escape');
  await button(page, 'Discard').press('Enter');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(button(page, 'New board')).toBeFocused();
});

test('Escape that ends an input method’s composition closes nothing', async ({ open, company }) => {
  const page = await beginBoard(open, company);
  const browser = await page.context().newCDPSession(page);
  async function escape(windowsVirtualKeyCode) {
    const key = { type: 'rawKeyDown', key: 'Escape', windowsVirtualKeyCode };
    await browser.send('Input.dispatchKeyEvent', key);
    await compose('');
    await page.keyboard.up('Escape');
  }
  const compose = (text) =>
    browser.send('Input.imeSetComposition', { text, selectionStart: 0, selectionEnd: 0 });

  await compose('ni');
  await escape(27);
  await page.keyboard.type(' B');
  // As Safari sends it: after the composition has ended.
  await escape(229);
  await page.keyboard.type('2');

  await expect(field(dialog(page, 'New board'), 'Name')).toHaveValue('Plan B2');
});

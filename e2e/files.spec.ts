import { buffer } from 'node:stream/consumers';

import sharp from 'sharp';

import { download, filesPath, PDF } from '../apps/server/src/testing/files';
import { pngOf } from '../apps/server/src/testing/pictures';
import { expect, test, WIDE } from './support/fixtures';
import { button, expectAccessible, field } from './support/page';

const PHOTO = pngOf(1200, 800);
const NOBODY = {};

/** Has files arrive on an element, by a drop or a paste. */
function bring(locator, type, files) {
  const named = Object.entries(files).map(([name, content]) => [name, [...content]]);
  return locator.evaluate(
    (element, [type, named]) => {
      const transfer = new DataTransfer();
      for (const [name, bytes] of named) {
        transfer.items.add(new File([new Uint8Array(bytes)], name));
      }
      const options = { bubbles: true, cancelable: true };
      element.dispatchEvent(
        type === 'drop'
          ? new DragEvent(type, { ...options, dataTransfer: transfer })
          : new ClipboardEvent(type, { ...options, clipboardData: transfer }),
      );
    },
    [type, named],
  );
}

async function showsGreen(page) {
  const pixels = await sharp(await page.screenshot())
    .removeAlpha()
    .raw()
    .toBuffer();
  return pixels.includes(Buffer.from('00ff00'.repeat(50), 'hex'));
}

test('a colleague gets the files that are dropped on a task, until they lose the board', async ({
  company,
  product,
  open,
}) => {
  const { admin } = company;
  const mia = await company.hire('Mia Member');
  const board = await admin.post('/boards', { name: 'Move', kind: 'team' });
  const share = (memberIds) =>
    admin.put(`/boards/${board.id}/shares`, { departmentIds: [], memberIds });
  await share([mia.id]);
  const { id } = await admin.post(`/boards/${board.id}/tasks`, { title: 'Sign the lease' });
  const [mine, theirs] = [await open(admin, `/tasks/${id}`, WIDE), await open(mia, `/tasks/${id}`)];
  const asked = [];
  theirs.context().on('request', (request) => asked.push(request.url().slice(product.url.length)));

  for (const page of [mine, theirs]) await expect(button(page, 'Attach files')).toBeVisible();
  await bring(mine.locator('body'), 'drop', { '租约 2027.pdf': PDF, 'Site.png': PHOTO });
  await expect(button(theirs, 'Site.png').locator('img')).toHaveJSProperty('naturalWidth', 400);
  expect(asked.filter((path) => path.endsWith('/content'))).toEqual([]);

  const opening = theirs.context().waitForEvent('page');
  await theirs.getByRole('button', { name: /^租约 2027\.pdf/ }).click();
  const viewer = await opening;
  await viewer.waitForURL(/\?key=/, { waitUntil: 'commit' });
  await expect.poll(() => showsGreen(viewer), { timeout: 60_000 }).toBe(true);
  await theirs.bringToFront();
  await expectAccessible(theirs);

  await button(theirs, 'Site.png').click();
  await expect(theirs.getByAltText('Site.png')).toHaveJSProperty('naturalWidth', 1200);
  await expectAccessible(theirs);
  const saving = theirs.waitForEvent('download');
  await button(theirs, 'Save Site.png').click();
  const saved = await saving;
  expect(saved.suggestedFilename()).toBe('Site.png');
  expect(await buffer(await saved.createReadStream())).toEqual(PHOTO);

  const links = [
    asked.find((path) => path.includes('?key=')),
    saved.url().slice(product.url.length),
  ];
  expect((await download(product, NOBODY, links[0])).bytes).toEqual(PDF);
  await share([]);
  await expect(theirs.getByText('Site.png')).toHaveCount(0);
  for (const link of links) expect((await download(product, NOBODY, link)).status).toBe(404);

  await mine.goto(`/boards/${board.id}`);
  await expect(mine.getByRole('img', { name: '2 files' })).toBeVisible();
});

test('a file follows its meeting, or its comment, which was saved while it was on its way', async ({
  company: { admin },
  open,
}) => {
  const page = await open(admin, '/schedule/new');
  const held = [];
  await page.route('**/api/files/pending?*', (route) => held.push(route));
  async function letThrough() {
    await expect.poll(() => held.length).toBe(1);
    await held.pop().continue();
  }

  await bring(field(page, 'Title'), 'paste', { 'Agenda.pdf': PDF });
  await field(page, 'Title').fill('Budget');
  await button(page, 'Save').click();
  await expect(field(page, 'Title')).toHaveCount(0);
  await letThrough();
  const [{ id }] = (await admin.get('/schedule/search?q=Budget')).items;
  await expect
    .poll(() => admin.get(filesPath({ kind: 'scheduleItem', id })))
    .toMatchObject({ items: [{ name: 'Agenda.pdf', size: PDF.length }] });

  const topic = await admin.post('/topics', { title: 'Printer', text: 'What does it say?' });
  await page.goto(`/topics/${topic.id}`);
  await bring(field(page, 'Write a reply'), 'paste', { 'Error.png': PHOTO });
  await field(page, 'Write a reply').fill('This');
  await button(page, 'Send').click();
  await expect(field(page, 'Write a reply')).toHaveValue('');
  await expect(page.getByRole('progressbar', { name: 'Uploading Error.png' })).toBeVisible();
  await letThrough();
  await expect(button(page, 'Error.png')).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
});

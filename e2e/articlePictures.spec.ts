import { pngOf } from '../apps/server/src/testing/pictures';
import { heading } from './support/articles';
import { expect, test, WIDE } from './support/fixtures';
import { button, field, text } from './support/page';

const CLEAR_GIF = Buffer.from('R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAIBRAA7', 'base64');

const pictures = (page) => page.getByRole('img', { name: 'Picture' });

/** A square file that is clear, or else so noisy that it can't be compressed. */
async function drawn(page, mimeType, { side = 40, noisy = false } = {}) {
  const address = await page.evaluate(
    ([mimeType, side, noisy]) => {
      const canvas = Object.assign(document.createElement('canvas'), { width: side, height: side });
      const pixels = new ImageData(side, side);
      if (noisy) pixels.data.forEach((_, index) => (pixels.data[index] = Math.random() * 256));
      canvas.getContext('2d').putImageData(pixels, 0, 0);
      return canvas.toDataURL(mimeType);
    },
    [mimeType, side, noisy],
  );
  return { mimeType, buffer: Buffer.from(address.split(',')[1], 'base64') };
}

async function pick(page, label, file) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (await chooser).setFiles({ name: 'picture', ...file });
}

/** Pastes a file into the text, or drops it there. */
function bring(page, how, { mimeType, buffer }) {
  return field(page, 'Text').evaluate(
    (area, [how, type, bytes]) => {
      const data = new DataTransfer();
      data.items.add(new File([new Uint8Array(bytes)], 'picture', { type }));
      const init = { clipboardData: data, dataTransfer: data, bubbles: true, cancelable: true };
      area.dispatchEvent(new (how === 'paste' ? ClipboardEvent : DragEvent)(how, init));
    },
    [how, mimeType, [...buffer]],
  );
}

function opacityOf(image) {
  const context = new OffscreenCanvas(1, 1).getContext('2d');
  context.drawImage(image, 0, 0);
  return image.naturalWidth > 0 ? context.getImageData(0, 0, 1, 1).data[3] : undefined;
}

test('a picture that is chosen, pasted or dropped stays clear, and a tall one wide', async ({
  open,
  company,
}) => {
  const page = await open(company.admin, '/articles/new', WIDE);
  await field(page, 'Text').fill('Above\nBelow');
  await page.keyboard.press('ArrowUp');
  await bring(page, 'paste', await drawn(page, 'image/webp'));
  await bring(page, 'drop', { mimeType: 'image/gif', buffer: CLEAR_GIF });
  await pick(page, 'Picture', { mimeType: 'image/png', buffer: pngOf(1280, 8000) });

  await expect(field(page, 'Text')).toHaveValue(/^Above\n\n(!\[Picture\]\S+\n\n){3}Below$/);
  await expect(pictures(page).nth(2)).toHaveJSProperty('naturalWidth', 1280);
  for (const index of [0, 1]) {
    await expect.poll(() => pictures(page).nth(index).evaluate(opacityOf)).toBe(0);
  }

  await bring(page, 'drop', { mimeType: 'application/pdf', buffer: Buffer.from('%PDF') });
  await expect(button(page, 'Remove picture')).toBeVisible();
  await bring(page, 'drop', { mimeType: 'image/png', buffer: Buffer.from('damaged') });
  await expect(page.getByText('This picture can’t be used')).toBeVisible();
  await expect(field(page, 'Text')).toHaveValue(/^Above\n\n(!\[Picture\]\S+\n\n){3}Below$/);
});

test('Back asks and Publish waits while a picture crosses a slow line', async ({
  open,
  company,
}) => {
  const page = await open(company.admin, '/articles/new');
  await field(page, 'Title').fill('Our stand');
  await expect(text(page, 'Draft saved')).toBeVisible();
  const network = await page.context().newCDPSession(page);
  await network.send('Network.enable');
  await network.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 600_000 / 8,
  });

  await pick(page, 'Picture', await drawn(page, 'image/png', { side: 425, noisy: true }));
  await expect(field(page, 'Text')).toHaveValue(/picture:/);
  await button(page, 'Back').click();
  await button(page, 'Wait').click();
  await button(page, 'Publish').click();

  await expect(heading(page, 'Our stand')).toBeVisible({ timeout: 60_000 });
  await expect(pictures(page)).toHaveJSProperty('naturalWidth', 425);
});

test('no initials show through a clear profile photo', async ({ open, company }) => {
  const page = await open(company.admin, '/articles');
  const avatar = button(page, 'My profile');
  await expect(avatar).toHaveText('AA');
  const { buffer } = await drawn(page, 'image/png');
  await company.admin.put('/me/photo', { data: buffer.toString('base64') });

  await expect(avatar).toHaveText('');
});

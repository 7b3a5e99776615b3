import { commentOn, icsOf, trelloOf } from '../apps/server/src/features/imports/testing/files';
import { expect, test, WIDE } from './support/fixtures';
import { button, expectAccessible, text } from './support/page';

async function choose(page, name, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

test('a calendar is previewed, imported and taken back', async ({ open, company }) => {
  const page = await open(company.admin, '/more');
  await button(page, 'Import a calendar').click();
  await choose(page, 'Work.zip', Buffer.from('PK'));
  await expect(page.getByText('Unpack it')).toBeVisible();

  const standUp = ['UID:1', 'SUMMARY:Stand-up', 'DTSTART:20200106T090000', 'RRULE:FREQ=DAILY'];
  await choose(page, 'Work.ics', icsOf(standUp, ['SUMMARY:Some day']));
  await expect(text(page, 'Line 9 (Some day)')).toBeVisible();
  await expect(page.getByText('lasts 30 minutes')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Import 1 event').click();
  await button(page, 'Open the schedule').click();
  await expect(page.getByRole('button', { name: /Stand-up/ }).first()).toBeVisible();

  await page.goto('/schedule/import');
  await button(page, 'Take back').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Take back' }).click();
  await expect(text(page, 'The import was taken back.')).toBeVisible();
  await button(page, 'Back').click();
  await expect(text(page, 'No schedule items')).toBeVisible();
});

test('a Trello board arrives with its comments, for the colleagues on it', async ({
  open,
  company,
}) => {
  const sam = await company.hire('Sam Sales');
  const file = trelloOf([{ name: 'Ship it', idMembers: ['sam'] }], {
    members: [{ id: 'sam', fullName: 'Sam Sales' }],
    actions: [commentOn('card-0', 'Zoe Gone', 'By sea?')],
  });
  const colleague = await open(sam, '/boards');
  const page = await open(company.admin, '/boards', WIDE);
  await button(page, 'Import a board').click();
  await choose(page, 'launch.json', file);
  await expect(page.getByRole('checkbox', { name: 'Done' })).toBeChecked();
  await expect(text(page, 'Matched to Sam Sales')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Import 1 task').click();
  await button(page, 'Open the board').click();
  await text(page, 'Ship it').click();
  await expect(page.getByText('Zoe Gone: By sea?')).toBeVisible();
  await expect(text(colleague, 'Launch')).toBeVisible();
});

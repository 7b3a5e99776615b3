import { heading } from '../support/articles';
import { card, column, expectLayout, gap, lift, test } from '../support/boards';
import { expect } from '../support/fixtures';
import { button, field, tab, text } from '../support/page';
import { mouseOf, pointOn } from '../support/pointers';
import { at, MONDAY, named } from '../support/schedule';

test('in Firefox, an administrator signs in and does one job of each module', async ({
  open,
  product,
  team,
}) => {
  const { admin } = team;
  const board = await admin.post('/boards', { name: 'Move', kind: 'team' });
  await admin.post('/activities', {
    title: 'Pottery',
    place: 'Studio',
    ...at('09', '17:00', '18:00'),
  });
  const page = await open(null, MONDAY);

  await test.step('sign in', async () => {
    await field(page, 'E-mail address').fill(admin.email);
    await button(page, 'Send me a code').click();
    await field(page, 'Code').fill(await product.codeFor(admin.email));
    await expect(text(page, 'March 2091')).toBeVisible();
  });

  await test.step('plan an item', async () => {
    await button(page, 'New item').click();
    await field(page, 'Title').fill('Budget review');
    await field(page, 'Start time').fill('14:00');
    await button(page, 'Save').click();
    await named(page, /^Budget review.*14:00 – 15:00/)
      .first()
      .click();
    await expect(heading(page, 'Budget review')).toBeVisible();
  });

  await test.step('add a task and drag it to Done', async () => {
    await tab(page, 'Boards').click();
    await named(page, 'Move').click();
    await button(column(page, 'To do'), 'Add a task').click();
    await field(page, 'New task').fill('Pack');
    await page.keyboard.press('Enter');
    await expect(card(page, 'Pack')).toBeVisible();

    const mouse = mouseOf(page);
    await lift(mouse, 'Pack');
    await mouse.moveTo(await pointOn(column(page, 'Done')));
    await expect(gap(column(page, 'Done'))).toBeVisible();
    await mouse.release();
    await expectLayout(page, admin, { path: `/boards/${board.id}` }, [[], [], ['Pack']]);
  });

  await test.step('sign up for an activity', async () => {
    await tab(page, 'Activities').click();
    await named(page, 'Pottery').click();
    await button(page, 'Sign up').click();
    await expect(button(page, 'Cancel sign-up')).toBeVisible();
  });

  await test.step('publish an article', async () => {
    await tab(page, 'Articles').click();
    await button(page, 'Create article').click();
    await field(page, 'Title').fill('Hello');
    await field(page, 'Text').fill('First words');
    await page.keyboard.press('ControlOrMeta+a');
    await page.keyboard.press('ControlOrMeta+b');
    await expect(field(page, 'Text')).toHaveValue('**First words**');
    await button(page, 'Publish').click();
    await expect(field(page, 'Write a comment')).toBeVisible();
  });

  await test.step('start a topic, and get a reply live', async () => {
    await button(page, 'Topics').click();
    await button(page, 'New topic').click();
    await field(page, 'Title').fill('Team lunch');
    await field(page, 'First post').fill('Where to?');
    await button(page, 'Start topic').click();
    await expect(heading(page, 'Team lunch')).toBeVisible();
    await team.sam.post(`${new URL(page.url()).pathname}/posts`, { text: 'The canteen.' });
    await expect(page.getByRole('article').last()).toContainText('The canteen.');
  });

  await test.step('look up a colleague, and reload', async () => {
    await button(page, 'Organization').click();
    await expect(heading(page, 'Organization')).toBeVisible();
    await page.getByRole('searchbox').fill('sam');
    await named(page, 'Sam Sales').click();
    await expect(page).toHaveURL(`/members/${team.sam.id}`);
    await page.reload();
    await expect(heading(page, 'Sam Sales')).toBeVisible();
  });
});

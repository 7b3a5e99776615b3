import { layoutOf } from '../../apps/server/src/features/boards/testing/team';
import { expect } from '../support/fixtures';
import { mouseOf } from '../support/pointers';
import { at, MONDAY } from '../support/schedule';
import { locatorsOf, test } from './firefox';

const middleOf = async (locator) => (await locator.waitHandle()).clickablePoint();

test('in Firefox, an administrator signs in and does one job of each module', async ({
  firefox: page,
  product,
  team: { admin, sam },
}) => {
  const { button, column, field, heading, tab, text } = locatorsOf(page);
  async function type(label, keys) {
    await field(label).click();
    await page.keyboard.type(keys);
  }

  await test.step('sign in', async () => {
    await page.goto(product.url + MONDAY);
    await type('E-mail address', `${admin.email}\n`);
    await type('Code', await product.codeFor(admin.email));
    // A British week starts on Monday, whatever the language of Firefox's own menus.
    await page.waitForSelector('button:first-child[aria-label*=" 5 March"]');
  });

  await test.step('plan an item, and open it beside the month', async () => {
    await button('New item').click();
    await type('Title', 'Budget');
    await button('Save').click();
    await text('9:00 Budget').click();
    await heading('Budget').wait();
    expect((await admin.get('/schedule/search')).items).toMatchObject([at('05', '09:00', '10:00')]);
  });

  await test.step('add a task, and drag it to Done', async () => {
    const { id } = await admin.post('/boards', { name: 'Move', kind: 'team' });
    await tab('Boards').click();
    await button('Move').click();
    await button('Add a task').click();
    await type('New task', 'Pack\n');

    const mouse = mouseOf(page);
    await mouse.press(await middleOf(button('Pack')));
    await mouse.moveTo(await middleOf(column('Done')));
    await page.waitForSelector('[aria-label="Done"] [aria-label="The card will land here"]');
    await mouse.release();
    await expect.poll(() => layoutOf(admin, { path: `/boards/${id}` })).toEqual([[], [], ['Pack']]);
  });

  await test.step('sign up for an activity', async () => {
    await admin.post('/activities', {
      title: 'Pottery',
      place: 'Studio',
      ...at('09', '17:00', '18:00'),
    });
    await tab('Activities').click();
    await button('Pottery').click();
    await button('Sign up').click();
    await button('Cancel sign-up').wait();
  });

  await test.step('publish an article', async () => {
    await tab('Articles').click();
    await button('Create article').click();
    await type('Title', 'Hello');
    await type('Text', 'News');
    await button('Heading').click();
    await page.waitForSelector('h2 ::-p-text(News)');
    await button('Publish').click();
    await field('Write a comment').wait();
    expect((await sam.get('/articles')).items).toMatchObject([{ title: 'Hello' }]);
  });

  await test.step('start a topic, and get a reply live', async () => {
    await button('Topics').click();
    await button('New topic').click();
    await type('Title', 'Lunch');
    await type('First post', 'Where?');
    await button('Start topic').click();
    await heading('Lunch').wait();
    const [{ id }] = (await sam.get('/topics')).items;
    await sam.post(`/topics/${id}/posts`, { text: 'Canteen' });
    await page.waitForSelector('article ::-p-text(Canteen)');
    await expect.poll(() => admin.get(`/topics/${id}`)).toMatchObject({ unreadCount: 0 });
  });

  await test.step('look up a colleague, and reload', async () => {
    await button('Organization').click();
    await button('Sales').click();
    await button('Sam Sales').click();
    await heading('Sam Sales').wait();
    await page.reload();
    await heading('Sam Sales').wait();
    await heading('Organization').wait();
  });
});

import { column, expectLayout, test } from './support/boards';
import { expect, WIDE } from './support/fixtures';
import { delayReplies, holdReply, loseReply } from './support/network';
import { button, field, tab, text } from './support/page';

const itemsOf = async (person, path) => (await person.get(path)).items;
const titlesOf = async (person, path) => (await itemsOf(person, path)).map(({ title }) => title);
const heading = (page, name) => page.getByRole('heading', { name, exact: true });

for (const [trouble, spoil] of [
  ['every reply late', delayReplies],
  ['one reply lost', loseReply],
]) {
  test.describe(`with ${trouble}`, () => {
    test('a schedule item is made once', async ({ open, company: { admin } }) => {
      const page = await open(admin, '/schedule/new');
      await field(page, 'Title').click();
      await spoil(page, '/schedule');
      await page.keyboard.type('Budget review\n');

      await expect(button(page, 'New item')).toBeVisible();
      expect(await titlesOf(admin, '/schedule/search?q=budget')).toEqual(['Budget review']);
    });

    test('three typed lines make three cards, in order', async ({ open, team }) => {
      const board = await team.boardWith(['Plan']);
      const page = await open(team.lead, board.path, WIDE);
      await button(column(page, 'To do'), 'Add a task').click();
      await spoil(page, '/boards/*/tasks');
      await field(page, 'New task').pressSequentially('Print\nRadio\nFilm\nWeb');

      await expectLayout(page, team.lead, board, [['Plan', 'Print', 'Radio', 'Film'], [], []]);
      await expect(field(page, 'New task')).toHaveValue('Web');
    });

    test('an activity is made once', async ({ open, company: { admin } }) => {
      const page = await open(admin, '/activities/new');
      await field(page, 'Title').click();
      await spoil(page, '/activities');
      await page.keyboard.type('Yoga');
      await button(page, 'Save').click();

      await expect(heading(page, 'Yoga')).toBeVisible();
      expect(await titlesOf(admin, '/activities')).toEqual(['Yoga']);
    });

    test('an article keeps what is typed as it saves itself', async ({
      open,
      company: { admin },
    }) => {
      const page = await open(admin, '/articles/new');
      await field(page, 'Title').click();
      await spoil(page, '/articles');
      await page.keyboard.type('Parking\nUse level ');
      await expect.poll(() => titlesOf(admin, '/articles?status=draft')).toEqual(['Parking']);
      await page.keyboard.type('two, or come by bike.', { delay: 100 });
      await button(page, 'Publish').click();

      await expect(button(page, 'Edit article')).toBeVisible();
      expect(await itemsOf(admin, '/articles')).toMatchObject([
        { title: 'Parking', excerpt: 'Use level two, or come by bike.' },
      ]);
      expect(await itemsOf(admin, '/articles?status=draft')).toEqual([]);
    });

    test('a topic is made once', async ({ open, company: { admin } }) => {
      const page = await open(admin, '/topics/new');
      await field(page, 'Title').fill('Lunch');
      await field(page, 'First post').fill('Where to?');
      await spoil(page, '/topics');
      await button(page, 'Start topic').click();

      await expect(field(page, 'Write a reply')).toBeVisible();
      expect(await itemsOf(admin, '/topics')).toMatchObject([{ title: 'Lunch', postCount: 1 }]);
    });

    test('two replies stay two', async ({ open, company: { admin } }) => {
      const { id } = await admin.post('/topics', { title: 'Lunch', text: 'Where to?' });
      const page = await open(admin, `/topics/${id}`);
      const box = field(page, 'Write a reply');
      await box.fill('Noodles');
      await spoil(page, '/topics/*/posts');
      await button(page, 'Send').click();
      await page.keyboard.type('Or soup');
      await expect(box).toHaveValue('Or soup');
      await button(page, 'Send').click();

      await expect(box).toHaveValue('');
      const posts = await itemsOf(admin, `/topics/${id}/posts`);
      expect(posts.map((post) => post.text)).toEqual(['Where to?', 'Noodles', 'Or soup']);
    });

    test('a department is made once', async ({ open, company: { admin } }) => {
      const page = await open(admin, '/organization/departments');
      await button(page, 'New department').click();
      await spoil(page, '/departments');
      await field(page, 'Name').pressSequentially('Sales\n');

      await expect(page.getByRole('dialog')).toBeHidden();
      expect(await itemsOf(admin, '/departments')).toMatchObject([{ name: 'Sales' }]);
    });
  });
}

test('fields wait during a slow save, whose reply closes no other screen', async ({
  open,
  company,
}) => {
  const page = await open(company.admin, '/activities');
  const { held } = await holdReply(page, '/activities');
  await button(page, 'Create activity').click();
  await field(page, 'Title').pressSequentially('Yoga');
  await button(page, 'Save').click();
  await expect(field(page, 'Title')).not.toBeEditable();

  await button(page, 'Back').click();
  await tab(page, 'Schedule').click();
  await button(page, 'New item').click();
  await field(page, 'Title').fill('Dentist');
  await (await held).deliver();

  await expect(text(page, 'Saved.')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(field(page, 'Title')).toHaveValue('Dentist');
});

test('a form whose reply never came says that it was saved, and opens empty', async ({
  open,
  company: { admin },
}) => {
  const page = await open(admin, '/activities/new');
  const { held } = await holdReply(page, '/activities');
  await field(page, 'Title').pressSequentially('Yoga');
  await button(page, 'Save').click();
  await held;

  await page.goto('/activities');
  await button(page, 'Create activity').click();
  await expect(text(page, '“Yoga” was saved')).toBeVisible();
  await expect(field(page, 'Title')).toHaveValue('');
  await field(page, 'Title').pressSequentially('Wine tasting');
  await button(page, 'Save').click();

  await expect(heading(page, 'Wine tasting')).toBeVisible();
  expect((await titlesOf(admin, '/activities')).sort()).toEqual(['Wine tasting', 'Yoga']);
});

test('a copy whose reply never came is shown after a reload', async ({
  open,
  company: { admin },
}) => {
  const { id } = await admin.post('/activities', {
    title: 'Yoga',
    startAt: '2231-03-04T09:00:00Z',
    endAt: '2231-03-04T10:00:00Z',
    templates: [{ title: 'Bring a mat', daysBefore: 1 }],
  });
  const page = await open(admin, `/activities/${id}/copy`);
  const { held } = await holdReply(page, '/activities');
  await button(page, 'Save').click();
  await held;
  await page.reload();

  await expect(heading(page, 'Yoga')).toBeVisible();
  expect(await titlesOf(admin, '/activities')).toEqual(['Yoga', 'Yoga']);
});

test('a network that answers with a page of its own counts as offline', async ({
  open,
  company,
}) => {
  const page = await open(company.admin, '/organization/roles');
  await expect(heading(page, 'Team lead')).toBeVisible();
  const welcome = { contentType: 'text/html', body: '<h1>Welcome to the hotel</h1>' };
  await page.context().route('**/api/**', (route) => route.fulfill(welcome));

  await page.reload();
  await expect(text(page, 'Offline')).toBeVisible();
  await page.reload();
  await expect(text(page, 'Offline')).toBeVisible();
  await expect(heading(page, 'Team lead')).toBeVisible();

  await page.context().unrouteAll();
  await expect(text(page, 'Offline')).toBeHidden();
});

test('a new draft whose reply was lost keeps the caret while it is found', async ({
  open,
  company: { admin },
}) => {
  const page = await open(admin, '/articles/new');
  await field(page, 'Title').click();
  await loseReply(page, '/articles');
  await field(page, 'Text').fill('Use level ');

  await expect(button(page, 'Delete draft')).toBeVisible();
  await page.keyboard.type('two.');
  await expect(field(page, 'Text')).toHaveValue('Use level two.');
});

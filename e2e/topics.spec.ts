import { expect, test, WIDE } from './support/fixtures';
import { button, expectAccessible, field, tab, text } from './support/page';

const box = (page) => field(page, 'Write a reply');
const card = (page, title) => page.getByRole('button', { name: title });
const post = (page, words) => page.getByRole('article').filter({ hasText: words });
const numbered = (page, number) => post(page, `Number ${number}.`);
const topOf = async (locator) => (await locator.boundingBox()).y;

async function reply(page, words) {
  await box(page).fill(words);
  await button(page, 'Send').click();
  await expect(box(page)).toHaveValue('');
  await expect(box(page)).toBeFocused();
}

async function chooseFrom(page, menu, action) {
  await menu.click();
  await button(page, action).click();
}

async function scrollUntil(page, direction, locator) {
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, direction * 400);
    await expect(locator).toBeInViewport({ timeout: 150 });
  }).toPass({ intervals: [0] });
}

test('two people talk live in a topic', async ({ open, company }) => {
  const guest = await company.hire('Gia Guest');
  const ada = await open(company.admin, '/more', WIDE);
  const gia = await open(guest, '/topics');
  await expect(text(gia, 'No topics')).toBeVisible();

  await button(ada, 'Topics').click();
  await button(ada, 'New topic').click();
  await field(ada, 'Title').pressSequentially('Team lunch\n');
  await expect(field(ada, 'First post')).toBeFocused();
  await button(ada, 'Start topic').click();
  await expect(text(ada, 'Fill this in.')).toBeVisible();
  await field(ada, 'First post').fill('<b>Where to?</b> See https://menu.example/today');
  await expectAccessible(ada);
  await button(ada, 'Start topic').click();

  await expect(card(gia, 'Team lunch')).toContainText('1 unread');
  await expectAccessible(gia);
  await card(gia, 'Team lunch').click();
  await expect(post(gia, '<b>Where to?</b>').getByRole('link')).toHaveAttribute(
    'href',
    'https://menu.example/today',
  );

  await test.step('by keyboard alone, a reply with a quote and a mention', async () => {
    await button(gia, 'Reply to Ada Admin').press('Enter');
    await gia.keyboard.type('pays');
    await gia.keyboard.press('Home');
    await gia.keyboard.type('Noodles, @a');
    await expect(button(gia, 'Mention Ada Admin')).toBeVisible();
    await gia.keyboard.press('Escape');
    await expect(button(gia, 'Mention Ada Admin')).toBeHidden();
    await gia.keyboard.type('d');
    await expect(button(gia, 'Mention Ada Admin')).toBeVisible();
    await expectAccessible(gia);
    await gia.keyboard.press('Enter');
    await gia.keyboard.type('gladly ');
    await expect(box(gia)).toHaveValue('Noodles, @Ada Admin gladly pays');
    await gia.keyboard.press('Control+Enter');
  });
  await expect(post(ada, 'Noodles').getByRole('link', { name: '@Ada Admin' })).toBeVisible();
  await expect(post(ada, 'Noodles')).toContainText('Where to?');

  await button(ada, 'Reply to Gia Guest').click();
  await reply(ada, 'Agreed');
  await chooseFrom(gia, button(gia, 'Post by Gia Guest'), 'Edit');
  await expect(field(gia, 'Post')).toHaveValue('Noodles, @Ada Admin gladly pays');
  await field(gia, 'Post').fill('Dumplings, @Ada Admin');
  await expectAccessible(gia);
  await button(gia, 'Save').click();
  await expect(post(ada, 'edited').getByRole('link', { name: '@Ada Admin' })).toBeVisible();
  await expect(post(gia, 'Agreed')).toContainText('Dumplings');

  await chooseFrom(ada, button(ada, 'Post by Gia Guest'), 'Delete');
  await button(ada, 'Delete').click();
  await expect(text(gia, 'Post removed')).toHaveCount(2);
  await expect(gia.getByText('Dumplings')).toHaveCount(0);

  await box(gia).fill('x'.repeat(2001));
  await button(gia, 'Send').click();
  await expect(text(gia, 'Use at most 2000 characters.')).toBeVisible();
  await box(gia).fill('One more thing');
  await chooseFrom(ada, button(ada, 'Topic options'), 'Lock');
  await expect(button(gia, 'Send')).toBeDisabled();
  await expect(box(gia)).toHaveValue('One more thing');
  await expectAccessible(gia);

  await button(gia, 'Back').click();
  await expect(card(gia, 'Team lunch')).toContainText(
    /Locked.*Following.*Ada Admin: Agreed.*2 posts/,
  );
  await tab(gia, 'Unread').click();
  await expect(text(gia, 'You are up to date')).toBeVisible();

  await ada.reload();
  await chooseFrom(ada, button(ada, 'Topic options'), 'Delete topic');
  await button(ada, 'Delete').click();
  await expect(text(ada, 'No topics')).toBeVisible();
});

test('a long topic opens at the first unread post, pages both ways and holds still', async ({
  open,
  company,
}) => {
  const { admin } = company;
  const gia = await company.hire('Gia Guest');
  const { id } = await admin.post('/topics', { title: 'Counting', text: 'Number 1.' });
  const say = (number) =>
    admin.post(`/topics/${id}/posts`, {
      text: `Number ${number}.${'\nAnd more'.repeat(number % 3)}`,
    });
  for (let number = 2; number <= 200; number += 1) await say(number);
  await gia.put(`/topics/${id}/read`, { number: 79 });

  const page = await open(gia, `/topics/${id}`);
  await expect(text(page, 'Unread')).toBeInViewport();
  await expect(numbered(page, 80)).toBeInViewport();

  await scrollUntil(page, -1, numbered(page, 55));
  await scrollUntil(page, 1, numbered(page, 125));
  await expect
    .poll(async () => (await gia.get(`/topics/${id}`)).readNumber)
    .toBeGreaterThanOrEqual(125);

  const inReadingOrder = (await page.getByText(/^Number \d+\./).allTextContents()).map((words) =>
    parseInt(words.slice('Number '.length)),
  );
  expect(inReadingOrder).toEqual(inReadingOrder.toSorted((one, other) => one - other));

  const before = await topOf(numbered(page, 125));
  await page.keyboard.press('/');
  await expect(page.getByRole('searchbox')).toBeFocused();
  await button(page, 'Back').click();
  await say(201);
  await expect(button(page, '1 new post')).toBeVisible();
  expect(await topOf(numbered(page, 125))).toBe(before);

  await button(page, '1 new post').click();
  await expect(numbered(page, 201)).toBeInViewport();
  await scrollUntil(page, -1, button(page, 'To the start'));
  await button(page, 'To the start').click();
  await expect(page.getByRole('heading', { name: 'Counting' })).toBeInViewport();

  await reply(page, 'The last word');
  await expect(post(page, 'The last word')).toBeInViewport();

  await page.goto('/topics');
  await field(page, 'Search titles and posts').fill('counting 142');
  await card(page, 'Number 142.').click();
  await expect(numbered(page, 142)).toBeInViewport();
});

test('unsent text survives a reload, and a reply whose response was dropped is stored once', async ({
  open,
  company,
}) => {
  const { admin } = company;
  const gia = await company.hire('Gia Guest');
  const { id } = await admin.post('/topics', { title: 'Team lunch', text: 'Where to?' });
  const replies = async () => (await admin.get(`/topics/${id}/posts`)).items.slice(1);
  const page = await open(gia, `/topics/${id}`);

  await button(page, 'Reply to Ada Admin').click();
  await box(page).fill('Noodles @A');
  await button(page, 'Mention Ada Admin').waitFor();
  await page.keyboard.press('Tab');
  await page.reload();
  await expect(box(page)).toHaveValue('Noodles @Ada Admin ');
  await expect(text(page, 'Replying to Ada Admin')).toBeVisible();

  let dropped = 0;
  await page.route('**/api/topics/*/posts*', async (route) => {
    await route.fetch();
    await route.abort();
    if (route.request().method() === 'POST') dropped += 1;
  });
  await expect(async () => {
    await button(page, 'Send').click();
    expect(dropped).toBeGreaterThanOrEqual(2);
  }).toPass({ intervals: [100] });
  await expect(page.getByRole('alert')).toContainText('The server can’t be reached.');
  await expect(box(page)).toHaveValue('Noodles @Ada Admin ');
  expect(await replies()).toMatchObject([{ text: `Noodles <@${admin.id}>`, quotedId: id }]);

  await box(page).fill('Dumplings');
  await page.unrouteAll({ behavior: 'wait' });
  await page.reload();
  await button(page, 'Send').click();
  await expect(box(page)).toHaveValue('');
  expect(await replies()).toMatchObject([{ text: 'Dumplings', quotedId: id }]);
});

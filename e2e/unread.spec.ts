import { expect, test } from './support/fixtures';
import { button, field, text } from './support/page';

const card = (page, title) => page.getByRole('button', { name: title });
const entry = (page, words) => page.getByRole('article').filter({ hasText: words });
const unreadKinds = async (person) =>
  (await person.get('/inbox?unread=true')).items.map(({ kind }) => kind);

async function addNumbered(person, path, from, to) {
  for (let number = from; number <= to; number += 1) {
    await person.post(path, { text: `Number ${number}.` });
  }
}

test('a post counts as read once its end has been in view', async ({ open, company }) => {
  const { admin } = company;
  const gia = await company.hire('Gia Guest');
  const { id } = await admin.post('/topics', { title: 'Minutes', text: 'Short.' });
  const path = `/topics/${id}`;
  await admin.post(`${path}/posts`, { text: `${'A line\n'.repeat(70)}<@${gia.id}>` });
  await gia.put(`${path}/attention`, { attention: 'following' });
  const page = await open(gia, '/topics');

  await card(page, 'Minutes').click();
  await expect.poll(async () => (await gia.get(path)).readNumber).toBe(1);
  await button(page, 'Back').click();
  await expect(card(page, 'Minutes')).toContainText('1 unread');
  expect(await unreadKinds(gia)).toEqual(['mention']);

  await card(page, 'Minutes').click();
  await entry(page, 'A line').getByRole('link').scrollIntoViewIfNeeded();
  for (const action of ['Mute', 'Unmute']) {
    await button(page, 'Topic options').click();
    await button(page, action).click();
  }
  await expect(button(page, 'Stop following')).toBeVisible();
  await expect.poll(() => unreadKinds(gia)).toEqual([]);
});

test('a search result keeps my place, and the end is one tap away', async ({ open, company }) => {
  const { admin } = company;
  const gia = await company.hire('Gia Guest');
  const { id } = await admin.post('/topics', { title: 'Counting', text: 'Number 1.' });
  const page = await open(gia, '/topics');
  await card(page, 'Counting').click();
  await expect.poll(async () => (await gia.get(`/topics/${id}`)).readNumber).toBe(1);
  await button(page, 'Back').click();
  await addNumbered(admin, `/topics/${id}/posts`, 2, 30);
  await admin.post(`/topics/${id}/posts`, { text: `Over to <@${gia.id}>` });
  await addNumbered(admin, `/topics/${id}/posts`, 32, 74);
  // A list that lags behind could show post 70 as the latest, and be taken for the result.
  await expect(card(page, 'Number 74.')).toBeVisible();

  await field(page, 'Search titles and posts').fill('number 70');
  await card(page, 'Number 70.').click();
  await page.waitForResponse('**/read');
  expect(await gia.get(`/topics/${id}`)).toMatchObject({ unreadCount: 73 });
  await button(page, 'Back').click();
  await field(page, 'Search titles and posts').fill('');
  await expect(card(page, 'Number 74.')).toContainText('73 unread');

  await card(page, 'Number 74.').click();
  await page.getByRole('button', { name: /To the latest|new posts/ }).click();
  await expect(entry(page, 'Number 74.')).toBeInViewport();
  await entry(page, 'Number 73.').getByRole('button', { name: 'Post by' }).click();
  await button(page, 'Mark unread from here').click();
  await expect(card(page, 'Number 74.')).toContainText('2 unread');
  expect(await unreadKinds(gia)).toEqual(['mention']);
});

test('an article opens at its text after a visit to a late comment', async ({ open, company }) => {
  const { admin } = company;
  const gia = await company.hire('Gia Guest');
  const { id } = await admin.post('/articles', {
    title: 'Travel policy',
    type: 'announcement',
    body: 'Take the train.',
    status: 'published',
    mustRead: true,
  });
  await addNumbered(admin, `/articles/${id}/comments`, 1, 50);
  const page = await open(gia, `/articles/${id}?entry=48`);
  await expect(entry(page, 'Number 48.')).toBeInViewport();

  await button(page, 'Back').click();
  await card(page, 'Travel policy').last().click();
  await expect(entry(page, 'Number 1.')).toBeAttached();
  await expect(text(page, 'Take the train.')).toBeInViewport();
  await expect(button(page, 'I have read this')).toBeInViewport();
});

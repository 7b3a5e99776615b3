import { expect, test, WIDE } from './support/fixtures';
import { button, expectAccessible, field, tab, text } from './support/page';

const card = (page, title) => page.getByRole('button', { name: title });
const tick = (page, name) => page.getByRole('checkbox', { name }).click();

async function send(page, words) {
  const box = page.getByRole('textbox', { name: /^Write a (reply|message)$/ });
  await box.fill(words);
  await button(page, 'Send').click();
  await expect(box).toHaveValue('');
}

test('a team talks among itself, and is told when more people are let in', async ({
  open,
  company,
}) => {
  const sales = await company.department('Sales');
  const olu = await open(await company.hire('Olu Owner'), '/topics');
  const seller = await company.hire('Sam Seller', { department: sales });
  const sam = await open(seller, '/topics', WIDE);

  await button(olu, 'New topic').click();
  await field(olu, 'Title').fill('Price list');
  await field(olu, 'First post').fill('Shall we raise it?');
  await button(olu, 'Who can see it: Everyone · 3 people').click();
  await tick(olu, 'Sales');
  await expectAccessible(olu);
  await button(olu, 'Done').click();
  await expect(button(olu, 'Who can see it: Only those chosen · 2 people')).toBeVisible();
  await button(olu, 'Start topic').click();

  await tick(sam, 'For Sales');
  await expect(card(sam, 'Price list')).toContainText('Only Sales');
  await card(sam, 'Price list').click();
  await send(sam, 'By a tenth');
  expect((await company.admin.get('/topics')).items).toEqual([]);

  await button(olu, 'Topic options').click();
  await button(olu, 'Change who sees it').click();
  await olu.getByRole('button', { name: 'Who can see it:' }).click();
  await tab(olu, 'Roles').click();
  await tick(olu, 'Administrator');
  await button(olu, 'Done').click();
  await expect(
    text(olu, 'They will see its 2 posts. Those who wrote them will be told.'),
  ).toBeVisible();
  await button(olu, 'Show it to them').click();
  await button(olu, 'Save').click();
  await expect(text(sam, 'Only Sales, Administrator').last()).toBeVisible();
  expect((await seller.get('/inbox')).items).toMatchObject([{ kind: 'audience_widened' }]);
});

test('access that is lost is gone from an open screen and from the offline cache', async ({
  open,
  company,
}) => {
  const { admin } = company;
  const sales = await company.department('Sales');
  const seller = await company.hire('Sam Seller', { department: sales });
  const title = 'Project Xanadu';
  const topic = await admin.post('/topics', {
    title,
    text: title,
    audience: { memberIds: [seller.id] },
  });
  await admin.post('/articles', {
    title,
    body: title,
    type: 'news',
    status: 'published',
    audience: { departmentIds: [sales.id] },
  });
  const sam = await open(seller);
  const stored = () => sam.evaluate(() => JSON.stringify(localStorage));

  for (const [list, shutOut] of [
    ['/topics', () => admin.patch(`/topics/${topic.id}`, { audience: {} })],
    ['/articles', () => admin.patch(`/members/${seller.id}`, { departmentId: null })],
  ]) {
    await sam.goto(list);
    await card(sam, title).click();
    await expect(sam.getByRole('heading', { name: title })).toBeVisible();
    await expect.poll(stored).toContain(title);

    await shutOut();
    await expect(sam.getByText(title)).toHaveCount(0);
    await expect.poll(stored).not.toContain(title);
  }
});

test('Message leads two colleagues to one conversation, and a few to another', async ({
  open,
  company,
}) => {
  const guest = await company.hire('Gia Guest');
  await company.hire('Sam Seller');
  const ada = await open(company.admin, `/members/${guest.id}`);
  const gia = await open(guest, '/topics');

  await button(ada, 'Message').click();
  await send(ada, 'Got a minute?');
  await expect(card(gia, 'Got a minute?')).toContainText('Private conversation');

  await button(gia, 'New message').click();
  await tick(gia, 'Ada Admin');
  await button(gia, 'Write').click();
  await expect(gia.getByRole('article')).toContainText('Got a minute?');
  await send(gia, 'Sure');
  await expect(text(ada, 'Sure')).toBeVisible();

  await button(gia, 'Back').click();
  await button(gia, 'New message').click();
  await tick(gia, 'Ada Admin');
  await tick(gia, 'Sam Seller');
  await button(gia, 'Write').click();
  await expect(gia.getByRole('heading', { name: 'Ada Admin, Sam Seller' })).toBeVisible();
  await expect(text(gia, 'No messages yet')).toBeVisible();
});

test('a poll runs through to its outcome', async ({ open, company }) => {
  const ada = await open(company.admin, '/topics/new');
  const gia = await open(await company.hire('Gia Guest'), '/topics', WIDE);

  await field(ada, 'Title').fill('Summer outing');
  await field(ada, 'First post').fill('Where shall we go?');
  await button(ada, 'Add a poll').click();
  await field(ada, 'Choice 1').fill('The lake');
  await button(ada, 'Start topic').click();
  await expect(text(ada, 'Offer at least two choices.')).toBeInViewport();
  await expect(field(ada, 'Choice 2')).toHaveAttribute('aria-invalid', 'true');
  await button(ada, 'Add a choice').click();
  await field(ada, 'Choice 3').fill('The hills');
  await button(ada, 'Start topic').click();

  await card(gia, 'Summer outing').click();
  await gia.getByRole('radio', { name: 'The lake' }).click();
  await gia.getByRole('radio', { name: 'The hills' }).click();
  await expect(ada.getByRole('radio', { name: 'The hills' })).toContainText('1 vote');
  await expect(ada.getByRole('radio', { name: 'The lake' })).toContainText('0 votes');
  await expectAccessible(ada);
  await button(ada, 'Who voted').click();
  await tick(ada, 'The hills');
  await expect(text(ada, 'Gia Guest')).toBeVisible();
  await button(ada, 'Close').click();

  await button(ada, 'End the poll').click();
  await ada.getByRole('dialog').getByRole('button', { name: 'End the poll' }).click();
  await expect(text(gia, '1 vote · Your choice')).toBeVisible();
  await send(gia, 'The hills, then');
  await button(ada, 'Post by Gia Guest').click();
  await tick(ada, 'Celebrate');
  await tick(gia, 'Celebrate, 1 person');
  await expect(text(ada, '🎉 2')).toBeVisible();
  await button(ada, 'Post by Gia Guest').click();
  await button(ada, 'Mark as the outcome').click();
  await expect(text(gia, 'Outcome, from Gia Guest')).toHaveCount(2);
  await button(gia, 'Close the panel').click();
  await expect(card(gia, 'Summer outing')).toContainText('Outcome, from Gia GuestThe hills, then');
});

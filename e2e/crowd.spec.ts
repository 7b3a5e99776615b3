import { attach } from '../apps/server/src/testing/files';
import { expect, test } from './support/fixtures';
import { button, expectUnread, field, tab, text } from './support/page';
import { recordRoutes } from './support/requests';

const PARTY = {
  title: 'Party',
  startAt: '2091-03-05T17:00:00.000Z',
  endAt: '2091-03-05T20:00:00.000Z',
  timeZone: 'UTC',
};
const RULES = { title: 'Rules', body: 'Read.', type: 'announcement', status: 'published' };

async function openTab(page, name, words) {
  await tab(page, name).click();
  await expect(text(page, words).first()).toBeVisible();
}

/** A company with one of everything, and a member who has been to every tab. */
async function meetEverything({ open, company }) {
  const { admin } = company;
  const member = await company.hire('Wanda Watcher');
  const colleague = await company.hire('Cy Colleague');
  const board = await admin.post('/boards', { name: 'Launch', kind: 'team' });
  const memberIds = [member.id, colleague.id];
  await admin.put(`/boards/${board.id}/shares`, { departmentIds: [], memberIds });
  const activity = await admin.post('/activities', PARTY);
  const article = await admin.post('/articles', { ...RULES, mustRead: true });
  const poll = { choices: ['In', 'Out'] };
  const topic = await admin.post('/topics', { title: 'Lunch', text: 'Where?', poll });
  const task = await admin.post(`/boards/${board.id}/tasks`, { title: 'Book' });

  const page = await open(member);
  const fetchedAhead = page.waitForResponse(`**/api/boards/${board.id}`);
  await openTab(page, 'Boards', 'Launch');
  await fetchedAhead;
  await openTab(page, 'Activities', 'Party');
  await openTab(page, 'Articles', 'Rules');
  await openTab(page, 'More', 'Topics');
  return { page, member, colleague, board, task, activity, article, topic };
}

/** Gives the requests that a write causes. A change to the member's own settings marks their end. */
function counterOn(page, member) {
  const routes = recordRoutes(page);
  let noticeEmails = true;
  return async (write) => {
    await write();
    noticeEmails = !noticeEmails;
    await Promise.all([
      page.waitForResponse('**/api/settings'),
      member.patch('/settings', { noticeEmails }),
    ]);
    return routes.splice(0).filter((route) => route !== 'GET /settings');
  };
}

// A request listed here is made by every app in the company that shows this tab, at each such write.
const CAUSED_ON = {
  Schedule: {},
  Boards: {
    'adds a card': ['GET /boards'],
    'attaches a file': ['GET /boards'],
  },
  Activities: { 'signs up': ['GET /activities'] },
  Articles: { comments: ['GET /articles'] },
  More: {},
};

for (const [name, expected] of Object.entries(CAUSED_ON)) {
  test(`a colleague’s work makes ${name} ask only for what it shows`, async ({ open, company }) => {
    const { page, member, colleague, ...things } = await meetEverything({ open, company });
    const { board, task, activity, article, topic } = things;
    const origin = { kind: 'topic', id: topic.id, entryNumber: 1 };
    const writes = {
      'signs up': () => colleague.post(`/activities/${activity.id}/signup`),
      confirms: () => colleague.put(`/articles/${article.id}/confirmation`, {}),
      comments: () => colleague.post(`/articles/${article.id}/comments`, { text: 'Fine.' }),
      reacts: () => colleague.put(`/articles/${article.id}/reactions`, { reaction: 'like' }),
      votes: () => colleague.put(`/topics/${topic.id}/vote`, { choices: [0] }),
      posts: () => colleague.post(`/topics/${topic.id}/posts`, { text: 'Here.' }),
      'adds a card': () => colleague.post(`/boards/${board.id}/tasks`, { title: 'Plan', origin }),
      'discusses a card': () => colleague.post(`/tasks/${task.id}/comments`, { text: 'Soon.' }),
      'attaches a file': () => attach(colleague, { kind: 'task', id: task.id }),
      'plans a meeting': () => colleague.post('/schedule', PARTY),
      'changes their profile': () => colleague.patch('/me', { title: 'Chef' }),
      joins: () => company.hire('Nia Newcomer'),
    };
    const requestsOf = counterOn(page, member);
    await tab(page, name).click();
    await expect.poll(() => requestsOf(() => undefined)).toEqual([]);

    const caused = {};
    for (const [doing, write] of Object.entries(writes)) {
      const routes = await requestsOf(write);
      if (routes.length > 0) caused[doing] = routes;
    }
    expect(caused).toEqual(expected);
  });
}

// Everyone in a company makes these requests, within minutes of an invitation or an announcement.
for (const { list, title, action, outcome, opening, answering } of [
  {
    list: 'Activities',
    title: 'Party',
    action: 'Sign up',
    outcome: 'Cancel sign-up',
    opening: ['GET /activities/:id', 'GET /activities/:id/comments', 'GET /schedule'],
    // The second is for its reminder.
    answering: ['POST /activities/:id/signup', 'GET /schedule'],
  },
  {
    list: 'Articles',
    title: 'Rules',
    action: 'I have read this',
    outcome: /You confirmed/,
    opening: ['GET /articles/:id', 'GET /articles/:id/comments', 'PUT /articles/:id/read'],
    answering: ['PUT /articles/:id/confirmation'],
  },
]) {
  test(`“${action}” takes few requests, since writes show their replies`, async ({
    open,
    company,
  }) => {
    const { page, member } = await meetEverything({ open, company });
    const requestsOf = counterOn(page, member);
    await tab(page, list).click();
    await expect.poll(() => requestsOf(() => undefined)).toEqual([]);

    const opened = await requestsOf(async () => {
      await text(page, title).first().click();
      await button(page, action).waitFor();
      await expectUnread(page, 1);
    });
    const answered = await requestsOf(async () => {
      await button(page, action).click();
      await text(page, outcome).waitFor();
    });

    expect(opened.sort()).toEqual([...opening, 'PUT /inbox/subjects/:id/read']);
    expect(answered).toEqual(answering);
  });
}

test('a hidden list loads when it is shown', async ({ open, company }) => {
  const { page, member } = await meetEverything({ open, company });
  await counterOn(
    page,
    member,
  )(() => company.admin.post('/activities', { ...PARTY, title: 'Picnic' }));

  await openTab(page, 'Activities', 'Picnic');
});

test('a post reloads a long topic’s pages in one request', async ({ open, company }) => {
  const { admin } = company;
  const member = await company.hire('Wanda Watcher');
  const { id } = await admin.post('/topics', { title: 'Lunch', text: 'Post 1' });
  const post = (number) => admin.post(`/topics/${id}/posts`, { text: `Post ${number}` });
  for (let number = 2; number <= 32; number += 1) await post(number);
  await member.put(`/topics/${id}/read`, { number: 32 });
  const page = await open(member, `/topics/${id}`);
  await expect(text(page, 'Post 32')).toBeVisible();
  const requestsOf = counterOn(page, member);
  await expect.poll(() => requestsOf(() => undefined)).toEqual([]);

  const routes = await requestsOf(() => post(33).then(() => text(page, 'Post 33').waitFor()));

  expect(routes.filter((route) => route.startsWith('GET')).sort()).toEqual([
    'GET /topics/:id',
    'GET /topics/:id/posts',
  ]);
  await expect(text(page, 'Post 30')).toBeVisible();
});

/** All that the page holds: its screens, hidden ones too, and what it keeps for use offline. */
const heldBy = (page) =>
  page.evaluate(() => document.body.innerHTML + JSON.stringify(localStorage));

test('what I lose leaves hidden lists, the bell and the offline cache at once', async ({
  open,
  company,
}) => {
  const { admin } = company;
  await admin.post('/articles', { ...RULES, type: 'article', title: 'Stays' });
  const { page, board, article, topic } = await meetEverything({ open, company });
  await text(page, 'Topics').click();
  await text(page, 'Lunch').click();
  await expect(text(page, 'Where?')).toBeVisible();
  await expectUnread(page, 2);
  // No list may be put right by loading it again.
  await page.context().route(/\/api\/(boards|articles|topics)(\?|$)/, () => undefined);

  await admin.put(`/boards/${board.id}/shares`, { departmentIds: [], memberIds: [] });
  await admin.delete(`/articles/${article.id}`);
  await admin.patch(`/topics/${topic.id}`, { audience: { memberIds: [] } });

  await expect(text(page, 'No longer available')).toBeVisible();
  await expectUnread(page, 1);
  await expect
    .poll(async () => (await heldBy(page)).match(/Launch|Rules|Lunch|Where\?/g))
    .toBeNull();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).toContain('Stays');
});

test('a move to another department erases what was kept of the last', async ({ open, company }) => {
  const { admin } = company;
  const sales = await company.department('Sales');
  const seller = await company.hire('Sam Seller', { department: sales });
  await admin.post('/articles', { ...RULES, audience: { departmentIds: [sales.id] } });
  const page = await open(seller);
  await openTab(page, 'Articles', 'Rules');
  await openTab(page, 'More', 'Topics');

  await admin.patch(`/members/${seller.id}`, { departmentId: null });

  await expect.poll(async () => (await heldBy(page)).includes('Rules')).toBe(false);
  await openTab(page, 'Articles', 'No articles');
});

test('a busy server is tried again, and the app stays online', async ({ open, company }) => {
  const { id } = await company.admin.post('/activities', PARTY);
  const page = await open(company.admin, `/activities/${id}`);
  const json = { error: { code: 'busy', message: 'The server is busy. Try again shortly.' } };
  const shownAtEachTry = [];
  await page.context().route('**/signup', async (route) => {
    const tries = shownAtEachTry.push(await page.getByText(/Offline|is busy/).count());
    await (tries > 1
      ? route.continue()
      : route.fulfill({ status: 503, json, headers: { 'retry-after': '1' } }));
  });

  await button(page, 'Sign up').click();

  await expect(button(page, 'Cancel sign-up')).toBeVisible();
  expect(shownAtEachTry).toEqual([0, 0]);
});

test('offline, a search does not pass the whole list off as its result', async ({
  open,
  company,
}) => {
  await company.admin.post('/articles', { ...RULES, type: 'article', title: 'Handbook' });
  const { page } = await meetEverything({ open, company });
  await page.context().setOffline(true);
  await expect(text(page, 'Offline')).toBeVisible();

  for (const [name, row] of [
    ['Activities', 'Party'],
    ['Articles', 'Handbook'],
    ['Boards', 'Launch'],
  ]) {
    await openTab(page, name, row);
    const search = field(page, `Search ${name.toLowerCase()}`);
    await search.fill('zebra');
    await expect(text(page, 'Not available offline')).toBeVisible();
    await expect(text(page, row)).toBeHidden();
    await search.clear();
    await expect(text(page, row)).toBeVisible();
  }
});

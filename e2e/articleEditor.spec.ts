import { card, heading, publish } from './support/articles';
import { expect, test, WIDE } from './support/fixtures';
import { openWithoutLiveUpdates } from './support/network';
import { button, expectAccessible, field, keepVersion, tab, text } from './support/page';

const UNAVAILABLE = {
  status: 503,
  json: { error: { code: 'unavailable', message: 'Try later.' } },
};

test('no word of an article is lost to a slow network, a lost one or a colleague’s edit', async ({
  open,
  company,
}) => {
  const { admin } = company;
  const page = await open(admin, '/articles/new');
  await field(page, 'Title').waitFor();
  await page.context().setOffline(true);
  await field(page, 'Title').fill('Parking');
  await field(page, 'Text').fill('Use level one.');
  await expect(button(page, 'Publish')).toBeDisabled();
  await expect(text(page, 'Not saved yet')).toBeVisible();

  // Publish is pressed while the draft's first save is still under way.
  const held = [];
  await page.context().route('**/api/articles', (route) => held.push(route), { times: 1 });
  await page.context().setOffline(false);
  await expect.poll(() => held.length).toBe(1);
  await field(page, 'Text').fill('Use level two.');
  await button(page, 'Publish').click();
  await held[0].continue();
  await button(page, 'Edit article').click();
  const { items } = await admin.get('/articles');
  expect(items).toMatchObject([{ excerpt: 'Use level two.' }]);
  expect((await admin.get('/articles?status=draft')).items).toEqual([]);

  await field(page, 'Text').fill('Use level three.');
  await admin.patch(`/articles/${items[0].id}`, { body: 'Come by bike.' });
  await page.reload();
  await expect(field(page, 'Text')).toHaveValue('Use level three.');
  await button(page, 'Save').click();
  await expect(text(page, 'Come by bike.')).toBeVisible();
  await keepVersion(page, 'Your version');

  await button(page, 'Article actions').click();
  await button(page, 'Unpublish').click();
  await button(page, 'Unpublish').click();
  await tab(page, 'My drafts').click();
  await card(page, 'Use level three').click();
  await button(page, 'Delete draft').click();
  await button(page, 'Delete').click();
  await expect(text(page, 'No drafts')).toBeVisible();
});

test('a draft outlasts a failing server, and follows what another device saves', async ({
  open,
  company,
}) => {
  const { admin } = company;
  const { id } = await publish(admin, { title: 'Parking', status: 'draft' });
  const storedBody = async () => (await admin.get(`/articles/${id}`)).body;
  const page = await open(admin, '/articles');
  await tab(page, 'My drafts').click();
  await card(page, 'Parking').click();

  let failures = 1;
  await page
    .context()
    .route(`**/api/articles/${id}`, (route) =>
      route.request().method() === 'PATCH' && failures-- > 0
        ? route.fulfill(UNAVAILABLE)
        : route.continue(),
    );
  await field(page, 'Text').fill('One');
  await expect.poll(storedBody).toBe('One');

  await page.context().setOffline(true);
  await field(page, 'Text').fill('One, two');
  await button(page, 'Back').click();
  await expect(page.getByText('kept on this device')).toBeVisible();
  await page.context().setOffline(false);
  await card(page, 'Parking').click();
  await expect.poll(storedBody).toBe('One, two');
  await button(page, 'Back').click();

  await admin.patch(`/articles/${id}`, { body: 'One, two, three' });
  await card(page, 'Parking').click();
  await expect(field(page, 'Text')).toHaveValue('One, two, three');
  await field(page, 'Title').fill('Bikes');
  await expect
    .poll(() => admin.get(`/articles/${id}`))
    .toMatchObject({ title: 'Bikes', body: 'One, two, three' });
});

test('an open editor undoes nothing that was done elsewhere, and says what was', async ({
  open,
  company,
}) => {
  const { admin } = company;
  const colleague = await company.hire('Col League', { role: 'Editor' });
  const { id } = await publish(admin, { title: 'Leave', tags: ['HR'] });
  const path = `/articles/${id}`;
  const other = await open(colleague, `${path}/edit`);
  await field(other, 'Text').fill('Not for keeps');
  const page = await openWithoutLiveUpdates(open, admin, `${path}/edit`);

  await page.getByRole('button', { name: 'Tags:' }).click();
  await field(page, 'Find or add a tag').fill('#Pay, Rules');
  await button(page, 'Done').click();
  await colleague.patch(`/tags/${(await colleague.get('/tags')).items[0].id}`, { name: 'People' });
  await colleague.patch(path, { status: 'draft' });
  await button(page, 'Save').click();
  await expect(page.getByText('unpublished while you were editing')).toBeVisible();
  await expect
    .poll(() => admin.get(path))
    .toMatchObject({ status: 'draft', tags: ['Pay', 'People', 'Rules'] });
  await expect(other.getByText('so it can’t be saved')).toBeVisible();
  await expect(field(other, 'Text')).toHaveValue('Not for keeps');

  await expect(text(page, 'Draft saved')).toBeVisible();
  await admin.patch(path, { status: 'published' });
  await field(page, 'Text').fill('Half a tho');
  await expect(page.getByText('was published while you were editing')).toBeVisible();
  expect(await admin.get(path)).toMatchObject({ status: 'published', body: 'Welcome.' });
});

test('writing takes shortcuts, continues lists, and can be undone', async ({ open, company }) => {
  const page = await open(company.admin, '/articles/new', WIDE);
  const { keyboard } = page;
  const body = field(page, 'Text');
  await field(page, 'Title').fill('Packing');
  await body.pressSequentially('1. Laptop\nBadge\n\nBring ');
  await expect(body).toHaveValue('1. Laptop\n2. Badge\n\nBring ');

  await keyboard.press('Control+i');
  await expect(body).toHaveValue(/Bring \*text\*$/);
  await keyboard.press('Control+z');
  await expect(body).toHaveValue(/Bring $/);
  await keyboard.press('Control+b');
  await keyboard.type('cake');
  await keyboard.press('End');
  await keyboard.press('Control+k');
  await field(page, 'Address').fill('example.com');
  await field(page, 'Words to show').fill('Recipe');
  await button(page, 'Add link').click();
  await expect(body).toBeFocused();
  await keyboard.type('.');
  await expect(body).toHaveValue(/Bring \*\*cake\*\*\[Recipe\]\(https:\/\/example.com\)\.$/);
  await expectAccessible(page);
  await button(page, 'Publish').click();
  await expect(heading(page, 'Comments')).toBeVisible();
});

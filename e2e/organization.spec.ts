import { freshEmail } from '../apps/server/src/testing/company';
import { pngOf } from '../apps/server/src/testing/pictures';
import { expect, test, WIDE } from './support/fixtures';
import {
  button,
  choose,
  expectAccessible,
  field,
  pressByKeyboard,
  tab,
  text,
} from './support/page';

const CLIPBOARD = { permissions: ['clipboard-read', 'clipboard-write'] };

const row = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}`) });
const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const copied = (page) => page.evaluate(() => navigator.clipboard.readText());

async function signInAs(page, product, email) {
  await field(page, 'E-mail address').fill(email);
  await button(page, 'Send me a code').click();
  await field(page, 'Code').fill(await product.codeFor(email));
}

async function act(page, name, action) {
  await button(page, `Actions for ${name}`).click();
  await button(page, action).click();
}

test('a founder adds a department and invites a colleague, whose link survives sign-in', async ({
  open,
  company,
  product,
}) => {
  const admin = await open(company.admin, '/', CLIPBOARD);
  await expect(text(admin, 'No schedule items')).toBeInViewport({ ratio: 1 });
  await expect(row(admin, 'First steps')).toBeInViewport({ ratio: 1 });
  await row(admin, 'First steps').click();
  await row(admin, 'Add departments').click();
  await button(admin, 'New department').click();
  await field(admin, 'Name').fill('Sales');
  await expectAccessible(admin);
  await button(admin, 'Save').click();
  await expect(row(admin, 'Sales')).toBeVisible();
  await button(admin, 'Back').click();

  await expect(row(admin, 'Add departments')).toContainText('Done');
  await row(admin, 'Invite people').click();
  await button(admin, 'Create an invite code').click();
  await expect(admin.getByText(/^Works until/)).toBeVisible();
  await expectAccessible(admin);
  await button(admin, 'Copy link').click();
  await expect(text(admin, 'Copied')).toBeVisible();
  const link = await copied(admin);

  const email = freshEmail();
  const joiner = await open(null, link);
  await expect(field(joiner, 'E-mail address')).toBeVisible();
  await joiner.reload();
  await signInAs(joiner, product, email);
  await expect(field(joiner, 'Invite code')).toHaveValue(link.slice(-8));
  await field(joiner, 'Your name').fill('Jo Joiner');
  await button(joiner, 'Join organization').click();
  await tab(joiner, 'Boards').click();
  await expect(joiner.getByText(/^You have no department yet/)).toBeVisible();

  await admin.goto(link);
  await expect(text(admin, 'No schedule items')).toBeVisible();
  await row(admin, 'Inbox').click();
  await admin.getByRole('button', { name: 'Jo Joiner' }).click();
  await expect(text(admin, email)).toBeVisible();
  await button(admin, 'Place in a department').click();
  await expectAccessible(admin);
  await admin.getByRole('radio', { name: 'Sales' }).click();
  await expect(joiner.getByText(/^You have no department yet/)).toBeHidden();
});

test('a member finds their own place, and by keyboard a colleague to call and meet', async ({
  open,
  company,
}) => {
  const sales = await company.department('Sales');
  const europe = await company.department('Europe', { parentId: sales.id });
  const me = await company.hire('Mo Member', { department: europe });
  const zoe = await company.hire('Zoë Müller', {
    department: await company.department('Asia', { parentId: sales.id }),
  });
  await zoe.patch('/me', { title: 'Ingénieure', workPhone: '+49 30 901820' });

  const page = await open(me, '/organization', CLIPBOARD);
  await expect(button(page, 'Sales, 2 people')).toHaveAttribute('aria-expanded', 'true');
  await expect(button(page, 'No department, 1 person')).toBeVisible();
  await expect(row(page, 'Mo Member')).toBeVisible();
  await expect(row(page, 'Zoë Müller')).toBeHidden();
  await pressByKeyboard(button(page, 'Asia, 1 person'));
  await expect(row(page, 'Zoë Müller')).toBeVisible();
  await expectAccessible(page);

  await field(page, 'Search people').pressSequentially('INGENIEUR asia');
  await expect(text(page, 'Ingénieure · Asia')).toBeVisible();
  await pressByKeyboard(row(page, 'Zoë Müller'));
  await expect(text(page, 'Sales › Asia')).toBeVisible();
  await expect(page).toHaveTitle('Zoë Müller · Acme Ops');
  await expect(text(page, zoe.email)).toBeHidden();
  await expectAccessible(page);
  await pressByKeyboard(button(page, 'Copy +49 30 901820'));
  await expect.poll(() => copied(page)).toBe('+49 30 901820');
  await pressByKeyboard(button(page, 'Schedule a meeting'));
  await expect(button(page, 'Remove Zoë Müller')).toBeVisible();

  await page.goto('/organization/roles');
  await expect(text(page, 'For administrators')).toBeVisible();
});

test('a member edits their profile and photo, and a colleague sees both at once', async ({
  open,
  company,
}) => {
  const me = await company.hire('Mo Member');
  const colleague = await open(company.admin, `/members/${me.id}`);
  const page = await open(me);
  await button(page, 'My profile').click();
  await button(page, 'Edit profile').click();

  async function upload(buffer) {
    const choosing = page.waitForEvent('filechooser');
    await button(page, 'Add a photo').click();
    await (await choosing).setFiles({ name: 'me.png', mimeType: 'image/png', buffer });
  }
  await upload(Buffer.from('Dear team'));
  await expect(page.getByRole('alert')).toContainText('picture');
  await upload(pngOf(800, 600));
  await expect(button(page, 'Remove photo')).toBeVisible();
  expect(await me.get('/me')).toMatchObject({ member: { photoId: null } });

  await field(page, 'Name').fill('Mo Salah');
  await field(page, 'Work phone').fill('ask reception');
  await page.getByRole('button', { name: 'Time zone:' }).click();
  await field(page, 'Search time zones').fill('new york');
  await page.getByRole('radio', { name: 'America/New York' }).click();
  await page.getByRole('checkbox', { name: 'Fri' }).click();
  await button(page, 'Save').click();
  await expect(page.getByText(/^Enter a number such as/)).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Work phone').fill('555-0100');
  await button(page, 'Save').click();

  await expect(heading(colleague, 'Mo Salah')).toBeVisible();
  await expect(text(colleague, 'America/New York')).toBeVisible();
  await expect(text(colleague, 'Mon – Thu')).toBeVisible();
  await expect(colleague.getByRole('main').locator('img')).toHaveJSProperty('naturalWidth', 320);
});

test('an administrator reshapes departments and roles, and the log tells of it', async ({
  open,
  company,
}) => {
  const sales = await company.department('Sales');
  await company.department('Finance');
  const ann = await company.hire('Ann Lee', { department: sales });
  await company.hire('Bob Ray', { department: sales });

  const page = await open(company.admin, '/more', WIDE);
  await button(page, 'Departments').click();
  await act(page, 'Sales', 'Add a sub-department');
  await expect(field(page, 'Name')).toBeFocused();
  await button(page, 'Close').click();
  await expect(button(page, 'Actions for Sales')).toBeFocused();
  await act(page, 'Finance', 'Move up');
  await expect
    .poll(async () => (await company.admin.get('/departments')).items[0].name)
    .toBe('Finance');
  await act(page, 'Sales', 'Delete department');
  await button(page, 'Delete department').click();
  await expect(page.getByRole('alert')).toContainText('still has members');
  await act(page, 'Sales', 'Edit department');
  await choose(page, 'Part of', 'Finance');
  await page.getByRole('switch', { name: 'Create boards' }).click();
  await button(page, 'Save').click();
  await expect(row(page, 'Finance')).toContainText('2 people');
  await expectAccessible(page);

  await page.goto('/organization/roles');
  const switchOf = (role, name) =>
    page.getByRole('group', { name: role, exact: true }).getByRole('switch', { name });
  await switchOf('Administrator', 'Manage the organization').click();
  await expect(page.getByRole('alert')).toContainText('nobody to manage');
  await expect(switchOf('Administrator', 'Manage the organization')).toBeChecked();
  await expectAccessible(page);

  await button(page, 'New role').click();
  await field(page, 'Name').fill('editor');
  await button(page, 'Save').click();
  await expect(field(page, 'Name')).toHaveAttribute('aria-invalid', 'true');
  await field(page, 'Name').fill('Coach');
  await button(page, 'Save').click();
  await act(page, 'Coach', 'Assign people');
  await page.getByRole('button', { name: 'People:' }).click();
  await expect(field(page, 'Search people')).toBeFocused();
  await button(page, 'Add a whole department').click();
  await page.getByRole('radio', { name: 'Finance' }).click();
  await expect(text(page, '2 chosen')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await button(page, 'Assign').click();
  await expect(heading(page, 'Coach').locator('..')).toContainText('2 people');

  await act(page, 'Coach', 'Delete role');
  await page.getByRole('radio', { name: 'Editor' }).click();
  await expectAccessible(page);
  await button(page, 'Delete role').click();
  await expect(heading(page, 'Editor').locator('..')).toContainText('2 people');

  await page.goto('/organization/log');
  await expect(
    text(page, 'Ada Admin deleted the role “Coach” and gave its members “Editor”'),
  ).toBeVisible();
  await expectAccessible(page);
  await text(page, 'Ada Admin changed the role of Ann Lee from “Member” to “Coach”').click();
  await expect(page).toHaveURL(`/members/${ann.id}`);
  await expect(text(page, 'From the role Editor')).toBeVisible();
  await expect(text(page, 'From the department Sales')).toBeVisible();
});

test('a removed member lands on Sign-in at once, and colleagues see "Former member"', async ({
  open,
  company,
  product,
}) => {
  const lena = await company.hire('Lena Leaver', { role: 'Organizer' });
  const cal = await company.hire('Cal Colleague');
  const topic = await lena.post('/topics', { title: 'Lunch', text: 'Where shall we go?' });
  const activity = await lena.post('/activities', {
    title: 'Offsite',
    description: 'A day out',
    place: 'Lake',
    startAt: '2099-03-10T09:00:00Z',
    endAt: '2099-03-10T17:00:00Z',
    timeZone: 'UTC',
  });
  const leaver = await open(lena);
  const colleague = await open(cal, `/topics/${topic.id}`);
  const admin = await open(company.admin, `/members/${lena.id}`);
  await expect(text(leaver, 'No schedule items')).toBeVisible();
  await expect(text(colleague, 'Lena Leaver')).toBeVisible();

  await button(admin, 'Remove from the organization').click();
  await expect(text(admin, '1 coming activity')).toBeVisible();
  await expect(admin.getByText(/^The invite code changes/)).toBeVisible();
  await choose(admin, 'Hand over to', 'Cal Colleague');
  await expectAccessible(admin);
  const removals = [];
  admin.on('request', (request) => request.method() === 'DELETE' && removals.push(request));
  await button(admin, 'Remove member').dblclick();

  await expect(field(leaver, 'E-mail address')).toBeVisible();
  await expect(text(colleague, 'Former member')).toBeVisible();
  await expect(colleague.getByText('Lena Leaver')).toBeHidden();
  await expect(button(admin, 'No department, 2 people')).toBeVisible();
  expect(removals).toHaveLength(1);
  expect(await cal.get(`/activities/${activity.id}`)).toMatchObject({ organizerId: cal.id });

  await admin.goto('/organization/former');
  await expect(text(admin, lena.email)).toBeVisible();
  await expectAccessible(admin);
  await button(admin, 'Reinstate').click();
  await button(admin, 'Let them back in').click();
  await expect(text(colleague, 'Lena Leaver')).toBeVisible();

  await signInAs(leaver, product, lena.email);
  await tab(leaver, 'More').click();
  await button(leaver, 'Settings').click();
  await button(leaver, 'Delete account').click();
  await expect(heading(leaver, 'Erased for good')).toBeVisible();
  await expect(heading(leaver, 'What stays')).toBeVisible();
  await expectAccessible(leaver);
  await button(leaver, 'Delete my account').click();
  await expect(field(leaver, 'E-mail address')).toBeVisible();
  await expect(text(colleague, 'Former member')).toBeVisible();
});

test('the rail leads straight to the tree, and Back from my profile to the colleague', async ({
  open,
  company,
}) => {
  const page = await open(await company.hire('Mo Member'), '/', WIDE);
  await button(page, 'Go to Organization').click();
  await row(page, 'Ada Admin').click();
  await button(page, 'My profile').click();
  await expect(heading(page, 'Mo Member')).toBeVisible();

  await button(page, 'My profile').click();
  await button(page, 'Back').last().click();

  await expect(heading(page, 'Ada Admin')).toBeVisible();
});

import { departmentTree } from '@office/core/organization';
import { beforeEach, expect, it } from 'vitest';

import { JOBS } from '../../../jobs';
import { foundCompany, freshEmail, signIn } from '../../../testing/company';
import { cutShort } from '../../../testing/crowd';
import { onPostgres } from '../../../testing/database';
import { serveForTests } from '../../../testing/server';
import { workbookOf } from '../../../testing/workbook';
import { INVITED_AT_ONCE } from '../../organization';
import { EMBEDDED_INVITEE_LIMIT } from './importPeople';

const server = serveForTests({ allowedEmailDomains: ['acme.test'] });
const PATH = '/imports/people';

let company, admin;
beforeEach(async () => {
  company = await foundCompany(server);
  admin = company.admin;
});

const fileOf = (...rows) => Buffer.from(['E-mail,Department,Role,Name', ...rows].join('\n'));

async function outline() {
  const tree = departmentTree((await admin.get('/departments')).items);
  return tree.map(({ name, path }) => '>'.repeat(path.length - 1) + name).join(' ');
}

it('previews, then makes the missing departments and invites, and the same file again adds nothing', async () => {
  const sales = await company.department('Sales');
  const design = await company.department('Design');
  for (const { id } of [sales, design]) await company.department('Asia', { parentId: id });
  await company.department('UX/UI', { parentId: design.id });
  const removed = await company.hire('Rem');
  await admin.delete(`/members/${removed.id}`);
  const [zoe, boss] = [freshEmail(), freshEmail()];
  const file = fileOf(
    `${zoe},sales / North / Berlin,editor,Zoë`,
    `${boss},Sales/NORTH,Administrator`,
    `${freshEmail()},Design / UX/UI`,
    `${freshEmail()},ux/ui`,
    `${admin.email},Unmade`,
    `${zoe.toUpperCase()},Unmade`,
    `${removed.email},Unmade`,
    'stranger@other.test,Unmade',
    `${freshEmail()},Unmade,Wizard`,
    `${freshEmail()},Asia`,
  );

  const preview = await admin.post(`${PATH}?preview=true`, file);
  expect(preview).toMatchObject({
    added: 4,
    unchanged: 1,
    newDepartments: ['Sales / North', 'Sales / North / Berlin'],
    administrators: [boss],
    problems: ['line 2 too', 'removed', 'domain', '“Wizard”', 'Several'].map((words, index) => ({
      where: `Line ${index + 7}`,
      message: expect.stringContaining(words),
    })),
  });
  expect(await outline()).toBe('Sales >Asia Design >Asia >UX/UI');
  expect((await admin.get('/invitations')).items).toEqual([]);

  const both = await Promise.all([admin.post(PATH, file), admin.post(PATH, file)]);
  expect(both.toSorted((one, other) => other.added - one.added)).toMatchObject([
    preview,
    { added: 0, unchanged: 5, newDepartments: [] },
  ]);
  expect(await outline()).toBe('Sales >Asia >North >>Berlin Design >Asia >UX/UI');

  const newcomer = await signIn(server, zoe);
  const [{ id: invitationId }] = (await newcomer.get('/me')).invitations;
  await newcomer.post('/organization/join', { invitationId });
  expect((await newcomer.get('/me')).member).toMatchObject({
    displayName: 'Zoë',
    departmentName: 'Berlin',
    roleName: 'Editor',
  });
});

it('makes no administrator that the preview did not show', async () => {
  await admin.patch(`/roles/${company.roleId('Editor')}`, { permissions: ['manage_org'] });
  const file = fileOf(`${freshEmail()},Sales,Editor`);

  expect(await admin.refusal('POST', `${PATH}?administrators=0`, file)).toMatchObject({
    status: 409,
    code: 'preview_outdated',
  });
  expect(await outline()).toBe('');
});

it.each([
  ['over 20 MB', Buffer.alloc(20 * 1024 * 1024 + 1, 'a'), 413, '20 MB'],
  ['empty', Buffer.alloc(0), 400, 'empty'],
  ['cut short', workbookOf([['E-mail']]).slice(0, 100), 400, 'damaged'],
  [
    'small, but whose one far cell would fill the memory',
    workbookOf(
      '<worksheet><sheetData><row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData></worksheet>',
    ),
    400,
    'as far as cell XFD1048576',
  ],
  [
    'small, but whose empty rows would fill the memory',
    workbookOf('<worksheet><sheetData><row r="900000000"></row></sheetData></worksheet>'),
    400,
    'too much memory',
  ],
])('refuses a file that is %s', async (_how, file, status, words) => {
  expect(await admin.refusal('POST', PATH, file)).toMatchObject({
    status,
    message: expect.stringContaining(words),
  });
});

it.skipIf(onPostgres)(
  'refuses more people than the embedded database invites at once',
  async () => {
    const rows = Array.from({ length: EMBEDDED_INVITEE_LIMIT + 1 }, (_, at) => `${at}@acme.test`);
    const { message } = await admin.refusal(
      'POST',
      PATH,
      Buffer.from(`E-mail\n${rows.join('\n')}`),
    );
    expect(message).toContain('at most 8,000 people');
  },
);

it.skipIf(onPostgres)(
  'invites the rest of a long list after a crash, whatever has changed',
  async () => {
    const sales = await company.department('Sales');
    const first = Array.from({ length: INVITED_AT_ONCE }, (_, at) => `${at}@acme.test`);
    const file = fileOf(...first, 'late.a@acme.test,Sales,Editor', 'late.b@acme.test,,Editor');
    await cutShort(server, admin, 'POST', PATH, file);
    const late = async () => (await admin.get('/invitations?q=late')).items;
    expect((await admin.get('/invitations?q=999')).items).toHaveLength(1);
    expect(await late()).toEqual([]);

    await admin.delete(`/departments/${sales.id}`);
    await admin.post('/invitations', { email: 'late.b@acme.test', displayName: 'Bea' });
    await JOBS.storePendingInvitations(server.services);

    expect(await late()).toMatchObject([
      { email: 'late.a@acme.test', departmentId: null, roleId: company.roleId('Editor') },
      { email: 'late.b@acme.test', displayName: 'Bea' },
    ]);
  },
);

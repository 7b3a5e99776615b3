import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { foundCompany } from '../../testing/company';
import { serveForTests } from '../../testing/server';

const server = serveForTests();

let company, admin;
beforeEach(async () => {
  company = await foundCompany(server);
  admin = company.admin;
});

const rolePath = (name) => `/roles/${company.roleId(name)}`;
const roleOf = async (person) => (await person.get('/me')).member.roleName;

describe('roles', () => {
  it('hold from the very next request, and reconnect those whom they change', async () => {
    const member = await company.hire('Mo');
    const [theirs, others] = [await server.follow(member), await server.follow(admin)];

    await admin.patch(rolePath('Member'), { permissions: ['manage_org'] });
    expect(await member.refusal('POST', '/departments', { name: 'Sales' })).toEqual({
      status: 200,
    });
    await admin.patch(rolePath('Member'), { permissions: [] });
    expect(await member.refusal('POST', '/departments', { name: 'Legal' })).toMatchObject({
      status: 403,
    });

    await expect.poll(() => theirs.closed).toBe(true);
    await expect
      .poll(() => others.changes.map(({ kind }) => kind))
      .toEqual(['role', 'department', 'role']);
  });

  it('count their members as those come, change role and go', async () => {
    async function counts() {
      const { items } = await admin.get('/roles');
      return items.flatMap(({ name, memberCount }) =>
        memberCount ? `${name} ${memberCount}` : [],
      );
    }
    const [mo, ed] = [await company.hire('Mo'), await company.hire('Ed')];
    expect(await counts()).toEqual(['Administrator 1', 'Member 2']);

    await admin.patch(`/members/${ed.id}`, { roleId: company.roleId('Editor') });
    expect(await counts()).toEqual(['Administrator 1', 'Editor 1', 'Member 1']);
    await admin.delete(`/members/${mo.id}`);
    expect(await counts()).toEqual(['Administrator 1', 'Editor 1']);
    await admin.post(`/members/${mo.id}/reinstate`);
    expect(await counts()).toEqual(['Administrator 1', 'Editor 1', 'Member 1']);
    await admin.delete(rolePath('Editor'));
    expect(await counts()).toEqual(['Administrator 1', 'Member 2']);
    await ed.post('/me/departure');
    expect(await counts()).toEqual(['Administrator 1', 'Member 1']);
  });

  it('have names of their own, whatever the case', async () => {
    const body = { id: randomUUID(), name: 'Coach', permissions: ['moderate'] };
    const [first, retried] = await Promise.all([
      admin.post('/roles', body),
      admin.post('/roles', body),
    ]);
    const taken = { status: 409, code: 'name_taken', fields: { name: expect.any(String) } };

    expect(retried).toEqual(first);
    expect(
      await admin.refusal('POST', '/roles', { name: ' COACH ', permissions: [] }),
    ).toMatchObject(taken);
    expect(await admin.refusal('PATCH', rolePath('Editor'), { name: 'coach' })).toMatchObject(
      taken,
    );
    expect(await admin.patch(rolePath('Editor'), { name: 'EDITOR' })).toMatchObject({
      name: 'EDITOR',
    });
    expect((await admin.get('/roles')).items).toHaveLength(6);
  });

  it('pass their members on when deleted: to the chosen role, or else the one for joiners', async () => {
    const editor = await company.hire('Ed', { role: 'Editor' });

    await admin.delete(`${rolePath('Editor')}?replacementId=${company.roleId('Organizer')}`);
    expect(await roleOf(editor)).toBe('Organizer');
    await admin.delete(rolePath('Organizer'));
    expect(await roleOf(editor)).toBe('Member');
    expect(await admin.refusal('DELETE', rolePath('Member'))).toMatchObject({
      status: 409,
      code: 'role_in_use',
    });

    await admin.delete(`/members/${editor.id}`);
    await admin.delete(rolePath('Member'));
    expect((await admin.get('/roles')).items.map(({ name }) => name)).toEqual([
      'Administrator',
      'Team lead',
    ]);
  });

  it('are forbidden to members, and unknown to other organizations', async () => {
    const member = await company.hire('Mo');
    const elsewhere = await foundCompany(server, 'Elsewhere');

    for (const [person, status] of [
      [member, 403],
      [elsewhere.admin, 404],
    ]) {
      expect(
        await person.refusal('PATCH', rolePath('Member'), { permissions: ['moderate'] }),
      ).toMatchObject({ status });
      expect(await person.refusal('DELETE', rolePath('Editor'))).toMatchObject({ status });
    }
    expect(await member.refusal('POST', '/roles', { name: 'Mine', permissions: [] })).toMatchObject(
      { status: 403 },
    );
    expect(
      await admin.refusal(
        'DELETE',
        `${rolePath('Member')}?replacementId=${elsewhere.roleId('Editor')}`,
      ),
    ).toMatchObject({
      status: 400,
      fields: { replacementId: expect.any(String) },
    });
  });
});

describe('the last administrator', () => {
  const WAYS_OUT = {
    'changing role': ({ id }) => ['PATCH', `/members/${id}`, { roleId: company.roleId('Member') }],
    'an assignment of many': ({ id }) => [
      'PATCH',
      '/members',
      { memberIds: [id], roleId: company.roleId('Member') },
    ],
    'switching off manage_org': ({ roleId }) => [
      'PATCH',
      `/roles/${roleId}`,
      { permissions: ['moderate'] },
    ],
    'deleting the role': ({ roleId }) => ['DELETE', `/roles/${roleId}`],
    'being removed': ({ id }) => ['DELETE', `/members/${id}`],
    'deleting the account': () => ['DELETE', '/me'],
  };
  const ways = Object.entries(WAYS_OUT);

  it.each(ways)('can’t go by %s', async (_name, requestFor) => {
    await company.hire('Mo');
    await admin.post('/roles', { name: 'Held by nobody', permissions: ['manage_org'] });
    const before = await admin.get('/me');

    expect(await admin.refusal(...requestFor(before.member))).toMatchObject({
      status: 409,
      code: 'last_administrator',
    });
    expect(await admin.get('/me')).toEqual(before);
  });

  it.each(ways)('stays when two go at once by %s', async (_name, requestFor) => {
    const bystander = await company.hire('Mo');
    const second = await company.hire('Otto');
    const owner = await admin.post('/roles', { name: 'Owner', permissions: ['manage_org'] });
    await admin.patch(`/members/${second.id}`, { roleId: owner.id });

    const replies = await Promise.all([
      admin.refusal(...requestFor({ id: admin.id, roleId: company.roleId('Administrator') })),
      second.refusal(...requestFor({ id: second.id, roleId: owner.id })),
    ]);

    expect(replies.flatMap(({ code }) => code ?? [])).toEqual(['last_administrator']);
    const { items: roles } = await bystander.get('/roles');
    expect(
      roles.filter((role) => role.permissions.includes('manage_org') && role.memberCount > 0),
    ).toHaveLength(1);
  });

  it('stays when two remove each other at once', async () => {
    const second = await company.hire('Otto', { role: 'Administrator' });
    const replies = await Promise.all([
      admin.request('DELETE', `/members/${second.id}`),
      second.request('DELETE', `/members/${admin.id}`),
    ]);

    expect(replies.map(({ status }) => status).sort()).toEqual([204, 401]);
  });
});

describe('the log', () => {
  it('tells administrators who changed what, newest first, and nothing that was refused', async () => {
    const sales = await company.department('Sales');
    const member = await company.hire('Mo', { role: 'Editor', department: sales });
    await admin.patch(`/departments/${sales.id}`, { name: 'Revenue' });
    await admin.patch(rolePath('Editor'), { permissions: ['moderate'] });
    await admin.request('DELETE', rolePath('Administrator'));
    await admin.patch(`/members/${member.id}`, { departmentId: sales.id });
    await admin.delete(rolePath('Editor'));
    expect(await member.refusal('GET', '/organization/log')).toMatchObject({ status: 403 });
    await admin.delete(`/members/${member.id}`);

    const first = await admin.get('/organization/log?limit=4');
    const rest = await admin.get(`/organization/log?cursor=${first.nextCursor}`);
    expect([...first.items, ...rest.items].map(({ change }) => change).reverse()).toEqual([
      { kind: 'organization_created', name: 'Acme Ops' },
      { kind: 'department_created', name: 'Sales' },
      { kind: 'invite_created' },
      { kind: 'member_joined' },
      { kind: 'role_assigned', from: 'Member', to: 'Editor' },
      { kind: 'department_assigned', from: null, to: 'Sales' },
      { kind: 'department_renamed', from: 'Sales', to: 'Revenue' },
      { kind: 'role_disallowed', name: 'Editor', permission: 'publish_article' },
      { kind: 'role_allowed', name: 'Editor', permission: 'moderate' },
      { kind: 'role_replaced', name: 'Editor', to: 'Member' },
      { kind: 'member_removed' },
    ]);
    expect(first.items[0]).toMatchObject({
      actor: { displayName: 'Ada Admin' },
      member: { id: member.id, displayName: 'Mo' },
      at: server.now,
    });
  });
});

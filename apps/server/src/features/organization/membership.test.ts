import { randomUUID } from 'node:crypto';

import { DAY, HOUR } from '@office/core/common';
import { Permission } from '@office/core/organization';
import { describe, expect, it } from 'vitest';

import { foundCompany, signIn } from '../../testing/company';
import { serveForTests } from '../../testing/server';

const server = serveForTests();
const INVITE = '/organization/invite-code';
const WRONG_CODE = { status: 400, fields: { inviteCode: expect.stringContaining('new one') } };

const join = (person, inviteCode) =>
  person.refusal('POST', '/organization/join', { inviteCode, displayName: 'Jo Joiner' });

async function joiner({ admin }) {
  const person = await signIn(server);
  await join(person, (await admin.post(INVITE)).inviteCode);
  return person.get('/me');
}

describe('founding an organization', () => {
  it('makes its founder the administrator, with five roles', async () => {
    const founder = await signIn(server);
    expect(await founder.get('/me')).toMatchObject({
      member: null,
      organization: null,
      permissions: [],
    });

    await founder.post('/organization', {
      name: ' Acme Ops ',
      displayName: 'Ada',
      timeZone: 'Asia/Tokyo',
    });

    expect(await founder.get('/me')).toMatchObject({
      organization: { name: 'Acme Ops' },
      member: {
        roleName: 'Administrator',
        timeZone: 'Asia/Tokyo',
        workingHours: { days: [1, 2, 3, 4, 5], start: '09:00', end: '17:00' },
      },
      permissions: Permission.options,
    });
    const { items } = await founder.get('/roles');
    expect(Object.fromEntries(items.map(({ name, permissions }) => [name, permissions]))).toEqual({
      Administrator: Permission.options,
      'Team lead': ['create_board'],
      Organizer: ['organize_activity'],
      Editor: ['publish_article'],
      Member: [],
    });
  });

  it.each([
    ['name', { name: 'A' }],
    ['name', { name: '🎉'.repeat(61) }],
    ['displayName', { displayName: ' ' }],
    ['timeZone', { timeZone: 'Mars/Olympus' }],
  ])('names a bad %s and makes nothing', async (field, bad) => {
    const founder = await signIn(server);
    const refusal = await founder.refusal('POST', '/organization', {
      name: 'Acme',
      displayName: 'Ada',
      ...bad,
    });

    expect(refusal).toMatchObject({ status: 400, fields: { [field]: expect.any(String) } });
    expect((await founder.get('/me')).organization).toBeNull();
  });

  it('makes one of a request sent twice, and refuses a second, or somebody else’s id', async () => {
    const founder = await signIn(server);
    const body = { id: randomUUID(), name: 'Acme', displayName: 'Ada' };
    const [first, second] = await Promise.all(
      [body, body].map((same) => founder.post('/organization', same)),
    );

    expect(second).toEqual(first);
    expect(
      await founder.refusal('POST', '/organization', { ...body, id: undefined }),
    ).toMatchObject({ status: 409, code: 'already_member' });
    expect(await (await signIn(server)).refusal('POST', '/organization', body)).toMatchObject({
      status: 409,
      code: 'id_taken',
    });
  });

  it('lets an administrator rename it', async () => {
    const company = await foundCompany(server);
    const member = await company.hire('Mo');

    expect(await member.refusal('PATCH', '/organization', { name: 'Mine' })).toMatchObject({
      status: 403,
    });
    await company.admin.patch('/organization', { name: 'Acme Group' });
    expect((await member.get('/me')).organization.name).toBe('Acme Group');
  });
});

describe('the invite code', () => {
  it('avoids look-alikes, comes with a link, and is for administrators alone', async () => {
    const company = await foundCompany(server);
    const member = await company.hire('Mo');
    const invite = await company.admin.post(INVITE);

    expect(invite).toEqual({
      inviteCode: expect.stringMatching(/^[^0O1IL]{8}$/),
      expiresAt: '2027-03-15T08:00:00.000Z',
      link: `http://localhost:3000/join?code=${invite.inviteCode}`,
    });
    for (const method of ['GET', 'POST', 'DELETE']) {
      expect(await member.refusal(method, INVITE)).toMatchObject({ status: 403 });
    }
    expect(await company.admin.get(INVITE)).toEqual({ invite });
    expect(JSON.stringify(await member.get('/me'))).not.toContain(invite.inviteCode);
  });

  it.each([
    ['replaced', (admin) => admin.post(INVITE)],
    ['switched off', (admin) => admin.delete(INVITE)],
    ['14 days old', () => server.advance(14 * DAY)],
  ])('stops working once it is %s', async (_how, end) => {
    const { admin } = await foundCompany(server);
    const { inviteCode } = await admin.post(INVITE);
    await end(admin);

    expect(await join(await signIn(server), inviteCode)).toMatchObject(WRONG_CODE);
    expect((await admin.get(INVITE)).invite?.inviteCode).not.toBe(inviteCode);
  });

  it('takes ten wrong guesses an hour from an account, even sent at once', async () => {
    const { admin } = await foundCompany(server);
    const { inviteCode } = await admin.post(INVITE);
    const person = await signIn(server);
    const guesses = await Promise.all(Array.from({ length: 12 }, () => join(person, '00000000')));

    expect(guesses.filter(({ status }) => status === 400)).toHaveLength(10);
    expect(await join(person, inviteCode)).toMatchObject({ status: 429 });
    server.advance(HOUR);
    expect(await join(person, inviteCode)).toEqual({ status: 200 });
  });
});

describe('joining', () => {
  it('takes the code in any case, with spaces and dashes, and tells the administrators', async () => {
    const company = await foundCompany(server);
    const colleague = await company.hire('Mo');
    const { inviteCode } = await company.admin.post(INVITE);
    const person = await signIn(server);
    await join(person, ` ${inviteCode.slice(0, 4).toLowerCase()} – ${inviteCode.slice(4)}-`);

    const { member, permissions } = await person.get('/me');
    expect(member).toMatchObject({ roleName: 'Member', departmentId: null });
    expect(permissions).toEqual([]);
    expect(await server.noticesTo(company.admin, member.id)).toEqual(['member_joined']);
    expect(await server.noticesTo(colleague, member.id)).toEqual([]);
  });

  it('makes one member of many tries at once, in one organization', async () => {
    const admins = [
      (await foundCompany(server)).admin,
      (await foundCompany(server, 'Elsewhere')).admin,
    ];
    const invites = await Promise.all(admins.map((admin) => admin.post(INVITE)));
    const person = await signIn(server);
    const tries = await Promise.all(
      [...invites, ...invites].map(({ inviteCode }) => join(person, inviteCode)),
    );
    const lists = await Promise.all(admins.map((admin) => admin.get('/members?q=joiner')));

    expect(tries.map(({ status }) => status).sort()).toEqual([200, 200, 409, 409]);
    expect(lists.flatMap(({ items }) => items)).toHaveLength(1);
  });

  it('lets many people in at once', async () => {
    const { admin } = await foundCompany(server);
    const { inviteCode } = await admin.post(INVITE);
    const people = await Promise.all(Array.from({ length: 6 }, () => signIn(server)));
    await Promise.all(people.map((person) => join(person, inviteCode)));

    expect((await admin.get('/members?q=joiner')).items).toHaveLength(6);
  });

  it('gives the same role after a rename, whichever role takes its old name', async () => {
    const company = await foundCompany(server);
    await company.admin.patch(`/roles/${company.roleId('Member')}`, { name: 'Staff' });
    await company.admin.patch(`/roles/${company.roleId('Administrator')}`, { name: 'Member' });

    expect(await joiner(company)).toMatchObject({ member: { roleName: 'Staff' }, permissions: [] });
  });

  it('gives no permission after that role is merged into another', async () => {
    const company = await foundCompany(server);
    await company.hire('Mo');
    await company.admin.delete(
      `/roles/${company.roleId('Member')}?replacementId=${company.roleId('Administrator')}`,
    );

    expect(await joiner(company)).toMatchObject({
      member: { roleName: 'Member' },
      permissions: [],
    });
  });

  it('never makes an administrator', async () => {
    const company = await foundCompany(server);
    await company.admin.patch(`/roles/${company.roleId('Member')}`, {
      permissions: ['manage_org'],
    });

    expect(await joiner(company)).toMatchObject({
      member: { roleName: 'Member 2' },
      permissions: [],
    });
    expect(await joiner(company)).toMatchObject({ member: { roleName: 'Member 2' } });
  });
});

describe('an invite link', () => {
  it('stands in for its code', async () => {
    const { link } = await (await foundCompany(server)).admin.post(INVITE);

    expect(await join(await signIn(server), `Join us: ${link}.`)).toEqual({ status: 200 });
  });

  it('tells a member of another organization whose it is, and guesses count as when joining', async () => {
    const { inviteCode } = await (await foundCompany(server, 'Beta')).admin.post(INVITE);
    const { admin } = await foundCompany(server);
    const check = (code) => admin.request('POST', `${INVITE}/check`, { inviteCode: code });

    expect((await check(inviteCode)).body.name).toBe('Beta');
    for (let tries = 0; tries < 10; tries++) await check('AAAAAAAA');
    expect((await check(inviteCode)).status).toBe(429);
  });
});

import { beforeAll, describe, expect, it } from 'vitest';

import { foundCompany } from '../../testing/company';
import { pngOf } from '../../testing/pictures';
import { serveForTests } from '../../testing/server';
import { countStatements } from '../../testing/statements';

const server = serveForTests();
const PNG = pngOf(8, 8).toString('base64');

const namesIn = ({ items }) => items.map(({ displayName }) => displayName);

describe('finding people', () => {
  let admin, zoe, sales;
  beforeAll(async () => {
    const company = await foundCompany(server);
    admin = company.admin;
    sales = await company.department('Selling');
    await admin.patch(`/departments/${sales.id}`, { name: 'Sales' });
    const zurich = await company.department('Zürich', { parentId: sales.id });
    zoe = await company.hire('Zoë Müller', { department: sales });
    await zoe.patch('/me', { title: 'Ingénieur 100%' });
    await company.hire('émile Roy', { department: zurich });
    await company.hire('王小明', { department: zurich });
    await (await foundCompany(server, 'Elsewhere')).hire('Zoe Outsider');
  });

  it.each([
    ['ZOE', ['Zoë Müller']],
    ['ingenieur', ['Zoë Müller']],
    ['zurich', ['émile Roy', '王小明']],
    ['sales ull', ['Zoë Müller']],
    ['sales roy', []],
    ['小明', ['王小明']],
    ['%', ['Zoë Müller']],
    ['_', []],
  ])('matches “%s” in names, titles and departments', async (q, names) => {
    expect(namesIn(await zoe.get(`/members?q=${encodeURIComponent(q)}`))).toEqual(names);
  });

  it('lists a department, with or without those under it, those in none, or given ids', async () => {
    const list = async (query) => namesIn(await zoe.get(`/members?${query}`));

    expect(await list(`departmentId=${sales.id}`)).toEqual(['Zoë Müller']);
    expect(await list(`departmentId=${sales.id}&nested=true`)).toHaveLength(3);
    expect(await list('departmentId=none')).toEqual(['Ada Admin']);
    expect(await list(`id=${zoe.id}&id=${admin.id}`)).toEqual(['Ada Admin', 'Zoë Müller']);
  });

  it('pages by name, whatever the case or accents', async () => {
    const first = await zoe.get('/members?limit=2');
    const second = await zoe.get(`/members?limit=2&cursor=${first.nextCursor}`);

    expect([first, second].flatMap(namesIn)).toEqual([
      'Ada Admin',
      'émile Roy',
      'Zoë Müller',
      '王小明',
    ]);
    expect(second.nextCursor).toBeNull();
  });

  it('shows addresses and the sources of permissions to administrators only', async () => {
    expect(await admin.get(`/members/${zoe.id}`)).toMatchObject({
      email: zoe.email,
      grants: { role: [] },
      can: { manage: true, editProfile: false },
    });
    expect((await admin.get('/members?q=zoe')).items[0].email).toBe(zoe.email);

    const sent = JSON.stringify([await zoe.get(`/members/${admin.id}`), await zoe.get('/members')]);
    expect(sent).not.toMatch(/@|grants/);
  });
});

describe('a profile', () => {
  let company, member, outsider;
  beforeAll(async () => {
    company = await foundCompany(server);
    member = await company.hire('Mo');
    outsider = (await foundCompany(server, 'Elsewhere')).admin;
  });

  const fetchPhoto = (viewer, { id, photoId }) =>
    server.send(`/api/members/${id}/photos/${photoId}`, {
      headers: { authorization: `Bearer ${viewer.token}` },
    });

  it('is edited by its member, who can’t place or promote themselves', async () => {
    const stream = await server.follow(company.admin);
    const edit = {
      displayName: 'Mo Salah',
      title: 'Buyer',
      workPhone: '+49 30 901820',
      timeZone: 'Africa/Cairo',
      workingHours: {
        days: [0, 1, 2],
        start: '22:00',
        end: '06:30',
        otherHours: [{ day: 2, start: '08:00', end: '14:30' }],
      },
    };
    const roleId = company.roleId('Administrator');
    await member.patch('/me', { ...edit, roleId });

    expect(await company.admin.get(`/members/${member.id}`)).toMatchObject({
      ...edit,
      roleName: 'Member',
    });
    await expect.poll(() => stream.changes).toEqual([{ kind: 'member', id: member.id }]);
    expect(await member.refusal('PATCH', `/members/${member.id}`, { roleId })).toMatchObject({
      status: 403,
    });
    expect(await outsider.refusal('GET', `/members/${member.id}`)).toMatchObject({ status: 404 });
    expect(await member.patch('/me', { title: null, workPhone: '' })).toMatchObject({
      displayName: 'Mo Salah',
      title: '',
      workPhone: null,
    });
  });

  it.each([
    ['displayName', { displayName: 'a\0b' }],
    ['displayName', { displayName: '\u200b' }],
    ['workPhone', { workPhone: 'ask reception' }],
    ['timeZone', { timeZone: 'Mars/Olympus' }],
    ['workingHours.end', { workingHours: { days: [1], start: '09:00', end: '09:00' } }],
    ['workingHours.days.0', { workingHours: { days: [7], start: '09:00', end: '17:00' } }],
  ])('names a bad %s and stores nothing', async (field, bad) => {
    const before = await member.get('/me');

    expect(await member.refusal('PATCH', '/me', { title: 'Lost', ...bad })).toMatchObject({
      status: 400,
      fields: { [field]: expect.any(String) },
    });
    expect(await member.get('/me')).toEqual(before);
  });

  it('has one photo, served to colleagues for as long as its member is one', async () => {
    const person = await company.hire('Pia');
    const first = await person.put('/me/photo', { data: PNG });
    const second = await person.put('/me/photo', { data: PNG });
    expect(await person.refusal('PUT', '/me/photo', { data: btoa('Dear team') })).toMatchObject({
      status: 400,
      fields: { data: expect.stringContaining('picture') },
    });

    const served = await fetchPhoto(member, second);
    expect(served.headers.get('content-type')).toBe('image/png');
    expect(Buffer.from(await served.arrayBuffer()).toString('base64')).toBe(PNG);
    expect((await fetchPhoto(member, first)).status).toBe(404);
    expect((await fetchPhoto(outsider, second)).status).toBe(404);

    expect(await person.delete('/me/photo')).toMatchObject({ photoId: null });
    expect((await fetchPhoto(member, second)).status).toBe(404);
    const last = await person.put('/me/photo', { data: PNG });
    await company.admin.delete(`/members/${person.id}`);
    expect((await fetchPhoto(member, last)).status).toBe(404);
  });
});

describe('assigning many members', () => {
  it('gives them all a role and a department, or none of them anything', async () => {
    const { admin, ...company } = await foundCompany(server);
    const elsewhere = await foundCompany(server, 'Elsewhere');
    const people = [await company.hire('Ann'), await company.hire('Bob')];
    const { id: departmentId } = await company.department('Sales');
    const assignment = {
      memberIds: people.map(({ id }) => id),
      roleId: company.roleId('Editor'),
      departmentId,
    };
    const inSales = async () => (await admin.get(`/members?departmentId=${departmentId}`)).items;
    const foreign = {
      memberIds: [people[0].id, elsewhere.admin.id],
      roleId: elsewhere.roleId('Editor'),
      departmentId: (await elsewhere.department('Theirs')).id,
    };

    for (const [field, value] of Object.entries(foreign)) {
      expect(
        await admin.refusal('PATCH', '/members', { ...assignment, [field]: value }),
      ).toMatchObject({ status: 400, fields: { [field]: expect.any(String) } });
    }
    expect(await people[0].refusal('PATCH', '/members', assignment)).toMatchObject({ status: 403 });
    expect(await inSales()).toEqual([]);

    const stream = await server.follow(people[1]);
    await admin.patch('/members', assignment);
    expect(await inSales()).toMatchObject([{ roleName: 'Editor' }, { roleName: 'Editor' }]);
    await expect.poll(() => stream.closed).toBe(true);
    expect(await admin.patch(`/members/${people[0].id}`, { departmentId: null })).toMatchObject({
      departmentId: null,
      roleName: 'Editor',
    });
  });

  it('takes as many statements for three as for one', async () => {
    const { admin, hire, roleId } = await foundCompany(server);
    const ids = [await hire('Ann'), await hire('Bob'), await hire('Cy')].map(({ id }) => id);
    const cost = (memberIds, role) =>
      countStatements(() => admin.patch('/members', { memberIds, roleId: roleId(role) }));

    expect(await cost(ids, 'Editor')).toBe(await cost(ids.slice(2), 'Organizer'));
  });
});

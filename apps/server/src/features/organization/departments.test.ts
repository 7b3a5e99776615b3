import { randomUUID } from 'node:crypto';

import { departmentTree } from '@office/core/organization';
import { beforeEach, expect, it } from 'vitest';

import { foundCompany } from '../../testing/company';
import { serveForTests } from '../../testing/server';

const server = serveForTests();

let company, admin;
beforeEach(async () => {
  company = await foundCompany(server);
  admin = company.admin;
});

const edit = ({ id }, changes) => admin.refusal('PATCH', `/departments/${id}`, changes);
const remove = ({ id }) => admin.refusal('DELETE', `/departments/${id}`);

async function outline() {
  const tree = departmentTree((await admin.get('/departments')).items);
  return tree.map(({ name, path }) => '>'.repeat(path.length - 1) + name).join(' ');
}

it('creates, renames, reorders, moves and deletes departments', async () => {
  const [a, b, c] = [
    await company.department('A'),
    await company.department('B'),
    await company.department('C'),
  ];
  await company.department('D', { parentId: a.id });
  expect(await outline()).toBe('A >D B C');

  await edit(c, { sortOrder: 0, name: 'First' });
  expect(await outline()).toBe('First A >D B');
  await edit(a, { sortOrder: 99 });
  expect(await outline()).toBe('First B A >D');
  await edit(c, { parentId: a.id });
  expect(await outline()).toBe('B A >D >First');
  await edit(b, { sortOrder: 1 });
  expect(await outline()).toBe('A >D >First B');
  await edit(c, { parentId: null });
  await remove(b);
  await company.department('E');
  expect(await outline()).toBe('A >D First E');
});

it('counts active members, and those in no department', async () => {
  const sales = await company.department('Sales');
  const member = await company.hire('Sam', { department: sales });
  await admin.delete(`/members/${(await company.hire('Lee', { department: sales })).id}`);

  expect(await member.get('/departments')).toMatchObject({
    items: [{ name: 'Sales', memberCount: 1 }],
    unplacedCount: 1,
  });
});

it('keeps a department from sitting under itself, also when two moves cross', async () => {
  const [a, b] = [await company.department('A'), await company.department('B')];
  const child = await company.department('Child', { parentId: a.id });
  const refusal = { status: 409, code: 'under_itself', fields: { parentId: expect.any(String) } };

  expect(await edit(a, { parentId: a.id })).toMatchObject(refusal);
  expect(await edit(a, { parentId: child.id, name: 'Lost' })).toMatchObject(refusal);
  expect(await outline()).toBe('A >Child B');

  const crossing = await Promise.all([edit(a, { parentId: b.id }), edit(b, { parentId: a.id })]);
  expect(crossing.map(({ status }) => status).sort()).toEqual([200, 409]);
});

it('goes 20 deep and no deeper, by creating or by moving', async () => {
  const chain = [];
  while (chain.length < 20) {
    chain.push(await company.department('Level', { parentId: chain.at(-1)?.id }));
  }
  const pair = await company.department('Pair');
  await company.department('Below', { parentId: pair.id });
  const refusal = { status: 400, fields: { parentId: expect.stringContaining('20 deep') } };

  expect(
    await admin.refusal('POST', '/departments', { name: 'Deep', parentId: chain[19].id }),
  ).toMatchObject(refusal);
  expect(await edit(pair, { parentId: chain[18].id })).toMatchObject(refusal);
  expect(await edit(pair, { parentId: chain[17].id })).toEqual({ status: 200 });
});

it('deletes a department only once it has no members and no sub-departments', async () => {
  const sales = await company.department('Sales');
  const europe = await company.department('Europe', { parentId: sales.id });
  const member = await company.hire('Sam', { department: europe });

  expect(await remove(sales)).toMatchObject({ status: 409, code: 'has_sub_departments' });
  expect(await remove(europe)).toMatchObject({ status: 409, code: 'has_members' });
  await admin.delete(`/members/${member.id}`);
  expect(await remove(europe)).toEqual({ status: 204 });
  expect(await remove(sales)).toEqual({ status: 204 });
});

it('grants permissions to its own members from the next request, and never manage_org', async () => {
  const sales = await company.department('Sales');
  const lead = await company.hire('Lee', { role: 'Team lead', department: sales });
  const below = await company.hire('Bo', {
    department: await company.department('Europe', { parentId: sales.id }),
  });
  const stream = await server.follow(lead);
  await edit(sales, { permissions: ['moderate'] });

  expect((await lead.get('/me')).permissions).toEqual(['create_board', 'moderate']);
  expect((await below.get('/me')).permissions).toEqual([]);
  expect((await admin.get(`/members/${lead.id}`)).grants).toEqual({
    role: ['create_board'],
    department: ['moderate'],
  });
  await expect.poll(() => stream.closed).toBe(true);
  expect(await edit(sales, { permissions: ['manage_org'] })).toMatchObject({
    status: 400,
    fields: { permissions: expect.any(String) },
  });
});

it('makes one of a request sent twice, and refuses the id to another administrator', async () => {
  const other = await company.hire('Otto', { role: 'Administrator' });
  const body = { id: randomUUID(), name: 'Sales' };
  await Promise.all([admin.post('/departments', body), admin.post('/departments', body)]);

  expect(await outline()).toBe('Sales');
  expect(await other.refusal('POST', '/departments', body)).toMatchObject({ status: 409 });
});

it('is forbidden to members, and unknown to other organizations', async () => {
  const { id } = await company.department('Sales');
  const member = await company.hire('Mo');
  const outsider = (await foundCompany(server, 'Elsewhere')).admin;
  const statuses = (person) =>
    Promise.all([
      person.request('POST', '/departments', { name: 'Mine', parentId: id }),
      person.request('PATCH', `/departments/${id}`, { name: 'Mine' }),
      person.request('DELETE', `/departments/${id}`),
    ]).then((replies) => replies.map(({ status }) => status));

  expect(await statuses(member)).toEqual([403, 403, 403]);
  expect(await statuses(outsider)).toEqual([400, 404, 404]);
  expect(await outline()).toBe('Sales');
});

it('keeps two departments in one place from having one name', async () => {
  const TAKEN = { status: 409, code: 'name_taken', fields: { name: expect.any(String) } };
  const [sales, finance] = [await company.department('Sales'), await company.department('Finance')];
  const below = await company.department('Sales', { parentId: finance.id });

  expect(await admin.refusal('POST', '/departments', { name: 'SALES\u200b' })).toMatchObject(TAKEN);
  expect(await edit(finance, { name: 'sales' })).toMatchObject(TAKEN);
  expect(await edit(below, { parentId: null })).toMatchObject(TAKEN);
  expect(await edit(sales, { name: 'SALES' })).toEqual({ status: 200 });
  await company.department('Finance', { id: finance.id });
  expect(await outline()).toBe('SALES Finance >Sales');
});

it('has a head, who must be a colleague, until they leave', async () => {
  const head = await company.hire('Hal Head');
  const sales = await company.department('Sales', { headId: head.id });
  const outsider = (await foundCompany(server, 'Elsewhere')).admin;

  expect(sales.head.displayName).toBe('Hal Head');
  expect(await edit(sales, { headId: outsider.id })).toMatchObject({ status: 400 });
  await admin.delete(`/members/${head.id}`);
  expect((await admin.get('/departments')).items).toMatchObject([{ headId: null, head: null }]);
  expect(await edit(sales, { headId: head.id })).toMatchObject({ status: 400 });
});

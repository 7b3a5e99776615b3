import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { foundCompany } from '../../testing/company';
import { serveForTests } from '../../testing/server';

const server = serveForTests();
const NOBODY = { departmentIds: [], roleIds: [], memberIds: [] };

let company, admin, sales, olu, sam, gia;
beforeEach(async () => {
  company = await foundCompany(server);
  admin = company.admin;
  sales = await company.department('Sales');
  olu = await company.hire('Olu Owner');
  sam = await company.hire('Sam Seller', { department: sales });
  gia = await company.hire('Gia Guest', { role: 'Editor' });
});

const start = (audience) => olu.post('/topics', { title: 'Plans', text: 'First', audience });
const titlesFor = async (person, query = '') =>
  (await person.get(`/topics?${query}`)).items.map(({ title }) => title);

async function readersOf({ id }) {
  const readers = [];
  for (const person of [admin, gia, olu, sam]) {
    const { status } = await person.request('GET', `/topics/${id}`);
    if (status === 200) readers.push(person.displayName.slice(0, 3));
  }
  return readers;
}

describe('a limited topic', () => {
  it('is seen by its author, and by whoever matches any part of its audience', async () => {
    const north = await company.department('North', { parentId: sales.id });
    await admin.patch(`/members/${admin.id}`, { departmentId: north.id });
    const roleIds = [company.roleId('Editor')];

    expect(await readersOf(await start(null))).toEqual(['Ada', 'Gia', 'Olu', 'Sam']);
    expect(await readersOf(await start({ departmentIds: [sales.id] }))).toEqual(['Olu', 'Sam']);
    expect(await readersOf(await start({ roleIds, memberIds: [sam.id] }))).toEqual([
      'Gia',
      'Olu',
      'Sam',
    ]);
    expect(await readersOf(await start({}))).toEqual(['Olu']);
  });

  it('refuses an unknown, foreign or misspelt name at its field', async () => {
    const elsewhere = await foundCompany(server, 'Elsewhere');
    for (const audience of [
      { departmentIds: [randomUUID()] },
      { roleIds: [elsewhere.roleId('Member')] },
      { memberIds: [elsewhere.admin.id] },
      { members: [sam.id] },
      [],
    ]) {
      const refusal = await olu.refusal('POST', '/topics', { title: 'A', text: 'B', audience });
      expect(refusal).toMatchObject({ status: 400, fields: { audience: expect.any(String) } });
    }
    expect(await titlesFor(olu)).toEqual([]);
  });

  it('is left to its author when its last department and role are deleted', async () => {
    const empty = await company.department('Empty');
    const editor = company.roleId('Editor');
    const topic = await start({ departmentIds: [empty.id], roleIds: [editor] });
    await admin.delete(`/departments/${empty.id}`);
    await admin.delete(`/roles/${editor}?replacementId=${company.roleId('Member')}`);
    await company.department('Again', { id: empty.id });
    await admin.patch(`/members/${admin.id}`, { departmentId: empty.id });

    expect(await readersOf(topic)).toEqual(['Olu']);
    expect((await olu.get(`/topics/${topic.id}`)).audience).toEqual(NOBODY);
  });

  it('changes its audience only for its author, and never back to everyone', async () => {
    const path = `/topics/${(await start(null)).id}`;
    const audience = { memberIds: [admin.id] };
    expect((await admin.refusal('PATCH', path, { audience })).status).toBe(403);
    await olu.patch(path, { audience });

    expect(await olu.refusal('PATCH', path, { audience: null })).toMatchObject({
      status: 409,
      code: 'limited',
    });
    expect((await olu.refusal('PATCH', path, { audience: {}, version: 1 })).code).toBe('conflict');
  });

  it('says what widening would show, and then tells those who wrote it', async () => {
    const { id } = await start({ departmentIds: [sales.id] });
    await sam.post(`/topics/${id}/posts`, { text: 'Between us' });
    const preview = (audience) =>
      olu.post('/audiences/preview', { audience, subject: { kind: 'topic', id } });
    const samePeople = { memberIds: [sam.id] };
    const wider = { memberIds: [sam.id, gia.id, admin.id] };

    expect(await preview(samePeople)).toMatchObject({
      memberCount: 2,
      newReaderCount: 0,
      entryCount: 0,
    });
    await olu.patch(`/topics/${id}`, { audience: samePeople });
    expect(await server.noticesTo(sam, id)).toEqual([]);

    expect(await preview(wider)).toMatchObject({
      memberCount: 4,
      newReaderCount: 2,
      entryCount: 2,
    });
    await olu.patch(`/topics/${id}`, { audience: wider });
    expect(await server.noticesTo(sam, id)).toEqual(['audience_widened']);
    expect(await server.noticesTo(gia, id)).toEqual([]);
  });

  it('tells the people whom it names, and is listed for the departments that it names', async () => {
    const { id } = await start({ departmentIds: [sales.id], memberIds: [gia.id] });
    await olu.post('/topics', { title: 'Open', text: 'To all' });

    expect(await server.noticesTo(gia, id)).toEqual(['topic_post']);
    expect(await server.noticesTo(sam, id)).toEqual([]);
    expect(await titlesFor(sam, 'forMyDepartment=true')).toEqual(['Plans']);
    expect(await titlesFor(gia, 'forMyDepartment=true')).toEqual([]);
  });
});

describe('a conversation', () => {
  const open = (person, ...others) =>
    person.post('/conversations', { memberIds: others.map(({ id }) => id) });

  it('is one topic for one set of people, even when they open it at once', async () => {
    const [mine, theirs] = await Promise.all([open(olu, sam), open(sam, olu)]);
    const group = await open(olu, sam, gia);

    expect(theirs.id).toBe(mine.id);
    expect([mine.title, theirs.title, group.title]).toEqual([
      'Sam Seller',
      'Olu Owner',
      'Gia Guest, Sam Seller',
    ]);
    expect(await readersOf(mine)).toEqual(['Olu', 'Sam']);
  });

  it('shows up with its first message, under its people’s present names', async () => {
    const { id } = await open(olu, sam);
    expect(await titlesFor(sam)).toEqual([]);
    await olu.post(`/topics/${id}/posts`, { text: 'Lunch?' });
    await olu.patch('/me', { displayName: 'Olu Okafor' });

    expect(await titlesFor(sam, 'view=messages&q=okafor')).toEqual(['Olu Okafor']);
    expect((await sam.get('/inbox')).items).toMatchObject([
      { kind: 'message', title: 'Olu Okafor' },
    ]);

    await admin.delete(`/members/${olu.id}`);
    expect(await titlesFor(sam)).toEqual(['Former member']);
    expect(await titlesFor(sam, 'q=okafor')).toEqual([]);
  });

  it('stays between its people', async () => {
    const path = `/topics/${(await open(olu, sam)).id}`;

    expect((await olu.refusal('PATCH', path, { audience: { memberIds: [gia.id] } })).status).toBe(
      409,
    );
    expect((await olu.refusal('PATCH', path, { title: 'Ours' })).status).toBe(409);
    expect((await olu.refusal('POST', '/conversations', { memberIds: [olu.id] })).status).toBe(400);
  });
});

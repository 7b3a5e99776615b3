import { randomUUID } from 'node:crypto';

import { DAY } from '@office/core/common';
import { beforeAll, describe, expect, it } from 'vitest';

import { foundCompany } from '../../testing/company';
import { serveForTests } from '../../testing/server';
import { foundTeam } from './testing/team';

const server = serveForTests();

let team, admin, lead, sam, fin, outsider;
beforeAll(async () => {
  team = await foundTeam(await foundCompany(server));
  ({ admin, lead, sam, fin } = team);
  outsider = (await foundCompany(server, 'Elsewhere')).admin;
});

const sees = async (person, board) => (await person.request('GET', board.path)).status === 200;
const namesIn = ({ items }) => items.map(({ name, displayName }) => name ?? displayName);

describe('boards', () => {
  it('start with three columns and no progress, and only personal ones need no permission', async () => {
    const body = { id: randomUUID(), name: ' Mine 🎉 ', kind: 'personal' };
    const [board, again] = await Promise.all([
      sam.post('/boards', body),
      sam.post('/boards', body),
    ]);

    expect(board).toMatchObject({ name: 'Mine 🎉', progress: 0, tasks: [], can: { manage: true } });
    expect(board.columns.map(({ name, isDone }) => [name, isDone])).toEqual([
      ['To do', false],
      ['In progress', false],
      ['Done', true],
    ]);
    expect(again).toEqual(board);
    expect(await fin.refusal('POST', '/boards', body)).toMatchObject({ status: 409 });
    expect(await sam.refusal('POST', '/boards', { name: 'Ours', kind: 'team' })).toMatchObject({
      status: 403,
    });
    expect(await sam.refusal('PATCH', `/boards/${board.id}`, { kind: 'team' })).toMatchObject({
      status: 403,
    });
  });

  it('are listed by name, in pages, and found without case or accents', async () => {
    const lister = await team.hire('Lis Lister', { role: 'Team lead' });
    await lister.post('/boards', { name: 'Zebra', kind: 'team' });
    await lister.post('/boards', { name: 'Übergabe', kind: 'project' });
    await lister.post('/boards', { name: 'apples', kind: 'personal' });

    const first = await lister.get('/boards?limit=2');
    expect(namesIn(first)).toEqual(['apples', 'Übergabe']);
    expect(namesIn(await lister.get(`/boards?cursor=${first.nextCursor}`))).toEqual(['Zebra']);
    expect(namesIn(await lister.get('/boards?q=UBER'))).toEqual(['Übergabe']);
    expect(namesIn(await lister.get('/boards?kind=team'))).toEqual(['Zebra']);
  });

  it('are changed by their owner alone', async () => {
    const { path, toDo, cards } = await team.boardWith(['A']);
    const requests = [
      ['PATCH', path, { name: 'Taken' }],
      ['PUT', `${path}/shares`, { departmentIds: [] }],
      ['POST', `${path}/columns`, { name: 'More' }],
      ['PATCH', `${path}/columns/${toDo.id}`, { isDone: true }],
      ['DELETE', `${path}/columns/${toDo.id}`],
      ['DELETE', cards.A.path],
      ['DELETE', path],
    ];
    for (const [person, status] of [
      [sam, 403],
      [admin, 404],
      [outsider, 404],
    ]) {
      for (const request of requests) {
        expect(await person.refusal(...request)).toMatchObject({ status });
      }
    }
  });

  it('are read-only and out of the lists while archived, and gone once deleted', async () => {
    const board = await team.boardWith(['A']);
    const { A } = board.cards;
    await lead.patch(A.path, { assigneeId: sam.id });
    const listed = async (path, { id }) =>
      (await sam.get(path)).items.some((item) => item.id === id);

    await lead.patch(board.path, { archived: true });
    expect(await listed('/boards', board)).toBe(false);
    expect(await listed('/boards?archived=true', board)).toBe(true);
    expect(await listed('/tasks', A)).toBe(false);
    for (const request of [
      ['POST', `${board.path}/tasks`, { title: 'B' }],
      ['PATCH', A.path, { columnId: board.done.id }],
      ['POST', `${A.path}/comments`, { text: 'Hello' }],
    ]) {
      expect(await sam.refusal(...request)).toMatchObject({ status: 409, code: 'board_archived' });
    }

    await lead.patch(board.path, { archived: false });
    expect(await listed('/tasks', A)).toBe(true);
    await lead.delete(board.path);
    expect(await lead.refusal('GET', A.path)).toMatchObject({ status: 404 });
  });
});

describe('sharing', () => {
  it('reaches exactly the departments and members named, and no administrator', async () => {
    const field = await team.department('Field sales', { parentId: team.sales.id });
    const fay = await team.hire('Fay Field', { department: field });
    const board = await team.boardWith();
    const whoSees = () => Promise.all([sam, fay, fin, admin].map((person) => sees(person, board)));
    expect(await whoSees()).toEqual([true, false, false, false]);

    await lead.put(`${board.path}/shares`, { departmentIds: [field.id], memberIds: [fin.id] });
    expect(await whoSees()).toEqual([false, true, true, false]);
    expect(namesIn(await fin.get(`${board.path}/members`))).toEqual([
      'Fay Field',
      'Fin Finance',
      'Lea Lead',
    ]);
  });

  it('is refused for a personal board, and with another organization', async () => {
    const personal = await lead.post('/boards', { name: 'Mine', kind: 'personal' });
    const board = await team.boardWith();
    const theirs = await outsider.post('/departments', { name: 'Theirs' });
    const share = (id, body) => lead.refusal('PUT', `/boards/${id}/shares`, body);

    expect(await share(personal.id, { departmentIds: [team.sales.id] })).toMatchObject({
      status: 409,
      code: 'personal_board',
    });
    expect(await lead.refusal('PATCH', board.path, { kind: 'personal' })).toMatchObject({
      code: 'personal_board',
    });
    expect(await share(board.id, { departmentIds: [theirs.id] })).toHaveProperty(
      'fields.departmentIds',
    );
    expect(await share(board.id, { departmentIds: [], memberIds: [outsider.id] })).toHaveProperty(
      'fields.memberIds',
    );
    expect(await sees(sam, board)).toBe(true);
  });

  it('tells whoever loses access, and marks their tasks as needing an owner', async () => {
    const board = await team.boardWith(['A']);
    await lead.patch(board.cards.A.path, { assigneeId: sam.id });
    const stream = await server.follow(sam);

    const { assignees } = await lead.put(`${board.path}/shares`, { departmentIds: [] });
    expect(assignees).toMatchObject([{ member: { id: sam.id }, hasAccess: false }]);
    expect(await lead.get(board.cards.A.path)).toHaveProperty('assignee.hasAccess', false);
    expect((await sam.get('/tasks')).items.map(({ boardId }) => boardId)).not.toContain(board.id);
    await expect
      .poll(() => stream.changes)
      .toContainEqual({ kind: 'board', id: board.id, accessChanged: true });
  });

  it('refuses a stale form, so that a department that was removed stays out', async () => {
    const board = await team.boardWith();
    const path = `${board.path}/shares`;
    const both = [team.sales.id, team.finance.id];
    const { version } = await lead.put(path, { departmentIds: both });
    const narrowed = await lead.put(path, { departmentIds: [team.sales.id], version });

    const stale = { status: 409, code: 'conflict' };
    expect(
      await lead.refusal('PUT', path, { departmentIds: both, memberIds: [admin.id], version }),
    ).toMatchObject(stale);
    expect(await lead.refusal('PATCH', board.path, { name: 'New', version })).toMatchObject(stale);
    expect(await lead.put(path, { departmentIds: [team.sales.id], version })).toEqual(narrowed);
    expect(await sees(fin, board)).toBe(false);
  });

  it('hands a board to someone who sees it, and keeps the former owner on it', async () => {
    const board = await team.boardWith();
    expect(await lead.refusal('PATCH', board.path, { ownerId: fin.id })).toHaveProperty(
      'fields.ownerId',
    );

    await lead.put(`${board.path}/shares`, { departmentIds: [], memberIds: [fin.id] });
    expect(await lead.patch(board.path, { ownerId: fin.id })).toMatchObject({
      ownerId: fin.id,
      memberIds: [lead.id],
      can: { manage: false },
    });
    expect(await server.noticesTo(fin, board.id)).toEqual(['board_handed_over']);
  });
});

describe('someone who only views a board', () => {
  async function viewedByFinance() {
    const board = await team.boardWith(['A']);
    await lead.put(`${board.path}/shares`, {
      departmentIds: [team.sales.id],
      viewers: { departmentIds: [team.finance.id], memberIds: [sam.id] },
    });
    return board;
  }

  it('reads, watches and comments, and is told of changes', async () => {
    const { id, path, cards } = await viewedByFinance();
    const stream = await server.follow(fin);
    const listed = (await fin.get('/boards?limit=100')).items.find((board) => board.id === id);

    expect(listed.can).toEqual({ work: false, manage: false });
    expect(await fin.get(path)).toMatchObject({ can: listed.can, tasks: [{ title: 'A' }] });
    await fin.post(`${cards.A.path}/comments`, { text: 'Looks good' });
    expect(await fin.get(cards.A.path)).toMatchObject({ watching: true, can: { edit: false } });
    await lead.patch(path, { name: 'Renamed' });
    await expect.poll(() => stream.changes).toContainEqual({ kind: 'board', id });
  });

  it('changes no card, and owns none', async () => {
    const { path, cards, done } = await viewedByFinance();
    const { A } = cards;
    const step = await sam.post(`${A.path}/checklist`, { text: 'Step' });

    for (const request of [
      ['POST', `${path}/tasks`, { title: 'B' }],
      ['PATCH', `${path}/tasks`, { taskIds: [A.id], done: true }],
      ['POST', `${path}/labels`, { name: 'Bug' }],
      ['POST', `${path}/columns/${done.id}/archive`],
      ['PATCH', A.path, { columnId: done.id }],
      ['POST', `${A.path}/archive`],
      ['POST', `${A.path}/restore`],
      ['POST', `${A.path}/checklist`, { text: 'More' }],
      ['PATCH', `${A.path}/checklist/${step.id}`, { done: true }],
      ['POST', `${A.path}/checklist/${step.id}/task`],
      ['DELETE', `${A.path}/checklist/${step.id}`],
    ]) {
      expect(await fin.refusal(...request), request[1]).toMatchObject({ status: 403 });
    }
    expect(await lead.refusal('PATCH', A.path, { assigneeId: fin.id })).toHaveProperty(
      'fields.assigneeId',
    );
    expect(namesIn(await fin.get(`${path}/members`))).toContain('Fin Finance');
    expect(namesIn(await fin.get(`${path}/members?working=true`))).not.toContain('Fin Finance');
  });

  it('stays a viewer when the request leaves viewers out, and no longer has their tasks', async () => {
    const { path, cards } = await viewedByFinance();
    await sam.patch(cards.A.path, { assigneeId: sam.id });

    await lead.put(`${path}/shares`, { departmentIds: [] });
    expect(await sam.get(path)).toMatchObject({
      can: { work: false },
      assignees: [{ hasAccess: false }],
    });
    expect((await sam.get('/tasks')).items.map(({ id }) => id)).not.toContain(cards.A.id);
  });

  it('is a colleague, and makes a board a shared one', async () => {
    const { path } = await team.boardWith();
    const viewedBy = ({ id }) => ({ departmentIds: [], viewers: { memberIds: [id] } });

    expect(await lead.refusal('PUT', `${path}/shares`, viewedBy(outsider))).toHaveProperty(
      'fields.viewers',
    );
    await lead.put(`${path}/shares`, viewedBy(fin));
    expect(await lead.refusal('PATCH', path, { kind: 'personal' })).toMatchObject({
      code: 'personal_board',
    });
  });
});

describe('when an owner leaves', () => {
  it.each([
    ['is removed', (leaver) => admin.delete(`/members/${leaver.id}`)],
    ['deletes their account', (leaver) => leaver.delete('/me')],
  ])('and %s, the successor gets a project board that nobody else sees', async (_how, leave) => {
    const leaver = await team.hire('Lone Leaver', { role: 'Team lead' });
    const { id } = await leaver.post('/boards', { name: 'Merger', kind: 'project' });

    await leave(leaver);
    expect(await admin.get(`/boards/${id}`)).toMatchObject({ ownerId: admin.id });
  });

  it('passes a board to the successor if they see it, else to whoever has seen it longest', async () => {
    server.advance(DAY);
    await team.hire('Nia Newer', { department: team.sales });
    const leaver = await team.hire('Lou Leaver', { role: 'Team lead' });
    const [unseen, seen] = [await team.boardWith(['A'], leaver), await team.boardWith([], leaver)];
    await leaver.put(`${seen.path}/shares`, {
      departmentIds: [team.sales.id],
      memberIds: [fin.id],
    });
    const personal = await leaver.post('/boards', { name: 'Mine', kind: 'personal' });

    await admin.delete(`/members/${leaver.id}?successorId=${fin.id}`);
    expect(await sam.get(unseen.path)).toMatchObject({ ownerId: sam.id, can: { manage: true } });
    expect(await sam.get(seen.path)).toMatchObject({ ownerId: fin.id, memberIds: [] });
    expect(await sees(fin, unseen)).toBe(false);
    expect(await sees(fin, { path: `/boards/${personal.id}` })).toBe(false);
    expect(await server.noticesTo(sam, unseen.id)).toEqual(['board_handed_over']);
    expect(await sam.get(`${unseen.cards.A.path}/events`)).toHaveProperty(
      'items.0.actor.displayName',
      'Former member',
    );
  });

  it('erases only personal boards, with a deleted account', async () => {
    const leaver = await team.hire('Del Leaver', { role: 'Team lead' });
    const shared = await team.boardWith([], leaver);
    const body = { id: randomUUID(), name: 'Mine', kind: 'personal' };
    await leaver.post('/boards', body);

    await leaver.delete('/me');
    expect(await sees(sam, shared)).toBe(true);
    // Its id is free again only if its row is gone.
    expect(await fin.post('/boards', body)).toMatchObject({ ownerId: fin.id });
  });
});

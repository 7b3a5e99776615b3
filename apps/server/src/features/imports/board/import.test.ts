import { HOUR } from '@office/core/common';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, it } from 'vitest';

import { foundCompany } from '../../../testing/company';
import { serveForTests } from '../../../testing/server';
import { workbookOf } from '../../../testing/workbook';
import { clearDeletedBoards } from '../../boards';
import { tasks } from '../../boards/tables';
import { foundTeam, historyOf, layoutOf } from '../../boards/testing/team';
import { commentOn, trelloOf } from '../testing/files';
import { failOnceRowsArrive } from '../testing/interrupt';

const server = serveForTests();
const PATH = '/imports/board';
const MANY = trelloOf(Array.from({ length: 1200 }, (_, index) => `Card ${index}`));
const MEMBERS = ['Sales Sam', 'Zoe Gone', 'Lea Lead'].map((fullName) => ({
  id: fullName,
  fullName,
}));
let admin, hire, lead, sam, fin;

const layout = (person, boardId) => layoutOf(person, { path: `/boards/${boardId}` });
const matchesIn = ({ people }) => people.map(({ member }) => member?.id);
const boardsOf = async (person) => (await person.get('/boards')).items;

beforeEach(async () => {
  ({ admin, hire, lead, sam, fin } = await foundTeam(await foundCompany(server)));
});

it('makes a board of Trello’s export, shared with the colleagues in it', async () => {
  const ship = {
    name: 'Ship',
    pos: 9,
    desc: '**Soon**',
    due: '2027-03-04T20:00:00.000Z',
    idLabels: ['bug'],
    idMembers: ['Zoe Gone', 'Sales Sam'],
  };
  const old = {
    name: 'Old',
    idList: 'done',
    closed: true,
    dateLastActivity: '2026-01-01T00:00:00Z',
  };
  const checkItems = [
    { name: 'Send', pos: 2, state: 'incomplete' },
    { name: 'Pack', pos: 1, state: 'complete' },
  ];
  const file = trelloOf([ship, 'Plan', { name: 'Think', idList: 'done' }, old], {
    members: MEMBERS,
    labels: [{ id: 'bug', name: 'Bug', color: 'red' }],
    checklists: [{ idCard: 'card-0', checkItems }],
    actions: [
      commentOn('card-0', 'Sam Sales', `Ask <@${fin.id}>`, '2026-06-01T10:00:00.000Z'),
      commentOn('card-0', 'Zoe Gone', 'By freighter?'),
    ],
  });

  const preview = await lead.post(`${PATH}?preview=true`, file);
  expect(preview).toMatchObject({ added: 4, unchanged: 0, problems: [], boardId: null });
  expect(matchesIn(preview)).toEqual([sam.id, undefined, lead.id]);
  expect(await boardsOf(lead)).toEqual([]);

  const { boardId } = await lead.post(`${PATH}?timeZone=Asia/Tokyo`, file);
  const board = await sam.get(`/boards/${boardId}`);
  expect(board).toMatchObject({
    name: 'Launch',
    kind: 'project',
    memberIds: [sam.id],
    labels: [{ name: 'Bug', color: 'red' }],
    taskCount: 4,
    doneCount: 2,
    archivedCount: 1,
  });
  expect(await boardsOf(fin)).toEqual([]);
  expect(await server.noticesTo(sam, boardId)).toEqual(['tasks_assigned']);

  const { id } = board.tasks.find(({ title }) => title === 'Ship');
  expect(await sam.get(`/tasks/${id}`)).toMatchObject({
    description: '**Soon**\n\nWas assigned to Zoe Gone.',
    assigneeId: sam.id,
    dueDate: '2027-03-05',
    labelIds: [board.labels[0].id],
    checklist: [
      { text: 'Pack', done: true },
      { text: 'Send', done: false },
    ],
    stepCount: 2,
    doneStepCount: 1,
    commentCount: 2,
  });
  expect(await historyOf(sam, { id })).toEqual([['created', null, 'Ship']]);
  expect((await sam.get('/search?q=freighter')).items).toMatchObject([{ id }]);

  await sam.post(`/tasks/${id}/comments`, { text: 'Yes' });
  await sam.post(`/boards/${boardId}/tasks`, { title: 'Later' });
  expect((await sam.get(`/tasks/${id}/comments`)).items).toMatchObject([
    { text: 'Zoe Gone: By freighter?', authorId: lead.id, createdAt: '2026-05-01T10:00:00.000Z' },
    { text: `Sam Sales: Ask ${fin.id}`, authorId: lead.id, mentions: [] },
    { text: 'Yes' },
  ]);
  expect(await layout(sam, boardId)).toEqual([['Plan', 'Ship', 'Later'], ['Think']]);
});

it('takes corrections to who is who and to what counts as done', async () => {
  const file = trelloOf([{ name: 'Ship', idMembers: ['Zoe Gone'] }], { members: MEMBERS });
  const stranger = (await foundCompany(server)).admin;
  expect(await lead.refusal('POST', `${PATH}?person=1:${stranger.id}`, file)).toMatchObject({
    status: 400,
    fields: { person: expect.any(String) },
  });

  const { boardId } = await lead.post(`${PATH}?person=0:&person=1:${fin.id}&doneLists=0`, file);
  expect(await lead.get(`/boards/${boardId}`)).toMatchObject({
    memberIds: [fin.id],
    columns: [{ isDone: true }, { isDone: false }],
    tasks: [{ assigneeId: fin.id, progress: 100 }],
  });
});

it('matches no namesakes, and addresses only for those who may see them', async () => {
  await hire('Sam Sales');
  const file = Buffer.from(`Title,Owner\nA,Sam Sales\nB,${fin.email}\nC,lea.lead@old.test`);
  const matchesFor = async (person) => matchesIn(await person.post(`${PATH}?preview=true`, file));
  expect(await matchesFor(admin)).toEqual([undefined, fin.id, lead.id]);
  expect(await matchesFor(lead)).toEqual([undefined, undefined, lead.id]);
});

it('makes a personal board for someone who may make no other', async () => {
  const file = Buffer.from('Task;Owner\nMine;Sam Sales\nHers;Lea Lead');
  const { boardId } = await sam.post(`${PATH}?fileName=My plan.csv`, file);
  expect(await sam.get(`/boards/${boardId}`)).toMatchObject({
    name: 'My plan',
    kind: 'personal',
    memberIds: [],
    columns: [{ name: 'To do' }, { name: 'In progress' }, { name: 'Done', isDone: true }],
    tasks: [{ assigneeId: sam.id }, { assigneeId: null }],
  });
});

it('adds only the new cards of a later export, and shares the board with nobody again', async () => {
  const exported = (...cards) => trelloOf(cards, { members: MEMBERS });
  const { boardId } = await lead.post(PATH, exported('One'));
  await lead.put(`/boards/${boardId}/shares`, { departmentIds: [], memberIds: [] });
  const later = exported('One', { name: 'Two', idMembers: ['Sales Sam'] });

  expect(await lead.post(PATH, later)).toMatchObject({ boardId, added: 1, unchanged: 1 });
  expect(await lead.post(PATH, later)).toMatchObject({ boardId, added: 0, unchanged: 2 });
  expect(await layout(lead, boardId)).toEqual([['One', 'Two'], []]);
  expect(await boardsOf(lead)).toMatchObject([{ taskCount: 2 }]);
  expect(await boardsOf(sam)).toEqual([]);

  server.advance(HOUR);
  expect(await lead.post(`${PATH}?insteadOf=${boardId}`, later)).toMatchObject({ added: 2 });
  expect(await lead.post(`${PATH}?insteadOf=${boardId}`, later)).toMatchObject({ added: 0 });
  expect(await boardsOf(lead)).toHaveLength(2);
});

it('reads a workbook’s progress, and puts its lists in the order of the work', async () => {
  const rows = [
    ['Task', 'Status', '% complete'],
    ['Book', 'Completed', 1],
    ['Design', 'In Progress', 0.5],
    ['Order', 'Not Started', 0],
  ];
  const { boardId } = await lead.post(PATH, workbookOf(rows));

  expect(await layout(lead, boardId)).toEqual([['Order'], ['Design'], ['Book']]);
  const { tasks } = await lead.get(`/boards/${boardId}`);
  expect(tasks.find(({ title }) => title === 'Design').progress).toBe(50);
});

it('reads progress that is typed as a percentage, a number or a word', async () => {
  const file = Buffer.from('Task,Progress\nA,40 %\nB,1\nC,Completed\nD,Not started\nE,250');
  const { boardId } = await lead.post(PATH, file);

  const { tasks } = await lead.get(`/boards/${boardId}`);
  expect(tasks.map(({ progress }) => progress)).toEqual([40, 1, 100, 0, 100]);
});

it('adds the mended rows of a spreadsheet to its board, and keeps another spreadsheet apart', async () => {
  const send = (rows) => lead.post(PATH, Buffer.from(`Title,List,Due\nStart,Open\n${rows}`));
  const { boardId } = await send('Plan,Open\nShip,Later,03/04/2027');

  expect(await send('Plan,Open\nShip,Later,2027-04-03')).toMatchObject({ boardId, added: 1 });
  expect(await layout(lead, boardId)).toEqual([['Start', 'Plan'], ['Ship']]);
  expect(await send('Hire,Open')).toMatchObject({ added: 2, unchanged: 0 });
});

it('shows nothing of an import that is cut short, and clears it away later', async () => {
  const rows = () =>
    server.services.database.connection((db) => db.$count(tasks, eq(tasks.creatorId, lead.id)));
  await failOnceRowsArrive(server, tasks);
  expect(await lead.refusal('POST', PATH, MANY)).toMatchObject({ status: 503 });
  await clearDeletedBoards(server.services);
  expect(await rows()).toBeGreaterThan(0);
  expect(await boardsOf(lead)).toEqual([]);
  expect((await lead.get('/search?q=card')).items).toEqual([]);

  server.advance(HOUR);
  await clearDeletedBoards(server.services);
  expect(await rows()).toBe(0);
});

it('makes one board of a file that is sent twice at the same moment', async () => {
  const [one, other] = await Promise.all([lead.post(PATH, MANY), lead.post(PATH, MANY)]);
  expect([one.added + other.added, one.boardId]).toEqual([1200, other.boardId]);
  expect(await boardsOf(lead)).toMatchObject([{ taskCount: 1200 }]);
});

import { describe, expect, it } from 'vitest';

import { filterCards, needsOwner, shownCards, UNLABELLED, UNOWNED } from './cards';
import { dueGroupOf, urgencyOf } from './due';
import { groupCards, sortCards } from './groups';
import { reportOf } from './report';

const WEDNESDAY = { date: '2027-06-16', firstDayOfWeek: 1 };
const card = (id, columnId, title, assigneeId, dueDate, labelIds = []) => ({
  id,
  columnId,
  title,
  assigneeId,
  dueDate,
  labelIds,
  progress: 10,
});
const board = {
  columns: [
    { id: 'open', isDone: false },
    { id: 'done', isDone: true },
  ],
  labels: [
    { id: 'bug', name: 'Bug' },
    { id: 'idea', name: 'Idea' },
  ],
  assignees: [
    { member: { id: 'ann', displayName: 'Ann' }, hasAccess: true },
    { member: { id: 'gone' }, hasAccess: false },
  ],
  tasks: [
    card('A', 'open', 'Übergabe', 'ann', '2027-06-15', ['idea']),
    card('B', 'open', '下周年会安排', 'gone', '2027-06-01'),
    card('C', 'open', 'Call', null, '2027-06-16', ['idea', 'bug']),
    card('D', 'open', 'Draft', null, null, ['bug']),
    card('E', 'done', 'Ended', 'gone', '2027-06-01'),
  ],
};
const idsOf = (cards) => cards.map(({ id }) => id).join('');

describe('moves that the server has yet to confirm', () => {
  const inColumn = (columnId, moves) =>
    shownCards(board, moves).filter((shown) => shown.columnId === columnId);

  it('land just above their neighbour, whatever a filter hides', () => {
    expect(idsOf(inColumn('open', [{ id: 'D', columnId: 'open', beforeTaskId: 'C' }]))).toBe(
      'ABDC',
    );
  });

  it('land last once their neighbour has left, at 100 in a done column', () => {
    expect(inColumn('done', [{ id: 'A', columnId: 'done', beforeTaskId: 'B' }])).toMatchObject([
      { id: 'E' },
      { id: 'A', progress: 100, done: true },
    ]);
  });

  it('bring back no card that has been deleted', () => {
    expect(idsOf(inColumn('open', [{ id: 'X', columnId: 'open', beforeTaskId: null }]))).toBe(
      'ABCD',
    );
  });
});

it.each([
  [{ text: 'ubergabe' }, 'A'],
  [{ text: '年会' }, 'B'],
  [{ ownerKeys: ['ann'] }, 'A'],
  [{ ownerKeys: ['ann'], exemptIds: ['D'] }, 'AD'],
  [{ labelKeys: ['idea', UNLABELLED] }, 'ABCE'],
  [{ dueGroups: ['overdue'] }, 'AB'],
  [{ dueGroups: ['thisWeek', 'undated'] }, 'CD'],
  [{ dueGroups: ['overdue'], ownerKeys: [UNOWNED] }, 'B'],
])('filters by %j', (filter, ids) => {
  const whole = { text: '', ownerKeys: [], labelKeys: [], dueGroups: [], ...filter };
  expect(idsOf(filterCards(shownCards(board), whole, WEDNESDAY))).toBe(ids);
});

it.each([
  ['column', { open: 'ABCD', done: 'E' }],
  ['owner', { ann: 'A', [UNOWNED]: 'BCDE' }],
  ['label', { bug: 'CD', idea: 'AC', [UNLABELLED]: 'BE' }],
  ['due', { overdue: 'AB', today: 'C', thisWeek: '', later: '', undated: 'D', past: 'E' }],
])('groups by %s', (by, groups) => {
  const grouped = groupCards(shownCards(board), by, board, WEDNESDAY);
  expect(grouped.map(({ key, cards }) => [key, idsOf(cards)])).toEqual(Object.entries(groups));
});

it.each([
  ['column', 'DCBAE'],
  ['owner', 'AEDCB'],
  ['label', 'DCAEB'],
  ['due', 'EBACD'],
  ['title', 'CDEAB'],
])('sorts by %s, with what is missing last and ties as they were', (by, ids) => {
  expect(idsOf(sortCards(shownCards(board).reverse(), by, board))).toBe(ids);
});

it('reports figures that add up, with tasks archived and an owner who has lost access', () => {
  const counts = { taskCount: 8, doneCount: 4, archivedCount: 5 };
  const report = reportOf({ ...board, ...counts }, WEDNESDAY);
  const sizes = (groups) => groups.map(({ key, cards }) => `${key} ${cards.length}`);

  expect(report).toMatchObject({ openCount: 4, archivedDoneCount: 3, archivedOpenCount: 2 });
  expect(sizes(report.byColumn)).toEqual(['open 4', 'done 1']);
  expect(sizes(report.openByOwner)).toEqual([`${UNOWNED} 3`, 'ann 1']);
  expect(sizes(report.openByLabel)).toEqual(['bug 2', 'idea 2', `${UNLABELLED} 1`]);
  expect(idsOf(report.overdue)).toBe('BA');
  expect(idsOf(shownCards(board).filter(needsOwner))).toBe('B');
});

it.each([
  ['2027-06-15', 1, 'overdue', 'overdue'],
  ['2027-06-16', 1, 'today', 'near'],
  ['2027-06-18', 1, 'thisWeek', 'near'],
  ['2027-06-20', 1, 'thisWeek', 'none'],
  ['2027-06-20', 0, 'later', 'none'],
  [null, 1, 'undated', 'none'],
])(
  'on a Wednesday, sorts %s in weeks from day %i as %s',
  (dueDate, firstDayOfWeek, group, urgency) => {
    expect(dueGroupOf(dueDate, { ...WEDNESDAY, firstDayOfWeek })).toBe(group);
    expect(urgencyOf({ dueDate, done: false }, WEDNESDAY.date)).toBe(urgency);
  },
);

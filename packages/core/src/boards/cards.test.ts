import { describe, expect, it } from 'vitest';

import { filterCards, needsOwner, shownCards, UNOWNED } from './cards';
import { dueGroupOf, urgencyOf } from './due';
import { openCardsByOwner, overdueCards } from './report';

const WEDNESDAY = { date: '2027-06-16', firstDayOfWeek: 1 };
const card = (id, columnId, title, assigneeId, dueDate) => ({
  id,
  columnId,
  title,
  assigneeId,
  dueDate,
  progress: 10,
});
const board = {
  columns: [
    { id: 'open', isDone: false },
    { id: 'done', isDone: true },
  ],
  assignees: [
    { member: { id: 'ann' }, hasAccess: true },
    { member: { id: 'gone' }, hasAccess: false },
  ],
  tasks: [
    card('A', 'open', 'Übergabe', 'ann', '2027-06-15'),
    card('B', 'open', '下周年会安排', 'gone', '2027-06-01'),
    card('C', 'open', 'Call', null, '2027-06-16'),
    card('D', 'open', 'Draft', null, null),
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
  [{ dueGroups: ['overdue'] }, 'AB'],
  [{ dueGroups: ['thisWeek', 'undated'] }, 'CD'],
  [{ dueGroups: ['overdue'], ownerKeys: [UNOWNED] }, 'B'],
])('filters by %j', (filter, ids) => {
  const whole = { text: '', ownerKeys: [], dueGroups: [], ...filter };
  expect(idsOf(filterCards(shownCards(board), whole, WEDNESDAY))).toBe(ids);
});

it('reports what is overdue, who has what to do, and what needs an owner', () => {
  const cards = shownCards(board);
  expect(idsOf(overdueCards(cards, WEDNESDAY.date))).toBe('BA');
  expect(openCardsByOwner(cards)).toEqual([{ count: 3 }, { owner: { id: 'ann' }, count: 1 }]);
  expect(idsOf(cards.filter(needsOwner))).toBe('B');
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

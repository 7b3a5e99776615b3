import { describe, expect, it } from 'vitest';

import { commentOn, trelloOf } from '../testing/files';
import { readBoard } from './read';

const OPTIONS = {
  preview: false,
  timeZone: 'Asia/Tokyo',
  language: 'en',
  now: '2027-01-01T00:00:00.000Z',
};
const read = (file, options = {}) => readBoard(Buffer.from(file), { ...OPTIONS, ...options });
const times = (length, make) => Array.from({ length }, (_, index) => make(index));

describe('Trello’s export', () => {
  it('makes a column of each open list, and archives the cards of the others', async () => {
    const names = ['Ideas', 'ideas', 'Not done', '✅ Erledigt', 'Done in 2020'];
    const lists = names.map((name, pos) => ({ id: name, name, pos, closed: pos === 4 }));
    const board = await read(trelloOf([{ name: 'Old', idList: 'Done in 2020' }], { lists }));

    expect(board.lists).toEqual([
      { name: 'Ideas', isDone: false },
      { name: 'ideas (2)', isDone: false },
      { name: 'Not done', isDone: false },
      { name: '✅ Erledigt', isDone: true },
    ]);
    expect(board.cards).toMatchObject([{ column: '✅ Erledigt', isArchived: true }]);
  });

  it('names a label after its colour, merges namesakes and drops blank ones that are unused', async () => {
    const labels = [
      { id: 'a', name: '', color: 'sky_dark' },
      { id: 'b', name: 'Bug', color: null },
      { id: 'c', name: 'BUG', color: 'red' },
      { id: 'd', name: '', color: 'green' },
    ];
    const board = await read(trelloOf([{ name: 'One', idLabels: ['a', 'b', 'c'] }], { labels }));

    expect(board.labels).toEqual([
      { name: 'Dark sky', color: 'teal' },
      { name: 'Bug', color: 'grey' },
    ]);
    expect(board.cards[0].labels).toEqual(['Dark sky', 'Bug']);
  });

  it('loses no word of a title, a checklist or a comment that is too long', async () => {
    const [name, words] = ['n'.repeat(101), times(400, (index) => `w${index}`).join(' ')];
    const checkItems = times(101, (pos) => ({ name: `Step ${pos}`, pos, state: 'complete' }));
    const file = trelloOf([{ name, attachments: [{ name: 'Plan', url: 'https://a.test/p' }] }], {
      checklists: [{ idCard: 'card-0', checkItems }],
      actions: [commentOn('card-0', 'Ann', words)],
    });
    const [{ title, description, steps, comments, remarks }] = (await read(file)).cards;

    expect(title).toBe(`${'n'.repeat(99)}…`);
    expect(description).toBe(
      `${name}\n\nAttachments:\n\n- [Plan](https://a.test/p)\n\n- ✓ Step 100`,
    );
    expect(steps).toHaveLength(100);
    expect(comments.map(({ text }) => text.length <= 1000)).toEqual([true, true]);
    expect(comments.map(({ text }) => text).join(' ')).toBe(`Ann: ${words}`);
    expect(remarks).toHaveLength(2);
  });

  it('archives what a board has no room for, done cards first', async () => {
    const cards = times(5002, (index) => ({ name: `${index}`, idList: index ? 'todo' : 'done' }));
    const archived = (await read(trelloOf(cards))).cards.filter(({ isArchived }) => isArchived);
    const remarks = [expect.stringMatching(/at most 5000 open/)];
    expect(archived).toMatchObject([
      { title: '0', remarks },
      { title: '5001', remarks },
    ]);
  });

  it('leaves out a bad card, and names it', async () => {
    const file = trelloOf([
      'Good\0',
      { name: 'Lost', idList: 'gone' },
      { name: 'Soon', due: 'soon' },
    ]);
    expect(await read(`\ufeff${file}`)).toMatchObject({
      cards: [{ title: 'Good' }],
      problems: [
        { where: 'Card 2 (Lost)', message: 'Its list is not in the file.', leftOut: true },
        { where: 'Card 3 (Soon)', message: 'Its “due” can’t be read.', leftOut: true },
      ],
    });
  });

  it.each([
    [/Export it again/, trelloOf(['One']).subarray(0, 50)],
    [/Export it again/, '[{"name": "Not a board"}]'],
    [/at most 20,000 cards/, trelloOf(times(20_001, String))],
    [/31 lists/, trelloOf([], { lists: times(31, (index) => ({ id: `${index}` })) })],
  ])('refuses a whole file with %s', async (message, file) => {
    await expect(read(file)).rejects.toThrow(message);
  });
});

describe('a spreadsheet', () => {
  it.each([
    'Title,Status,Owner,Due date,Labels\nShip,Done,Ann,2027-03-04,"a, b"\nPlan,Open\nTest,open',
    '```csv\nTask|List|Owner|Due|Tags\nShip|Done|Ann|4 Mar 2027|a;b\nPlan|Open\nTest|Open\n```',
    '\ufeffUnser Plan\r\n\r\nAUFGABE; Status ;Zuständig;Fällig am;Tags\r\n Ship ;Done;Ann;04.03.2027;a,b\r\n;;\r\nPlan;Open\r\nTest;OPEN',
    '任务\t状态\t负责人\t截止日期\t标签\rShip\tDone\tAnn\t2027年3月4日\ta、b\rPlan\tOpen\rTest\tOpen',
  ])('is read alike however it is saved: %j', async (file) => {
    expect(await read(file)).toMatchObject({
      problems: [],
      lists: [
        { name: 'Open', isDone: false },
        { name: 'Done', isDone: true },
      ],
      cards: [
        {
          title: 'Ship',
          column: 'Done',
          people: ['Ann'],
          dueDate: '2027-03-04',
          labels: ['a', 'b'],
        },
        { title: 'Plan', column: 'Open' },
        { title: 'Test', column: 'Open' },
      ],
    });
  });

  it.each([
    '2027-03-24T18:00:00Z',
    '2027/3/24',
    '24/03/2027',
    '3/24/27',
    '24.3.27',
    '24/Mar/27 9:00 AM',
    'March 24, 2027',
    '24. März 2027',
  ])('reads the due date %s', async (date) => {
    expect((await read(`Title;Due\nShip;${date}`)).cards).toMatchObject([
      { dueDate: '2027-03-24' },
    ]);
  });

  it('never guesses at a date, and takes the order that it is told', async () => {
    const file = 'Title,Due\nShip,03/04/2027\nPlan,31/02/2027\n,2027-01-01';
    expect(await read(file)).toMatchObject({
      cards: [],
      ambiguousDate: '03/04/2027',
      problems: [
        { where: 'Line 2 (Ship)', message: expect.stringMatching(/2027-04-03 or 2027-03-04/) },
        { where: 'Line 3 (Plan)', message: expect.stringMatching(/not a date/) },
        { where: 'Line 4', message: 'This row has no title.' },
      ],
    });
    const { cards } = await read(file, { dateOrder: 'monthFirst' });
    expect(cards).toMatchObject([{ dueDate: '2027-03-04', column: 'To do' }]);
  });

  it('needs a column of titles, which can be chosen', async () => {
    await expect(read('Ship,Ann')).rejects.toThrow(/heading “Title”/);
    const { cards } = await read('Ship\tAnn', { columns: ['title', 'owner'] });
    expect(cards).toMatchObject([{ title: 'Ship', people: ['Ann'] }]);
  });
});

import { matchesSearch } from '@office/core/common';
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';

import { serveForTests } from '../../testing/server';
import { countStatements } from '../../testing/statements';
import { foundNewsroom, titlesSeenBy } from './testing/newsroom';

const server = serveForTests();

async function pageThrough(person, query, betweenPages = () => undefined) {
  const titles = [];
  for (let cursor = ''; cursor !== null; await betweenPages()) {
    const page = await person.get(`/articles?${query}&limit=2&cursor=${cursor}`);
    titles.push(...page.items.map(({ title }) => title));
    cursor = page.nextCursor;
  }
  return titles;
}

describe('the list', () => {
  it('leads with pinned announcements, and neither repeats nor skips while news arrives', async () => {
    const { reader, write } = await foundNewsroom(server);
    await write({ title: 'Pinned announcement', type: 'announcement', pinned: true });
    await write({ title: 'Pinned news', type: 'news', pinned: true });
    for (const title of ['First', 'Second', 'Third']) await write({ title, type: 'announcement' });

    expect(await pageThrough(reader, '', () => write({ title: 'Late' }))).toEqual([
      'Pinned announcement',
      'Pinned news',
      // Only the first arrival belongs after the page that was read by then.
      'Late',
      'Third',
      'Second',
      'First',
    ]);
    expect(await reader.refusal('GET', '/articles?cursor=nonsense')).toMatchObject({
      status: 400,
      fields: { cursor: expect.any(String) },
    });
  });

  it('takes as many statements for many articles as for one', async () => {
    const { reader, write } = await foundNewsroom(server);
    const cost = async () => [
      await countStatements(() => reader.get('/articles')),
      await countStatements(() => reader.get('/articles?q=welcome')),
    ];
    await write({ tags: ['HR'] });
    const ofOne = await cost();
    for (const name of ['IT', 'Office', 'Travel']) await write({ tags: ['HR', name] });

    expect(await cost()).toEqual(ofOne);
  });

  it('puts the draft that was saved last first', async () => {
    const { editor, write } = await foundNewsroom(server);
    const { id } = await write({ title: 'Old', status: 'draft' });
    await write({ title: 'To be pinned', status: 'draft', pinned: true });
    await write({ title: 'New', status: 'draft' });
    server.advance(1000);
    await editor.patch(`/articles/${id}`, { tags: ['Again'] });

    expect(await pageThrough(editor, 'status=draft')).toEqual(['Old', 'New', 'To be pinned']);
  });

  it('needs the type, any one of the tags, and the search', async () => {
    const { reader, write } = await foundNewsroom(server);
    await write({ title: 'Laptop policy', tags: ['IT', 'HR'] });
    await write({ title: 'Leave policy', tags: ['HR'] });
    await write({ title: 'Policy news', type: 'news', tags: ['HR'] });
    await write({ title: 'Parking policy', tags: ['Office'] });
    await write({ title: 'Payday', tags: ['HR'] });

    expect(await titlesSeenBy(reader, 'type=article&tag=%20hr&tag=IT&q=policy')).toEqual([
      'Leave policy',
      'Laptop policy',
    ]);
    expect(await titlesSeenBy(reader, 'tag=unknown')).toEqual([]);
  });
});

describe('a search', () => {
  const SHELF = {
    Übergabe: 'Die Schlüssel liegen in der Straße.',
    通知: '各位同事：下周年会安排如下。',
    会议: '今年的会议取消。',
    Discounts: 'Take 50% off with the code spring_sale, at Bob’s "shop".',
    Formats: 'Some **bold**ness, `code()` and a [guide](https://hidden.example).',
  };
  let reader;
  const search = (q) => titlesSeenBy(reader, `q=${encodeURIComponent(q)}`);

  beforeAll(async () => {
    const newsroom = await foundNewsroom(server);
    for (const [title, body] of Object.entries(SHELF)) await newsroom.write({ title, body });
    reader = newsroom.reader;
  });

  it.each([
    ['年会', ['通知']],
    ['年', ['会议', '通知']],
    ['ubergabe', ['Übergabe']],
    ['STRASSE bergab', ['Übergabe']],
    ['ubergabe shop', []],
    ['%', ['Discounts']],
    ['_', ['Discounts']],
    ['bob\'s "shop"', ['Discounts']],
    ['\\', []],
    ['boldness code()', ['Formats']],
    ['hidden', []],
  ])('for %s finds %j', async (q, titles) => {
    expect(await search(q)).toEqual(titles);
  });

  it('puts title matches first across pages, and shows the passage that matches', async () => {
    const { reader, write } = await foundNewsroom(server);
    const body = `${'Nothing of note here. '.repeat(200)}The BUDGET is approved.`;
    for (const title of ['Budget 1', 'Budget 2', 'Budget 3']) await write({ title });
    for (const title of ['Minutes 1', 'Minutes 2']) await write({ title, body });

    expect(await pageThrough(reader, 'q=budget')).toEqual([
      'Budget 3',
      'Budget 2',
      'Budget 1',
      'Minutes 2',
      'Minutes 1',
    ]);
    expect((await reader.get('/articles?q=budget')).items.at(-1).excerpt).toBe(
      '…Nothing of note here. The BUDGET is approved.',
    );
  });

  it('finds exactly the texts that hold its words, in any script', async () => {
    const { reader, write } = await foundNewsroom(server);
    const unit = fc.constantFrom(...'abÉß年会安한🎉 ');
    const texts = fc.sample(fc.string({ unit, minLength: 30, maxLength: 60 }), {
      seed: 7,
      numRuns: 10,
    });
    for (const [count, body] of texts.entries()) await write({ title: `${count}`, body });

    await fc.assert(
      fc.asyncProperty(fc.string({ unit, minLength: 1, maxLength: 4 }), async (q) => {
        const holders = [...texts.keys()].filter((count) => matchesSearch(texts[count], q));
        const titles = await titlesSeenBy(reader, `q=${encodeURIComponent(q)}`);
        expect(titles.map(Number).reverse()).toEqual(holders);
      }),
      { seed: 7, numRuns: 60 },
    );
  });
});

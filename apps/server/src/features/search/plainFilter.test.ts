import { DAY, HOUR, matchesSearch, MINUTE, searchWords, shiftInstant } from '@office/core/common';
import { subjectPath } from '@office/core/subjects';
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';

import { foundCompany } from '../../testing/company';
import { rowsOf } from '../../testing/migrations';
import { serveForTests, START } from '../../testing/server';
import { CANDIDATE_LIMIT } from '../matching/candidates';

const server = serveForTests();

const WORDS = ['plan', 'Planet', 'Müller', 'café', '年会安排', 'бюджет', '50%', 'a_b', 'it’s', 'x'];
const phrase = fc
  .array(fc.constantFrom(...WORDS), { minLength: 1, maxLength: 2 })
  .map((words) => words.join(' '));
const piece = fc
  .tuple(fc.constantFrom(...WORDS, 'mueller', 'nowhere'), fc.nat(7), fc.integer({ min: 1, max: 7 }))
  .map(([word, start, length]) => word.slice(start % word.length).slice(0, length));
const query = fc.array(piece, { minLength: 1, maxLength: 3 }).map((words) => words.join(' '));

function hourIn(days) {
  const startAt = shiftInstant(START, days * DAY);
  return { startAt, endAt: shiftInstant(startAt, HOUR) };
}

async function makeBoard(owner, name, memberIds) {
  const board = await owner.post('/boards', { name, kind: 'team' });
  await owner.put(`/boards/${board.id}/shares`, { departmentIds: [], memberIds });
  return board;
}

const audienceOf = (memberIds) => (memberIds.length > 1 ? null : { memberIds });
const MAKERS = {
  scheduleItem: (owner, title, description, participantIds) =>
    owner.post('/schedule', { title, description, participantIds, ...hourIn(title.length) }),
  board: (owner, name, _text, memberIds) => makeBoard(owner, name, memberIds),
  task: async (owner, title, description, memberIds) => {
    const { id } = await makeBoard(owner, '7', memberIds);
    return owner.post(`/boards/${id}/tasks`, { title, description });
  },
  activity: (owner, title, description, memberIds) =>
    owner.post('/activities', {
      title,
      description,
      audience: audienceOf(memberIds),
      ...hourIn(9),
    }),
  article(owner, title, body, memberIds) {
    const status = memberIds.length > 0 ? 'published' : 'draft';
    const audience = audienceOf(memberIds);
    return owner.post('/articles', { title, body, type: 'news', status, audience });
  },
  topic: (owner, title, text, memberIds) =>
    owner.post('/topics', { title, text, audience: audienceOf(memberIds) }),
};

/** For each person, the things that the API lets them open, with all their texts. */
const openable = new Map();

beforeAll(async () => {
  const company = await foundCompany(server);
  const people = [company.admin];
  for (const name of ['Jan Müller', 'Pia Planet']) {
    people.push(await company.hire(name, { role: 'Administrator' }));
  }
  const directory = [
    { kind: 'department', id: (await company.department('Café')).id, texts: ['Café'] },
    ...people.map(({ id, displayName }) => ({ kind: 'member', id, texts: [displayName] })),
  ];
  for (const person of people) openable.set(person, [...directory]);

  const thing = fc.record({
    seenBy: fc.shuffledSubarray(people, { minLength: 1 }),
    title: phrase,
    text: phrase,
    comments: fc.array(phrase, { maxLength: 2 }),
  });
  const kinds = Object.keys(MAKERS);
  for (const [index, drawn] of fc.sample(thing, { seed: 20, numRuns: 42 }).entries()) {
    const kind = kinds[index % kinds.length];
    const [owner, ...others] = drawn.seenBy;
    const otherIds = others.map(({ id }) => id);
    const { id } = await MAKERS[kind](owner, drawn.title, drawn.text, otherIds);
    const path = subjectPath({ kind, id });
    const comments = kind === 'board' || others.length === 0 ? [] : drawn.comments;
    for (const text of comments) {
      await owner.post(`${path}/${kind === 'topic' ? 'posts' : 'comments'}`, { text });
    }
    const texts = [drawn.title, kind === 'board' ? '' : drawn.text, ...comments];
    for (const person of people) {
      const { status } = await person.request('GET', path);
      if (status === 200) openable.get(person).push({ kind, id, texts });
    }
    server.advance((index % 2) * MINUTE);
  }
});

async function everyResult(person, search, cursor = '') {
  const page = await person.get(`/search?${new URLSearchParams({ ...search, cursor })}`);
  const rest = page.nextCursor ? await everyResult(person, search, page.nextCursor) : [];
  return [...page.items, ...rest];
}

/** Another company writes these words so often that the index gives up on them. */
async function makeCommon(title, text) {
  const { admin } = await foundCompany(server);
  const topic = await admin.post('/topics', { title, text });
  await rowsOf(
    server.services.database,
    `with copies as (
       insert into topics (org_id, author_id, title, search_text, last_post_at, created_at)
       select org_id, author_id, title, search_text, now(), now()
       from topics, generate_series(1, ${CANDIDATE_LIMIT}) where id = '${topic.id}' returning id)
     insert into topic_posts (subject_id, number, author_id, text, search_text, created_at)
     select copies.id, 1, author_id, text, search_text, now()
     from copies, topic_posts where subject_id = '${topic.id}'`,
  );
}

describe.each([
  ['rare', () => undefined],
  ['common', () => makeCommon(WORDS.slice(0, 4).join(' '), WORDS.slice(0, 8).join(' '))],
])('with words that are %s', (_name, prepare) => {
  beforeAll(prepare);

  it('gives what a plain filter does, each once and titles first, in pages of any size', async () => {
    const people = [...openable.keys()];
    const limit = fc.integer({ min: 3, max: 30 });
    await fc.assert(
      fc.asyncProperty(fc.nat(people.length - 1), query, limit, async (who, q, limit) => {
        const reader = people[who];
        const expected = openable
          .get(reader)
          .filter(({ texts }) =>
            searchWords(q).every((word) => texts.some((text) => matchesSearch(text, word))),
          );
        const results = await everyResult(reader, { q, limit });

        const names = (things) => things.map(({ kind, id }) => `${kind} ${id}`).sort();
        expect(names(results)).toEqual(names(expected));
        const inTitle = results.map(({ title }) => matchesSearch(title, q));
        expect(inTitle).toEqual(inTitle.toSorted().reverse());
      }),
      { seed: 20, numRuns: 40 },
    );
  });
});

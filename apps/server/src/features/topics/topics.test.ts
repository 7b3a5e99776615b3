import { randomUUID } from 'node:crypto';

import { MINUTE } from '@office/core/common';
import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';

import { featureRoutes } from '../../routes';
import { foundCompany } from '../../testing/company';
import { serveForTests } from '../../testing/server';

const server = serveForTests();

let moderator, olu, gia;
beforeEach(async () => {
  const company = await foundCompany(server);
  moderator = company.admin;
  olu = await company.hire('Olu Owner');
  gia = await company.hire('Gia Guest');
});

function start(title, text = 'What do you think?') {
  server.advance(MINUTE);
  return olu.post('/topics', { title, text });
}

function say(person, topic, text, fields = {}) {
  server.advance(MINUTE);
  return person.post(`/topics/${topic.id}/posts`, { text, ...fields });
}

async function titles(query = '') {
  return (await gia.get(`/topics?${query}`)).items.map(({ title }) => title);
}

describe('starting a topic', () => {
  it('stores one topic and one first post, however often it is sent', async () => {
    const body = { id: randomUUID(), title: ' Lunch 🍜 ', text: 'Where to?' };
    const [topic, again] = await Promise.all([
      olu.post('/topics', body),
      olu.post('/topics', body),
    ]);

    expect(topic).toMatchObject({
      title: 'Lunch 🍜',
      postCount: 1,
      attention: 'following',
      unreadCount: 0,
    });
    expect(again).toEqual(topic);
    expect((await gia.get(`/topics/${topic.id}/posts`)).items).toMatchObject([
      { text: 'Where to?' },
    ]);
    expect(await gia.refusal('POST', '/topics', body)).toMatchObject({ status: 409 });
  });

  it('names a bad field and stores nothing', async () => {
    for (const bad of [
      { title: ' ' },
      { title: 'x'.repeat(101) },
      { text: '' },
      { text: 'x'.repeat(2001) },
      { text: `<@${randomUUID()}>` },
    ]) {
      const { status, fields } = await olu.refusal('POST', '/topics', {
        title: 'Lunch',
        text: 'Where?',
        ...bad,
      });
      expect([status, Object.keys(fields)]).toEqual([400, Object.keys(bad)]);
    }
    expect(await titles()).toEqual([]);
  });
});

describe('the list', () => {
  it('has pinned topics first, then the latest post that is not removed', async () => {
    const rules = await start('Rules');
    const lunch = await start('Lunch');
    await start('Parking');
    await moderator.patch(`/topics/${rules.id}`, { pinned: true });
    const post = await say(gia, lunch, 'Noodles');

    expect(await titles()).toEqual(['Rules', 'Lunch', 'Parking']);
    expect((await olu.get('/topics')).items[1]).toMatchObject({
      postCount: 2,
      lastPostAt: post.createdAt,
      lastPost: { text: 'Noodles', author: { id: gia.id } },
    });

    await moderator.delete(`/posts/${post.id}`);
    expect(await titles()).toEqual(['Rules', 'Parking', 'Lunch']);
    expect((await olu.get('/topics')).items[2]).toMatchObject({
      postCount: 1,
      unreadCount: 0,
      lastPost: { author: { id: olu.id } },
    });
  });

  it('neither repeats nor skips while topics arrive', async () => {
    for (const title of ['A', 'B', 'C']) await start(title);
    const { nextCursor } = await gia.get('/topics?limit=2');
    await start('D');

    expect(await titles(`cursor=${nextCursor}`)).toEqual(['A']);
    expect(await gia.refusal('GET', '/topics?cursor=nonsense')).toMatchObject({ status: 400 });
  });

  it('is searched by every word, in titles and in posts that are not removed', async () => {
    const handover = await start('Übergabe', `Ask <@${gia.id}>`);
    await say(gia, handover, 'The keys are at reception');
    const post = await say(gia, handover, 'Spare keys: 100% in the safe');
    await start('Party', '下周年会安排');
    const search = (words) => titles(`q=${encodeURIComponent(words)}`);

    expect(await search('UBERGABE recep')).toEqual(['Übergabe']);
    expect(await search('年会')).toEqual(['Party']);
    expect(await search('%')).toEqual(['Übergabe']);
    expect(await search('keys party')).toEqual([]);
    expect(await search(gia.id)).toEqual([]);
    expect((await gia.get('/topics?q=keys+safe')).items).toMatchObject([
      { matchingPost: { number: 3 } },
    ]);

    await gia.delete(`/posts/${post.id}`);
    expect(await search('safe')).toEqual([]);
  });
});

describe('reading', () => {
  it('counts and finds what is unread, past removed posts, and never goes back', async () => {
    const topic = await start('Lunch');
    const posts = [];
    for (const text of ['Two', 'Three', 'Four', 'Five']) posts.push(await say(olu, topic, text));
    await olu.delete(`/posts/${posts[1].id}`);
    const readTo = async (number) => {
      await gia.put(`/topics/${topic.id}/read`, { number });
      return gia.get(`/topics/${topic.id}`);
    };

    expect(await gia.get(`/topics/${topic.id}`)).toMatchObject({
      unreadCount: 4,
      firstUnreadNumber: 1,
    });
    expect(await readTo(2)).toMatchObject({ unreadCount: 2, firstUnreadNumber: 4 });
    expect(await readTo(1)).toMatchObject({ readNumber: 2 });
    expect(await readTo(999)).toMatchObject({ unreadCount: 0, firstUnreadNumber: null });
    expect(await titles('view=unread')).toEqual([]);

    await say(olu, topic, 'Six');
    expect((await gia.get('/topics?view=unread')).items).toMatchObject([{ unreadCount: 1 }]);
  });

  it('keeps a mention unread until its post is seen, and a place until it is given up', async () => {
    const topic = await start('Lunch');
    const path = `/topics/${topic.id}`;
    await gia.put(`${path}/attention`, { attention: 'following' });
    for (const text of [`<@${gia.id}>`, 'Three', `<@${gia.id}>`, 'Five']) {
      await say(olu, topic, text);
    }
    const unreadNotices = async () =>
      (await gia.get('/inbox?unread=true')).items.map(({ entryNumber }) => entryNumber);

    await gia.put(`${path}/read`, { from: 4, number: 4, keepPlace: true });
    expect([(await gia.get(path)).unreadCount, await unreadNotices()]).toEqual([5, [5, 3, 2]]);

    await say(gia, topic, 'Six');
    expect([(await gia.get(path)).unreadCount, await unreadNotices()]).toEqual([0, [2]]);

    await gia.put(`${path}/unread`, { number: 3 });
    await gia.put(`${path}/unread`, { number: 5 });
    expect(await gia.get(path)).toMatchObject({ unreadCount: 4, firstUnreadNumber: 3 });
  });

  it('remembers, while a topic is muted, that it was followed', async () => {
    const path = `/topics/${(await start('Lunch')).id}/attention`;
    await olu.put(path, { attention: 'muted' });

    expect((await olu.put(path, { attention: 'muted' })).followedBefore).toBe(true);
    expect((await gia.put(path, { attention: 'muted' })).followedBefore).toBe(false);
  });

  it('pages from any post', async () => {
    const topic = await start('Counting', '1');
    for (const text of '234567') await say(olu, topic, text);
    const page = (query) => gia.get(`/topics/${topic.id}/posts?limit=3&${query}`);
    const texts = ({ items }) => items.map(({ text }) => text).join('');

    const middle = await page('from=4');
    const end = await page(`cursor=${middle.nextCursor}`);
    expect([await page(''), middle, end].map(texts)).toEqual(['123', '456', '7']);
    expect(end).toMatchObject({ nextCursor: null, lastNumber: 7 });
    for (const from of ['0', 'x', '1e12']) {
      expect(await gia.refusal('GET', `/topics/${topic.id}/posts?from=${from}`)).toMatchObject({
        status: 400,
      });
    }
  });

  it('opens a topic of 10,000 posts by reading one page of them', async () => {
    const { id, orgId } = await start('Counting');
    const { database } = server.services;
    await database.connection(async (db) => {
      await db.execute(sql`
        insert into topic_posts (subject_id, number, author_id, text, search_text, created_at)
        select ${id}, n, ${olu.id}, n, n, ${server.now} from generate_series(2, 10000) as n`);
      await db.execute(sql`analyze topic_posts`);
    });

    const postsRead = await database.transaction(async (db) => {
      const context = {
        db,
        caller: { orgId, memberId: gia.id, departmentId: null, roleId: null, permissions: [] },
      };
      const readSoFar = async () => {
        const { rows } = await db.execute(sql`
          select (seq_tup_read + idx_tup_fetch)::int as count
          from pg_stat_xact_user_tables where relname = 'topic_posts'`);
        return rows[0].count;
      };
      const before = await readSoFar();
      for (const path of ['/topics/:id', '/topics/:id/posts']) {
        await featureRoutes
          .find(({ endpoint }) => endpoint.method === 'get' && endpoint.path === path)
          .handle(context, { params: { id }, query: { from: 9001, limit: 30 } });
      }
      return (await readSoFar()) - before;
    });

    expect(postsRead).toBeGreaterThan(30);
    expect(postsRead).toBeLessThan(50);
  });

  it('also reads the notices of those posts', async () => {
    const topic = await start('Lunch');
    await say(gia, topic, 'Noodles');
    await say(gia, topic, 'Or soup');
    await olu.put(`/topics/${topic.id}/read`, { number: 2 });

    expect((await olu.get('/inbox?unread=true')).items).toMatchObject([{ entryNumber: 3 }]);
  });
});

describe('attention', () => {
  it('follows from posting or choosing, until it is given up', async () => {
    const topic = await start('Lunch');
    await start('Parking');
    await say(olu, topic, 'Anyone?');
    expect(await server.noticesTo(gia, topic.id)).toEqual([]);

    await say(gia, topic, 'Noodles');
    await moderator.put(`/topics/${topic.id}/attention`, { attention: 'following' });
    await say(olu, topic, 'Fine');
    expect(await titles('view=following')).toEqual(['Lunch']);

    await gia.put(`/topics/${topic.id}/attention`, { attention: 'normal' });
    await say(olu, topic, 'At noon');
    expect(await server.noticesTo(gia, topic.id)).toEqual(['topic_post']);
    expect(await server.noticesTo(moderator, topic.id)).toEqual(['topic_post', 'topic_post']);
  });

  it('lets only a mention through a mute, which outlasts posting', async () => {
    const topic = await start('Lunch');
    await gia.put(`/topics/${topic.id}/attention`, { attention: 'muted' });
    const post = await say(gia, topic, 'Noodles');
    await say(olu, topic, 'Again?', { quotedId: post.id });
    await say(olu, topic, `You book, <@${gia.id}>`);

    expect(await server.noticesTo(gia, topic.id)).toEqual(['mention']);
    expect(await titles('view=unread')).toEqual([]);
  });
});

describe('moderation', () => {
  it('is for moderators, but an author may rename', async () => {
    const path = `/topics/${(await start('Lnuch')).id}`;
    const outsider = (await foundCompany(server, 'Elsewhere')).admin;

    for (const request of [
      ['PATCH', path, { pinned: true }],
      ['PATCH', path, { locked: true }],
      ['DELETE', path],
    ]) {
      expect(await olu.refusal(...request)).toMatchObject({ status: 403 });
      expect(await outsider.refusal(...request)).toMatchObject({ status: 404 });
    }
    expect((await outsider.get('/topics')).items).toEqual([]);
    expect(await gia.refusal('PATCH', path, { title: 'Mine' })).toMatchObject({ status: 403 });

    await olu.patch(path, { title: 'Lunch' });
    expect(await titles('q=lunch')).toEqual(['Lunch']);
    await moderator.delete(path);
    expect(await titles()).toEqual([]);
  });

  it('locks out new posts and edits, but not a retry or a deletion', async () => {
    const topic = await start('Lunch');
    const list = `/topics/${topic.id}/posts`;
    const post = await say(gia, topic, 'Noodles');
    await moderator.patch(`/topics/${topic.id}`, { locked: true });

    const locked = { status: 409, code: 'locked' };
    expect(await gia.refusal('POST', list, { text: 'More' })).toMatchObject(locked);
    expect(await gia.refusal('PATCH', `/posts/${post.id}`, { text: 'Soup' })).toMatchObject(locked);
    expect(await say(gia, topic, 'Noodles', { id: post.id })).toMatchObject({
      number: 2,
      can: { edit: false, delete: true },
    });
    await gia.delete(`/posts/${post.id}`);

    await moderator.patch(`/topics/${topic.id}`, { locked: false });
    expect(await say(gia, topic, 'More')).toMatchObject({ number: 3 });
  });

  it('answers whatever races with a deletion by success or 404', async () => {
    const path = `/topics/${(await start('Lunch')).id}`;
    const replies = await Promise.all([
      gia.request('POST', `${path}/posts`, { text: 'Noodles' }),
      moderator.request('DELETE', path),
      gia.request('PUT', `${path}/read`, { number: 1 }),
      gia.request('PUT', `${path}/attention`, { attention: 'muted' }),
      olu.request('POST', `${path}/posts`, { text: 'Soup' }),
    ]);

    for (const { status } of replies) expect([200, 204, 404]).toContain(status);
    expect(await titles()).toEqual([]);
  });
});

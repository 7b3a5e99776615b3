import { randomUUID } from 'node:crypto';

import { and, eq, isNull } from 'drizzle-orm';
import { beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { insertRows } from '../../db/insertRows';
import { JOBS } from '../../jobs';
import { foundCompany } from '../../testing/company';
import { addCrowd, cutShort } from '../../testing/crowd';
import { onPostgres } from '../../testing/database';
import { serveForTests } from '../../testing/server';
import { UPDATED_AT_ONCE } from './markRead';
import { NOTICES_AT_ONCE } from './pendingNotices';
import { notices } from './tables';

const server = serveForTests();
const COLLEAGUES = 2 * NOTICES_AT_ONCE + 1;
const DAY_OUT = { title: 'Outing', startAt: '2027-04-20T09:00:00Z', endAt: '2027-04-20T17:00:00Z' };
const NEWS = { title: 'News', body: 'Read me.', type: 'announcement', status: 'published' };

let company, admin, ann;
beforeAll(async () => {
  company = await foundCompany(server);
  admin = company.admin;
  ann = await company.hire('Ann Lee');
  await addCrowd(server, ann, COLLEAGUES - 1);
});

const countUnread = (subjectId) =>
  server.services.database.connection((db) =>
    db.$count(notices, and(eq(notices.subjectId, subjectId), isNull(notices.readAt))),
  );

it.each([
  ['an announcement', '/articles', NEWS],
  ['a new activity', '/activities', DAY_OUT],
  ['a company day', '/schedule', { ...DAY_OUT, everyone: true }],
])('tells a crowd of %s in short transactions, before the reply', async (_name, path, body) => {
  const stream = await server.follow(ann);
  const transactions = vi.spyOn(server.services.database, 'transaction');
  onTestFinished(() => transactions.mockRestore());

  const { id } = await admin.post(path, body);

  // The request's own, one for each part, and one that finds no more.
  expect(transactions).toHaveBeenCalledTimes(2 + (onPostgres ? 3 : 6));
  expect(await countUnread(id)).toBe(COLLEAGUES);
  await expect.poll(() => stream.changes).toContainEqual({ kind: 'notice', id });
});

it('marks more notices as read than one transaction takes', async () => {
  const subjectId = randomUUID();
  const notice = { recipientId: ann.id, actorId: admin.id, kind: 'comment', createdAt: server.now };
  const rows = Array(2 * UPDATED_AT_ONCE + 1).fill({ ...notice, subjectKind: 'topic', subjectId });
  await server.services.database.connection((db) => insertRows(db, notices, rows));

  await ann.put('/inbox/read');

  expect(await countUnread(subjectId)).toBe(0);
});

describe('when a crash leaves notices unwritten', () => {
  async function announce() {
    const id = randomUUID();
    await cutShort(server, admin, 'POST', '/articles', { ...NEWS, id });
    expect(await countUnread(id)).toBe(0);
    return id;
  }

  const restart = () => JOBS.writePendingNotices(server.services);

  it('writes each once, even from two servers', async () => {
    const id = await announce();
    await Promise.all([restart(), restart()]);
    expect(await countUnread(id)).toBe(COLLEAGUES);
  });

  it('leaves none unread for someone who has opened the thing meanwhile', async () => {
    const id = await announce();
    await ann.put(`/articles/${id}/read`);
    await restart();
    expect(await countUnread(id)).toBe(COLLEAGUES - 1);
  });

  it('leaves none about a thing that was deleted meanwhile', async () => {
    const id = await announce();
    await admin.delete(`/articles/${id}`);
    await restart();
    expect(await countUnread(id)).toBe(0);
  });

  it('leaves none for an account that was deleted meanwhile', async () => {
    const leaver = await company.hire('Lee Leaver');
    const id = await announce();
    await leaver.delete('/me');
    await restart();
    expect(await server.noticesTo(leaver, id)).toEqual([]);
  });
});

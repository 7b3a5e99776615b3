import { randomUUID } from 'node:crypto';

import { EVERYONE } from '@office/core/audiences';
import { CATCH_UP_HEADER, HEARTBEAT_MS, WRITE_ID_HEADER } from '@office/core/live';
import { sql } from 'drizzle-orm';
import { beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { foundCompany, signIn } from '../../testing/company';
import { onPostgres } from '../../testing/database';
import { serveForTests } from '../../testing/server';
import { publish, publishChange, publishCount, publishEach, publishToMembers } from './publish';

const server = serveForTests();
const newChange = () => ({ kind: 'board', id: randomUUID() });
const commit = (work) => server.services.database.transaction(work);
const connect = ({ token }) =>
  server.send('/api/events', { headers: { authorization: `Bearer ${token}` } });

let company, orgId, sales, admin, seller, outsider;
beforeAll(async () => {
  company = await foundCompany(server);
  admin = company.admin;
  orgId = (await admin.get('/me')).organization.id;
  sales = await company.department('Sales');
  seller = await company.hire('Sam Seller', { department: sales });
  outsider = (await foundCompany(server, 'Elsewhere')).admin;
});

/** What each person's stream carries while `act` runs. A last change to all marks the end. */
async function heardBy(people, act) {
  const streams = await Promise.all(people.map(server.follow));
  await act();
  const last = newChange();
  await commit((db) =>
    publishToMembers(
      db,
      people.map(({ id }) => id),
      last,
    ),
  );
  for (const { changes } of streams) await expect.poll(() => changes).toContainEqual(last);
  return streams.map(({ changes }) => changes.filter(({ kind }) => kind === 'board').slice(0, -1));
}

describe('a change', () => {
  const crowd = Array.from({ length: 2000 }, () => randomUUID());

  it.each([
    ['an organization', () => EVERYONE, [1, 1, 0]],
    ['a department', () => ({ departmentIds: [sales.id] }), [0, 1, 0]],
    ['a role', () => ({ roleIds: [company.roleId('Administrator')] }), [1, 0, 0]],
    [
      'a member named twice',
      () => ({ departmentIds: [sales.id], memberIds: [seller.id] }),
      [0, 1, 0],
    ],
    [
      'more members than one message holds',
      () => ({ memberIds: [...crowd, seller.id] }),
      [0, 1, 0],
    ],
    ['a department with a member’s id', () => ({ departmentIds: [outsider.id] }), [0, 0, 0]],
  ])('for %s reaches just its audience, once', async (_case, audience, counts) => {
    const change = newChange();
    const heard = await heardBy([admin, seller, outsider], () =>
      commit((db) => publish({ db, caller: { orgId } }, audience(), change)),
    );

    expect(heard).toEqual(counts.map((count) => Array(count).fill(change)));
  });

  const inSales = () => ({ departmentIds: [sales.id] });
  const both = () => ({ memberIds: [admin.id, seller.id] });

  it.each([
    ['stays as it is', () => [EVERYONE, EVERYONE], [false, false]],
    ['is narrowed', () => [EVERYONE, inSales()], [true, false]],
    ['is given in the other order', () => [inSales(), EVERYONE], [true, false]],
    ['loses a member', () => [both(), { memberIds: [admin.id] }], [false, true]],
  ])('says whose access changed, when its audience %s', async (_case, audiences, flags) => {
    const change = newChange();
    const subject = { kind: 'board', audienceOf: ({ audience }) => audience };
    const versions = audiences().map((audience) => ({ id: change.id, audience }));
    const heard = await heardBy([admin, seller], () =>
      commit((db) => publishChange({ db, caller: { orgId } }, subject, ...versions)),
    );

    expect(heard).toEqual(flags.map((flag) => [{ ...change, accessChanged: flag || undefined }]));
  });

  it('of a count says so, and reaches whoever made it too', async () => {
    const change = newChange();
    const caller = { orgId, memberId: admin.id };
    const heard = await heardBy([admin, seller], () =>
      commit((db) => publishCount({ db, caller }, inSales(), change)),
    );

    expect(heard).toEqual(Array(2).fill([{ ...change, countsOnly: true }]));
  });

  it('carries the id that its request gave itself, unless that is no id', async () => {
    const stream = await server.follow(admin);
    const writeId = randomUUID();
    for (const name of [writeId, 'Words for colleagues']) {
      const headers = { authorization: `Bearer ${admin.token}`, [WRITE_ID_HEADER]: name };
      const body = JSON.stringify({ name });
      await server.send('/api/departments', { method: 'POST', headers, body });
    }

    await expect
      .poll(() => stream.changes.map((each) => each.writeId))
      .toEqual([writeId, undefined]);
  });

  it('that is rolled back reaches nobody', async () => {
    const failing = async (db) => {
      await publish({ db, caller: { orgId } }, EVERYONE, newChange());
      throw new Error('refused');
    };

    expect(await heardBy([admin], () => expect(commit(failing)).rejects.toThrow())).toEqual([[]]);
  });
});

describe('a stream', () => {
  it('is for members only', async () => {
    expect((await connect({ token: 'made-up' })).status).toBe(401);
    expect((await connect(await signIn(server))).status).toBe(403);
  });

  it('opens with a comment line, and repeats it while nothing happens', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    onTestFinished(() => void vi.useRealTimers());
    const reader = (await connect(admin)).body.getReader();
    const next = async () => Buffer.from((await reader.read()).value).toString();

    expect(await next()).toBe(':\n\n');
    vi.advanceTimersByTime(HEARTBEAT_MS);
    expect(await next()).toBe(':\n\n');
    await reader.cancel();
    expect(vi.getTimerCount()).toBe(0);
  });

  it('closes when its own session ends', async () => {
    const phone = await signIn(server, seller.email);
    const [onPhone, onLaptop] = [await server.follow(phone), await server.follow(seller)];
    await phone.delete('/auth/session');

    await expect.poll(() => onPhone.closed).toBe(true);
    expect(onLaptop.closed).toBe(false);
  });

  it('closes when its member changes department', async () => {
    const mover = await company.hire('Mo Mover');
    const stream = await server.follow(mover);
    await admin.patch(`/members/${mover.id}`, { departmentId: sales.id });

    await expect.poll(() => stream.closed).toBe(true);
  });

  it('carries many changes to one large audience, in their order', async () => {
    const stream = await server.follow(seller);
    const memberIds = [...Array.from({ length: 499 }, () => randomUUID()), seller.id];
    const changes = Array.from({ length: 20 }, () => ({
      kind: 'scheduleItem',
      id: randomUUID(),
      parentId: randomUUID(),
      accessChanged: true,
      countsOnly: true,
    }));
    const events = changes.map((change) => ({ audience: { memberIds }, change }));

    await commit((db) => publishEach({ db, caller: { orgId } }, events));

    await expect.poll(() => stream.changes).toEqual(changes);
  });

  it('closes when its reader falls far behind', async () => {
    const unread = await connect(outsider);
    const audience = { memberIds: [outsider.id] };
    const flood = Array.from({ length: 2000 }, () => ({ audience, change: newChange() }));
    const send = () => commit((db) => publishEach({ db, caller: { orgId } }, flood));
    await heardBy([admin], send);
    await heardBy([admin], send);

    expect((await unread.text()).match(/^data:/gm).length).toBeLessThanOrEqual(flood.length);
  });

  it('is refused to an account that holds 20, until it closes one', async () => {
    const replies = await Promise.all(Array.from({ length: 21 }, () => connect(outsider)));
    const open = replies.filter(({ status }) => status === 200);
    expect(replies.filter(({ status }) => status === 429)).toHaveLength(1);
    expect((await server.follow(admin)).status).toBe(200);
    // So many at once, as after a restart, are told to catch up at different times.
    const waits = open.map(({ headers }) => Number(headers.get(CATCH_UP_HEADER)));
    expect(new Set(waits).size).toBeGreaterThan(5);

    await open.pop().body.cancel();
    expect((await server.follow(outsider)).status).toBe(200);
    await Promise.all(open.map(({ body }) => body.cancel()));
  });

  it.runIf(onPostgres)('closes when LISTEN drops, and works again once it is back', async () => {
    const stream = await server.follow(admin);
    await commit((db) =>
      db.execute(sql`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and query like 'listen%'`),
    );
    await expect.poll(() => stream.closed).toBe(true);
    await expect.poll(async () => (await server.follow(admin)).status, { interval: 500 }).toBe(200);

    const change = newChange();
    const heard = await heardBy([admin], () =>
      commit((db) => publish({ db, caller: { orgId } }, EVERYONE, change)),
    );
    expect(heard).toEqual([[change]]);
  });
});

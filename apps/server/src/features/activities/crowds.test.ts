import { and, eq, gt } from 'drizzle-orm';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { JOBS } from '../../jobs';
import { addCrowd, cutShort } from '../../testing/crowd';
import { onPostgres } from '../../testing/database';
import { countStatements } from '../../testing/statements';
import { NOTICES_AT_ONCE } from '../notices';
import { pendingActivityItems, scheduleItems as items } from '../schedule/tables';
import { signups } from './tables';
import { officeForTests } from './testing/office';

const office = officeForTests();
const { server, announce } = office;
const templates = [1, 2, 3, 4, 5].map((daysBefore) => ({
  title: `Step ${daysBefore}`,
  daysBefore,
}));
const STATEMENTS_FOR_A_PART = 5;
const inApril = { startAt: '2027-04-20T09:00:00Z', endAt: '2027-04-20T11:00:00Z' };

/** The crowd is written straight into the waiting list, and seated by a larger capacity. */
async function attendedBy(headcount) {
  const activity = await announce({ templates, capacity: 1 }, [office.ann]);
  const ids = await addCrowd(server, office.bob, headcount - 1);
  const waiting = { activityId: activity.id, standing: 'waiting', createdAt: server.now };
  const line = ids.map((memberId, index) => ({ ...waiting, memberId, turn: index + 2 }));
  await server.services.database.connection((db) => db.insert(signups).values(line));
  await office.organizer.patch(activity.path, { capacity: headcount });
  return activity;
}

const countItems = ({ id }, condition?) =>
  server.services.database.connection((db) =>
    db.$count(items, and(eq(items.sourceActivityId, id), condition)),
  );
const isMoved = gt(items.startAt, '2027-04-01');

it('moves an activity of a crowd in as many statements as one of 60, notices aside', async () => {
  const headcount = onPostgres ? 1000 : 80;
  const [small, large] = [await attendedBy(60), await attendedBy(headcount)];
  const move = ({ path }) => countStatements(() => office.organizer.patch(path, inApril));

  const statements = await move(small);
  expect(statements).toBeGreaterThan(0);
  // One more transaction finds that no part is left.
  const forNotices = STATEMENTS_FOR_A_PART * (Math.ceil((headcount + 1) / NOTICES_AT_ONCE) + 1);
  expect(await move(large)).toBeLessThanOrEqual(statements + forNotices);
  expect(await countItems(large, isMoved)).toBe(6 * headcount);
});

describe.skipIf(onPostgres)('on the embedded database, a change to over 500 items', () => {
  it('goes on in short transactions, and is whole by the time of the reply', async () => {
    const activity = await attendedBy(510);
    expect(await countItems(activity)).toBe(3060);

    const transactions = vi.spyOn(server.services.database, 'transaction');
    onTestFinished(() => transactions.mockRestore());
    await office.organizer.patch(activity.path, { status: 'cancelled' });

    expect(transactions.mock.calls.length).toBeGreaterThan(1);
    expect(await countItems(activity)).toBe(0);
  });

  it('is finished after a crash, without undoing what has happened since', async () => {
    const activity = await attendedBy(510);
    await cutShort(server, office.organizer, 'PATCH', activity.path, inApril);
    expect(await countItems(activity, isMoved)).toBe(504);

    const [{ ownerIds }] = await server.services.database.connection((db) =>
      db.select().from(pendingActivityItems),
    );
    await office.organizer.delete(`${activity.path}/participants/${ownerIds[0]}`);
    await JOBS.applyPendingActivityItems(server.services);

    expect([await countItems(activity), await countItems(activity, isMoved)]).toEqual([3054, 3054]);
  });
});

import { randomUUID } from 'node:crypto';

import { and, eq, gt } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { countStatements } from '../../testing/statements';
import { accounts } from '../auth';
import { members } from '../organization';
import { scheduleItems as items } from '../schedule/tables';
import { signups } from './tables';
import { officeForTests } from './testing/office';

const office = officeForTests();
const { server, announce } = office;
const templates = [1, 2, 3, 4, 5].map((daysBefore) => ({
  title: `Step ${daysBefore}`,
  daysBefore,
}));
const inApril = { startAt: '2027-04-20T09:00:00Z', endAt: '2027-04-20T11:00:00Z' };

/** The crowd is written straight into the waiting list, and seated by a larger capacity. */
async function attendedBy(headcount) {
  const activity = await announce({ templates, capacity: 1 }, [office.ann]);
  await server.services.database.connection(async (db) => {
    const [model] = await db.select().from(members).where(eq(members.id, office.bob.id));
    const ids = Array.from({ length: headcount - 1 }, () => randomUUID());
    const waiting = { activityId: activity.id, standing: 'waiting', createdAt: server.now };
    await db
      .insert(accounts)
      .values(ids.map((id) => ({ id, email: `${id}@acme.test`, createdAt: server.now })));
    await db.insert(members).values(ids.map((id) => ({ ...model, id, userId: id })));
    await db
      .insert(signups)
      .values(ids.map((memberId, index) => ({ ...waiting, memberId, turn: index + 2 })));
  });
  await office.organizer.patch(activity.path, { capacity: headcount });
  return activity;
}

it('moves an activity of 1,000 participants in as many statements as one of 2', async () => {
  const [small, large] = [await attendedBy(2), await attendedBy(1000)];
  const move = ({ path }) => countStatements(() => office.organizer.patch(path, inApril));

  const statements = await move(small);
  expect(statements).toBeGreaterThan(0);
  expect(await move(large)).toBe(statements);
  expect(
    await server.services.database.connection((db) =>
      db.$count(items, and(eq(items.sourceActivityId, large.id), gt(items.startAt, '2027-04-01'))),
    ),
  ).toBe(6000);
});

import { DAY, HOUR, shiftInstant } from '@office/core/common';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { START } from '../../testing/server';
import { scheduleItems } from '../schedule/tables';
import { officeForTests } from './testing/office';

const office = officeForTests();
const { server, announce } = office;
const HEADCOUNT = 5;

const someone = fc.nat(HEADCOUNT - 1);
const someDay = fc.integer({ min: 1, max: 9 }).map((days) => shiftInstant(START, days * DAY));
const template = fc.record({
  title: fc.constantFrom('Book', 'Pack', 'Pay'),
  daysBefore: fc.nat(5),
});
const edit = fc.oneof(
  fc.record({ capacity: fc.constantFrom(1, 2, 3, null) }),
  fc.record({ status: fc.constantFrom('open', 'open', 'open', 'closed', 'closed', 'cancelled') }),
  fc.record({ signupDeadline: fc.constantFrom(START, null) }),
  fc.record({ templates: fc.array(template, { maxLength: 3 }) }),
  someDay.map((startAt) => ({ startAt, endAt: shiftInstant(startAt, HOUR) })),
);
const weighted = (weight, ...parts) => ({ weight, arbitrary: fc.tuple(...parts) });
const step = fc.oneof(
  weighted(12, fc.constantFrom('signUp', 'wait', 'wait'), someone),
  weighted(6, fc.constantFrom('cancel', 'cancel', 'takeOff', 'remove'), someone),
  weighted(8, fc.constant('edit'), edit),
  weighted(1, fc.constant('sleep')),
);

function actionsOn(path, people) {
  const { admin, organizer } = office;
  return {
    signUp: (who) => people[who].request('POST', `${path}/signup`),
    wait: (who) => people[who].request('POST', `${path}/waiting-list`),
    cancel: (who) => people[who].request('DELETE', `${path}/signup`),
    takeOff: (who) => organizer.request('DELETE', `${path}/participants/${people[who].id}`),
    edit: (changes) => organizer.request('PATCH', path, changes),
    remove(who) {
      people[who].removed = true;
      return admin.request('DELETE', `/members/${people[who].id}`);
    },
    sleep: () => server.advance(DAY),
  };
}

/** Read from the table, since a removed member can't be asked for theirs. */
async function storedItemsOf({ id }) {
  const rows = await server.services.database.connection((db) =>
    db.select().from(scheduleItems).where(eq(scheduleItems.sourceActivityId, id)),
  );
  return rows.map(({ ownerId, title, startAt }) => `${ownerId} ${title} ${startAt}`).sort();
}

function itemsDue({ status, title, startAt, templates }, seated) {
  const plan = status === 'cancelled' ? [] : [{ title, daysBefore: 0 }, ...templates];
  return seated
    .flatMap(({ id }) =>
      plan.map((item) => `${id} ${item.title} ${shiftInstant(startAt, -item.daysBefore * DAY)}`),
    )
    .sort();
}

async function expectInOrder(path) {
  const [activity, { items: seated }, { items: waiting }] = await Promise.all(
    ['', '/participants', '/participants?standing=waiting'].map((part) =>
      office.organizer.get(path + part),
    ),
  );
  const capacity = activity.capacity ?? Infinity;
  const isOpen = activity.status === 'open' && server.now < activity.signupDeadline;

  expect(activity.signupCount).toBe(seated.length);
  expect(seated.length).toBeLessThanOrEqual(capacity);
  if (isOpen && seated.length < capacity) expect(waiting).toEqual([]);
  if (isOpen) {
    expect([...seated, ...waiting].map(({ member }) => member.status)).not.toContain('removed');
  }
  expect(await storedItemsOf(activity)).toEqual(itemsDue(activity, seated));
}

it('keeps seats, the line and schedules in order, whatever people do at once', async () => {
  let people = [];
  const rounds = fc.array(fc.array(step, { minLength: 1, maxLength: 3 }), {
    minLength: 12,
    maxLength: 16,
  });

  await fc.assert(
    fc.asyncProperty(rounds, async (script) => {
      server.now = START;
      people = people.filter(({ removed }) => !removed);
      while (people.length < HEADCOUNT) people.push(await office.hire('Pat'));
      const startAt = shiftInstant(START, 2 * DAY);
      const { path } = await announce({
        startAt,
        capacity: 2,
        templates: [{ title: 'Book', daysBefore: 1 }],
      });
      const actions = actionsOn(path, people);

      for (const round of script) {
        const replies = await Promise.all(round.map(([name, detail]) => actions[name](detail)));
        expect(replies.filter((reply) => reply?.status >= 500)).toEqual([]);
        await expectInOrder(path);
      }
    }),
    { seed: 2027, numRuns: 12, endOnFailure: true },
  );
});

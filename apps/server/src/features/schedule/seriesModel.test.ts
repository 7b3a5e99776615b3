import { DAY, MINUTE, shiftInstant } from '@office/core/common';
import { occurrencesIn } from '@office/core/schedule';
import fc from 'fast-check';
import { beforeAll, expect, it } from 'vitest';

import { foundCompany } from '../../testing/company';
import { serveForTests } from '../../testing/server';
import { HALF_YEAR, itemsOf } from './testing/calendar';

const server = serveForTests();
const A_MONDAY = '2027-03-01';
const WEEKS = 6;

let owner, guests;
beforeAll(async () => {
  const company = await foundCompany(server);
  owner = company.admin;
  guests = [await company.hire('Gia Guest'), await company.hire('Val Visitor')];
});

/*
 * The plain list has an entry for each week of each series, deleted ones too. An entry knows its
 * `series`, who `skips` it and, once it is edited `alone`, what was changed in it and answered to it.
 * `offset` is the time of a series from the start of a week.
 */
const startOf = ({ week, series }) => shiftInstant(A_MONDAY, week * 7 * DAY + series.offset);
const lasting = (startAt) => ({ startAt, endAt: shiftInstant(startAt, 30 * MINUTE) });
const pathOf = (entry, extent = 'one') =>
  entry.alone && extent === 'one'
    ? `/schedule/${entry.alone.id}`
    : `/schedule/${entry.series.id}?occurrence=${startOf(entry).slice(0, 10)}&extent=${extent}`;

function answerTo({ series, alone, skips }, guest) {
  const toSeries = series.answers[guest] ?? null;
  if (!alone) return skips[guest] ? 'no' : toSeries;
  return alone.answers[guest] ?? (alone.startAt && toSeries !== 'no' ? null : toSeries);
}

async function editAlone(entry, fields) {
  const { id } = await owner.patch(pathOf(entry), fields);
  const answers = entry.skips.map((skips) => (skips ? 'no' : null));
  entry.alone ??= { id, answers, invited: entry.series.invited };
}

const toggled = ({ invited }, guest) => invited.with(guest, !invited[guest]);
const inviting = (invited) => ({
  participantIds: guests.filter((_, guest) => invited[guest]).map(({ id }) => id),
});

/** Each does one thing to an entry, on the server and in the list. `fresh` values were never used before. */
const STEPS = {
  async moveSeries(list, { series }, { fresh, choice }) {
    const own = list.filter((entry) => entry.series === series);
    const moved = own
      .map(({ week }) => week + choice - 1)
      .map((week) => own.find((entry) => entry.week === week) ?? { week, series, skips: [] });
    Object.assign(series, { offset: fresh.offset, answers: [] });
    for (const { alone } of moved.filter((entry) => entry.alone && !entry.alone.startAt)) {
      alone.answers = alone.answers.map((answer) => (answer === 'no' ? answer : null));
    }
    await owner.patch(`/schedule/${series.id}`, lasting(startOf(moved[0])));
    return [...list.filter((entry) => entry.series !== series), ...moved];
  },

  async moveAndUndo(list, entry, { fresh }) {
    const first = list.find(({ series }) => series === entry.series);
    const { id } = entry.alone ?? entry.series;
    const startAt = entry.alone ? (entry.alone.startAt ?? startOf(entry)) : startOf(first);
    await owner.patch(
      `/schedule/${id}`,
      lasting(shiftInstant(startAt, (300 + fresh.number) * MINUTE)),
    );
    await owner.patch(`/schedule/${id}`, lasting(startAt));
  },

  async renameSeries(_list, { series }, { fresh: { title } }) {
    await owner.patch(`/schedule/${series.id}`, { title });
    series.title = title;
  },

  async split(list, entry, { fresh: { title } }) {
    if (entry.alone) return;
    const { series, week } = entry;
    const { id } = await owner.patch(pathOf(entry, 'following'), { title });
    const tail = { ...series, id, title, answers: [...series.answers] };
    for (const other of list) {
      if (other.series === series && other.week >= week) other.series = tail;
    }
  },

  async moveOne(_list, entry, { fresh }) {
    const startAt = startOf({ week: entry.week, series: fresh });
    await editAlone(entry, lasting(startAt));
    Object.assign(entry.alone, { startAt, answers: [] });
  },

  async renameOne(_list, entry, { fresh: { title } }) {
    await editAlone(entry, { title });
    entry.alone.title = title;
  },

  async inviteOrDropInSeries(list, { series }, { guest }) {
    series.invited = toggled(series, guest);
    await owner.patch(`/schedule/${series.id}`, inviting(series.invited));
    const isInvited = series.invited[guest];
    series.answers[guest] = null;
    for (const { alone, skips } of list.filter((entry) => entry.series === series)) {
      skips[guest] &&= isInvited;
      if (alone) alone.invited = alone.invited.with(guest, isInvited);
      if (alone && !isInvited) alone.answers[guest] = null;
    }
  },

  async inviteOrDropInOne(_list, entry, { guest }) {
    const invited = toggled(entry.alone ?? entry.series, guest);
    await editAlone(entry, inviting(invited));
    Object.assign(entry.alone, { invited }).answers[guest] = null;
  },

  async deleteOne(_list, entry) {
    await owner.delete(pathOf(entry));
    Object.assign(entry, { isDeleted: true, alone: undefined });
  },

  async deleteFollowing(list, entry) {
    if (entry.alone) return list;
    await owner.delete(pathOf(entry, 'following'));
    return list.filter(({ series, week }) => series !== entry.series || week < entry.week);
  },

  async answerSeries(list, { series }, { guest, answer }) {
    if (!series.invited[guest]) return;
    await guests[guest].patch(`/schedule/${series.id}/participation`, { answer });
    series.answers[guest] = answer;
    for (const { alone } of list.filter((entry) => entry.series === series && entry.alone)) {
      if (answer === 'no' && alone.answers[guest] !== 'no') alone.answers[guest] = null;
    }
  },

  async answerOne(_list, entry, { guest, answer }) {
    const { alone, series, skips } = entry;
    if (!(alone ?? series).invited[guest]) return;
    const occurrence = { date: startOf(entry).slice(0, 10), skipped: answer === 'no' };
    await guests[guest].patch(
      `/schedule/${(alone ?? series).id}/participation`,
      alone ? { answer } : { occurrence },
    );
    if (alone) alone.answers[guest] = answer;
    else skips[guest] = occurrence.skipped;
  },

  async revert(list) {
    const entry = list.find(({ alone }) => alone);
    if (!entry) return;
    const { id, startAt, answers } = entry.alone;
    await owner.post(`/schedule/${id}/revert`);
    answers.forEach(
      (answer, guest) => answer && !startAt && (entry.skips[guest] = answer === 'no'),
    );
    entry.alone = undefined;
  },
};

async function expectCalendarsToMatch(entries) {
  for (const [guest, person] of guests.entries()) {
    const shown = (await itemsOf(person)).flatMap((item) =>
      occurrencesIn(item, HALF_YEAR).map(({ date, startAt }) =>
        [startAt, item.title, item.skippedDates.includes(date) ? 'no' : item.answer].join(),
      ),
    );
    const theirs = entries.filter(({ alone, series }) => (alone ?? series).invited[guest]);
    const listed = theirs.map((entry) =>
      [
        entry.alone?.startAt ?? startOf(entry),
        entry.alone?.title ?? entry.series.title,
        answerTo(entry, guest),
      ].join(),
    );
    expect(shown.sort()).toEqual(listed.sort());
  }
}

const anyStep = fc.record({
  name: fc.constantFrom(...Object.keys(STEPS), 'answerSeries', 'answerOne'),
  place: fc.nat(WEEKS),
  weekday: fc.nat(6),
  choice: fc.nat(2),
  guest: fc.nat(1),
});

it('keeps each participant’s calendar equal to a plain list, through random changes to a series', async () => {
  async function play(steps) {
    for (const { id } of await itemsOf(owner)) await owner.request('DELETE', `/schedule/${id}`);
    const series = { title: 'Weekly', offset: DAY, answers: [], invited: [true, true] };
    let list = Array.from({ length: WEEKS }, (_, week) => ({
      week,
      series,
      skips: [],
      isDeleted: false,
    }));
    const live = () => list.filter(({ isDeleted }) => !isDeleted);
    const { id } = await owner.post('/schedule', {
      title: series.title,
      ...lasting(startOf(list[0])),
      repeatRule: 'weekly',
      repeatCount: WEEKS,
      ...inviting(series.invited),
    });
    Object.assign(series, { id });

    for (const [number, { name, place, weekday, choice, guest }] of steps.entries()) {
      if (live().length === 0) break;
      const fresh = {
        number,
        title: `Title ${number}`,
        offset: weekday * DAY + (number + 1) * MINUTE,
      };
      const given = { fresh, choice, guest, answer: ['yes', 'maybe', 'no'][choice] };
      list = (await STEPS[name](list, live()[place % live().length], given)) ?? list;
      await expectCalendarsToMatch(live());
    }
  }

  await fc.assert(fc.asyncProperty(fc.array(anyStep, { minLength: 16, maxLength: 16 }), play), {
    seed: 2027,
    numRuns: 25,
    endOnFailure: true,
  });
});

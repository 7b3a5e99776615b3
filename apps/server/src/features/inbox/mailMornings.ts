import { HOUR, shiftDate, shiftInstant, wallClockAt, type Instant } from '@office/core/common';
import type { Member } from '@office/core/organization';
import { shiftOn } from '@office/core/schedule';
import { and, eq, not, sql } from 'drizzle-orm';

import { lockByName } from '../../db/locks';
import type { Context } from '../../http/context';
import { countDueMail, queueMail } from '../../mail/queue';
import type { Job } from '../../services';
import { isActive, members } from '../organization';
import type { Subject } from '../subjects';
import { needListerOf } from './listNeeds';
import { findMailReader, type MailReader } from './mailReaders';
import { morningMailFor, type WorkingDay } from './morningMail';
import { morningMails } from './tables';

/** Time enough for a large company's mails to go out at a provider's pace. */
const LEAD_MS = 2 * HOUR;

type Timetable = Pick<Member, 'timeZone' | 'workingHours'>;

function dayAboutToStart(timetable: Timetable, now: Instant): WorkingDay | undefined {
  const { date: today } = wallClockAt(now, timetable.timeZone);
  return [today, shiftDate(today, 1)]
    .flatMap((date) => shiftOn(date, timetable).map((shift) => ({ ...shift, date })))
    .find(({ startAt }) => now < startAt && startAt <= shiftInstant(now, LEAD_MS));
}

/** Marks one more member as dealt with for the day. Servers take turns, so only one gets each. */
async function takeNext(
  { db }: Context,
  timetable: Timetable,
  { date: day }: WorkingDay,
): Promise<MailReader | undefined> {
  await lockByName(db, 'morning mail');
  const isDealtWith = sql`exists (select from ${morningMails}
    where ${morningMails.memberId} = ${members.id} and ${morningMails.day} >= ${day})`;
  const reader = await findMailReader(
    db,
    'morningEmails',
    and(
      eq(members.timeZone, timetable.timeZone),
      eq(members.workingHours, timetable.workingHours),
      not(isDealtWith),
    ),
  );
  if (!reader) return undefined;
  await db
    .insert(morningMails)
    .values({ memberId: reader.memberId, day })
    .onConflictDoUpdate({ target: morningMails.memberId, set: { day } });
  return reader;
}

/** Queues each member's morning e-mail once, shortly before their working day starts. */
export function mailMornings(subjects: Subject[]): Job {
  const listNeeds = needListerOf(subjects);

  return async ({ config: { publicUrl, mailLimits }, database, mailer, clock }, stopping) => {
    /** Says whether to go on. The queue gets about a minute's worth at a time, so each mail is current. */
    async function queueNext(
      context: Context,
      timetable: Timetable,
      day: WorkingDay,
    ): Promise<boolean> {
      const hasRoom = (await countDueMail(context)) < mailLimits.perMinute;
      const reader = hasRoom && (await takeNext(context, timetable, day));
      if (!reader) return false;
      const mail = await morningMailFor(context, reader, day, { listNeeds, publicUrl });
      if (mail) await queueMail(context, [mail], day.endAt);
      return true;
    }

    if (mailer.delivery !== 'mail') return;
    const timetables = await database.connection((db) =>
      db
        .selectDistinct({ timeZone: members.timeZone, workingHours: members.workingHours })
        .from(members)
        .where(isActive),
    );
    for (const timetable of timetables) {
      const day = dayAboutToStart(timetable, clock());
      let more = true;
      while (day && more && !stopping?.aborted) {
        more = await database.transaction((db) => queueNext({ db, now: clock() }, timetable, day));
      }
    }
  };
}

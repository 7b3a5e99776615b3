import { HOUR, shiftDate, shiftInstant, wallClockAt, type Instant } from '@office/core/common';
import type { Member } from '@office/core/organization';
import { shiftOn } from '@office/core/schedule';
import { and, eq, sql } from 'drizzle-orm';

import type { Context } from '../../http/context';
import { countDueMail, queueMail } from '../../mail/queue';
import type { Job } from '../../services';
import { accounts } from '../auth';
import { noticePreferences as preferences } from '../notices';
import { members } from '../organization';
import type { Subject } from '../subjects';
import { needListerOf } from './listNeeds';
import { morningMailFor, type Reader, type WorkingDay } from './morningMail';
import { morningMails } from './tables';

/** Time enough for a large company's mails to go out at a provider's pace. */
const LEAD_MS = 2 * HOUR;

type Timetable = Pick<Member, 'timeZone' | 'workingHours'>;

const isActive = eq(members.status, 'active');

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
): Promise<Reader | undefined> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtextextended('morning mail', 0))`);
  const [reader] = await db
    .select({
      memberId: members.id,
      orgId: members.orgId,
      departmentId: members.departmentId,
      roleId: members.roleId,
      timeZone: members.timeZone,
      email: accounts.email,
      language: accounts.language,
    })
    .from(members)
    .innerJoin(accounts, eq(accounts.id, members.userId))
    .leftJoin(preferences, eq(preferences.memberId, members.id))
    .leftJoin(morningMails, eq(morningMails.memberId, members.id))
    .where(
      and(
        isActive,
        eq(members.timeZone, timetable.timeZone),
        eq(members.workingHours, timetable.workingHours),
        sql`${preferences.morningEmails} is not false`,
        sql`(${morningMails.day} >= ${day}) is not true`,
      ),
    )
    .limit(1);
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

import {
  midnightOf,
  shiftDate,
  singleSpaced,
  wallClockAt,
  type Instant,
  type PlainDate,
} from '@office/core/common';
import { NEED_HEADLINES, type Need } from '@office/core/inbox';
import type { Say } from '@office/core/languages';
import {
  attends,
  byStart,
  occurrencesIn,
  overlaps,
  placeOf,
  wholeDays,
  type Occurrence,
  type ScheduleItem,
  type Span,
} from '@office/core/schedule';
import { subjectPath } from '@office/core/subjects';

import type { Context } from '../../http/context';
import { speakers } from '../../languages';
import type { Mail } from '../../mail/mailer';
import { itemsIn } from '../schedule';
import type { NeedLister } from './listNeeds';
import type { MailReader } from './mailReaders';
import { dateInWords, headed, restInInbox } from './noticeMail';

const MOST_NEEDS = 30;

export interface WorkingDay extends Span {
  date: PlainDate;
}

interface Appointment extends Occurrence {
  item: ScheduleItem;
}

/** From the start of the reader's day to its end, or to the end of a shift that runs past it. */
async function appointmentsOn(
  { db }: Context,
  reader: MailReader,
  day: WorkingDay,
): Promise<Appointment[]> {
  const midnightIn = (days: number): Instant =>
    midnightOf(shiftDate(day.date, days), reader.timeZone);
  const tonight = midnightIn(1);
  const hours = { startAt: midnightIn(0), endAt: day.endAt > tonight ? day.endAt : tonight };
  const wholeDay = wholeDays({ firstDate: day.date, lastDate: day.date });
  const range = { from: midnightIn(-1), to: midnightIn(2) };

  return (await itemsIn(db, reader, range))
    .flatMap((item) => occurrencesIn(item, range).map((occurrence) => ({ ...occurrence, item })))
    .filter(
      (each) =>
        attends(each.item, each.date) && overlaps(each, each.item.allDay ? wholeDay : hours),
    )
    .sort(byStart);
}

function isAbsence(
  { item, startAt, endAt }: Appointment,
  { memberId }: MailReader,
  day: WorkingDay,
): boolean {
  const fillsTheDay = item.allDay || (startAt <= day.startAt && endAt >= day.endAt);
  return item.away && item.ownerId === memberId && fillsTheDay;
}

function appointmentLines(
  { item, startAt, endAt, date }: Appointment,
  { timeZone, language }: MailReader,
  publicUrl: string,
): string {
  const say = speakers[language];
  const when = item.allDay
    ? say('All day')
    : [startAt, endAt].map((at) => wallClockAt(at, timeZone).time.slice(0, 5)).join('–');
  const place = placeOf(item);
  const link = `${publicUrl}${subjectPath({ kind: 'scheduleItem', id: item.id })}`;
  const query = item.repeatRule === 'none' ? '' : `?occurrence=${date}`;
  return `${singleSpaced(`${when} ${item.title}${place ? ` (${place})` : ''}`)}\n${link}${query}`;
}

function needLines(need: Need, publicUrl: string, say: Say): string {
  return `${headed(say(NEED_HEADLINES[need.need]), need.title, say)}\n${publicUrl}${subjectPath(need)}`;
}

/** Nothing for a reader who is away, or whose day holds nothing. */
export async function morningMailFor(
  context: Context,
  reader: MailReader,
  day: WorkingDay,
  { listNeeds, publicUrl }: { listNeeds: NeedLister; publicUrl: string },
): Promise<Mail | undefined> {
  const appointments = await appointmentsOn(context, reader, day);
  if (appointments.some((each) => isAbsence(each, reader, day))) return undefined;
  // Preparation is among the needs.
  const meetings = appointments.filter(({ item }) => !item.sourceTemplateId);
  const needs = await listNeeds({ ...context, now: day.startAt }, reader, { limit: MOST_NEEDS });
  if (meetings.length + needs.count === 0) return undefined;

  const section = (heading: string, lines: string[]): string[] =>
    lines.length > 0 ? [heading, ...lines] : [];
  const say = speakers[reader.language];
  const paragraphs = [
    ...section(
      say('TODAY'),
      meetings.map((meeting) => appointmentLines(meeting, reader, publicUrl)),
    ),
    ...section(
      say('NEEDS YOU'),
      needs.items.map((need) => needLines(need, publicUrl, say)),
    ),
    ...restInInbox(needs.count - needs.items.length, publicUrl, say),
    `${say('Switch this e-mail off:')}\n${publicUrl}/settings`,
  ];
  return {
    to: reader.email,
    subject: say('Your day, {{date}}', { date: dateInWords(day.date, reader.language) }),
    text: paragraphs.join('\n\n'),
  };
}

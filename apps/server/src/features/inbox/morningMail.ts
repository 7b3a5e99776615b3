import { instantAt, shiftDate, wallClockAt, type PlainDate } from '@office/core/common';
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

import type { Context, Viewer } from '../../http/context';
import { speakers } from '../../languages';
import type { Mail } from '../../mail/mailer';
import { itemsIn } from '../schedule';
import type { NeedLister } from './listNeeds';
import { dateInWords, headed, oneLine, restInInbox, type Recipient } from './noticeMail';

const MOST_NEEDS = 30;

export interface Reader extends Viewer, Recipient {
  timeZone: string;
}

export interface WorkingDay extends Span {
  date: PlainDate;
}

interface Appointment extends Occurrence {
  item: ScheduleItem;
}

/** From the start of the reader's day to its end, or to the end of a shift that runs past it. */
async function appointmentsOn(
  { db }: Context,
  reader: Reader,
  day: WorkingDay,
): Promise<Appointment[]> {
  const midnightOf = (date: PlainDate): string =>
    instantAt({ date, time: '00:00' }, reader.timeZone);
  const midnight = midnightOf(shiftDate(day.date, 1));
  const hours = {
    startAt: midnightOf(day.date),
    endAt: day.endAt > midnight ? day.endAt : midnight,
  };
  const wholeDay = wholeDays({ firstDate: day.date, lastDate: day.date });
  const range = {
    from: midnightOf(shiftDate(day.date, -1)),
    to: midnightOf(shiftDate(day.date, 2)),
  };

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
  { memberId }: Reader,
  day: WorkingDay,
): boolean {
  const fillsTheDay = item.allDay || (startAt <= day.startAt && endAt >= day.endAt);
  return item.away && item.ownerId === memberId && fillsTheDay;
}

function appointmentLines(
  { item, startAt, endAt, date }: Appointment,
  { timeZone, language }: Reader,
  publicUrl: string,
): string {
  const say = speakers[language];
  const when = item.allDay
    ? say('All day')
    : [startAt, endAt].map((at) => wallClockAt(at, timeZone).time.slice(0, 5)).join('–');
  const place = placeOf(item);
  const link = `${publicUrl}${subjectPath({ kind: 'scheduleItem', id: item.id })}`;
  const query = item.repeatRule === 'none' ? '' : `?occurrence=${date}`;
  return `${oneLine(`${when} ${item.title}${place ? ` (${place})` : ''}`)}\n${link}${query}`;
}

function needLines(need: Need, publicUrl: string, say: Say): string {
  return `${headed(say(NEED_HEADLINES[need.need]), need.title, say)}\n${publicUrl}${subjectPath(need)}`;
}

/** Nothing for a reader who is away, or whose day holds nothing. */
export async function morningMailFor(
  context: Context,
  reader: Reader,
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

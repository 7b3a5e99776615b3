import { boardImportApi, calendarImportApi, peopleImportApi } from '@office/core/imports';

import type { Stage } from '../stage';

const NEWCOMERS = `E-mail,Name,Title,Department,Office
otto@acme.example,Otto Berg,Engineer,Product / Engineering,London
priya@acme.example,Priya Nair,Account executive,Commercial / Sales,Manchester
sven@acme.example,Sven Åkesson,Support specialist,Commercial / Support,Remote`;

function backlog({ day }: Stage): string {
  return `Title,List,Owner,Due date,Labels,Checklist
Sign in with a passkey,Ideas,,,Security,
Pay by bank transfer,Ideas,,,Payments,
Invoices in German,Planned,Kavya Rao,${day(24)},Payments,Ask three customers; Find a translator
Change an order after placing it,Planned,Emma Kowalska,${day(30)},Orders,
Track a parcel,In review,Hiro Tanaka,${day(10)},Orders,
Lock an account after ten wrong tries,Done,Jonas Müller,${day(-18)},Security,`;
}

function oldCalendar({ day }: Stage): string {
  const date = (days: number): string => day(days).replaceAll('-', '');
  return `BEGIN:VCALENDAR
VERSION:2.0
X-WR-CALNAME:My old calendar
BEGIN:VEVENT
UID:investors@acme.example
SUMMARY:Call with the investors
DTSTART:${date(-24)}T170000
DURATION:PT30M
RRULE:FREQ=MONTHLY;BYDAY=2TU
END:VEVENT
BEGIN:VEVENT
UID:anniversary@acme.example
SUMMARY:The company’s birthday
DTSTART;VALUE=DATE:${date(12)}
RRULE:FREQ=YEARLY
END:VEVENT
END:VCALENDAR`;
}

export async function stageImports(stage: Stage): Promise<void> {
  const { as, travelTo } = stage;
  travelTo(-4);
  await Promise.all([
    as.Ada(peopleImportApi.run, { query: {} }, Buffer.from(NEWCOMERS)),
    as.Ada(calendarImportApi.run, { query: {} }, Buffer.from(oldCalendar(stage))),
    as.Ben(
      boardImportApi.run,
      { query: { fileName: 'Portal backlog.csv' } },
      Buffer.from(backlog(stage)),
    ),
  ]);
}

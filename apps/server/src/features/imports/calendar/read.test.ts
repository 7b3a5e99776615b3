import { occurrencesIn } from '@office/core/schedule';
import fc from 'fast-check';
import { RRuleTemporal } from 'rrule-temporal';
import { describe, expect, it } from 'vitest';

import { eventOn, icsOf } from '../testing/files';
import { readCalendar } from './read';

const IMPORTER = {
  memberId: 'me',
  timeZone: 'Europe/Berlin',
  language: 'en',
  now: '2027-01-01T00:00:00.000Z',
};
const YEAR = { from: IMPORTER.now, to: '2028-01-01T00:00:00.000Z' };

const read = (...events) => readCalendar(icsOf(...events), IMPORTER);
const itemsIn = ({ events }) => events.flatMap(({ items }) => items);
const itemOf = (...events) => itemsIn(read(...events))[0];
const startsIn = (file, range = YEAR) =>
  itemsIn(file)
    .flatMap((item) => occurrencesIn(item, range))
    .map(({ startAt }) => startAt)
    .sort();
const daysIn = (file) => startsIn(file).map((start) => start.slice(5, 10));

const zoneCalled = (name, winter, summer) =>
  `BEGIN:VTIMEZONE\nTZID:${name}
BEGIN:STANDARD\nDTSTART:16010101T020000\nTZOFFSETFROM:${summer}\nTZOFFSETTO:${winter}
RRULE:FREQ=YEARLY;BYDAY=1SU;BYMONTH=11\nEND:STANDARD
BEGIN:DAYLIGHT\nDTSTART:16010101T020000\nTZOFFSETFROM:${winter}\nTZOFFSETTO:${summer}
RRULE:FREQ=YEARLY;BYDAY=2SU;BYMONTH=3\nEND:DAYLIGHT\nEND:VTIMEZONE`;

describe('times', () => {
  it.each([
    [':20270705T090000', '07:00', 'Europe/Berlin'],
    [':20270705T090000Z', '09:00', 'Europe/Berlin'],
    [';TZID=Asia/Shanghai:20270705T090000', '01:00', 'Asia/Shanghai'],
    [';TZID=/example.org/2005_1/America/Denver:20270705T090000', '15:00', 'America/Denver'],
    [';TZID=Tokyo Standard Time:20270705T090000', '00:00', 'Asia/Tokyo'],
    [';TZID="Tokyo Standard Time:20270705T090000"', '00:00', 'Asia/Tokyo'],
    [';TZID="(UTC-06:00) Central Time (US & Canada)":20270705T090000', '14:00', 'America/Chicago'],
    [';TZID="(UTC+08:00) Urumqi, Hong Kong":20270705T090000', '01:00', 'Asia/Hong_Kong'],
    [';TZID=GMT+0300:20270705T090000', '06:00', 'Etc/GMT-3'],
    [';TZID=Customized Time Zone:20270705T090000', '17:00', 'America/Anchorage'],
    [';TZID=Nowhere:20270705T090000', '07:50', 'Europe/Berlin'],
  ])('reads DTSTART%s as %s UTC', (start, time, timeZone) => {
    const zones = [
      zoneCalled('Customized Time Zone', '-0900', '-0800'),
      zoneCalled('Nowhere', '+0010', '+0110'),
    ];
    const startAt = `2027-07-05T${time}:00.000Z`;
    expect(itemOf([`DTSTART${start}`], ...zones)).toMatchObject({ startAt, timeZone });
  });

  it.each([
    [['DTSTART;VALUE=DATE:20270705'], '06'],
    [['DTSTART:20270705', 'DTEND:20270708'], '08'],
    [['DTSTART:20270705T000000', 'DURATION:P2D', 'X-MICROSOFT-CDO-ALLDAYEVENT:TRUE'], '07'],
  ])('reads %s as whole days', (lines, end) => {
    expect(itemOf(lines)).toMatchObject({
      allDay: true,
      startAt: '2027-07-05T00:00:00.000Z',
      endAt: `2027-07-${end}T00:00:00.000Z`,
    });
  });

  it('gives 30 minutes to an event with no length, and says so', () => {
    expect(read(['DTSTART:20270705T090000Z']).events).toMatchObject([
      {
        items: [{ endAt: '2027-07-05T09:30:00.000Z' }],
        remarks: [expect.stringMatching(/30 min/)],
      },
    ]);
  });

  it.each([
    ['T090000Z', 'TRIGGER:-PT15M', 15, 0],
    ['T090000Z', 'TRIGGER:-P0DT0H10M0S', 15, 1],
    ['T090000Z', 'TRIGGER:-P1W', 1440, 1],
    ['T090000Z', 'TRIGGER;RELATED=END:-PT24H5M', 5, 0],
    ['T090000Z', 'TRIGGER;VALUE=DATE-TIME:20270705T080000Z', 60, 0],
    ['T090000Z', 'ACTION:NONE\nTRIGGER:-PT5M', null, 0],
    ['', 'TRIGGER:-PT15H', 1440, 0],
    ['', 'TRIGGER:PT9H', 0, 0],
  ])('reminds of a start at “%s” with %s', (time, alarm, reminderMinutes, remarks) => {
    const lines = [`DTSTART:20270705${time}`, 'DURATION:P1D', 'BEGIN:VALARM', alarm, 'END:VALARM'];
    const [event] = read(lines).events;
    expect(event.items).toMatchObject([{ reminderMinutes }]);
    expect(event.remarks).toHaveLength(remarks);
  });
});

describe('repeats', () => {
  it.each([
    ['0301', 'DAILY;BYDAY=MO, TU', { repeatRule: 'weekly', repeatWeekdays: [1, 2] }],
    ['0301', 'WEEKLY;INTERVAL=2;BYDAY=MO,FR;WKST=SU;COUNT=5', { repeatEvery: 2, repeatCount: 5 }],
    ['0301', 'WEEKLY;UNTIL=20270315T090000Z', { repeatUntil: '2027-03-16' }],
    ['0301', 'WEEKLY;UNTIL=20270315T085959Z', { repeatUntil: '2027-03-15' }],
    ['0301', 'WEEKLY;UNTIL=20270315', { repeatUntil: '2027-03-16' }],
    ['0301', 'WEEKLY;UNTIL=99991231T235959Z', { repeatUntil: null }],
    ['0301', 'DAILY;COUNT=1000', { repeatCount: null, repeatUntil: '2029-11-25' }],
    ['0301', 'MONTHLY;BYDAY=TH;BYSETPOS=3', { repeatWeek: 3, startAt: '2027-03-18T09:00:00.000Z' }],
    ['0430', 'MONTHLY;BYMONTHDAY=-1', { repeatRule: 'monthly', monthDay: 31 }],
    ['0330', 'MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1', { repeatRule: 'monthly', monthDay: 30 }],
    ['0331', 'YEARLY', { repeatRule: 'monthly', repeatEvery: 12 }],
    ['0328', 'YEARLY;BYMONTH=3;BYDAY=-1SU', { repeatEvery: 12, repeatWeek: -1 }],
  ])('keeps a series from %s with FREQ=%s', (day, rule, fields) => {
    const { events } = read(eventOn(day, 'Call', `RRULE:FREQ=${rule}`));
    expect(events).toMatchObject([{ items: [fields], remarks: [] }]);
  });

  it('makes single items for 12 months of a rule that it can’t hold, and says so', () => {
    const file = read(
      [
        'UID:a',
        'DTSTART:20200131T090000Z',
        'DURATION:PT1H',
        'RRULE:FREQ=MONTHLY',
        'EXDATE:20270331',
      ],
      ['UID:a', 'DTSTART:20270601T090000Z', 'DURATION:PT1H', 'RECURRENCE-ID:20270531T090000Z'],
    );
    expect(daysIn(file)).toEqual(['01-31', '06-01', '07-31', '08-31', '10-31', '12-31']);
    expect(itemsIn(file)).toHaveLength(6);
    expect(file.events[0].remarks).toEqual([expect.stringMatching(/next 12 months/)]);
  });

  it('gives the dates of iCalendar for any rule, as a series or not', () => {
    const part = (name, ...values) =>
      fc.constantFrom('', ...values.map((each) => `;${name}=${each}`));
    const days = part('BYDAY', 'MO', 'SU,TU', 'SA,SU', 'MO,TU,WE,TH,FR');
    const inMonth = fc.oneof(
      part('BYDAY', '1MO', '4FR', '5TH', '-1FR', '-2WE', 'TU;BYSETPOS=2', 'MO,TU;BYSETPOS=-1'),
      part('BYMONTHDAY', 1, 29, 31, -1, -2, '1,15', '28,29;BYSETPOS=-1'),
    );
    const rules = fc.tuple(
      fc.oneof(
        fc.tuple(fc.constantFrom('DAILY', 'WEEKLY'), days, part('WKST', 'SU', 'WE')),
        fc.tuple(fc.constant('MONTHLY'), inMonth, part('BYMONTH', 2, 7)),
        fc.tuple(fc.constantFrom('YEARLY;BYMONTH=2', 'YEARLY;BYMONTH=3'), inMonth),
      ),
      part('INTERVAL', 2, 3),
      fc.oneof(part('COUNT', 1, 7), part('UNTIL', '20270801T090000Z')),
    );
    const isAsInLibrary = fc.property(rules, fc.integer({ min: 1, max: 90 }), (parts, day) => {
      const date = new Date(Date.UTC(2027, 0, day)).toISOString().slice(0, 10).replaceAll('-', '');
      const lines = [
        `DTSTART;TZID=Europe/London:${date}T100000`,
        `RRULE:FREQ=${parts.flat().join('')}`,
      ];
      const file = read(lines);
      const isSeries = itemsIn(file).some(({ repeatRule }) => repeatRule !== 'none');
      const range = isSeries ? { ...YEAR, to: '2030-01-01T00:00:00.000Z' } : YEAR;
      const expected = new RRuleTemporal({ rruleString: lines.join('\n') })
        .between(new Date(range.from), new Date(range.to))
        .map(({ epochMilliseconds }) => new Date(epochMilliseconds).toISOString());
      expect(startsIn(file, range)).toEqual(expected);
    });
    fc.assert(isAsInLibrary, { seed: 1, numRuns: 400 });
  });

  it('keeps deleted, cancelled, moved and added dates', () => {
    const changed = (day, from, ...lines) =>
      eventOn(day, 'Call', `RECURRENCE-ID;TZID=Europe/Berlin:2027${from}T100000`, ...lines);
    const file = read(
      changed('0316', '0315', 'SEQUENCE:1'),
      changed('0317', '0315', 'SEQUENCE:2', 'LOCATION:Roof'),
      changed('0322', '0322', 'STATUS:CANCELLED'),
      eventOn(
        '0301',
        'Call',
        'RRULE:FREQ=WEEKLY;COUNT=5',
        'EXDATE:20270308T090000Z,20270402T090000Z',
        'RDATE:20270301T090000Z,20270401T090000Z,20270402T090000Z',
      ),
    );
    const [series, moved] = itemsIn(file);
    expect(file.events).toHaveLength(1);
    expect(daysIn(file)).toEqual(['03-01', '03-17', '03-29', '04-01']);
    expect(moved).toMatchObject({
      seriesId: series.id,
      seriesDate: '2027-03-15',
      location: 'Roof',
    });
  });

  it('keeps a birthday whose year is not known', () => {
    expect(daysIn(read(['DTSTART;VALUE=DATE:16040612', 'RRULE:FREQ=YEARLY']))).toEqual(['06-12']);
  });
});

describe('text', () => {
  it('cuts a long title, keeps it whole, and turns HTML into text', () => {
    const title = '🎉'.repeat(101);
    const html = 'DESCRIPTION:<b>R&amp;D</b><br><a href="https://a.test/b">Notes</a>';
    expect(itemOf(eventOn('0301', title, html, 'LOCATION:Main St 1\\, Linz'))).toMatchObject({
      title: `${'🎉'.repeat(99)}…`,
      description: `${title}\n\nR&D\nNotes (https://a.test/b)`,
      location: 'Main St 1, Linz',
    });
    const plain = 'Ask <ann@acme.test> if a < b';
    expect(itemOf(eventOn('0301', 'Call', `DESCRIPTION:${plain}`)).description).toBe(plain);
  });

  const clean = icsOf(eventOn('0301', 'Grüße', 'RRULE:FREQ=WEEKLY;BYDAY=MO')).toString('latin1');
  it.each([
    ['a byte-order mark', `\xef\xbb\xbf${clean}`],
    ['Unix line ends', clean.replaceAll('\r\n', '\n')],
    ['old Mac line ends', clean.replaceAll('\r\n', '\r')],
    ['empty lines and stray spaces', `\r\n${clean.replaceAll('\r\n', ' \r\n\r\n')}`],
    [
      'small letters',
      clean.replace(/^(BEGIN.*|END.*|RRULE.*|\w+)/gm, (name) => name.toLowerCase()),
    ],
    ['a line folded within a character', clean.replaceAll('\xc3', '\xc3\r\n ')],
  ])('reads a file with %s as the clean one', (_, text) => {
    const [{ key, items }] = readCalendar(Buffer.from(clean, 'latin1'), IMPORTER).events;
    expect(readCalendar(Buffer.from(text, 'latin1'), IMPORTER).events).toMatchObject([
      { key, items: [{ ...items[0], id: expect.any(String), title: 'Grüße' }] },
    ]);
  });
});

describe('bad input', () => {
  it.each([
    [[], /no start/],
    [['DTSTART:20270230T090000Z'], /20270230T090000Z.*not a real date/],
    [['DTSTART:20270302T090000Z', 'DTEND:20270301T090000Z'], /ends before/],
    [['DTSTART:18000301T090000Z'], /1900 to 2999/],
    [['DTSTART;TZID=Mars Time:20270301T090000'], /“Mars Time”/],
    [['DTSTART:20270301T090000Z', 'DURATION:long'], /not a length/],
    [['DTSTART:20270301T090000Z', 'RRULE:FREQ=OFTEN'], /can’t be read/],
    [['DTSTART:20270301T090000Z', 'RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30'], /no date/],
    [['DTSTART:20270301T090000Z', 'RRULE:FREQ=DAILY;UNTIL=20270101'], /None of its dates/],
    [['DTSTART:20270301T090000Z', 'RRULE:FREQ=DAILY;COUNT=-1'], /None of its dates/],
    [['DTSTART:20270301T090000Z', 'STATUS:CANCELLED'], /cancelled/],
  ])('leaves out an event with %s, by its line', (lines, message) => {
    const { events, leftOut } = read(eventOn('0301', 'Good'), ['SUMMARY:Bad', ...lines]);
    expect(events).toHaveLength(1);
    expect(leftOut).toEqual([
      { where: 'Line 9 (Bad)', message: expect.stringMatching(message), leftOut: true },
    ]);
  });

  it('keeps different events apart that share an id or have none, and takes twins once', () => {
    const [one, other] = [['DTSTART:20270301T090000Z'], ['DTSTART:20270302T090000Z']];
    const { events } = read(one, other, other, ['UID:a', ...one], ['UID:a', ...other]);
    expect(new Set(events.map(({ key }) => key)).size).toBe(4);
    expect(events).toHaveLength(4);
  });

  it.each([
    [/not a calendar/, Buffer.from('Title,Start')],
    [/Unpack it/, Buffer.from('PK\x03\x04')],
    [/not UTF-8/, Buffer.from(icsOf(eventOn('0301', 'Grüße')).toString(), 'latin1')],
    [/cut off/, icsOf(eventOn('0301', 'Call')).subarray(0, 80)],
    [/at most 20,000 events/, icsOf(...Array(20_001).fill([]))],
    [/^Line 3 \(Tick\) repeats too often/, icsOf(eventOn('0301', 'Tick', 'RRULE:FREQ=SECONDLY'))],
  ])('refuses a whole file with %s', (message, bytes) => {
    expect(() => readCalendar(bytes, IMPORTER)).toThrow(message);
  });
});

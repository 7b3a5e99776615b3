const NodeFormat = Intl.DateTimeFormat;
const KNOWN = new Set(require('@vvo/tzdb/raw-time-zones.json').map(({ name }) => name));
const OLD_NAMES = ['US/Eastern', 'Canada/Pacific', 'Canada/Mountain', 'Cuba'];
const ZONES = [...Intl.supportedValuesOf('timeZone'), ...OLD_NAMES, 'Etc/GMT+5', 'UTC'].filter(
  (zone) => !KNOWN.has(zone),
);

// As in Hermes's `PlatformIntlApple.mm`: only the names on a list, and no newer parts of Intl.
globalThis.Intl = {
  Collator: Intl.Collator,
  NumberFormat: Intl.NumberFormat,
  getCanonicalLocales: Intl.getCanonicalLocales,
  DateTimeFormat: function (locales, options) {
    if (options?.timeZone && !KNOWN.has(options.timeZone)) {
      throw new RangeError('Incorrect timeZone information provided');
    }
    return new NodeFormat(locales, options);
  },
};
require('.');
const { isTimeZone, wallClockAt } = require('@office/core/common');

it.each(['2027-01-15T12:00:00.000Z', '2027-07-15T12:00:00.000Z'])(
  'tells the time at %s by the system’s rules, in every zone whose name it refuses',
  (instant) => {
    const wrong = ZONES.filter((timeZone) => {
      const { date, time } = wallClockAt(instant, timeZone);
      const style = { timeZone, dateStyle: 'short', timeStyle: 'short' };
      return (
        `${date} ${time.slice(0, 5)}` !== new NodeFormat('sv', style).format(new Date(instant))
      );
    });
    expect(wrong).toEqual([]);
  },
);

it('still refuses a name that is no zone', () => {
  expect([isTimeZone('Asia/Saigon'), isTimeZone('Mars/Olympus')]).toEqual([true, false]);
});

it('leaves dates in the device’s locale to the system', () => {
  const format = new Intl.DateTimeFormat('de-DE', {
    day: 'numeric',
    month: 'long',
    timeZone: 'Asia/Saigon',
  });
  expect(format.format(new Date('2027-03-04T20:00Z'))).toBe('5. März');
});

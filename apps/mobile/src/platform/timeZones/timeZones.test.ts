const NodeFormat = Intl.DateTimeFormat;
const ZONES = [...Intl.supportedValuesOf('timeZone'), 'Asia/Kolkata', 'Europe/Kyiv', 'US/Eastern'];

// Hermes at its worst: it refuses every zone, and has none of the newer parts of Intl.
globalThis.Intl = {
  Collator: Intl.Collator,
  NumberFormat: Intl.NumberFormat,
  getCanonicalLocales: Intl.getCanonicalLocales,
  DateTimeFormat: function (locales, options) {
    if (options?.timeZone) throw new RangeError('Incorrect timeZone information provided');
    return new NodeFormat(locales, options);
  },
};
require('.');
const { isTimeZone, wallClockAt } = require('@office/core/common');

it.each(['2025-01-15T12:00:00.000Z', '2025-07-15T12:00:00.000Z'])(
  'tells the time at %s in every zone that the system refuses',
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
  const format = new Intl.DateTimeFormat('de-DE', { day: 'numeric', month: 'long' });
  expect(format.format(new Date(2027, 2, 5))).toBe('5. März');
});

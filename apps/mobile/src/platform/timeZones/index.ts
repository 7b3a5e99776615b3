/* eslint-disable @typescript-eslint/no-require-imports -- the zone data is slow to load, and seldom needed */

// Hermes formats dates with the system's zone rules, but on iOS it refuses names that a colleague's
// device may use, such as Asia/Saigon. So it is offered the zone's other names. FormatJS, whose
// rules stop at its release, is left with fixed offsets and with zones newer than the system.
const SystemFormat = Intl.DateTimeFormat;
let BundledFormat: typeof SystemFormat | undefined;

function loadBundledFormat(): typeof SystemFormat {
  const { DateTimeFormat } = require('@formatjs/intl-datetimeformat') as typeof Intl;
  const installed = Intl.DateTimeFormat;
  // Its data files add themselves to whatever the global is.
  Intl.DateTimeFormat = DateTimeFormat;
  require('@formatjs/intl-datetimeformat/locale-data/en.js');
  require('@formatjs/intl-datetimeformat/add-all-tz.js');
  Intl.DateTimeFormat = installed;
  return DateTimeFormat;
}

function* namesOf(zone: string | undefined): Generator<string | undefined> {
  yield zone;
  const zones = require('@vvo/tzdb/raw-time-zones.json') as { name: string; group: string[] }[];
  const same = zones.find(({ group }) => group.some((name) => name === zone));
  if (same) yield* [same.name, ...same.group];
}

Intl.DateTimeFormat = new Proxy(SystemFormat, {
  construct(_system, [locales, options]: Parameters<typeof SystemFormat>) {
    for (const timeZone of namesOf(options?.timeZone)) {
      try {
        return new SystemFormat(locales, { ...options, timeZone });
      } catch {
        continue;
      }
    }
    BundledFormat ??= loadBundledFormat();
    // The other matcher needs Intl.Locale, which Hermes lacks.
    return new BundledFormat('en', { ...options, localeMatcher: 'lookup' });
  },
});

export {};

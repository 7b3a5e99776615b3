/* eslint-disable @typescript-eslint/no-require-imports -- the zone data is slow to load, and seldom needed */

// Hermes formats dates in the device's locale, but on iOS it refuses zone names that a colleague's
// device may use, such as Asia/Saigon. FormatJS, in English only, stands in for just those.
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

Intl.DateTimeFormat = new Proxy(SystemFormat, {
  construct(_system, [locales, options]: Parameters<typeof SystemFormat>) {
    try {
      return new SystemFormat(locales, options);
    } catch {
      BundledFormat ??= loadBundledFormat();
      // The other matcher needs Intl.Locale, which Hermes lacks.
      return new BundledFormat('en', { ...options, localeMatcher: 'lookup' });
    }
  },
});

export {};

import { createRequire } from 'node:module';

import { preferZoneRules } from '@office/core/common';
import type moment from 'moment-timezone';

let bundled: typeof moment.tz | undefined;

// Node's rules are as old as its last release, and countries have changed their clocks since.
// The bundled ones are large, so they are loaded when the first time is worked out.
preferZoneRules((timeZone, epoch) => {
  bundled ??= (createRequire(import.meta.url)('moment-timezone') as typeof moment).tz;
  const zone = bundled.dataVersion > (process.versions.tz ?? '') ? bundled.zone(timeZone) : null;
  return zone ? -zone.utcOffset(epoch) : undefined;
});

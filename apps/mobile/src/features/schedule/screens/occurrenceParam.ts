import { PlainDate } from '@office/core/common';
import { occurrenceOn, type Occurrence, type Series } from '@office/core/schedule';

/** The occurrence that a URL names, unless the URL is wrong or out of date. */
export function namedOccurrence(series: Series, param: string | undefined): Occurrence | undefined {
  const date = PlainDate.safeParse(param).data;
  return date ? occurrenceOn(series, date) : undefined;
}

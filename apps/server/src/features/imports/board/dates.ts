import { plainForm, PlainDate } from '@office/core/common';
import type { DateOrder } from '@office/core/imports';

const YEAR_FIRST = /^(\d{4})\s*[-/.年]\s*(\d\d?)\s*[-/.月]\s*(\d\d?)(?!\d)/;
const YEAR_LAST = /^(\d\d?)([-/.]) ?(\d\d?)\2 ?(\d{4}|\d\d)(?!\d)/;
const DAY_AND_NAME = /^(\d\d?)[-/. ]+(\p{L}{3,})[-/., ]+(\d{4}|\d\d)(?![\d:])/u;
const NAME_AND_DAY = /^(\p{L}{3,})\.? (\d\d?),? (\d{4})(?!\d)/u;
/** In English and in German. */
const MONTHS = 'jan|jän feb mar|mär|mrz apr may|mai jun jul aug sep oct|okt nov dec|dez'.split(' ');

function dateOf(year = '', month = '', day = ''): PlainDate | undefined {
  const date = `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return PlainDate.safeParse(date).data;
}

function monthNamed(name = ''): string {
  const start = name.slice(0, 3).toLowerCase();
  return String(MONTHS.findIndex((names) => names.split('|').includes(start)) + 1);
}

function plainlyWritten(typed: string): PlainDate | undefined {
  const [, year, month, day] = YEAR_FIRST.exec(typed) ?? [];
  if (year) return dateOf(year, month, day);
  const [, ...named] = DAY_AND_NAME.exec(typed.replace(NAME_AND_DAY, '$2 $1 $3')) ?? [];
  return dateOf(named[2], monthNamed(named[1]), named[0]);
}

/** The date in a cell under each order of day and month. They differ just when it is ambiguous. */
export function readingsOf(cell: string): Record<DateOrder, PlainDate | undefined> {
  const typed = plainForm(cell);
  const [, first, separator, second, year] = YEAR_LAST.exec(typed) ?? [];
  const dayFirst = year ? dateOf(year, second, first) : plainlyWritten(typed);
  // Wherever dates are written with dots, the day comes first.
  const monthFirst = year && separator !== '.' ? dateOf(year, first, second) : undefined;
  return { dayFirst: dayFirst ?? monthFirst, monthFirst: monthFirst ?? dayFirst };
}

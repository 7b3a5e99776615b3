import { shiftDate, type PlainDate } from '@office/core/common';
import { monthAround, shiftMonths, weekAround, type DateSpan } from '@office/core/schedule';

import { firstDayOfWeek, formatDate, formatDay, formatter } from '@/i18n/dates';

import type { CalendarView } from './hooks/calendarState';

interface Period {
  around: (date: PlainDate) => DateSpan;
  step: (date: PlainDate, pages: number) => PlainDate;
  name: (date: PlainDate) => string;
}

const formatWithoutYear = formatter({ day: 'numeric', month: 'short' });

export const PERIODS: Record<CalendarView, Period> = {
  month: {
    around: (date) => monthAround(date, firstDayOfWeek),
    step: shiftMonths,
    name: formatter({ month: 'long', year: 'numeric' }),
  },
  week: {
    around: (date) => weekAround(date, firstDayOfWeek),
    step: (date, weeks) => shiftDate(date, 7 * weeks),
    name(date) {
      const { firstDate, lastDate } = weekAround(date, firstDayOfWeek);
      return `${formatWithoutYear(firstDate)} – ${formatDate(lastDate)}`;
    },
  },
  day: {
    around: (date) => ({ firstDate: date, lastDate: date }),
    step: shiftDate,
    name: formatDay,
  },
};

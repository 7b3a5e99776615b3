import { shiftMonths } from '@office/core/schedule';
import { memo, useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Page } from '@/components';
import { useSpareTime } from '@/hooks/useSpareTime';
import { useIsWideWindow } from '@/theme';

import { usePeriod, type Period } from '../hooks/calendarEvents';
import type { CalendarView } from '../hooks/calendarState';
import { MonthView, type CalendarViewProps } from './MonthView';
import { TimeGridSlot } from './TimeGridSlot';

interface CalendarProps extends Omit<CalendarViewProps, keyof Period> {
  view: CalendarView;
}

const PeriodView = memo(function PeriodView({ view, ...props }: CalendarProps): ReactElement {
  const View = view === 'month' ? MonthView : TimeGridSlot.View;
  return <View {...props} {...usePeriod(view, props.chosen, props.now)} />;
});

const stay = (): void => undefined;

/** A phone draws the months on either side in spare time, so that paging only has to show one. */
export function Calendar(props: CalendarProps): ReactNode {
  const { view, chosen, now } = props;
  const hasTime = useSpareTime(1) > 0;
  const drawsAhead = !useIsWideWindow() && view === 'month';
  // The hidden months follow after the paint.
  const middle = useDeferredValue(drawsAhead && hasTime && chosen);
  if (!drawsAhead) return <PeriodView {...props} />;

  const around = middle ? [-1, 0, 1].map((step) => shiftMonths(middle, step)) : [];
  const months = new Map([...around, chosen].map((date) => [date.slice(0, 7), date]));
  return [...months].map(([month, date]) => (
    <Page key={month} shown={date === chosen} style={StyleSheet.absoluteFill}>
      <PeriodView
        {...(date === chosen ? props : { view, chosen: date, now, onPage: stay })}
        isAhead={middle !== false && !middle.startsWith(month)}
      />
    </Page>
  ));
}

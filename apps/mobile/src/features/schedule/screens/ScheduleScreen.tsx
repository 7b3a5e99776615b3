import { PlainDate } from '@office/core/common';
import { isEndless, repeatHorizon } from '@office/core/schedule';
import { useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, FloatingAdd, IconButton, NotLoaded } from '@/components';
import { TabScreen } from '@/components/screen';
import { ReminderBanner } from '@/features/reminders';
import { useNow } from '@/hooks/useNow';
import { formatDate, localDateOf } from '@/i18n/dates';
import type { TabRoutes } from '@/navigation/routes';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { Calendar } from '../components/Calendar';
import { CalendarBar } from '../components/CalendarBar';
import { CalendarLayout } from '../components/CalendarLayout';
import { KindFilter } from '../components/KindFilter';
import type { OnPage } from '../components/swiping';
import { useMonthLoading } from '../hooks/calendarEvents';
import { CALENDAR_VIEWS, showView, useCalendarChoices, useShowDate } from '../hooks/calendarState';
import { PERIODS } from '../periods';

/** `lead` stands above the calendar. */
export function ScheduleScreen({ lead }: { lead?: ReactNode }): ReactElement {
  const { t } = useTranslation('schedule');
  const navigation = useAppNavigation();
  const { params } = useRoute<RouteProp<TabRoutes, 'Schedule'>>();
  const showDate = useShowDate();
  const now = useNow();
  const view = useCalendarChoices((choices) => choices.view);
  const date = PlainDate.safeParse(params?.date).data ?? localDateOf(now);
  const query = useMonthLoading(date, now);

  const { lastDate } = PERIODS[view].around(date);
  const page: OnPage = (pages) => showDate(PERIODS[view].step(date, pages));
  const horizon = repeatHorizon(now);
  const hidesRepeats = lastDate >= horizon && query.data?.some(isEndless);

  return (
    <TabScreen
      fullWidth
      title={t('title')}
      actions={
        <>
          <IconButton
            icon="people-outline"
            color="text"
            label={t('team.title')}
            onPress={() => navigation.navigate('TeamSchedule', { date })}
          />
          <IconButton
            icon="list"
            color="text"
            label={t('search.title')}
            onPress={() => navigation.navigate('ScheduleSearch')}
          />
          <KindFilter />
        </>
      }
    >
      <CalendarLayout
        top={
          <>
            {lead}
            <ReminderBanner />
            <CalendarBar
              views={CALENDAR_VIEWS}
              view={view}
              date={date}
              onView={showView}
              onPage={page}
            />
            {hidesRepeats && (
              <Banner tone="info" message={t('pastHorizon', { date: formatDate(horizon) })} />
            )}
          </>
        }
      >
        <Calendar
          view={view}
          chosen={date}
          now={now}
          notLoaded={query.data ? undefined : <NotLoaded query={query} />}
          onPage={page}
        />
      </CalendarLayout>
      <FloatingAdd
        label={t('newItem')}
        onPress={() => navigation.navigate('NewScheduleItem', { date })}
      />
    </TabScreen>
  );
}

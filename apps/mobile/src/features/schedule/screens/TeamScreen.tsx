import { PAGE_LIMIT, PlainDate, toggled } from '@office/core/common';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, Row } from '@/components';
import { StackScreen } from '@/components/screen';
import {
  ColleagueSheet,
  DepartmentSheet,
  useDepartments,
  useMembership,
} from '@/features/organization';
import { useNow } from '@/hooks/useNow';
import { localDateOf } from '@/i18n/dates';
import type { Routes, ScreenProps } from '@/navigation/routes';

import { CalendarBar } from '../components/CalendarBar';
import { CalendarLayout } from '../components/CalendarLayout';
import { PeopleTimeline, RoomTimeline } from '../components/TeamTimelines';
import { chooseForTeam, useCalendarChoices } from '../hooks/calendarState';
import { PERIODS } from '../periods';

const TEAM_VIEWS = ['day', 'week'] as const;

/** Who is busy, away or off work: in a department, among chosen people, or of the rooms. */
export function TeamScreen({ route: { params } }: ScreenProps<'TeamSchedule'>): ReactElement {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation<NavigationProp<Routes, 'TeamSchedule'>>();
  const { member: me } = useMembership();
  const now = useNow();
  const {
    view,
    rows,
    memberIds,
    departmentId = me.departmentId,
  } = useCalendarChoices(({ team }) => team);
  const [sheet, setSheet] = useState<typeof rows>();
  const { data: departments } = useDepartments();
  const department = departments?.find(({ id }) => id === departmentId);
  // The department that the device remembers may have been deleted since.
  const shownDepartmentId = departments ? department?.id : (departmentId ?? undefined);
  const date = PlainDate.safeParse(params?.date).data ?? localDateOf(now);

  const period = {
    period: PERIODS[view].around(date),
    onOpenDay(day: PlainDate): void {
      navigation.setParams({ date: day });
      chooseForTeam({ view: 'day' });
    },
  };

  /** A second tap, or a first one with nobody chosen yet, asks whom to show. */
  function show(wanted: typeof rows): void {
    if (wanted === rows || (wanted === 'people' && memberIds.length === 0)) setSheet(wanted);
    chooseForTeam({ rows: wanted });
  }

  function toggle(id: string): void {
    // The member's own row takes the last place on the page.
    chooseForTeam({ memberIds: toggled(memberIds, id).slice(0, PAGE_LIMIT - 1) });
  }

  return (
    <StackScreen fullWidth title={t('team.title')}>
      <CalendarLayout
        top={
          <>
            <Row wrap gap="tiny">
              <Chip
                label={department?.name ?? t('groups.everyone')}
                icon="chevron-down"
                selected={rows === 'department'}
                onPress={() => show('department')}
              />
              <Chip
                label={t('team.people', { count: memberIds.length })}
                icon="chevron-down"
                selected={rows === 'people'}
                onPress={() => show('people')}
              />
              <Chip
                label={t('rooms.title')}
                selected={rows === 'rooms'}
                onPress={() => show('rooms')}
              />
            </Row>
            <CalendarBar
              views={TEAM_VIEWS}
              view={view}
              date={date}
              onView={(chosen) => chooseForTeam({ view: chosen })}
              onPage={(pages) => navigation.setParams({ date: PERIODS[view].step(date, pages) })}
            />
          </>
        }
      >
        {rows === 'rooms' ? (
          <RoomTimeline {...period} />
        ) : (
          <PeopleTimeline
            {...period}
            team={
              rows === 'people'
                ? { id: [me.id, ...memberIds] }
                : { departmentId: shownDepartmentId }
            }
          />
        )}
      </CalendarLayout>
      {sheet === 'department' && (
        <DepartmentSheet
          title={t('team.department')}
          noneLabel={t('groups.everyone')}
          chosenIds={[shownDepartmentId ?? null]}
          onChoose={(branch) => chooseForTeam({ departmentId: branch?.id ?? null })}
          onClose={() => setSheet(undefined)}
        />
      )}
      {sheet === 'people' && (
        <ColleagueSheet
          multiple
          title={t('team.people', { count: 0 })}
          without={[me.id]}
          chosenIds={memberIds}
          onChoose={({ id }) => toggle(id)}
          onClose={() => setSheet(undefined)}
        />
      )}
    </StackScreen>
  );
}

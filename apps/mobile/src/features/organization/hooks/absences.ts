import type { PlainDate } from '@office/core/common';
import { ABSENCE_DATE_LIMIT, type Absence, type AbsenceQuery } from '@office/core/schedule';
import { useQueries, useQuery, type UseQueryOptions } from '@tanstack/react-query';

import { PEOPLE_SHOWN } from '@/api/watches';
import { nameOf } from '@/components';
import { useNow } from '@/hooks/useNow';
import { i18n } from '@/i18n';
import { formatDate, localDateOf } from '@/i18n/dates';

import { absencesService } from '../services/organization';

type MemberOnDate = Pick<Absence, 'memberId' | 'date'>;

function absencesQuery(query: AbsenceQuery): UseQueryOptions<Absence[]> {
  return {
    queryKey: ['absences', query],
    queryFn: async () => (await absencesService.list({ query })).items,
    meta: { watches: ['absence', 'scheduleItem', PEOPLE_SHOWN] },
  };
}

/** "Away until 12 Mar, ask Ben". */
export function describeAbsence({ lastDate, standIn }: Absence): string {
  const until = formatDate(lastDate);
  return standIn
    ? i18n.t('organization:away.ask', { until, name: nameOf(standIn) })
    : i18n.t('organization:away.until', { until });
}

/** Gives the note for a member who is away today. */
export function useAbsenceNotes(): (memberId: string) => string | undefined {
  const { data: absences } = useQuery(absencesQuery({ date: [localDateOf(useNow())] }));
  return (memberId) => {
    const absence = absences?.find((other) => other.memberId === memberId);
    return absence && describeAbsence(absence);
  };
}

function datesAmong(asked: MemberOnDate[]): PlainDate[] {
  return [...new Set(asked.map(({ date }) => date))].sort();
}

/** A request covers everyone on one date, or one member on many. */
function queriesFor(asked: MemberOnDate[]): AbsenceQuery[] {
  if (datesAmong(asked).length === 1) return [{ date: datesAmong(asked) }];
  const queries: AbsenceQuery[] = [];
  for (const memberId of new Set(asked.map((each) => each.memberId))) {
    const dates = datesAmong(asked.filter((each) => each.memberId === memberId));
    while (dates.length > 0) queries.push({ memberId, date: dates.splice(0, ABSENCE_DATE_LIMIT) });
  }
  return queries;
}

/** Those of some members and dates on which the member is away. */
export function useAbsencesAmong<Asked extends MemberOnDate>(asked: Asked[]): (Asked & Absence)[] {
  const results = useQueries({ queries: queriesFor(asked).map(absencesQuery) });
  const absences = results.flatMap(({ data }) => data ?? []);
  return asked.flatMap((each) => {
    const absence = absences.find(
      ({ memberId, date }) => memberId === each.memberId && date === each.date,
    );
    return absence ? [{ ...each, ...absence }] : [];
  });
}

import type { PlainDate } from '@office/core/common';
import type { Absence } from '@office/core/schedule';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { PEOPLE_SHOWN } from '@/api/watches';
import { nameOf } from '@/components';
import { useNow } from '@/hooks/useNow';
import { formatDate, localDateOf } from '@/i18n/dates';

import { absencesService } from '../services/organization';

/** Gives "Away until 12 Mar, ask Ben" for a member who is away on a date, by default today. */
export function useAbsenceNotes(on?: PlainDate | null): (memberId: string) => string | undefined {
  const { t } = useTranslation('organization');
  const today = localDateOf(useNow());
  const date = on === undefined ? today : on;
  const { data: absences } = useQuery<Absence[]>({
    queryKey: ['absences', date],
    queryFn: date ? async () => (await absencesService.list({ query: { date } })).items : skipToken,
    meta: { watches: ['absence', 'scheduleItem', PEOPLE_SHOWN] },
  });

  return (memberId) => {
    const absence = absences?.find((other) => other.memberId === memberId);
    if (!absence) return undefined;
    const until = formatDate(absence.lastDate);
    return absence.standIn
      ? t('away.ask', { until, name: nameOf(absence.standIn) })
      : t('away.until', { until });
  };
}

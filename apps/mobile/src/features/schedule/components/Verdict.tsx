import type { Person } from '@office/core/organization';
import type { Presence } from '@office/core/schedule';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, nameOf } from '@/components/common';
import { useMembership } from '@/features/organization';
import { formatDate } from '@/i18n/dates';

import type { Outlook } from '../hooks/availability';
import { listSome } from '../wording';

const NAMES_SHOWN = 8;
const DATES_SHOWN = 2;
const OBSTACLES = [
  { obstacle: 'busy', tone: 'overdue', icon: 'close-circle-outline' },
  { obstacle: 'busyLater', tone: 'toDo', icon: 'repeat' },
  { obstacle: 'offHours', tone: 'toDo', icon: 'moon-outline' },
] as const;

/** Who can't make a time, and why; or that everyone can. */
export function Verdict({ outlook }: { outlook: Outlook }): ReactElement | ReactElement[] {
  const { t } = useTranslation('schedule');
  const { member: me } = useMembership();
  const { people, clashes, lastChecked } = outlook;

  const called = (person: Person): string =>
    person.id === me.id ? t('findTime.you') : nameOf(person);
  const whoIs = (wanted: Presence): string[] =>
    people.filter(({ presence }) => presence === wanted).map(({ member }) => called(member));
  const names = {
    busy: whoIs('busy'),
    offHours: whoIs('offHours'),
    busyLater: people.flatMap(({ member }) => {
      const dates = clashes.find(({ memberId }) => memberId === member.id)?.dates.map(formatDate);
      return dates
        ? t('findTime.onDates', { name: called(member), dates: listSome(dates, DATES_SHOWN) })
        : [];
    }),
  };

  const found = OBSTACLES.filter(({ obstacle }) => names[obstacle].length > 0);
  if (found.length === 0) {
    const message = lastChecked
      ? t('findTime.freeUpTo', { date: formatDate(lastChecked.startAt) })
      : t('findTime.free');
    return <Banner tone="done" icon="checkmark-circle-outline" message={message} />;
  }
  return found.map(({ obstacle, ...look }) => (
    <Banner
      key={obstacle}
      {...look}
      message={t(`findTime.${obstacle}`, { names: listSome(names[obstacle], NAMES_SHOWN) })}
    />
  ));
}

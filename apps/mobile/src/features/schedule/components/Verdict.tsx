import type { Person } from '@office/core/organization';
import type { Presence } from '@office/core/schedule';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, nameOf } from '@/components';
import { useMembership } from '@/features/organization';
import { formatDate } from '@/i18n/dates';
import { inAList } from '@/i18n/lines';

import type { Outlook } from '../hooks/availability';

const NAMES_SHOWN = 8;
const OBSTACLES = [
  { obstacle: 'busy', tone: 'overdue', icon: 'close-circle-outline' },
  { obstacle: 'busyLater', tone: 'toDo', icon: 'repeat' },
  { obstacle: 'offHours', tone: 'toDo', icon: 'moon-outline' },
] as const;

/** Who can't make a time, and why; or that everyone can. */
export function Verdict({ outlook }: { outlook: Outlook }): ReactElement | ReactElement[] {
  const { t } = useTranslation('schedule');
  const { member: me } = useMembership();
  const { clashes, lastChecked } = outlook;
  const isMe = ({ id }: Person): boolean => id === me.id;
  const people = [...outlook.people].sort(
    (one, other) => Number(isMe(other.member)) - Number(isMe(one.member)),
  );

  const called = (person: Person): string => (isMe(person) ? t('findTime.you') : nameOf(person));
  const whoIs = (wanted: Presence): string[] =>
    people.filter(({ presence }) => presence === wanted).map(({ member }) => called(member));
  const names = {
    busy: whoIs('busy'),
    offHours: whoIs('offHours'),
    busyLater: people.flatMap(({ member }) => {
      const [date, ...others] = clashes.find(({ memberId }) => memberId === member.id)?.dates ?? [];
      if (!date) return [];
      return t('findTime.onDates', {
        name: called(member),
        date: formatDate(date),
        count: others.length + 1,
      });
    }),
  };

  function list(all: string[]): string {
    const some = inAList(all.slice(0, NAMES_SHOWN));
    const count = all.length - NAMES_SHOWN;
    return count > 0 ? t('findTime.andMore', { some, count }) : some;
  }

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
      message={t(`findTime.${obstacle}`, { names: list(names[obstacle]) })}
    />
  ));
}

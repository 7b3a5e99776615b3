import { PlainDate } from '@office/core/common';
import type { Person } from '@office/core/organization';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';
import { inAList, inOneLine } from '@/i18n/lines';

import { describeAbsence, useAbsenceNotes, useAbsencesAmong } from '../hooks/absences';

export function AbsenceBanner({ member }: { member: Person }): ReactElement | null {
  const note = useAbsenceNotes()(member.id);
  return note ? <Banner tone="info" icon="airplane-outline" message={note} /> : null;
}

interface GivenTask {
  owner: Pick<Person, 'id' | 'displayName'> | null | undefined;
  /** A form's may be half typed. */
  dueDate: string | null;
}

/** For tasks that are due while their owner is away. Show it wherever either of those is chosen. */
export function AbsenceWarning({ tasks }: { tasks: GivenTask[] }): ReactElement | null {
  const { t } = useTranslation('organization');
  const clashes = useAbsencesAmong(
    tasks.flatMap(({ owner, dueDate }) => {
      const date = PlainDate.safeParse(dueDate).data;
      return owner && date ? [{ memberId: owner.id, name: owner.displayName, date }] : [];
    }),
  );
  const [first] = clashes;
  if (!first) return null;

  const names = [...new Map(clashes.map(({ memberId, name }) => [memberId, name])).values()];
  const note = inOneLine(...new Set(clashes.map(describeAbsence)));
  const ofOneOwner =
    tasks.length === 1
      ? t('away.whenDue', { name: first.name, note })
      : t('away.whenSomeDue', { name: first.name, note, count: clashes.length });
  return (
    <Banner
      icon="airplane-outline"
      message={
        names.length === 1 ? ofOneOwner : t('away.severalWhenDue', { names: inAList(names) })
      }
    />
  );
}

import type { PlainDate } from '@office/core/common';
import type { Person } from '@office/core/organization';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, nameOf } from '@/components';

import { useAbsenceNotes } from '../hooks/absences';

export function AbsenceBanner({ member }: { member: Person }): ReactElement | null {
  const note = useAbsenceNotes()(member.id);
  return note ? <Banner tone="info" icon="airplane-outline" message={note} /> : null;
}

interface AbsenceWarningProps {
  member: Person;
  dueDate: PlainDate | null;
}

/** For work that is due while the member who has it is away. */
export function AbsenceWarning({ member, dueDate }: AbsenceWarningProps): ReactElement | null {
  const { t } = useTranslation('organization');
  const note = useAbsenceNotes(dueDate)(member.id);
  if (!note) return null;
  return (
    <Banner icon="airplane-outline" message={t('away.whenDue', { name: nameOf(member), note })} />
  );
}

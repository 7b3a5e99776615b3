import type { Link } from '@office/core/links';
import type { SubjectRef } from '@office/core/subjects';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Section } from '@/components';
import { subjects } from '@/navigation/subjects';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useOrigins } from '../hooks/links';
import { describeKind } from '../wording';

interface SubjectRowProps {
  link: Link;
  /** The comment or post to open at. */
  entryNumber?: number | null;
}

export function SubjectRow({ link, entryNumber }: SubjectRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { kind, id, title, status } = link;
  const { icon, route } = subjects[kind];
  const place = { id, entry: entryNumber?.toString() };
  return (
    <ListRow
      lead={status?.done === false ? 'square-outline' : icon}
      title={title}
      detail={describeKind(kind, status)}
      onPress={() => navigation.push(route, place)}
    />
  );
}

export function MadeFrom(subject: SubjectRef): ReactElement | null {
  const { t } = useTranslation('links');
  const { origin } = useOrigins(subject);
  if (!origin) return null;
  return (
    <Section title={t('origin')}>
      <SubjectRow link={origin} entryNumber={origin.entryNumber} />
    </Section>
  );
}

export function MadeFromThis({ links }: { links: Link[] }): ReactElement | null {
  const { t } = useTranslation('links');
  if (links.length === 0) return null;
  return (
    <Section title={t('made')}>
      {links.map((link) => (
        <SubjectRow key={link.id} link={link} />
      ))}
    </Section>
  );
}

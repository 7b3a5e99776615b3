import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NothingHere, Section } from '@/components';
import { Scroll } from '@/components/screen';
import { SubjectRow } from '@/features/links';

import { useOpenedLast } from '../hooks/openedLast';

export function OpenedLast(): ReactElement {
  const { t } = useTranslation('search');
  const links = useOpenedLast();
  return (
    <Scroll>
      {links?.length === 0 && (
        <NothingHere icon="search" title={t('start.title')} hint={t('start.hint')} />
      )}
      {links && links.length > 0 && (
        <Section title={t('openedLast')}>
          {links.map((link) => (
            <SubjectRow key={link.id} link={link} />
          ))}
        </Section>
      )}
    </Scroll>
  );
}

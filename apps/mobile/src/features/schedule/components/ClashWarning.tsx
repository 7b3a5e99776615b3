import type { Span } from '@office/core/schedule';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';

import { useClashingItems } from '../hooks/clashes';

/** Names what else the member has at the time of an item or an activity. */
export function ClashWarning({ event }: { event: Span & { id: string } }): ReactElement | null {
  const { t } = useTranslation('schedule');
  const [first, ...others] = useClashingItems(event);
  if (!first) return null;
  return (
    <Banner
      icon="warning-outline"
      message={t('clash', { title: first.title, count: others.length })}
    />
  );
}

import type { Activity } from '@office/core/activities';
import { rangeOf } from '@office/core/schedule';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common';
import { useClashes } from '@/features/schedule';

export function ClashWarning({ activity }: { activity: Activity }): ReactElement | null {
  const { t } = useTranslation('activities');
  const [first, ...others] = useClashes(rangeOf(activity)).filter(
    ({ sourceActivityId }) => sourceActivityId !== activity.id,
  );
  if (!first) return null;
  return (
    <Banner
      icon="warning-outline"
      message={t('clash', { title: first.title, count: others.length })}
    />
  );
}

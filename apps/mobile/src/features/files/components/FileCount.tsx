import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Fact } from '@/components';

/** The paper clip on a card. */
export function FileCount({ count }: { count: number }): ReactElement | null {
  const { t } = useTranslation('files');
  if (count === 0) return null;
  return (
    <View role="img" aria-label={t('count', { count })}>
      <Fact icon="attach" text={String(count)} />
    </View>
  );
}

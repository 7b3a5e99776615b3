import type { ImportReport } from '@office/core/imports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components';
import { translateMessage } from '@/i18n';

import { ShortList } from './ShortList';

export function Problems({ problems }: Pick<ImportReport, 'problems'>): ReactElement[] {
  const { t } = useTranslation('imports');
  return (['leftOut', 'adjusted'] as const).map((group) => (
    <ShortList
      key={group}
      title={t(group)}
      items={problems.filter(({ leftOut }) => leftOut === (group === 'leftOut'))}
      renderItem={({ where, message }, index) => (
        <View key={index}>
          <Text variant="bodyStrong">{translateMessage(where)}</Text>
          <Text>{translateMessage(message)}</Text>
        </View>
      )}
    />
  ));
}

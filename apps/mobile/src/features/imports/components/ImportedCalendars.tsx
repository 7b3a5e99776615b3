import type { CalendarImport } from '@office/core/imports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { itemsOf } from '@/api/paging';
import { Button, confirmed, ListRow, Section, showSuccess } from '@/components';
import { formatDayAndTime } from '@/i18n/dates';
import { inOneLine } from '@/i18n/lines';

import { useImportedCalendars, useTakeBack } from '../hooks/calendar';

export function ImportedCalendars(): ReactElement | null {
  const { t } = useTranslation('imports', { keyPrefix: 'calendar' });
  const query = useImportedCalendars();
  const takeBack = useTakeBack();
  const imports = itemsOf(query.data);
  if (imports.length === 0) return null;

  async function askToTakeBack({ id, name }: CalendarImport): Promise<void> {
    const isSure = await confirmed({
      title: t('takeBack.question', { name }),
      message: t('takeBack.consequence'),
      action: t('takeBack.action'),
      destructive: true,
    });
    if (!isSure) return;
    takeBack.mutate(id, {
      onSuccess: ({ kept }) =>
        showSuccess(kept > 0 ? t('takeBack.kept', { count: kept }) : t('takeBack.done')),
    });
  }

  return (
    <Section title={t('imported')}>
      {imports.map((calendar) => (
        <ListRow
          key={calendar.id}
          title={calendar.name}
          detail={inOneLine(
            t('events', { count: calendar.eventCount }),
            formatDayAndTime(calendar.createdAt),
          )}
        >
          <View>
            <Button
              writes
              compact
              kind="quiet"
              label={t('takeBack.action')}
              busy={takeBack.isPending && takeBack.variables === calendar.id}
              onPress={() => void askToTakeBack(calendar)}
            />
          </View>
        </ListRow>
      ))}
      {query.hasNextPage && (
        <Button kind="quiet" label={t('older')} onPress={() => void query.fetchNextPage()} />
      )}
    </Section>
  );
}

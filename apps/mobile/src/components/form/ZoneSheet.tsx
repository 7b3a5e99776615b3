import { isTimeZone } from '@office/core/common';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Choice, ListCell, NothingHere, SearchBox, Sheet } from '@/components';
import { useSearch } from '@/hooks/useSearch';
import { deviceZone, formatZone } from '@/i18n/dates';
import { layout, space } from '@/theme';

import { findZones, placesIn } from './zones';

interface ZoneSheetProps {
  title: string;
  value: string;
  onChoose: (zone: string) => void;
  onClose: () => void;
}

export default function ZoneSheet({
  title,
  value,
  onChoose,
  onClose,
}: ZoneSheetProps): ReactElement {
  const { t } = useTranslation();
  const search = useSearch();

  return (
    <Sheet tall title={title} onClose={onClose}>
      <FlashList
        data={findZones(search.typed, [value, deviceZone, 'UTC'])}
        keyExtractor={(zone) => zone}
        CellRendererComponent={ListCell}
        renderItem={({ item: zone }) => (
          <Choice
            role="radio"
            label={formatZone(zone)}
            detail={zone === deviceZone ? t('zones.device') : placesIn(zone)}
            checked={zone === value}
            // The list may be newer than the device's own.
            disabled={!isTimeZone(zone)}
            onChange={() => {
              onClose();
              onChoose(zone);
            }}
          />
        )}
        ListHeaderComponent={
          <SearchBox label={t('zones.search')} search={search} autoFocus="whenWide" />
        }
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={
          <NothingHere icon="globe-outline" title={t('zones.none')} hint={t('zones.noneHint')} />
        }
        contentContainerStyle={layout.gutter}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: space.tiny } });

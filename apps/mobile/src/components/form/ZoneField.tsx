import { isTimeZone, matchesSearch } from '@office/core/common';
import { FlashList } from '@shopify/flash-list';
import zoneNames from '@vvo/tzdb/time-zones-names.json';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Choice, ListCell, NothingHere, SearchBox, Sheet } from '@/components';
import { useSearch } from '@/hooks/useSearch';
import { deviceZone, formatZone } from '@/i18n/dates';
import { layout, space } from '@/theme';

import { Field, type BoundFieldProps } from './Field';
import { PickerBox } from './PickerBox';
import { useBoundField } from './useBoundField';

interface ZoneSheetProps {
  title: string;
  value: string;
  onChoose: (zone: string) => void;
  onClose: () => void;
}

function ZoneSheet({ title, value, onChoose, onClose }: ZoneSheetProps): ReactElement {
  const { t } = useTranslation();
  const search = useSearch();
  const zones = [...new Set([value, deviceZone, 'UTC', ...zoneNames])];

  return (
    <Sheet tall title={title} onClose={onClose}>
      <FlashList
        data={zones.filter((zone) => matchesSearch(zone, search.typed))}
        keyExtractor={(zone) => zone}
        CellRendererComponent={ListCell}
        renderItem={({ item: zone }) => (
          <Choice
            role="radio"
            label={formatZone(zone)}
            detail={zone === deviceZone ? t('zones.device') : undefined}
            checked={zone === value}
            // The list may be newer than the device's own.
            disabled={!isTimeZone(zone)}
            onChange={() => {
              onClose();
              onChoose(zone);
            }}
          />
        )}
        ListHeaderComponent={<SearchBox label={t('zones.search')} search={search} />}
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

/** The form holds an IANA zone name. */
export function ZoneField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
}: BoundFieldProps<Values>): ReactElement {
  const [open, setOpen] = useState(false);
  const { field, fieldState } = useBoundField({ form, name, label }, formatZone);
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <PickerBox
        label={label}
        value={formatZone(field.value)}
        invalid={fieldState.invalid}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ZoneSheet
          title={label}
          value={field.value}
          onChoose={field.onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: space.tiny } });

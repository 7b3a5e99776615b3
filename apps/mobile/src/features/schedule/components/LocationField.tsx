import { matchesSearch } from '@office/core/common';
import { LOCATION_LIMIT } from '@office/core/schedule';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, Row } from '@/components/common';
import { TextField, type CheckedForm } from '@/components/form';

import { useLocations } from '../hooks/items';
import { enter, type ItemValues } from '../itemValues';

const SUGGESTIONS = 3;

export function LocationField({ form }: { form: CheckedForm<ItemValues> }): ReactElement {
  const { t } = useTranslation('schedule');
  const typed = useWatch({ control: form.control, name: 'location' }) ?? '';
  const { data: places = [] } = useLocations();
  const matches = places.includes(typed)
    ? []
    : places.filter((place) => matchesSearch(place, typed));

  return (
    <View>
      <TextField form={form} name="location" label={t('fields.location')} limit={LOCATION_LIMIT} />
      <Row wrap gap="tiny">
        {matches.slice(0, SUGGESTIONS).map((location) => (
          <Chip
            key={location}
            label={location}
            aria-label={t('fields.useLocation', { location })}
            onPress={() => enter(form, { location })}
          />
        ))}
      </Row>
    </View>
  );
}

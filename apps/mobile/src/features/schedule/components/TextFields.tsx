import { DESCRIPTION_LIMIT, matchesSearch, TITLE_LIMIT } from '@office/core/common';
import { LOCATION_LIMIT } from '@office/core/schedule';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, Row } from '@/components';
import { TextField, type BoundFieldProps } from '@/components/form';

import { useLocations } from '../hooks/items';

const SUGGESTIONS = 3;
const CHIP_LENGTH = 36;

function shortened(location: string): string {
  const letters = Array.from(location.replace(/https?:\/\//i, ''));
  return letters.length > CHIP_LENGTH
    ? `${letters.slice(0, CHIP_LENGTH).join('')}…`
    : letters.join('');
}

type Unlabelled<Values extends FieldValues> = Omit<BoundFieldProps<Values>, 'label'>;

export function TitleField<Values extends FieldValues>(bound: Unlabelled<Values>): ReactElement {
  const { t } = useTranslation('schedule');
  const isBlank = !bound.form.getValues(bound.name);
  return <TextField {...bound} label={t('fields.title')} limit={TITLE_LIMIT} autoFocus={isBlank} />;
}

export function DescriptionField<Values extends FieldValues>(
  bound: Unlabelled<Values>,
): ReactElement {
  const { t } = useTranslation('schedule');
  return (
    <TextField {...bound} label={t('fields.description')} limit={DESCRIPTION_LIMIT} multiline />
  );
}

/** Suggests the places in the member's own schedule. */
export function LocationField<Values extends FieldValues>(
  bound: BoundFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation('schedule');
  const { field } = useController({ control: bound.form.control, name: bound.name });
  const { data: places = [] } = useLocations();
  const matches = places.includes(field.value)
    ? []
    : places.filter((place) => matchesSearch(place, field.value));

  return (
    <View>
      <TextField {...bound} limit={LOCATION_LIMIT} />
      <Row wrap gap="tiny">
        {matches.slice(0, SUGGESTIONS).map((location) => (
          <Chip
            key={location}
            label={shortened(location)}
            aria-label={t('fields.useLocation', { location: shortened(location) })}
            onPress={() => field.onChange(location)}
          />
        ))}
      </Row>
    </View>
  );
}

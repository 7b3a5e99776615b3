import type { ReactElement } from 'react';

import { LoadedScreen } from '@/components/screen';
import { useNow } from '@/hooks/useNow';
import { localDateOf } from '@/i18n/dates';
import type { ScreenProps } from '@/navigation/routes';

import { blankItem, ItemForm, valuesOfItem } from '../components/ItemForm';
import { useItem } from '../hooks/items';

export function NewItemScreen({ route }: ScreenProps<'NewScheduleItem'>): ReactElement {
  const today = localDateOf(useNow());
  return <ItemForm initial={blankItem(route.params?.date ?? today)} />;
}

export function EditItemScreen({ route }: ScreenProps<'EditScheduleItem'>): ReactElement {
  return (
    <LoadedScreen query={useItem(route.params.id)}>
      {(item) => <ItemForm initial={valuesOfItem(item)} stored={item} />}
    </LoadedScreen>
  );
}

import type { Person } from '@office/core/organization';
import {
  NewScheduleItem,
  PARTICIPANT_LIMIT,
  type ScheduleItemDetail,
  type SeriesPart,
} from '@office/core/schedule';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen, SelectField, useEditor } from '@/components/form';
import { MembersField, useMembership } from '@/features/organization';

import { useCreateItem, useEditItem } from '../hooks/items';
import { valuesOfItem, type ItemValues } from '../itemValues';
import { reminderOptions } from '../wording';
import { FindTime } from './FindTime';
import { RepeatFields } from './RepeatFields';
import { DescriptionField, LocationField, TitleField } from './TextFields';
import { TimingFields } from './TimingFields';

interface ItemFormProps {
  title: string;
  initial: ItemValues;
  /** The item being edited, or the part of a series as it would stand alone. */
  stored?: ScheduleItemDetail;
  part?: SeriesPart;
  /** The participants that it starts with. */
  known?: Person[];
  onDone: (item: ScheduleItemDetail) => void;
}

export function ItemForm({
  title,
  initial,
  stored,
  part,
  known = stored?.participants.map(({ member }) => member),
  onDone,
}: ItemFormProps): ReactElement {
  const { t } = useTranslation('schedule');
  const { member } = useMembership();
  const [partId] = useState(() => randomUUID());
  const editItem = useEditItem();
  const form = useEditor({
    schema: NewScheduleItem,
    initial,
    stored,
    valuesOf: valuesOfItem,
    create: useCreateItem().mutateAsync,
    edit: (changes) => editItem.mutateAsync({ ...changes, ...(part && { ...part, partId }) }),
    onDone,
  });
  const allDay = useWatch({ control: form.control, name: 'allDay' });

  return (
    <FormScreen form={form} title={title}>
      <TitleField form={form} name="title" />
      <TimingFields form={form} />
      {part?.extent !== 'one' && <RepeatFields form={form} stored={stored} />}
      <LocationField form={form} name="location" label={t('fields.location')} />
      <MembersField
        form={form}
        name="participantIds"
        label={t('fields.participants')}
        hint={stored?.participantIds.length ? t('editing.asksAgain') : undefined}
        known={known}
        without={[member.id]}
        limit={PARTICIPANT_LIMIT}
      />
      <FindTime form={form} stored={stored} />
      <SelectField
        form={form}
        name="reminderMinutes"
        label={t('fields.reminder')}
        hint={allDay ? t('reminder.allDayHint') : undefined}
        options={reminderOptions()}
      />
      <DescriptionField form={form} name="description" />
    </FormScreen>
  );
}

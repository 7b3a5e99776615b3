import {
  DESCRIPTION_LIMIT,
  HOUR,
  instantAt,
  shiftInstant,
  TITLE_LIMIT,
  type PlainDate,
} from '@office/core/common';
import {
  LOCATION_LIMIT,
  NewScheduleItem,
  REMINDER_OFFSETS,
  RepeatRule,
  type ScheduleItemDetail,
} from '@office/core/schedule';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  FormScreen,
  InstantField,
  MomentField,
  SelectField,
  TextField,
  useEditor,
} from '@/components/form';
import { MembersField } from '@/features/organization';
import { deviceZone } from '@/i18n/dates';
import { useGoBack } from '@/navigation/useGoBack';

import { useCreateItem, useEditItem } from '../hooks/items';

export function valuesOfItem(item: ScheduleItemDetail): NewScheduleItem {
  return NewScheduleItem.parse(item);
}

export function blankItem(date: PlainDate): NewScheduleItem {
  const startAt = instantAt({ date, time: '09:00' }, deviceZone);
  return {
    title: '',
    startAt,
    endAt: shiftInstant(startAt, HOUR),
    timeZone: deviceZone,
    description: '',
    location: '',
    participantIds: [],
    reminderMinutes: null,
    repeatRule: 'none',
    repeatUntil: null,
  };
}

export function ItemForm({
  initial,
  stored,
}: {
  initial: NewScheduleItem;
  stored?: ScheduleItemDetail;
}): ReactElement {
  const { t } = useTranslation('schedule');
  const form = useEditor({
    schema: NewScheduleItem,
    initial,
    stored,
    valuesOf: valuesOfItem,
    create: useCreateItem().mutateAsync,
    edit: useEditItem().mutateAsync,
    onDone: useGoBack(),
  });
  const repeatRule = useWatch({ control: form.control, name: 'repeatRule' });

  return (
    <FormScreen form={form} title={t(stored ? 'editItem' : 'newItem')}>
      <TextField
        form={form}
        name="title"
        label={t('fields.title')}
        limit={TITLE_LIMIT}
        autoFocus={!stored}
      />
      <InstantField form={form} name="startAt" label={t('fields.start')} />
      <InstantField form={form} name="endAt" label={t('fields.end')} />
      <TextField form={form} name="location" label={t('fields.location')} limit={LOCATION_LIMIT} />
      <MembersField
        form={form}
        name="participantIds"
        label={t('fields.participants')}
        known={stored?.participants.map(({ member }) => member) ?? []}
      />
      <SelectField
        form={form}
        name="reminderMinutes"
        label={t('fields.reminder')}
        options={[null, ...REMINDER_OFFSETS].map((value) => ({
          value,
          label: t(value === null ? 'reminder.none' : `reminder.before${value}`),
        }))}
      />
      <SelectField
        form={form}
        name="repeatRule"
        label={t('fields.repeat')}
        options={RepeatRule.options.map((value) => ({ value, label: t(`repeat.${value}`) }))}
      />
      {repeatRule !== 'none' && (
        <MomentField
          form={form}
          name="repeatUntil"
          mode="date"
          label={t('fields.until')}
          clearable
        />
      )}
      <TextField
        form={form}
        name="description"
        label={t('fields.description')}
        limit={DESCRIPTION_LIMIT}
        multiline
      />
    </FormScreen>
  );
}

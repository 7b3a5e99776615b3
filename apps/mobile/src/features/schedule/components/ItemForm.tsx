import type { Person } from '@office/core/organization';
import { isMeeting, type ScheduleItemDetail } from '@office/core/schedule';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen, SelectField, type CheckedForm } from '@/components/form';
import { Files, usePendingFiles } from '@/features/files';

import { useEnteredSeries } from '../hooks/enteredTiming';
import { useHeadCount } from '../hooks/headCount';
import { useItemEditor, type ItemEditorOptions } from '../hooks/itemEditor';
import type { ItemValues } from '../itemValues';
import { reminderOptions } from '../wording';
import { FindTime } from './FindTime';
import { InviteeFields } from './InviteeFields';
import { RoomField } from './RoomField';
import { SeriesFields } from './SeriesFields';
import { StandInField } from './StandInField';
import { DescriptionField, LocationField, TitleField } from './TextFields';
import { TimingFields } from './TimingFields';

interface ItemRoomFieldProps {
  form: CheckedForm<ItemValues>;
  stored?: ScheduleItemDetail;
}

function ItemRoomField({ form, stored }: ItemRoomFieldProps): ReactElement {
  const series = useEnteredSeries(form, stored);
  const exceptIds = stored && [stored.id, ...stored.editedDates.map(({ itemId }) => itemId)];
  return (
    <RoomField
      form={form}
      name="roomId"
      wanted={series && { ...series, exceptIds }}
      headCount={useHeadCount(form)}
    />
  );
}

interface ItemFormProps extends ItemEditorOptions {
  title: string;
  /** The participants that it starts with. */
  known?: Person[];
}

export function ItemForm({ title, known, ...options }: ItemFormProps): ReactElement {
  const { t } = useTranslation('schedule');
  const { stored, part } = options;
  const files = usePendingFiles();
  const form = useItemEditor({
    ...options,
    onDone(item) {
      files.attachTo({ kind: 'scheduleItem', id: item.id });
      options.onDone(item);
    },
  });
  const [allDay, away, roomId] = useWatch({
    control: form.control,
    name: ['allDay', 'away', 'roomId'],
  });

  return (
    <FormScreen form={form} title={title} holdsMore={files.count > 0}>
      <TitleField form={form} name="title" />
      <TimingFields form={form} />
      {away && <StandInField form={form} />}
      {part?.extent !== 'one' && <SeriesFields form={form} stored={stored} />}
      <LocationField form={form} name="location" label={t('fields.location')} />
      {(!away || roomId !== null) && <ItemRoomField form={form} stored={stored} />}
      <InviteeFields
        form={form}
        known={known ?? stored?.participants.map(({ member }) => member)}
        hint={stored && isMeeting(stored) ? t('editing.asksAgain') : undefined}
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
      <Files kind="scheduleItem" thing={stored} pending={files} />
    </FormScreen>
  );
}

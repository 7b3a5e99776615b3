import {
  NewScheduleItem,
  type ItemFields,
  type ScheduleItemDetail,
  type SeriesPart,
} from '@office/core/schedule';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { RequestFailure } from '@/api/failure';
import { confirmed, hideFailure } from '@/components';
import { useEditor, type CheckedForm } from '@/components/form';
import { i18n } from '@/i18n';

import { seriesOf, valuesOfItem, type ItemValues } from '../itemValues';
import { scheduleService } from '../services/schedule';
import { withDatesInWords } from '../wording';
import { useCreateItem, useEditItem } from './items';

export interface ItemEditorOptions {
  initial: ItemValues;
  /** The item being edited, or the part of a series as it would stand alone. */
  stored?: ScheduleItemDetail;
  part?: SeriesPart;
  /** Tells a new item's kept draft from those of items that were begun elsewhere. */
  unsentKey?: string;
  onDone: (item: ScheduleItemDetail) => void;
}

type Extras = Pick<ItemFields, 'localTime' | 'leaveOutTaken'>;

/** When a series' room is taken on some of its dates, asks whether to save it without them. */
async function wantsDatesLeftOut(error: unknown): Promise<boolean> {
  if (!(error instanceof RequestFailure && error.fields.leaveOutTaken)) return false;
  hideFailure();
  return confirmed({
    title: i18n.t('schedule:rooms.leaveOut.title'),
    message: withDatesInWords(error.message),
    action: i18n.t('schedule:rooms.leaveOut.action'),
  });
}

export function useItemEditor({ part, ...options }: ItemEditorOptions): CheckedForm<ItemValues> {
  const [partId] = useState(() => randomUUID());
  const createItem = useCreateItem();
  const editItem = useEditItem();

  async function save(
    send: (extras: Extras) => Promise<ScheduleItemDetail>,
  ): Promise<ScheduleItemDetail> {
    // This device's zone rules may be newer or older than the server's. What was typed here counts.
    const localTime = seriesOf(form.getValues(), options.stored).wallTime.slice(0, 'HH:MM'.length);
    try {
      return await send({ localTime });
    } catch (error) {
      if (await wantsDatesLeftOut(error)) return send({ localTime, leaveOutTaken: true });
      throw error;
    }
  }

  const form: CheckedForm<ItemValues> = useEditor({
    ...options,
    schema: NewScheduleItem,
    valuesOf: valuesOfItem,
    create: (values) => save((extras) => createItem.mutateAsync({ ...values, ...extras })),
    find: (id) => scheduleService.get({ params: { id } }),
    edit: (changes) =>
      save((extras) =>
        editItem.mutateAsync({ ...changes, ...extras, ...(part && { ...part, partId }) }),
      ),
  });
  return form;
}

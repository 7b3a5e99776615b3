import type { Room, WantedTimes } from '@office/core/rooms';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, hideFailure, OptionSheet, Row } from '@/components';
import { Field, PickerBox, useBoundField, type BoundFieldProps } from '@/components/form';
import { formatDay } from '@/i18n/dates';
import { inOneLine } from '@/i18n/lines';

import { roomsFor, useRooms, useTakenRooms } from '../hooks/rooms';
import { describeSeats, withDatesInWords } from '../wording';

const OFFERED = 3;

interface RoomFieldProps<Values extends FieldValues> extends Omit<
  BoundFieldProps<Values>,
  'label'
> {
  /** Missing while the times are being typed. */
  wanted: WantedTimes | undefined;
  headCount: number;
}

/** Offers the rooms that are free and large enough. A company that lists none sees nothing of it. */
export function RoomField<Values extends FieldValues>({
  form,
  name,
  wanted,
  headCount,
}: RoomFieldProps<Values>): ReactElement | null {
  const { t } = useTranslation('schedule');
  const [open, setOpen] = useState(false);
  const label = t('rooms.field');
  const { data: all = [] } = useRooms();
  const roomWith = (id: unknown): Room | undefined => all.find((room) => room.id === id);
  const { field, fieldState } = useBoundField({ form, name, label }, (id) => roomWith(id)?.name);
  const chosen = roomWith(field.value);
  const rooms = all.filter((room) => !room.retired || room === chosen);
  const { data: taken } = useTakenRooms(rooms.length > 0 ? wanted : undefined);
  const error = fieldState.error?.message;

  // The field says it, with its dates in words. A refusal holds only for the times that were sent.
  useEffect(() => void (error && hideFailure()), [error]);
  const times = JSON.stringify(wanted);
  const forgetRefusal = useEffectEvent(() => error && form.clearErrors(name));
  useEffect(() => void forgetRefusal(), [times]);
  if (rooms.length === 0) return null;

  function obstacleOf({ id, seats }: Room): string | undefined {
    const clash = taken?.find(({ roomId }) => roomId === id);
    if (clash) {
      return t('rooms.taken', { count: clash.dateCount, date: formatDay(clash.firstDate) });
    }
    return seats !== null && seats < headCount ? t('rooms.tooSmall', { headCount }) : undefined;
  }

  function detailOf(room: Room): string {
    return inOneLine(
      obstacleOf(room) ?? (taken && t('rooms.free')),
      describeSeats(room),
      room.note,
    );
  }

  const free = taken ? roomsFor(rooms, headCount).filter((room) => !obstacleOf(room)) : [];
  const lack = taken && free.length === 0 ? t('rooms.noneFree') : undefined;

  return (
    <Field
      label={label}
      hint={chosen ? detailOf(chosen) : lack}
      error={error && withDatesInWords(error)}
    >
      {chosen ? (
        <PickerBox
          label={label}
          value={chosen.name}
          invalid={fieldState.invalid}
          onPress={() => setOpen(true)}
        />
      ) : (
        <Row wrap gap="tiny">
          {free.slice(0, OFFERED).map((room) => (
            <Chip
              key={room.id}
              label={inOneLine(room.name, describeSeats(room))}
              aria-label={t('rooms.book', { name: room.name })}
              onPress={() => field.onChange(room.id)}
            />
          ))}
          <Chip label={t('rooms.all')} icon="chevron-down" onPress={() => setOpen(true)} />
        </Row>
      )}
      {open && (
        <OptionSheet
          title={label}
          options={[
            { value: null, label: t('rooms.none') },
            ...[...new Set([...free, ...rooms])].map((room) => ({
              value: room.id,
              label: room.name,
              detail: detailOf(room),
            })),
          ]}
          value={chosen?.id ?? null}
          onChoose={field.onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}

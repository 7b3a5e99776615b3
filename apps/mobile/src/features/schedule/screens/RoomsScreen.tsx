import { NAME_LIMIT } from '@office/core/organization';
import { NewRoom, ROOM_NOTE_LIMIT, type Room } from '@office/core/rooms';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FloatingAdd, ListRow, Loaded, NothingHere, Pill, Stack } from '@/components';
import { FormDialog, SwitchField, TextField, useEditor } from '@/components/form';
import { Scroll } from '@/components/screen';
import { AdministrationScreen } from '@/features/organization';
import { inOneLine } from '@/i18n/lines';

import { findRoom, useCreateRoom, useEditRoom, useRooms } from '../hooks/rooms';
import { describeSeats } from '../wording';

type RoomValues = Required<Omit<NewRoom, 'id'>>;

function valuesOf(room?: Room): RoomValues {
  const { name = '', seats = null, note, retired = false } = room ?? {};
  return { name, seats, note: note ?? '', retired };
}

function RoomDialog({ room, onClose }: { room?: Room; onClose: () => void }): ReactElement {
  const { t } = useTranslation('schedule');
  const form = useEditor<RoomValues, Room>({
    schema: NewRoom,
    initial: valuesOf(room),
    stored: room,
    valuesOf,
    create: useCreateRoom().mutateAsync,
    find: findRoom,
    edit: useEditRoom().mutateAsync,
    onDone: onClose,
  });

  return (
    <FormDialog form={form} title={t(room ? 'rooms.edit' : 'rooms.new')} onClose={onClose}>
      <TextField
        form={form}
        name="name"
        label={t('rooms.name')}
        limit={NAME_LIMIT}
        autoFocus={!room}
      />
      <TextField
        form={form}
        name="seats"
        label={t('rooms.seatsField')}
        hint={t('rooms.seatsHint')}
        numeric
      />
      <TextField form={form} name="note" label={t('rooms.note')} limit={ROOM_NOTE_LIMIT} />
      {room && (
        <SwitchField
          form={form}
          name="retired"
          label={t('rooms.retired')}
          hint={t('rooms.retiredHint')}
        />
      )}
    </FormDialog>
  );
}

export function RoomsScreen(): ReactElement {
  const { t } = useTranslation('schedule');
  const query = useRooms();
  const [editing, setEditing] = useState<{ id?: string }>();

  return (
    <AdministrationScreen title={t('rooms.title')}>
      <Loaded query={query}>
        {(rooms) => (
          <Scroll>
            {rooms.length === 0 && (
              <NothingHere
                icon="easel-outline"
                title={t('rooms.empty')}
                hint={t('rooms.emptyHint')}
              />
            )}
            <Stack gap="small">
              {rooms.map((room) => (
                <ListRow
                  key={room.id}
                  lead={room.seats === null ? 'cube-outline' : 'easel-outline'}
                  title={room.name}
                  detail={inOneLine(describeSeats(room), room.note)}
                  onPress={() => setEditing(room)}
                >
                  {room.retired && <Pill label={t('rooms.retired')} />}
                </ListRow>
              ))}
            </Stack>
          </Scroll>
        )}
      </Loaded>
      <FloatingAdd label={t('rooms.new')} onPress={() => setEditing({})} />
      {editing && (
        <RoomDialog
          room={query.data?.find(({ id }) => id === editing.id)}
          onClose={() => setEditing(undefined)}
        />
      )}
    </AdministrationScreen>
  );
}

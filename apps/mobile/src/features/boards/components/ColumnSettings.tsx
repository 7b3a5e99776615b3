import { COLUMN_LIMIT, NewColumn, type BoardColumn, type BoardDetail } from '@office/core/boards';
import { NAME_LIMIT } from '@office/core/organization';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu, ask, Button, IconButton, ListRow, Section } from '@/components';
import { FormDialog, SwitchField, TextField, useEditor } from '@/components/form';
import { translateName } from '@/i18n';

import { fetchBoard } from '../hooks/boards';
import { useCreateColumn, useDeleteColumn, useEditColumn } from '../hooks/columns';
import { lookOf } from './marks';

interface ColumnDialogProps {
  boardId: string;
  stored?: BoardColumn;
  onClose: () => void;
}

const valuesOf = ({ name, isDone }: BoardColumn): NewColumn => ({
  name: translateName(name),
  isDone,
});

function ColumnDialog({ boardId, stored, onClose }: ColumnDialogProps): ReactElement {
  const { t } = useTranslation('boards');
  const form = useEditor({
    schema: NewColumn,
    initial: stored ? valuesOf(stored) : { name: '', isDone: false },
    stored,
    valuesOf,
    create: useCreateColumn(boardId).mutateAsync,
    find: async (id) => (await fetchBoard(boardId)).columns.find((column) => column.id === id),
    edit: useEditColumn(boardId).mutateAsync,
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title={t(stored ? 'columns.edit' : 'columns.new')} onClose={onClose}>
      <TextField form={form} name="name" label={t('name')} limit={NAME_LIMIT} autoFocus />
      <SwitchField
        form={form}
        name="isDone"
        label={t('columns.isDone')}
        hint={t('columns.isDoneHint')}
      />
    </FormDialog>
  );
}

function ColumnSetting({
  board,
  column,
}: {
  board: BoardDetail;
  column: BoardColumn;
}): ReactElement {
  const { t } = useTranslation('boards');
  const [editing, setEditing] = useState(false);
  const editColumn = useEditColumn(board.id);
  const deleteColumn = useDeleteColumn(board.id);
  const { id, position } = column;
  const name = translateName(column.name);
  const others = board.columns.filter((other) => other !== column);

  async function remove(): Promise<void> {
    const count = board.tasks.filter(({ columnId }) => columnId === id).length;
    const answer = await ask<{ replacementId?: string }>({
      title: t('deleteQuestion', { name }),
      message: count > 0 ? t('columns.whereTo', { count }) : t('columns.isEmpty'),
      destructive: true,
      answers:
        count > 0
          ? others.map((other) => ({
              label: t('columns.moveTo', { name: translateName(other.name) }),
              value: { replacementId: other.id },
            }))
          : [{ label: t('columns.delete'), value: {} }],
    });
    if (answer) deleteColumn.mutate({ id, ...answer });
  }

  return (
    <ListRow
      title={name}
      detail={column.isDone ? t('columns.isDone') : undefined}
      lead={lookOf(column).icon}
    >
      <IconButton
        writes
        icon="arrow-up"
        label={t('columns.earlier', { name })}
        disabled={position === 0}
        onPress={() => editColumn.mutate({ id, position: position - 1 })}
      />
      <IconButton
        writes
        icon="arrow-down"
        label={t('columns.later', { name })}
        disabled={position === others.length}
        onPress={() => editColumn.mutate({ id, position: position + 1 })}
      />
      <ActionMenu
        label={t('columns.menu', { name })}
        actions={[
          {
            icon: 'pencil',
            label: t('columns.edit'),
            writes: true,
            onPress: () => setEditing(true),
          },
          others.length > 0 && {
            icon: 'trash-outline',
            label: t('columns.delete'),
            destructive: true,
            writes: true,
            onPress: remove,
          },
        ]}
      />
      {editing && (
        <ColumnDialog boardId={board.id} stored={column} onClose={() => setEditing(false)} />
      )}
    </ListRow>
  );
}

export function ColumnSettings({ board }: { board: BoardDetail }): ReactElement {
  const { t } = useTranslation('boards');
  const [adding, setAdding] = useState(false);
  return (
    <Section
      title={t('columns.title')}
      action={
        board.columns.length < COLUMN_LIMIT && (
          <Button
            compact
            writes
            kind="quiet"
            icon="add"
            label={t('columns.add')}
            onPress={() => setAdding(true)}
          />
        )
      }
    >
      {board.columns.map((column) => (
        <ColumnSetting key={column.id} board={board} column={column} />
      ))}
      {adding && <ColumnDialog boardId={board.id} onClose={() => setAdding(false)} />}
    </Section>
  );
}

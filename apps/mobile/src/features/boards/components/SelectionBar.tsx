import {
  BATCH_LIMIT,
  TaskEdit,
  type BatchEdit,
  type BoardDetail,
  type ShownCard,
} from '@office/core/boards';
import type { PlainDate } from '@office/core/common';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, IconButton, Row, Tappable, Text } from '@/components';
import { FormDialog, MomentField, useCheckedForm } from '@/components/form';
import { AbsenceWarning } from '@/features/organization';
import { colors, layout, radius, size, space } from '@/theme';

import { useEditTasks } from '../hooks/batch';
import { LabelSheet } from './LabelSheet';
import { ColumnSheet, OwnerSheet, UsualDates } from './pickers';

type Edit = Omit<BatchEdit, 'taskIds'>;

const ACTIONS = [
  { name: 'move', icon: 'move' },
  { name: 'assign', icon: 'person-outline' },
  { name: 'label', icon: 'pricetag-outline' },
  { name: 'date', icon: 'calendar-outline' },
  { name: 'archive', icon: 'archive-outline' },
] as const;

interface DueDateDialogProps {
  send: (edit: Edit) => Promise<unknown>;
  onClose: () => void;
}

function DueDateDialog({ send, onClose }: DueDateDialogProps): ReactElement {
  const { t } = useTranslation('boards');
  const initial: Edit = { dueDate: null };
  const form = useCheckedForm({ schema: TaskEdit, initial, send, onDone: onClose });

  function save(dueDate: PlainDate): Promise<void> {
    form.setValue('dueDate', dueDate);
    return form.submit();
  }

  return (
    <FormDialog form={form} title={t('task.edit.dueDate')} onClose={onClose}>
      <MomentField
        form={form}
        name="dueDate"
        mode="date"
        clearable
        label={t('task.dueDate')}
        hint={t('batch.dateHint')}
      />
      <UsualDates onChoose={save} />
    </FormDialog>
  );
}

interface SelectionBarProps {
  board: BoardDetail;
  /** Those that are selected and pass the filter. */
  cards: ShownCard[];
  onClose: () => void;
}

/** The cards stay selected after a change, so that another can follow. */
export function SelectionBar({ board, cards, onClose }: SelectionBarProps): ReactElement {
  const { t } = useTranslation('boards');
  const [open, setOpen] = useState<(typeof ACTIONS)[number]['name']>();
  const editTasks = useEditTasks(board.id);
  const taskIds = cards.map(({ id }) => id);
  const isTooMany = cards.length > BATCH_LIMIT;
  const change = (edit: Edit): void => editTasks.mutate({ ...edit, taskIds });
  const sheet = { board, onClose: () => setOpen(undefined) };
  const { assigneeId, dueDate } = editTasks.variables ?? {};
  const justGiven = cards.flatMap(({ assignee, done, ...card }) =>
    assignee && !done && (assignee.member.id === assigneeId || card.dueDate === dueDate)
      ? [{ owner: assignee.member, dueDate: card.dueDate }]
      : [],
  );

  return (
    <>
      <AbsenceWarning tasks={justGiven} />
      <Row wrap gap="tiny" role="toolbar" aria-label={t('batch.bar')} style={styles.bar}>
        <Row gap="tiny" style={styles.count}>
          <IconButton icon="close" color="text" label={t('batch.stop')} onPress={onClose} />
          <Text
            variant="strong"
            color={isTooMany ? 'overdueText' : 'text'}
            aria-live="polite"
            style={layout.fill}
          >
            {isTooMany
              ? t('batch.tooMany', { limit: BATCH_LIMIT })
              : t('batch.selected', { count: cards.length })}
          </Text>
        </Row>
        <Row gap="tiny" style={styles.actions}>
          {ACTIONS.map(({ name, icon }) => (
            <Tappable
              key={name}
              writes
              disabled={cards.length === 0 || isTooMany || editTasks.isPending}
              onPress={() => (name === 'archive' ? change({ archived: true }) : setOpen(name))}
              style={styles.action}
            >
              <Icon name={icon} color="accent" />
              <Text variant="meta" color="body" centered>
                {t(`batch.actions.${name}`)}
              </Text>
            </Tappable>
          ))}
        </Row>
        {open === 'move' && (
          <ColumnSheet {...sheet} onChoose={(columnId) => change({ columnId })} />
        )}
        {open === 'assign' && (
          <OwnerSheet {...sheet} onChoose={(assigneeId) => change({ assigneeId })} />
        )}
        {open === 'label' && <LabelSheet {...sheet} tasks={cards} onChange={change} />}
        {open === 'date' && (
          <DueDateDialog
            send={(edit) => editTasks.mutateAsync({ ...edit, taskIds })}
            onClose={sheet.onClose}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingVertical: space.tiny,
    paddingHorizontal: space.small,
    borderTopWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.bar,
  },
  count: { flexGrow: 100, flexBasis: 220 },
  actions: { flexGrow: 1, flexShrink: 1, flexBasis: 400 },
  action: {
    flex: 1,
    minHeight: size.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.row,
  },
});

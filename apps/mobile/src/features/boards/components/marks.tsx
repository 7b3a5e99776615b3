import { urgencyOf, type BoardColumn, type BoardKind, type ShownCard } from '@office/core/boards';
import type { PlainDate } from '@office/core/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Fact, Pill, type IconName } from '@/components';
import { formatDate } from '@/i18n/dates';
import type { Tone } from '@/theme';

const KIND_ICONS = {
  project: 'flag-outline',
  team: 'people-outline',
  personal: 'lock-closed-outline',
} as const;

export function lookOf({ isDone, position }: BoardColumn): { tone: Tone; icon: IconName } {
  if (isDone) return { tone: 'done', icon: 'checkmark-circle' };
  return position === 0
    ? { tone: 'toDo', icon: 'ellipse-outline' }
    : { tone: 'inProgress', icon: 'contrast' };
}

export function ColumnPill({ column }: { column: BoardColumn }): ReactElement {
  return <Pill label={column.name} {...lookOf(column)} />;
}

export function KindPill({ kind }: { kind: BoardKind }): ReactElement {
  const { t } = useTranslation('boards');
  return (
    <Pill
      label={t(`kinds.${kind}`)}
      icon={KIND_ICONS[kind]}
      tone={kind === 'personal' ? 'neutral' : 'info'}
    />
  );
}

interface DueMarkProps {
  task: Pick<ShownCard, 'dueDate' | 'done'>;
  today: PlainDate;
}

export function DueMark({ task, today }: DueMarkProps): ReactElement | null {
  const { t } = useTranslation('boards');
  if (task.dueDate === null) return null;
  const date = formatDate(task.dueDate);
  switch (urgencyOf(task, today)) {
    case 'overdue':
      return <Pill tone="overdue" icon="alert-circle" label={t('due.overdueOn', { date })} />;
    case 'near':
      return (
        <Pill
          tone="toDo"
          icon="time"
          label={t(task.dueDate === today ? 'due.todayOn' : 'due.soonOn', { date })}
        />
      );
    case 'none':
      return <Fact icon="calendar-outline" text={date} />;
  }
}

import { needsOwner, urgencyOf, type BoardColumn, type ShownCard } from '@office/core/boards';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FactTile, FactTiles, nameOf } from '@/components';
import { translateName } from '@/i18n';
import { formatDay } from '@/i18n/dates';
import { inOneLine } from '@/i18n/lines';
import { tones } from '@/theme';

import { useToday } from '../hooks/today';
import { lookOf } from './marks';

const URGENCY_COLORS = { overdue: 'overdueText', near: 'toDo', none: undefined } as const;

export type TileName = 'column' | 'owner' | 'dueDate' | 'progress';

interface TaskTilesProps {
  card: Pick<ShownCard, 'columnId' | 'assignee' | 'dueDate' | 'progress' | 'done'>;
  columns: BoardColumn[];
  /** How it repeats, in words. */
  repeat?: string;
  onEdit?: (tile: TileName) => void;
}

export function TaskTiles({ card, columns, repeat, onEdit }: TaskTilesProps): ReactElement {
  const { t } = useTranslation(['boards', 'common']);
  const urgency = urgencyOf(card, useToday().date);
  const column = columns.find(({ id }) => id === card.columnId);
  const editing = (tile: TileName): (() => void) | undefined => onEdit && (() => onEdit(tile));

  return (
    <FactTiles>
      {column && (
        <FactTile
          label={t('task.status')}
          value={translateName(column.name)}
          color={tones[lookOf(column).tone].text}
          onEdit={editing('column')}
        />
      )}
      <FactTile
        label={t('task.owner')}
        value={card.assignee ? nameOf(card.assignee.member) : t('task.noOwner')}
        {...(needsOwner(card) && { detail: t('task.lostAccess'), color: 'overdueText' })}
        onEdit={editing('owner')}
      />
      <FactTile
        label={t('task.dueDate')}
        value={card.dueDate ? formatDay(card.dueDate) : t('due.undated')}
        detail={inOneLine(urgency !== 'none' && t(`due.${urgency}`), repeat)}
        color={URGENCY_COLORS[urgency]}
        onEdit={editing('dueDate')}
      />
      <FactTile
        label={t('task.progress')}
        value={t('common:percent', { percent: card.progress })}
        onEdit={card.done ? undefined : editing('progress')}
      />
    </FactTiles>
  );
}

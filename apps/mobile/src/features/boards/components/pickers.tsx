import type { Board, BoardOutline } from '@office/core/boards';
import { shiftDate, type PlainDate } from '@office/core/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, Choice, OptionSheet, PagedList, Row, SearchBox, Sheet } from '@/components';
import { useMembership } from '@/features/organization';
import { useSearch } from '@/hooks/useSearch';
import { translateName } from '@/i18n';

import { useBoards } from '../hooks/boards';
import { useToday } from '../hooks/today';
import { BoardMemberSheet } from './BoardMemberSheet';

const DAYS_AHEAD = [
  { name: 'today', days: 0 },
  { name: 'tomorrow', days: 1 },
  { name: 'inAWeek', days: 7 },
] as const;

interface PickerProps<Chosen> {
  chosenId?: string | null;
  onChoose: (chosen: Chosen) => void;
  onClose: () => void;
}

export function ColumnSheet({
  board,
  chosenId,
  ...sheet
}: PickerProps<string> & { board: BoardOutline }): ReactElement {
  const { t } = useTranslation('boards');
  return (
    <OptionSheet
      {...sheet}
      writes
      title={t('move.title')}
      options={board.columns.map(({ id, name }) => ({ value: id, label: translateName(name) }))}
      value={chosenId ?? undefined}
    />
  );
}

export function OwnerSheet({
  board,
  chosenId = null,
  onChoose,
  onClose,
}: PickerProps<string | null> & { board: BoardOutline }): ReactElement {
  const { t } = useTranslation('boards');
  const { member } = useMembership();

  function assign(assigneeId: string | null): void {
    onClose();
    onChoose(assigneeId);
  }

  return (
    <BoardMemberSheet
      working
      boardId={board.id}
      title={t('task.owner')}
      chosenId={chosenId}
      onChoose={({ id }) => assign(id)}
      onClose={onClose}
    >
      <Row wrap>
        <Chip writes label={t('task.takeIt')} onPress={() => assign(member.id)} />
        <Chip writes label={t('task.noOwner')} onPress={() => assign(null)} />
      </Row>
    </BoardMemberSheet>
  );
}

/** Picks one of the boards on which the member works. */
export function BoardSheet({ chosenId, onChoose, onClose }: PickerProps<Board>): ReactElement {
  const { t } = useTranslation('boards');
  const search = useSearch();
  return (
    <Sheet tall title={t('board.choose')} onClose={onClose}>
      <PagedList
        query={useBoards({ archived: false, q: search.query })}
        gap="tiny"
        header={<SearchBox label={t('board.search')} search={search} autoFocus="whenWide" />}
        empty={{ icon: 'albums-outline', title: t('noMatch.title'), hint: t('noMatch.hint') }}
        renderItem={(board) => (
          <Choice
            role="radio"
            label={board.name}
            detail={board.can.work ? t(`kinds.${board.kind}`) : t('sharing.viewOnly')}
            disabled={!board.can.work}
            checked={board.id === chosenId}
            onChange={() => {
              onClose();
              onChoose(board);
            }}
          />
        )}
      />
    </Sheet>
  );
}

export function UsualDates({ onChoose }: { onChoose: (date: PlainDate) => unknown }): ReactElement {
  const { t } = useTranslation('boards');
  const today = useToday().date;
  return (
    <Row wrap gap="tiny">
      {DAYS_AHEAD.map(({ name, days }) => (
        <Chip
          key={name}
          writes
          label={t(`due.${name}`)}
          onPress={() => onChoose(shiftDate(today, days))}
        />
      ))}
    </Row>
  );
}

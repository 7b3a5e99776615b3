import {
  shownCards,
  withMove,
  type BoardDetail,
  type CardMove,
  type ShownCard,
} from '@office/core/boards';
import { useCallback, useMemo, useState } from 'react';

import { queryClient } from '@/api/queryClient';

import { boardKey } from './boards';
import { useEditTask } from './tasks';

/** A board's cards. A move shows at once, and is taken back if the server refuses it. */
export function useCards(board: BoardDetail): [cards: ShownCard[], move: (move: CardMove) => void] {
  const { id } = board;
  const [unconfirmed, setUnconfirmed] = useState<CardMove[]>([]);
  const { mutateAsync: send } = useEditTask(id);

  const move = useCallback(
    (made: CardMove) => {
      const withdraw = (): void =>
        setUnconfirmed((moves) => moves.filter((other) => other !== made));
      const confirm = (): void => {
        queryClient.setQueryData<BoardDetail>(
          boardKey(id),
          (stored) => stored && { ...stored, tasks: withMove(stored.tasks, made) },
        );
        withdraw();
      };
      setUnconfirmed((moves) => [...moves, made]);
      send(made).then(confirm, withdraw);
    },
    [id, send],
  );

  return [useMemo(() => shownCards(board, unconfirmed), [board, unconfirmed]), move];
}

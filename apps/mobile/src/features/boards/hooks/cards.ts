import {
  filterCards,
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
import { useToday } from './today';
import type { CardChoices } from './views';

/** `onStored` runs once the server has taken the move. */
export type MoveCard = (move: CardMove, onStored?: () => void) => void;

/** A board's cards. A move shows at once, and is taken back if the server refuses it. */
export function useCards(board: BoardDetail): [cards: ShownCard[], move: MoveCard] {
  const { id } = board;
  const [unconfirmed, setUnconfirmed] = useState<CardMove[]>([]);
  const { mutateAsync: send } = useEditTask(id);

  const move = useCallback<MoveCard>(
    (made, onStored) => {
      const withdraw = (): void =>
        setUnconfirmed((moves) => moves.filter((other) => other !== made));
      const confirm = (): void => {
        queryClient.setQueryData<BoardDetail>(
          boardKey(id),
          (stored) => stored && { ...stored, tasks: withMove(stored.tasks, made) },
        );
        withdraw();
        onStored?.();
      };
      setUnconfirmed((moves) => [...moves, made]);
      send(made).then(confirm, withdraw);
    },
    [id, send],
  );

  return [useMemo(() => shownCards(board, unconfirmed), [board, unconfirmed]), move];
}

/** The cards that pass. One that is added under a filter stays in sight until the filter changes. */
export function useFilteredCards(
  cards: ShownCard[],
  choices: CardChoices,
  text: string,
): [shown: ShownCard[], keepShown: (id: string) => void] {
  const today = useToday();
  const [added, setAdded] = useState({ choices, text, ids: [] as string[] });
  if (added.choices !== choices || added.text !== text) setAdded({ choices, text, ids: [] });

  const shown = useMemo(
    () => filterCards(cards, { ...choices, text, exemptIds: added.ids }, today),
    [cards, choices, text, added.ids, today],
  );
  const keepShown = useCallback(
    (id: string) => setAdded((last) => ({ ...last, ids: [...last.ids, id] })),
    [],
  );
  return [shown, keepShown];
}

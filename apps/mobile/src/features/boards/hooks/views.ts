import {
  DUE_GROUPS,
  headingsOf,
  type BoardDetail,
  type CardFilter,
  type Grouping,
  type Sorting,
} from '@office/core/boards';
import { useEffect, useMemo } from 'react';

import { useMembership } from '@/features/organization';
import { createRemembered } from '@/hooks/remembered';
import type { BoardRoutes } from '@/navigation/routes';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export type CardChoices = Pick<CardFilter, 'ownerKeys' | 'labelKeys' | 'dueGroups'>;

type FilterParams = Omit<BoardRoutes['Board'], 'id'>;

/** How this device shows one board. */
interface BoardView {
  layout: 'columns' | 'list';
  groupBy: Grouping;
  sortBy: Sorting;
  filter: FilterParams;
  /** The columns that it has shown, for finding what was typed into one that is deleted. */
  columnIds: string[];
}

const FIRST_VIEW: BoardView = {
  layout: 'columns',
  groupBy: 'column',
  sortBy: 'column',
  filter: {},
  columnIds: [],
};

const useViews = createRemembered<Partial<Record<string, BoardView>>>('boards', {});

export function useBoardView(boardId: string): BoardView {
  return useViews((views) => views[boardId] ?? FIRST_VIEW);
}

export function changeView(boardId: string, changes: Partial<BoardView>): void {
  useViews.setState((views) => ({ [boardId]: { ...FIRST_VIEW, ...views[boardId], ...changes } }));
}

const keysIn = (param: string | undefined): string[] => param?.split(',') ?? [];
const paramOf = (keys: string[]): string | undefined => keys.join(',') || undefined;

/** The filter stands in the URL. A URL without one is given the filter that was last chosen here. */
export function useCardFilter(
  board: BoardDetail,
  params: FilterParams,
): [filter: CardChoices, setFilter: (filter: CardChoices) => void] {
  const navigation = useAppNavigation();
  const myId = useMembership().member.id;
  const remembered = useBoardView(board.id).filter;
  const isInUrl = Boolean(params.owner ?? params.label ?? params.due);
  const given = isInUrl ? params : remembered;

  useEffect(() => {
    if (!isInUrl && Object.values(remembered).some(Boolean)) navigation.setParams(remembered);
  }, [isInUrl, remembered, navigation]);

  // A deleted label would hide cards, and could not be unticked.
  const offered = (by: 'owner' | 'label'): string | undefined => {
    const known = [myId, ...headingsOf(by, board).map(({ key }) => key)];
    return paramOf(keysIn(given[by]).filter((key) => known.includes(key)));
  };
  const [owner, label, due] = [offered('owner'), offered('label'), given.due];
  const filter = useMemo(
    () => ({
      ownerKeys: keysIn(owner),
      labelKeys: keysIn(label),
      dueGroups: DUE_GROUPS.filter((group) => keysIn(due).includes(group)),
    }),
    [owner, label, due],
  );

  function setFilter({ ownerKeys, labelKeys, dueGroups }: CardChoices): void {
    const chosen = {
      owner: paramOf(ownerKeys),
      label: paramOf(labelKeys),
      due: paramOf(dueGroups),
    };
    changeView(board.id, { filter: chosen });
    navigation.setParams(chosen);
  }

  return [filter, setFilter];
}

import { matchesSearch } from '../common';
import type { Person } from '../organization';
import type { Assignee, BoardCard, BoardDetail } from './board';
import { dueGroupOf, type DueGroup, type Today } from './due';

/** Where a card goes: above `beforeTaskId`, or last in the column. */
export interface CardMove {
  id: string;
  columnId: string;
  beforeTaskId: string | null;
}

/** A card with what its board knows about it. */
export interface ShownCard extends Omit<BoardCard, 'position'> {
  done: boolean;
  assignee: Assignee | null;
}

/** The cards with one moved. Each column's stay in order, but `position` is not renewed. */
export function withMove(
  cards: BoardCard[],
  { id, columnId, beforeTaskId }: CardMove,
): BoardCard[] {
  const moved = cards.find((card) => card.id === id);
  if (!moved) return cards;
  const others = cards.filter((card) => card !== moved);
  const index = others.findIndex((card) => card.id === beforeTaskId && card.columnId === columnId);
  others.splice(index < 0 ? others.length : index, 0, { ...moved, columnId });
  return others;
}

/** A board's cards as they will stand once `moves` are stored. Each column's are in order. */
export function shownCards(
  { tasks, columns, assignees }: Pick<BoardDetail, 'tasks' | 'columns' | 'assignees'>,
  moves: CardMove[] = [],
): ShownCard[] {
  const doneIds = new Set(columns.filter(({ isDone }) => isDone).map(({ id }) => id));
  const byId = new Map(assignees.map((assignee) => [assignee.member.id, assignee]));
  return moves
    .reduce(withMove, tasks)
    .map(({ id, columnId, title, assigneeId, dueDate, progress }) => {
      const done = doneIds.has(columnId);
      const assignee = byId.get(assigneeId ?? '') ?? null;
      return {
        id,
        columnId,
        title,
        assigneeId,
        dueDate,
        progress: done ? 100 : progress,
        done,
        assignee,
      };
    });
}

/** Its owner has lost access to the board, and there is still work to do. */
export function needsOwner({ assignee, done }: Pick<ShownCard, 'assignee' | 'done'>): boolean {
  return !done && assignee?.hasAccess === false;
}

/** An owner who has lost access counts as none. */
export function ownerOf({ assignee }: ShownCard): Person | undefined {
  return assignee?.hasAccess ? assignee.member : undefined;
}

/** Stands among the owners of a filter for the cards that have none. */
export const UNOWNED = 'unowned';

/** A card must pass all three. An empty list lets every card pass. */
export interface CardFilter {
  text: string;
  ownerKeys: string[];
  dueGroups: DueGroup[];
  /** The cards that pass regardless. */
  exemptIds?: string[];
}

function isDueIn(groups: DueGroup[], card: ShownCard, today: Today): boolean {
  const group = dueGroupOf(card.dueDate, today);
  if (group === 'overdue' && card.done) return false;
  return groups.includes(group) || (group === 'today' && groups.includes('thisWeek'));
}

export function filterCards(
  cards: ShownCard[],
  { text, ownerKeys, dueGroups, exemptIds = [] }: CardFilter,
  today: Today,
): ShownCard[] {
  return cards.filter(
    (card) =>
      exemptIds.includes(card.id) ||
      ((ownerKeys.length === 0 || ownerKeys.includes(ownerOf(card)?.id ?? UNOWNED)) &&
        (dueGroups.length === 0 || isDueIn(dueGroups, card, today)) &&
        (text === '' || matchesSearch(card.title, text))),
  );
}

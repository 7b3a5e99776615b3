import { matchesSearch } from '../common';
import type { Person } from '../organization';
import type { Assignee, BoardCard, BoardDetail } from './board';
import { dueGroupOf, type DueGroup, type Today } from './due';
import { labelsAmong, type Label } from './label';

/** Where a card goes: above `beforeTaskId`, or last in the column. */
export interface CardMove {
  id: string;
  columnId: string;
  beforeTaskId: string | null;
}

/** A card with what its board knows about it. */
export interface ShownCard extends Omit<BoardCard, 'position' | 'assigneeId' | 'labelIds'> {
  done: boolean;
  assignee: Assignee | null;
  labels: Label[];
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
  board: Pick<BoardDetail, 'tasks' | 'columns' | 'assignees' | 'labels'>,
  moves: CardMove[] = [],
): ShownCard[] {
  const doneIds = new Set(board.columns.filter(({ isDone }) => isDone).map(({ id }) => id));
  const assignees = new Map(board.assignees.map((assignee) => [assignee.member.id, assignee]));
  return moves.reduce(withMove, board.tasks).map((card) => {
    const done = doneIds.has(card.columnId);
    return {
      id: card.id,
      columnId: card.columnId,
      title: card.title,
      dueDate: card.dueDate,
      stepCount: card.stepCount,
      doneStepCount: card.doneStepCount,
      commentCount: card.commentCount,
      fileCount: card.fileCount,
      progress: done ? 100 : card.progress,
      done,
      assignee: assignees.get(card.assigneeId ?? '') ?? null,
      labels: labelsAmong(board.labels, card.labelIds),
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

// These stand among the ids of owners, and of labels, for the cards that have none.
export const UNOWNED = 'unowned';
export const UNLABELLED = 'unlabelled';

export function ownerKeyOf(card: ShownCard): string {
  return ownerOf(card)?.id ?? UNOWNED;
}

export function labelKeysOf({ labels }: ShownCard): string[] {
  return labels.length > 0 ? labels.map(({ id }) => id) : [UNLABELLED];
}

/** A card must pass all four. An empty list lets every card pass. */
export interface CardFilter {
  text: string;
  ownerKeys: string[];
  labelKeys: string[];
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
  { text, ownerKeys, labelKeys, dueGroups, exemptIds = [] }: CardFilter,
  today: Today,
): ShownCard[] {
  return cards.filter(
    (card) =>
      exemptIds.includes(card.id) ||
      ((ownerKeys.length === 0 || ownerKeys.includes(ownerKeyOf(card))) &&
        (labelKeys.length === 0 || labelKeysOf(card).some((key) => labelKeys.includes(key))) &&
        (dueGroups.length === 0 || isDueIn(dueGroups, card, today)) &&
        (text === '' || matchesSearch(card.title, text))),
  );
}

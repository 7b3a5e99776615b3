import { daysBetween, type PlainDate } from '../common';
import type { BoardDetail } from './board';
import { shownCards, type ShownCard } from './cards';
import { urgencyOf, type Today } from './due';
import { groupCards, type CardGroup } from './groups';

type DatedCard = ShownCard & { dueDate: PlainDate };

export interface Report {
  /** With `archivedDoneCount`, these add up to the tasks that count toward progress. */
  byColumn: CardGroup[];
  archivedDoneCount: number;
  /** Archived before they were done, and so counted nowhere else. */
  archivedOpenCount: number;
  openCount: number;
  /** These add up to `openCount`. Whoever has the most to do comes first. */
  openByOwner: CardGroup[];
  /** A task counts under each of its labels. */
  openByLabel: CardGroup[];
  /** The longest overdue comes first. */
  overdue: DatedCard[];
}

function largestFirst(groups: CardGroup[]): CardGroup[] {
  return groups
    .filter(({ cards }) => cards.length > 0)
    .sort((one, other) => other.cards.length - one.cards.length);
}

export function reportOf(board: BoardDetail, today: Today): Report {
  const cards = shownCards(board);
  const open = cards.filter(({ done }) => !done);
  const archivedDoneCount = board.taskCount - cards.length;
  return {
    byColumn: groupCards(cards, 'column', board, today),
    archivedDoneCount,
    archivedOpenCount: board.archivedCount - archivedDoneCount,
    openCount: open.length,
    openByOwner: largestFirst(groupCards(open, 'owner', board, today)),
    openByLabel: largestFirst(groupCards(open, 'label', board, today)),
    overdue: open
      .filter((card): card is DatedCard => urgencyOf(card, today.date) === 'overdue')
      .sort((one, other) => daysBetween(other.dueDate, one.dueDate)),
  };
}

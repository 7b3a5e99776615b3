import { daysBetween, type PlainDate } from '../common';
import type { Person } from '../organization';
import { ownerOf, type ShownCard } from './cards';
import { urgencyOf } from './due';

type DatedCard = ShownCard & { dueDate: PlainDate };

/** The longest overdue comes first. */
export function overdueCards(cards: ShownCard[], today: PlainDate): DatedCard[] {
  return cards
    .filter((card): card is DatedCard => urgencyOf(card, today) === 'overdue')
    .sort((one, other) => daysBetween(other.dueDate, one.dueDate));
}

interface Load {
  owner: Person | undefined;
  count: number;
}

/** Whoever has the most left to do comes first. */
export function openCardsByOwner(cards: ShownCard[]): Load[] {
  const loads = new Map<string | undefined, Load>();
  for (const owner of cards.filter(({ done }) => !done).map(ownerOf)) {
    loads.set(owner?.id, { owner, count: (loads.get(owner?.id)?.count ?? 0) + 1 });
  }
  return [...loads.values()].sort((one, other) => other.count - one.count);
}

import { fold } from '../common';
import type { Person } from '../organization';
import type { BoardColumn, BoardDetail } from './board';
import { labelKeysOf, ownerKeyOf, ownerOf, UNLABELLED, UNOWNED, type ShownCard } from './cards';
import { DUE_GROUPS, dueGroupOf, type DueGroup, type Today } from './due';
import type { Label } from './label';

export const GROUPINGS = ['column', 'owner', 'label', 'due'] as const;
export type Grouping = (typeof GROUPINGS)[number];

export const SORTINGS = [...GROUPINGS, 'title'] as const;
export type Sorting = (typeof SORTINGS)[number];

/** What a group's cards have in common. A done task whose date has passed is `past`, not overdue. */
export type GroupHeading = { key: string } & (
  | { by: 'column'; column: BoardColumn }
  | { by: 'owner'; owner: Person | null }
  | { by: 'label'; label: Label | null }
  | { by: 'due'; due: DueGroup | 'past' }
);

export type CardGroup = GroupHeading & { cards: ShownCard[] };

type Grouped = Pick<BoardDetail, 'columns' | 'labels' | 'assignees'>;

/** Sorts after any date, name or title, so that cards without one come last. */
const LAST = '\uffff';

function sortedBy<Item>(items: Item[], keyOf: (item: Item) => string | number): Item[] {
  return items
    .map((item, index) => ({ item, index, key: keyOf(item) }))
    .sort((one, other) =>
      one.key === other.key ? one.index - other.index : one.key < other.key ? -1 : 1,
    )
    .map(({ item }) => item);
}

/** Every group that a card of the board can be in, in the order in which they are shown. */
export function headingsOf(by: Grouping, { columns, labels, assignees }: Grouped): GroupHeading[] {
  switch (by) {
    case 'column':
      return columns.map((column) => ({ by, key: column.id, column }));
    case 'owner': {
      const owners = assignees.filter(({ hasAccess }) => hasAccess).map(({ member }) => member);
      const byName = sortedBy(owners, ({ displayName }) => fold(displayName));
      return [...byName, null].map((owner) => ({ by, key: owner?.id ?? UNOWNED, owner }));
    }
    case 'label':
      return [...labels, null].map((label) => ({ by, key: label?.id ?? UNLABELLED, label }));
    case 'due':
      return [...DUE_GROUPS, 'past' as const].map((due) => ({ by, key: due, due }));
  }
}

function keysOf(card: ShownCard, by: Grouping, today: Today): string[] {
  switch (by) {
    case 'column':
      return [card.columnId];
    case 'owner':
      return [ownerKeyOf(card)];
    case 'label':
      return labelKeysOf(card);
    case 'due': {
      const due = dueGroupOf(card.dueDate, today);
      return [due === 'overdue' && card.done ? 'past' : due];
    }
  }
}

/** Empty groups are included. Cards keep their order, and stand under each of their labels. */
export function groupCards(
  cards: ShownCard[],
  by: Grouping,
  board: Grouped,
  today: Today,
): CardGroup[] {
  const groups = new Map<string, CardGroup>(
    headingsOf(by, board).map((heading) => [heading.key, { ...heading, cards: [] }]),
  );
  for (const card of cards) {
    for (const key of keysOf(card, by, today)) groups.get(key)?.cards.push(card);
  }
  return [...groups.values()];
}

/** Cards that tie keep their order. */
export function sortCards(cards: ShownCard[], by: Sorting, { columns }: Grouped): ShownCard[] {
  const keyOf: Record<Sorting, (card: ShownCard) => string | number> = {
    column: ({ columnId }) => columns.findIndex(({ id }) => id === columnId),
    owner: (card) => fold(ownerOf(card)?.displayName ?? '') || LAST,
    label: ({ labels }) => fold(labels[0]?.name ?? '') || LAST,
    due: ({ dueDate }) => dueDate ?? LAST,
    title: ({ title }) => fold(title),
  };
  return sortedBy(cards, keyOf[by]);
}

import type { BoardCard, BoardColumn } from '@office/core/boards';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { jsonRows } from '../../db/sql';
import { cardFields, cardsOn } from './getTask';
import { boards, tasks } from './tables';

// Building a board's cards takes most of a read, and few of them change between two reads. So they
// are kept as JSON, and each read asks the database how they differ. No write has to tell of itself.

/** A hash of a task's id and of `xmin`, the transaction that last wrote its row. */
export const stamp = sql`uuid_hash_extended(${tasks.id}, ${tasks}.xmin::text::bigint)`;

interface BuiltCard {
  stamp: string;
  columnId: string;
  sortKey: string;
  /** A `BoardCard`, up to where its position follows. */
  json: string;
}

export interface BuiltCards {
  /** By sort key. */
  cards: BuiltCard[];
  /** Their stamps as an array in PostgreSQL's text form. */
  stamps: string;
  /** The order of columns that `json` has. */
  columnIds: string;
  json: string;
}

export const NONE_BUILT: BuiltCards = { cards: [], stamps: '{}', columnIds: '', json: '[]' };

/** A card that is not built yet. For a built one that has changed or gone, all but the stamp is null. */
export type Difference = Omit<BoardCard, 'position'> & { stamp: string; sortKey: string | null };

/** How the cards of a row of `boards` differ from those with these stamps. */
export function differencesFrom(stamps: SQLWrapper): SQL<Difference[]> {
  return jsonRows<Difference>(
    {
      ...cardFields,
      stamp: sql`coalesce(built.stamp, ${tasks}.stamp)::text`,
      sortKey: tasks.sortKey,
    },
    sql`from unnest((select ${stamps}::text)::bigint[]) as built (stamp)
      full join (select *, ${stamp} as stamp from ${tasks} where ${cardsOn(boards.id)}) as ${tasks}
        on ${tasks}.stamp = built.stamp
      where built.stamp is null or ${tasks.id} is null`,
  );
}

function withDifferences(cards: BuiltCard[], differences: Difference[]): BuiltCard[] {
  const differing = new Set(differences.map((difference) => difference.stamp));
  const present = cards.filter((card) => !differing.has(card.stamp));
  for (const { stamp: ofCard, sortKey, ...card } of differences) {
    if (sortKey === null) continue;
    const json = `${JSON.stringify(card).slice(0, -1)},"position":`;
    present.push({ stamp: ofCard, columnId: card.columnId, sortKey, json });
  }
  return present.sort((one, other) => (one.sortKey < other.sortKey ? -1 : 1));
}

export function rebuild(
  built: BuiltCards,
  differences: Difference[] | null,
  columns: BoardColumn[],
): BuiltCards {
  const columnIds = columns.map(({ id }) => id).join();
  if (!differences && columnIds === built.columnIds) return built;

  const cards = withDifferences(built.cards, differences ?? []);
  const byColumn = new Map(columns.map(({ id }) => [id, [] as string[]]));
  for (const { columnId, json } of cards) {
    const column = byColumn.get(columnId);
    column?.push(`${json}${column.length}}`);
  }
  return {
    cards,
    stamps: `{${cards.map((card) => card.stamp).join()}}`,
    columnIds,
    json: `[${[...byColumn.values()].flat().join()}]`,
  };
}

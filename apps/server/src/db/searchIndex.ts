import { lengthOf } from '@office/core/common';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { index, type IndexBuilder } from 'drizzle-orm/pg-core';

/** Two characters of Chinese, Japanese or Korean say as much as four letters, so runs end there. */
const HAS_SHORT_RUNS = /[\u2e80-\uffff]/;

/**
 * Numbers for the runs of `shortest` to four characters in the words of a folded text. A text that
 * holds a word has all of that word's keys. The function is in the migrations.
 *
 * Trigrams alone would know nothing of a word of two characters, which most Chinese words are, and a
 * third of all long texts have every trigram of a name like "peter".
 */
export function searchKeys(folded: SQLWrapper, shortest: SQLWrapper = sql`1`): SQL {
  return sql`search_keys(${folded}, ${shortest})`;
}

/** Where a word's keys begin. Shorter runs say little, but one key alone may be a common run's too. */
export function shortestRunOf(word: string): number {
  return Math.min(Math.max(lengthOf(word) - 1, 1), HAS_SHORT_RUNS.test(word) ? 2 : 4);
}

/** The database keeps it with the text itself, so no write can forget it. */
export function searchIndex(name: string, folded: SQLWrapper): IndexBuilder {
  // Every search reads the keys that wait to be merged in, so they are held to a megabyte.
  return index(name).using('gin', searchKeys(folded)).with({ gin_pending_list_limit: 1024 });
}

/** The title in a `titledSearchForm`. */
export function titleLine(searchText: SQLWrapper): SQL<string> {
  return sql`split_part(${searchText}, chr(10), 1)`;
}

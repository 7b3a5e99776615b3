import type { Instant } from '@office/core/common';
import type { SQL, SQLWrapper } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import type { KeyedTable } from '../../db/columns';
import type { Bound } from '../../db/prepared';
import type { Viewer } from '../../http/context';

export interface Searcher extends Viewer {
  now: Instant;
}

/** A text in its `searchForm`, in a thing's own table or in another. */
export interface SearchedText {
  /** In the table that has the text, the id of the thing that it belongs to. */
  subjectId: PgColumn;
  folded: SQLWrapper;
  /** Which rows count, in a table that serves several kinds. */
  only?: SQL;
  /** For a text without a `searchIndex`: the rows to read, which are few in any company. */
  among?: SQL;
}

/** How one kind of thing is found, and shown as a result. All its SQL is on a row of `table`. */
export interface SearchFields {
  table: KeyedTable;
  /** All that the searcher can open, in a form that an index serves. */
  visible: SQL;
  /** Any one of them may hold the words. Each is in `table`, and is covered by one of `texts`. */
  titles: SearchedText[];
  /** Each word must be in one of them. */
  texts: SearchedText[];
  /** An instant: the later, the higher it ranks. What has none does not age. */
  recency?: SQLWrapper;
  /** The text, as it was written, from which a passage is cut. */
  body?: SQLWrapper;
  isMarkdown?: SQLWrapper;
  place?: SQLWrapper;
  /** An instant or a date, as text. */
  date?: SQLWrapper;
}

export type Search = (searcher: Bound<Searcher>) => SearchFields;

import type { SubjectKind } from '@office/core/subjects';
import type { Reaction } from '@office/core/threads';
import type { BuildColumns, BuildExtraConfigColumns } from 'drizzle-orm';
import {
  boolean,
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
  type IndexBuilder,
  type PgTableWithColumns,
} from 'drizzle-orm/pg-core';

import { belongsTo, instant, primaryId, version, type KeyedTable } from '../../db/columns';
import { searchIndex } from '../../db/searchIndex';
import { members } from '../organization/tables';

const columns = {
  id: primaryId(),
  subjectId: uuid().notNull(),
  /** From 1 in each thread, without gaps. */
  number: integer().notNull(),
  authorId: belongsTo(members),
  text: text().notNull(),
  mentionIds: uuid().array().notNull().default([]),
  /** The folded text, without its mentions. */
  searchText: text().notNull(),
  /** An earlier entry of the same thread. It needs no foreign key: their rows only go together. */
  quotedId: uuid(),
  createdAt: instant().notNull(),
  editedAt: instant(),
  deleted: boolean().notNull().default(false),
  version: version(),
};

export type EntriesTable = PgTableWithColumns<{
  name: string;
  schema: undefined;
  columns: BuildColumns<string, typeof columns, 'pg'>;
  dialect: 'pg';
}>;

/** Each kind of subject keeps its entries in a table of this shape, so that they go when it does. */
export function entriesTable(
  name: string,
  subjects: KeyedTable,
  moreIndexes: (
    table: BuildExtraConfigColumns<string, typeof columns, 'pg'>,
  ) => IndexBuilder[] = () => [],
): EntriesTable {
  return pgTable(name, columns, (table) => [
    foreignKey({
      name: `${name}_subject`,
      columns: [table.subjectId],
      foreignColumns: [subjects.id],
    }).onDelete('cascade'),
    uniqueIndex(`${name}_in_order`).on(table.subjectId, table.number),
    index(`${name}_author`).on(table.authorId),
    searchIndex(`${name}_keys`, table.searchText),
    ...moreIndexes(table),
  ]);
}

export const reactions = pgTable(
  'reactions',
  {
    subjectKind: text().$type<SubjectKind>().notNull(),
    subjectId: uuid().notNull(),
    /** 0 stands for the subject itself. */
    entryNumber: integer().notNull(),
    reaction: text().$type<Reaction>().notNull(),
    memberId: belongsTo(members),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({
      name: 'reactions_once_each',
      columns: [
        table.subjectId,
        table.entryNumber,
        table.subjectKind,
        table.reaction,
        table.memberId,
      ],
    }),
    index('reactions_member').on(table.memberId),
  ],
);

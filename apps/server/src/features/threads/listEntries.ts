import { EntryNumber } from '@office/core/subjects';
import type { Entry, EntryPage, EntryQuery, Quote } from '@office/core/threads';
import { and, between, eq, max, not, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { preparedForEach, type Slots } from '../../db/prepared';
import { countOf, jsonObject, onlyRow, subquery } from '../../db/sql';
import type { Context, MemberContext } from '../../http/context';
import { readCursor, toPage } from '../../http/paging';
import { found } from '../../http/refusal';
import { filesOn, presentFile } from '../files';
import { peopleOf, personOf } from '../organization';
import { abilitiesOn } from './policy';
import { getReactions, reactionsTo } from './reactions';
import type { EntriesTable } from './tables';
import type { Thread } from './thread';

/** The entries of a thread that are not removed. */
export function remainingEntries(
  entries: EntriesTable,
  subjectId: SQLWrapper | string,
): SQL | undefined {
  return and(eq(entries.subjectId, subjectId), not(entries.deleted));
}

export function entryCountOf(entries: EntriesTable, subjectId: SQLWrapper): SQL<number> {
  return countOf(entries, remainingEntries(entries, subjectId));
}

/** An entry as it reads now, so that no copy of a deleted text is ever kept. */
export function quoteOf(entries: EntriesTable, entryId: SQLWrapper): SQL<Quote | null> {
  const quoted = alias(entries, 'quoted');
  const quote = jsonObject<Quote>({
    id: quoted.id,
    number: quoted.number,
    author: personOf(quoted.authorId),
    text: quoted.text,
    mentions: peopleOf(quoted.mentionIds),
    deleted: quoted.deleted,
  });
  return subquery(
    sql`select ${quote} from ${entries} as ${quoted} where ${quoted.id} = ${entryId}`,
  );
}

const reader = {
  subjectKind: sql.placeholder('subjectKind'),
  subjectId: sql.placeholder('subjectId'),
  memberId: sql.placeholder('memberId'),
};

/** A reader of those entries of a thread that `which` picks. */
function entryReader<Values extends object>(
  which: (entries: EntriesTable, slots: Slots<Values>) => SQL,
): (context: MemberContext, thread: Thread, values: Values) => Promise<Entry[]> {
  const select = preparedForEach((db, slots: Slots<Values>, entries: EntriesTable) =>
    db
      .select({
        id: entries.id,
        number: entries.number,
        authorId: entries.authorId,
        author: personOf(entries.authorId),
        text: entries.text,
        mentions: peopleOf(entries.mentionIds),
        quotedId: entries.quotedId,
        quote: quoteOf(entries, entries.quotedId),
        createdAt: entries.createdAt,
        editedAt: entries.editedAt,
        deleted: entries.deleted,
        reactions: reactionsTo(
          {
            subjectKind: reader.subjectKind,
            subjectId: entries.subjectId,
            entryNumber: entries.number,
          },
          reader.memberId,
        ),
        files: filesOn({
          kind: reader.subjectKind,
          id: entries.subjectId,
          entryNumber: entries.number,
        }),
        version: entries.version,
      })
      .from(entries)
      .where(and(eq(entries.subjectId, reader.subjectId), which(entries, slots)))
      .orderBy(entries.number),
  );

  return async ({ db, caller }, thread, values) => {
    const { entries, kind, subjectId } = thread;
    const rows = await select(
      db,
      { ...values, ...kind, subjectId, memberId: caller.memberId },
      entries,
    );
    return rows.map((row) => ({
      ...row,
      [`${kind.subjectKind}Id`]: subjectId,
      files: row.files.map((file) => presentFile(file, caller, thread.host)),
      can: abilitiesOn(row, thread, caller),
    }));
  };
}

const readById = entryReader<{ id: string }>((entries, { id }) => eq(entries.id, id));
const readBetween = entryReader<{ first: number; last: number }>((entries, { first, last }) =>
  between(entries.number, first, last),
);

const selectLastNumber = preparedForEach(
  (db, { subjectId }: Slots<Thread>, entries: EntriesTable) =>
    db
      .select({ last: max(entries.number) })
      .from(entries)
      .where(eq(entries.subjectId, subjectId)),
);

export function getEntry(context: MemberContext, thread: Thread, id: string): Promise<Entry> {
  return readById(context, thread, { id }).then(found);
}

export async function lastNumberIn({ db }: Context, thread: Thread): Promise<number> {
  return onlyRow(await selectLastNumber(db, thread, thread.entries)).last ?? 0;
}

export async function listEntries(
  context: MemberContext,
  thread: Thread,
  { from, cursor, limit }: EntryQuery,
): Promise<Omit<EntryPage, 'madeCount'>> {
  const first = cursor ? readCursor(cursor, EntryNumber) + 1 : from;
  const [rows, lastNumber, { reactions }] = await Promise.all([
    readBetween(context, thread, { first, last: first + limit }),
    lastNumberIn(context, thread),
    getReactions(context, thread),
  ]);
  return {
    ...toPage(rows, limit, (entry) => entry.number),
    lastNumber,
    closed: thread.closed?.message ?? null,
    reactions,
  };
}

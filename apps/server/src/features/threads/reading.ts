import type { Person } from '@office/core/organization';
import {
  EntryNumber,
  type Entry,
  type EntryPage,
  type EntryQuery,
  type Quote,
} from '@office/core/threads';
import { and, between, eq, max, not, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { countOf, jsonList, jsonObject, onlyRow, subquery } from '../../db/sql';
import type { Context, MemberContext } from '../../http/context';
import { readCursor, toPage } from '../../http/paging';
import { found } from '../../http/refusal';
import { personOf } from '../organization';
import type { Thread } from './host';
import { abilitiesOn } from './policy';
import type { EntriesTable } from './tables';

/** How many entries of a subject are not removed. */
export function entryCountOf(entries: EntriesTable, subjectId: SQLWrapper): SQL<number> {
  return countOf(entries, and(eq(entries.subjectId, subjectId), not(entries.deleted)));
}

function peopleOf(memberIds: SQLWrapper): SQL<Person[]> {
  const id = sql`mentioned_id`;
  return subquery(sql`select ${jsonList(personOf(id), id)} from unnest(${memberIds}) as ${id}`);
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

async function selectEntries(
  { db, caller }: MemberContext,
  thread: Thread,
  which: SQL,
): Promise<Entry[]> {
  const { entries, kind, subjectId } = thread;
  const rows = await db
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
    })
    .from(entries)
    .where(and(eq(entries.subjectId, subjectId), which))
    .orderBy(entries.number);
  return rows.map((row) => ({
    ...row,
    [`${kind.subjectKind}Id`]: subjectId,
    can: abilitiesOn(row, thread, caller),
  }));
}

export function getEntry(context: MemberContext, thread: Thread, id: string): Promise<Entry> {
  return selectEntries(context, thread, eq(thread.entries.id, id)).then(found);
}

export async function lastNumberIn(
  { db }: Context,
  { entries, subjectId }: Thread,
): Promise<number> {
  const { last } = await db
    .select({ last: max(entries.number) })
    .from(entries)
    .where(eq(entries.subjectId, subjectId))
    .then(onlyRow);
  return last ?? 0;
}

export async function listEntries(
  context: MemberContext,
  thread: Thread,
  { from, cursor, limit }: EntryQuery,
): Promise<EntryPage> {
  const first = cursor ? readCursor(cursor, EntryNumber) + 1 : from;
  const [rows, lastNumber] = await Promise.all([
    selectEntries(context, thread, between(thread.entries.number, first, first + limit)),
    lastNumberIn(context, thread),
  ]);
  return {
    ...toPage(rows, limit, (entry) => entry.number),
    lastNumber,
    closed: thread.closed?.message ?? null,
  };
}

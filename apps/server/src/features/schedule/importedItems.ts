import { randomUUID } from 'node:crypto';

import { Id, Instant, type Page, type PageQuery } from '@office/core/common';
import type { CalendarImport } from '@office/core/imports';
import type { StoredItem } from '@office/core/schedule';
import { and, eq, gt, inArray, isNull, lte, notExists, or, sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Db } from '../../db/database';
import { inShortTransactions } from '../../db/shortTransactions';
import { inParts, stagingDeadline, type Staged } from '../../db/staging';
import type { MemberContext } from '../../http/context';
import { keyset, toPage } from '../../http/paging';
import { found } from '../../http/refusal';
import type { Job } from '../../services';
import { files } from '../files';
import { publishToMembers } from '../live';
import { isPresent } from './policy';
import { deleteSomeItems } from './eraseItems';
import { rowOf } from './storeItems';
import {
  scheduleComments as comments,
  scheduleImports as imports,
  scheduleItems as items,
} from './tables';

/** The items that one event of a calendar file becomes. The key is the same in every export. */
export interface ImportedEvent {
  key: string;
  items: StoredItem[];
}

/** The events of which the caller's schedule holds no item yet. */
export async function newEventsAmong<Event extends ImportedEvent>(
  { db, caller }: MemberContext,
  events: Event[],
): Promise<Event[]> {
  const keys = sql.param(events.map(({ key }) => key));
  const isKnown = sql`${items.importKey} = any(${keys}::text[])`;
  const [stored] = await db
    .select({ keys: sql<string[] | null>`json_agg(${items.importKey})` })
    .from(items)
    .where(and(eq(items.ownerId, caller.memberId), isKnown, isPresent));
  const known = new Set(stored?.keys);
  return events.filter(({ key }) => !known.has(key));
}

export async function finishedImportIds({ db, caller }: MemberContext): Promise<string[]> {
  const rows = await db
    .select({ id: imports.id })
    .from(imports)
    .where(and(eq(imports.ownerId, caller.memberId), isNull(imports.deletedAt)));
  return rows.map(({ id }) => id);
}

/** One live event stands for all of an import's items. */
function publishImport({ db, caller }: MemberContext, id: string): void {
  publishToMembers(db, [caller.memberId], { kind: 'scheduleItem', id });
}

export async function stageEvents(
  { db, now, caller }: MemberContext,
  name: string,
  events: ImportedEvent[],
): Promise<Staged<MemberContext>> {
  const id = randomUUID();
  await db.insert(imports).values({
    id,
    ownerId: caller.memberId,
    name,
    eventCount: events.length,
    createdAt: now,
    deletedAt: stagingDeadline(now),
  });

  function* rows(): Iterable<typeof items.$inferInsert> {
    for (const event of events) {
      yield* event.items.map((item) => ({ ...rowOf(item), importId: id, importKey: event.key }));
    }
  }

  return {
    parts: inParts(items, rows()),
    async reveal(context) {
      await context.db.update(imports).set({ deletedAt: null }).where(eq(imports.id, id));
      publishImport(context, id);
    },
  };
}

const newestFirst = keyset('desc', [imports.createdAt, imports.id], z.tuple([Instant, Id]));

export async function listImports(
  { db, caller }: MemberContext,
  { cursor, limit }: PageQuery,
): Promise<Page<CalendarImport>> {
  const { id, name, eventCount, createdAt, ownerId, deletedAt } = imports;
  const rows = await db
    .select({ id, name, eventCount, createdAt })
    .from(imports)
    .where(and(eq(ownerId, caller.memberId), isNull(deletedAt), newestFirst.after(cursor)))
    .orderBy(...newestFirst.order)
    .limit(limit + 1);
  return toPage(rows, limit, (last) => [last.createdAt, last.id]);
}

/** What was edited or added to since is the member's own work, and stays with all its series. */
export async function takeBackImport(
  context: MemberContext,
  id: string,
): Promise<{ kept: number }> {
  const { db, now, caller } = context;
  await db
    .update(imports)
    .set({ deletedAt: now })
    .where(and(eq(imports.id, id), eq(imports.ownerId, caller.memberId), isNull(imports.deletedAt)))
    .returning({ id: imports.id })
    .then(found);

  const isImported = eq(items.importId, id);
  const familyId = sql<string>`coalesce(${items.seriesId}, ${items.id})`;
  const hasComments = sql`exists (select from ${comments} where ${comments.subjectId} = ${items.id})`;
  const hasFiles = sql`exists (select from ${files} where ${files.subjectId} = ${items.id})`;
  const workedOn = db
    .select({ familyId })
    .from(items)
    .where(and(isImported, or(gt(items.version, 1), hasComments, hasFiles)));
  // As a join, it would be read anew for each item while the statistics know nothing of the import.
  const isWorkedOn = sql`(${inArray(familyId, workedOn)}) is true`;
  const kept = await db
    .update(items)
    .set({ importId: null })
    .where(and(isImported, isWorkedOn, isNull(items.cancelledAt)))
    .returning({ seriesId: items.seriesId });
  publishImport(context, id);
  return { kept: kept.filter(({ seriesId }) => !seriesId).length };
}

/** Gives whether any items may remain. A cancelled meeting's row stays, for its notice. */
async function deletePart(db: Db, now: Instant): Promise<boolean> {
  const isDue = lte(imports.deletedAt, now);
  const dueIds = db.select({ id: imports.id }).from(imports).where(isDue);
  const isLeft = isNull(items.cancelledAt);
  const remains = await deleteSomeItems(db, and(inArray(items.importId, dueIds), isLeft));

  const rest = db
    .select({ id: items.id })
    .from(items)
    .where(and(eq(items.importId, imports.id), isLeft));
  await db.delete(imports).where(and(isDue, notExists(rest)));
  return remains;
}

/** Deletes the items of imports that were taken back or cut short. */
export const clearDeletedImports: Job = ({ database, clock }, stopping) =>
  inShortTransactions(database, (db) => deletePart(db, clock()), stopping);

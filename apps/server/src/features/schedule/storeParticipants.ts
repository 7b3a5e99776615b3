import { invitesGroups, type StoredItem } from '@office/core/schedule';
import { dequal } from 'dequal/lite';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import type { Db } from '../../db/database';
import { idArray, isAnyOf } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { computedColumns } from './computedColumns';
import { shareRowsOf, sharesInThisItem, type ShareRow } from './shares';
import {
  scheduleInvitations as invitations,
  scheduleItems as items,
  scheduleParticipants as participants,
} from './tables';

/** The rows travel as one JSON value, since a large series has more than fit in parameters. */
async function upsertRows(db: Db, rows: ShareRow[]): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]).map(toSnakeCase);
  const listed = (prefix: string): SQLWrapper =>
    sql.raw(columns.map((name) => prefix + name).join());
  const json = rows.map((row) =>
    Object.fromEntries(Object.entries(row).map(([field, value]) => [toSnakeCase(field), value])),
  );
  await db.execute(sql`
    insert into ${participants} (${listed('')}, start_at, ends_by)
    select ${listed('share.')}, ${items.startAt}, ${items.endsBy}
    from json_populate_recordset(null::${participants}, ${JSON.stringify(json)}::text::json) as share
    join ${items} on ${items.id} = share.item_id
    on conflict (item_id, member_id) do update set (${listed('')}) = (${listed('excluded.')})`);
}

/** A deleted meeting keeps its participants, who are still to read that it was cancelled. */
export async function storeShares(
  db: Db,
  before: StoredItem[],
  after: StoredItem[],
): Promise<void> {
  const [stored, wanted] = [shareRowsOf(before), shareRowsOf(after)];
  const changed = [...wanted].flatMap(([key, row]) => (dequal(row, stored.get(key)) ? [] : row));
  const dropped = [...stored].flatMap(([key, row]) => (wanted.has(key) ? [] : row));
  await upsertRows(db, changed);

  // A date may hold a row that says no more than its series' did. `stored` lacks such a row.
  const touched = [...dropped, ...changed.filter(({ hasSingles }) => hasSingles)];
  const memberIds = new Set(touched.map(({ memberId }) => memberId));
  if (memberIds.size === 0) return;
  const kept = [...wanted.values()].filter(({ memberId }) => memberIds.has(memberId));
  const keptItemIds = idArray(kept.map(({ itemId }) => itemId));
  const keptMemberIds = idArray(kept.map(({ memberId }) => memberId));
  const itemIds = after.map(({ id }) => id);
  await db.delete(participants).where(sql`(item_id, member_id) in (
    select item_id, member_id from ${participants}
    where ${isAnyOf(participants.itemId, itemIds)} and ${isAnyOf(participants.memberId, [...memberIds])}
    except select * from unnest(${keptItemIds}, ${keptMemberIds}))`);
}

/** Makes dates that were edited alone into items of their own, with all the shares that they had. */
export async function takeOutOfSeries(db: Db, which: SQL): Promise<void> {
  await db.execute(sql`
    insert into ${participants}
      (item_id, start_at, ends_by, member_id, named, answer, has_own_reminder, reminder_minutes)
    select item_id, start_at, ends_by, member_id, named, answer, has_own_reminder, ${participants.reminderMinutes}
    from ${items}, lateral ${sharesInThisItem} where ${which}
    on conflict do nothing`);
  await db.update(items).set({ seriesId: null, seriesDate: null }).where(which);
}

/** Null stands for everyone. */
function groupsOf(item: StoredItem | undefined): (string | null)[] {
  if (!item || !invitesGroups(item)) return [];
  return item.everyone ? [null] : item.departmentIds;
}

export async function storeInvitations(
  { db, caller: { orgId } }: MemberContext,
  before: StoredItem[],
  after: StoredItem[],
): Promise<void> {
  const stored = new Map(before.map((item) => [item.id, item]));
  const changed = after.filter((item) => !dequal(groupsOf(item), groupsOf(stored.get(item.id))));
  if (changed.length === 0) return;
  const itemIds = changed.map(({ id }) => id);
  const rows = changed.flatMap((item) => {
    const reach = { itemId: item.id, startAt: item.startAt, endsBy: computedColumns(item).endsBy };
    return groupsOf(item).map((departmentId) => ({ ...reach, orgId, departmentId }));
  });
  await db.delete(invitations).where(isAnyOf(invitations.itemId, itemIds));
  if (rows.length > 0) await db.insert(invitations).values(rows);
}

/** Lets people who were taken off an item go on reading the title that it had, and no later one. */
export async function keepTitleFor(
  db: Db,
  memberIds: SQLWrapper,
  { id, title }: Pick<StoredItem, 'id' | 'title'>,
): Promise<void> {
  await db.execute(sql`
    insert into ${participants} (item_id, member_id, start_at, ends_by, named, last_title)
    select ${items.id}, former.id, ${items.startAt}, ${items.endsBy}, false, ${title}
    from (${memberIds}) as former (id) join ${items} on ${items.id} = ${id}
    on conflict (item_id, member_id) do update set last_title = excluded.last_title`);
}

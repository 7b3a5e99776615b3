import { TEMPLATE_LIMIT, type ActivityTask } from '@office/core/activities';
import { and, eq, isNotNull, isNull, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { doingPendingParts } from '../../db/shortTransactions';
import { countOf, isAnyOf, jsonList, jsonObject, subquery } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import type { Job } from '../../services';
import { publishCount } from '../live';
import { holdersOf, members } from '../organization';
import { applyAllotments, publishToOwners, type Allotment, type PlannedItem } from './allotments';
import { scheduleItems as items, pendingActivityItems as pending } from './tables';

/** More would hold up the embedded database for too long. */
const ITEMS_AT_ONCE = 500;
/** So long a description takes as long to write as another item does. */
const CHARACTERS_PER_ITEM = 1500;

/** How many items an allotment may write or delete. */
async function workOf(db: Db, { activityId, ownerIds, plan }: Allotment): Promise<number> {
  const templateIds = plan.flatMap(({ sourceTemplateId }) => sourceTemplateId ?? []);
  const isPlanned = or(
    isNull(items.sourceTemplateId),
    isAnyOf(items.sourceTemplateId, templateIds),
  );
  const dropped = await db.$count(
    items,
    and(
      eq(items.sourceActivityId, activityId),
      plan.length > 0 ? sql`not ${isPlanned}` : undefined,
    ),
  );
  const longest = Math.max(0, ...plan.map(({ description }) => description?.length ?? 0));
  const writtenEach = plan.length + Math.floor(longest / CHARACTERS_PER_ITEM);
  return ownerIds.length * writtenEach + Math.min(dropped, ownerIds.length * (TEMPLATE_LIMIT + 1));
}

/** Gives as much of an allotment as can be applied at once, and stores the rest as pending. */
async function firstPartOf(
  { db, caller, isEmbedded, beforeReplying }: MemberContext,
  whole: Allotment,
): Promise<Allotment> {
  if (!isEmbedded || !beforeReplying) return whole;
  const { ownerIds } = whole;
  const work = ownerIds.length > 1 ? await workOf(db, whole) : 0;
  if (work <= ITEMS_AT_ONCE) return whole;

  const size = Math.ceil((ITEMS_AT_ONCE * ownerIds.length) / work);
  // The caller comes first, since the reply shows their own tasks.
  const line = ownerIds.toSorted(
    (one, other) => Number(other === caller.memberId) - Number(one === caller.memberId),
  );
  const parts: Allotment[] = [];
  while (line.length > 0) parts.push({ ...whole, ownerIds: line.splice(0, size) });
  const [first = whole, ...rest] = parts;
  if (rest.length > 0) {
    await db.insert(pending).values(rest);
    beforeReplying(applyPendingActivityItems);
  }
  return first;
}

/**
 * Makes members' items of activities match their plans. Items that stay keep their id, tick and
 * reminder. An empty plan removes them all.
 */
export async function reconcileActivityItems(
  context: MemberContext,
  allotments: Allotment[],
): Promise<void> {
  const firstParts = await Promise.all(allotments.map((whole) => firstPartOf(context, whole)));
  await applyAllotments(context.db, firstParts);
}

async function applyPendingPart(db: Db, part: typeof pending.$inferSelect): Promise<void> {
  // The items of a deleted account were erased, and must not come back.
  const owners = await db
    .select({ id: members.id })
    .from(members)
    .where(and(isAnyOf(members.id, part.ownerIds), isNotNull(members.userId)));
  const ownerIds = owners.map(({ id }) => id);
  await applyAllotments(db, [{ ...part, ownerIds, plan: part.plan as PlannedItem[] }]);
}

export const applyPendingActivityItems: Job = doingPendingParts(pending, applyPendingPart);

/** Participants' items only show the room. It is the activity that books it. */
export async function takeRoomFromActivityItems(
  context: MemberContext,
  activityId: string,
): Promise<void> {
  const touched = await context.db
    .update(items)
    .set({ roomId: null })
    .where(and(eq(items.sourceActivityId, activityId), isNotNull(items.roomId)))
    .returning({ id: items.id, ownerId: items.ownerId });
  publishToOwners(context.db, touched);
}

function isTaskOf(activityId: SQLWrapper, ownerId: SQLWrapper): SQL | undefined {
  return and(
    eq(items.sourceActivityId, activityId),
    eq(items.ownerId, ownerId),
    isNotNull(items.sourceTemplateId),
  );
}

export function activityTasksOf(activityId: SQLWrapper, ownerId: SQLWrapper): SQL<ActivityTask[]> {
  const task = jsonObject<ActivityTask>({
    templateId: items.sourceTemplateId,
    itemId: items.id,
    done: items.done,
  });
  return subquery(
    sql`select ${jsonList(task, items.id)} from ${items} where ${isTaskOf(activityId, ownerId)}`,
  );
}

export function activityTasksDoneBy(activityId: SQLWrapper, ownerId: SQLWrapper): SQL<number> {
  return countOf(items, and(isTaskOf(activityId, ownerId), items.done));
}

/** Organizers follow the preparation. The event names no activity, since some may not see it. */
export async function publishPreparation(context: MemberContext): Promise<void> {
  const organizers = await holdersOf(context, 'organize_activity');
  publishCount(context, organizers, { kind: 'preparation', id: context.caller.orgId });
}

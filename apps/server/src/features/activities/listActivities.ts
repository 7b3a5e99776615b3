import type { Activity, ActivityQuery, ActivityView } from '@office/core/activities';
import { Id, Instant, type Page } from '@office/core/common';
import { and, eq, gt, lt, lte, ne, not, or, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import { preparedList, type Slots } from '../../db/prepared';
import type { MemberContext, Viewer } from '../../http/context';
import { keyset, toPage, type Keyset } from '../../http/paging';
import { matching } from '../matching';
import { audienceFilter } from '../organization';
import { activityFields, me, present } from './getActivity';
import { visibleActivity } from './policy';
import { activitySearch } from './search';
import { activities, signups } from './tables';
import { isSeated, isWaiting } from './waitingList';

const now = sql.placeholder('now');
const hasEnded = lte(activities.endAt, now);
const isInScope = and(
  gt(activities.endAt, sql.placeholder('from')),
  lt(activities.startAt, sql.placeholder('to')),
);

export function whereI(standing: SQL): SQL {
  return sql`${activities.id} = any(array(
    select ${signups.activityId} from ${signups} where ${signups.memberId} = ${me} and ${standing}))`;
}

const isMine = or(
  eq(activities.organizerId, me),
  whereI(isSeated),
  and(whereI(isWaiting), not(hasEnded)),
);

export const lacksMyFeedback = and(
  hasEnded,
  sql`${activities.endAt} > ${now}::timestamptz - interval '30 days'`,
  ne(activities.status, 'cancelled'),
  whereI(isSeated),
  sql`${activityFields.myFeedback} is null`,
);

interface Order extends Keyset {
  keyOf(activity: Activity, now: Instant): unknown[];
}

const latestFirst: Order = {
  ...keyset('desc', [activities.endAt, activities.id], z.tuple([Instant, Id])),
  keyOf: ({ endAt, id }) => [endAt, id],
};

const distance = sql`1000 * case when ${hasEnded}
  then -extract(epoch from ${activities.endAt}) else extract(epoch from ${activities.startAt}) end`;

/** What is coming, soonest first, and then what is past, latest first. */
const nearestFirst: Order = {
  ...keyset('asc', [hasEnded, distance, activities.id], z.tuple([z.boolean(), z.int(), Id])),
  keyOf: ({ startAt, endAt, id }, at) =>
    endAt <= at ? [true, -Date.parse(endAt), id] : [false, Date.parse(startAt), id],
};

const matchingActivities = matching(activitySearch);

type List = (context: MemberContext, query: ActivityQuery) => Promise<Page<Activity>>;

function listOf(condition: SQL | undefined, sorting: Order): List {
  const select = preparedList((db, viewer: Slots<Viewer>, narrowing) =>
    db
      .select(activityFields)
      .from(activities)
      .where(and(visibleActivity(viewer), isInScope, condition, narrowing))
      .orderBy(...sorting.order),
  );

  return async (context, { q, cursor, limit, from = '-infinity', to = 'infinity', ...filter }) => {
    const values = { ...context.caller, now: context.now, from, to };
    const narrowing = and(
      audienceFilter(activities.audience, filter, context.caller),
      ...(await matchingActivities(context, q)),
      sorting.after(cursor),
    );
    const rows = await select(context.db, values, limit + 1, narrowing);
    return toPage(
      rows.map((row) => present(context, row)),
      limit,
      (last) => sorting.keyOf(last, context.now),
    );
  };
}

const LISTS: Record<ActivityView, List> = {
  all: listOf(undefined, latestFirst),
  upcoming: listOf(not(hasEnded), nearestFirst),
  mine: listOf(isMine, nearestFirst),
  past: listOf(hasEnded, latestFirst),
  unrated: listOf(lacksMyFeedback, latestFirst),
};

export const listActivities: List = (context, query) => LISTS[query.view](context, query);

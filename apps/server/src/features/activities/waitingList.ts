import { and, eq, lte, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { countOf } from '../../db/sql';
import { signups } from './tables';

// Literals, so that the partial index serves prepared statements too.
export const isSeated = sql`${signups.standing} = 'seated'`;
export const isWaiting = sql`${signups.standing} = 'waiting'`;
export const isSignedUp = sql`${signups.standing} <> 'cancelled'`;

const earlier = alias(signups, 'earlier');
const waitingUpToHere = countOf(
  sql`${signups} as ${earlier}`,
  and(
    eq(earlier.activityId, signups.activityId),
    sql`${earlier.standing} = 'waiting'`,
    lte(earlier.turn, signups.turn),
  ),
);

/** A sign-up's place on the waiting list, from 1. */
export const waitingPlace: SQL<number | null> =
  sql`case when ${isWaiting} then ${waitingUpToHere} end`;

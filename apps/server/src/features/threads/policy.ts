import type { Entry } from '@office/core/threads';
import { and, or, type SQL } from 'drizzle-orm';

import { isAnyOf } from '../../db/sql';
import type { Caller } from '../../http/context';
import { activeColleague, holds, members } from '../organization';
import type { Thread } from './host';

/** Whether a row of `members` is an active colleague who sees the thread. */
export function seesThread({ audience }: Thread, caller: Caller): SQL | undefined {
  const { orgId, departmentIds = [], memberIds = [] } = audience;
  return and(
    activeColleague(caller),
    orgId
      ? undefined
      : or(isAnyOf(members.departmentId, departmentIds), isAnyOf(members.id, memberIds)),
  );
}

export function isAuthor({ authorId }: Pick<Entry, 'authorId'>, caller: Caller): boolean {
  return authorId === caller.memberId;
}

export function mayRemove(entry: Pick<Entry, 'authorId'>, caller: Caller): boolean {
  return isAuthor(entry, caller) || holds(caller, 'moderate');
}

export function abilitiesOn(
  entry: Pick<Entry, 'authorId' | 'deleted'>,
  { closed }: Thread,
  caller: Caller,
): Entry['can'] {
  return {
    edit: !entry.deleted && !closed && isAuthor(entry, caller),
    delete: !entry.deleted && mayRemove(entry, caller),
  };
}

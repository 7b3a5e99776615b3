import type { Entry } from '@office/core/threads';
import type { SQL } from 'drizzle-orm';

import type { Caller } from '../../http/context';
import { holds, membersIn } from '../organization';
import type { Thread } from './thread';

/** Whether a row of `members` is an active colleague who sees the thread. */
export function seesThread({ audience }: Thread, caller: Caller): SQL {
  return membersIn(audience, caller);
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

import type { BoardOutline } from '@office/core/boards';
import { fold } from '@office/core/common';
import type { BoardImportReport } from '@office/core/imports';
import { eq } from 'drizzle-orm';

import { isAnyOf } from '../../../db/sql';
import type { MemberContext } from '../../../http/context';
import { invalid } from '../../../http/refusal';
import { accounts } from '../../auth';
import { possibleOwners } from '../../boards';
import { holds, members, personOf } from '../../organization';
import { grouped } from '../grouped';

/** The same for "Sam Sales", "SALES Sam" and "sam.sales@example.com". */
function wordsOf(name: string): string {
  const words = fold(name.replace(/(?<=.)@.*/, '')).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [name];
  return [...words].sort().join(' ');
}

/** A name that fits two colleagues is matched to neither. `corrections` are the query's `person`. */
export async function matchPeople(
  { db, caller }: MemberContext,
  names: string[],
  corrections: string[] = [],
  board?: BoardOutline,
): Promise<BoardImportReport['people']> {
  if (names.length === 0) return [];
  const colleagues = await db
    .select({ id: members.id, name: members.displayName, email: accounts.email })
    .from(members)
    .innerJoin(accounts, eq(accounts.id, members.userId))
    .where(possibleOwners(caller, board));
  const byName = grouped(colleagues, ({ name }) => wordsOf(name));
  // Only administrators may learn whose an address is.
  const byAddress = grouped(
    colleagues.filter(({ id }) => id === caller.memberId || holds(caller, 'manage_org')),
    ({ email }) => email,
  );

  const ids = names.map((name) => {
    const [only, ...others] = byAddress.get(name.toLowerCase()) ?? byName.get(wordsOf(name)) ?? [];
    return others.length === 0 ? only?.id : undefined;
  });
  for (const [position, id] of corrections.map((correction) => correction.split(':'))) {
    if (id && !colleagues.some((colleague) => colleague.id === id)) {
      throw invalid({ person: 'Choose someone who can work on this board.' });
    }
    if (Number(position) < names.length) ids[Number(position)] = id;
  }

  const matched = await db
    .select({ member: personOf(members.id) })
    .from(members)
    .where(
      isAnyOf(
        members.id,
        ids.flatMap((id) => id || []),
      ),
    );
  return names.map((name, position) => ({
    name,
    member: matched.find(({ member }) => member.id === ids[position])?.member ?? null,
  }));
}

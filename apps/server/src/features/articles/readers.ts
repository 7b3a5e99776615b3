import type { Article } from '@office/core/articles';
import { EVERYONE, type Audience } from '@office/core/audiences';
import { desc, sql } from 'drizzle-orm';

import { idArray } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { holdersIn, holdersOf, holds, members, membersIn } from '../organization';
import { audienceOf, type Access } from './policy';

/** The editors who see a published article. */
export function editorsOf(context: MemberContext, article: Access): Promise<Audience> {
  return holdersIn(context, article.audience && audienceOf(article), 'publish_article');
}

/**
 * Who in an audience looks after an article whose author has left. Editors come first, then the
 * `preferredIds` in their order, and then whoever joined first.
 */
export async function caretakerIn(
  context: MemberContext,
  audience: Audience,
  preferredIds: string[] = [],
): Promise<string | undefined> {
  const { db, caller } = context;
  const isEditor = membersIn(await holdersOf(context, 'publish_article'), caller);
  const preference = sql`array_position(${idArray(preferredIds)}, ${members.id})`;
  const [first] = await db
    .select({ id: members.id })
    .from(members)
    .where(membersIn(audience, caller))
    .orderBy(desc(isEditor), preference, members.joinedAt, members.id)
    .limit(1);
  return first?.id;
}

/** Whether the caller, who is no editor, is all that a former member's limited article has. */
export async function isLastResortOf(
  context: MemberContext,
  { status, audience, author }: Pick<Article, 'status' | 'audience' | 'author'>,
): Promise<boolean> {
  const { caller } = context;
  const isOrphan = status === 'published' && audience !== EVERYONE && author.status === 'removed';
  if (!isOrphan || holds(caller, 'publish_article')) return false;
  return (await caretakerIn(context, audience)) === caller.memberId;
}

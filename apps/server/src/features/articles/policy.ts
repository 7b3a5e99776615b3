import type { Article } from '@office/core/articles';
import { EVERYONE, limitedTo, type Audience } from '@office/core/audiences';
import { sql, type SQL } from 'drizzle-orm';

import type { Bound } from '../../db/prepared';
import { subquery } from '../../db/sql';
import type { Caller, Viewer } from '../../http/context';
import { holds, inAudience, type AnyMember } from '../organization';
import { articleConfirmations as confirmations, articles } from './tables';

// Literals, so that prepared statements are planned for these very values.
export const isPublished = sql`${articles.status} = 'published'`;
export const isDraft = sql`${articles.status} = 'draft'`;

export function visibleArticle({ orgId, memberId }: Bound<Viewer>): SQL {
  return sql`(${articles.orgId} = ${orgId} and (${isPublished} or ${articles.authorId} = ${memberId}))`;
}

/** Those for whom `visibleArticle` holds. */
export function audienceOf({
  status,
  authorId,
}: Pick<Article, 'id' | 'status' | 'authorId'>): Audience {
  return status === 'published' ? EVERYONE : limitedTo({ memberIds: [authorId] });
}

/** Who is told of an announcement. In the API, no departments means everyone. */
export function announcedTo({ departmentIds = [] }: { departmentIds?: string[] }): Audience {
  return departmentIds.length > 0 ? limitedTo({ departmentIds }) : EVERYONE;
}

export const asksForConfirmation = sql<boolean>`(${articles.mustRead} and ${articles.type} = 'announcement' and ${isPublished})`;

export function isAskedToConfirm(member: AnyMember): SQL {
  return sql`(${asksForConfirmation} and ${articles.authorId} <> ${member.memberId}
    and ${inAudience(articles.announcedTo, member)})`;
}

export function confirmedAt({ memberId }: AnyMember): SQL {
  return subquery(sql`select ${confirmations.confirmedAt} from ${confirmations}
    where ${confirmations.articleId} = ${articles.id} and ${confirmations.memberId} = ${memberId}`);
}

export function awaitsConfirmation(reader: AnyMember): SQL<boolean> {
  return sql<boolean>`(${isAskedToConfirm(reader)} and ${confirmedAt(reader)} is null)`;
}

export function abilitiesOn(
  { status, asksForConfirmation }: Pick<Article, 'status'> & { asksForConfirmation: boolean },
  caller: Caller,
): Article['can'] {
  const isEditor = holds(caller, 'publish_article');
  return {
    edit: isEditor,
    // Whoever sees a draft wrote it, and may still drop it once they are no longer an editor.
    delete: isEditor || status === 'draft',
    seeConfirmations: isEditor && asksForConfirmation,
  };
}

import type { Article } from '@office/core/articles';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Bound } from '../../db/prepared';
import { subquery } from '../../db/sql';
import type { Caller, Viewer } from '../../http/context';
import type { Audience } from '../live';
import type { SubjectTitle } from '../notices';
import { holds } from '../organization';
import { articleReads as reads, articles } from './tables';

/** One member, or the columns of each member in turn. */
type Reader = Record<'memberId' | 'departmentId', SQLWrapper | string | null>;

// Literals, so that prepared statements are planned for these very values.
export const isPublished = sql`${articles.status} = 'published'`;
export const isDraft = sql`${articles.status} = 'draft'`;

export function visibleArticle({ orgId, memberId }: Bound<Viewer>): SQL {
  return sql`(${articles.orgId} = ${orgId} and (${isPublished} or ${articles.authorId} = ${memberId}))`;
}

/** Those for whom `visibleArticle` holds. */
export function audienceOf({
  status,
  orgId,
  authorId,
}: Pick<Article, 'status' | 'orgId' | 'authorId'>): Audience {
  return status === 'published' ? { orgId } : { memberIds: [authorId] };
}

export const articleTitle: SubjectTitle = (viewer, id) =>
  subquery(
    sql`select ${articles.title} from ${articles} where ${articles.id} = ${id} and ${visibleArticle(viewer)}`,
  );

/** Whether an announcement to these departments, or to everyone if none, reaches a department. */
export function reaches(departmentIds: SQLWrapper, departmentId: Reader['departmentId']): SQL {
  return sql`(cardinality(${departmentIds}) = 0 or (${departmentId} = any(${departmentIds})) is true)`;
}

export const asksForConfirmation = sql<boolean>`(${articles.mustRead} and ${articles.type} = 'announcement' and ${isPublished})`;

export function isAskedToConfirm({ memberId, departmentId }: Reader): SQL {
  return sql`(${asksForConfirmation} and ${articles.authorId} <> ${memberId}
    and ${reaches(articles.departmentIds, departmentId)})`;
}

export function confirmedAt({ memberId }: Reader): SQL {
  return subquery(sql`select ${reads.confirmedAt} from ${reads}
    where ${reads.articleId} = ${articles.id} and ${reads.memberId} = ${memberId}`);
}

export function awaitsConfirmation(reader: Reader): SQL<boolean> {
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

import type { Article } from '@office/core/articles';
import { EVERYONE, limitedTo, withMembers, type Audience } from '@office/core/audiences';
import { sql, type SQL } from 'drizzle-orm';

import type { Bound } from '../../db/prepared';
import { subquery } from '../../db/sql';
import type { Caller, Viewer } from '../../http/context';
import { holds, inAudience, type AnyMember } from '../organization';
import {
  articleConfirmations as confirmations,
  articleRevisions as revisions,
  articles,
  movedReaders,
} from './tables';

/** What decides who sees an article. */
export type Access = Pick<Article, 'id' | 'status' | 'audience' | 'authorId' | 'holderId'>;

// Literals, so that prepared statements are planned for these very values.
export const isPublished = sql`${articles.status} = 'published'`;
const isDraft = sql`${articles.status} = 'draft'`;

export function draftOf({ memberId }: Bound<Pick<Viewer, 'memberId'>>): SQL {
  return sql`(${isDraft} and (${articles.authorId} = ${memberId} or ${articles.holderId} = ${memberId}))`;
}

export function publishedFor(viewer: Bound<Viewer>): SQL {
  return sql`(${articles.orgId} = ${viewer.orgId} and ${isPublished}
    and (${inAudience(articles.audience, viewer)} or ${articles.authorId} = ${viewer.memberId}))`;
}

export function visibleArticle(viewer: Bound<Viewer>): SQL {
  return sql`(${publishedFor(viewer)} or ${draftOf(viewer)})`;
}

/** Those for whom `visibleArticle` holds. */
export function audienceOf({ status, audience, authorId, holderId }: Access): Audience {
  return status === 'published'
    ? withMembers(audience, [authorId])
    : limitedTo({ memberIds: [authorId, holderId ?? authorId] });
}

/** For someone who sees the article: whether they could have seen a revision of it. */
export function visibleRevision(viewer: Viewer): SQL {
  return sql`(${inAudience(revisions.audience, viewer)}
    or ${viewer.memberId} in (${articles.authorId}, ${revisions.editorId}))`;
}

/** Who in its audience is told of an announcement. In the API, no departments means all of them. */
export function announcedTo({ departmentIds = [] }: { departmentIds?: string[] }): Audience {
  return departmentIds.length > 0 ? limitedTo({ departmentIds }) : EVERYONE;
}

export const asksForConfirmation = sql<boolean>`(${articles.mustRead} and ${articles.type} = 'announcement' and ${isPublished})`;

/** Whoever was asked as part of a department stays asked after a move, while they see the article. */
export function isAskedToConfirm(member: AnyMember): SQL {
  const beforeMove = { departmentId: movedReaders.departmentId, roleId: null, memberId: null };
  const wasAsked = sql`exists (select from ${movedReaders}
    where ${movedReaders.articleId} = ${articles.id} and ${movedReaders.memberId} = ${member.memberId}
      and ${inAudience(articles.announcedTo, beforeMove)})`;
  return sql`(${asksForConfirmation} and ${articles.authorId} <> ${member.memberId}
    and ${inAudience(articles.audience, member)}
    and (${inAudience(articles.announcedTo, member)} or ${wasAsked}))`;
}

function confirmationsBy({ memberId }: AnyMember): SQL {
  return sql`from ${confirmations}
    where ${confirmations.articleId} = ${articles.id} and ${confirmations.memberId} = ${memberId}`;
}

export function confirmedRevision(member: AnyMember): SQL<number | null> {
  return subquery(sql`select max(${confirmations.revision}) ${confirmationsBy(member)}`);
}

/** Null once the member has been asked again. */
export function confirmedAt(member: AnyMember): SQL {
  return subquery(sql`select max(${confirmations.confirmedAt}) ${confirmationsBy(member)}
    and ${confirmations.revision} >= ${articles.askedRevision}`);
}

export function awaitsConfirmation(reader: AnyMember): SQL<boolean> {
  return sql<boolean>`(${isAskedToConfirm(reader)} and ${confirmedAt(reader)} is null)`;
}

interface Circumstances extends Pick<Article, 'status'> {
  asksForConfirmation: boolean;
  /** The caller is the longest-standing reader of an article that no editor sees any more. */
  isLastResort: boolean;
}

export function abilitiesOn(
  { status, asksForConfirmation, isLastResort }: Circumstances,
  caller: Caller,
): Article['can'] {
  const isEditor = holds(caller, 'publish_article');
  return {
    edit: isEditor,
    unpublish: status === 'published' && (isEditor || isLastResort),
    // Whoever sees a draft holds it, and may drop it without being an editor.
    delete: isEditor || status === 'draft',
    seeConfirmations: isEditor && asksForConfirmation,
  };
}

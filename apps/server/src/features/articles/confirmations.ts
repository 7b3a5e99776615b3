import type { Article, Confirmations, ReaderQuery } from '@office/core/articles';
import { HOUR, shiftInstant, type Page } from '@office/core/common';
import type { Member } from '@office/core/organization';
import { and, count, eq, isNull, not, sql, type SQL } from 'drizzle-orm';

import { keepRow } from '../../db/locks';
import type { MemberContext } from '../../http/context';
import { conflict } from '../../http/refusal';
import { publish, publishCount, publishToMembers } from '../live';
import { markNoticesRead, notices, notify } from '../notices';
import {
  activeColleague,
  departments,
  eachMember,
  holdersOf,
  listMembers,
  members,
  requirePermission,
} from '../organization';
import { getArticle, getArticleState, lockAsEditor } from './getArticle';
import { isAskedToConfirm } from './policy';
import { articleConfirmations, articleReads as reads, articles } from './tables';

function readOfEachMember(articleId: string): SQL | undefined {
  return and(
    eq(articleConfirmations.articleId, articleId),
    eq(articleConfirmations.memberId, members.id),
  );
}

/** Notices of its comments stay unread: those may be far down the page. */
function markArticleNoticesRead(context: MemberContext, id: string): Promise<void> {
  const about = and(eq(notices.subjectKind, 'article'), eq(notices.subjectId, id));
  return markNoticesRead(context, and(about, isNull(notices.entryNumber)));
}

export async function markRead(context: MemberContext, id: string): Promise<void> {
  const { db, caller } = context;
  keepRow(db, articles, id);
  await getArticleState(context, id);
  await db.insert(reads).values({ articleId: id, memberId: caller.memberId }).onConflictDoNothing();
  await markArticleNoticesRead(context, id);
  publishToMembers(db, [caller.memberId], { kind: 'article', id });
}

export async function confirm(context: MemberContext, id: string): Promise<Article> {
  const { db, now, caller } = context;
  keepRow(db, articles, id);
  const article = await getArticle(context, id);
  if (article.confirmedAt) return article;
  if (!article.awaitsConfirmation) {
    throw conflict('not_asked', 'You are not asked to confirm this article.');
  }
  const reader = { articleId: id, memberId: caller.memberId };
  await db.insert(reads).values(reader).onConflictDoNothing();
  await db
    .insert(articleConfirmations)
    .values({ ...reader, revision: 1, confirmedAt: now })
    .onConflictDoNothing();
  await markArticleNoticesRead(context, id);
  const editors = await holdersOf(context, 'publish_article');
  publishCount(context, editors, { kind: 'article', id });
  return { ...article, read: true, awaitsConfirmation: false, confirmedAt: now };
}

export async function getConfirmations(context: MemberContext, id: string): Promise<Confirmations> {
  const { db, caller } = context;
  const { remindedAt } = await getArticleState(context, id);
  requirePermission(caller, 'publish_article');
  const tallies = await db
    .select({
      id: departments.id,
      name: departments.name,
      asked: count(),
      confirmed: count(articleConfirmations.confirmedAt),
    })
    .from(members)
    .innerJoin(articles, and(eq(articles.id, id), isAskedToConfirm(eachMember)))
    .leftJoin(articleConfirmations, readOfEachMember(id))
    .leftJoin(departments, eq(departments.id, members.departmentId))
    .where(activeColleague(caller))
    .groupBy(departments.id)
    .orderBy(departments.name, departments.id);
  const total = (field: 'asked' | 'confirmed'): number =>
    tallies.reduce((sum, tally) => sum + tally[field], 0);
  return { asked: total('asked'), confirmed: total('confirmed'), remindedAt, departments: tallies };
}

/** The members who are asked to confirm an article and have done so, or have not. */
function askedMembers(id: string, confirmed: boolean): SQL {
  const isAsked = sql`(select ${isAskedToConfirm(eachMember)} from ${articles} where ${articles.id} = ${id})`;
  const hasConfirmed = sql`exists (select from ${articleConfirmations} where ${readOfEachMember(id)})`;
  return sql`${isAsked} and ${confirmed ? hasConfirmed : not(hasConfirmed)}`;
}

export async function listReaders(
  context: MemberContext,
  id: string,
  { confirmed, ...query }: ReaderQuery,
): Promise<Page<Member>> {
  await getArticleState(context, id);
  requirePermission(context.caller, 'publish_article');
  return listMembers(context, query, askedMembers(id, confirmed));
}

export async function remind(context: MemberContext, id: string): Promise<Confirmations> {
  const { db, now, caller } = context;
  await lockAsEditor(context, id);
  const confirmations = await getConfirmations(context, id);
  const { asked, confirmed, remindedAt } = confirmations;
  if (confirmed === asked) throw conflict('nobody_to_remind', 'There is nobody left to remind.');
  if (remindedAt && now < shiftInstant(remindedAt, HOUR)) {
    throw conflict('just_reminded', 'They were reminded less than an hour ago.');
  }
  const rest = db
    .select({ id: members.id })
    .from(members)
    .where(and(activeColleague(caller), askedMembers(id, false)));
  await notify(context, rest, {
    kind: 'confirmation_reminder',
    subjectKind: 'article',
    subjectId: id,
  });
  await db.update(articles).set({ remindedAt: now }).where(eq(articles.id, id));
  publish(context, await holdersOf(context, 'publish_article'), { kind: 'article', id });
  return { ...confirmations, remindedAt: now };
}

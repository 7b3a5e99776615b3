import type { Confirmations, ReaderQuery } from '@office/core/articles';
import { HOUR, shiftInstant, type Page } from '@office/core/common';
import type { NoticeKind } from '@office/core/notices';
import type { Member } from '@office/core/organization';
import {
  and,
  count,
  eq,
  isNotNull,
  isNull,
  notInArray,
  or,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';

import type { MemberContext } from '../../http/context';
import { conflict } from '../../http/refusal';
import type { AfterCommit } from '../../http/route';
import { publish } from '../live';
import { notify } from '../notices';
import {
  activeColleague,
  departments,
  eachMember,
  listMembers,
  members,
  membersIn,
  requirePermission,
} from '../organization';
import { getArticleState, lockAsEditor, type ArticleState } from './getArticle';
import { confirmedAt, isAskedToConfirm } from './policy';
import { editorsOf } from './readers';
import { articleConfirmations as confirmations, articles, movedReaders } from './tables';

/** All who can have been asked to confirm, in a form that spares reading the rest of the company. */
function mayBeAsked({ caller }: MemberContext, article: ArticleState): SQL | undefined {
  const hasMoved = sql`${members.id} = any(array(
    select ${movedReaders.memberId} from ${movedReaders} where ${movedReaders.articleId} = ${article.id}))`;
  const isTold = membersIn(article.announcedTo, caller);
  return and(membersIn(article.audience, caller), or(isTold, hasMoved));
}

export async function getConfirmations(context: MemberContext, id: string): Promise<Confirmations> {
  const { db, caller } = context;
  const article = await getArticleState(context, id);
  requirePermission(caller, 'publish_article');
  const latest = db
    .select({
      memberId: confirmations.memberId,
      revision: sql`max(${confirmations.revision})`.as('confirmed_revision'),
    })
    .from(confirmations)
    .where(eq(confirmations.articleId, id))
    .groupBy(confirmations.memberId)
    .as('latest');
  const rows = await db
    .select({
      id: departments.id,
      name: departments.name,
      asked: count(),
      confirmed: count(latest.memberId),
      outdated: count(sql`nullif(${latest.revision}, ${articles.revision})`),
    })
    .from(members)
    .innerJoin(articles, and(eq(articles.id, id), isAskedToConfirm(eachMember)))
    .leftJoin(
      latest,
      sql`${latest.memberId} = ${members.id} and ${latest.revision} >= ${articles.askedRevision}`,
    )
    .leftJoin(departments, eq(departments.id, members.departmentId))
    .where(mayBeAsked(context, article))
    .groupBy(departments.id)
    .orderBy(departments.name, departments.id);
  const total = (field: 'asked' | 'confirmed' | 'outdated'): number =>
    rows.reduce((sum, row) => sum + row[field], 0);
  return {
    asked: total('asked'),
    confirmed: total('confirmed'),
    outdated: total('outdated'),
    remindedAt: article.remindedAt,
    departments: rows.map(({ id, name, asked, confirmed }) => ({ id, name, asked, confirmed })),
  };
}

/** The members who are asked to confirm an article and have done so, or have not. */
function askedMembers(id: string, confirmed: boolean): SQL {
  const answer = (confirmed ? isNotNull : isNull)(confirmedAt(eachMember));
  return sql`(select ${isAskedToConfirm(eachMember)} and ${answer}
    from ${articles} where ${articles.id} = ${id})`;
}

export async function listReaders(
  context: MemberContext,
  id: string,
  { confirmed, ...query }: ReaderQuery,
): Promise<Page<Member>> {
  const article = await getArticleState(context, id);
  requirePermission(context.caller, 'publish_article');
  return listMembers(
    context,
    query,
    and(mayBeAsked(context, article), askedMembers(id, confirmed)),
  );
}

/** A select of the members who have yet to confirm. */
function unconfirmedIds(context: MemberContext, id: string): SQLWrapper {
  const confirmed = context.db
    .select({ id: confirmations.memberId })
    .from(confirmations)
    .innerJoin(articles, eq(articles.id, confirmations.articleId))
    .where(sql`${articles.id} = ${id} and ${confirmations.revision} >= ${articles.askedRevision}`);
  return context.db
    .select({ id: members.id })
    .from(members)
    .innerJoin(articles, and(eq(articles.id, id), isAskedToConfirm(eachMember)))
    .where(and(activeColleague(context.caller), notInArray(members.id, confirmed)));
}

export function notifyUnconfirmed(
  context: MemberContext,
  id: string,
  kind: NoticeKind,
): Promise<void> {
  return notify(context, unconfirmedIds(context, id), {
    kind,
    subjectKind: 'article',
    subjectId: id,
  });
}

export async function remind(
  context: MemberContext,
  id: string,
): Promise<AfterCommit<Confirmations>> {
  const { db, now } = context;
  const article = await lockAsEditor(context, id);
  const { remindedAt } = await getArticleState(context, id);
  const { rowCount } = await db.execute(sql`select where exists ${unconfirmedIds(context, id)}`);
  if (rowCount === 0) throw conflict('nobody_to_remind', 'There is nobody left to remind.');
  if (remindedAt && now < shiftInstant(remindedAt, HOUR)) {
    throw conflict('just_reminded', 'They were reminded less than an hour ago.');
  }
  await notifyUnconfirmed(context, id, 'confirmation_reminder');
  await db.update(articles).set({ remindedAt: now }).where(eq(articles.id, id));
  publish(context, await editorsOf(context, article), { kind: 'article', id });
  // Counting a large company takes as long as all the above, so others get a turn in between.
  return (_services, transact) => transact((later) => getConfirmations(later, id));
}

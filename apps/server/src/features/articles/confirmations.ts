import type { Article, NewConfirmation } from '@office/core/articles';
import { and, eq, lt } from 'drizzle-orm';

import { keepRow } from '../../db/locks';
import { prepared, type Slots } from '../../db/prepared';
import type { MemberContext } from '../../http/context';
import { conflict } from '../../http/refusal';
import { publish, publishChange, publishToMembers } from '../live';
import { markSubjectNoticesRead } from '../notices';
import { notifyUnconfirmed } from './confirmationReport';
import { getArticle } from './getArticle';
import { asksForConfirmation } from './policy';
import { editorsOf } from './readers';
import { isConfirmable } from './revisions';
import { articleSubject } from './subject';
import { articleConfirmations as confirmations, articleReads as reads, articles } from './tables';

const insertRead = prepared((db, { articleId, memberId }: Slots<typeof reads.$inferInsert>) =>
  db.insert(reads).values({ articleId, memberId }).onConflictDoNothing(),
);

const insertConfirmation = prepared(
  (db, { articleId, memberId, revision, confirmedAt }: Slots<typeof confirmations.$inferInsert>) =>
    db
      .insert(confirmations)
      .values({ articleId, memberId, revision, confirmedAt })
      .onConflictDoNothing(),
);

/** Notices of its comments stay unread: those may be far down the page. */
async function recordReading(context: MemberContext, id: string): Promise<void> {
  const { db, caller } = context;
  db.enqueue(insertRead(db, { articleId: id, memberId: caller.memberId }));
  await markSubjectNoticesRead(context, { subjectId: id, keepEntries: true });
}

export async function markRead(context: MemberContext, id: string): Promise<Article> {
  const { db, caller } = context;
  keepRow(db, articles, id);
  const article = await getArticle(context, id);
  await recordReading(context, id);
  publishToMembers(db, [caller.memberId], { kind: 'articleReading', id });
  return { ...article, read: true };
}

export async function confirm(
  context: MemberContext,
  id: string,
  confirmation: NewConfirmation,
): Promise<Article> {
  const { db, now, caller } = context;
  keepRow(db, articles, id);
  const article = await getArticle(context, id);
  const { revision = article.revision } = confirmation;
  if (article.confirmedAt) return article;
  if (!article.awaitsConfirmation) {
    throw conflict('not_asked', 'You are not asked to confirm this article.');
  }
  if (revision !== article.revision && !(await isConfirmable(context, id, revision))) {
    throw conflict('revised', 'This has changed since you opened it. Read it again, then confirm.');
  }
  db.enqueue(
    insertConfirmation(db, {
      articleId: id,
      memberId: caller.memberId,
      revision,
      confirmedAt: now,
    }),
  );
  await recordReading(context, id);
  publish(context, await editorsOf(context, article), { kind: 'article', id, countsOnly: true });
  publishToMembers(db, [caller.memberId], { kind: 'articleReading', id });
  const confirmed = { awaitsConfirmation: false, confirmedAt: now, confirmedRevision: revision };
  return { ...article, ...confirmed, read: true };
}

/** From now on only a confirmation of the present revision counts. A second call does nothing. */
export async function askToConfirmAgain(context: MemberContext, article: Article): Promise<void> {
  const { id, revision } = article;
  const { rowCount } = await context.db
    .update(articles)
    .set({ askedRevision: revision, remindedAt: null })
    .where(and(eq(articles.id, id), asksForConfirmation, lt(articles.askedRevision, revision)));
  if (!rowCount || revision === 1) return;
  await notifyUnconfirmed(context, id, 'announcement_revised');
  publishChange(context, articleSubject, article);
}

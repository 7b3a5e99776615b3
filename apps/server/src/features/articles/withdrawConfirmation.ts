import { shiftInstant } from '@office/core/common';
import { UNDO_MS } from '@office/core/inbox';
import { and, eq, gt } from 'drizzle-orm';

import type { MemberContext } from '../../http/context';
import { conflict } from '../../http/refusal';
import { publish, publishToMembers } from '../live';
import { getArticle } from './getArticle';
import { editorsOf } from './readers';
import { articleConfirmations as confirmations } from './tables';

/** For a slip of the finger. After that, a confirmation is a record that others rely on. */
export async function withdrawConfirmation(context: MemberContext, id: string): Promise<void> {
  const { db, now, caller } = context;
  const article = await getArticle(context, id);
  const since = shiftInstant(now, -UNDO_MS);
  if (article.confirmedAt && article.confirmedAt <= since) {
    throw conflict('too_late', 'A confirmation can be taken back only right after it is given.');
  }
  await db
    .delete(confirmations)
    .where(
      and(
        eq(confirmations.articleId, id),
        eq(confirmations.memberId, caller.memberId),
        gt(confirmations.confirmedAt, since),
      ),
    );
  publish(context, await editorsOf(context, article), { kind: 'article', id, countsOnly: true });
  publishToMembers(db, [caller.memberId], { kind: 'articleReading', id });
}

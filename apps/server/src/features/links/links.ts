import type { Link, Links } from '@office/core/links';
import { and, sql } from 'drizzle-orm';

import { preparedForEach, type Slots } from '../../db/prepared';
import { isAnyOf, jsonObject } from '../../db/sql';
import type { MemberContext, Viewer } from '../../http/context';
import { wholePage } from '../../http/paging';
import type { Subject } from '../subjects';
import { deletedAmong } from './deletions';

const selectLinks = preparedForEach(
  (db, slots: Slots<Viewer & { ids: string[] }>, subject: Subject) => {
    const { kind, table, status = sql`null`, parentId = sql`null` } = subject;
    const link = jsonObject<Link>({
      kind: sql`${kind}::text`,
      id: table.id,
      title: subject.title(slots),
      status,
      parentId,
    });
    return db
      .select({ link })
      .from(table)
      .where(and(isAnyOf(table.id, slots.ids), subject.visibleTo(slots, table.id)));
  },
);

/** Those of the things that the caller sees. */
export async function visibleLinks(
  { db, caller }: MemberContext,
  subject: Subject,
  ids: string[],
): Promise<Link[]> {
  if (ids.length === 0) return [];
  return (await selectLinks(db, { ...caller, ids }, subject)).map(({ link }) => link);
}

export async function listLinks(
  context: MemberContext,
  subject: Subject,
  ids: string[],
): Promise<Links> {
  const [links, deletedIds] = await Promise.all([
    visibleLinks(context, subject, ids),
    deletedAmong(context.db, subject.kind, ids),
  ]);
  // A client may give a deleted thing's id to a new one.
  const isShown = (id: string): boolean => links.some((link) => link.id === id);
  return { ...wholePage(links), deletedIds: deletedIds.filter((id) => !isShown(id)) };
}

import type { Page } from '@office/core/common';
import type { NoticeGroup, NoticeGroupQuery } from '@office/core/inbox';
import { and, isNull, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { preparedList, type Slots } from '../../db/prepared';
import { jsonList, jsonObject, subquery } from '../../db/sql';
import type { MemberContext, Viewer } from '../../http/context';
import { toPage } from '../../http/paging';
import { notices } from '../notices';
import { personOf } from '../organization';
import type { Subject } from '../subjects';
import { newestFirst, noticeFields } from './listNotices';
import { subjectTitle, visibleNotice } from './policy';

type GroupLister = (context: MemberContext, query: NoticeGroupQuery) => Promise<Page<NoticeGroup>>;

const sibling = alias(notices, 'sibling');

const happening = jsonObject<NoticeGroup['happenings'][number]>({
  kind: sql`each_kind.kind`,
  actor: personOf(sql`each_kind.actor_id`),
  otherActorCount: sql`each_kind.actor_count - 1`,
});

export function groupListerOf(subjects: Subject[]): GroupLister {
  const select = preparedList((db, slots: Slots<Viewer & { mentions: boolean }>, narrowing) => {
    const isWanted = ({ kind }: typeof notices | typeof sibling): SQL =>
      sql`(${kind} = 'mention' or not ${slots.mentions})`;
    const siblings = (which: SQL): SQL => sql`from ${notices} as ${sibling}
      where ${sibling.subjectId} = ${notices.subjectId} and ${sibling.recipientId} = ${notices.recipientId}
        and ${sibling.subjectKind} = ${notices.subjectKind} and ${isWanted(sibling)} and ${which}`;
    const unread = siblings(isNull(sibling.readAt));
    const shown = siblings(sql`(${sibling.readAt} is null or ${sibling.id} = ${notices.id})`);
    const newer = siblings(
      sql`(${sibling.createdAt}, ${sibling.id}) > (${notices.createdAt}, ${notices.id})`,
    );
    return db
      .select({
        ...noticeFields,
        title: subjectTitle(subjects, slots),
        happenings: subquery<NoticeGroup['happenings']>(sql`
          select ${jsonList(happening, sql`each_kind.latest desc`)} from (
            select ${sibling.kind}, max(${sibling.createdAt}) as latest,
              (array_agg(${sibling.actorId} order by ${sibling.createdAt} desc))[1] as actor_id,
              count(distinct ${sibling.actorId}) as actor_count
            ${shown} group by ${sibling.kind}) as each_kind`),
        firstEntryNumber: subquery<number | null>(sql`select min(${sibling.entryNumber}) ${shown}`),
        unreadCount: subquery<number>(sql`select count(*)::int ${unread}`),
      })
      .from(notices)
      .where(
        and(
          visibleNotice(subjects, slots),
          isWanted(notices),
          sql`(select 1 ${newer} limit 1) is null`,
          narrowing,
        ),
      )
      .orderBy(...newestFirst.order);
  });

  return async ({ db, caller }, { mentions = false, cursor, limit }) => {
    const rows = await select(db, { ...caller, mentions }, limit + 1, newestFirst.after(cursor));
    return toPage(rows, limit, ({ createdAt, id }) => [createdAt, id]);
  };
}

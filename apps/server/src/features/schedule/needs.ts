import { and, eq, gt, inArray, isNotNull, isNull, lt, ne, not, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Bound } from '../../db/prepared';
import type { NeedRows, ViewerToday } from '../subjects';
import { sharesWhere, type Among } from './shares';
import {
  scheduleInvitations as invitations,
  scheduleItems as items,
  scheduleParticipants as participants,
} from './tables';

const event = alias(items, 'activity_event');

/** What goes to everyone, such as a public holiday, asks for no answer. */
function awaitsAnswer({ memberId, departmentId, now }: Bound<ViewerToday>): SQL | undefined {
  const isComing: Among = ({ endsBy }) => gt(endsBy, now);
  const mine = (which: SQL): SQL => sql`select ${participants.itemId}
    from ${sharesWhere(and(eq(participants.memberId, memberId), which), isComing)}`;
  const unanswered = sql`array(${mine(sql`${participants.named}`)}
    union select ${invitations.itemId} from ${invitations}
      where ${invitations.departmentId} = ${departmentId} and ${isComing(invitations)}
    except ${mine(isNotNull(participants.answer))})`;
  return and(
    sql`${items.id} = any(${unanswered})`,
    // An answer to a series also answers its dates that were edited alone.
    sql`(${items.seriesId} = any(${unanswered})) is not true`,
    ne(items.ownerId, memberId),
    isNull(items.cancelledAt),
    not(items.away),
  );
}

export function itemNeeds(member: Bound<ViewerToday>): NeedRows[] {
  const { memberId, now, endOfToday } = member;
  const comingActivities = sql`(select ${event.sourceActivityId} from ${items} as ${event}
    where ${and(eq(event.ownerId, memberId), gt(event.endsBy, now), isNotNull(event.sourceActivityId), isNull(event.sourceTemplateId))})`;
  return [
    { need: 'invitation', at: items.startAt, where: awaitsAnswer(member) },
    {
      need: 'preparation',
      at: items.startAt,
      parentId: items.sourceActivityId,
      parentTitle: items.description,
      where: and(
        eq(items.ownerId, memberId),
        inArray(items.sourceActivityId, comingActivities),
        isNotNull(items.sourceTemplateId),
        not(items.done),
        lt(items.startAt, endOfToday),
      ),
    },
  ];
}

import { meetingThread, type ScheduleItemDetail } from '@office/core/schedule';
import { isNotNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Bound } from '../../db/prepared';
import type { Viewer } from '../../http/context';
import { forbidden } from '../../http/refusal';
import type { Identified } from '../subjects';
import type { ThreadedSubject } from '../threads';
import { getItem } from './getItem';
import { itemNeeds } from './needs';
import { audienceOf, involves, only, visibleItem, type Invitees } from './policy';
import { itemSearch } from './search';
import { sharesInThisItem } from './shares';
import {
  scheduleComments as comments,
  scheduleItems as items,
  scheduleParticipants as participants,
} from './tables';

/** The notices that a meeting was cancelled, or that someone was taken off it, need its title. */
function titleKnownTo(viewer: Bound<Viewer>, id: SQLWrapper): SQL {
  const { memberId, named, lastTitle } = participants;
  return sql`case when ${involves(viewer, only(id))} then ${items.title} else (
    select case when ${named} then ${items.title} else ${lastTitle} end
    from ${sharesInThisItem} where ${memberId} = ${viewer.memberId}) end`;
}

/** The owner, those who wrote, and those who come. Of a department, that is who said so. */
function followersOf({ id, ownerId }: Pick<ScheduleItemDetail, 'id' | 'ownerId'>): SQL {
  const { memberId, named, answer } = participants;
  return sql`(select ${ownerId}::uuid
    union select ${comments.authorId} from ${comments} where ${comments.subjectId} = ${id}
    union select ${memberId} from ${items}, lateral ${sharesInThisItem}
      where ${items.id} = ${id} and coalesce(${answer} <> 'no', ${named}))`;
}

export const scheduleItemSubject = {
  kind: 'scheduleItem',
  table: items,
  title: (viewer) => titleKnownTo(viewer, items.id),
  visibleTo: (viewer, id) => visibleItem(viewer, only(id)),
  knownTo: (viewer, id) => isNotNull(titleKnownTo(viewer, id)),
  search: itemSearch,
  get: getItem,
  audienceOf: (item: Invitees & Identified) => audienceOf(item),
  files: {
    ownersOf: ({ ownerId }) => [ownerId],
    refusalToAttach: ({ can }) =>
      can.edit ? undefined : forbidden('You can’t change this item. Attach the file to a comment.'),
    // A sign-up's items come and go in bulk, which would leave their files behind.
    limitOf: ({ sourceActivityId }) => (sourceActivityId ? 0 : undefined),
  },
  needsOf: itemNeeds,
  thread: {
    kind: meetingThread,
    entries: comments,
    rulesFor: (item) => ({ followers: followersOf(item) }),
  },
} satisfies ThreadedSubject<ScheduleItemDetail>;

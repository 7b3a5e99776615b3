import { meetingThread, type ScheduleItemDetail } from '@office/core/schedule';
import { sql, type SQL } from 'drizzle-orm';

import type { Bound } from '../../db/prepared';
import type { Viewer } from '../../http/context';
import { forbidden } from '../../http/refusal';
import type { Identified } from '../subjects';
import type { ThreadedSubject } from '../threads';
import { getItem, ofThisItem } from './getItem';
import { itemNeeds } from './needs';
import { audienceOf, involves, only, visibleItem, type Invitees } from './policy';
import { itemSearch } from './search';
import {
  scheduleComments as comments,
  scheduleItems as items,
  scheduleParticipants as participants,
} from './tables';

function lastTitleFor({ memberId }: Bound<Viewer>): SQL {
  return sql`(select ${participants.lastTitle} ${ofThisItem} and ${participants.memberId} = ${memberId})`;
}

/** The owner, those who wrote, and those who come. Of a department, that is who said so. */
function followersOf({ id, ownerId }: Pick<ScheduleItemDetail, 'id' | 'ownerId'>): SQL {
  const { itemId, memberId, named, answer } = participants;
  return sql`(select ${ownerId}::uuid
    union select ${comments.authorId} from ${comments} where ${comments.subjectId} = ${id}
    union select ${memberId} from ${participants}
      where ${itemId} = ${id} and coalesce(${answer} <> 'no', ${named}))`;
}

export const scheduleItemSubject = {
  kind: 'scheduleItem',
  table: items,
  title: (viewer) => sql`case when ${involves(viewer, only(items.id))}
    then ${items.title} else ${lastTitleFor(viewer)} end`,
  visibleTo: (viewer, id) => visibleItem(viewer, only(id)),
  // The notices that a meeting was cancelled, or that someone was taken off it, need its title.
  knownTo: (viewer, id) =>
    sql`(${involves(viewer, only(id))} or ${lastTitleFor(viewer)} is not null)`,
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

import { limitedTo } from '@office/core/audiences';
import type { ScheduleItem } from '@office/core/schedule';
import { eq } from 'drizzle-orm';

import type { Subject } from '../subjects';
import { getItem } from './getItem';
import { involves, visibleItem } from './policy';
import { scheduleItems as items, scheduleParticipants as participants } from './tables';

type Involved = Pick<ScheduleItem, 'id' | 'ownerId' | 'participantIds'>;

export const scheduleItemSubject: Subject<Involved> = {
  kind: 'scheduleItem',
  table: items,
  title: () => items.title,
  visibleTo: (viewer, id) => visibleItem(viewer, eq(participants.itemId, id)),
  // The notice that a meeting was cancelled needs its title.
  knownTo: (viewer, id) => involves(viewer, eq(participants.itemId, id)),
  get: getItem,
  audienceOf: ({ ownerId, participantIds }) =>
    limitedTo({ memberIds: [ownerId, ...participantIds] }),
};

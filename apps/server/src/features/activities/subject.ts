import { activityThread } from '@office/core/activities';

import type { ThreadedSubject } from '../threads';
import { dropWaitingOutsiders, getAccess } from './access';
import { activityNeeds } from './needs';
import { audienceOf, visibleActivity, type Access } from './policy';
import { activities, activityComments } from './tables';

export const activitySubject: ThreadedSubject<Access> = {
  kind: 'activity',
  table: activities,
  title: () => activities.title,
  visibleTo: visibleActivity,
  get: getAccess,
  audienceOf,
  audienceColumns: [activities.audience],
  afterPlacementChange: dropWaitingOutsiders,
  needsOf: activityNeeds,
  thread: {
    kind: activityThread,
    entries: activityComments,
    rulesFor: ({ organizerId }) => ({ followers: [organizerId] }),
  },
};

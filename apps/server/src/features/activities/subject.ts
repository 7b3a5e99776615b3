import { activityThread } from '@office/core/activities';
import { ACTIVITY_FILE_COUNT_LIMIT } from '@office/core/files';

import type { ThreadedSubject } from '../threads';
import { dropWaitingOutsiders, getAccess } from './access';
import { getActivity } from './getActivity';
import { activityNeeds } from './needs';
import { attachRefusal, audienceOf, visibleActivity, type Access } from './policy';
import { activitySearch } from './search';
import { activities, activityComments } from './tables';

export const activitySubject: ThreadedSubject<Access> = {
  kind: 'activity',
  table: activities,
  title: () => activities.title,
  visibleTo: visibleActivity,
  search: activitySearch,
  get: getAccess,
  audienceOf,
  audienceColumns: [activities.audience],
  afterPlacementChange: dropWaitingOutsiders,
  needsOf: activityNeeds,
  files: {
    ownersOf: ({ organizerId }) => [organizerId],
    refusalToAttach: async ({ id }, context) =>
      attachRefusal(await getActivity(context, id), context.now),
    limitOf: () => ACTIVITY_FILE_COUNT_LIMIT,
  },
  thread: {
    kind: activityThread,
    entries: activityComments,
    rulesFor: ({ organizerId }) => ({ followers: [organizerId] }),
  },
};

import { EVERYONE } from '@office/core/audiences';

import type { Subject } from '../subjects';
import { getActivity } from './getActivity';
import { visibleActivity } from './policy';
import { activities } from './tables';

export const activitySubject: Subject = {
  kind: 'activity',
  table: activities,
  title: () => activities.title,
  visibleTo: visibleActivity,
  get: getActivity,
  audienceOf: () => EVERYONE,
  audienceColumns: [activities.audience],
};

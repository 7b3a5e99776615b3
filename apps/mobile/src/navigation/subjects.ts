import type Ionicons from '@expo/vector-icons/Ionicons';
import type { SubjectKind } from '@office/core/subjects';

import type { FeatureRoutes } from './routes';

export interface SubjectView {
  icon: keyof typeof Ionicons.glyphMap;
  /** The screen that shows one, given its id. */
  route: keyof FeatureRoutes;
  /** That screen marks the notice of each entry as read when the entry is seen. */
  marksEntriesRead?: boolean;
}

export const subjects = {
  scheduleItem: { icon: 'calendar-outline', route: 'ScheduleItem' },
  board: { icon: 'albums-outline', route: 'Board' },
  task: { icon: 'checkbox-outline', route: 'Task' },
  activity: { icon: 'ticket-outline', route: 'Activity' },
  article: { icon: 'newspaper-outline', route: 'Article' },
  topic: { icon: 'chatbubbles-outline', route: 'Topic', marksEntriesRead: true },
  member: { icon: 'person-outline', route: 'Member' },
} as const satisfies Record<SubjectKind, SubjectView>;

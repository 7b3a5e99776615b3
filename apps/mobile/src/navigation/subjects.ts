import type Ionicons from '@expo/vector-icons/Ionicons';
import { Id } from '@office/core/common';
import { linkPath, type LinkTarget } from '@office/core/links';
import { SubjectKind, type SubjectRef } from '@office/core/subjects';
import type { Route } from '@react-navigation/native';

import { useSession } from '@/api/session';

import { idOf, type FeatureRoutes } from './routes';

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

/** The subject whose own screen this is. */
export function subjectOn(route: Route<string> | undefined): Partial<SubjectRef> {
  const kind = SubjectKind.options.find((each) => subjects[each].route === route?.name);
  return kind ? { kind, id: Id.safeParse(idOf(route)).data } : {};
}

/** The address that opens a subject, for anyone who sees it. */
export function addressOf(target: LinkTarget): string {
  return `${useSession.getState().server}${linkPath(target)}`;
}

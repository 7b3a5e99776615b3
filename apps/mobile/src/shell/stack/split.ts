import { getFocusedRouteNameFromRoute, type Route } from '@react-navigation/native';

import type { FeatureRoutes, TabName } from '@/navigation/routes';

const SPLIT_FROM = 1100;

/** One pane has a width, and the other takes the rest. */
interface Widths {
  list?: number;
  panel?: number;
}

const NARROW_PANEL: Widths = { panel: 440 };
const NARROW_LIST: Widths = { list: 380 };

const LISTS: Partial<Record<string, Widths>> = {
  Schedule: NARROW_PANEL,
  TeamSchedule: NARROW_PANEL,
  Boards: NARROW_PANEL,
  Board: NARROW_PANEL,
  Topics: NARROW_LIST,
  Organization: NARROW_LIST,
  Inbox: NARROW_LIST,
} satisfies Partial<Record<TabName | keyof FeatureRoutes, Widths>>;

const DETAILS: string[] = [
  'ScheduleItem',
  'Absence',
  'Task',
  'TaskHistory',
  'Activity',
  'Article',
  'Topic',
  'Conversation',
  'Member',
] satisfies (keyof FeatureRoutes)[];

export interface Split extends Widths {
  /** The list's place in the stack. The screens after it are in the panel. */
  listIndex: number;
}

/** How a stack shares the window, if its top screens are details that were opened from a list. */
export function splitOf(routes: Route<string>[], windowWidth: number): Split | undefined {
  const listIndex = routes.findLastIndex(({ name }) => !DETAILS.includes(name));
  const list = routes[listIndex];
  if (windowWidth < SPLIT_FROM || !list || list === routes.at(-1)) return undefined;
  const name = list.name === 'Tabs' ? getFocusedRouteNameFromRoute(list) : list.name;
  const widths = LISTS[name ?? 'Schedule'];
  return widths && { ...widths, listIndex };
}

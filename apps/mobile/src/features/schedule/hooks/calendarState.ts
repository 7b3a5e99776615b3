import type { PlainDate } from '@office/core/common';
import { useNavigation, type NavigationProp } from '@react-navigation/native';

import { createRemembered } from '@/hooks/remembered';
import type { TabRoutes } from '@/navigation/routes';

import type { EventKind } from '../calendarEvents';

export const CALENDAR_VIEWS = ['month', 'week', 'day'] as const;
export type CalendarView = (typeof CALENDAR_VIEWS)[number];

interface TeamChoices {
  view: 'day' | 'week';
  rows: 'department' | 'people' | 'rooms';
  /** Null is everyone. Until one is chosen, it is the member's own. */
  departmentId?: string | null;
  memberIds: string[];
}

interface CalendarChoices {
  view: CalendarView;
  hiddenKinds: EventKind[];
  /** Whether a wide month gives up some room to the chosen day's agenda. */
  showsAgenda: boolean;
  team: TeamChoices;
}

const FIRST_CHOICES: CalendarChoices = {
  view: 'month',
  hiddenKinds: ['openActivity'],
  showsAgenda: false,
  team: { view: 'day', rows: 'department', memberIds: [] },
};

export const useCalendarChoices = createRemembered('schedule', FIRST_CHOICES);

/** The chosen date lives in the URL. Without one it is today, whichever day that becomes. */
export function useShowDate(): (date?: PlainDate) => void {
  const navigation = useNavigation<NavigationProp<TabRoutes, 'Schedule'>>();
  return (date) => navigation.setParams({ date });
}

export function showView(view: CalendarView): void {
  useCalendarChoices.setState({ view });
}

export function showKind(kind: EventKind, isShown = true): void {
  const others = useCalendarChoices.getState().hiddenKinds.filter((other) => other !== kind);
  useCalendarChoices.setState({ hiddenKinds: isShown ? others : [...others, kind] });
}

export function showAgenda(showsAgenda = true): void {
  useCalendarChoices.setState({ showsAgenda });
}

export function chooseForTeam(choices: Partial<TeamChoices>): void {
  useCalendarChoices.setState(({ team }) => ({ team: { ...team, ...choices } }));
}

import type { PlainDate } from '@office/core/common';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { onSessionEnd } from '@/api/session';
import type { TabRoutes } from '@/navigation/routes';
import { storageArea } from '@/platform/storage';

import type { EventKind } from '../calendarEvents';

export const CALENDAR_VIEWS = ['month', 'week', 'day'] as const;
export type CalendarView = (typeof CALENDAR_VIEWS)[number];

interface CalendarChoices {
  view: CalendarView;
  hiddenKinds: EventKind[];
}

const stored = storageArea('schedule');

/** Remembered on this device. */
export const useCalendarChoices = create(
  persist((): CalendarChoices => ({ view: 'month', hiddenKinds: ['openActivity'] }), {
    name: 'choices',
    storage: createJSONStorage(() => ({
      getItem: (key) => stored.read(key),
      setItem: (key, text) => stored.write(key, text),
      removeItem: (key) => stored.remove(key),
    })),
  }),
);

/** The chosen date lives in the URL. Without one it is today, whichever day that becomes. */
export function useShowDate(): (date?: PlainDate) => void {
  const navigation = useNavigation<NavigationProp<TabRoutes, 'Schedule'>>();
  return (date) => navigation.setParams({ date });
}

export function showView(view: CalendarView): void {
  useCalendarChoices.setState({ view });
}

onSessionEnd(() => {
  useCalendarChoices.setState(useCalendarChoices.getInitialState());
  useCalendarChoices.persist.clearStorage();
});

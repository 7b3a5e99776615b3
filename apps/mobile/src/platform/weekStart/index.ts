import { getCalendars } from 'expo-localization';

const [{ firstWeekday }] = getCalendars();

/** From 0 for Sunday to 6 for Saturday. */
export const firstDayOfWeek: number = firstWeekday ? firstWeekday - 1 : 1;

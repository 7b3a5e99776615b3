// Stands in for expo-localization. `LocalizationModule.kt` sends no event for a new zone or clock
// format, and a suspended iPhone app can miss its own, so this sends none.
import { state } from './state';

const getCalendars = () => [
  { timeZone: state.timeZone, uses24hourClock: state.uses24hourClock, firstWeekday: 2 },
];
const atLaunch = getCalendars();

export const localization = {
  getLocales: () => [{ languageTag: 'en-GB' }],
  getCalendars,
  useCalendars: () => atLaunch,
};

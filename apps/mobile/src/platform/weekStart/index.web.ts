// expo-localization reads a property that browsers have dropped, and counts its days differently.
const locale: Intl.Locale & { getWeekInfo?: () => { firstDay: number } } = new Intl.Locale(
  navigator.language,
);

/** From 0 for Sunday to 6 for Saturday. Monday in a browser that can't tell. */
export const firstDayOfWeek: number = (locale.getWeekInfo?.().firstDay ?? 1) % 7;

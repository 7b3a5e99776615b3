import type { ScreenTable } from '@/navigation/screenTable';

export { ActivitiesScreen } from './ActivitiesScreen';

export type ActivityRoutes = Record<never, never>;

export const activityScreens: ScreenTable<ActivityRoutes> = {};

import type { OffboardingRoutes, ScreenTable } from '@/navigation/routes';

import { RemoveMemberScreen } from './RemoveMemberScreen';

export const offboardingScreens: ScreenTable<OffboardingRoutes> = {
  RemoveMember: RemoveMemberScreen,
};

import type { OffboardingRoutes } from '@/navigation/routes';
import type { ScreenTable } from '@/navigation/screenTable';

import { RemoveMemberScreen } from './RemoveMemberScreen';

export const offboardingScreens: ScreenTable<OffboardingRoutes> = {
  RemoveMember: { path: 'members/:id/remove', tab: 'More', component: RemoveMemberScreen },
};

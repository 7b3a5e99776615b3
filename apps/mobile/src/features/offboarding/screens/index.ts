import type { ScreenTable } from '@/navigation/screenTable';

import { RemoveMemberScreen } from './RemoveMemberScreen';

export type OffboardingRoutes = { RemoveMember: { id: string } };

export const offboardingScreens: ScreenTable<OffboardingRoutes> = {
  RemoveMember: { path: 'members/:id/remove', tab: 'More', component: RemoveMemberScreen },
};

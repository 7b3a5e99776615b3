import type { ScreenTable } from '@/navigation/screenTable';

export { JoinScreen } from './JoinScreen';

export type OrganizationRoutes = Record<never, never>;

export const organizationScreens: ScreenTable<OrganizationRoutes> = {};

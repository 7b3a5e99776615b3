import type { ScreenTable } from '@/navigation/screenTable';

export type InboxRoutes = Record<never, never>;

export const inboxScreens: ScreenTable<InboxRoutes> = {};

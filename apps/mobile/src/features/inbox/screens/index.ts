import type { InboxRoutes, ScreenTable } from '@/navigation/routes';

import { InboxScreen } from './InboxScreen';

export const inboxScreens: ScreenTable<InboxRoutes> = {
  Inbox: InboxScreen,
};

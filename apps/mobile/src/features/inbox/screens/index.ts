import type { InboxRoutes } from '@/navigation/routes';
import type { ScreenTable } from '@/navigation/screenTable';

import { InboxScreen } from './InboxScreen';

export const inboxScreens: ScreenTable<InboxRoutes> = {
  Inbox: { path: 'inbox', tab: 'More', component: InboxScreen },
};

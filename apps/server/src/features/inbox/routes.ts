import { inboxApi } from '@office/core/inbox';

import { route, type Route } from '../../http/route';
import { markNoticesRead } from '../notices';
import { countUnread, listNotices, markNoticeRead } from './listNotices';

export const inboxRoutes: Route[] = [
  route(inboxApi.list, (context, { query }) => listNotices(context, query)),
  route(inboxApi.unread, countUnread),
  route(inboxApi.markAllRead, (context) => markNoticesRead(context)),
  route(inboxApi.markRead, (context, { params }) => markNoticeRead(context, params.id)),
];

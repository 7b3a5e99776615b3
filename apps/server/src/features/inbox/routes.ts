import { inboxApi } from '@office/core/inbox';

import { route, type Route } from '../../http/route';
import { markNoticesRead } from '../notices';
import type { Subject } from '../subjects';
import { countUnread, inboxOf, listNotices, markNoticeRead } from './listNotices';

export function inboxRoutes(subjects: Subject[]): Route[] {
  const inbox = inboxOf(subjects);
  return [
    route(inboxApi.list, (context, { query }) => listNotices(context, inbox, query)),
    route(inboxApi.unread, (context) => countUnread(context, inbox)),
    route(inboxApi.markAllRead, (context) => markNoticesRead(context)),
    route(inboxApi.markRead, (context, { params }) => markNoticeRead(context, inbox, params.id)),
  ];
}

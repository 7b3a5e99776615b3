import { inboxApi } from '@office/core/inbox';

import { route, type Route } from '../../http/route';
import { markAllNoticesRead, markSubjectNoticesRead } from '../notices';
import type { Subject } from '../subjects';
import { needListerOf } from './listNeeds';
import { countUnread, inboxOf, listNotices, markNoticeRead } from './listNotices';
import { groupListerOf } from './noticeGroups';

export function inboxRoutes(subjects: Subject[]): Route[] {
  const inbox = inboxOf(subjects);
  const listGroups = groupListerOf(subjects);
  const listNeeds = needListerOf(subjects);
  return [
    route(inboxApi.needs, (context, { query }) => listNeeds(context, context.caller, query)),
    route(inboxApi.groups, (context, { query }) => listGroups(context, query)),
    route(inboxApi.markSubjectRead, async (context, { params, body }) => {
      const { keepEntries = false } = body;
      await markSubjectNoticesRead(context, { subjectId: params.id, keepEntries });
      return countUnread(context, inbox);
    }),
    route(inboxApi.list, (context, { query }) => listNotices(context, inbox, query)),
    route(inboxApi.unread, (context) => countUnread(context, inbox)),
    route(inboxApi.markAllRead, (context) => markAllNoticesRead(context, {})),
    route(inboxApi.markRead, (context, { params }) => markNoticeRead(context, inbox, params.id)),
  ];
}

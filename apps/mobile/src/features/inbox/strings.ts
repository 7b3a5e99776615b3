import { NOTICE_HEADLINES } from '@office/core/inbox';

export const strings = {
  title: 'Inbox',
  bell: 'Inbox, {{shown}} unread',
  over: '{{count}}+',
  unread: 'Unread',
  markAllRead: 'Mark all read',
  empty: {
    title: 'No notices',
    hint: 'Meetings, tasks, replies and announcements that concern you will appear here.',
  },
  headlines: NOTICE_HEADLINES,
} as const;

export { deleteNoticesAbout, eraseNotices, withdrawNotices } from './deleteNotices';
export {
  markAllNoticesRead,
  markEntryNoticesRead,
  markOneNoticeRead,
  markSubjectNoticesRead,
  unreadOf,
  type NoticeEntry,
} from './markRead';
export { MAIL_DELAY_MS, notify, notifyEach, type Recipients } from './notify';
export { NOTICES_AT_ONCE, writePendingNotices } from './pendingNotices';
export { noticePreferences, notices } from './tables';

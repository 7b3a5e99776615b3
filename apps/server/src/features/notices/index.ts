export {
  eraseNotices,
  markEntryNoticesRead,
  markNoticesRead,
  unreadOf,
  withdrawNotices,
  type NoticeEntry,
} from './markRead';
export { MAIL_DELAY_MS, notify, notifyEach, type Recipients, type SubjectTitle } from './notify';
export { noticePreferences, notices } from './tables';

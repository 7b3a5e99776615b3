export { MAIL_DELAY_MS, notify, notifyEach, type Recipients, type SubjectTitle } from './notify';
export {
  eraseNotices,
  markEntryNoticesRead,
  markNoticesRead,
  unreadOf,
  withdrawNotices,
  type NoticeEntry,
} from './settling';
export { noticePreferences, notices } from './tables';

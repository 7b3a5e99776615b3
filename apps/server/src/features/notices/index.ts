export { MAIL_DELAY_MS, notify, type Recipients, type SubjectTitle } from './notify';
export { eraseNotices, markEntryNoticesRead, markNoticesRead, withdrawNotices } from './settling';
export { noticePreferences, notices } from './tables';

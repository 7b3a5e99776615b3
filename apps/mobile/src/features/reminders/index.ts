export { PageNotifications } from './components/PageNotifications';
export { ReminderBanner } from './components/ReminderBanner';
export { RemindersNote } from './components/RemindersNote';
export { askToNotify } from './hooks/access';
export { useNotifications } from './hooks/notifications';
export { markNoticesSeen } from './services/notices';

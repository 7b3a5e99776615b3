export { ReminderBanner } from './components/ReminderBanner';
export { RemindersNote } from './components/RemindersNote';
export { useNotifications } from './hooks/notifications';

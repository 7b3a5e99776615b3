export { RemindersNote } from './components/RemindersNote';
export { useNotifications } from './hooks/notifications';

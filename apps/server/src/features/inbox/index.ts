export { mailMornings } from './mailMornings';
export { mailUnreadNotices } from './mailNotices';
export { clearOldNotices } from './retention';
export { inboxRoutes } from './routes';

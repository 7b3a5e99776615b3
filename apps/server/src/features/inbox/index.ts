export { clearOldNotices } from './clearing';
export { mailUnreadNotices } from './mailing';
export { inboxRoutes } from './routes';

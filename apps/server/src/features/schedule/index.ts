export { scheduleItemTitle } from './policy';
export { scheduleRoutes } from './routes';

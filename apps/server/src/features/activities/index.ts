export { activityTitle } from './policy';
export { activityRoutes } from './routes';

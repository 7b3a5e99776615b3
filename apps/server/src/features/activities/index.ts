export { activitiesLeaving } from './leaving';
export { activityTitle } from './policy';
export { activityRoutes } from './routes';

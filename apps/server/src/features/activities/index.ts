export { activitiesOffboarding } from './offboarding';
export { activityTitle } from './policy';
export { activityRoutes } from './routes';

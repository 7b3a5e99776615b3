export { activitiesOffboarding } from './offboarding';
export { activityRoutes } from './routes';
export { activitySubject } from './subject';

export { activitiesOffboarding } from './offboarding';
export { activityRebuilds } from './rebuilds';
export { activityRoutes } from './routes';
export { activitySubject } from './subject';

export { activitiesOffboarding } from './offboarding';
export { activityRebuilds } from './rebuilds';
export { activityBooker } from './rooms';
export { activityRoutes } from './routes';
export { activitySubject } from './subject';

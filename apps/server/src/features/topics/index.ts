export { topicsOffboarding } from './readers';
export { topicRebuilds } from './rebuilds';
export { topicRoutes } from './routes';
export { topicSubject } from './subject';

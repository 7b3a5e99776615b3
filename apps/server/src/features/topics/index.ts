export { topicsOffboarding } from './readers';
export { topicRoutes } from './routes';
export { topicSubject } from './subject';

export { topicTitle } from './policy';
export { topicsOffboarding } from './readers';
export { topicRoutes } from './routes';

export { topicTitle } from './policy';
export { topicsLeaving } from './readers';
export { topicRoutes } from './routes';

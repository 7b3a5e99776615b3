export { topicRoutes } from './routes';

export { articlesLeaving } from './leaving';
export { articleTitle } from './policy';
export { articleRoutes } from './routes';

export { articlesOffboarding } from './offboarding';
export { articleTitle } from './policy';
export { articleRoutes } from './routes';

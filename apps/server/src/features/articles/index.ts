export { articlesOffboarding } from './offboarding';
export { articleRoutes } from './routes';
export { articleSubject } from './subject';

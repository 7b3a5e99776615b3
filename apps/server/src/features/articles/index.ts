export { articlesOffboarding } from './offboarding';
export { articleRebuilds } from './rebuilds';
export { articleRoutes } from './routes';
export { articleSubject } from './subject';
